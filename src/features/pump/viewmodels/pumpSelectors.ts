import type { RootState } from '../../../app/store';
import type { FieldDefinition } from '../../../domain/fields/FieldDefinition';
import type { FieldReading } from '../../../domain/fields/numericEntry';
import { readEntry } from '../../../domain/fields/numericEntry';
import type { OperatingPoint } from '../../../domain/pump/operatingPoint';
import type {
  GaugeStatus,
  PressureLimit,
} from '../../../domain/pump/pressureLimit';
import {
  findGoverningLimit,
  getGaugeStatus,
} from '../../../domain/pump/pressureLimit';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { PUMP_FIELDS } from '../pumpSlice';

// Each part of the Pump tab selects only what it shows, so that dragging the
// slider re-renders only the parts that depend on engine speed.

export function getEngineSpeedField({
  idleRpm,
  maxEngineRpm,
}: PumpProfile): FieldDefinition {
  return { ...PUMP_FIELDS.engineSpeed, min: idleRpm, max: maxEngineRpm };
}

export function selectGearNumber(
  { pump }: RootState,
  profile: PumpProfile,
): number {
  return Math.min(pump.gearNumber, profile.gears.length);
}

/** Null while the engine speed is missing or outside the profile's range. */
export function selectOperatingPoint(
  state: RootState,
  profile: PumpProfile,
): OperatingPoint | null {
  const engineRpm = readEntry(
    getEngineSpeedField(profile),
    state.pump.entries.engineSpeed,
  ).value;
  return engineRpm === null
    ? null
    : { profile, gearNumber: selectGearNumber(state, profile), engineRpm };
}

export function selectTreatingPressure({ pump }: RootState): number | null {
  return readEntry(PUMP_FIELDS.treatingPressure, pump.entries.treatingPressure)
    .value;
}

export function selectJobMaximum({ pump }: RootState): FieldReading {
  return readEntry(PUMP_FIELDS.jobMaxPressure, pump.entries.jobMaxPressure);
}

/** Null while the engine speed or the job maximum is invalid. */
export function selectPressureLimit(
  state: RootState,
  profile: PumpProfile,
): PressureLimit | null {
  const point = selectOperatingPoint(state, profile);
  const jobMaximum = selectJobMaximum(state);
  return point && jobMaximum.status !== 'invalid'
    ? findGoverningLimit({ ...point, jobMaxPressurePsi: jobMaximum.value })
    : null;
}

export function selectGaugeStatus(
  state: RootState,
  profile: PumpProfile,
): GaugeStatus | null {
  const limit = selectPressureLimit(state, profile);
  const pressurePsi = selectTreatingPressure(state);
  return limit && pressurePsi !== null
    ? getGaugeStatus({ pressurePsi, limitPsi: limit.limitPsi })
    : null;
}
