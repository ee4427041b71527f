import { calculateFluidMassLb } from '../../../domain/calculators/fluidMass';
import type { BrineResults } from '../results/brineResults';
import type { FormatTerm, Formula, FormulaStep } from './Formula';

function describeRecipe(
  results: BrineResults,
  term: FormatTerm,
): FormulaStep[] {
  const { brine, startingBrine, readings } = results;
  const volumeBbl = readings.finalVolume.value;
  const mass = term(
    brine && volumeBbl !== null
      ? calculateFluidMassLb(volumeBbl, brine.sg)
      : null,
  );
  const target = term(brine?.weightPercent);
  const start = term(startingBrine?.weightPercent ?? 0);
  const startSg = term(startingBrine?.sg ?? 1);
  const massStep = {
    equation: 'Final mass = 350 × SG × volume',
    substitution: `350 × ${term(brine?.sg)} × ${term(volumeBbl)} = ${mass} lb`,
  };
  if (results.recipeStatus === 'cutback') {
    return [
      massStep,
      {
        equation: 'Starting brine = mass × target ÷ start ÷ (350 × its SG)',
        substitution: `${mass} × ${target} ÷ ${start} ÷ (350 × ${startSg}) = ${term(results.startingBrineBbl)} bbl`,
      },
      {
        equation: 'Fresh water = mass × (1 − target ÷ start) ÷ 350',
        substitution: `${mass} × (1 − ${target} ÷ ${start}) ÷ 350 = ${term(results.freshWaterBbl)} bbl`,
      },
    ];
  }
  const salt = term(
    results.recipeStatus === 'alreadyAtTarget' ? 0 : results.productLb,
  );
  return [
    massStep,
    {
      equation: 'Salt = mass × (target − start) ÷ (purity − start)',
      substitution: `${mass} × (${target} − ${start}) ÷ (${term(readings.purity.value)} − ${start}) = ${salt} lb`,
    },
    {
      equation: 'Starting fluid = (mass − salt) ÷ (350 × its SG)',
      substitution: `(${mass} − ${salt}) ÷ (350 × ${startSg}) = ${term(results.startingBrineBbl ?? results.freshWaterBbl)} bbl`,
    },
  ];
}

export function describeBrineFormula(
  results: BrineResults,
  term: FormatTerm,
): Formula {
  const { brine } = results;
  return {
    steps: [
      {
        equation: 'Density = 8.33 × SG from the table',
        substitution: `8.33 × ${term(brine?.sg)} = ${term(brine?.densityPpg)} ppg`,
      },
      {
        equation: 'Pure salt per barrel = 350 × SG × wt% ÷ 100',
        substitution: `350 × ${term(brine?.sg)} × ${term(brine?.weightPercent)} ÷ 100 = ${term(brine?.saltLbPerBbl)} lb/bbl`,
      },
      ...describeRecipe(results, term),
    ],
    assumptions: [
      'Densities and solubility limits are for about 68 °F (20 °C). Colder brine holds less salt.',
      'Target, start and purity are in percent by weight. Impurities count as water.',
      'Sacks are rounded up.',
    ],
  };
}
