import type { TagRange } from '../../../domain/calculators/screenout';
import {
  calculateFillHeight,
  calculateProppantLeft,
  calculateSettledVolume,
  calculateTagDepth,
  calculateTagRange,
  calculateWellboreVolume,
  isHeelAboveBottom,
} from '../../../domain/calculators/screenout';
import type { Readings } from '../../../domain/fields/fieldGroup';
import { readEntries } from '../../../domain/fields/fieldGroup';
import { withDefault } from '../../../domain/fields/numericEntry';
import { QUANTITIES } from '../../../domain/units/quantities';
import { convertUnit } from '../../../domain/units/units';
import type { Figure } from '../../../shared/formatting/Figure';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import type { Summary } from '../../../shared/layout/Summary';
import type { ScreenoutInputs } from '../inputs/screenoutInputs';
import { SCREENOUT_FIELDS } from '../inputs/screenoutInputs';
import { describeNeededInputs } from './describeNeededInputs';

type ScreenoutReadings = Readings<typeof SCREENOUT_FIELDS>;

/** In a vertical well the shallowest and the deepest tag are equal. */
type Tag = { shallowestTagFt: number; deepestTagFt: number };

export type ScreenoutResults = {
  readings: ScreenoutReadings;
  isHorizontal: boolean;
  usesFlush: boolean;
  isHeelTooDeep: boolean;
  wellboreVolumeBbl: number | null;
  proppantLb: number | null;
  settledVolumeFt3: number | null;
  fillHeightFt: number | null;
  fillReachesSurface: boolean;
  tag: Tag | null;
};

function deriveProppantLeft(
  readings: ScreenoutReadings,
  wellboreVolumeBbl: number | null,
): number | null {
  const concentrationPpa = readings.concentration.value;
  const proppantSg = readings.proppantSg.value;
  const flushVolumeBbl = readings.flushVolume.value;
  return wellboreVolumeBbl === null ||
    concentrationPpa === null ||
    proppantSg === null ||
    flushVolumeBbl === null
    ? null
    : calculateProppantLeft({
        wellboreVolumeBbl,
        flushVolumeBbl,
        concentrationPpa,
        proppantSg,
      });
}

function findTag(
  readings: ScreenoutReadings,
  isHorizontal: boolean,
  fillHeightFt: number | null,
): TagRange | null {
  const bottomDepthFt = readings.bottomDepth.value;
  const heelDepthFt = readings.heelDepth.value;
  if (bottomDepthFt === null || fillHeightFt === null) {
    return null;
  }
  if (isHorizontal) {
    return heelDepthFt === null
      ? null
      : calculateTagRange({ bottomDepthFt, heelDepthFt, fillHeightFt });
  }
  const depth = calculateTagDepth({ bottomDepthFt, fillHeightFt });
  return depth.status === 'ok'
    ? {
        status: 'ok',
        shallowestTagFt: depth.tagDepthFt,
        deepestTagFt: depth.tagDepthFt,
      }
    : depth;
}

export function evaluateScreenout(inputs: ScreenoutInputs): ScreenoutResults {
  const readings = readEntries(SCREENOUT_FIELDS, inputs.entries);
  readings.flushVolume = withDefault(readings.flushVolume, 0);
  const isHorizontal = inputs.wellShape === 'horizontal';
  const usesFlush = inputs.proppantSource === 'flush';
  const casingIdIn = readings.casingId.value;
  const bottomDepthFt = readings.bottomDepth.value;
  const heelDepthFt = readings.heelDepth.value;
  const bulkDensityLbPerFt3 = readings.bulkDensity.value;

  const wellboreVolumeBbl =
    casingIdIn === null || bottomDepthFt === null
      ? null
      : calculateWellboreVolume({ casingIdIn, bottomDepthFt });
  const proppantLb = usesFlush
    ? deriveProppantLeft(readings, wellboreVolumeBbl)
    : readings.proppantLeft.value;
  const settledVolumeFt3 =
    proppantLb === null || bulkDensityLbPerFt3 === null
      ? null
      : calculateSettledVolume({ proppantLb, bulkDensityLbPerFt3 });
  const fillHeightFt =
    settledVolumeFt3 === null || casingIdIn === null
      ? null
      : calculateFillHeight({ settledVolumeFt3, casingIdIn });
  const tag = findTag(readings, isHorizontal, fillHeightFt);

  return {
    readings,
    isHorizontal,
    usesFlush,
    isHeelTooDeep:
      heelDepthFt !== null &&
      bottomDepthFt !== null &&
      !isHeelAboveBottom({ heelDepthFt, bottomDepthFt }),
    wellboreVolumeBbl,
    proppantLb,
    settledVolumeFt3,
    fillHeightFt,
    fillReachesSurface: tag?.status === 'fillReachesSurface',
    tag: tag?.status === 'ok' ? tag : null,
  };
}

/** The fields that the current choices show and use, in screen order. */
export function listScreenoutFieldNames({
  isHorizontal,
  usesFlush,
}: ScreenoutResults): (keyof ScreenoutReadings)[] {
  return [
    'casingId',
    'bottomDepth',
    ...(isHorizontal ? (['heelDepth'] as const) : []),
    ...(usesFlush
      ? (['concentration', 'flushVolume', 'proppantSg'] as const)
      : (['proppantLeft'] as const)),
    'bulkDensity',
  ];
}

function createTagFigure(
  { tag, isHorizontal }: ScreenoutResults,
  { createFigure, formatValue }: ResultFormat,
): Figure {
  const { depth } = QUANTITIES;
  if (!isHorizontal) {
    return createFigure('Estimated tag depth', tag && tag.deepestTagFt, depth);
  }
  const figure = createFigure(
    'Estimated tag range',
    tag && tag.deepestTagFt,
    depth,
  );
  return tag === null
    ? figure
    : {
        ...figure,
        text: `${formatValue(tag.shallowestTagFt, depth)} – ${figure.text}`,
      };
}

export function summarizeScreenout(
  results: ScreenoutResults,
  format: ResultFormat,
): Summary {
  const { readings, fillHeightFt, settledVolumeFt3 } = results;
  const { depth, settledVolume, volume } = QUANTITIES;
  const settledVolumeBbl =
    settledVolumeFt3 === null
      ? null
      : convertUnit(settledVolumeFt3, 'ft3', 'bbl');
  return {
    main: createTagFigure(results, format),
    details: [
      format.createFigure('Fill height', fillHeightFt, depth),
      format.createFigure('Settled', settledVolumeFt3, settledVolume),
      format.createFigure('Settled', settledVolumeBbl, volume),
    ],
    hint:
      describeNeededInputs(
        SCREENOUT_FIELDS,
        readings,
        listScreenoutFieldNames(results),
      ) ?? 'Check Heel depth (MD)',
    alert:
      results.fillReachesSurface && fillHeightFt !== null
        ? {
            title: 'Fill reaches surface',
            message: `The sand would fill ${format.formatWithUnit(fillHeightFt, depth)} of this casing, more than the well is deep.`,
          }
        : undefined,
  };
}
