import type { Slurry, SlurryColumn } from '../../../domain/calculators/slurry';
import {
  calculateForecastPressure,
  calculateSlurryColumn,
  calculateSlurryDensity,
} from '../../../domain/calculators/slurry';
import type { Readings } from '../../../domain/fields/fieldGroup';
import { readEntries } from '../../../domain/fields/fieldGroup';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import type { Summary } from '../../../shared/layout/Summary';
import type { SlurryInputs } from '../inputs/slurryInputs';
import { SLURRY_FIELDS } from '../inputs/slurryInputs';
import { describeNeededInputs } from './describeNeededInputs';

export type SlurryResults = {
  readings: Readings<typeof SLURRY_FIELDS>;
  hasForecast: boolean;
  slurry: Slurry | null;
  densityPpg: number | null;
  column: SlurryColumn | null;
  isRise: boolean;
  cleanSurfacePressurePsi: number | null;
  forecastPsi: number | null;
};

export function evaluateSlurry(inputs: SlurryInputs): SlurryResults {
  const { hasForecast } = inputs;
  const readings = readEntries(SLURRY_FIELDS, inputs.entries);
  const concentrationPpa = readings.concentration.value;
  const fluidSg = readings.fluidSg.value;
  const proppantSg = readings.proppantSg.value;
  const tvdFt = readings.tvd.value;
  const cleanSurfacePressurePsi = hasForecast
    ? readings.surfacePressure.value
    : null;

  const slurry =
    concentrationPpa === null || fluidSg === null || proppantSg === null
      ? null
      : { concentrationPpa, fluidSg, proppantSg };
  const column =
    slurry && tvdFt !== null
      ? calculateSlurryColumn({ ...slurry, tvdFt })
      : null;

  return {
    readings,
    hasForecast,
    slurry,
    densityPpg: slurry && calculateSlurryDensity(slurry),
    column,
    isRise: column?.surfacePressureChange.direction === 'rise',
    cleanSurfacePressurePsi,
    forecastPsi:
      column && cleanSurfacePressurePsi !== null
        ? calculateForecastPressure({ cleanSurfacePressurePsi, column })
        : null,
  };
}

export function summarizeSlurry(
  results: SlurryResults,
  { createFigure }: ResultFormat,
): Summary {
  const { column } = results;
  const { fluidDensity, pressure } = QUANTITIES;
  const forecast = createFigure('Forecast', results.forecastPsi, pressure);
  return {
    main: createFigure(
      `Surface pressure ${results.isRise ? 'rise' : 'drop'}`,
      column && column.surfacePressureChange.magnitudePsi,
      pressure,
    ),
    details: [
      createFigure('Slurry', results.densityPpg, fluidDensity),
      createFigure('Hydrostatic', column && column.hydrostaticPsi, pressure),
      ...(results.hasForecast ? [forecast] : []),
    ],
    hint: describeNeededInputs(SLURRY_FIELDS, results.readings, [
      'concentration',
      'tvd',
      'fluidSg',
      'proppantSg',
    ]),
  };
}
