import type { FieldLimits } from '../../../domain/fields/FieldDefinition';
import { PUMP_PROFILE_LIMITS } from '../../../domain/pump/pumpProfile';
import { QUANTITIES } from '../../../domain/units/quantities';

const { diameter, force, power, pressure, speed, unitless } = QUANTITIES;

const RATIO: FieldLimits = { quantity: unitless, ...PUMP_PROFILE_LIMITS.ratio };
const PRESSURE: FieldLimits = {
  quantity: pressure,
  ...PUMP_PROFILE_LIMITS.pressurePsi,
};
const ENGINE_SPEED: FieldLimits = {
  quantity: speed,
  ...PUMP_PROFILE_LIMITS.engineRpm,
  maxDecimalCount: 0,
};

/** Named as in `PumpProfile`. */
export const PROFILE_FIELDS = {
  plungerDiameterIn: {
    label: 'Plunger diameter',
    quantity: diameter,
    ...PUMP_PROFILE_LIMITS.plungerDiameterIn,
  },
  strokeIn: {
    label: 'Stroke',
    quantity: diameter,
    ...PUMP_PROFILE_LIMITS.strokeIn,
  },
  plungerCount: {
    label: 'Plungers',
    quantity: unitless,
    ...PUMP_PROFILE_LIMITS.plungerCount,
    maxDecimalCount: 0,
  },
  gearboxRatio: { label: 'Gearbox ratio', ...RATIO },
  maxHhp: {
    label: 'Max power',
    quantity: power,
    ...PUMP_PROFILE_LIMITS.maxHhp,
  },
  ironRatingPsi: { label: 'Iron rating', ...PRESSURE },
  rodLoadLbf: {
    label: 'Rod load',
    quantity: force,
    ...PUMP_PROFILE_LIMITS.rodLoadLbf,
  },
  idleRpm: { label: 'Idle speed', ...ENGINE_SPEED },
  maxEngineRpm: { label: 'Max speed', ...ENGINE_SPEED },
};

/** Named as in `PumpGear`. */
export const GEAR_FIELDS = {
  ratio: { label: 'Ratio', ...RATIO },
  lockupRpm: { label: 'Lockup', ...ENGINE_SPEED },
  maxPressurePsi: { label: 'Limit', ...PRESSURE },
};

export type ProfileFieldName = keyof typeof PROFILE_FIELDS;
export type GearFieldName = keyof typeof GEAR_FIELDS;
