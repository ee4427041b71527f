// Import this before any module of src/platform/native.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('./documentPicker'),
);
jest.mock('react-native-fs', () => jest.requireActual('./fileSystem'));
jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('./nitroModules'),
);
jest.mock('react-native-share', () => jest.requireActual('./share'));
