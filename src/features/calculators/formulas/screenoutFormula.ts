import { calculateCasingCapacity } from '../../../domain/calculators/screenout';
import type { ScreenoutResults } from '../results/screenoutResults';
import { describeVolumeFactor, formatVolumeFactor } from './commonSteps';
import type { FormatTerm, Formula, FormulaStep } from './Formula';

function describeProppantLeft(
  { readings, wellboreVolumeBbl, proppantLb }: ScreenoutResults,
  formatTerm: FormatTerm,
): FormulaStep[] {
  const proppantSg = readings.proppantSg.value;
  const ppa = formatTerm(readings.concentration.value);
  return [
    describeVolumeFactor(proppantSg, formatTerm),
    {
      equation:
        'Proppant left = (wellbore − flush) × 42 × ppa ÷ (1 + ppa × AVF), at least 0',
      substitution: `(${formatTerm(wellboreVolumeBbl)} − ${formatTerm(readings.flushVolume.value)}) × 42 × ${ppa} ÷ (1 + ${ppa} × ${formatVolumeFactor(proppantSg, formatTerm)}) = ${formatTerm(proppantLb)} lb`,
    },
  ];
}

export function describeScreenoutFormula(
  results: ScreenoutResults,
  formatTerm: FormatTerm,
): Formula {
  const { readings, isHorizontal, tag } = results;
  const casingIdIn = readings.casingId.value;
  const capacity = formatTerm(
    casingIdIn && calculateCasingCapacity(casingIdIn),
  );
  const volume = formatTerm(results.settledVolumeFt3);
  const height = formatTerm(results.fillHeightFt);
  const shallowestTagStep = {
    equation: 'Shallowest tag = heel depth − fill height, at least 0',
    substitution: `${formatTerm(readings.heelDepth.value)} − ${height} = ${formatTerm(tag?.shallowestTagFt)} ft`,
  };
  return {
    steps: [
      ...(results.usesFlush ? describeProppantLeft(results, formatTerm) : []),
      {
        equation: 'Capacity = 0.005454 × ID²',
        substitution: `0.005454 × ${formatTerm(casingIdIn)}² = ${capacity} ft³/ft`,
      },
      {
        equation: 'Settled volume = proppant ÷ bulk density',
        substitution: `${formatTerm(results.proppantLb)} ÷ ${formatTerm(readings.bulkDensity.value)} = ${volume} ft³`,
      },
      {
        equation: 'Fill height = volume ÷ capacity',
        substitution: `${volume} ÷ ${capacity} = ${height} ft`,
      },
      ...(isHorizontal ? [shallowestTagStep] : []),
      {
        equation: `${isHorizontal ? 'Deepest tag' : 'Tag depth'} = bottom depth − fill height`,
        substitution: `${formatTerm(readings.bottomDepth.value)} − ${height} = ${formatTerm(tag?.deepestTagFt)} ft`,
      },
    ],
    assumptions: [
      'The well has one ID from surface to bottom, and the sand packs to full bore.',
      'Depths are measured depths.',
      'Sand can bridge higher than the estimate. Slow down well above it.',
    ],
  };
}
