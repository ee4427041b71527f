import { WATER_DENSITY_PPG } from '../calculators/constants';

type Unit = {
  symbol: string;
  /** The unit's size in the reference unit of its dimension. */
  factor: number;
  /** Added before scaling. Only temperature scales have one. */
  offset?: number;
  /** The decimals that a result shows, at least. */
  decimalCount: number;
};

// Exact by definition, in SI units.
const INCH = 0.0254;
const FOOT = 0.3048;
const POUND = 0.45359237;
const GALLON = 231 * INCH ** 3;
const BARREL = 42 * GALLON;
const STANDARD_GRAVITY = 9.80665;
const PSI = (POUND * STANDARD_GRAVITY) / INCH ** 2;
const POUND_PER_GALLON = POUND / GALLON;

function defineUnit(
  symbol: string,
  factor: number,
  decimalCount: number,
): Unit {
  return { symbol, factor, decimalCount };
}

/** The one table behind unit chips and the converter. Keys are persisted. */
export const UNITS = {
  // Length, m
  ft: defineUnit('ft', FOOT, 0),
  in: defineUnit('in', INCH, 3),
  mi: defineUnit('mi', 5280 * FOOT, 3),
  m: defineUnit('m', 1, 1),
  km: defineUnit('km', 1000, 3),
  cm: defineUnit('cm', 0.01, 1),
  mm: defineUnit('mm', 0.001, 1),
  // Volume, m³
  bbl: defineUnit('bbl', BARREL, 1),
  gal: defineUnit('gal', GALLON, 0),
  ft3: defineUnit('ft³', FOOT ** 3, 1),
  m3: defineUnit('m³', 1, 2),
  liter: defineUnit('L', 0.001, 0),
  // Rate, m³/min
  bpm: defineUnit('BPM', BARREL, 1),
  gpm: defineUnit('gpm', GALLON, 0),
  bblPerHour: defineUnit('bbl/hr', BARREL / 60, 0),
  bblPerDay: defineUnit('bbl/day', BARREL / 1440, 0),
  m3PerMin: defineUnit('m³/min', 1, 2),
  m3PerHour: defineUnit('m³/hr', 1 / 60, 1),
  literPerMin: defineUnit('L/min', 0.001, 0),
  // Pressure, Pa
  psi: defineUnit('psi', PSI, 0),
  mpa: defineUnit('MPa', 1e6, 2),
  kpa: defineUnit('kPa', 1000, 0),
  bar: defineUnit('bar', 1e5, 1),
  atm: defineUnit('atm', 101_325, 1),
  kgPerCm2: defineUnit('kg/cm²', STANDARD_GRAVITY * 1e4, 1),
  // Mass per volume (density and solid concentration), kg/m³
  ppg: defineUnit('ppg', POUND_PER_GALLON, 2),
  sg: defineUnit('SG', WATER_DENSITY_PPG * POUND_PER_GALLON, 3),
  lbPerFt3: defineUnit('lb/ft³', POUND / FOOT ** 3, 0),
  psiPerFt: defineUnit('psi/ft', PSI / FOOT / STANDARD_GRAVITY, 3),
  kgPerM3: defineUnit('kg/m³', 1, 0),
  gPerCm3: defineUnit('g/cm³', 1000, 3),
  ppa: defineUnit('ppa', POUND_PER_GALLON, 2),
  ppt: defineUnit('ppt', POUND_PER_GALLON / 1000, 1),
  lbPerBbl: defineUnit('lb/bbl', POUND / BARREL, 1),
  mgPerLiter: defineUnit('mg/L', 0.001, 0),
  // Liquid concentration, volume fraction
  gpt: defineUnit('gpt', 0.001, 2),
  literPerM3: defineUnit('L/m³', 0.001, 2),
  volumePercent: defineUnit('vol%', 0.01, 2),
  volumePpm: defineUnit('ppm', 1e-6, 0),
  // Mass, kg
  lb: defineUnit('lb', POUND, 0),
  sack: defineUnit('100 lb sack', 100 * POUND, 1),
  shortTon: defineUnit('ton', 2000 * POUND, 2),
  kg: defineUnit('kg', 1, 0),
  tonne: defineUnit('t', 1000, 2),
  // Mass rate, kg/min
  lbPerMin: defineUnit('lb/min', POUND, 0),
  kgPerMin: defineUnit('kg/min', 1, 0),
  // Auger output, kg/rev
  lbPerRev: defineUnit('lb/rev', POUND, 1),
  kgPerRev: defineUnit('kg/rev', 1, 1),
  // Force, N
  lbf: defineUnit('lbf', POUND * STANDARD_GRAVITY, 0),
  kilonewton: defineUnit('kN', 1000, 0),
  // Temperature, K
  fahrenheit: { ...defineUnit('°F', 5 / 9, 0), offset: 459.67 },
  celsius: { ...defineUnit('°C', 1, 0), offset: 273.15 },
  kelvin: defineUnit('K', 1, 0),
  rankine: defineUnit('°R', 5 / 9, 0),
  // Units that convert to no other
  weightPercent: defineUnit('wt%', 1, 1),
  percent: defineUnit('%', 1, 1),
  rpm: defineUnit('RPM', 1, 0),
  hhp: defineUnit('HHP', 1, 0),
  none: defineUnit('', 1, 0),
} satisfies Record<string, Unit>;

export type UnitId = keyof typeof UNITS;

/** Keeps a converted limit on the limit: 15,240 m is exactly 50,000 ft. */
export function removeFloatNoise(value: number): number {
  return Number(value.toPrecision(14));
}

/** `fromUnit` and `toUnit` must have the same dimension. */
export function convertUnit(
  value: number,
  fromUnit: UnitId,
  toUnit: UnitId,
): number {
  if (fromUnit === toUnit) {
    return value;
  }
  const source: Unit = UNITS[fromUnit];
  const target: Unit = UNITS[toUnit];
  const scaledValue =
    ((value + (source.offset ?? 0)) * source.factor) / target.factor;
  return removeFloatNoise(removeFloatNoise(scaledValue) - (target.offset ?? 0));
}
