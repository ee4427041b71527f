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

  // The recipe is for one barrel, so that it is known before the volume is.
  const recipe =
    brine && purity.value !== null && (isFreshMix || startingBrine)
      ? calculateBrineRecipe({
          targetBrine: brine,
          startingBrine,
          finalVolumeBbl: 1,
          purityPercent: purity.value,
        })
      : null;
  const perBarrel: Partial<
    Record<'productLb' | 'freshWaterBbl' | 'startingBrineBbl', number>
  > & { status?: BrineRecipe['status'] } = recipe ?? {};
  const scaleToVolume = (amount: number | undefined): number | null =>
    amount === undefined || finalVolume.value === null
      ? null
      : amount * finalVolume.value;
  const productLb = scaleToVolume(perBarrel.productLb);

  return {
    salt,
    readings,
    targetStatus: targetResult?.status ?? null,
    startingStatus: startingResult?.status ?? null,
    brine,
    startingBrine,
    recipeStatus: perBarrel.status ?? null,
    productLbPerBbl: perBarrel.productLb ?? null,
    productLb,
    sackCount:
      productLb === null || sackSize.value === null
        ? null
        : calculateSackCount({ productLb, sackSizeLb: sackSize.value }),
    freshWaterBbl: scaleToVolume(perBarrel.freshWaterBbl),
    startingBrineBbl: scaleToVolume(perBarrel.startingBrineBbl),
  };
}
