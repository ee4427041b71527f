import { removeFloatNoise } from '../units/units';

/** The positions of a slider or stepper: `min`, `min + step`, … `max`. */
export type StepScale = { min: number; max: number; step: number };

export function countSteps({ min, max, step }: StepScale): number {
  return Math.ceil(removeFloatNoise((max - min) / step));
}

export function getValueAtStep(scale: StepScale, stepIndex: number): number {
  const value = removeFloatNoise(scale.min + stepIndex * scale.step);
  return Math.min(Math.max(value, scale.min), scale.max);
}

function getStepPosition({ min, step }: StepScale, value: number): number {
  return Number(((value - min) / step).toFixed(6));
}

export function findNearestStep(scale: StepScale, value: number): number {
  const stepIndex = Math.round(getStepPosition(scale, value));
  return Math.min(Math.max(stepIndex, 0), countSteps(scale));
}

/** The next position above (1) or below (-1) `value`, within the scale. */
export function stepValue(
  scale: StepScale,
  value: number,
  direction: 1 | -1,
): number {
  const position = getStepPosition(scale, value);
  const stepIndex =
    direction === 1 ? Math.floor(position) + 1 : Math.ceil(position) - 1;
  return getValueAtStep(scale, stepIndex);
}
