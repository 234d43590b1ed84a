import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { SyncBanner } from '../../components/status/sync-banner';
import type { DateRange } from '../../core/storage/database/scan-transactions';
import { formatDate, type DateFormat } from '../../core/foundation/dates/format-date';
import { formatCount } from '../../core/foundation/i18n/format-count';
import {
  listFilteredTransactions,
  type TransactionListFilter,
} from '../../core/domain/transactions/list-filtered-transactions';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useSelection } from '../../hooks/input/use-selection';
import { createStyles } from '../../ui/theme/create-styles';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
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
