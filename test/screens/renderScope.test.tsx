import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getField,
  getFigure,
  openCalculator,
  openTab,
  pressButtons,
} from '../actions';
import { buildTemplate } from '../builders';
import { getSliderDragger } from '../dragSlider';
import { openPumpInThirdGear } from '../pumpActions';
import { renderApp } from '../renderApp';
import { listRerendered } from '../rerenders';

function listLabels(elements: ReturnType<typeof listRerendered>) {
  return elements.map(
    ({ props }) => props['aria-label'] ?? props.accessibilityLabel,
  );
}

it('typing in a calculator re-renders no other screen', async () => {
  await renderApp({ templates: [buildTemplate()] });
  const otherScreenButtons = [];
  for (const tab of ['Bonus', 'Pump', 'Settings', 'Calculators']) {
    await openTab(tab);
    otherScreenButtons.push(...screen.getAllByRole('button'));
  }
  await openCalculator('Brine');

  expect(
    listLabels(
      listRerendered(otherScreenButtons, () => fillFields({ Target: '7' })),
    ),
  ).toEqual([]);
});

it('typing in a 40-stage template re-renders one stage input', async () => {
  await renderApp({
    templates: [buildTemplate({ stageAmountsMinor: Array(40).fill(10_000) })],
  });
  await openTab('Bonus');
  await pressButtons('Templates', /^Fleet 7 days/);
  const inputs = screen.getAllByLabelText(/^Stage \d+ amount$/);

  expect(
    listLabels(
      listRerendered(inputs, () => fillFields({ 'Stage 2 amount': '125' })),
    ),
  ).toEqual(['Stage 2 amount']);
});

it('dragging the pump slider re-renders only what depends on engine speed', async () => {
  await renderApp();
  await openPumpInThirdGear();
  const elements = [
    getFigure(/^Pump rate/),
    getField('Engine speed'),
    getField('Treating pressure'),
    getField('Job max pressure'),
    getFigure(/^Pressure gauge/),
    getFigure(/^Rate against engine speed/),
    getFigure(/^Pressure limit against rate/),
    screen.getByRole('radio', { name: 'Gear 3' }),
    screen.getByRole('button', { name: /^Pump profile/ }),
  ];
  const dragTo = getSliderDragger('Engine speed');

  expect(listLabels(listRerendered(elements, () => dragTo(0.96)))).toEqual([
    'Pump rate: 5.80 BPM',
    'Engine speed',
  ]);
});
