import type { Brine, BrineResult } from '../../../domain/calculators/brine';
import { findBrineBySg } from '../../../domain/calculators/brine';
import type { BrineRecipe } from '../../../domain/calculators/brineRecipe';
import {
  calculateBrineRecipe,
  calculateSackCount,
} from '../../../domain/calculators/brineRecipe';
import type { Readings } from '../../../domain/fields/fieldGroup';
import { readEntries } from '../../../domain/fields/fieldGroup';
import type { FieldReading } from '../../../domain/fields/numericEntry';
import { readEntry } from '../../../domain/fields/numericEntry';
import type { Salt } from '../../../domain/reference/salts';
import { convertUnit } from '../../../domain/units/units';
import type { BrineInputs } from '../inputs/brineInputs';
import { BRINE_FIELDS } from '../inputs/brineInputs';
import { findTargetBrine, getTargetField } from '../inputs/brineTarget';

export type BrineResults = {
  salt: Salt;
  readings: Readings<typeof BRINE_FIELDS> & { target: FieldReading };
  targetStatus: BrineResult['status'] | null;
  startingStatus: BrineResult['status'] | null;
  brine: Brine | null;
  startingBrine: Brine | null;
  /** Null while an input that decides the kind of mix is missing or invalid. */
  recipeStatus: BrineRecipe['status'] | null;
  productLbPerBbl: number | null;
  productLb: number | null;
  sackCount: number | null;
  freshWaterBbl: number | null;
  startingBrineBbl: number | null;
};

function getBrine(result: BrineResult | null): Brine | null {
  return result?.status === 'ok' ? result.brine : null;
}

/** For one barrel, so that it is known before the volume is. */
function findRecipePerBarrel(
  targetBrine: Brine,
  startingBrine: Brine | null,
  purityPercent: number | null,
): BrineRecipe | null {
  const recipe = calculateBrineRecipe({
    targetBrine,
    startingBrine,
    finalVolumeBbl: 1,
    purityPercent: purityPercent ?? 100,
  });
  // Only a recipe that adds salt depends on its purity.
  return purityPercent === null && 'productLb' in recipe ? null : recipe;
}

export function evaluateBrine(inputs: BrineInputs): BrineResults {
  const { salt, target, hasStartingBrine } = inputs;
  const readings = {
    ...readEntries(BRINE_FIELDS, inputs.entries),
    target: readEntry(getTargetField(target.typedUnit), target),
  };
  const { finalVolume, purity, sackSize, startingDensity } = readings;
  const targetResult = findTargetBrine(salt, target);
  const brine = getBrine(targetResult);

  const startingResult =
    hasStartingBrine && startingDensity.value !== null
      ? findBrineBySg({
          salt,
          sg: convertUnit(startingDensity.value, 'ppg', 'sg'),
        })
      : null;
  const startingBrine = getBrine(startingResult);
  const isFreshMix = !hasStartingBrine || startingDensity.status === 'empty';

  const recipe =
    brine && (isFreshMix || startingBrine)
      ? findRecipePerBarrel(brine, startingBrine, purity.value)
      : null;
  const productLbPerBbl =
    recipe && 'productLb' in recipe ? recipe.productLb : null;
  const waterBblPerBbl =
    recipe && 'freshWaterBbl' in recipe ? recipe.freshWaterBbl : null;
  const brineBblPerBbl =
    recipe && 'startingBrineBbl' in recipe ? recipe.startingBrineBbl : null;
  const scaleToVolume = (amount: number | null): number | null =>
    amount === null || finalVolume.value === null
      ? null
      : amount * finalVolume.value;
  const productLb = scaleToVolume(productLbPerBbl);

  return {
    salt,
    readings,
    targetStatus: targetResult?.status ?? null,
    startingStatus: startingResult?.status ?? null,
    brine,
    startingBrine,
    recipeStatus: recipe?.status ?? null,
    productLbPerBbl,
    productLb,
    sackCount:
      productLb === null || sackSize.value === null
        ? null
        : calculateSackCount({ productLb, sackSizeLb: sackSize.value }),
    freshWaterBbl: scaleToVolume(waterBblPerBbl),
    startingBrineBbl: scaleToVolume(brineBblPerBbl),
  };
}
