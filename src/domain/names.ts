import * as v from 'valibot';

/** In code points, as SQLite counts: an emoji is one character. */
export const MAX_NAME_LENGTH = 60;

/** SQLite's text functions stop at U+0000, so stored text cannot contain it. */
export const storableTextSchema = v.pipe(
  v.string(),
  v.excludes('\0', 'Remove the hidden characters'),
);

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    storableTextSchema,
    v.check(
      text => Array.from(text).length <= maxLength,
      `Use ${maxLength} characters or fewer`,
    ),
  );
}

/** The rules of a name, for editors and files. Messages are for users. */
export const nameSchema: v.GenericSchema<string> = v.pipe(
  createTextSchema(MAX_NAME_LENGTH),
  v.check(name => name.trim() !== '', 'Enter a name'),
);

/** Appends " (2)", " (3)" and so on, shortening `name` to stay in the limit. */
export function createUniqueName(
  name: string,
  existingNames: string[],
): string {
  let uniqueName = name;
  for (let count = 2; existingNames.includes(uniqueName); count += 1) {
    const suffix = ` (${count})`;
    const codePoints = Array.from(name).slice(
      0,
      MAX_NAME_LENGTH - suffix.length,
    );
    uniqueName = codePoints.join('').trimEnd() + suffix;
  }
  return uniqueName;
}
