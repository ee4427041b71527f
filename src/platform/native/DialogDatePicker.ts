import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toCalendarDate, toLocalNoon } from '../../domain/dates/calendarDate';
import type { DatePickerProps } from '../AppServices';

/**
 * The Android dialog, opened once per mount. The library's own component
 * reopens it whenever a callback's identity changes.
 */
export function DialogDatePicker({
  date,
  maximumDate,
  onPick,
  onCancel,
}: DatePickerProps): null {
  const handlePick = useEffectEvent(onPick);
  const handleCancel = useEffectEvent(onCancel);
  const getInitialDates = useEffectEvent(() => ({
    value: toLocalNoon(date),
    maximumDate: toLocalNoon(maximumDate),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode: 'date',
      onValueChange: (_event, value) => handlePick(toCalendarDate(value)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
