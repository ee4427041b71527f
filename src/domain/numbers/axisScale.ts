const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];

/**
 * Round axis ticks from 0 to the first one at or above `maxValue` (> 0), in at
 * most `maxIntervalCount` intervals.
 */
export function listAxisTicks(
  maxValue: number,
  maxIntervalCount: number,
): number[] {
  const minStep = maxValue / maxIntervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find(
    candidate => candidate * magnitude >= minStep,
  );
  const step = (multiplier ?? 10) * magnitude;
  return Array.from(
    { length: Math.ceil(maxValue / step) + 1 },
    (_, index) => index * step,
  );
}
