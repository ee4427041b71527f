import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { UnitId } from '../../domain/units/units';
import { setUnitSystem } from './settingsSlice';

/** The units that the user cycled one screen's results to, by quantity id. */
export type ResultUnits = Record<string, string>;

/** By screen. */
export type ResultUnitsState = Record<string, ResultUnits>;

export const resultUnitsStateSchema: v.GenericSchema<ResultUnitsState> =
  v.record(v.string(), v.record(v.string(), v.string()));

const initialState: ResultUnitsState = {};

type ResultUnitChange = { scope: string; quantityId: string; unit: UnitId };

const resultUnitsSlice = createSlice({
  name: 'resultUnits',
  initialState,
  reducers: {
    setResultUnit(state, action: PayloadAction<ResultUnitChange>) {
      const { scope, quantityId, unit } = action.payload;
      state[scope] = { ...state[scope], [quantityId]: unit };
    },
  },
  extraReducers: builder => {
    builder.addCase(setUnitSystem, () => initialState);
  },
});

export const resultUnitsReducer = resultUnitsSlice.reducer;
export const { setResultUnit } = resultUnitsSlice.actions;
