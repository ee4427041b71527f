import type { SlurryColumn } from '../../../domain/calculators/slurry';
import {
  calculateForecastPressure,
  listSlurryRampRows,
} from '../../../domain/calculators/slurry';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { UnitId } from '../../../domain/units/units';
import { UNITS } from '../../../domain/units/units';
import type { EntryField } from '../../../shared/fields/useEntryFields';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import { useStableHandler } from '../../../shared/hooks/useStableHandler';
import type { Ramp } from '../components/RampTable';
import type { PressureRamp } from '../components/PressureRampChart';
import { describeSlurryFormula } from '../formulas/slurryFormula';
import { SLURRY_CALCULATOR, SLURRY_FIELDS } from '../inputs/slurryInputs';
import type { SlurryResults } from '../results/slurryResults';
import { evaluateSlurry, summarizeSlurry } from '../results/slurryResults';
import type { CalculatorViewModel } from './CalculatorViewModel';
import { formatRampStep, getRampStepPpa } from './rampSteps';
import { useCalculatorInputs } from './useCalculatorInputs';

type SlurryViewModel = CalculatorViewModel & {
  fields: Record<keyof typeof SLURRY_FIELDS, EntryField>;
  hasForecast: boolean;
  toggleForecast(): void;
  rampChart: PressureRamp | null;
  rampTable: Ramp | null;
  scopeNote: string;
};

const RAMP_STEP_PPA = 0.5;
const SCOPE_NOTE =
  'Hydrostatic only, once the well is full of slurry. Friction is not included.';

function listRampSteps(
  { slurry, readings }: SlurryResults,
  unit: UnitId,
): SlurryColumn[] {
  const tvdFt = readings.tvd.value;
  const stepPpa = getRampStepPpa(unit, RAMP_STEP_PPA);
  return slurry && tvdFt !== null
    ? listSlurryRampRows({ ...slurry, tvdFt, stepPpa })
    : [];
}

function createRampTable(
  steps: SlurryColumn[],
  { isRise, cleanSurfacePressurePsi }: SlurryResults,
  unit: UnitId,
  format: ResultFormat,
): Ramp {
  const { fluidDensity, pressure } = QUANTITIES;
  const pressureUnit = format.getSymbol(pressure);
  const formatPressure = (psi: number): string =>
    format.formatValue(
      psi,
      pressure,
      UNITS[format.getUnit(pressure)].decimalCount,
    );
  const listForecastCells = (column: SlurryColumn): string[] =>
    cleanSurfacePressurePsi === null
      ? []
      : [
          formatPressure(
            calculateForecastPressure({ cleanSurfacePressurePsi, column }),
          ),
        ];
  return {
    columns: [
      { title: 'Sand', unit: UNITS[unit].symbol },
      { title: 'Slurry', unit: format.getSymbol(fluidDensity) },
      { title: 'Column', unit: pressureUnit },
      { title: isRise ? 'Rise' : 'Drop', unit: pressureUnit },
      ...(cleanSurfacePressurePsi === null
        ? []
        : [{ title: 'Surface', unit: pressureUnit }]),
    ],
    stepCount: steps.length,
    listCells: startIndex =>
      steps
        .slice(startIndex)
        .map(step => [
          formatRampStep(step.concentrationPpa, unit, format.numberFormat),
          format.formatValue(step.densityPpg, fluidDensity),
          formatPressure(step.hydrostaticPsi),
          formatPressure(step.surfacePressureChange.magnitudePsi),
          ...listForecastCells(step),
        ]),
  };
}

function createRampChart(
  steps: SlurryColumn[],
  { column, isRise }: SlurryResults,
  unit: UnitId,
  format: ResultFormat,
): PressureRamp | null {
  const changePsi = column?.surfacePressureChange.magnitudePsi ?? 0;
  if (column === null || changePsi === 0) {
    return null;
  }
  const { concentrationPpa } = column;
  return {
    isRise,
    points: steps.map(step => ({
      concentrationFraction: step.concentrationPpa / concentrationPpa,
      changeFraction: step.surfacePressureChange.magnitudePsi / changePsi,
    })),
    concentrationText: `${formatRampStep(concentrationPpa, unit, format.numberFormat)} ${UNITS[unit].symbol}`,
    changeText: format.formatWithUnit(changePsi, QUANTITIES.pressure),
  };
}

export function useSlurryViewModel(): SlurryViewModel {
  const { inputs, updateInputs, fields, format } = useCalculatorInputs(
    SLURRY_CALCULATOR,
    SLURRY_FIELDS,
  );
  const { hasForecast } = inputs;
  const results = evaluateSlurry(inputs);
  const unit = fields.concentration.entry.displayUnit;
  const steps = listRampSteps(results, unit);

  return {
    summary: summarizeSlurry(results, format),
    fields,
    hasForecast,
    toggleForecast: useStableHandler(() =>
      updateInputs({ hasForecast: !hasForecast }),
    ),
    rampChart: createRampChart(steps, results, unit, format),
    rampTable: results.column && createRampTable(steps, results, unit, format),
    scopeNote: SCOPE_NOTE,
    getReport: () => ({
      fields: [
        fields.concentration,
        fields.tvd,
        fields.fluidSg,
        fields.proppantSg,
        ...(hasForecast ? [fields.surfacePressure] : []),
      ],
      notes: [SCOPE_NOTE],
    }),
    getFormula: formatTerm => describeSlurryFormula(results, formatTerm),
  };
}
