import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  getField,
  getFigure,
  openCalculator,
  pressButtons,
} from '../actions';
import { getSliderDragger } from '../dragSlider';
import { renderApp } from '../renderApp';

const BLEND = {
  'Target concentration': '2',
  'Clean rate': '85',
  'Auger output': '33.4',
};

describe('in imperial units', () => {
  beforeEach(async () => {
    await renderApp();
    await openCalculator('Auger');
  });

  it('starts at 1 ppa, 80 BPM and 30 lb/rev', () => {
    expect(getFigure('Required auger speed: 112 RPM')).toBeOnTheScreen();
  });

  it('gives the speed and the sand rate', () => {
    fillFields(BLEND);

    expect(getFigure('Required auger speed: 214 RPM')).toBeOnTheScreen();
    expect(getFigure('Sand rate: 7,140 lb/min')).toBeOnTheScreen();
  });

  it('shows how far an actual speed is under, with the correction', () => {
    fillFields({ ...BLEND, 'Actual speed': '200' });

    expect(getFigure('Delivered: 1.87 ppa')).toBeOnTheScreen();
    expect(screen.getByText('6.4% under')).toBeOnTheScreen();
    expect(screen.getByText('Speed up by 14 RPM.')).toBeOnTheScreen();
  });

  it('calls a speed within 2% on target', () => {
    fillFields({ ...BLEND, 'Actual speed': '211' });

    expect(screen.getByText('On target')).toBeOnTheScreen();
  });

  it('gives the speed of each of three augers from a slurry rate', async () => {
    await pressButtons('Use slurry rate');
    await pressButtons('Increase Augers running', 'Increase Augers running');
    fillFields({ 'Target concentration': '3', 'Slurry rate': '90' });

    expect(getFigure('Each of 3 augers: 111 RPM')).toBeOnTheScreen();
  });

  it('rejects a speed that leaves no clean rate', async () => {
    await pressButtons('Use slurry rate');
    fillFields({ 'Slurry rate': '10', 'Actual speed': '999' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'At this speed the sand alone exceeds the slurry rate.',
    );
  });

  it('lists the ramp in steps of 0.25 ppa', () => {
    expect(
      screen
        .getAllByLabelText(/^Target .* Speed/)
        .map(row => row.props['aria-label'].split(' ')[1]),
    ).toEqual(['0.25', '0.50', '0.75', '1.00']);
  });

  it('sets the value from the slider', () => {
    getSliderDragger('Target concentration')(0.03);

    expect(getField('Target concentration')).toHaveDisplayValue('0.3');
  });

  it('steps a value past the end of the slider', async () => {
    fillFields({ 'Actual speed': '800' });
    await pressButtons('Decrease Actual speed');

    expect(getField('Actual speed')).toHaveDisplayValue('799');
  });

  it('shows the sand rate without an auger output', () => {
    fillFields({ 'Auger output': '' });

    expect(getFigure('Sand rate: 3,360 lb/min')).toBeOnTheScreen();
  });

  it('steps from a screen reader', () => {
    fireEvent(
      screen.getByRole('adjustable', { name: 'Clean rate slider' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    );

    expect(getField('Clean rate')).toHaveDisplayValue('81');
  });

  it('repeats a step until the button is released', async () => {
    const button = screen.getByRole('button', { name: 'Increase Clean rate' });
    const advanceOneRepeat = () =>
      act(() => jest.advanceTimersByTimeAsync(110));
    fireEvent(button, 'longPress');
    await advanceOneRepeat();
    await advanceOneRepeat();
    fireEvent(button, 'pressOut');
    await advanceOneRepeat();

    expect(getField('Clean rate')).toHaveDisplayValue('83');
  });
});

it('steps to round numbers in metric units', async () => {
  await renderApp();
  await pressButtons('Default units: Imperial');
  await openCalculator('Auger');
  await pressButtons(
    'Increase Target concentration',
    'Increase Target concentration',
  );

  expect(getField('Target concentration')).toHaveDisplayValue('130');
});
