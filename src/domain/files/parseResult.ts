/** `cause` is one or two sentences for the user. */
export type ParseResult<Content> =
  { status: 'valid'; content: Content } | { status: 'invalid'; cause: string };

/** Ends parsing. Its message becomes the `cause` that the user reads. */
export class InvalidFileError extends Error {}

/** Runs `parse`, and turns an `InvalidFileError` into an invalid result. */
export function toParseResult<Content>(
  parse: () => Content,
): ParseResult<Content> {
  try {
    return { status: 'valid', content: parse() };
  } catch (error) {
    if (error instanceof InvalidFileError) {
      return { status: 'invalid', cause: error.message };
    }
    throw error;
  }
}

/** Runs `parse`, and starts the cause of its failure with `location`. */
export function parseAtLocation<Content>(
  location: string,
  parse: () => Content,
): Content {
  const result = toParseResult(parse);
  if (result.status === 'invalid') {
    throw new InvalidFileError(`${location}: ${result.cause}`);
  }
  return result.content;
}
