import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { toCalendarDate, toLocalNoon } from '../../domain/dates/calendarDate';
import type { DatePickerProps } from '../AppServices';

/**
 * The iOS calendar. It calls `onPick` on every change of date, including one
 * made with its month and year wheel. Its container handles cancellation.
 */
export function InlineDatePicker({
  date,
  maximumDate,
  colorScheme,
  onPick,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(date)}
      maximumDate={toLocalNoon(maximumDate)}
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onPick(toCalendarDate(value))}
    />
  );
}
