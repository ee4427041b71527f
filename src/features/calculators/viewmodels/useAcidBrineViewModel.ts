import type { ComponentProps } from 'react';
import { COMMON_HCL_STRENGTHS } from '../../../domain/reference/hcl';
import type { Salt } from '../../../domain/reference/salts';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { Notice } from '../../../shared/components/Notice';
import type { Choice } from '../../../shared/components/RadioOption';
import type { NumberFieldProps } from '../../../shared/fields/NumberField';
import { writeFieldValue } from '../../../shared/fields/useEntryFields';
import type { Figure } from '../../../shared/formatting/Figure';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import { describeAcidBrineFormula } from '../formulas/acidBrineFormula';
import {
  ACID_BRINE_CALCULATOR,
  ACID_BRINE_FIELDS,
} from '../inputs/acidBrineInputs';
import type { AcidBrineResults } from '../results/acidBrineResults';
import {
  evaluateAcidBrine,
  summarizeAcidBrine,
} from '../results/acidBrineResults';
import { getSaltLabel } from '../results/saltLabels';
import type { CalculatorViewModel } from './CalculatorViewModel';
import { useCalculatorInputs } from './useCalculatorInputs';

type NoticeProps = ComponentProps<typeof Notice>;

type AcidBrineViewModel = CalculatorViewModel & {
  salt: Salt;
  setSalt(salt: Salt): void;
  fields: Record<keyof typeof ACID_BRINE_FIELDS, NumberFieldProps>;
  /** Each choice's value is its SG. */
  acidShortcuts: Choice<number>[];
  acidSg: number | null;
  setAcidSg(sg: number): void;
  composition: { acidFraction: number; acid: string; brine: string } | null;
  saltedBrineFigures: Figure[];
  dropOutNotice: NoticeProps | null;
};

function describeDropOut(
  { salt, dropOut }: AcidBrineResults,
  { numberFormat }: ResultFormat,
): NoticeProps | null {
  if (dropOut === null) {
    return null;
  }
  const label = getSaltLabel(salt);
  if (dropOut.status === 'notChecked') {
    const causes = {
      noSolubilityData: `There is no data for ${label} in acid.`,
      acidOutsideTable: 'The acid SG is outside the HCl table.',
      brineOutsideTable: `The brine SG is outside the ${label} table.`,
    };
    return {
      title: 'Salt drop-out was not checked',
      message: causes[dropOut.reason],
    };
  }
  const message = `The blend is ${numberFormat.formatFixed(dropOut.saltWeightPercent, 1)} wt% ${label}, and acid this strong holds about ${numberFormat.formatFixed(dropOut.limitWeightPercent, 1)} wt%.`;
  return dropOut.status === 'likely'
    ? { tone: 'warning', title: 'Salt will likely drop out', message }
    : { tone: 'success', title: 'Salt should stay dissolved', message };
}

function describeExtraSaltError({
  salt,
  extraSaltStatus,
}: AcidBrineResults): string | undefined {
  switch (extraSaltStatus) {
    case 'overSolubility':
      return 'The brine cannot dissolve this much salt.';
    case 'brineOutsideTable':
      return `Extra salt needs a brine SG within the ${getSaltLabel(salt)} table.`;
    default:
      return undefined;
  }
}

export function useAcidBrineViewModel(): AcidBrineViewModel {
  const { inputs, updateInputs, fields, format } = useCalculatorInputs(
    ACID_BRINE_CALCULATOR,
    ACID_BRINE_FIELDS,
  );
  const { unitless, volume } = QUANTITIES;
  const results = evaluateAcidBrine(inputs);
  const { acid, brine, blend, readings } = results;
  const dropOutNotice = describeDropOut(results, format);
  const saltedBrineFigures =
    brine && readings.extraSalt.value !== 0
      ? [
          format.createFigure('Brine with salt', brine.volumeBbl, volume),
          format.createFigure('Brine SG with salt', brine.sg, unitless, 4),
        ]
      : [];

  return {
    summary: summarizeAcidBrine(results, format),
    salt: inputs.salt,
    setSalt: salt => updateInputs({ salt }),
    fields: {
      ...fields,
      extraSalt: {
        ...fields.extraSalt,
        error: describeExtraSaltError(results),
      },
    },
    acidShortcuts: COMMON_HCL_STRENGTHS.map(({ weightPercent, sg }) => {
      const percent = format.numberFormat.formatTrimmed(weightPercent);
      return {
        value: sg,
        label: `${percent}%\nHCl`,
        accessibilityLabel: `${percent}% HCl`,
      };
    }),
    acidSg: readings.acidSg.value,
    setAcidSg: sg => writeFieldValue(fields.acidSg, sg),
    composition: acid &&
      brine &&
      blend && {
        acidFraction: acid.volumeBbl / blend.volumeBbl,
        acid: `Acid ${format.formatWithUnit(acid.volumeBbl, volume)}`,
        brine: `Brine ${format.formatWithUnit(brine.volumeBbl, volume)}`,
      },
    saltedBrineFigures,
    dropOutNotice,
    getReport: () => ({
      choices: [`Salt: ${inputs.salt}`],
      fields: Object.values(fields),
      results: saltedBrineFigures,
      notes: dropOutNotice
        ? [`${dropOutNotice.title}. ${dropOutNotice.message}`]
        : [],
    }),
    getFormula: formatTerm => describeAcidBrineFormula(results, formatTerm),
  };
}
