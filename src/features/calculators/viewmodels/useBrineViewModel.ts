import { findBrineByWeightPercent } from '../../../domain/calculators/brine';
import type { BrineResult } from '../../../domain/calculators/brine';
import type { Salt } from '../../../domain/reference/salts';
import { SALT_PROPERTIES } from '../../../domain/reference/salts';
import type { UnitId } from '../../../domain/units/units';
import { convertUnit, UNITS } from '../../../domain/units/units';
import type { NumberFieldProps } from '../../../shared/fields/NumberField';
import type { Figure } from '../../../shared/formatting/Figure';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import { describeBrineFormula } from '../formulas/brineFormula';
import { BRINE_CALCULATOR, BRINE_FIELDS } from '../inputs/brineInputs';
import {
  createTarget,
  cycleTargetUnit,
  getDisplayedTarget,
  getTargetField,
  isStrengthUnit,
} from '../inputs/brineTarget';
import { listMixFigures, summarizeBrine } from '../results/brineFigures';
import type { BrineResults } from '../results/brineResults';
import { evaluateBrine } from '../results/brineResults';
import { getSaltLabel } from '../results/saltLabels';
import type { CalculatorViewModel } from './CalculatorViewModel';
import { useCalculatorInputs } from './useCalculatorInputs';

type BrineViewModel = CalculatorViewModel & {
  salt: Salt;
  setSalt(salt: Salt): void;
  fields: Record<keyof typeof BRINE_FIELDS | 'target', NumberFieldProps>;
  isOverLimit: boolean;
  /** The target as a fraction of the solubility limit. */
  saturationFraction: number;
  /** The solubility limit in the target's unit. */
  limitText: string;
  setTargetToLimit(): void;
  hasStartingBrine: boolean;
  toggleStartingBrine(): void;
  mixFigures: Figure[];
  notes: string[];
};

function formatDensity(sg: number, unit: UnitId, format: ResultFormat): string {
  const value = convertUnit(sg, 'sg', unit);
  const { symbol, decimalCount } = UNITS[unit];
  // A whole kg/m³ would put fresh water, at 998.2, below its own limit.
  return `${format.numberFormat.formatFixed(value, Math.max(decimalCount, 1))} ${symbol}`;
}

function formatLimit(salt: Salt, unit: UnitId, format: ResultFormat): string {
  const { maxWeightPercent, maxSg } = SALT_PROPERTIES[salt];
  return isStrengthUnit(unit)
    ? `${maxWeightPercent} wt%`
    : formatDensity(maxSg, unit, format);
}

function describeDensityError(
  status: BrineResult['status'] | null,
  salt: Salt,
  unit: UnitId,
  format: ResultFormat,
): string | undefined {
  switch (status) {
    case 'belowFreshWater':
      return `Lighter than fresh water, which is ${formatDensity(1, unit, format)}.`;
    case 'overSolubility':
      return `${getSaltLabel(salt)} brine goes up to ${formatLimit(salt, unit, format)}.`;
    default:
      return undefined;
  }
}

function listNotes({ salt, brine, recipeStatus }: BrineResults): string[] {
  const { isExothermic, isApproximate } = SALT_PROPERTIES[salt];
  const label = getSaltLabel(salt);
  const addsSalt = recipeStatus === 'freshMix' || recipeStatus === 'weightUp';
  return [
    recipeStatus === 'alreadyAtTarget' &&
      'The starting brine is already at the target. Add nothing.',
    brine?.isSaturated &&
      'Saturated brine, computed at the solubility limit. Salt can drop out as it cools.',
    addsSalt &&
      isExothermic &&
      `Dissolving ${label} gives off heat. Add the salt slowly, and check the density once it has cooled.`,
    isApproximate && `${label} densities are approximate. Weigh a sample.`,
  ].filter(note => typeof note === 'string');
}

export function useBrineViewModel(): BrineViewModel {
  const { inputs, updateInputs, fields, format } = useCalculatorInputs(
    BRINE_CALCULATOR,
    BRINE_FIELDS,
  );
  const { salt, hasStartingBrine } = inputs;
  const results = evaluateBrine(inputs);
  const isOverLimit = results.targetStatus === 'overSolubility';
  const { maxWeightPercent } = SALT_PROPERTIES[salt];
  const target = getDisplayedTarget(salt, inputs.target);
  const targetUnit = target.displayUnit;
  const mixFigures = listMixFigures(results, format);
  const notes = listNotes(results);

  const targetField: NumberFieldProps = {
    definition: getTargetField(targetUnit),
    entry: target,
    onChange: entry => updateInputs({ target: entry }),
    onCycleUnit: () =>
      updateInputs({ target: cycleTargetUnit(salt, inputs.target) }),
    // The saturation bar below the field says what the limit is.
    isInvalid: isOverLimit,
    error: isOverLimit
      ? undefined
      : describeDensityError(results.targetStatus, salt, targetUnit, format),
    defersError: true,
  };

  return {
    summary: summarizeBrine(results, format),
    salt,
    setSalt: nextSalt => updateInputs({ salt: nextSalt, target }),
    fields: {
      ...fields,
      target: targetField,
      purity: {
        ...fields.purity,
        error:
          results.recipeStatus === 'purityTooLow'
            ? 'Purity must be above the target strength.'
            : undefined,
      },
      startingDensity: {
        ...fields.startingDensity,
        error: describeDensityError(
          results.startingStatus,
          salt,
          fields.startingDensity.entry.displayUnit,
          format,
        ),
        defersError: results.startingStatus === 'belowFreshWater',
      },
    },
    isOverLimit,
    saturationFraction: isOverLimit
      ? 1
      : (results.brine?.weightPercent ?? 0) / maxWeightPercent,
    limitText: formatLimit(salt, targetUnit, format),
    setTargetToLimit() {
      const limit = findBrineByWeightPercent({
        salt,
        weightPercent: maxWeightPercent,
      });
      if (limit.status === 'ok') {
        updateInputs({ target: createTarget(limit.brine, targetUnit) });
      }
    },
    hasStartingBrine,
    toggleStartingBrine: () =>
      updateInputs({ hasStartingBrine: !hasStartingBrine }),
    mixFigures,
    notes,
    getReport: () => ({
      choices: [`Salt: ${salt}`],
      fields: [
        targetField,
        fields.finalVolume,
        fields.purity,
        fields.sackSize,
        ...(hasStartingBrine ? [fields.startingDensity] : []),
      ],
      results: mixFigures,
      notes,
    }),
    getFormula: formatTerm => describeBrineFormula(results, formatTerm),
  };
}
