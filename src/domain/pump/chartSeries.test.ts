import fc from 'fast-check';
import { DEFAULT_PUMP_PROFILE as profile } from './builtInProfiles';
import { listLimitSeries, listRateSeries } from './chartSeries';
import { PUMP_PROFILE_LIMITS } from './pumpProfile';

describe('listRateSeries', () => {
  it('has a series for each gear', () => {
    expect(listRateSeries(profile).map(series => series.gearNumber)).toEqual([
      1, 2, 3, 4, 5, 6, 7,
    ]);
  });

  it('gives the rate at idle, lockup and maximum speed', () => {
    expect(listRateSeries(profile)[2]).toEqual({
      gearNumber: 3,
      idle: { engineRpm: 700, rateBpm: expect.closeTo(2.138, 3) },
      lockup: { engineRpm: 1400, rateBpm: expect.closeTo(4.275, 3) },
      maximum: { engineRpm: 1950, rateBpm: expect.closeTo(5.955, 3) },
    });
  });
});

describe('listLimitSeries', () => {
  it('runs from the gear limit at idle to the power limit at maximum speed', () => {
    const series = listLimitSeries({
      profile: { ...profile, maxHhp: 1000 },
      jobMaxPressurePsi: null,
    });
    expect([series[2]?.points[0], series[2]?.points.at(-1)]).toEqual([
      { rateBpm: expect.closeTo(2.138, 3), limitPsi: 12_200 },
      { rateBpm: expect.closeTo(5.955, 3), limitPsi: expect.closeTo(6852, 0) },
    ]);
  });

  it('caps every gear at the job maximum', () => {
    const series = listLimitSeries({ profile, jobMaxPressurePsi: 8000 });
    expect(series.map(({ points }) => points[0]?.limitPsi)).toEqual([
      8000, 8000, 8000, 8000, 8000, 6200, 4500,
    ]);
  });

  it('has finite, positive rates and limits over the whole range of profiles', () => {
    const generateValue = (
      field: keyof typeof PUMP_PROFILE_LIMITS,
    ): fc.Arbitrary<number> =>
      fc.double({ ...PUMP_PROFILE_LIMITS[field], noNaN: true });
    const overridesArbitrary = fc.record({
      plungerDiameterIn: generateValue('plungerDiameterIn'),
      strokeIn: generateValue('strokeIn'),
      plungerCount: fc.integer(PUMP_PROFILE_LIMITS.plungerCount),
      gearboxRatio: generateValue('ratio'),
      maxHhp: generateValue('maxHhp'),
      ironRatingPsi: fc.integer(PUMP_PROFILE_LIMITS.pressurePsi),
      rodLoadLbf: fc.option(generateValue('rodLoadLbf')),
      idleRpm: fc.integer({ min: 1, max: 1400 }),
      maxEngineRpm: fc.integer({ min: 1400, max: 3000 }),
    });

    fc.assert(
      fc.property(overridesArbitrary, overrides =>
        listLimitSeries({
          profile: { ...profile, ...overrides },
          jobMaxPressurePsi: null,
        })
          .flatMap(series => series.points)
          .flatMap(point => [point.rateBpm, point.limitPsi])
          .every(value => Number.isFinite(value) && value > 0),
      ),
    );
  });
});
