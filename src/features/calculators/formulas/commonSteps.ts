import { calculateAbsoluteVolumeFactor } from '../../../domain/calculators/proppantVolume';
import type { FormatTerm, FormulaStep } from './Formula';

export function formatVolumeFactor(
  proppantSg: number | null,
  formatTerm: FormatTerm,
): string {
  return formatTerm(proppantSg && calculateAbsoluteVolumeFactor(proppantSg));
}

export function describeVolumeFactor(
  proppantSg: number | null,
  formatTerm: FormatTerm,
): FormulaStep {
  return {
    equation: 'Absolute volume factor (AVF) = 1 ÷ (8.33 × proppant SG)',
    substitution: `1 ÷ (8.33 × ${formatTerm(proppantSg)}) = ${formatVolumeFactor(proppantSg, formatTerm)} gal/lb`,
  };
}

type CleanRateTerms = Record<
  'slurryRateBpm' | 'concentrationPpa' | 'proppantSg' | 'cleanRateBpm',
  number | null
>;

export function describeCleanRate(
  { slurryRateBpm, concentrationPpa, proppantSg, cleanRateBpm }: CleanRateTerms,
  formatTerm: FormatTerm,
): FormulaStep[] {
  return [
    describeVolumeFactor(proppantSg, formatTerm),
    {
      equation: 'Clean rate = slurry rate ÷ (1 + ppa × AVF)',
      substitution: `${formatTerm(slurryRateBpm)} ÷ (1 + ${formatTerm(concentrationPpa)} × ${formatVolumeFactor(proppantSg, formatTerm)}) = ${formatTerm(cleanRateBpm)} BPM`,
    },
  ];
}

type SandRateTerms = Record<
  'concentrationPpa' | 'cleanRateBpm' | 'sandRateLbPerMin',
  number | null
>;

export function describeSandRate(
  { concentrationPpa, cleanRateBpm, sandRateLbPerMin }: SandRateTerms,
  formatTerm: FormatTerm,
): FormulaStep {
  return {
    equation: 'Sand rate = ppa × clean rate × 42',
    substitution: `${formatTerm(concentrationPpa)} × ${formatTerm(cleanRateBpm)} × 42 = ${formatTerm(sandRateLbPerMin)} lb/min`,
  };
}
