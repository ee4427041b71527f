import { useMemo } from 'react';
import type { Quantity, UnitSystem } from '../../domain/units/quantities';
import { getNextUnit } from '../../domain/units/quantities';
import type { UnitId } from '../../domain/units/units';
import { useDispatch, useSelector } from '../state/hooks';
import type { ResultUnits } from '../state/resultUnitsSlice';
import { setResultUnit } from '../state/resultUnitsSlice';
import type { ResultFormat } from './resultFormat';
import { createResultFormat } from './resultFormat';
import { useNumberFormat } from './useNumberFormat';

/** The unit that the user cycled to, or else the default unit. */
export function getResultUnit(
  quantity: Quantity,
  unitSystem: UnitSystem,
  resultUnits: ResultUnits | undefined,
): UnitId {
  const selectedUnit = resultUnits?.[quantity.id];
  return (
    quantity.units.find(unit => unit === selectedUnit) ?? quantity[unitSystem]
  );
}

/** `scope` names the screen. A cycled unit applies to all its results. */
export function useResultFormat(scope: string): ResultFormat {
  const dispatch = useDispatch();
  const numberFormat = useNumberFormat();
  const unitSystem = useSelector(state => state.settings.unitSystem);
  const resultUnits = useSelector(state => state.resultUnits[scope]);

  return useMemo(() => {
    const getUnit = (quantity: Quantity): UnitId =>
      getResultUnit(quantity, unitSystem, resultUnits);
    return createResultFormat(numberFormat, getUnit, quantity => {
      const unit = getNextUnit(quantity.units, getUnit(quantity));
      dispatch(setResultUnit({ scope, quantityId: quantity.id, unit }));
    });
  }, [dispatch, numberFormat, resultUnits, scope, unitSystem]);
}
