import { useMemo } from 'react';
import type { UnitId } from '../../../domain/units/units';
import { convertUnit, UNITS } from '../../../domain/units/units';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useSelector } from '../../../shared/state/hooks';

type PressureFormat = {
  unit: UnitId;
  symbol: string;
  formatPressure(pressurePsi: number): string;
};

/** Limits use the treating pressure's unit, so the two compare at a glance. */
export function usePressureFormat(): PressureFormat {
  const { formatFixed } = useNumberFormat();
  const unit = useSelector(
    state => state.pump.entries.treatingPressure.displayUnit,
  );
  return useMemo(() => {
    const { symbol, decimalCount } = UNITS[unit];
    return {
      unit,
      symbol,
      formatPressure: pressurePsi =>
        formatFixed(convertUnit(pressurePsi, 'psi', unit), decimalCount),
    };
  }, [formatFixed, unit]);
}
