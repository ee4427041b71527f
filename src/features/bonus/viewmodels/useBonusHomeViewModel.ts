import { useCallback, useState } from 'react';
import type { DayLog } from '../../../domain/bonus/dayLog';
import type { MonthTotals } from '../../../domain/bonus/totals';
import { calculateTotalPay, sumDayLogs } from '../../../domain/bonus/totals';
import {
  addCalendarMonths,
  getMonth,
  getYear,
} from '../../../domain/dates/calendarDate';
import { formatMonth } from '../../../domain/dates/dateLabels';
import { formatCount } from '../../../shared/formatting/formatCount';
import type { MoneyFormat } from '../../../shared/formatting/moneyFormat';
import { createMoneyFormat } from '../../../shared/formatting/moneyFormat';
import { useNumberFormat } from '../../../shared/formatting/useNumberFormat';
import { useToday } from '../../../shared/hooks/useToday';
import type { Summary } from '../../../shared/layout/Summary';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import type { RepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import type { Paging } from '../components/Pager';
import type { BonusHomeData } from './readBonusHome';
import { readBonusHome } from './readBonusHome';

type Earnings = {
  summary: Summary;
  today: string;
  month: string;
  currency: string;
  /** The currencies logged in the year shown. */
  currencies: string[];
  setCurrency(currency: string): void;
  money: MoneyFormat;
  /** Of the year and currency shown. */
  monthTotals: MonthTotals[];
  dayLogs: DayLog[];
  yearPaging: Paging;
  monthPaging: Paging;
};

type BonusHomeViewModel = {
  query: RepositoryQuery<BonusHomeData>;
  /** Null while loading, and until the first template exists. */
  earnings: Earnings | null;
  logToday(): void;
};

function summarizeMonth(
  { month, dayLogs }: BonusHomeData,
  monthTotals: MonthTotals[],
  currency: string,
  money: MoneyFormat,
  today: string,
): Summary {
  const totals = sumDayLogs(dayLogs, currency);
  const year = getYear(month);
  const isThisYear = year === getYear(today);
  const yearPayMinor = monthTotals.reduce(
    (sum, monthTotal) => sum + calculateTotalPay(monthTotal),
    0,
  );
  return {
    main: money.createFigure(
      `${formatMonth(month, isThisYear ? 'name' : 'nameAndYear')} · ${formatCount(totals.stageCount, 'stage').replace(' ', '\u00a0')}`,
      calculateTotalPay(totals),
    ),
    details: [
      money.createShortFigure('Bonus', totals.bonusMinor),
      money.createShortFigure('Day pay', totals.dayPayMinor),
      money.createShortFigure(
        `${year} ${isThisYear ? 'so far' : 'total'}`,
        yearPayMinor,
      ),
    ],
  };
}

export function useBonusHomeViewModel(): BonusHomeViewModel {
  const navigation = useStackNavigation();
  const numberFormat = useNumberFormat();
  const { today, readToday } = useToday();
  // Null follows the calendar and the most recently logged currency.
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const [selectedCurrency, setCurrency] = useState<string | null>(null);
  const currentMonth = getMonth(today);
  const month = selectedMonth ?? currentMonth;
  const query = useRepositoryQuery(
    useCallback(repository => readBonusHome(repository, month), [month]),
  );

  function stepMonths(monthCount: number): void {
    const nextMonth = addCalendarMonths(month, monthCount);
    setSelectedMonth(nextMonth < currentMonth ? nextMonth : null);
  }

  function createEarnings(
    data: BonusHomeData,
    defaultCurrency: string,
  ): Earnings {
    const currencies = [
      ...new Set(data.monthTotals.map(totals => totals.currency)),
    ].sort();
    const currency =
      currencies.find(code => code === selectedCurrency) ?? defaultCurrency;
    const money = createMoneyFormat(currency, numberFormat);
    const monthTotals = data.monthTotals.filter(
      totals => totals.currency === currency,
    );
    // Last year stays in reach without logs, for catching up in January.
    const firstYear = Math.min(
      getYear(data.firstLoggedDate ?? today),
      getYear(today) - 1,
    );

    return {
      summary: summarizeMonth(data, monthTotals, currency, money, today),
      today,
      month: data.month,
      currency,
      currencies,
      setCurrency,
      money,
      monthTotals,
      dayLogs: data.dayLogs,
      yearPaging: {
        hasPrevious: getYear(month) > firstYear,
        hasNext: getYear(month) < getYear(today),
        step: direction => stepMonths(direction * 12),
      },
      monthPaging: {
        hasPrevious: month > `${firstYear}-01`,
        hasNext: month < currentMonth,
        step: stepMonths,
      },
    };
  }

  const { data } = query;
  return {
    query,
    earnings: data?.defaultCurrency
      ? createEarnings(data, data.defaultCurrency)
      : null,
    logToday() {
      setSelectedMonth(null);
      setCurrency(null);
      navigation.navigate('DayEditor', { date: readToday(), mode: 'new' });
    },
  };
}
