import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { LIGHT_COLORS } from '../src/shared/theme/colors';
import { fillFields, openTab, pressButtons } from './actions';

/** Shifts up at idle, so that no hard shift is flagged on the way. */
export async function openPumpInThirdGear(engineRpm = '1800') {
  await openTab('Pump');
  await pressButtons('Increase Gear', 'Increase Gear');
  fillFields({ 'Engine speed': engineRpm });
}

export function getGaugeColor() {
  const { payload } = screen.getByTestId('gauge arc').props.stroke;
  const colors = {
    green: LIGHT_COLORS.successFill,
    amber: LIGHT_COLORS.warningFill,
    red: LIGHT_COLORS.dangerFill,
  };
  return Object.entries(colors).find(
    ([, color]) => processColor(color) === payload,
  )?.[0];
}
