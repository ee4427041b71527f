import type { Brine } from './brine';
import { calculateFluidMassLb, calculateFluidVolumeBbl } from './fluidMass';
import { isAbove, isClose, roundUp } from './tolerance';

/** `productLb` is the salt as delivered, impurities included. */
export type BrineRecipe =
  | { status: 'freshMix'; productLb: number; freshWaterBbl: number }
  | { status: 'weightUp'; productLb: number; startingBrineBbl: number }
  | { status: 'cutback'; startingBrineBbl: number; freshWaterBbl: number }
  | { status: 'alreadyAtTarget'; startingBrineBbl: number }
  | { status: 'purityTooLow' };

type BrineRecipeInputs = {
  targetBrine: Brine;
  /** A brine of the same salt, or null to mix from fresh water. */
  startingBrine: Brine | null;
  /** Pass 1 for the amounts per barrel. */
  finalVolumeBbl: number;
  purityPercent: number;
};

/**
 * Calculates what to mix for `finalVolumeBbl` of `targetBrine`.
 *
 * With final mass M = 350 × SG × bbl in lb, target wt% w, starting wt% w0
 * (0 for fresh water) and purity p in %:
 *
 *     w > w0:  product lb        = M × (w − w0) ÷ (p − w0), which needs p > w
 *     w < w0:  starting brine lb = M × w ÷ w0
 *
 * The rest of M is starting fluid or fresh water, at its own SG. The product's
 * impurities count as water. Valid for a volume > 0 and a purity of 50–100%.
 * Source: mass balance on salt and on total mass.
 */
export function calculateBrineRecipe({
  targetBrine,
  startingBrine,
  finalVolumeBbl,
  purityPercent,
}: BrineRecipeInputs): BrineRecipe {
  const finalMassLb = calculateFluidMassLb(finalVolumeBbl, targetBrine.sg);
  const targetPercent = targetBrine.weightPercent;
  const startingPercent = startingBrine?.weightPercent ?? 0;

  if (startingBrine && isClose(targetBrine.sg, startingBrine.sg)) {
    return { status: 'alreadyAtTarget', startingBrineBbl: finalVolumeBbl };
  }

  if (startingBrine && targetPercent < startingPercent) {
    const brineLb = finalMassLb * (targetPercent / startingPercent);
    return {
      status: 'cutback',
      startingBrineBbl: calculateFluidVolumeBbl(brineLb, startingBrine.sg),
      freshWaterBbl: calculateFluidVolumeBbl(finalMassLb - brineLb, 1),
    };
  }

  if (!isAbove(purityPercent, targetPercent)) {
    return { status: 'purityTooLow' };
  }
  const productLb =
    (finalMassLb * (targetPercent - startingPercent)) /
    (purityPercent - startingPercent);
  const fluidBbl = calculateFluidVolumeBbl(
    finalMassLb - productLb,
    startingBrine?.sg ?? 1,
  );
  return startingBrine
    ? { status: 'weightUp', productLb, startingBrineBbl: fluidBbl }
    : { status: 'freshMix', productLb, freshWaterBbl: fluidBbl };
}

/** sacks = product lb ÷ sack lb, rounded up. Valid for `sackSizeLb` > 0. */
export function calculateSackCount({
  productLb,
  sackSizeLb,
}: {
  productLb: number;
  sackSizeLb: number;
}): number {
  return roundUp(productLb / sackSizeLb);
}
