import type { ReactElement } from 'react';
import type { DayLog } from '../../../domain/bonus/dayLog';
import { getDayOfMonth } from '../../../domain/dates/calendarDate';
import { formatDate } from '../../../domain/dates/dateLabels';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TouchTarget } from '../../../shared/components/TouchTarget';
import { describeWork } from '../../../shared/formatting/describeDayLog';
import { RADIUS } from '../../../shared/theme/metrics';
import { createStyleHook } from '../../../shared/theme/theme';

type Props = {
  date: string;
  today: string;
  dayLog: DayLog | undefined;
  onPress: () => void;
};

export function CalendarDay({
  date,
  today,
  dayLog,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const isDayOff = dayLog?.isWorkedDay === false && dayLog.stageCount === 0;
  const label = [
    formatDate(date, 'spoken'),
    ...(date === today ? ['today'] : []),
    dayLog ? describeWork(dayLog) : 'not logged',
  ].join(', ');

  return (
    <TouchTarget
      aria-label={label}
      // A log can lie in the future after a flight west across midnight.
      disabled={date > today && !dayLog}
      onPress={onPress}
      style={[
        styles.day,
        dayLog && (dayLog.isWorkedDay ? styles.worked : styles.notWorked),
        date === today && styles.today,
      ]}
    >
      <ThemedText
        variant="small"
        color={dayLog?.isWorkedDay ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={1.3}
      >
        {getDayOfMonth(date)}
      </ThemedText>
      {dayLog && (
        <ThemedText
          variant={isDayOff ? 'label' : 'button'}
          color={dayLog.isWorkedDay ? 'accentText' : 'secondaryText'}
          maxFontSizeMultiplier={1.3}
        >
          {isDayOff ? 'Off' : dayLog.stageCount}
        </ThemedText>
      )}
    </TouchTarget>
  );
}

const useStyles = createStyleHook(colors => ({
  day: {
    flexGrow: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.chip,
  },
  worked: { backgroundColor: colors.accentTint },
  notWorked: { backgroundColor: colors.inputSurface },
  today: { borderColor: colors.accentFill },
}));
