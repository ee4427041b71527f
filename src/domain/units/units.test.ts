import fc from 'fast-check';
import { CONVERTER_GROUPS } from './converterGroups';
import { QUANTITIES } from './quantities';
import type { UnitId } from './units';
import { convertUnit, UNITS } from './units';

/** One of the first unit equals this many of the second. */
const DEFINITIONS: [UnitId, number, UnitId][] = [
  ['ft', 0.3048, 'm'],
  ['in', 25.4, 'mm'],
  ['mi', 5280, 'ft'],
  ['km', 1000, 'm'],
  ['m', 100, 'cm'],
  ['m', 1000, 'mm'],
  ['gal', 3.785411784, 'liter'],
  ['bbl', 42, 'gal'],
  ['ft3', 0.028316846592, 'm3'],
  ['m3', 1000, 'liter'],
  ['bpm', 42, 'gpm'],
  ['bpm', 60, 'bblPerHour'],
  ['bpm', 1440, 'bblPerDay'],
  ['gpm', 3.785411784, 'literPerMin'],
  ['m3PerMin', 1000, 'literPerMin'],
  ['m3PerMin', 60, 'm3PerHour'],
  ['psi', 6.894757293168, 'kpa'],
  ['mpa', 1000, 'kpa'],
  ['bar', 100, 'kpa'],
  ['atm', 101.325, 'kpa'],
  ['kgPerCm2', 98.0665, 'kpa'],
  ['ppg', 119.826427317, 'kgPerM3'],
  ['sg', 8.33, 'ppg'],
  ['lbPerFt3', 16.018463374, 'kgPerM3'],
  ['psiPerFt', 144, 'lbPerFt3'],
  ['gPerCm3', 1000, 'kgPerM3'],
  ['ppa', 119.826427317, 'kgPerM3'],
  ['ppa', 1000, 'ppt'],
  ['ppa', 42, 'lbPerBbl'],
  ['kgPerM3', 1000, 'mgPerLiter'],
  ['gpt', 1, 'literPerM3'],
  ['volumePercent', 10, 'gpt'],
  ['gpt', 1000, 'volumePpm'],
  ['lb', 0.45359237, 'kg'],
  ['sack', 100, 'lb'],
  ['shortTon', 2000, 'lb'],
  ['tonne', 1000, 'kg'],
  ['lbPerMin', 0.45359237, 'kgPerMin'],
  ['lbPerRev', 0.45359237, 'kgPerRev'],
  ['lbf', 0.0044482216152605, 'kilonewton'],
  ['kelvin', 1.8, 'rankine'],
  ['celsius', 274.15, 'kelvin'],
  ['fahrenheit', 460.67, 'rankine'],
];

const GROUP_UNITS: UnitId[][] = Object.values(CONVERTER_GROUPS).map(
  ({ imperialUnits, metricUnits }) => [...imperialUnits, ...metricUnits],
);

it.each(DEFINITIONS)('defines 1 %s as %d %s', (fromUnit, expected, toUnit) => {
  expect(convertUnit(1, fromUnit, toUnit) / expected).toBeCloseTo(1, 10);
});

it('has a definition above for every unit that converts', () => {
  const testedUnits = DEFINITIONS.flatMap(([fromUnit, , toUnit]) => [
    fromUnit,
    toUnit,
  ]);
  const untestedUnits = Object.keys(UNITS).filter(
    unit => !testedUnits.includes(unit as UnitId),
  );

  expect(untestedUnits).toEqual([
    'weightPercent',
    'percent',
    'rpm',
    'hhp',
    'none',
  ]);
});

it.each([
  [-4, 24.8],
  [0, 32],
  [100, 212],
  [-40, -40],
  [-273.15, -459.67],
])('converts %d °C to %d °F', (celsius, expected) => {
  expect(convertUnit(celsius, 'celsius', 'fahrenheit')).toBe(expected);
});

it('converts 32 °F to exactly 0 °C', () => {
  expect(convertUnit(32, 'fahrenheit', 'celsius')).toBe(0);
});

it('returns to the same value through any unit of a converter group', () => {
  const unitPair = fc
    .constantFrom(...GROUP_UNITS)
    .chain(units =>
      fc.tuple(fc.constantFrom(...units), fc.constantFrom(...units)),
    );
  fc.assert(
    fc.property(
      unitPair,
      fc.double({ min: 1, max: 1e9, noNaN: true }),
      ([fromUnit, toUnit], value) => {
        const result = convertUnit(
          convertUnit(value, fromUnit, toUnit),
          toUnit,
          fromUnit,
        );
        expect(result / value).toBeCloseTo(1, 9);
      },
    ),
  );
});

it.each(Object.values(QUANTITIES))(
  'cycles $id through both of its default units',
  ({ units, imperial, metric }) => {
    expect(units).toEqual(expect.arrayContaining([imperial, metric]));
  },
);
