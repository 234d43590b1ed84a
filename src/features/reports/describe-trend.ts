import { formatPercent } from '../../components/charts/format-percent';
import type { Amount } from '../../core/foundation/money/amount';
import type { Translator } from '../../core/foundation/i18n/translator';

/** Describes `current` as a percentage above or below `previous`. Returns null unless `previous` is positive. */
export function describeTrend(
  t: Translator,
  current: Amount,
  previous: Amount,
): { text: string; label: string } | null {
  if (previous <= 0) {
    return null;
  }
  if (current === previous) {
    return { text: t('Same'), label: t('unchanged') };
  }
  const percent = formatPercent((Math.abs(current - previous) / previous) * 100);
  return current > previous
    ? { text: `↑ ${percent}`, label: t('up {{percent}}', { percent }) }
    : { text: `↓ ${percent}`, label: t('down {{percent}}', { percent }) };
}
