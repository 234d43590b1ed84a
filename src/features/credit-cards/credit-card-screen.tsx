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
import { useTranslator } from '../../ui/use-translator';
import { BillingCycleSection } from './billing-cycle-section';
import { LatestStatementCard } from './latest-statement-card';
import { StatementHistory } from './statement-history';

export function CreditCardScreen({ accountId }: { accountId: string }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const account = useBudgetQuery(listAccounts).find(({ id, isClosed }) => id === accountId && !isClosed);
  const isCard = useBudgetQuery(isCreditCard, account);
  const summary = useBudgetQuery(findCardSummary, accountId, today);
  const latestStatement = summary?.statements[0];

  if (account === undefined) {
    return <EmptyState title={t('Card not found')} message={t('It was closed, or belongs to another budget.')} />;
  }
  if (!isCard) {
    return (
      <EmptyState
        title={t('Not a credit card')}
        message={t('To see statements, change the type of {{name}}.', { name: account.name })}
        action={{
          label: t('Edit Account'),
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
          title={t('Set up statements')}
          message={t('Choose both days from a recent statement to see what’s left to pay, and by when.')}
        />
      )}
      {summary && (
        <Section>
          <ListRow
            title={t('Current Balance')}
            value={<AmountText amount={account.balance} color="textSecondary" showSymbol />}
          />
          <ListRow
            title={t('Next Statement')}
            value={formatShortDate(t, summary.openCycle.closeDate, today, dateFormat)}
          />
        </Section>
      )}
      <BillingCycleSection accountId={accountId} summary={summary} />
      {summary && <ReminderSection itemId={accountId} />}
      {summary && <StatementHistory accountId={accountId} statements={summary.statements} today={today} />}
    </ScrollScreen>
  );
}
