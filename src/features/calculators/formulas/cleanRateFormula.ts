import { UNITS } from '../../../domain/units/units';
import { getChemicalForm, getChemicalName } from '../inputs/cleanRateInputs';
import type { CleanRateResults } from '../results/cleanRateResults';
import { describeCleanRate, describeSandRate } from './commonSteps';
import type { FormatTerm, Formula } from './Formula';

export function describeCleanRateFormula(
  { readings, cleanRateBpm, sandRateLbPerMin, chemicals }: CleanRateResults,
  formatTerm: FormatTerm,
): Formula {
  const terms = {
    slurryRateBpm: readings.slurryRate.value,
    concentrationPpa: readings.concentration.value,
    proppantSg: readings.proppantSg.value,
    cleanRateBpm,
    sandRateLbPerMin,
  };
  const chemicalSteps = chemicals.map(({ chemical, loading, rate }, index) => {
    const form = getChemicalForm(chemical.loading);
    const loadingSymbol = UNITS[form.loading.quantity.imperial].symbol;
    const rateSymbol = UNITS[form.rate.imperial].symbol;
    return {
      equation: `${getChemicalName(chemical, index)} = ${loadingSymbol} × clean rate × 42 ÷ 1000`,
      substitution: `${formatTerm(loading)} × ${formatTerm(cleanRateBpm)} × 42 ÷ 1000 = ${formatTerm(rate)} ${rateSymbol}`,
    };
  });
  return {
    steps: [
      ...describeCleanRate(terms, formatTerm),
      describeSandRate(terms, formatTerm),
      ...chemicalSteps,
    ],
    assumptions: [
      'Concentration and loadings are per volume of clean fluid.',
      'The chemicals themselves add no volume.',
    ],
  };
}
