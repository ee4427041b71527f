import type { Settings } from '../../domain/settings';

export const THEME_LABELS: Record<Settings['theme'], string> = {
  system: 'System',
  dark: 'Dark',
  light: 'Light',
};

export const UNIT_SYSTEM_LABELS: Record<Settings['unitSystem'], string> = {
  imperial: 'Imperial',
  metric: 'Metric',
};
