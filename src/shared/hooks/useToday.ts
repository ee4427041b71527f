import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { useServices } from '../services/useServices';

type Today = {
  /** For rendering. It follows midnight, focus and a return to the app. */
  today: string;
  /** For actions: reads the clock now. */
  readToday(): string;
};

const REFRESH_INTERVAL_MS = 60_000;

export function useToday(): Today {
  const { getNow } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(getNow()));

  const readToday = useCallback(() => {
    const date = toCalendarDate(getNow());
    setToday(date);
    return date;
  }, [getNow]);

  useFocusEffect(
    useCallback(() => {
      readToday();
      const timer = setInterval(readToday, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', readToday);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [readToday]),
  );

  return { today, readToday };
}
