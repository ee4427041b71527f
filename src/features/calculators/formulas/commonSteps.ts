import { calculateAbsoluteVolumeFactor } from '../../../domain/calculators/proppantVolume';
import type { FormatTerm, FormulaStep } from './Formula';

export function formatVolumeFactor(
  proppantSg: number | null,
  term: FormatTerm,
): string {
  return term(proppantSg && calculateAbsoluteVolumeFactor(proppantSg));
}

export function describeVolumeFactor(
  proppantSg: number | null,
  term: FormatTerm,
): FormulaStep {
  return {
    equation: 'Absolute volume factor (AVF) = 1 ÷ (8.33 × proppant SG)',
    substitution: `1 ÷ (8.33 × ${term(proppantSg)}) = ${formatVolumeFactor(proppantSg, term)} gal/lb`,
  };
}

type CleanRateTerms = Record<
  'slurryRateBpm' | 'concentrationPpa' | 'proppantSg' | 'cleanRateBpm',
  number | null
>;

export function describeCleanRate(
  { slurryRateBpm, concentrationPpa, proppantSg, cleanRateBpm }: CleanRateTerms,
  term: FormatTerm,
): FormulaStep[] {
  return [
    describeVolumeFactor(proppantSg, term),
    {
      equation: 'Clean rate = slurry rate ÷ (1 + ppa × AVF)',
      substitution: `${term(slurryRateBpm)} ÷ (1 + ${term(concentrationPpa)} × ${formatVolumeFactor(proppantSg, term)}) = ${term(cleanRateBpm)} BPM`,
    },
  ];
}

type SandRateTerms = Record<
  'concentrationPpa' | 'cleanRateBpm' | 'sandRateLbPerMin',
  number | null
>;

export function describeSandRate(
  { concentrationPpa, cleanRateBpm, sandRateLbPerMin }: SandRateTerms,
  term: FormatTerm,
): FormulaStep {
  return {
    equation: 'Sand rate = ppa × clean rate × 42',
    substitution: `${term(concentrationPpa)} × ${term(cleanRateBpm)} × 42 = ${term(sandRateLbPerMin)} lb/min`,
  };
}
