import { DEFAULT_PUMP_PROFILE as profile } from './builtInProfiles';
import { clampControls, getGear, isLockedUp } from './operatingPoint';

describe('isLockedUp', () => {
  it.each([
    [1399, false],
    [1400, true],
    [1401, true],
  ])('at %d RPM with lockup at 1,400 RPM is %p', (engineRpm, expected) => {
    expect(isLockedUp({ profile, gearNumber: 3, engineRpm })).toBe(expected);
  });
});

describe('clampControls', () => {
  it.each([
    [3, 1800, 3, 1800],
    [8, 2100, 7, 1950],
    [0, 600, 1, 700],
  ])(
    'maps gear %d at %d RPM to gear %d at %d RPM',
    (gearNumber, engineRpm, expectedGearNumber, expectedRpm) => {
      expect(clampControls({ profile, gearNumber, engineRpm })).toEqual({
        gearNumber: expectedGearNumber,
        engineRpm: expectedRpm,
      });
    },
  );
});

describe('getGear', () => {
  it('rejects a gear that the profile lacks', () => {
    expect(() => getGear(profile, 8)).toThrow('gearNumber 8 is outside 1–7');
  });
});
