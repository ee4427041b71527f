/**
 * Comparisons and rounding that ignore floating-point error, so that a value
 * that is mathematically on a boundary is treated as on it, also after a unit
 * conversion.
 */

const RELATIVE_TOLERANCE = 1e-9;

export function isClose(first: number, second: number): boolean {
  const magnitude = Math.max(Math.abs(first), Math.abs(second));
  return Math.abs(first - second) <= RELATIVE_TOLERANCE * magnitude;
}

export function isAbove(value: number, boundary: number): boolean {
  return value > boundary && !isClose(value, boundary);
}

export function isBelow(value: number, boundary: number): boolean {
  return isAbove(boundary, value);
}

function snapToInteger(value: number): number {
  const nearestInteger = Math.round(value);
  return isClose(value, nearestInteger) ? nearestInteger : value;
}

export function roundUp(value: number): number {
  return Math.ceil(snapToInteger(value));
}

export function roundDown(value: number): number {
  return Math.floor(snapToInteger(value));
}
