import type { Translator } from '../i18n/translator';

/** Returns `monthCount` as a duration, such as "8 months", "2 years" or "3 years 1 month". */
export function formatMonthCount(t: Translator, monthCount: number): string {
  const years = t('{{count}} years', { count: Math.floor(monthCount / 12), defaultValue_one: '{{count}} year' });
  const months = t('{{count}} months', { count: monthCount % 12, defaultValue_one: '{{count}} month' });
  if (monthCount < 12) {
    return months;
  }
  return monthCount % 12 === 0 ? years : t('{{years}} {{months}}', { years, months });
}
