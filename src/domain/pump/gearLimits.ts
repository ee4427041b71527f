import { roundDown } from '../calculators/tolerance';
import {
  calculatePowerLimitedPressure,
  calculateRodLoadPressure,
} from './pressureLimit';
import type { PumpProfile } from './pumpProfile';
import { calculatePumpRate } from './pumpRate';

const GEAR_LIMIT_STEP_PSI = 100;

/**
 * Calculates the gear limit rule in psi, rounded down to 100 psi.
 *
 *     min(iron rating, rod-load pressure, 40.8 × HHP ÷ BPM at maximum speed)
 *
 * The power term is taken at maximum engine speed because it stands for a
 * torque limit, which throttling down does not clear. The result is 0 for a
 * gear that cannot hold 100 psi, which `pumpProfileSchema` then rejects.
 */
export function calculateGearLimit(
  profile: PumpProfile,
  gearNumber: number,
): number {
  const rateBpm = calculatePumpRate({
    profile,
    gearNumber,
    engineRpm: profile.maxEngineRpm,
  });
  const limitPsi = Math.min(
    profile.ironRatingPsi,
    calculateRodLoadPressure(profile) ?? Infinity,
    calculatePowerLimitedPressure({ maxHhp: profile.maxHhp, rateBpm }),
  );
  return roundDown(limitPsi / GEAR_LIMIT_STEP_PSI) * GEAR_LIMIT_STEP_PSI;
}

/**
 * Lowers each gear limit of `editedProfile` to the rule, where the edit made the
 * rule stricter for that gear or added the gear. No limit is raised, and a limit
 * typed above the rule survives an edit that does not tighten the rule.
 *
 * Gears are matched by index, and every number in both profiles must be within
 * `PUMP_PROFILE_LIMITS`.
 */
export function lowerGearLimits({
  previousProfile,
  editedProfile,
}: {
  previousProfile: PumpProfile;
  editedProfile: PumpProfile;
}): { profile: PumpProfile; loweredGearNumbers: number[] } {
  const loweredGearNumbers: number[] = [];
  const gears = editedProfile.gears.map((gear, gearIndex) => {
    const gearNumber = gearIndex + 1;
    const rulePsi = calculateGearLimit(editedProfile, gearNumber);
    const isRuleStricter =
      gearNumber > previousProfile.gears.length ||
      rulePsi < calculateGearLimit(previousProfile, gearNumber);
    if (!isRuleStricter || gear.maxPressurePsi <= rulePsi) {
      return gear;
    }
    loweredGearNumbers.push(gearNumber);
    return { ...gear, maxPressurePsi: rulePsi };
  });
  return { profile: { ...editedProfile, gears }, loweredGearNumbers };
}
