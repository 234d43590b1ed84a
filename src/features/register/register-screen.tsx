import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ADD_BUTTON_CLEARANCE, AddTransactionButton } from '../../components/add-transaction-button';
import { AmountText } from '../../components/amount-text';
import { SyncBanner } from '../../components/sync-banner';
import { TransactionRow } from '../../components/transaction-row';
import { getDisplayNames } from '../../core/accounts/get-display-names';
import { calculateAccountsTotal, listAccounts } from '../../core/accounts/list-accounts';
import { formatRelativeDate } from '../../core/dates/format-date';
import { listRegisterTransactions } from '../../core/transactions/list-register-transactions';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useToday } from '../../hooks/use-today';
import { createStyles } from '../../ui/create-styles';
import { EmptyState } from '../../ui/empty-state';
import { ListHeading } from '../../ui/list-heading';
import { Separator } from '../../ui/separator';
import { SPACING } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';

const PAGE_SIZE = 100;

/** `accountId` is null for All Accounts. */
export function RegisterScreen({ accountId }: { accountId: string | null }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = useBudgetQuery(listRegisterTransactions, accountId, limit);
  const names = useBudgetQuery(getDisplayNames);
  const accounts = useBudgetQuery(listAccounts);
  const account = accounts.find(({ id }) => id === accountId);
  const balance = accountId === null ? calculateAccountsTotal(accounts) : (account?.balance ?? 0);

  return (
    <>
      <Stack.Screen options={{ title: accountId === null ? 'All Accounts' : (account?.name ?? 'Deleted Account') }} />
      <SyncBanner />
      <VirtualList
        data={entries}
        keyExtractor={(entry) => entry.transaction.id}
        onEndReached={() => setLimit(entries.length + PAGE_SIZE)}
        bottomClearance={ADD_BUTTON_CLEARANCE}
        ListHeaderComponent={<AmountText amount={balance} variant="display" showSymbol style={styles.balance} />}
        ListEmptyComponent={<EmptyState title="No transactions yet" message="Tap + to add the first one." />}
        renderItem={({ item: { transaction }, index }) => (
          <>
            {transaction.date === entries[index - 1]?.transaction.date ? (
              <Separator />
            ) : (
              <ListHeading title={formatRelativeDate(transaction.date, today, dateFormat)} />
            )}
            <TransactionRow transaction={transaction} names={names} showsAccount={accountId === null} />
          </>
        )}
      />
      <AddTransactionButton accountId={account?.id} />
    </>
  );
}

const useStyles = createStyles(() => ({ balance: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } }));
