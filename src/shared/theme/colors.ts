export const LIGHT_COLORS = {
  background: '#f8fafc',
  surface: '#ffffff',
  inputSurface: '#f1f5f9',
  border: '#e2e8f0',
  /** Unfilled part of a slider, bar, gauge or switch. */
  track: '#d5dde8',
  scrim: 'rgba(15, 23, 42, 0.55)',
  text: '#0f172a',
  secondaryText: '#556378',
  accentFill: '#2563eb',
  accentText: '#1d4ed8',
  accentTint: '#dbeafe',
  successFill: '#059669',
  successText: '#047857',
  successTint: '#ecfdf5',
  warningFill: '#d97706',
  warningText: '#b45309',
  warningTint: '#fffbeb',
  dangerFill: '#dc2626',
  dangerText: '#b91c1c',
  dangerTint: '#fef2f2',
  sand: '#d97706',
  secondSeries: '#93b4f5',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#0b1020',
  surface: '#141a2b',
  inputSurface: '#1c2338',
  border: '#283049',
  track: '#2c3552',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#f8fafc',
  secondaryText: '#9aa3bf',
  accentFill: '#3563f0',
  accentText: '#8fb0ff',
  accentTint: '#22326a',
  successFill: '#4ade80',
  successText: '#4ade80',
  successTint: '#10291f',
  warningFill: '#fbbf24',
  warningText: '#fbbf24',
  warningTint: '#2b2410',
  dangerFill: '#f05252',
  dangerText: '#fca5a5',
  dangerTint: '#33161c',
  sand: '#f59e0b',
  secondSeries: '#2f4585',
};

/** The header and solid fills look the same in both themes. */
export const FIXED_COLORS = {
  headerGradient: ['#0f1e35', '#1a2e4a', '#1e3a5f'],
  headerText: '#f8fafc',
  headerSecondaryText: '#b4c2d8',
  headerUnit: '#9cc0ff',
  headerSurface: 'rgba(255, 255, 255, 0.07)',
  headerBorder: 'rgba(255, 255, 255, 0.12)',
  headerInset: 'rgba(0, 0, 0, 0.2)',
  onFill: '#ffffff',
  solidSuccess: '#4ade80',
  solidWarning: '#fbbf24',
  /** Text on `solidSuccess` and `solidWarning`. */
  onBrightFill: '#0f172a',
  solidDanger: '#b91c1c',
} as const;
