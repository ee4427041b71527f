import type { ComponentType } from 'react';
import type { Repository } from '../storage/Repository';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type OutgoingFile = {
  /** ASCII letters, digits, `-` and `_`, followed by the extension. */
  name: string;
  mimeType: string;
  content: string;
};

export type FileReadResult =
  | { status: 'read'; content: string }
  | { status: 'tooLarge' }
  | { status: 'unreadable' };

export type IncomingFile = {
  /** Reads UTF-8 text once, after checking the size. Never rejects. */
  read(maxByteCount: number): Promise<FileReadResult>;
};

/** All dates are local `YYYY-MM-DD` strings. */
export type DatePickerProps = {
  date: string;
  maximumDate: string;
  colorScheme: 'light' | 'dark';
  onPick(date: string): void;
  onCancel(): void;
};

type DatePickerService = {
  /** An `inline` picker needs a container; a `dialog` opens when mounted. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
};

/** Everything the app needs from its host. The entry point supplies it. */
export type AppServices = {
  /** Opens and migrates the database. Can be called again after a rejection. */
  openRepository(): Promise<Repository>;
  keyValueStorage: KeyValueStorage;
  /** Resolves when the share sheet closes, also on cancel. */
  shareText(text: string): Promise<void>;
  /** `presented` does not mean that the receiver has read the file. */
  shareFile(file: OutgoingFile): Promise<'presented' | 'canceled'>;
  /** Lets the user choose a location on the phone and writes `file` there. */
  saveFile(file: OutgoingFile): Promise<'saved' | 'canceled'>;
  /** Resolves to null on cancel. */
  pickFile(): Promise<IncomingFile | null>;
  /**
   * Reports each file that another app opens with this one, including the
   * launch file (once). Returns the unsubscribe function.
   */
  subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void;
  datePicker: DatePickerService;
  /** BCP 47 tag that selects number separators. */
  locale: string;
  getNow(): Date;
};
