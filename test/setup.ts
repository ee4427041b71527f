import fc from 'fast-check';
import { removeApisThatHermesLacks } from './hermesApis';

// Without this mock, SafeAreaProvider never receives insets and renders nothing.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('./nativeModules/Modal'),
);

fc.configureGlobal({ seed: 20_261_013 });
removeApisThatHermesLacks();
