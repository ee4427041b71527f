import { DEFAULT_PUMP_PROFILE } from './builtInProfiles';
import {
  calculatePercentOfLimit,
  calculatePowerLimitedPressure,
  calculateRodLoadPressure,
  findGoverningLimit,
  getGaugeStatus,
} from './pressureLimit';

describe('calculateRodLoadPressure', () => {
  it('gives 9,931 psi for 195,000 lbf on a 5 in plunger', () => {
    expect(
      calculateRodLoadPressure({ rodLoadLbf: 195_000, plungerDiameterIn: 5 }),
    ).toBeCloseTo(9931, 0);
  });

  it("is within 0.1% of Economides' 10,185 psi for 200,000 lbf", () => {
    const pressurePsi = calculateRodLoadPressure({
      rodLoadLbf: 200_000,
      plungerDiameterIn: 5,
    });
    expect(Math.abs(Number(pressurePsi) / 10_185 - 1)).toBeLessThan(0.001);
  });
});

describe('calculatePowerLimitedPressure', () => {
  it('is within 0.1% of the published 3,500 psi for 1,633.6 HHP at 800 gpm', () => {
    const pressurePsi = calculatePowerLimitedPressure({
      maxHhp: 1633.6,
      rateBpm: 800 / 42,
    });
    expect(Math.abs(pressurePsi / 3500 - 1)).toBeLessThan(0.001);
  });
});

describe('findGoverningLimit', () => {
  const inputs = {
    profile: DEFAULT_PUMP_PROFILE,
    gearNumber: 3,
    engineRpm: 1800,
    jobMaxPressurePsi: null,
  };

  it.each([
    [3, 12_200],
    [4, 11_300],
  ])('limits gear %d to %d psi at 1,800 RPM', (gearNumber, limitPsi) => {
    expect(findGoverningLimit({ ...inputs, gearNumber })).toEqual({
      limitPsi,
      cause: 'gear',
    });
  });

  it('does not rise when the engine is throttled down', () => {
    expect(
      findGoverningLimit({ ...inputs, gearNumber: 7, engineRpm: 700 }).limitPsi,
    ).toBe(4500);
  });

  it.each([
    [9000, 9000, 'jobMaximum'],
    [12_200, 12_200, 'jobMaximum'],
    [13_000, 12_200, 'gear'],
  ])(
    'with a job maximum of %d psi is %d psi, set by %s',
    (jobMaxPressurePsi, limitPsi, cause) => {
      expect(findGoverningLimit({ ...inputs, jobMaxPressurePsi })).toEqual({
        limitPsi,
        cause,
      });
    },
  );

  it.each([
    [{ ironRatingPsi: 10_000 }, 10_000, 'ironRating'],
    [{ rodLoadLbf: 150_000 }, 9431, 'rodLoad'],
    [{ maxHhp: 1000 }, 7423, 'power'],
    [{ rodLoadLbf: null }, 12_200, 'gear'],
  ])('with %j is %d psi, set by %s', (overrides, expectedPsi, cause) => {
    const profile = { ...DEFAULT_PUMP_PROFILE, ...overrides };
    expect(findGoverningLimit({ ...inputs, profile })).toEqual({
      limitPsi: expect.closeTo(expectedPsi, 0),
      cause,
    });
  });
});

describe('getGaugeStatus', () => {
  it.each([
    [0, 'normal'],
    [10_979, 'normal'],
    [10_980, 'nearLimit'],
    [12_200, 'nearLimit'],
    [12_200.000000000002, 'nearLimit'],
    [12_201, 'overLimit'],
  ])('rates %d psi against 12,200 psi as %s', (pressurePsi, expectedStatus) => {
    expect(getGaugeStatus({ pressurePsi, limitPsi: 12_200 })).toBe(
      expectedStatus,
    );
  });

  it('warns at exactly 90% of every whole-psi limit', () => {
    const limitsPsi = Array.from({ length: 30_000 }, (_, index) => index + 1);
    const statuses = limitsPsi.map(limitPsi =>
      getGaugeStatus({ pressurePsi: (9 * limitPsi) / 10, limitPsi }),
    );
    expect(new Set(statuses)).toEqual(new Set(['nearLimit']));
  });
});

describe('calculatePercentOfLimit', () => {
  it('gives 69.7% for 8,500 of 12,200 psi', () => {
    expect(
      calculatePercentOfLimit({ pressurePsi: 8500, limitPsi: 12_200 }),
    ).toBeCloseTo(69.7, 1);
  });

  it('is null for a limit of 0', () => {
    expect(
      calculatePercentOfLimit({ pressurePsi: 8500, limitPsi: 0 }),
    ).toBeNull();
  });
});
