import type { CasingSize } from '../../../domain/reference/casing';
import { CASING_SIZES } from '../../../domain/reference/casing';
import { PROPPANTS } from '../../../domain/reference/proppants';
import { QUANTITIES } from '../../../domain/units/quantities';
import { convertUnit } from '../../../domain/units/units';
import type { NumberFieldProps } from '../../../shared/fields/NumberField';
import { writeFieldValue } from '../../../shared/fields/useEntryFields';
import type { Figure } from '../../../shared/formatting/Figure';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import { useStableHandler } from '../../../shared/hooks/useStableHandler';
import type { Option } from '../../../shared/overlays/OptionSheet';
import { useDialogs } from '../../../shared/overlays/useDialogs';
import type { Wellbore } from '../components/Wellbore';
import { describeScreenoutFormula } from '../formulas/screenoutFormula';
import type { ScreenoutInputs } from '../inputs/screenoutInputs';
import {
  SCREENOUT_CALCULATOR,
  SCREENOUT_FIELDS,
} from '../inputs/screenoutInputs';
import type { ScreenoutResults } from '../results/screenoutResults';
import {
  evaluateScreenout,
  listScreenoutFieldNames,
  summarizeScreenout,
} from '../results/screenoutResults';
import type { CalculatorViewModel } from './CalculatorViewModel';
import { useCalculatorInputs } from './useCalculatorInputs';
import { useProppantPicker } from './useProppantPicker';

type FieldName = keyof typeof SCREENOUT_FIELDS;

type ScreenoutViewModel = CalculatorViewModel & {
  fields: Record<FieldName, NumberFieldProps>;
  wellShape: ScreenoutInputs['wellShape'];
  setWellShape(wellShape: ScreenoutInputs['wellShape']): void;
  usesFlush: boolean;
  toggleFlush(): void;
  flushFigures: Figure[];
  pickCasing(): Promise<void>;
  pickProppant(): Promise<void>;
  wellbore: Wellbore | null;
};

/** Casing comes first: nearly every frac is pumped down it. */
const PICKER_SIZES = [
  ...CASING_SIZES.filter(({ kind }) => kind === 'casing'),
  ...CASING_SIZES.filter(({ kind }) => kind === 'tubing'),
];

function createCasingOption(
  size: CasingSize,
  format: ResultFormat,
): Option<CasingSize> {
  const { diameter } = QUANTITIES;
  const { formatTrimmed } = format.numberFormat;
  const { outerDiameterIn, weightLbPerFt, innerDiameterIn, kind } = size;
  const weightKgPerM =
    convertUnit(weightLbPerFt, 'lb', 'kg') / convertUnit(1, 'ft', 'm');
  const name =
    format.getUnit(diameter) === 'in'
      ? `${formatTrimmed(outerDiameterIn)} in, ${formatTrimmed(weightLbPerFt)} lb/ft`
      : `${format.formatWithUnit(outerDiameterIn, diameter)}, ${formatTrimmed(weightKgPerM, 3)} kg/m`;
  return {
    value: size,
    label: `${name} ${kind}`,
    description: `ID ${format.formatWithUnit(innerDiameterIn, diameter)}`,
  };
}

function createWellbore(
  { readings, isHorizontal, fillHeightFt, tag }: ScreenoutResults,
  format: ResultFormat,
): Wellbore | null {
  const bottomDepthFt = readings.bottomDepth.value;
  if (tag === null || bottomDepthFt === null || fillHeightFt === null) {
    return null;
  }
  return {
    shallowestTagFt: tag.shallowestTagFt,
    deepestTagFt: tag.deepestTagFt,
    bottomDepthFt,
    heelDepthFt: isHorizontal ? readings.heelDepth.value : null,
    fillHeightFt,
    formatDepth: depthFt => format.formatWithUnit(depthFt, QUANTITIES.depth),
  };
}

export function useScreenoutViewModel(): ScreenoutViewModel {
  const { inputs, updateInputs, fields, format } = useCalculatorInputs(
    SCREENOUT_CALCULATOR,
    SCREENOUT_FIELDS,
  );
  const { choose } = useDialogs();
  const askForProppant = useProppantPicker(format);
  const results = evaluateScreenout(inputs);
  const { readings, usesFlush, isHorizontal } = results;
  const { mass, volume } = QUANTITIES;
  const flushFigures = [
    format.createFigure('Wellbore volume', results.wellboreVolumeBbl, volume),
    format.createFigure('Proppant left', results.proppantLb, mass),
  ];

  return {
    summary: summarizeScreenout(results, format),
    fields: {
      ...fields,
      heelDepth: {
        ...fields.heelDepth,
        error: results.isHeelTooDeep
          ? 'The heel must be shallower than the bottom depth.'
          : undefined,
      },
    },
    wellShape: inputs.wellShape,
    setWellShape: wellShape => updateInputs({ wellShape }),
    usesFlush,
    toggleFlush: useStableHandler(() =>
      updateInputs({ proppantSource: usesFlush ? 'typed' : 'flush' }),
    ),
    flushFigures,
    async pickCasing() {
      const size = await choose('Casing sizes', {
        options: PICKER_SIZES.map(casingSize => ({
          ...createCasingOption(casingSize, format),
          isSelected: casingSize.innerDiameterIn === readings.casingId.value,
        })),
      });
      if (size) {
        writeFieldValue(fields.casingId, size.innerDiameterIn);
      }
    },
    async pickProppant() {
      const proppant = await askForProppant(
        PROPPANTS.find(
          ({ bulkDensityLbPerFt3 }) =>
            bulkDensityLbPerFt3 === readings.bulkDensity.value,
        ),
      );
      if (proppant) {
        writeFieldValue(fields.bulkDensity, proppant.bulkDensityLbPerFt3);
        writeFieldValue(fields.proppantSg, proppant.sg);
      }
    },
    wellbore: createWellbore(results, format),
    getReport: () => ({
      choices: [`Well: ${isHorizontal ? 'Horizontal' : 'Vertical'}`],
      fields: listScreenoutFieldNames(results).map(name => fields[name]),
      results: usesFlush ? flushFigures : [],
      notes:
        usesFlush && readings.flushVolume.value === 0
          ? ['Assumes that no flush was pumped.']
          : [],
    }),
    getFormula: formatTerm => describeScreenoutFormula(results, formatTerm),
  };
}
