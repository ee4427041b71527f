import {
  getSaltDensityRows,
  interpolateBrineSg,
  interpolateBrineWeightPercent,
  SALT_PROPERTIES,
  type Salt,
} from '../reference/salts';
import { WATER_DENSITY_PPG, WATER_LB_PER_BARREL } from './constants';
import { isAbove, isBelow } from './tolerance';

/**
 * A density up to this much over the solubility cap counts as saturated, so
 * that the trade's 10.0 ppg NaCl and 9.7 ppg KCl are accepted.
 */
const SATURATION_ALLOWANCE_PPG = 0.03;

export type Brine = {
  salt: Salt;
  weightPercent: number;
  sg: number;
  densityPpg: number;
  /** Pure salt in one barrel of brine. */
  saltLbPerBbl: number;
  /** Fresh water in one barrel of brine. */
  waterBblPerBbl: number;
  isSaturated: boolean;
};

export type BrineResult =
  | { status: 'ok'; brine: Brine }
  | { status: 'overSolubility' }
  | { status: 'belowFreshWater' };

/**
 * Calculates the properties of a brine at 20 °C, from 0 wt% to the cap.
 *
 *     SG            interpolated in the salt's density table
 *     ppg           = 8.33 × SG
 *     salt lb/bbl   = 350 × SG × wt% ÷ 100
 *     water bbl/bbl = SG × (1 − wt% ÷ 100)
 *
 * Source: mass balance on one barrel.
 */
function createBrine(salt: Salt, weightPercent: number): Brine {
  const sg = interpolateBrineSg(salt, weightPercent);
  const saltFraction = weightPercent / 100;
  return {
    salt,
    weightPercent,
    sg,
    densityPpg: WATER_DENSITY_PPG * sg,
    saltLbPerBbl: WATER_LB_PER_BARREL * sg * saltFraction,
    waterBblPerBbl: sg * (1 - saltFraction),
    isSaturated: !isBelow(
      weightPercent,
      SALT_PROPERTIES[salt].maxWeightPercent,
    ),
  };
}

/** Finds the brine with `weightPercent` (≥ 0) of salt. The cap has no allowance. */
export function findBrineByWeightPercent({
  salt,
  weightPercent,
}: {
  salt: Salt;
  weightPercent: number;
}): Exclude<BrineResult, { status: 'belowFreshWater' }> {
  const { maxWeightPercent } = SALT_PROPERTIES[salt];
  if (isAbove(weightPercent, maxWeightPercent)) {
    return { status: 'overSolubility' };
  }
  const brine = createBrine(salt, Math.min(weightPercent, maxWeightPercent));
  return { status: 'ok', brine };
}

/**
 * Finds the brine with the given `sg`, a target or a starting brine.
 * Within `SATURATION_ALLOWANCE_PPG` over the cap it is the brine at the cap.
 */
export function findBrineBySg({
  salt,
  sg,
}: {
  salt: Salt;
  sg: number;
}): BrineResult {
  if (isBelow(sg, 1)) {
    return { status: 'belowFreshWater' };
  }
  const allowanceSg = SATURATION_ALLOWANCE_PPG / WATER_DENSITY_PPG;
  if (isAbove(sg, SALT_PROPERTIES[salt].maxSg + allowanceSg)) {
    return { status: 'overSolubility' };
  }
  const brine = createBrine(salt, interpolateBrineWeightPercent(salt, sg));
  return { status: 'ok', brine };
}

/** Lists the reference table, from fresh water to the saturated brine. */
export function listBrineTableRows(salt: Salt): Brine[] {
  return getSaltDensityRows(salt).map(row =>
    createBrine(salt, row.weightPercent),
  );
}

/** Finds the index of the reference table row whose wt% is nearest to `brine`. */
export function findNearestTableRowIndex({
  salt,
  weightPercent,
}: Brine): number {
  const distances = getSaltDensityRows(salt).map(row =>
    Math.abs(row.weightPercent - weightPercent),
  );
  return distances.indexOf(Math.min(...distances));
}
