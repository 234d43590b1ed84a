import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ReminderSection } from '../../components/accounts/reminder-section';
import { StatementRow } from '../../components/accounts/statement-row';
import { AmountText } from '../../components/amounts/amount-text';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate, formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth } from '../../core/foundation/dates/month';
import { isCreditCard } from '../../core/planning/credit-cards/card-details';
import { findCardSummary } from '../../core/planning/credit-cards/find-card-summary';
import type { Statement } from '../../core/planning/credit-cards/list-statements';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { BillingCycleSection } from './billing-cycle-section';
import { LatestStatementCard } from './latest-statement-card';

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

interface StatementHistoryProps {
  accountId: string;
  /** Newest first. */
  statements: Statement[];
  today: CalendarDate;
}

/** Leaves out the empty statements from before the card's first use. */
function StatementHistory({ accountId, statements, today }: StatementHistoryProps): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const shownStatements = statements.slice(0, statements.findLastIndex(({ owedAmount }) => owedAmount !== 0) + 1);
  return shownStatements.length === 0 ? null : (
    <Section
      title={t('Statements')}
      footer={t('Each is the account’s balance on its statement day. Your bank’s figure can differ.')}
    >
      {shownStatements.map((statement) => {
        const { startDate, closeDate, owedAmount } = statement;
        return (
          <StatementRow
            key={closeDate}
            statement={statement}
            title={formatMonth(t, getMonth(closeDate))}
            subtitle={t('{{startDate}} to {{endDate}}', {
              startDate: formatDate(t, startDate, dateFormat, 'shortMonthDay'),
              endDate: formatDate(t, closeDate, dateFormat, 'shortMonthDay'),
            })}
            owedAmount={owedAmount}
            today={today}
            onPress={() =>
              router.navigate({ pathname: '/statement', params: { accountId, month: getMonth(closeDate) } })
            }
          />
        );
      })}
    </Section>
  );
}
