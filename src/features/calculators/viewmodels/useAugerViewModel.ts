import {
  listAugerRampRows,
  MAX_DELIVERED_PPA,
} from '../../../domain/calculators/auger';
import { createEntry } from '../../../domain/fields/numericEntry';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { UnitId } from '../../../domain/units/units';
import { UNITS } from '../../../domain/units/units';
import type { EntryField } from '../../../shared/fields/useEntryFields';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import type { Ramp } from '../components/RampTable';
import type { Deviation } from '../components/DeviationMeter';
import { describeAugerFormula } from '../formulas/augerFormula';
import type { AugerInputs } from '../inputs/augerInputs';
import { AUGER_CALCULATOR, AUGER_FIELDS } from '../inputs/augerInputs';
import type { AugerResults } from '../results/augerResults';
import {
  evaluateAuger,
  listAugerFieldNames,
  summarizeAuger,
} from '../results/augerResults';
import type { CalculatorViewModel } from './CalculatorViewModel';
import { formatRampStep, getRampStepPpa } from './rampSteps';
import { useCalculatorInputs } from './useCalculatorInputs';

type AugerViewModel = CalculatorViewModel & {
  fields: Record<keyof typeof AUGER_FIELDS, EntryField>;
  rateBasis: AugerInputs['rateBasis'];
  setRateBasis(rateBasis: AugerInputs['rateBasis']): void;
  augerCount: number;
  setAugerCount(augerCount: number): void;
  /** Where the actual speed's step buttons start: the required speed. */
  actualSpeedStartRpm: number;
  actualSpeedError: string | undefined;
  hasActualSpeed: boolean;
  clearActualSpeed(): void;
  deviation: Deviation | null;
  rampTable: Ramp | null;
};

const RAMP_STEP_PPA = 0.25;

function describeActualSpeedError(
  { deliveredStatus }: AugerResults,
  format: ResultFormat,
): string | undefined {
  switch (deliveredStatus) {
    case 'noCleanRate':
      return 'At this speed the sand alone exceeds the slurry rate.';
    case 'overMaxConcentration':
      return `This speed delivers more than ${format.formatWithUnit(MAX_DELIVERED_PPA, QUANTITIES.concentration)}.`;
    default:
      return undefined;
  }
}

function createDeviation(
  { deviation, correctionRpm, augerCount }: AugerResults,
  format: ResultFormat,
): Deviation | null {
  if (deviation === null || correctionRpm === null) {
    return null;
  }
  if (deviation.status === 'onTarget') {
    const percent = deviation.deviationPercent;
    return { percent, isOnTarget: true, advice: 'Hold this speed.' };
  }
  const subject = augerCount === 1 ? '' : ' each auger';
  const verb = correctionRpm > 0 ? `Speed${subject} up` : `Slow${subject} down`;
  const amount = format.numberFormat.formatTrimmed(Math.abs(correctionRpm), 2);
  return {
    percent:
      deviation.status === 'overZeroTarget'
        ? Infinity
        : deviation.deviationPercent,
    isOnTarget: false,
    advice: `${verb} by ${amount} RPM.`,
  };
}

function createRampTable(
  { setup, required, augerCount }: AugerResults,
  unit: UnitId,
  format: ResultFormat,
): Ramp | null {
  if (setup === null || required === null || required.concentrationPpa === 0) {
    return null;
  }
  const { massRate, speed } = QUANTITIES;
  const steps = listAugerRampRows({
    ...setup,
    targetPpa: required.concentrationPpa,
    stepPpa: getRampStepPpa(unit, RAMP_STEP_PPA),
  });
  return {
    columns: [
      { title: 'Target', unit: UNITS[unit].symbol },
      { title: 'Sand rate', unit: format.getSymbol(massRate) },
      { title: augerCount === 1 ? 'Speed' : 'Each auger', unit: 'RPM' },
    ],
    stepCount: steps.length,
    listCells: startIndex =>
      steps
        .slice(startIndex)
        .map(step => [
          formatRampStep(step.concentrationPpa, unit, format.numberFormat),
          format.formatValue(step.sandRateLbPerMin, massRate),
          format.formatValue(step.rpmPerAuger, speed, 1),
        ]),
  };
}

export function useAugerViewModel(): AugerViewModel {
  const { inputs, updateInputs, fields, format } = useCalculatorInputs(
    AUGER_CALCULATOR,
    AUGER_FIELDS,
  );
  const results = evaluateAuger(inputs);
  const deviation = createDeviation(results, format);
  const requiredRpm = Math.round(results.required?.rpmPerAuger ?? 0);

  return {
    summary: summarizeAuger(results, format),
    fields,
    rateBasis: inputs.rateBasis,
    setRateBasis: rateBasis => updateInputs({ rateBasis }),
    augerCount: inputs.augerCount,
    setAugerCount: augerCount => updateInputs({ augerCount }),
    actualSpeedStartRpm:
      results.readings.actualSpeed.value ??
      Math.min(requiredRpm, AUGER_FIELDS.actualSpeed.max),
    actualSpeedError: describeActualSpeedError(results, format),
    hasActualSpeed: results.readings.actualSpeed.status !== 'empty',
    clearActualSpeed: () =>
      fields.actualSpeed.onChange(createEntry(null, 'rpm')),
    deviation,
    rampTable: createRampTable(
      results,
      fields.target.entry.displayUnit,
      format,
    ),
    getReport: () => ({
      choices: [`Augers running: ${inputs.augerCount}`],
      fields: [
        ...listAugerFieldNames(results).map(name => fields[name]),
        fields.actualSpeed,
      ],
      notes: deviation ? [deviation.advice] : [],
    }),
    getFormula: formatTerm => describeAugerFormula(results, formatTerm),
  };
}
