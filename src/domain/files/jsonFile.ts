import * as v from 'valibot';
import { findAmountError, MAX_AMOUNT, toMinorUnits } from '../money/amounts';
import { isCurrencyCode } from '../money/currencies';
import { InvalidFileError } from './parseResult';

/** The `format` value that tells a full export from a schedule. */
export const EXPORT_FORMAT = 'fractally-export';

export const UNREADABLE_CAUSE = 'It is empty, or it is not a text file.';

export const currencySchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.check(isCurrencyCode),
);

export function createIntegerSchema(range: {
  min: number;
  max: number;
}): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(range.min),
    v.maxValue(range.max),
  );
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new InvalidFileError(
      'It is damaged, cut short or not a FracTally file.',
    );
  }
}

export function isFullExport(json: unknown): boolean {
  return v.is(v.object({ format: v.literal(EXPORT_FORMAT) }), json);
}

export function assertVersion(json: unknown, supportedVersion: number): void {
  if (!v.is(v.object({ version: v.number() }), json)) {
    throw new InvalidFileError('It has no version number.');
  }
  if (json.version > supportedVersion) {
    throw new InvalidFileError(
      'It comes from a newer version of FracTally. Update the app to open it.',
    );
  }
  if (json.version !== supportedVersion) {
    throw new InvalidFileError(`Version ${json.version} does not exist.`);
  }
}

/** `describeIssue` receives the path to the first invalid value. */
export function parseWithSchema<Schema extends v.GenericSchema>(
  schema: Schema,
  json: unknown,
  describeIssue: (path: unknown[]) => string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) {
    const path = result.issues[0].path?.map(item => item.key) ?? [];
    throw new InvalidFileError(describeIssue(path));
  }
  return result.output;
}

export function describeAmountRange(label: string): string {
  return `${label} must be a number from 0 to ${MAX_AMOUNT.toLocaleString('en-US')}.`;
}

/** Converts a file's decimal `amount` to minor units. `label` starts the cause. */
export function parseAmount(
  amount: number,
  currency: string,
  label: string,
): number {
  const error = findAmountError(amount, currency);
  if (error === 'outOfRange') {
    throw new InvalidFileError(describeAmountRange(label));
  }
  if (error === 'tooManyDecimals') {
    throw new InvalidFileError(
      `${label} has more decimals than ${currency} allows.`,
    );
  }
  return toMinorUnits(amount, currency);
}
