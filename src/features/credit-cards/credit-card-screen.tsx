import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { ReminderSection } from '../../components/accounts/reminder-section';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { isCreditCard } from '../../core/planning/credit-cards/card-details';
import { findCardSummary } from '../../core/planning/credit-cards/find-card-summary';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { BillingCycleSection } from './billing-cycle-section';
import { LatestStatementCard } from './latest-statement-card';
import { StatementHistory } from './statement-history';

export function CreditCardScreen({ accountId }: { accountId: string }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const account = useBudgetQuery(listAccounts).find(({ id, isClosed }) => id === accountId && !isClosed);
  const isCard = useBudgetQuery(isCreditCard, account);
  const summary = useBudgetQuery(findCardSummary, accountId, today);
  const latestStatement = summary?.statements[0];

  if (account === undefined) {
    return <EmptyState title="Card not found" message="It was closed, or belongs to another budget." />;
  }
  if (!isCard) {
    return (
      <EmptyState
        title="Not a credit card"
        message={`To see statements, change the type of ${account.name}.`}
        action={{
          label: 'Edit Account',
          onPress: () => router.navigate({ pathname: '/edit-account', params: { accountId } }),
        }}
      />
    );
  }
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: account.name }} />
      {latestStatement ? (
        <LatestStatementCard account={account} statement={latestStatement} today={today} />
      ) : (
        <EmptyState
          title="Set up statements"
          message="Choose both days from a recent statement to see what’s left to pay, and by when."
        />
      )}
      {summary && (
        <Section>
          <ListRow
            title="Current Balance"
            value={<AmountText amount={account.balance} color="textSecondary" showSymbol />}
          />
          <ListRow title="Next Statement" value={formatShortDate(summary.openCycle.closeDate, today, dateFormat)} />
        </Section>
      )}
      <BillingCycleSection accountId={accountId} summary={summary} />
      {summary && <ReminderSection itemId={accountId} />}
      {summary && <StatementHistory accountId={accountId} statements={summary.statements} today={today} />}
    </ScrollScreen>
  );
}
