import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { CalculatorId } from '../../domain/presets';
import { setUnitSystem } from '../../shared/state/settingsSlice';
import { ACID_BRINE_CALCULATOR } from './inputs/acidBrineInputs';
import { AUGER_CALCULATOR } from './inputs/augerInputs';
import { BRINE_CALCULATOR } from './inputs/brineInputs';
import type { Calculator } from './inputs/Calculator';
import { CLEAN_RATE_CALCULATOR } from './inputs/cleanRateInputs';
import { CONVERTER_CALCULATOR } from './inputs/converterInputs';
import { SCREENOUT_CALCULATOR } from './inputs/screenoutInputs';
import { SLURRY_CALCULATOR } from './inputs/slurryInputs';

const CALCULATORS: Calculator<unknown>[] = [
  BRINE_CALCULATOR,
  ACID_BRINE_CALCULATOR,
  CLEAN_RATE_CALCULATOR,
  SCREENOUT_CALCULATOR,
  AUGER_CALCULATOR,
  SLURRY_CALCULATOR,
  CONVERTER_CALCULATOR,
];

/** An untouched calculator has no inputs here, and shows its defaults. */
export type CalculatorsState = Partial<Record<CalculatorId, unknown>>;

/** Invalid stored inputs reset their own calculator and no other. */
export const calculatorsStateSchema: v.GenericSchema<
  unknown,
  CalculatorsState
> = v.object(
  Object.fromEntries(
    CALCULATORS.map(({ id, inputsSchema }) => [
      id,
      v.fallback(v.optional(inputsSchema), undefined),
    ]),
  ),
);

export function selectStoredInputs<Inputs>(
  state: CalculatorsState,
  calculator: Calculator<Inputs>,
): Inputs | undefined {
  return state[calculator.id] as Inputs | undefined;
}

const initialState: CalculatorsState = {};

const calculatorsSlice = createSlice({
  name: 'calculators',
  initialState,
  reducers: {
    setInputs(
      state,
      action: PayloadAction<{ id: CalculatorId; inputs: unknown }>,
    ) {
      state[action.payload.id] = action.payload.inputs;
    },
  },
  extraReducers: builder => {
    builder.addCase(setUnitSystem, (state, { payload: unitSystem }) => {
      for (const { id, convertInputs } of CALCULATORS) {
        if (state[id] !== undefined) {
          state[id] = convertInputs(state[id], unitSystem);
        }
      }
    });
  },
});

export const calculatorsReducer = calculatorsSlice.reducer;
export const { setInputs } = calculatorsSlice.actions;
