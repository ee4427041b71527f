import { calculateFluidMassLb } from '../../../domain/calculators/fluidMass';
import type { BrineResults } from '../results/brineResults';
import type { FormatTerm, Formula, FormulaStep } from './Formula';

function describeRecipe(
  results: BrineResults,
  formatTerm: FormatTerm,
): FormulaStep[] {
  const { brine, startingBrine, readings } = results;
  const volumeBbl = readings.finalVolume.value;
  const mass = formatTerm(
    brine && volumeBbl !== null
      ? calculateFluidMassLb(volumeBbl, brine.sg)
      : null,
  );
  const target = formatTerm(brine?.weightPercent);
  const start = formatTerm(startingBrine?.weightPercent ?? 0);
  const startSg = formatTerm(startingBrine?.sg ?? 1);
  const massStep = {
    equation: 'Final mass = 350 × SG × volume',
    substitution: `350 × ${formatTerm(brine?.sg)} × ${formatTerm(volumeBbl)} = ${mass} lb`,
  };
  if (results.recipeStatus === 'cutback') {
    return [
      massStep,
      {
        equation: 'Starting brine = mass × target ÷ start ÷ (350 × its SG)',
        substitution: `${mass} × ${target} ÷ ${start} ÷ (350 × ${startSg}) = ${formatTerm(results.startingBrineBbl)} bbl`,
      },
      {
        equation: 'Fresh water = mass × (1 − target ÷ start) ÷ 350',
        substitution: `${mass} × (1 − ${target} ÷ ${start}) ÷ 350 = ${formatTerm(results.freshWaterBbl)} bbl`,
      },
    ];
  }
  const salt = formatTerm(
    results.recipeStatus === 'alreadyAtTarget' ? 0 : results.productLb,
  );
  return [
    massStep,
    {
      equation: 'Salt = mass × (target − start) ÷ (purity − start)',
      substitution: `${mass} × (${target} − ${start}) ÷ (${formatTerm(readings.purity.value)} − ${start}) = ${salt} lb`,
    },
    {
      equation: 'Starting fluid = (mass − salt) ÷ (350 × its SG)',
      substitution: `(${mass} − ${salt}) ÷ (350 × ${startSg}) = ${formatTerm(results.startingBrineBbl ?? results.freshWaterBbl)} bbl`,
    },
  ];
}

export function describeBrineFormula(
  results: BrineResults,
  formatTerm: FormatTerm,
): Formula {
  const { brine } = results;
  return {
    steps: [
      {
        equation: 'Density = 8.33 × SG from the table',
        substitution: `8.33 × ${formatTerm(brine?.sg)} = ${formatTerm(brine?.densityPpg)} ppg`,
      },
      {
        equation: 'Pure salt per barrel = 350 × SG × wt% ÷ 100',
        substitution: `350 × ${formatTerm(brine?.sg)} × ${formatTerm(brine?.weightPercent)} ÷ 100 = ${formatTerm(brine?.saltLbPerBbl)} lb/bbl`,
      },
      ...describeRecipe(results, formatTerm),
    ],
    assumptions: [
      'Densities and solubility limits are for about 68 °F (20 °C). Colder brine holds less salt.',
      'Target, start and purity are in percent by weight. Impurities count as water.',
      'A starting brine’s SG is its density in ppg ÷ 8.33.',
      'Sacks are rounded up.',
    ],
  };
}
