import type { Amount } from '../../core/foundation/money/amount';

const MAX_PERCENT = 999;

/** Returns null when `previous` is not positive, because a percentage of it would mean nothing. */
export function describeChange(current: Amount, previous: Amount): { text: string; label: string } | null {
  if (previous <= 0) {
    return null;
  }
  if (current === previous) {
    return { text: 'Same', label: 'unchanged' };
  }
  const percentText = formatPercent((Math.abs(current - previous) / previous) * 100);
  return current > previous
    ? { text: `↑ ${percentText}`, label: `up ${percentText}` }
    : { text: `↓ ${percentText}`, label: `down ${percentText}` };
}

export function formatPercent(percent: number): string {
  if (percent > MAX_PERCENT) {
    return `>${MAX_PERCENT}%`;
  }
  return percent < 1 ? '<1%' : `${Math.round(percent)}%`;
}
