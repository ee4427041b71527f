import type { AcidBrineResults } from '../results/acidBrineResults';
import type { FormatTerm, Formula } from './Formula';

export function describeAcidBrineFormula(
  { acid, brine, blend }: AcidBrineResults,
  formatTerm: FormatTerm,
): Formula {
  const acidVolume = formatTerm(acid?.volumeBbl);
  const brineVolume = formatTerm(brine?.volumeBbl);
  const blendVolume = formatTerm(blend?.volumeBbl);
  return {
    steps: [
      {
        equation: 'Blend volume = acid volume + brine volume',
        substitution: `${acidVolume} + ${brineVolume} = ${blendVolume} bbl`,
      },
      {
        equation: 'Blend SG = (acid bbl × SG + brine bbl × SG) ÷ blend volume',
        substitution: `(${acidVolume} × ${formatTerm(acid?.sg)} + ${brineVolume} × ${formatTerm(brine?.sg)}) ÷ ${blendVolume} = ${formatTerm(blend?.sg)}`,
      },
      {
        equation: 'Density = 8.33 × SG',
        substitution: `8.33 × ${formatTerm(blend?.sg)} = ${formatTerm(blend?.densityPpg)} ppg`,
      },
    ],
    assumptions: [
      'Extra salt is pure and dissolves in the brine first. The brine volume and SG above include it.',
      'Volumes add without shrinkage.',
      'The drop-out check takes the acid as HCl at 77 °F (25 °C), and is approximate.',
    ],
  };
}
