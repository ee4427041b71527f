import type {
  AugerSetup,
  AugerSpeed,
  BlenderRate,
  DeliveredConcentration,
  SandDemand,
  TargetDeviation,
} from '../../../domain/calculators/auger';
import {
  calculateDeliveredConcentration,
  calculateRequiredSpeed,
  calculateRpmCorrection,
  calculateSandDemand,
  calculateTargetDeviation,
} from '../../../domain/calculators/auger';
import type { Readings } from '../../../domain/fields/fieldGroup';
import { readEntries } from '../../../domain/fields/fieldGroup';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { Badge } from '../../../shared/components/StatusBadge';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import type { Summary } from '../../../shared/layout/Summary';
import type { AugerInputs } from '../inputs/augerInputs';
import { AUGER_FIELDS } from '../inputs/augerInputs';
import { describeNeededInputs } from './describeNeededInputs';

type AugerReadings = Readings<typeof AUGER_FIELDS>;

export type AugerResults = {
  readings: AugerReadings;
  rateBasis: AugerInputs['rateBasis'];
  augerCount: number;
  setup: AugerSetup | null;
  demand: SandDemand | null;
  required: AugerSpeed | null;
  deliveredStatus: DeliveredConcentration['status'] | null;
  deliveredPpa: number | null;
  deviation: TargetDeviation | null;
  /** Per auger. Negative means slow down. */
  correctionRpm: number | null;
};

function readRate(
  { cleanRate, slurryRate, proppantSg }: AugerReadings,
  basis: AugerInputs['rateBasis'],
): BlenderRate | null {
  if (basis === 'clean') {
    return cleanRate.value === null
      ? null
      : { basis, rateBpm: cleanRate.value };
  }
  return slurryRate.value === null || proppantSg.value === null
    ? null
    : { basis, rateBpm: slurryRate.value, proppantSg: proppantSg.value };
}

export function evaluateAuger(inputs: AugerInputs): AugerResults {
  const { rateBasis, augerCount } = inputs;
  const readings = readEntries(AUGER_FIELDS, inputs.entries);
  const targetPpa = readings.target.value;
  const outputLbPerRev = readings.output.value;
  const actualRpm = readings.actualSpeed.value;
  const rate = readRate(readings, rateBasis);

  const setup =
    rate && outputLbPerRev !== null
      ? { rate, outputLbPerRev, augerCount }
      : null;
  const required =
    setup && targetPpa !== null
      ? calculateRequiredSpeed({ ...setup, targetPpa })
      : null;
  const delivered =
    setup && actualRpm !== null
      ? calculateDeliveredConcentration({ ...setup, actualRpm })
      : null;
  const deliveredPpa =
    delivered?.status === 'ok' ? delivered.deliveredPpa : null;

  return {
    readings,
    rateBasis,
    augerCount,
    setup,
    demand:
      rate && targetPpa !== null
        ? calculateSandDemand({ targetPpa, rate })
        : null,
    required,
    deliveredStatus: delivered?.status ?? null,
    deliveredPpa,
    deviation:
      deliveredPpa === null || targetPpa === null
        ? null
        : calculateTargetDeviation({ deliveredPpa, targetPpa }),
    correctionRpm:
      required && actualRpm !== null
        ? calculateRpmCorrection({
            requiredRpm: required.rpmPerAuger,
            actualRpm,
          })
        : null,
  };
}

/** The fields that the required speed depends on, in screen order. */
export function listAugerFieldNames({
  rateBasis,
}: AugerResults): (keyof AugerReadings)[] {
  return rateBasis === 'clean'
    ? ['target', 'cleanRate', 'output']
    : ['target', 'slurryRate', 'proppantSg', 'output'];
}

function createDeviationBadge(
  deviation: TargetDeviation,
  { numberFormat }: ResultFormat,
): Badge {
  if (deviation.status === 'onTarget') {
    return { label: 'On target', tone: 'success', icon: 'check' };
  }
  if (deviation.status === 'overZeroTarget') {
    return { label: 'Over target', tone: 'warning', icon: 'arrow-up' };
  }
  const percent = Math.abs(deviation.deviationPercent);
  return {
    label: `${numberFormat.formatFixed(percent, percent < 100 ? 1 : 0)}% ${deviation.status}`,
    tone: 'warning',
    icon: deviation.status === 'under' ? 'arrow-down' : 'arrow-up',
  };
}

export function summarizeAuger(
  results: AugerResults,
  format: ResultFormat,
): Summary {
  const { readings, augerCount, demand, required, deviation } = results;
  const { concentration, massRate, speed } = QUANTITIES;
  const hasOneAuger = augerCount === 1;
  return {
    main: format.createFigure(
      hasOneAuger ? 'Required auger speed' : `Each of ${augerCount} augers`,
      required && required.rpmPerAuger,
      speed,
    ),
    details: [
      format.createFigure(
        hasOneAuger ? 'Sand rate' : 'Total sand rate',
        demand && demand.sandRateLbPerMin,
        massRate,
      ),
      format.createFigure('Delivered', results.deliveredPpa, concentration),
    ],
    hint: describeNeededInputs(
      AUGER_FIELDS,
      readings,
      listAugerFieldNames(results),
    ),
    badge: deviation ? createDeviationBadge(deviation, format) : undefined,
  };
}
