import {
  findBrineBySg,
  findBrineByWeightPercent,
} from '../../../domain/calculators/brine';
import type { Brine, BrineResult } from '../../../domain/calculators/brine';
import type { FieldDefinition } from '../../../domain/fields/FieldDefinition';
import { LIMITS } from '../../../domain/fields/FieldDefinition';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import {
  createEntry,
  readEntry,
  showEntryIn,
} from '../../../domain/fields/numericEntry';
import type { Salt } from '../../../domain/reference/salts';
import { getNextUnit, QUANTITIES } from '../../../domain/units/quantities';
import type { UnitId } from '../../../domain/units/units';

// The target is a strength or a density. Only the salt's table converts between
// the two, so this field does not convert as the others do.

export const TARGET_UNITS: readonly UnitId[] = [
  'weightPercent',
  ...QUANTITIES.fluidDensity.units,
];

const STRENGTH_FIELD: FieldDefinition = {
  label: 'Target',
  quantity: QUANTITIES.strength,
  min: 0,
  max: 100,
};

const DENSITY_FIELD: FieldDefinition = { label: 'Target', ...LIMITS.fluidSg };

export function isStrengthUnit(unit: UnitId): boolean {
  return unit === 'weightPercent';
}

export function getTargetField(unit: UnitId): FieldDefinition {
  return isStrengthUnit(unit) ? STRENGTH_FIELD : DENSITY_FIELD;
}

/** Null while the target is empty or outside its field's limits. */
export function findTargetBrine(
  salt: Salt,
  target: NumericEntry,
): BrineResult | null {
  const { value } = readEntry(getTargetField(target.typedUnit), target);
  if (value === null) {
    return null;
  }
  return isStrengthUnit(target.typedUnit)
    ? findBrineByWeightPercent({ salt, weightPercent: value })
    : findBrineBySg({ salt, sg: value });
}

export function createTarget(brine: Brine, unit: UnitId): NumericEntry {
  return isStrengthUnit(unit)
    ? createEntry(brine.weightPercent, unit)
    : showEntryIn(createEntry(brine.sg, 'sg'), unit);
}

function needsTable(target: NumericEntry, unit: UnitId): boolean {
  return isStrengthUnit(target.typedUnit) !== isStrengthUnit(unit);
}

/** The target as an entry whose typed and display units convert directly. */
export function getDisplayedTarget(
  salt: Salt,
  target: NumericEntry,
): NumericEntry {
  if (!needsTable(target, target.displayUnit)) {
    return target;
  }
  const result = findTargetBrine(salt, target);
  return result?.status === 'ok'
    ? createTarget(result.brine, target.displayUnit)
    : createEntry(null, target.displayUnit);
}

/** Outside the salt's table, a switch to or from wt% clears the target. */
export function cycleTargetUnit(
  salt: Salt,
  target: NumericEntry,
): NumericEntry {
  const unit = getNextUnit(TARGET_UNITS, target.displayUnit);
  const isOutsideTable = findTargetBrine(salt, target)?.status !== 'ok';
  return needsTable(target, unit) && isOutsideTable
    ? createEntry(null, unit)
    : showEntryIn(target, unit);
}
