import { roundUp } from './tolerance';

/**
 * Lists 0, `stepPpa`, 2 × `stepPpa`… and ends on `endPpa` exactly once, whether
 * or not it is a multiple of the step. Valid for `endPpa` ≥ 0, `stepPpa` > 0.
 */
export function listRampConcentrations(
  endPpa: number,
  stepPpa: number,
): number[] {
  const stepCount = roundUp(endPpa / stepPpa);
  const steps = Array.from(
    { length: stepCount },
    (_, index) => index * stepPpa,
  );
  return [...steps, endPpa];
}
