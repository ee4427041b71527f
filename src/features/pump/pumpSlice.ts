import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { LIMITS } from '../../domain/fields/FieldDefinition';
import type { Entries } from '../../domain/fields/fieldGroup';
import {
  convertEntries,
  createEntries,
  createEntriesSchema,
} from '../../domain/fields/fieldGroup';
import type { NumericEntry } from '../../domain/fields/numericEntry';
import { createEntry } from '../../domain/fields/numericEntry';
import { DEFAULT_PUMP_PROFILE } from '../../domain/pump/builtInProfiles';
import { clampControls } from '../../domain/pump/operatingPoint';
import type { PumpProfile } from '../../domain/pump/pumpProfile';
import { PUMP_PROFILE_LIMITS } from '../../domain/pump/pumpProfile';
import { QUANTITIES } from '../../domain/units/quantities';
import { setUnitSystem } from '../../shared/state/settingsSlice';

export const PUMP_FIELDS = {
  /** The selected profile narrows these limits. */
  engineSpeed: {
    label: 'Engine speed',
    quantity: QUANTITIES.speed,
    ...PUMP_PROFILE_LIMITS.engineRpm,
  },
  treatingPressure: { label: 'Treating pressure', ...LIMITS.pressure },
  jobMaxPressure: { label: 'Job max pressure', ...LIMITS.pressure },
};

export type PumpFieldName = keyof typeof PUMP_FIELDS;

export type PumpState = {
  profileId: string;
  gearNumber: number;
  entries: Entries<PumpFieldName>;
};

export const pumpStateSchema: v.GenericSchema<PumpState> = v.object({
  profileId: v.string(),
  gearNumber: v.pipe(v.number(), v.integer(), v.minValue(1)),
  entries: createEntriesSchema(PUMP_FIELDS),
});

const initialState: PumpState = {
  profileId: DEFAULT_PUMP_PROFILE.id,
  gearNumber: 1,
  entries: createEntries(PUMP_FIELDS, 'imperial', {
    engineSpeed: DEFAULT_PUMP_PROFILE.idleRpm,
  }),
};

const pumpSlice = createSlice({
  name: 'pump',
  initialState,
  reducers: {
    /** Also brings the gear and the speed within the profile's ranges. */
    setProfile(state, { payload: profile }: PayloadAction<PumpProfile>) {
      const typedRpm = state.entries.engineSpeed.value;
      const { gearNumber, engineRpm } = clampControls({
        profile,
        gearNumber: state.gearNumber,
        engineRpm: typedRpm ?? profile.idleRpm,
      });
      state.profileId = profile.id;
      state.gearNumber = gearNumber;
      if (engineRpm !== typedRpm) {
        state.entries.engineSpeed = createEntry(engineRpm, 'rpm');
      }
    },
    setGear(state, action: PayloadAction<number>) {
      state.gearNumber = action.payload;
    },
    setPumpEntry(
      state,
      action: PayloadAction<{ name: PumpFieldName; entry: NumericEntry }>,
    ) {
      state.entries[action.payload.name] = action.payload.entry;
    },
  },
  extraReducers: builder => {
    builder.addCase(setUnitSystem, (state, { payload: unitSystem }) => {
      state.entries = convertEntries(PUMP_FIELDS, state.entries, unitSystem);
    });
  },
});

export const pumpReducer = pumpSlice.reducer;
export const { setProfile, setGear, setPumpEntry } = pumpSlice.actions;
