import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { SyncBanner } from '../../components/status/sync-banner';
import {
  listFilteredTransactions,
  type TransactionListFilter,
} from '../../core/domain/registers/list-filtered-transactions';
import { formatDate, type DateFormat } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { DateRange } from '../../core/storage/database/scan-transactions';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useSelection } from '../../hooks/input/use-selection';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { SelectionBar } from './selection-bar';
import { TransactionList } from './transaction-list';

/** Shows the transactions that match `filter`, with their total. */
export function FilteredTransactionsScreen({ filter }: { filter: TransactionListFilter }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const selection = useSelection();
  const { data, error } = useBudgetScan(listFilteredTransactions, filter);
  const rangeText = formatDateRange(t, filter, useDisplayPreferences().dateFormat);
  const header = data?.items.length ? (
    <View accessible style={styles.header}>
      <AmountText amount={data.total} variant="display" showSymbol />
      <Text variant="secondary" color="textSecondary">
        {[
          t('{{count}} transactions', { count: data.items.length, defaultValue_one: '{{count}} transaction' }),
          rangeText,
        ].join(' · ')}
      </Text>
    </View>
  ) : null;

  return (
    <>
      <SyncBanner />
      <TransactionList
        items={data?.items}
        error={error}
        header={header}
        emptyState={<EmptyState title={t('No transactions')} message={rangeText} />}
        showsAccount
        selection={selection}
      />
      {selection.selectedIds !== null && <SelectionBar selection={selection} selectableItems={data?.items} />}
    </>
  );
}

function formatDateRange(t: Translator, { startDate, endDate }: DateRange, dateFormat: DateFormat): string {
  if (startDate === undefined) {
    return endDate === undefined ? t('All time') : t('Until {{date}}', { date: formatDate(t, endDate, dateFormat) });
  }
  const startText = formatDate(t, startDate, dateFormat);
  return endDate === undefined
    ? t('Since {{date}}', { date: startText })
    : `${startText} – ${formatDate(t, endDate, dateFormat)}`;
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
