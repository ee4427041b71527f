import { GALLONS_PER_BARREL } from '../calculators/constants';
import { getGear, type OperatingPoint } from './operatingPoint';
import type { PumpProfile } from './pumpProfile';

/** π ÷ (4 × 231), as the trade rounds it. */
const DISPLACEMENT_GAL_PER_IN3 = 0.0034;

/**
 * Calculates the displacement of a single-acting pump in gal/rev.
 *
 *     gal/rev = 0.0034 × (plunger diameter in)² × stroke in × plunger count
 *
 * Checked against drillingformulas.com, triplex pump output.
 */
export function calculateDisplacement({
  plungerDiameterIn,
  strokeIn,
  plungerCount,
}: Pick<
  PumpProfile,
  'plungerDiameterIn' | 'strokeIn' | 'plungerCount'
>): number {
  return (
    DISPLACEMENT_GAL_PER_IN3 * plungerDiameterIn ** 2 * strokeIn * plungerCount
  );
}

/**
 * Calculates the pump rate in BPM, from idle to maximum engine speed.
 *
 *     pump RPM = engine RPM ÷ (gear ratio × gearbox ratio)
 *     BPM      = gal/rev × pump RPM ÷ 42
 *
 * Volumetric efficiency is taken as 100%. Converter slip is not modeled, so
 * below the lockup speed the result is an upper bound.
 */
export function calculatePumpRate({
  profile,
  gearNumber,
  engineRpm,
}: OperatingPoint): number {
  const pumpRpm =
    engineRpm / (getGear(profile, gearNumber).ratio * profile.gearboxRatio);
  return (calculateDisplacement(profile) * pumpRpm) / GALLONS_PER_BARREL;
}
