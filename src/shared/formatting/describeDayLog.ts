import type { DayLog } from '../../domain/bonus/dayLog';
import { calculateTotalPay } from '../../domain/bonus/totals';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { formatFigure } from './Figure';
import { formatCount } from './formatCount';
import { createMoneyFormat } from './moneyFormat';

/** `5 stages`, or `2 stages, not worked` */
export function describeWork({ stageCount, isWorkedDay }: DayLog): string {
  return formatCount(stageCount, 'stage') + (isWorkedDay ? '' : ', not worked');
}

/** `5 stages · $1,050.00 USD` */
export function describeDayLog(
  dayLog: DayLog,
  numberFormat: NumberFormat,
): string {
  const money = createMoneyFormat(dayLog.currency, numberFormat);
  const total = money.createFigure('Total', calculateTotalPay(dayLog));
  return `${describeWork(dayLog)} · ${formatFigure(total)}`;
}
