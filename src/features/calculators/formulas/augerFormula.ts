import type { AugerResults } from '../results/augerResults';
import { describeCleanRate, describeSandRate } from './commonSteps';
import type { FormatTerm, Formula } from './Formula';

export function describeAugerFormula(
  { readings, rateBasis, augerCount, demand, required }: AugerResults,
  formatTerm: FormatTerm,
): Formula {
  const terms = {
    slurryRateBpm: readings.slurryRate.value,
    concentrationPpa: readings.target.value,
    proppantSg: readings.proppantSg.value,
    cleanRateBpm: demand && demand.cleanRateBpm,
    sandRateLbPerMin: demand && demand.sandRateLbPerMin,
  };
  return {
    steps: [
      ...(rateBasis === 'slurry' ? describeCleanRate(terms, formatTerm) : []),
      describeSandRate(terms, formatTerm),
      {
        equation: 'Speed of each auger = sand rate ÷ (output × augers running)',
        substitution: `${formatTerm(terms.sandRateLbPerMin)} ÷ (${formatTerm(readings.output.value)} × ${augerCount}) = ${formatTerm(required?.rpmPerAuger)} RPM`,
      },
    ],
    assumptions: [
      'The augers are identical, run at one speed and deliver the same weight per revolution at any speed.',
      'Within 2% of the target concentration counts as on target.',
    ],
  };
}
