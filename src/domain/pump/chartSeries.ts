import { findGoverningLimit } from './pressureLimit';
import type { PumpProfile } from './pumpProfile';
import { calculatePumpRate } from './pumpRate';

/** Segments in a pressure limit curve, which is a hyperbola where power governs. */
const LIMIT_SEGMENT_COUNT = 24;

export type RatePoint = { engineRpm: number; rateBpm: number };

/** A straight line. From `idle` to `lockup` the rate is an upper bound. */
export type RateSeries = {
  gearNumber: number;
  idle: RatePoint;
  lockup: RatePoint;
  maximum: RatePoint;
};

export type LimitPoint = { rateBpm: number; limitPsi: number };

export type LimitSeries = { gearNumber: number; points: LimitPoint[] };

/** Lists rate against engine speed, one series for each gear. */
export function listRateSeries(profile: PumpProfile): RateSeries[] {
  return profile.gears.map((gear, gearIndex) => {
    const gearNumber = gearIndex + 1;
    const createPoint = (engineRpm: number): RatePoint => ({
      engineRpm,
      rateBpm: calculatePumpRate({ profile, gearNumber, engineRpm }),
    });
    return {
      gearNumber,
      idle: createPoint(profile.idleRpm),
      lockup: createPoint(gear.lockupRpm),
      maximum: createPoint(profile.maxEngineRpm),
    };
  });
}

/**
 * Lists the governing pressure limit against rate, one series for each gear,
 * from idle to maximum engine speed.
 */
export function listLimitSeries({
  profile,
  jobMaxPressurePsi,
}: {
  profile: PumpProfile;
  jobMaxPressurePsi: number | null;
}): LimitSeries[] {
  const { idleRpm, maxEngineRpm } = profile;
  const engineSpeedsRpm = Array.from(
    { length: LIMIT_SEGMENT_COUNT + 1 },
    (_, index) =>
      idleRpm + ((maxEngineRpm - idleRpm) * index) / LIMIT_SEGMENT_COUNT,
  );
  return profile.gears.map((_, gearIndex) => {
    const gearNumber = gearIndex + 1;
    const points = engineSpeedsRpm.map(engineRpm => {
      const point = { profile, gearNumber, engineRpm };
      return {
        rateBpm: calculatePumpRate(point),
        limitPsi: findGoverningLimit({ ...point, jobMaxPressurePsi }).limitPsi,
      };
    });
    return { gearNumber, points };
  });
}
