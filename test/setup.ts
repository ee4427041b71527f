import fc from 'fast-check';

// Without this mock, SafeAreaProvider never receives insets and renders nothing.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({ seed: 20_261_013 });
