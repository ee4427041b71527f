import type { AugerResults } from '../results/augerResults';
import { describeCleanRate, describeSandRate } from './commonSteps';
import type { FormatTerm, Formula } from './Formula';

export function describeAugerFormula(
  { readings, rateBasis, augerCount, required }: AugerResults,
  term: FormatTerm,
): Formula {
  const terms = {
    slurryRateBpm: readings.slurryRate.value,
    concentrationPpa: readings.target.value,
    proppantSg: readings.proppantSg.value,
    cleanRateBpm: required && required.cleanRateBpm,
    sandRateLbPerMin: required && required.sandRateLbPerMin,
  };
  return {
    steps: [
      ...(rateBasis === 'slurry' ? describeCleanRate(terms, term) : []),
      describeSandRate(terms, term),
      {
        equation: 'Speed of each auger = sand rate ÷ (output × augers running)',
        substitution: `${term(terms.sandRateLbPerMin)} ÷ (${term(readings.output.value)} × ${augerCount}) = ${term(required?.rpmPerAuger)} RPM`,
      },
    ],
    assumptions: [
      'The augers are identical, run at one speed and deliver the same weight per revolution at any speed.',
      'Within 2% of the target concentration counts as on target.',
    ],
  };
}
