type HardShiftCause = 'highRpm' | 'skippedGear';

type Shift = {
  fromGearNumber: number;
  toGearNumber: number;
  engineRpm: number;
};

/** `causes` holds one or both causes. */
export type HardShift = Shift & { causes: HardShiftCause[] };

/**
 * Detects a gear change above `thresholdRpm` or by more than one gear, up or
 * down. Returns null for a normal shift, and when the gear does not change.
 */
export function detectHardShift({
  thresholdRpm,
  ...shift
}: Shift & { thresholdRpm: number }): HardShift | null {
  const stepCount = Math.abs(shift.toGearNumber - shift.fromGearNumber);
  const causes: HardShiftCause[] = [];
  if (stepCount > 0 && shift.engineRpm > thresholdRpm) {
    causes.push('highRpm');
  }
  if (stepCount > 1) {
    causes.push('skippedGear');
  }
  return causes.length > 0 ? { ...shift, causes } : null;
}
