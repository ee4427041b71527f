import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { DayLog } from '../../../domain/bonus/dayLog';
import { formatMonth } from '../../../domain/dates/dateLabels';
import { buildMonthGrid } from '../../../domain/dates/monthGrid';
import { Panel } from '../../../shared/components/Panel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { SPACING } from '../../../shared/theme/metrics';
import { CalendarDay } from './CalendarDay';
import type { Paging } from './Pager';
import { Pager } from './Pager';

type Props = {
  month: string;
  today: string;
  dayLogs: DayLog[];
  paging: Paging;
  onSelectDate: (date: string) => void;
};

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const SWIPE_ACTIVATION_DISTANCE = 24;
const SWIPE_DISTANCE = 56;

export function CalendarPanel({
  month,
  today,
  dayLogs,
  paging,
  onSelectDate,
}: Props): ReactElement {
  const swipe = usePanGesture({
    testID: 'month swipe',
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    // A vertical drag is left to the scroll view.
    failOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX }) => {
      if (translationX > SWIPE_DISTANCE && paging.hasPrevious) {
        paging.step(-1);
      } else if (translationX < -SWIPE_DISTANCE && paging.hasNext) {
        paging.step(1);
      }
    },
  });

  return (
    <Panel>
      <View style={styles.heading}>
        <Pager label={formatMonth(month)} noun="month" {...paging} />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View style={styles.grid}>
          <View aria-hidden style={styles.week}>
            {WEEKDAY_INITIALS.map((initial, index) => (
              <ThemedText
                key={index}
                variant="small"
                color="secondaryText"
                style={[styles.cell, styles.centered]}
              >
                {initial}
              </ThemedText>
            ))}
          </View>
          {buildMonthGrid(month).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((date, dayIndex) => (
                <View key={dayIndex} style={styles.cell}>
                  {date && (
                    <CalendarDay
                      date={date}
                      today={today}
                      dayLog={dayLogs.find(dayLog => dayLog.date === date)}
                      onPress={() => onSelectDate(date)}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
      <ThemedText
        variant="caption"
        color="secondaryText"
        style={styles.centered}
      >
        Stages per day. Tap a day to log or edit it.
      </ThemedText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm - 2 },
  grid: { gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1 },
  centered: { textAlign: 'center' },
});
