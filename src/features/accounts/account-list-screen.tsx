import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ADD_BUTTON_CLEARANCE, AddTransactionButton } from '../../components/add-transaction-button';
import { AmountText } from '../../components/amount-text';
import { SyncBanner } from '../../components/sync-banner';
import { calculateAccountsTotal, listAccounts, type Account } from '../../core/accounts/list-accounts';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';

export function AccountListScreen(): ReactElement {
  const router = useRouter();
  const accounts = useBudgetQuery(listAccounts);
  const openAccounts = accounts.filter((account) => !account.isClosed);
  return (
    <>
      <SyncBanner />
      <ScrollScreen bottomClearance={ADD_BUTTON_CLEARANCE}>
        <Section>
          <ListRow
            title="All Accounts"
            value={<AmountText amount={calculateAccountsTotal(accounts)} variant="headline" showSymbol />}
            onPress={() => router.push('/accounts/all')}
          />
        </Section>
        <AccountSection title="On Budget" accounts={openAccounts.filter((account) => !account.isOffBudget)} />
        <AccountSection title="Off Budget" accounts={openAccounts.filter((account) => account.isOffBudget)} />
        <AccountSection title="Closed" accounts={accounts.filter((account) => account.isClosed)} />
      </ScrollScreen>
      <AddTransactionButton />
    </>
  );
}

function AccountSection({ title, accounts }: { title: string; accounts: Account[] }): ReactElement | null {
  const router = useRouter();
  if (accounts.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      trailing={
        <AmountText amount={calculateAccountsTotal(accounts)} variant="secondary" color="textSecondary" showSymbol />
      }
    >
      {accounts.map(({ id, name, balance }) => (
        <ListRow
          key={id}
          title={name}
          value={<AmountText amount={balance} />}
          onPress={() => router.push({ pathname: '/accounts/[accountId]', params: { accountId: id } })}
        />
      ))}
    </Section>
  );
}
