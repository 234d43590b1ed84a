import type { ReactElement } from 'react';
import { formatMonthCount } from '../../core/foundation/dates/format-month-count';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { useTranslator } from '../../ui/use-translator';

/** A report opens on the months that its card on the overview shows. */
export const DEFAULT_NET_WORTH_MONTH_COUNT = 12;
export const DEFAULT_INCOME_MONTH_COUNT = 6;

/** Null means all months. */
type MonthCount = number | null;

interface MonthCountControlProps {
  monthCounts: MonthCount[];
  selectedCount: MonthCount;
  onSelect: (monthCount: MonthCount) => void;
}

export function MonthCountControl({ monthCounts, selectedCount, onSelect }: MonthCountControlProps): ReactElement {
  const t = useTranslator();
  return (
    <SegmentedControl
      label={t('Period')}
      options={monthCounts.map((count) => ({
        id: String(count),
        title: count === null ? t('All') : formatMonthCount(t, count),
      }))}
      selectedId={String(selectedCount)}
      onSelect={(id) => onSelect(monthCounts.find((count) => String(count) === id) ?? null)}
    />
  );
}
