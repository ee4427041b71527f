import type { IncomingFile, OutgoingFile } from '../src/platform/AppServices';

export function downloadFile({ name, mimeType, content }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function toIncomingFile(file: File): IncomingFile {
  return {
    read: async maxByteCount =>
      file.size > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'read', content: await file.text() },
  };
}

export function pickFile(): Promise<IncomingFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? toIncomingFile(file) : null);
    };
    input.click();
  });
}

/** Dropping a file on the window stands in for opening it from another app. */
export function subscribeToDroppedFiles(
  listener: (file: IncomingFile) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  window.addEventListener('dragover', event => event.preventDefault(), {
    signal,
  });
  window.addEventListener(
    'drop',
    event => {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) {
        listener(toIncomingFile(file));
      }
    },
    { signal },
  );
  return () => controller.abort();
}
