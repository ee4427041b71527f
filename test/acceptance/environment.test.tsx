import { Platform } from 'react-native';

it('runs under the platform that its Jest project names', () => {
  expect(Platform.OS).toBe(Reflect.get(globalThis, 'EXPECTED_PLATFORM'));
});

it('runs without the APIs that Hermes lacks', () => {
  expect('toSorted' in []).toBe(false);
  expect('structuredClone' in globalThis).toBe(false);
  expect('formatToParts' in new Intl.NumberFormat()).toBe(false);
});
