import fc from 'fast-check';
import { createNumberFormat } from '../numbers/numberFormat';
import { getNextUnit, QUANTITIES } from '../units/quantities';
import { LIMITS } from './FieldDefinition';
import {
  createEntry,
  createTypedEntry,
  getDisplayText,
  readEntry,
  showEntryIn,
} from './numericEntry';

const EN_US = createNumberFormat('en-US');
const AMOUNT = {
  quantity: QUANTITIES.unitless,
  min: 0,
  max: 999_999_999,
  maxDecimalCount: 2,
};

it('converts the value when the display unit changes', () => {
  const entry = showEntryIn(
    createTypedEntry(LIMITS.depth, '15,000', 'ft', '.'),
    'm',
  );

  expect(getDisplayText(LIMITS.depth, entry, EN_US)).toBe('4572');
});

it('keeps the exact value behind rounded converted text', () => {
  const entry = showEntryIn(
    createTypedEntry(LIMITS.volume, '500', 'bbl', '.'),
    'm3',
  );

  expect(readEntry(LIMITS.volume, entry).value).toBe(500);
});

it('restores the typed entry after any number of unit cycles', () => {
  const text = fc
    .integer({ min: 1, max: 999_999 })
    .map(digits => `${digits / 1000}0`);
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(LIMITS)),
      text,
      fc.nat(),
      fc.integer({ min: 1, max: 5 }),
      (limits, typedText, unitIndex, cycleCount) => {
        const { units } = limits.quantity;
        const typedEntry = createTypedEntry(
          limits,
          typedText,
          units[unitIndex % units.length]!,
          '.',
        );
        let entry = typedEntry;
        for (let count = 0; count < cycleCount * units.length; count += 1) {
          entry = showEntryIn(entry, getNextUnit(units, entry.displayUnit));
        }
        expect(entry).toEqual(typedEntry);
      },
    ),
  );
});

it('does not relabel text that is not a number', () => {
  const entry = createTypedEntry(LIMITS.depth, '15,00', 'ft', '.');

  expect(showEntryIn(entry, 'm')).toEqual(entry);
});

it('applies the below-1,000 rule to the maximum in the current unit', () => {
  expect(createTypedEntry(LIMITS.rate, '1,500', 'bpm', '.').value).toBe(1.5);
  expect(createTypedEntry(LIMITS.rate, '1,500', 'gpm', '.').value).toBe(1500);
});

it('accepts a limit typed in another unit', () => {
  expect(readEntry(LIMITS.depth, createEntry(15_240, 'm'))).toEqual({
    status: 'valid',
    value: 50_000,
  });
});

it.each([0, -1, 50_000.1])('rejects a depth of %d ft', value => {
  expect(readEntry(LIMITS.depth, createEntry(value, 'ft')).status).toBe(
    'invalid',
  );
});

it('writes a value with the decimal mark of the phone', () => {
  expect(
    getDisplayText(
      LIMITS.proppantSg,
      createEntry(2.65, 'none'),
      createNumberFormat('es-AR'),
    ),
  ).toBe('2,65');
});

it('writes every digit of an amount', () => {
  expect(
    getDisplayText(AMOUNT, createEntry(123_456_789.5, 'none'), EN_US),
  ).toBe('123456789.50');
});
