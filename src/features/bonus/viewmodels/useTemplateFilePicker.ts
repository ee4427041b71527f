import type { TemplateContent } from '../../../domain/bonus/template';
import type { ParseResult } from '../../../domain/files/parseResult';
import { useFilePicker } from '../../../shared/services/useFilePicker';
import { readTemplateFile } from './readTemplateFile';

/** Returns a function that lets the user pick a schedule file. Cancel does nothing. */
export function useTemplateFilePicker(
  onRead: (file: ParseResult<TemplateContent>) => void,
): () => Promise<void> {
  const pickFile = useFilePicker();
  return async () => {
    const incomingFile = await pickFile();
    if (incomingFile) {
      onRead(await readTemplateFile(incomingFile));
    }
  };
}
