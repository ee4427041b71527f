import {
  calculateChemicalRate,
  calculateChemicalTotal,
  calculateCleanRate,
  calculateSandRate,
} from '../../../domain/calculators/cleanRate';
import type { Readings } from '../../../domain/fields/fieldGroup';
import { readEntries } from '../../../domain/fields/fieldGroup';
import { readEntry } from '../../../domain/fields/numericEntry';
import { QUANTITIES } from '../../../domain/units/quantities';
import { convertUnit } from '../../../domain/units/units';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import type { Summary } from '../../../shared/layout/Summary';
import type { Chemical, CleanRateInputs } from '../inputs/cleanRateInputs';
import { CLEAN_RATE_FIELDS, getChemicalForm } from '../inputs/cleanRateInputs';
import { describeNeededInputs } from './describeNeededInputs';

/** In gal and gpm for a liquid, and in lb and lb/min for a dry chemical. */
export type ChemicalResult = {
  chemical: Chemical;
  loading: number | null;
  rate: number | null;
  total: number | null;
};

export type CleanRateResults = {
  readings: Readings<typeof CLEAN_RATE_FIELDS>;
  cleanRateBpm: number | null;
  sandRateLbPerMin: number | null;
  chemicals: ChemicalResult[];
};

function evaluateChemical(
  chemical: Chemical,
  cleanRateBpm: number | null,
  cleanVolumeBbl: number | null,
): ChemicalResult {
  const limits = getChemicalForm(chemical.loading).loading;
  const loadingPerThousandGal = readEntry(limits, chemical.loading).value;
  if (loadingPerThousandGal === null) {
    return { chemical, loading: null, rate: null, total: null };
  }
  return {
    chemical,
    loading: loadingPerThousandGal,
    rate:
      cleanRateBpm === null
        ? null
        : calculateChemicalRate({ cleanRateBpm, loadingPerThousandGal }),
    total:
      cleanVolumeBbl === null
        ? null
        : calculateChemicalTotal({ cleanVolumeBbl, loadingPerThousandGal }),
  };
}

export function evaluateCleanRate(inputs: CleanRateInputs): CleanRateResults {
  const readings = readEntries(CLEAN_RATE_FIELDS, inputs.entries);
  const slurryRateBpm = readings.slurryRate.value;
  const concentrationPpa = readings.concentration.value;
  const proppantSg = readings.proppantSg.value;
  const cleanRateBpm =
    slurryRateBpm === null || concentrationPpa === null || proppantSg === null
      ? null
      : calculateCleanRate({ slurryRateBpm, concentrationPpa, proppantSg });

  return {
    readings,
    cleanRateBpm,
    sandRateLbPerMin:
      cleanRateBpm === null || concentrationPpa === null
        ? null
        : calculateSandRate({ cleanRateBpm, concentrationPpa }),
    chemicals: inputs.chemicals.map(chemical =>
      evaluateChemical(chemical, cleanRateBpm, readings.stageVolume.value),
    ),
  };
}

export function summarizeCleanRate(
  { readings, cleanRateBpm, sandRateLbPerMin }: CleanRateResults,
  { createFigure }: ResultFormat,
): Summary {
  const cleanRateGpm =
    cleanRateBpm === null ? null : convertUnit(cleanRateBpm, 'bpm', 'gpm');
  return {
    main: createFigure('Clean rate', cleanRateBpm, QUANTITIES.rate),
    details: [
      createFigure('Clean fluid', cleanRateGpm, QUANTITIES.smallRate),
      createFigure('Sand rate', sandRateLbPerMin, QUANTITIES.massRate),
    ],
    hint: describeNeededInputs(CLEAN_RATE_FIELDS, readings, [
      'slurryRate',
      'concentration',
      'proppantSg',
    ]),
  };
}
