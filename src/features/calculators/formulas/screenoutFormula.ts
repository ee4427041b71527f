import { calculateCasingCapacity } from '../../../domain/calculators/screenout';
import type { ScreenoutResults } from '../results/screenoutResults';
import { describeVolumeFactor, formatVolumeFactor } from './commonSteps';
import type { FormatTerm, Formula, FormulaStep } from './Formula';

function describeProppantLeft(
  { readings, wellboreVolumeBbl, proppantLb }: ScreenoutResults,
  term: FormatTerm,
): FormulaStep[] {
  const proppantSg = readings.proppantSg.value;
  const ppa = term(readings.concentration.value);
  return [
    describeVolumeFactor(proppantSg, term),
    {
      equation:
        'Proppant left = (wellbore − flush) × 42 × ppa ÷ (1 + ppa × AVF), at least 0',
      substitution: `(${term(wellboreVolumeBbl)} − ${term(readings.flushVolume.value)}) × 42 × ${ppa} ÷ (1 + ${ppa} × ${formatVolumeFactor(proppantSg, term)}) = ${term(proppantLb)} lb`,
    },
  ];
}

export function describeScreenoutFormula(
  results: ScreenoutResults,
  term: FormatTerm,
): Formula {
  const { readings, isHorizontal, tag } = results;
  const casingIdIn = readings.casingId.value;
  const capacity = term(casingIdIn && calculateCasingCapacity(casingIdIn));
  const volume = term(results.settledVolumeFt3);
  const height = term(results.fillHeightFt);
  const shallowestTagStep = {
    equation: 'Shallowest tag = heel depth − fill height, at least 0',
    substitution: `${term(readings.heelDepth.value)} − ${height} = ${term(tag?.shallowestTagFt)} ft`,
  };
  return {
    steps: [
      ...(results.usesFlush ? describeProppantLeft(results, term) : []),
      {
        equation: 'Capacity = 0.005454 × ID²',
        substitution: `0.005454 × ${term(casingIdIn)}² = ${capacity} ft³/ft`,
      },
      {
        equation: 'Settled volume = proppant ÷ bulk density',
        substitution: `${term(results.proppantLb)} ÷ ${term(readings.bulkDensity.value)} = ${volume} ft³`,
      },
      {
        equation: 'Fill height = volume ÷ capacity',
        substitution: `${volume} ÷ ${capacity} = ${height} ft`,
      },
      ...(isHorizontal ? [shallowestTagStep] : []),
      {
        equation: `${isHorizontal ? 'Deepest tag' : 'Tag depth'} = bottom depth − fill height`,
        substitution: `${term(readings.bottomDepth.value)} − ${height} = ${term(tag?.deepestTagFt)} ft`,
      },
    ],
    assumptions: [
      'The well has one ID from surface to bottom, and the sand packs to full bore.',
      'Depths are measured depths.',
      'Sand can bridge higher than the estimate. Slow down well above it.',
    ],
  };
}
