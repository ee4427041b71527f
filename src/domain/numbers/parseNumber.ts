import { normalizeDigits } from './normalizeDigits';

export type DecimalMark = '.' | ',';

export type ParseOptions = {
  /** The phone's decimal mark. */
  decimalMark: DecimalMark;
  /** True when the field's maximum is below 1,000, so no value is grouped. */
  isBelowThousand: boolean;
  maxDecimalCount?: number;
};

export type ParsedNumber =
  | { status: 'empty' }
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number }
  | { status: 'malformed' }
  | { status: 'tooManyDecimals' }
  | { status: 'tooLong' };

const MAX_TEXT_LENGTH = 32;
const SPACE_OR_APOSTROPHE = /[\s'’]/g;
const MINUS_SIGN = /^[-\u2212]/;
const ARABIC_SEPARATOR = /[\u066b\u066c]/;
const SINGLE_MARK = /^\d*[.,]\d*$/;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_INTEGER = /^\d*$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}(,\d{3})+$/;
const INDIAN_GROUPS = /^[1-9]\d?(,\d{2})+,\d{3}$/;

/** Parses typed text by the number entry rules in docs/user-guide.md. */
export function parseNumber(text: string, options: ParseOptions): ParsedNumber {
  if (text.length > MAX_TEXT_LENGTH) {
    return { status: 'tooLong' };
  }
  const signedText = normalizeDigits(text).replace(SPACE_OR_APOSTROPHE, '');
  if (signedText === '') {
    return { status: 'empty' };
  }
  const sign = MINUS_SIGN.test(signedText) ? -1 : 1;
  const digits = signedText.replace(MINUS_SIGN, '');
  const parse = (pointText: string): ParsedNumber =>
    parseWithDecimalPoint(pointText, sign, options.maxDecimalCount);

  // Arabic separators have one meaning each, whatever the phone's locale.
  if (ARABIC_SEPARATOR.test(text)) {
    return parse(digits);
  }
  const hasSingleMark = SINGLE_MARK.test(digits);
  if (hasSingleMark && options.isBelowThousand) {
    return parse(digits.replace(',', '.'));
  }
  if (options.decimalMark === '.') {
    return parse(digits);
  }
  if (GROUPED_OR_DECIMAL.test(digits)) {
    return {
      status: 'ambiguous',
      groupedValue: sign * Number(digits.replace(/[.,]/, '')),
      decimalValue: sign * Number(digits.replace(',', '.')),
    };
  }
  return parse(hasSingleMark ? digits.replace(',', '.') : swapMarks(digits));
}

function swapMarks(text: string): string {
  return text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
}

/** Parses unsigned `text` in which `.` is the decimal mark and `,` groups. */
function parseWithDecimalPoint(
  text: string,
  sign: number,
  maxDecimalCount = Infinity,
): ParsedNumber {
  const [integer = '', fraction = '', ...extraParts] = text.split('.');
  const isWellFormed =
    extraParts.length === 0 &&
    integer + fraction !== '' &&
    UNGROUPED_INTEGER.test(fraction) &&
    (UNGROUPED_INTEGER.test(integer) ||
      WESTERN_GROUPS.test(integer) ||
      INDIAN_GROUPS.test(integer));
  if (!isWellFormed) {
    return { status: 'malformed' };
  }
  if (fraction.length > maxDecimalCount) {
    return { status: 'tooManyDecimals' };
  }
  const magnitude = Number(text.replace(/,/g, ''));
  return { status: 'valid', value: magnitude === 0 ? 0 : sign * magnitude };
}
