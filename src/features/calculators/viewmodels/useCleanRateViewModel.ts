import { nanoid } from '@reduxjs/toolkit';
import { PROPPANTS } from '../../../domain/reference/proppants';
import type { EntryField } from '../../../shared/fields/useEntryFields';
import { writeFieldValue } from '../../../shared/fields/useEntryFields';
import type { Figure } from '../../../shared/formatting/Figure';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import { useSelector } from '../../../shared/state/hooks';
import { describeCleanRateFormula } from '../formulas/cleanRateFormula';
import type { Chemical } from '../inputs/cleanRateInputs';
import {
  CLEAN_RATE_CALCULATOR,
  CLEAN_RATE_FIELDS,
  createChemical,
  getChemicalForm,
  getChemicalName,
  MAX_CHEMICAL_COUNT,
} from '../inputs/cleanRateInputs';
import type { ChemicalResult } from '../results/cleanRateResults';
import {
  evaluateCleanRate,
  summarizeCleanRate,
} from '../results/cleanRateResults';
import type { CalculatorViewModel } from './CalculatorViewModel';
import { useCalculatorInputs } from './useCalculatorInputs';
import type { ChemicalActions } from './useChemicalActions';
import { useChemicalActions } from './useChemicalActions';
import { useProppantPicker } from './useProppantPicker';

type ChemicalItem = {
  chemical: Chemical;
  name: string;
  rate: Figure;
  total: Figure;
};

type CleanRateViewModel = CalculatorViewModel &
  ChemicalActions & {
    fields: Record<keyof typeof CLEAN_RATE_FIELDS, EntryField>;
    proppantName: string;
    pickProppant(): Promise<void>;
    chemicals: ChemicalItem[];
    canAddChemical: boolean;
    addChemical(): void;

    hasStageTotals: boolean;
    toggleStageTotals(): void;
  };

function createChemicalItem(
  { chemical, rate, total }: ChemicalResult,
  index: number,
  { createFigure }: ResultFormat,
): ChemicalItem {
  const name = getChemicalName(chemical, index);
  const form = getChemicalForm(chemical.loading);
  return {
    chemical,
    name,
    rate: createFigure(`${name} rate`, rate, form.rate),
    total: createFigure(`${name} total`, total, form.total),
  };
}

export function useCleanRateViewModel(): CleanRateViewModel {
  const { inputs, updateInputs, fields, format } = useCalculatorInputs(
    CLEAN_RATE_CALCULATOR,
    CLEAN_RATE_FIELDS,
  );
  const unitSystem = useSelector(state => state.settings.unitSystem);
  const askForProppant = useProppantPicker(format);
  const { hasStageTotals } = inputs;
  const results = evaluateCleanRate(inputs);
  const items = results.chemicals.map((result, index) =>
    createChemicalItem(result, index, format),
  );
  const proppantsWithSg = PROPPANTS.filter(
    ({ sg }) => sg === results.readings.proppantSg.value,
  );
  const proppant =
    proppantsWithSg.find(({ name }) => name === inputs.proppantName) ??
    proppantsWithSg[0];

  return {
    summary: summarizeCleanRate(results, format),
    fields,
    proppantName: proppant?.name ?? 'Other',
    async pickProppant() {
      const picked = await askForProppant(proppant);
      if (picked) {
        writeFieldValue(fields.proppantSg, picked.sg);
        updateInputs({ proppantName: picked.name });
      }
    },
    chemicals: items,
    canAddChemical: items.length < MAX_CHEMICAL_COUNT,
    addChemical: () =>
      updateInputs({
        chemicals: [...inputs.chemicals, createChemical(nanoid(), unitSystem)],
      }),
    ...useChemicalActions(updateInputs),
    hasStageTotals,
    toggleStageTotals: () => updateInputs({ hasStageTotals: !hasStageTotals }),
    getReport: () => ({
      fields: [
        fields.slurryRate,
        fields.concentration,
        fields.proppantSg,
        ...(hasStageTotals ? [fields.stageVolume] : []),
        ...items.map(({ chemical, name }) => ({
          definition: {
            ...getChemicalForm(chemical.loading).loading,
            label: name,
          },
          entry: chemical.loading,
        })),
      ],
      results: items.flatMap(({ rate, total }) =>
        hasStageTotals ? [rate, total] : [rate],
      ),
    }),
    getFormula: formatTerm => describeCleanRateFormula(results, formatTerm),
  };
}
