import { calculateDailyRate } from '../../domain/bonus/pricing';
import type { TemplateContent } from '../../domain/bonus/template';
import type { NumberFormat } from '../../domain/numbers/numberFormat';
import { formatCount } from './formatCount';
import { createMoneyFormat } from './moneyFormat';

/** `USD · 3 stages at $100 to $200 · $200 a day` */
export function describeTemplate(
  template: TemplateContent,
  numberFormat: NumberFormat,
): string {
  const { currency, stageAmountsMinor } = template;
  const { formatShort } = createMoneyFormat(currency, numberFormat);
  const lowest = formatShort(Math.min(...stageAmountsMinor));
  const highest = formatShort(Math.max(...stageAmountsMinor));
  const amounts = lowest === highest ? lowest : `${lowest} to ${highest}`;
  return [
    currency,
    `${formatCount(stageAmountsMinor.length, 'stage')} at ${amounts}`,
    `${formatShort(calculateDailyRate(template))} a day`,
  ].join(' · ');
}
