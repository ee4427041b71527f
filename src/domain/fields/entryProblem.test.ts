import { createNumberFormat } from '../numbers/numberFormat';
import type { UnitId } from '../units/units';
import { findEntryProblem } from './entryProblem';
import type { FieldLimits } from './FieldDefinition';
import { LIMITS } from './FieldDefinition';
import { createTypedEntry } from './numericEntry';

function findProblem(limits: FieldLimits, text: string, unit: UnitId) {
  return findEntryProblem(
    limits,
    createTypedEntry(limits, text, unit, '.'),
    createNumberFormat('en-US'),
  );
}

it.each([
  [LIMITS.diameter, '45', 'in', 'Enter 0.5 to 30 in.'],
  [LIMITS.diameter, '900', 'mm', 'Enter 12.7 to 762 mm.'],
  [LIMITS.depth, '0', 'm', 'Enter more than 0, up to 15,240 m.'],
  [LIMITS.proppantSg, '-2', 'none', 'Enter 1 to 5.'],
] as const)(
  'names the range in the current unit, case %#',
  (limits, text, unit, expected) => {
    expect(findProblem(limits, text, unit)?.message).toBe(expected);
  },
);

it('rounds converted limits toward the valid side', () => {
  expect(findProblem(LIMITS.bulkDensity, '1', 'kgPerM3')?.message).toBe(
    'Enter 480.56 to 3,203.6 kg/m³.',
  );
});

it('finds no problem in an empty field', () => {
  expect(findProblem(LIMITS.depth, '', 'ft')).toBeNull();
});

it('counts a value below the minimum as incomplete', () => {
  expect(findProblem(LIMITS.diameter, '0.', 'in')?.isIncomplete).toBe(true);
});

it('counts a value above the maximum as complete', () => {
  expect(findProblem(LIMITS.diameter, '45', 'in')?.isIncomplete).toBe(false);
});
