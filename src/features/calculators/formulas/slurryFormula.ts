import type { SlurryResults } from '../results/slurryResults';
import { describeVolumeFactor, formatVolumeFactor } from './commonSteps';
import type { FormatTerm, Formula } from './Formula';

export function describeSlurryFormula(
  { readings, densityPpg, column, isRise }: SlurryResults,
  formatTerm: FormatTerm,
): Formula {
  const proppantSg = readings.proppantSg.value;
  const ppa = formatTerm(readings.concentration.value);
  const slurryPsi = formatTerm(column?.hydrostaticPsi);
  const cleanPsi = formatTerm(column?.cleanHydrostaticPsi);
  const changePsi = formatTerm(column?.surfacePressureChange.magnitudePsi);
  return {
    steps: [
      describeVolumeFactor(proppantSg, formatTerm),
      {
        equation: 'Slurry density = (8.33 × fluid SG + ppa) ÷ (1 + ppa × AVF)',
        substitution: `(8.33 × ${formatTerm(readings.fluidSg.value)} + ${ppa}) ÷ (1 + ${ppa} × ${formatVolumeFactor(proppantSg, formatTerm)}) = ${formatTerm(densityPpg)} ppg`,
      },
      {
        equation: 'Hydrostatic = 0.052 × density × TVD',
        substitution: `0.052 × ${formatTerm(densityPpg)} × ${formatTerm(readings.tvd.value)} = ${slurryPsi} psi`,
      },
      isRise
        ? {
            equation: 'Rise = clean hydrostatic − slurry hydrostatic',
            substitution: `${cleanPsi} − ${slurryPsi} = ${changePsi} psi`,
          }
        : {
            equation: 'Drop = slurry hydrostatic − clean hydrostatic',
            substitution: `${slurryPsi} − ${cleanPsi} = ${changePsi} psi`,
          },
    ],
    assumptions: [
      'The well is full of slurry at one concentration.',
      'Friction and bottomhole pressure stay as they were on clean fluid.',
    ],
  };
}
