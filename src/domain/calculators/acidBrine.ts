import {
  HCL_SG_RANGE,
  interpolateHclWeightPercent,
  interpolateSaltSolubilityInHcl,
  isAcidSensitiveSalt,
} from '../reference/hcl';
import type { Salt } from '../reference/salts';
import { findBrineBySg, findBrineByWeightPercent } from './brine';
import { WATER_DENSITY_PPG } from './constants';
import { calculateFluidMassLb, calculateFluidVolumeBbl } from './fluidMass';
import { isAbove, isBelow } from './tolerance';

export type Fluid = { volumeBbl: number; sg: number };

export type Blend = Fluid & { densityPpg: number };

export type ExtraSaltResult =
  | { status: 'ok'; brine: Fluid }
  | { status: 'brineOutsideTable' }
  | { status: 'overSolubility' };

export type SaltDropOut =
  | {
      status: 'likely' | 'unlikely';
      saltWeightPercent: number;
      limitWeightPercent: number;
    }
  | {
      status: 'notChecked';
      reason: 'noSolubilityData' | 'acidOutsideTable' | 'brineOutsideTable';
    };

/**
 * Dissolves `extraSaltLb` (≥ 0) of pure salt in `brine`. The result is the
 * brine to pass to `calculateBlend` and `checkSaltDropOut`.
 *
 *     wt% = 100 × (salt lb in the brine + extra lb) ÷ (brine lb + extra lb)
 *     bbl = (brine lb + extra lb) ÷ (350 × SG at that wt%)
 *
 * With no extra salt, a brine of any SG is returned unchanged.
 * Source: mass balance and the salt's density table.
 */
export function dissolveExtraSalt({
  salt,
  brine,
  extraSaltLb,
}: {
  salt: Salt;
  brine: Fluid;
  extraSaltLb: number;
}): ExtraSaltResult {
  if (extraSaltLb === 0) {
    return { status: 'ok', brine };
  }
  const initial = findBrineBySg({ salt, sg: brine.sg });
  if (initial.status !== 'ok') {
    return { status: 'brineOutsideTable' };
  }

  const initialMassLb = calculateFluidMassLb(brine.volumeBbl, brine.sg);
  const saltLb =
    (initialMassLb * initial.brine.weightPercent) / 100 + extraSaltLb;
  const massLb = initialMassLb + extraSaltLb;
  const final = findBrineByWeightPercent({
    salt,
    weightPercent: (100 * saltLb) / massLb,
  });
  if (final.status !== 'ok') {
    return final;
  }
  const { sg } = final.brine;
  return {
    status: 'ok',
    brine: { volumeBbl: calculateFluidVolumeBbl(massLb, sg), sg },
  };
}

/**
 * Blends acid and brine. Valid for volumes > 0, in bbl.
 *
 *     SG = (Va × SGa + Vb × SGb) ÷ (Va + Vb)
 *
 * Source: mass balance with additive volumes.
 */
export function calculateBlend({
  acid,
  brine,
}: {
  acid: Fluid;
  brine: Fluid;
}): Blend {
  const volumeBbl = acid.volumeBbl + brine.volumeBbl;
  const sg =
    (acid.volumeBbl * acid.sg + brine.volumeBbl * brine.sg) / volumeBbl;
  return { volumeBbl, sg, densityPpg: WATER_DENSITY_PPG * sg };
}

/**
 * Compares the blend's salt content with its solubility, taking the acid as HCl.
 *
 *     salt wt% = 100 × salt lb ÷ blend lb
 *     limit    = solubility at an HCl wt% of 100 × HCl lb ÷ (blend lb − salt lb)
 *
 * Valid for NaCl and KCl with both SGs inside their tables.
 * Source: mass balance and the table of salt solubility in HCl at 25 °C.
 */
export function checkSaltDropOut({
  salt,
  acid,
  brine,
}: {
  salt: Salt;
  acid: Fluid;
  brine: Fluid;
}): SaltDropOut {
  if (!isAcidSensitiveSalt(salt)) {
    return { status: 'notChecked', reason: 'noSolubilityData' };
  }
  if (
    isBelow(acid.sg, HCL_SG_RANGE.min) ||
    isAbove(acid.sg, HCL_SG_RANGE.max)
  ) {
    return { status: 'notChecked', reason: 'acidOutsideTable' };
  }
  const brineResult = findBrineBySg({ salt, sg: brine.sg });
  if (brineResult.status !== 'ok') {
    return { status: 'notChecked', reason: 'brineOutsideTable' };
  }

  const acidLb = calculateFluidMassLb(acid.volumeBbl, acid.sg);
  const brineLb = calculateFluidMassLb(brine.volumeBbl, brine.sg);
  const blendLb = acidLb + brineLb;
  const hclLb = (acidLb * interpolateHclWeightPercent(acid.sg)) / 100;
  const saltLb = (brineLb * brineResult.brine.weightPercent) / 100;

  const saltWeightPercent = (100 * saltLb) / blendLb;
  const limitWeightPercent = interpolateSaltSolubilityInHcl(
    salt,
    (100 * hclLb) / (blendLb - saltLb),
  );
  return {
    status: isAbove(saltWeightPercent, limitWeightPercent)
      ? 'likely'
      : 'unlikely',
    saltWeightPercent,
    limitWeightPercent,
  };
}
