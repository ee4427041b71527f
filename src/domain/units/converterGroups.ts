import type { UnitId } from './units';

/** Units that convert into each other. The first of each list is its default. */
type ConverterGroup = {
  imperialUnits: readonly [UnitId, ...UnitId[]];
  metricUnits: readonly [UnitId, ...UnitId[]];
};

export const CONVERTER_GROUPS = {
  length: {
    imperialUnits: ['ft', 'in', 'mi'],
    metricUnits: ['m', 'km', 'cm', 'mm'],
  },
  volume: {
    imperialUnits: ['bbl', 'gal', 'ft3'],
    metricUnits: ['m3', 'liter'],
  },
  rate: {
    imperialUnits: ['bpm', 'gpm', 'bblPerHour', 'bblPerDay'],
    metricUnits: ['m3PerMin', 'literPerMin', 'm3PerHour'],
  },
  pressure: {
    imperialUnits: ['psi'],
    metricUnits: ['mpa', 'kpa', 'bar', 'atm', 'kgPerCm2'],
  },
  density: {
    imperialUnits: ['ppg', 'sg', 'lbPerFt3', 'psiPerFt'],
    metricUnits: ['kgPerM3', 'gPerCm3'],
  },
  mass: {
    imperialUnits: ['lb', 'sack', 'shortTon'],
    metricUnits: ['kg', 'tonne'],
  },
  solidConcentration: {
    imperialUnits: ['ppa', 'ppt', 'lbPerBbl'],
    metricUnits: ['kgPerM3', 'mgPerLiter'],
  },
  liquidConcentration: {
    imperialUnits: ['gpt'],
    metricUnits: ['literPerM3', 'volumePercent', 'volumePpm'],
  },
  temperature: {
    imperialUnits: ['fahrenheit', 'rankine'],
    metricUnits: ['celsius', 'kelvin'],
  },
} satisfies Record<string, ConverterGroup>;

export type ConverterGroupId = keyof typeof CONVERTER_GROUPS;

export const CONVERTER_GROUP_IDS = Object.keys(
  CONVERTER_GROUPS,
) as ConverterGroupId[];

/** The default unit of the unit system that `unit` does not belong to. */
export function getCounterpartUnit(
  groupId: ConverterGroupId,
  unit: UnitId,
): UnitId {
  const { imperialUnits, metricUnits }: ConverterGroup =
    CONVERTER_GROUPS[groupId];
  return imperialUnits.includes(unit) ? metricUnits[0] : imperialUnits[0];
}
