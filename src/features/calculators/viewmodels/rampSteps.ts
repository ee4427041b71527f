import type { NumberFormat } from '../../../domain/numbers/numberFormat';
import type { UnitId } from '../../../domain/units/units';
import { convertUnit } from '../../../domain/units/units';

const METRIC_STEP_KG_PER_M3 = 50;

/** A ramp table steps in round numbers of the unit that it shows. */
export function getRampStepPpa(unit: UnitId, imperialStepPpa: number): number {
  return unit === 'ppa'
    ? imperialStepPpa
    : convertUnit(METRIC_STEP_KG_PER_M3, 'kgPerM3', 'ppa');
}

export function formatRampStep(
  concentrationPpa: number,
  unit: UnitId,
  numberFormat: NumberFormat,
): string {
  return unit === 'ppa'
    ? numberFormat.formatFixed(concentrationPpa, 2)
    : numberFormat.formatTrimmed(convertUnit(concentrationPpa, 'ppa', unit), 4);
}
