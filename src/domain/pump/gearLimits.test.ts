import {
  BUILT_IN_PUMP_PROFILES,
  DEFAULT_PUMP_PROFILE,
} from './builtInProfiles';
import { calculateGearLimit, lowerGearLimits } from './gearLimits';
import type { PumpProfile } from './pumpProfile';

function listLimits(profile: PumpProfile): number[] {
  return profile.gears.map(gear => gear.maxPressurePsi);
}

function applyEdit(
  overrides: Partial<PumpProfile>,
  previousProfile = DEFAULT_PUMP_PROFILE,
): ReturnType<typeof lowerGearLimits> {
  return lowerGearLimits({
    previousProfile,
    editedProfile: { ...previousProfile, ...overrides },
  });
}

const profileWithTypedLimits: PumpProfile = {
  ...DEFAULT_PUMP_PROFILE,
  gears: DEFAULT_PUMP_PROFILE.gears.map(gear => ({
    ...gear,
    maxPressurePsi: 14_000,
  })),
};

describe('calculateGearLimit', () => {
  it.each(BUILT_IN_PUMP_PROFILES)(
    'equals every gear limit of $name',
    profile => {
      expect(
        profile.gears.map((_, index) => calculateGearLimit(profile, index + 1)),
      ).toEqual(listLimits(profile));
    },
  );

  it('rounds down to 100 psi', () => {
    expect(
      calculateGearLimit({ ...DEFAULT_PUMP_PROFILE, ironRatingPsi: 9999 }, 1),
    ).toBe(9900);
  });

  it('keeps an exact multiple of 100 psi despite floating-point error', () => {
    const rodLoadLbf = 9999.999999999998 * (Math.PI / 4) * 4.5 ** 2;
    expect(calculateGearLimit({ ...DEFAULT_PUMP_PROFILE, rodLoadLbf }, 1)).toBe(
      10_000,
    );
  });

  it('falls back to the iron rating without a rod load', () => {
    expect(
      calculateGearLimit({ ...DEFAULT_PUMP_PROFILE, rodLoadLbf: null }, 1),
    ).toBe(15_000);
  });
});

describe('lowerGearLimits', () => {
  it('lowers gear 1 to 9,900 psi and gear 5 to 6,700 psi for 5 in plungers', () => {
    expect(listLimits(applyEdit({ plungerDiameterIn: 5 }).profile)).toEqual([
      9900, 9900, 9900, 9100, 6700, 5000, 3600,
    ]);
  });

  it('reports only the gears that it lowered', () => {
    expect(applyEdit({ ironRatingPsi: 10_000 }).loweredGearNumbers).toEqual([
      1, 2, 3, 4,
    ]);
  });

  it.each([
    ['a lower maximum speed', { maxEngineRpm: 1500 }],
    ['smaller plungers', { plungerDiameterIn: 4 }],
    ['more power', { maxHhp: 3000 }],
  ])('changes no limit for %s', (_, overrides) => {
    expect(listLimits(applyEdit(overrides).profile)).toEqual([
      12_200, 12_200, 12_200, 11_300, 8300, 6200, 4500,
    ]);
  });

  it('keeps limits that the edit types above the rule', () => {
    expect(
      applyEdit({ gears: profileWithTypedLimits.gears }).loweredGearNumbers,
    ).toEqual([]);
  });

  it.each([
    ['a lower maximum speed', { maxEngineRpm: 1500 }],
    ['a new name', { name: 'Unit 7' }],
  ])('keeps limits typed above the rule after %s', (_, overrides) => {
    expect(
      applyEdit(overrides, profileWithTypedLimits).loweredGearNumbers,
    ).toEqual([]);
  });

  it('lowers typed limits in the gears whose rule became stricter', () => {
    expect(
      listLimits(applyEdit({ maxHhp: 2000 }, profileWithTypedLimits).profile),
    ).toEqual([14_000, 14_000, 14_000, 10_000, 7400, 5500, 4000]);
  });

  it('applies the rule to an added gear', () => {
    const gears = [
      ...DEFAULT_PUMP_PROFILE.gears,
      { ratio: 0.8, lockupRpm: 1400, maxPressurePsi: 4500 },
    ];
    expect(applyEdit({ gears }).profile.gears[7]?.maxPressurePsi).toBe(3600);
  });
});
