import type { PumpGear, PumpProfile } from './pumpProfile';

export type PumpControls = {
  /** 1 for the first gear. */
  gearNumber: number;
  engineRpm: number;
};

/** The controls must be within the profile's ranges: see `clampControls`. */
export type OperatingPoint = PumpControls & { profile: PumpProfile };

export function getGear(profile: PumpProfile, gearNumber: number): PumpGear {
  const gear = profile.gears[gearNumber - 1];
  if (!gear) {
    throw new RangeError(
      `gearNumber ${gearNumber} is outside 1–${profile.gears.length}`,
    );
  }
  return gear;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Limits the gear to the profile's gears, and the speed to idle through maximum. */
export function clampControls({
  profile,
  gearNumber,
  engineRpm,
}: OperatingPoint): PumpControls {
  return {
    gearNumber: clampValue(Math.round(gearNumber), 1, profile.gears.length),
    engineRpm: clampValue(engineRpm, profile.idleRpm, profile.maxEngineRpm),
  };
}

/** True (LOCKED) from the gear's lockup speed up; false (CONVERTER) below it. */
export function isLockedUp({
  profile,
  gearNumber,
  engineRpm,
}: OperatingPoint): boolean {
  return engineRpm >= getGear(profile, gearNumber).lockupRpm;
}
