import { TextInput } from 'react-native';
import type {
  AppServices,
  DatePickerProps,
  IncomingFile,
  KeyValueStorage,
  OutgoingFile,
} from '../src/platform/AppServices';
import type { Repository } from '../src/storage/Repository';

export function createMemoryStorage(
  initialItems: Record<string, string> = {},
): KeyValueStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

export function createIncomingFile(content: string): IncomingFile {
  return {
    read: async maxByteCount =>
      Buffer.byteLength(content) > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'read', content },
  };
}

function FakeDatePicker({ date, maximumDate, onPick }: DatePickerProps) {
  return (
    <TextInput
      aria-label="Pick a date"
      value={date}
      placeholder={`Up to ${maximumDate}`}
      onChangeText={onPick}
    />
  );
}

/** Services whose clock reads Tuesday, October 13, 2026, 5:42 pm. */
export function createFakeServices(repository: Repository) {
  return {
    openRepository: jest.fn(async () => repository),
    keyValueStorage: createMemoryStorage(),
    shareText: jest.fn(async (_text: string) => {}),
    shareFile: jest.fn<Promise<'presented' | 'canceled'>, [OutgoingFile]>(
      async () => 'presented',
    ),
    saveFile: jest.fn<Promise<'saved' | 'canceled'>, [OutgoingFile]>(
      async () => 'saved',
    ),
    pickFile: jest.fn<Promise<IncomingFile | null>, []>(async () => null),
    subscribeToOpenedFiles: jest.fn(
      (_listener: (file: IncomingFile) => void) => () => {},
    ),
    datePicker: {
      presentation: 'inline' as 'inline' | 'dialog',
      Component: FakeDatePicker,
    },
    locale: 'en-US',
    getNow: jest.fn(() => new Date(2026, 9, 13, 17, 42)),
  } satisfies AppServices;
}
