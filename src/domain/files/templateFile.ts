import { MAX_NAME_LENGTH } from '../names';
import {
  TEMPLATE_STAGE_COUNT_RANGE,
  WORK_DAYS_PER_YEAR_RANGE,
  type TemplateContent,
} from '../bonus/template';
import { createFileStem } from './fileNames';
import {
  assertVersion,
  describeAmountRange,
  isFullExport,
  parseJson,
  parseWithSchema,
  UNREADABLE_CAUSE,
} from './jsonFile';
import {
  InvalidFileError,
  toParseResult,
  type ParseResult,
} from './parseResult';
import {
  parseTemplateFields,
  serializeTemplateFields,
  templateFieldsSchema,
} from './templateFields';
import type { TextFile } from './textFile';

const TEMPLATE_FILE_VERSION = 1;

export const MAX_TEMPLATE_FILE_BYTE_COUNT = 64 * 1024;

/** Causes for a file that could not be read, keyed by the read status. */
export const TEMPLATE_READ_CAUSES = {
  tooLarge:
    'It is over 64 KB, too large for a schedule. To open a full export, use Restore in Settings.',
  unreadable: UNREADABLE_CAUSE,
} as const;

const FIELD_CAUSES: Record<string, string> = {
  name: `The name must have 1 to ${MAX_NAME_LENGTH} characters.`,
  currency: 'The currency must be a known three-letter code, such as USD.',
  baseSalary: describeAmountRange('Base salary'),
  salaryType: 'The salary type must be "daily" or "annual".',
  workDaysPerYear: `Work days a year must be a whole number from 1 to ${WORK_DAYS_PER_YEAR_RANGE.max}.`,
  stages: `A schedule must have 1 to ${TEMPLATE_STAGE_COUNT_RANGE.max} stages.`,
};

function describeIssue([field, stageIndex]: unknown[]): string {
  return typeof stageIndex === 'number'
    ? describeAmountRange(`Stage ${stageIndex + 1}`)
    : (FIELD_CAUSES[String(field)] ?? 'It holds no schedule.');
}

export function serializeTemplateFile(
  template: TemplateContent,
  { includeBaseSalary }: { includeBaseSalary: boolean },
): TextFile {
  const fields = serializeTemplateFields({
    ...template,
    baseSalaryMinor: includeBaseSalary ? template.baseSalaryMinor : 0,
  });
  const json = { version: TEMPLATE_FILE_VERSION, ...fields };
  return {
    name: `${createFileStem(template.name, 'schedule')}.stagetpl`,
    mimeType: 'application/octet-stream',
    content: `${JSON.stringify(json, null, 2)}\n`,
  };
}

/** The caller enforces `MAX_TEMPLATE_FILE_BYTE_COUNT` before reading `text`. */
export function parseTemplateFile(text: string): ParseResult<TemplateContent> {
  return toParseResult(() => {
    const json = parseJson(text);
    if (isFullExport(json)) {
      throw new InvalidFileError(
        'It is a full export. Open it with Restore in Settings.',
      );
    }
    assertVersion(json, TEMPLATE_FILE_VERSION);
    return parseTemplateFields(
      parseWithSchema(templateFieldsSchema, json, describeIssue),
    );
  });
}
