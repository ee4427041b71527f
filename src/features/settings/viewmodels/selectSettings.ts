import type { RootState } from '../../../app/store';
import type { Settings } from '../../../domain/settings';

/** The settings that an export carries. */
export function selectSettings({ settings }: RootState): Settings {
  const { theme, unitSystem, hardShiftRpm } = settings;
  return { theme, unitSystem, hardShiftRpm };
}
