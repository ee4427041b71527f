import type { StepScale } from '../../../domain/fields/stepScale';
import type { UnitId } from '../../../domain/units/units';

/** Each unit has round steps of its own, not converted ones. */
const SCALES: Partial<Record<UnitId, StepScale>> = {
  ppa: { min: 0, max: 10, step: 0.1 },
  kgPerM3: { min: 0, max: 1200, step: 10 },
  bpm: { min: 1, max: 150, step: 1 },
  gpm: { min: 50, max: 6300, step: 50 },
  m3PerMin: { min: 0.1, max: 24, step: 0.1 },
  literPerMin: { min: 100, max: 24_000, step: 100 },
  lbPerRev: { min: 1, max: 100, step: 0.5 },
  kgPerRev: { min: 0.5, max: 45, step: 0.5 },
  rpm: { min: 0, max: 600, step: 1 },
};

export function getAugerScale(unit: UnitId): StepScale {
  const scale = SCALES[unit];
  if (!scale) {
    throw new RangeError(`No auger slider scale for unit ${unit}`);
  }
  return scale;
}
