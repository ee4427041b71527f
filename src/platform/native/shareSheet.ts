import Share from 'react-native-share';
import type { OutgoingFile } from '../AppServices';
import { writeOutgoingFile } from './fileSystem';

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

export async function shareFile(
  file: OutgoingFile,
): Promise<'presented' | 'canceled'> {
  const { success } = await Share.open({
    url: await writeOutgoingFile(file),
    type: file.mimeType,
    failOnCancel: false,
  });
  return success ? 'presented' : 'canceled';
}
