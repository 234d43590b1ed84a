import { useState, type ReactElement } from 'react';
import { SyncBanner } from '../../components/status/sync-banner';
import { getMonth } from '../../core/foundation/dates/month';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { calculateSpendingReport } from '../../core/reports/calculate-spending-report';
import { createMonthPeriod } from '../../core/reports/period';
import { OPTIONAL_FIELDS, type OptionalField } from '../../core/domain/registers/list-filtered-transactions';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { useChartPalette } from '../../ui/theme/chart-palette';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { useTranslator } from '../../ui/use-translator';
import { sortByName } from './cards/sort-by-name';
import { PeriodSwitcher } from './period-switcher';
import { ReportList } from './cards/report-list';
import { SpendingRowView, useSpendingColumns } from './spending-row-view';
import { SpendingSummary } from './spending-summary';

const FIELD_TITLES: Record<OptionalField, LazyText> = {
  category: (t) => t('Category'),
  group: (t) => t('Group'),
  payee: (t) => t('Payee'),
  tag: (t) => t('Tag'),
};

export function SpendingScreen(): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const getColor = useChartPalette();
  const { isHidden } = useMoneyFormatter();
  const [period, setPeriod] = useState(() => createMonthPeriod(getMonth(today)));
  const [field, setField] = useState<OptionalField>('category');
  const { data: report, error } = useBudgetScan(calculateSpendingReport, t, { field, period, today });
  const rows = report?.rows ?? [];
  const columns = useSpendingColumns(rows);
  const fieldOptions = OPTIONAL_FIELDS.map((id) => ({ id, title: FIELD_TITLES[id](t) }));
  return (
    <>
      <SyncBanner />
      <ReportList
        rows={isHidden ? sortByName(rows) : rows}
        error={error}
        getRowKey={({ id }) => id}
        renderRow={(row, index) => <SpendingRowView row={row} barColor={getColor(index)} {...columns} />}
        headings={[FIELD_TITLES[report?.field ?? field](t), t('Previous')]}
        footer={
          report?.field === 'tag'
            ? t(
                'On-budget accounts only. Refunds reduce spending. A transaction with several tags counts under each of them.',
              )
            : t('On-budget accounts only. Refunds reduce spending.')
        }
      >
        <PeriodSwitcher period={period} onChange={setPeriod} />
        <SegmentedControl label={t('Spending by')} options={fieldOptions} selectedId={field} onSelect={setField} />
        {report &&
          (rows.length > 0 ? (
            <SpendingSummary report={report} period={period} />
          ) : (
            <EmptyState title={t('No spending')} message={t('Choose another period, or add a transaction.')} />
          ))}
      </ReportList>
    </>
  );
}
