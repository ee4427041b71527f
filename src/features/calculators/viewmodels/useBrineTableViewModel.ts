import {
  findNearestTableRowIndex,
  listBrineTableRows,
} from '../../../domain/calculators/brine';
import type { Salt } from '../../../domain/reference/salts';
import { SALT_PROPERTIES } from '../../../domain/reference/salts';
import { QUANTITIES } from '../../../domain/units/quantities';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import type { TableColumn, TableRow } from '../components/DataTable';
import { BRINE_CALCULATOR, BRINE_FIELDS } from '../inputs/brineInputs';
import { createTarget, findTargetBrine } from '../inputs/brineTarget';
import { useCalculatorInputs } from './useCalculatorInputs';

type BrineTableViewModel = {
  salt: Salt;
  isApproximate: boolean;
  columns: TableColumn[];
  rows: TableRow[];
};

export function useBrineTableViewModel(): BrineTableViewModel {
  const navigation = useStackNavigation();
  const { inputs, updateInputs, format } = useCalculatorInputs(
    BRINE_CALCULATOR,
    BRINE_FIELDS,
  );
  const { salt, target } = inputs;
  const { fluidDensity, saltPerVolume } = QUANTITIES;
  const { formatFixed } = format.numberFormat;
  const current = findTargetBrine(salt, target);
  const currentIndex =
    current?.status === 'ok' ? findNearestTableRowIndex(current.brine) : null;
  const isImperial = format.getUnit(saltPerVolume) === 'lbPerBbl';

  return {
    salt,
    isApproximate: SALT_PROPERTIES[salt].isApproximate,
    columns: [
      { title: 'Salt', unit: 'wt%' },
      { title: 'SG', unit: '' },
      { title: 'Density', unit: format.getSymbol(fluidDensity) },
      { title: 'Salt', unit: format.getSymbol(saltPerVolume) },
      { title: 'Water', unit: isImperial ? 'bbl/bbl' : 'm³/m³' },
    ],
    rows: listBrineTableRows(salt).map((brine, index) => ({
      cells: [
        String(brine.weightPercent),
        formatFixed(brine.sg, 4),
        format.formatValue(brine.densityPpg, fluidDensity),
        format.formatValue(brine.saltLbPerBbl, saltPerVolume, 1),
        formatFixed(brine.waterBblPerBbl, 3),
      ],
      isHighlighted: index === currentIndex,
      onPress() {
        updateInputs({ target: createTarget(brine, target.displayUnit) });
        navigation.popTo('Brine');
      },
    })),
  };
}
