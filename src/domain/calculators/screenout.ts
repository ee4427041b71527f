import { GALLONS_PER_BARREL } from './constants';
import { calculateSlurryYield, type ProppantLoading } from './proppantVolume';
import { isAbove, isBelow } from './tolerance';

/** π ÷ (4 × 144), as the trade rounds it. */
const CAPACITY_FT3_PER_FT_PER_IN2 = 0.005454;

/** A gallon is 231 in³ and a cubic foot is 1,728 in³. */
const CUBIC_FEET_PER_BARREL = (GALLONS_PER_BARREL * 231) / 1728;

export type TagDepth =
  { status: 'ok'; tagDepthFt: number } | { status: 'fillReachesSurface' };

export type TagRange =
  | { status: 'ok'; shallowestTagFt: number; deepestTagFt: number }
  | { status: 'fillReachesSurface' }
  | { status: 'heelNotAboveBottom' };

/**
 * Calculates the casing capacity in ft³/ft, for an ID of 0.5–30 in.
 *
 *     capacity = 0.005454 × ID²
 *
 * Source: the area of a circle.
 */
export function calculateCasingCapacity(casingIdIn: number): number {
  return CAPACITY_FT3_PER_FT_PER_IN2 * casingIdIn ** 2;
}

/**
 * Calculates the wellbore volume in bbl, for one ID from surface to bottom.
 *
 *     bbl = capacity ft³/ft × bottom depth ft ÷ 5.6146
 */
export function calculateWellboreVolume({
  casingIdIn,
  bottomDepthFt,
}: {
  casingIdIn: number;
  bottomDepthFt: number;
}): number {
  return (
    (calculateCasingCapacity(casingIdIn) * bottomDepthFt) /
    CUBIC_FEET_PER_BARREL
  );
}

/**
 * Calculates the proppant, in lb, in the slurry that the flush has not displaced.
 *
 *     lb = max(0, wellbore bbl − flush bbl) × 42 × ppa ÷ (1 + ppa × AVF)
 *
 * Valid for a flush ≥ 0 and one concentration of 0–30 ppa throughout the well.
 * Source: volume balance with piston-like displacement.
 */
export function calculateProppantLeft({
  wellboreVolumeBbl,
  flushVolumeBbl,
  ...loading
}: ProppantLoading & {
  wellboreVolumeBbl: number;
  flushVolumeBbl: number;
}): number {
  const slurryGal =
    Math.max(0, wellboreVolumeBbl - flushVolumeBbl) * GALLONS_PER_BARREL;
  return (slurryGal * loading.concentrationPpa) / calculateSlurryYield(loading);
}

/**
 * Calculates the settled volume in ft³, for a bulk density of 30–200 lb/ft³.
 *
 *     ft³ = proppant lb ÷ bulk density
 *
 * Source: the definition of bulk density.
 */
export function calculateSettledVolume({
  proppantLb,
  bulkDensityLbPerFt3,
}: {
  proppantLb: number;
  bulkDensityLbPerFt3: number;
}): number {
  return proppantLb / bulkDensityLbPerFt3;
}

/**
 * Calculates the length of casing, in ft, that the proppant fills to full bore.
 *
 *     height = settled ft³ ÷ capacity ft³/ft
 */
export function calculateFillHeight({
  settledVolumeFt3,
  casingIdIn,
}: {
  settledVolumeFt3: number;
  casingIdIn: number;
}): number {
  return settledVolumeFt3 / calculateCasingCapacity(casingIdIn);
}

/**
 * Calculates the measured depth, in ft, of the top of fill that rests on bottom.
 *
 *     tag = bottom depth − height, valid for height ≤ bottom depth
 */
export function calculateTagDepth({
  bottomDepthFt,
  fillHeightFt,
}: {
  bottomDepthFt: number;
  fillHeightFt: number;
}): TagDepth {
  if (isAbove(fillHeightFt, bottomDepthFt)) {
    return { status: 'fillReachesSurface' };
  }
  return {
    status: 'ok',
    tagDepthFt: Math.max(0, bottomDepthFt - fillHeightFt),
  };
}

/**
 * Calculates the range of tag depths, in measured ft, in a horizontal well,
 * where the proppant can pack anywhere from the heel to the bottom.
 *
 *     shallowest = max(0, heel depth − height)
 *     deepest    = bottom depth − height
 *
 * Valid for heel depth < bottom depth and height ≤ bottom depth.
 */
export function calculateTagRange({
  bottomDepthFt,
  heelDepthFt,
  fillHeightFt,
}: {
  bottomDepthFt: number;
  heelDepthFt: number;
  fillHeightFt: number;
}): TagRange {
  if (!isHeelAboveBottom({ heelDepthFt, bottomDepthFt })) {
    return { status: 'heelNotAboveBottom' };
  }
  const deepestTag = calculateTagDepth({ bottomDepthFt, fillHeightFt });
  if (deepestTag.status !== 'ok') {
    return deepestTag;
  }
  return {
    status: 'ok',
    shallowestTagFt: Math.max(0, heelDepthFt - fillHeightFt),
    deepestTagFt: deepestTag.tagDepthFt,
  };
}

/** Validates the heel depth without needing a fill height. */
export function isHeelAboveBottom({
  heelDepthFt,
  bottomDepthFt,
}: {
  heelDepthFt: number;
  bottomDepthFt: number;
}): boolean {
  return isBelow(heelDepthFt, bottomDepthFt);
}
