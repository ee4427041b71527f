import { isAbove, isBelow } from '../calculators/tolerance';
import { getGear, type OperatingPoint } from './operatingPoint';
import type { PumpProfile } from './pumpProfile';
import { calculatePumpRate } from './pumpRate';

/** 1,714 psi·gpm per horsepower ÷ 42, as the trade rounds it. */
const PSI_BPM_PER_HHP = 40.8;

/** The gauge warns from this fraction of the limit. */
const NEAR_LIMIT_FRACTION = 0.9;

export type PressureLimitCause =
  'jobMaximum' | 'ironRating' | 'rodLoad' | 'gear' | 'power';

export type PressureLimit = { limitPsi: number; cause: PressureLimitCause };

export type GaugeStatus = 'normal' | 'nearLimit' | 'overLimit';

type GaugeReading = { pressurePsi: number; limitPsi: number };

/**
 * Calculates the pressure in psi at the rated rod load, or null without a rating.
 *
 *     psi = rod load lbf ÷ (π ÷ 4 × (plunger diameter in)²)
 *
 * Checked against the rod load example in Economides.
 */
export function calculateRodLoadPressure({
  rodLoadLbf,
  plungerDiameterIn,
}: Pick<PumpProfile, 'rodLoadLbf' | 'plungerDiameterIn'>): number | null {
  const plungerAreaIn2 = (Math.PI / 4) * plungerDiameterIn ** 2;
  return rodLoadLbf === null ? null : rodLoadLbf / plungerAreaIn2;
}

/**
 * Calculates the pressure in psi at the rated power, for a rate > 0.
 *
 *     psi = 40.8 × HHP ÷ BPM
 *
 * Checked against drillingformulas.com, hydraulic horsepower.
 */
export function calculatePowerLimitedPressure({
  maxHhp,
  rateBpm,
}: {
  maxHhp: number;
  rateBpm: number;
}): number {
  return (PSI_BPM_PER_HHP * maxHhp) / rateBpm;
}

/**
 * Finds the lowest of the job maximum, the iron rating, the rod-load pressure,
 * the gear's limit and the pressure at rated power. A tie goes to the earlier
 * one in that list, which starts with the limits that shifting cannot raise.
 */
export function findGoverningLimit({
  jobMaxPressurePsi,
  ...point
}: OperatingPoint & { jobMaxPressurePsi: number | null }): PressureLimit {
  const { profile, gearNumber } = point;
  const rateBpm = calculatePumpRate(point);
  const limits: { cause: PressureLimitCause; limitPsi: number | null }[] = [
    { cause: 'jobMaximum', limitPsi: jobMaxPressurePsi },
    { cause: 'ironRating', limitPsi: profile.ironRatingPsi },
    { cause: 'rodLoad', limitPsi: calculateRodLoadPressure(profile) },
    { cause: 'gear', limitPsi: getGear(profile, gearNumber).maxPressurePsi },
    {
      cause: 'power',
      limitPsi: calculatePowerLimitedPressure({
        maxHhp: profile.maxHhp,
        rateBpm,
      }),
    },
  ];
  return limits
    .filter((limit): limit is PressureLimit => limit.limitPsi !== null)
    .reduce((lowest, limit) =>
      isBelow(limit.limitPsi, lowest.limitPsi) ? limit : lowest,
    );
}

/** Returns `nearLimit` from exactly 90% through exactly 100% of the limit. */
export function getGaugeStatus({
  pressurePsi,
  limitPsi,
}: GaugeReading): GaugeStatus {
  if (isAbove(pressurePsi, limitPsi)) {
    return 'overLimit';
  }
  return isBelow(pressurePsi, NEAR_LIMIT_FRACTION * limitPsi)
    ? 'normal'
    : 'nearLimit';
}

/** Calculates 100 × pressure ÷ limit, or null when a job maximum sets the limit to 0. */
export function calculatePercentOfLimit({
  pressurePsi,
  limitPsi,
}: GaugeReading): number | null {
  return limitPsi === 0 ? null : (100 * pressurePsi) / limitPsi;
}
