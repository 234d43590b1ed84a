import { formatCount } from '../i18n/format-count';

/** Such as "8 months", "2 years" or "3 years 1 month". */
export function formatMonthCount(monthCount: number): string {
  const yearsText = formatCount(Math.floor(monthCount / 12), 'year');
  const monthsText = formatCount(monthCount % 12, 'month');
  if (monthCount < 12) {
    return monthsText;
  }
  return monthCount % 12 === 0 ? yearsText : `${yearsText} ${monthsText}`;
}
