import * as v from 'valibot';

export const HARD_SHIFT_RPM_RANGE = { min: 500, max: 2500, step: 50 } as const;

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'dark', 'light']),
  unitSystem: v.picklist(['imperial', 'metric']),
  hardShiftRpm: v.pipe(
    v.number(),
    v.minValue(HARD_SHIFT_RPM_RANGE.min),
    v.maxValue(HARD_SHIFT_RPM_RANGE.max),
    v.multipleOf(HARD_SHIFT_RPM_RANGE.step),
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  unitSystem: 'imperial',
  hardShiftRpm: 1500,
};
