import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StatementRow } from '../../components/accounts/statement-row';
import type { Statement } from '../../core/planning/credit-cards/list-statements';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate, formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth } from '../../core/foundation/dates/month';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

interface StatementHistoryProps {
  accountId: string;
  /** Newest first. */
  statements: Statement[];
  today: CalendarDate;
}

/** Leaves out the empty statements from before the card's first use. */
export function StatementHistory({ accountId, statements, today }: StatementHistoryProps): ReactElement | null {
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
