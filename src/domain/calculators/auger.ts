import { calculateCleanRate, calculateSandRate } from './cleanRate';
import { GALLONS_PER_BARREL } from './constants';
import { calculateAbsoluteVolumeFactor } from './proppantVolume';
import { listRampConcentrations } from './ramp';
import { isAbove, isBelow } from './tolerance';

/** Half-width of the on-target band, in percent of the target concentration. */
export const ON_TARGET_BAND_PERCENT = 2;

export const MAX_DELIVERED_PPA = 30;

/** The rate that the user entered, which stays constant as concentration changes. */
export type BlenderRate =
  | { basis: 'clean'; rateBpm: number }
  | { basis: 'slurry'; rateBpm: number; proppantSg: number };

export type AugerSetup = {
  rate: BlenderRate;
  /** Output of one auger. */
  outputLbPerRev: number;
  augerCount: number;
};

export type SandDemand = {
  concentrationPpa: number;
  cleanRateBpm: number;
  /** Total of all augers. */
  sandRateLbPerMin: number;
};

export type AugerSpeed = SandDemand & { rpmPerAuger: number };

export type DeliveredConcentration =
  | { status: 'ok'; deliveredPpa: number }
  | { status: 'noCleanRate' }
  | { status: 'overMaxConcentration' };

/** `deviationPercent` is negative under the target. A target of 0 has no percentage. */
export type TargetDeviation =
  | { status: 'onTarget' | 'under' | 'over'; deviationPercent: number }
  | { status: 'overZeroTarget' };

/** Calculates the clean rate and the total sand rate that give `targetPpa`. */
export function calculateSandDemand({
  targetPpa: concentrationPpa,
  rate,
}: {
  targetPpa: number;
  rate: BlenderRate;
}): SandDemand {
  const cleanRateBpm =
    rate.basis === 'clean'
      ? rate.rateBpm
      : calculateCleanRate({
          slurryRateBpm: rate.rateBpm,
          concentrationPpa,
          proppantSg: rate.proppantSg,
        });
  const sandRateLbPerMin = calculateSandRate({
    cleanRateBpm,
    concentrationPpa,
  });
  return { concentrationPpa, cleanRateBpm, sandRateLbPerMin };
}

/**
 * Calculates the speed of each auger that delivers `targetPpa`.
 *
 *     RPM = ppa × clean BPM × 42 ÷ (lb/rev × auger count)
 *
 * Valid for 0–30 ppa, an output > 0 that does not vary with speed, and 1–6
 * identical augers. Source: mass balance on proppant.
 */
export function calculateRequiredSpeed({
  targetPpa,
  rate,
  outputLbPerRev,
  augerCount,
}: AugerSetup & { targetPpa: number }): AugerSpeed {
  const { concentrationPpa, cleanRateBpm, sandRateLbPerMin } =
    calculateSandDemand({ targetPpa, rate });
  const rpmPerAuger = sandRateLbPerMin / (outputLbPerRev * augerCount);
  return { concentrationPpa, cleanRateBpm, sandRateLbPerMin, rpmPerAuger };
}

/**
 * Calculates the concentration delivered with each auger at `actualRpm` (≥ 0).
 *
 *     sand lb/min = RPM × lb/rev × auger count
 *     clean gpm   = clean BPM × 42, or slurry BPM × 42 − sand lb/min × AVF
 *     ppa         = sand lb/min ÷ clean gpm
 *
 * From a slurry rate it is valid while clean gpm > 0 and ppa ≤ 30.
 * Source: mass balance on proppant and volume balance on slurry.
 */
export function calculateDeliveredConcentration({
  actualRpm,
  rate,
  outputLbPerRev,
  augerCount,
}: AugerSetup & { actualRpm: number }): DeliveredConcentration {
  const sandRateLbPerMin = actualRpm * outputLbPerRev * augerCount;
  const rateGpm = rate.rateBpm * GALLONS_PER_BARREL;
  if (rate.basis === 'clean') {
    return { status: 'ok', deliveredPpa: sandRateLbPerMin / rateGpm };
  }

  const sandGpm =
    sandRateLbPerMin * calculateAbsoluteVolumeFactor(rate.proppantSg);
  if (!isBelow(sandGpm, rateGpm)) {
    return { status: 'noCleanRate' };
  }
  const deliveredPpa = sandRateLbPerMin / (rateGpm - sandGpm);
  return isAbove(deliveredPpa, MAX_DELIVERED_PPA)
    ? { status: 'overMaxConcentration' }
    : { status: 'ok', deliveredPpa };
}

/**
 * Compares two concentrations of 0 ppa or more. Exactly ±2% is on target.
 *
 *     deviation % = 100 × (delivered − target) ÷ target
 */
export function calculateTargetDeviation({
  deliveredPpa,
  targetPpa,
}: {
  deliveredPpa: number;
  targetPpa: number;
}): TargetDeviation {
  if (targetPpa === 0) {
    return deliveredPpa === 0
      ? { status: 'onTarget', deviationPercent: 0 }
      : { status: 'overZeroTarget' };
  }
  const deviationPercent = (100 * (deliveredPpa - targetPpa)) / targetPpa;
  if (!isAbove(Math.abs(deviationPercent), ON_TARGET_BAND_PERCENT)) {
    return { status: 'onTarget', deviationPercent };
  }
  return { status: deviationPercent < 0 ? 'under' : 'over', deviationPercent };
}

/** Calculates the RPM to add to each auger; a negative result means slow down. */
export function calculateRpmCorrection({
  requiredRpm,
  actualRpm,
}: {
  requiredRpm: number;
  actualRpm: number;
}): number {
  return requiredRpm - actualRpm;
}

/**
 * Lists the required speed from `stepPpa` up to `targetPpa`, with the entered
 * rate held constant. The last row is the target; a target of 0 has no rows.
 */
export function listAugerRampRows({
  targetPpa,
  stepPpa,
  rate,
  outputLbPerRev,
  augerCount,
}: AugerSetup & { targetPpa: number; stepPpa: number }): AugerSpeed[] {
  return listRampConcentrations(targetPpa, stepPpa)
    .filter(concentrationPpa => concentrationPpa > 0)
    .map(concentrationPpa =>
      calculateRequiredSpeed({
        targetPpa: concentrationPpa,
        rate,
        outputLbPerRev,
        augerCount,
      }),
    );
}
