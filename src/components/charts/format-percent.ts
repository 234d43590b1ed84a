const MAX_PERCENT = 999;

export function formatPercent(percent: number): string {
  if (percent > MAX_PERCENT) {
    return `>${MAX_PERCENT}%`;
  }
  return percent < 1 ? '<1%' : `${Math.round(percent)}%`;
}
