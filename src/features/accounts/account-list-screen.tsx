import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFutureAmountNote } from '../../components/accounts/use-future-amount-note';
import { AmountText } from '../../components/amounts/amount-text';
import { SyncBanner } from '../../components/status/sync-banner';
import { ADD_BUTTON_CLEARANCE, AddTransactionButton } from '../../components/transactions/add-transaction-button';
import { PendingImportsCard } from '../../components/transactions/pending-imports-card';
import { groupAccounts } from '../../core/domain/accounts/group-accounts';
import { calculateAccountsTotal, listAccounts, type Account } from '../../core/domain/accounts/list-accounts';
import { listDebts } from '../../core/domain/debts/list-debts';
import { listRepaymentOffers } from '../../core/domain/debts/repayment-offers';
import { sumAmounts } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useToday } from '../../hooks/runtime/use-today';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useDetailLink } from '../../ui/navigation/use-detail-link';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AccountCard } from './account-card';
import { AccountKindsCard } from './account-kinds-card';
import { AccountSectionView } from './account-section-view';
import { BankSyncCard } from './bank-sync-card';

export function AccountListScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const refresh = useSyncRefresh();
  const accounts = useBudgetQuery(listAccounts);
  const sections = groupAccounts(accounts, useAccountGroups() ?? []);
  const closedAccounts = accounts.filter((account) => account.isClosed);
  const [areClosedAccountsShown, setAreClosedAccountsShown] = useState(false);
  return (
    <>
      <SyncBanner />
      <ScrollScreen bottomClearance={ADD_BUTTON_CLEARANCE} refresh={refresh}>
        {accounts.length === 0 ? (
          <EmptyState
            title={t('No accounts yet')}
            message={t('Add the account that you spend from, with today’s balance.')}
            action={{ label: t('Add Account'), onPress: () => router.navigate('/edit-account') }}
          />
        ) : (
          <TotalsCard accounts={accounts} />
        )}
        <AccountKindsCard />
        <BankSyncCard />
        <PendingImportsCard />
        {sections.map((section) => (
          <AccountSectionView key={section.id} section={section} />
        ))}
        {closedAccounts.length > 0 && (
          <AccountCard
            accounts={closedAccounts}
            header={{
              title: t('Closed ({{accountCount}})', { accountCount: closedAccounts.length }),
              isExpanded: areClosedAccountsShown,
              onToggle: () => setAreClosedAccountsShown(!areClosedAccountsShown),
            }}
          />
        )}
      </ScrollScreen>
      {accounts.length > closedAccounts.length && <AddTransactionButton />}
    </>
  );
}

/** Shows the money that the budget can use, above the links to All Accounts and, while there are debts, Owed to Me. */
function TotalsCard({ accounts }: { accounts: Account[] }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const debts = useBudgetQuery(listDebts);
  const hasRepaymentOffer = useBudgetQuery(listRepaymentOffers, useToday()).length > 0;
  const allAccountsLink = useDetailLink('/accounts/all');
  const onBudgetAccounts = accounts.filter(({ isOffBudget, isClosed }) => !isOffBudget && !isClosed);
  const futureAmountNote = useFutureAmountNote(onBudgetAccounts);
  return (
    <Section>
      <View accessible style={{ padding: SPACING.lg }}>
        <Text variant="secondary" color="textSecondary">
          {t('On Budget')}
        </Text>
        <AmountText amount={calculateAccountsTotal(onBudgetAccounts)} variant="display" showSymbol />
        {futureAmountNote !== undefined && (
          <Text variant="caption" color="textSecondary">
            {futureAmountNote}
          </Text>
        )}
      </View>
      <ListRow
        title={t('All Accounts')}
        value={<AmountText amount={calculateAccountsTotal(accounts)} color="textSecondary" showSymbol />}
        {...allAccountsLink}
      />
      {debts.length > 0 && (
        <ListRow
          title={t('Owed to Me')}
          subtitle={hasRepaymentOffer ? t('A deposit may be a repayment') : undefined}
          value={<AmountText amount={sumAmounts(debts, ({ balance }) => balance)} color="textSecondary" showSymbol />}
          onPress={() => router.navigate('/owed-to-me')}
        />
      )}
    </Section>
  );
}
