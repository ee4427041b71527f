import type { TemplateContent } from '../../../domain/bonus/template';
import type { ParseResult } from '../../../domain/files/parseResult';
import {
  MAX_TEMPLATE_FILE_BYTE_COUNT,
  parseTemplateFile,
  TEMPLATE_READ_CAUSES,
} from '../../../domain/files/templateFile';
import type { IncomingFile } from '../../../platform/AppServices';

export async function readTemplateFile(
  file: IncomingFile,
): Promise<ParseResult<TemplateContent>> {
  const result = await file.read(MAX_TEMPLATE_FILE_BYTE_COUNT);
  return result.status === 'read'
    ? parseTemplateFile(result.content)
    : { status: 'invalid', cause: TEMPLATE_READ_CAUSES[result.status] };
}
