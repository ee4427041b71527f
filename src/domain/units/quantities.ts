import type { Settings } from '../settings';
import type { UnitId } from './units';

export type UnitSystem = Settings['unitSystem'];

/** A kind of value, and the units that its chip cycles through. */
export type Quantity = {
  /** Identifies the quantity in persisted state. */
  id: string;
  /** The unit that formulas use, and the default under imperial units. */
  imperial: UnitId;
  /** The default under metric units. */
  metric: UnitId;
  units: readonly UnitId[];
};

function defineQuantity(
  id: string,
  imperial: UnitId,
  metric: UnitId = imperial,
  units: readonly UnitId[] = [...new Set([imperial, metric])],
): Quantity {
  return { id, imperial, metric, units };
}

const VOLUME_UNITS = ['bbl', 'gal', 'ft3', 'm3', 'liter'] as const;
const RATE_UNITS = ['bpm', 'gpm', 'm3PerMin', 'literPerMin'] as const;
const MASS_UNITS = ['lb', 'shortTon', 'kg', 'tonne'] as const;
const PRESSURE_UNITS = ['psi', 'mpa', 'kpa', 'bar'] as const;
const DENSITY_UNITS = ['ppg', 'sg', 'kgPerM3'] as const;

export const QUANTITIES = {
  volume: defineQuantity('volume', 'bbl', 'm3', VOLUME_UNITS),
  settledVolume: defineQuantity('settledVolume', 'ft3', 'liter', VOLUME_UNITS),
  chemicalVolume: defineQuantity('chemicalVolume', 'gal', 'liter'),
  rate: defineQuantity('rate', 'bpm', 'm3PerMin', RATE_UNITS),
  smallRate: defineQuantity('smallRate', 'gpm', 'literPerMin'),
  depth: defineQuantity('depth', 'ft', 'm'),
  diameter: defineQuantity('diameter', 'in', 'mm'),
  mass: defineQuantity('mass', 'lb', 'kg', MASS_UNITS),
  smallMass: defineQuantity('smallMass', 'lb', 'kg'),
  massRate: defineQuantity('massRate', 'lbPerMin', 'kgPerMin'),
  pressure: defineQuantity('pressure', 'psi', 'mpa', PRESSURE_UNITS),
  fluidDensity: defineQuantity('fluidDensity', 'ppg', 'kgPerM3', DENSITY_UNITS),
  fluidSg: defineQuantity('fluidSg', 'sg', 'sg', DENSITY_UNITS),
  bulkDensity: defineQuantity('bulkDensity', 'lbPerFt3', 'kgPerM3'),
  concentration: defineQuantity('concentration', 'ppa', 'kgPerM3'),
  liquidLoading: defineQuantity('liquidLoading', 'gpt', 'literPerM3'),
  dryLoading: defineQuantity('dryLoading', 'ppt', 'kgPerM3'),
  saltPerVolume: defineQuantity('saltPerVolume', 'lbPerBbl', 'kgPerM3'),
  augerOutput: defineQuantity('augerOutput', 'lbPerRev', 'kgPerRev'),
  force: defineQuantity('force', 'lbf', 'kilonewton'),
  temperature: defineQuantity('temperature', 'fahrenheit', 'celsius'),
  strength: defineQuantity('strength', 'weightPercent'),
  percent: defineQuantity('percent', 'percent'),
  speed: defineQuantity('speed', 'rpm'),
  power: defineQuantity('power', 'hhp'),
  unitless: defineQuantity('unitless', 'none'),
};

/** The unit after `unit` in `units`, wrapping around at the end. */
export function getNextUnit(units: readonly UnitId[], unit: UnitId): UnitId {
  return units[(units.indexOf(unit) + 1) % units.length] ?? unit;
}
