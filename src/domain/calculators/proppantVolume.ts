import { WATER_DENSITY_PPG } from './constants';

export type ProppantLoading = {
  /** Pounds of proppant added to one gallon of clean fluid. */
  concentrationPpa: number;
  proppantSg: number;
};

/**
 * Calculates the volume of one pound of proppant grains, in gal/lb.
 *
 *     AVF = 1 ÷ (8.33 × proppant SG)
 *
 * Valid for SG 1–5. Checked against the Calfrac Technical Databook, section 9.
 */
export function calculateAbsoluteVolumeFactor(proppantSg: number): number {
  return 1 / (WATER_DENSITY_PPG * proppantSg);
}

/**
 * Calculates the gallons of slurry that one gallon of clean fluid makes.
 *
 *     yield = 1 + ppa × AVF
 *
 * Valid for 0–30 ppa. Source: additive fluid and grain volumes.
 */
export function calculateSlurryYield({
  concentrationPpa,
  proppantSg,
}: ProppantLoading): number {
  return 1 + concentrationPpa * calculateAbsoluteVolumeFactor(proppantSg);
}
