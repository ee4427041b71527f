import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { isCalendarDate } from '../../domain/dates/calendarDate';
import type { DateRange } from '../../domain/dates/dateRange';
import type { Settings } from '../../domain/settings';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings';

/** The fields beyond `Settings` describe this phone, so exports leave them out. */
export type SettingsState = Settings & {
  /** `YYYY-MM-DD`. */
  lastExportDate: string | null;
  /** The range last viewed, so that the next check is one step away. */
  payPeriod: DateRange | null;
};

const initialState: SettingsState = {
  ...DEFAULT_SETTINGS,
  lastExportDate: null,
  payPeriod: null,
};

const dateSchema = v.pipe(v.string(), v.check(isCalendarDate));

const { theme, unitSystem, hardShiftRpm } = settingsSchema.entries;

/** Each stored setting that is missing or invalid takes its default. */
export const settingsStateSchema: v.GenericSchema<unknown, SettingsState> =
  v.object({
    theme: v.fallback(theme, initialState.theme),
    unitSystem: v.fallback(unitSystem, initialState.unitSystem),
    hardShiftRpm: v.fallback(hardShiftRpm, initialState.hardShiftRpm),
    lastExportDate: v.fallback(v.nullable(dateSchema), null),
    payPeriod: v.fallback(
      v.nullable(v.object({ from: dateSchema, to: dateSchema })),
      null,
    ),
  });

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setTheme(state, action: PayloadAction<Settings['theme']>) {
      state.theme = action.payload;
    },
    /** Other slices respond by converting their fields. */
    setUnitSystem(state, action: PayloadAction<Settings['unitSystem']>) {
      state.unitSystem = action.payload;
    },
    setHardShiftRpm(state, action: PayloadAction<number>) {
      state.hardShiftRpm = action.payload;
    },
    setPayPeriod(state, action: PayloadAction<DateRange>) {
      state.payPeriod = action.payload;
    },
    setLastExportDate(state, action: PayloadAction<string>) {
      state.lastExportDate = action.payload;
    },
  },
});

export const settingsReducer = settingsSlice.reducer;
export const {
  setTheme,
  setUnitSystem,
  setHardShiftRpm,
  setPayPeriod,
  setLastExportDate,
} = settingsSlice.actions;
