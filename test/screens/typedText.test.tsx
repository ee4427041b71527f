import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { openCalculator, openTab, pressButtons, selectRadio } from '../actions';
import { renderApp } from '../renderApp';

const FAULT_PATTERN = /\bNaN\b|Infinity|\de\+|Something went wrong/;

const TEXT = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.constantFrom(
      '0',
      '0.5',
      '1',
      '1.1',
      '2',
      '4.778',
      '9',
      '30',
      '94',
      '1800',
      '15000',
    ),
  },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      '',
      `0.${'0'.repeat(29)}1`,
      '9'.repeat(32),
      '-1',
      '1e5',
      'NaN',
      '2.500',
    ),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

/** Each opens a screen with all its optional fields showing. */
const SCREENS: Record<string, () => Promise<unknown>> = {
  Brine: () => pressButtons(/^Brine/, 'Start from brine', 'Formula'),
  'Acid-Brine': () => pressButtons(/^Acid-Brine/, 'Formula'),
  'Clean Rate': () =>
    pressButtons(/^Chemical & Clean Rate/, 'Add volume', 'Formula'),
  'vertical Screenout': () => pressButtons(/^Screenout/, 'Formula'),
  async 'horizontal Screenout'() {
    await pressButtons(/^Screenout/, 'Work it out from the flush', 'Formula');
    await selectRadio('Horizontal');
  },
  async Auger() {
    await pressButtons(/^Auger/, 'Formula');
    await pressButtons('Use slurry rate');
  },
  Slurry: () => pressButtons(/^Slurry/, 'Forecast surface pressure', 'Formula'),
  Converter: () => openCalculator('Unit Converter'),
  Pump: () => openTab('Pump'),
};

/** Includes drawing coordinates and accessibility labels, but not typed text. */
function listOutputs() {
  const skippedKeys = ['value', 'children', 'ref', 'style'];
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .flatMap(node => [
      ...node.children,
      ...Object.entries(node.props)
        .filter(([key]) => !skippedKeys.includes(key))
        .map(([, prop]) => prop),
    ])
    .filter(output => typeof output === 'string' || typeof output === 'number')
    .map(String);
}

it.each(Object.keys(SCREENS))(
  'no typed text makes %s show NaN or Infinity, or crash',
  async name => {
    await renderApp();
    await SCREENS[name]!();

    fc.assert(
      fc.property(fc.infiniteStream(TEXT), texts => {
        const numberFields = screen
          .getAllByDisplayValue(/.*/s)
          .filter(field => field.props.keyboardType);
        numberFields.forEach(field =>
          fireEvent.changeText(field, texts.next().value),
        );
        expect(
          listOutputs().filter(output => FAULT_PATTERN.test(output)),
        ).toEqual([]);
      }),
      { numRuns: 40 },
    );
  },
);
