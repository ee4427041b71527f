import { SALT_PROPERTIES } from '../../../domain/reference/salts';
import { QUANTITIES } from '../../../domain/units/quantities';
import { convertUnit } from '../../../domain/units/units';
import type { Figure } from '../../../shared/formatting/Figure';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import type { Summary } from '../../../shared/layout/Summary';
import { BRINE_FIELDS } from '../inputs/brineInputs';
import { getTargetField } from '../inputs/brineTarget';
import type { BrineResults } from './brineResults';
import { describeNeededInputs } from './describeNeededInputs';
import { getSaltLabel } from './saltLabels';

const { fluidDensity, mass, saltPerVolume, strength, unitless, volume } =
  QUANTITIES;
const TABLE_TEMPERATURE_F = 68;

/** The amount that the crew adds: salt as delivered, or water in a cutback. */
function createMainFigure(results: BrineResults, format: ResultFormat): Figure {
  const { recipeStatus, productLbPerBbl } = results;
  if (recipeStatus === 'cutback') {
    return format.createFigure('Water to add', results.freshWaterBbl, volume);
  }
  const purity = results.readings.purity.value ?? 100;
  const grade =
    purity < 100 ? `${format.numberFormat.formatTrimmed(purity)}% ` : '';
  const basisPrefix = results.startingBrine ? 'to add per final' : 'per';
  const basis = format.getUnit(saltPerVolume) === 'lbPerBbl' ? 'barrel' : 'm³';
  return format.createFigure(
    `${grade}${getSaltLabel(results.salt)} ${basisPrefix} ${basis}`,
    recipeStatus === 'alreadyAtTarget' ? 0 : productLbPerBbl,
    saltPerVolume,
  );
}

function describeBlocker(results: BrineResults): string | undefined {
  const { readings, recipeStatus } = results;
  if (results.targetStatus === 'belowFreshWater') {
    return 'Check Target';
  }
  if (recipeStatus === 'purityTooLow') {
    return 'Check Salt purity';
  }
  const definitions = {
    ...BRINE_FIELDS,
    target: getTargetField('weightPercent'),
  };
  return recipeStatus === 'cutback'
    ? describeNeededInputs(definitions, readings, ['finalVolume'])
    : (describeNeededInputs(definitions, readings, ['target', 'purity']) ??
        'Check Starting density');
}

/** `26 wt% (9.99 ppg)` */
export function describeSolubilityLimit(
  salt: BrineResults['salt'],
  format: ResultFormat,
): string {
  const { maxWeightPercent, maxSg } = SALT_PROPERTIES[salt];
  const maxDensityPpg = convertUnit(maxSg, 'sg', 'ppg');
  const density = `${format.formatValue(maxDensityPpg, fluidDensity)}\u00a0${format.getSymbol(fluidDensity)}`;
  return `${maxWeightPercent}\u00a0wt% (${density})`;
}

export function summarizeBrine(
  results: BrineResults,
  format: ResultFormat,
): Summary {
  const { salt, brine } = results;
  const { temperature } = QUANTITIES;
  const temperatureText = `${format.formatValue(TABLE_TEMPERATURE_F, temperature, 0)}\u00a0${format.getSymbol(temperature)}`;
  return {
    main: createMainFigure(results, format),
    details: [
      format.createFigure('SG', brine && brine.sg, unitless, 3),
      format.createFigure('Density', brine && brine.densityPpg, fluidDensity),
      format.createFigure(
        'Strength',
        brine && brine.weightPercent,
        strength,
        1,
      ),
    ],
    hint: describeBlocker(results),
    badge: brine?.isSaturated
      ? { label: 'Saturated', tone: 'warning', icon: 'alert-triangle' }
      : undefined,
    alert:
      results.targetStatus === 'overSolubility'
        ? {
            title: 'Over the solubility limit',
            message: `${getSaltLabel(salt)} dissolves up to ${describeSolubilityLimit(salt, format)} at about ${temperatureText}.`,
          }
        : undefined,
  };
}

export function listMixFigures(
  results: BrineResults,
  format: ResultFormat,
): Figure[] {
  const { createFigure } = format;
  const freshWater = createFigure('Fresh water', results.freshWaterBbl, volume);
  const startingBrine = createFigure(
    'Starting brine',
    results.startingBrineBbl,
    volume,
  );
  const saltFigures = [
    createFigure('Total salt', results.productLb, mass),
    createFigure('Sacks', results.sackCount, unitless, 0),
  ];
  switch (results.recipeStatus) {
    case 'weightUp':
      return [startingBrine, ...saltFigures];
    case 'cutback':
      return [startingBrine, freshWater];
    case 'alreadyAtTarget':
      return [startingBrine];
    default:
      return [freshWater, ...saltFigures];
  }
}
