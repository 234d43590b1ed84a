import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amount-text';
import { SyncBanner } from '../../components/sync-banner';
import type { DateRange } from '../../core/database/scan-transactions';
import { formatDate, type DateFormat } from '../../core/dates/format-date';
import { formatCount } from '../../core/encoding/format-count';
import {
  listFilteredTransactions,
  type TransactionListFilter,
} from '../../core/transactions/list-filtered-transactions';
import { useBudgetScan } from '../../hooks/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useSelection } from '../../hooks/use-selection';
import { createStyles } from '../../ui/create-styles';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { SelectionBar } from './selection-bar';
import { TransactionList } from './transaction-list';

/** The transactions behind a figure on another screen, with their total. */
export function FilteredTransactionsScreen({ filter }: { filter: TransactionListFilter }): ReactElement {
  const styles = useStyles();
  const selection = useSelection();
  const { data, error } = useBudgetScan(listFilteredTransactions, filter);
  const rangeText = formatDateRange(filter, useDisplayPreferences().dateFormat);
  const header = data?.entries.length ? (
    <View accessible style={styles.header}>
      <AmountText amount={data.total} variant="display" showSymbol />
      <Text variant="secondary" color="textSecondary">
        {`${formatCount(data.entries.length, 'transaction')} · ${rangeText}`}
      </Text>
    </View>
  ) : null;

  return (
    <>
      <SyncBanner />
      <TransactionList
        entries={data?.entries}
        error={error}
        header={header}
        emptyState={<EmptyState title="No transactions" message={rangeText} />}
        showsAccount
        selection={selection}
      />
      {selection.selectedIds !== null && <SelectionBar selection={selection} selectableEntries={data?.entries} />}
    </>
  );
}

function formatDateRange({ startDate, endDate }: DateRange, dateFormat: DateFormat): string {
  if (startDate === undefined) {
    return endDate === undefined ? 'All time' : `Until ${formatDate(endDate, dateFormat)}`;
  }
  const startText = formatDate(startDate, dateFormat);
  return endDate === undefined ? `Since ${startText}` : `${startText} – ${formatDate(endDate, dateFormat)}`;
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
