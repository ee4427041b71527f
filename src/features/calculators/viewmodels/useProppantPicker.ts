import type { Proppant } from '../../../domain/reference/proppants';
import { PROPPANTS } from '../../../domain/reference/proppants';
import { QUANTITIES } from '../../../domain/units/quantities';
import type { ResultFormat } from '../../../shared/formatting/resultFormat';
import { useDialogs } from '../../../shared/overlays/useDialogs';

/** Returns a function that asks for a proppant, marking `selected`. */
export function useProppantPicker(
  format: ResultFormat,
): (selected: Proppant | undefined) => Promise<Proppant | undefined> {
  const { choose } = useDialogs();
  return selected =>
    choose('Proppant type', {
      options: PROPPANTS.map(proppant => ({
        value: proppant,
        label: proppant.name,
        description: `SG ${format.numberFormat.formatFixed(proppant.sg, 2)} · typically ${format.formatWithUnit(proppant.bulkDensityLbPerFt3, QUANTITIES.bulkDensity)}`,
        isSelected: proppant === selected,
      })),
    });
}
