import * as v from 'valibot';

/** The first message of `schema` about `text`, or undefined if it is valid. */
export function findTextError(
  schema: v.GenericSchema<string>,
  text: string,
): string | undefined {
  const message = v.safeParse(schema, text).issues?.[0].message;
  return message && `${message}.`;
}
