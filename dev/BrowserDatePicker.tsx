import type { ReactElement } from 'react';
import { isCalendarDate } from '../src/domain/dates/calendarDate';
import type { DatePickerProps } from '../src/platform/AppServices';
import { RADIUS, SPACING } from '../src/shared/theme/metrics';
import { THEMES } from '../src/shared/theme/theme';
import { FONTS } from '../src/shared/theme/typography';

export function BrowserDatePicker({
  date,
  maximumDate,
  colorScheme,
  onPick,
}: DatePickerProps): ReactElement {
  const { colors } = THEMES[colorScheme];
  return (
    <input
      type="date"
      aria-label="Pick a date"
      defaultValue={date}
      max={maximumDate}
      onChange={({ target: { value } }) => {
        if (isCalendarDate(value) && value <= maximumDate) {
          onPick(value);
        }
      }}
      style={{
        colorScheme,
        padding: SPACING.lg,
        border: `1.5px solid ${colors.border}`,
        borderRadius: RADIUS.input,
        background: colors.inputSurface,
        color: colors.text,
        font: `20px ${FONTS.semiBold}`,
      }}
    />
  );
}
