import type {
  Blend,
  ExtraSaltResult,
  Fluid,
  SaltDropOut,
} from '../../../domain/calculators/acidBrine';
import {
  calculateBlend,
  checkSaltDropOut,
  dissolveExtraSalt,
} from '../../../domain/calculators/acidBrine';
import type { Readings } from '../../../domain/fields/fieldGroup';
import { readEntries } from '../../../domain/fields/fieldGroup';
import type { FieldReading } from '../../../domain/fields/numericEntry';
import { withDefault } from '../../../domain/fields/numericEntry';
import type { Salt } from '../../../domain/reference/salts';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { Badge } from '../../../shared/components/StatusBadge';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import type { Summary } from '../../../shared/layout/Summary';
import type { AcidBrineInputs } from '../inputs/acidBrineInputs';
import { ACID_BRINE_FIELDS } from '../inputs/acidBrineInputs';
import { describeSolubilityLimit } from './brineFigures';
import { describeNeededInputs } from './describeNeededInputs';
import { getSaltLabel } from './saltLabels';

export type AcidBrineResults = {
  salt: Salt;
  readings: Readings<typeof ACID_BRINE_FIELDS>;
  extraSaltStatus: ExtraSaltResult['status'] | null;
  acid: Fluid | null;
  /** With the extra salt dissolved in it. */
  brine: Fluid | null;
  /** Known before the SGs are, unless there is extra salt. */
  blendVolumeBbl: number | null;
  blend: Blend | null;
  dropOut: SaltDropOut | null;
};

const DROP_OUT_BADGES: Record<SaltDropOut['status'], Badge | undefined> = {
  likely: { label: 'Salt drop-out', tone: 'warning', icon: 'alert-triangle' },
  notChecked: {
    label: 'Salt not checked',
    tone: 'warning',
    icon: 'help-circle',
  },
  unlikely: undefined,
};

function readFluid(volume: FieldReading, sg: FieldReading): Fluid | null {
  return volume.value === null || sg.value === null
    ? null
    : { volumeBbl: volume.value, sg: sg.value };
}

export function evaluateAcidBrine(inputs: AcidBrineInputs): AcidBrineResults {
  const { salt } = inputs;
  const readings = readEntries(ACID_BRINE_FIELDS, inputs.entries);
  readings.extraSalt = withDefault(readings.extraSalt, 0);
  const extraSaltLb = readings.extraSalt.value;
  const acid = readFluid(readings.acidVolume, readings.acidSg);
  const baseBrine = readFluid(readings.brineVolume, readings.brineSg);
  const dissolved =
    baseBrine && extraSaltLb !== null
      ? dissolveExtraSalt({ salt, brine: baseBrine, extraSaltLb })
      : null;
  const brine = dissolved?.status === 'ok' ? dissolved.brine : null;

  const acidVolumeBbl = readings.acidVolume.value;
  const brineVolumeBbl =
    extraSaltLb === 0 ? readings.brineVolume.value : (brine?.volumeBbl ?? null);

  return {
    salt,
    readings,
    extraSaltStatus: dissolved?.status ?? null,
    acid,
    brine,
    blendVolumeBbl:
      acidVolumeBbl === null || brineVolumeBbl === null
        ? null
        : acidVolumeBbl + brineVolumeBbl,
    blend: acid && brine && calculateBlend({ acid, brine }),
    dropOut: acid && brine && checkSaltDropOut({ salt, acid, brine }),
  };
}

export function summarizeAcidBrine(
  {
    salt,
    readings,
    extraSaltStatus,
    blendVolumeBbl,
    blend,
    dropOut,
  }: AcidBrineResults,
  format: ResultFormat,
): Summary {
  const { fluidDensity, unitless, volume } = QUANTITIES;
  return {
    main: format.createFigure(
      'Blend density',
      blend && blend.densityPpg,
      fluidDensity,
    ),
    details: [
      format.createFigure('Blend volume', blendVolumeBbl, volume),
      format.createFigure('Blend SG', blend && blend.sg, unitless, 4),
    ],
    hint:
      describeNeededInputs(ACID_BRINE_FIELDS, readings, [
        'acidVolume',
        'acidSg',
        'brineVolume',
        'brineSg',
        'extraSalt',
      ]) ?? 'Check Extra salt',
    badge: dropOut ? DROP_OUT_BADGES[dropOut.status] : undefined,
    alert:
      extraSaltStatus === 'overSolubility'
        ? {
            title: 'Over the solubility limit',
            message: `The extra salt takes the brine past ${describeSolubilityLimit(salt, format)}, the limit for ${getSaltLabel(salt)}.`,
          }
        : undefined,
  };
}
