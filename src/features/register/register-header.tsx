import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountProjectionRow } from '../../components/accounts/account-projection-row';
import { useFutureAmountNote } from '../../components/accounts/use-future-amount-note';
import { AmountText } from '../../components/amounts/amount-text';
import { AmountWithLabel } from '../../components/amounts/amount-with-label';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { calculateAccountsTotal, listAccounts, type Account } from '../../core/domain/accounts/list-accounts';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import { isCreditCard } from '../../core/planning/credit-cards/card-details';
import { findCardSummary } from '../../core/planning/credit-cards/find-card-summary';
import type { Statement } from '../../core/planning/credit-cards/list-statements';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { Chip } from '../../ui/controls/chip';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { UpcomingSection } from './upcoming-section';

/** Shows the balances and upcoming transactions of `account`, or of all accounts when it is undefined. */
export function RegisterHeader({ account }: { account: Account | undefined }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const accounts = useBudgetQuery(listAccounts);
  const futureAmountNote = useFutureAmountNote(account ? [account] : accounts.filter(({ isClosed }) => !isClosed));
  const isCard = useBudgetQuery(isCreditCard, account);
  return (
    <>
      <View style={styles.header}>
        <AmountText amount={account?.balance ?? calculateAccountsTotal(accounts)} variant="display" showSymbol />
        {futureAmountNote !== undefined && (
          <Text variant="caption" color="textSecondary">
            {futureAmountNote}
          </Text>
        )}
        {account && (
          <View style={styles.details}>
            <AmountWithLabel label={t('Cleared')} amount={account.clearedBalance} />
            <AmountWithLabel label={t('Uncleared')} amount={account.balance - account.clearedBalance} />
            <View style={styles.action}>
              <Chip
                label={t('Reconcile')}
                onPress={() => router.navigate({ pathname: '/reconcile', params: { accountId: account.id } })}
              />
            </View>
          </View>
        )}
        {account && isCard && <CardStatementLink accountId={account.id} />}
        {account && (
          <Section>
            <AccountProjectionRow accountId={account.id} />
          </Section>
        )}
      </View>
      <UpcomingSection accountId={account?.id ?? null} />
    </>
  );
}

function CardStatementLink({ accountId }: { accountId: string }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const statement = useBudgetQuery(findCardSummary, accountId, today, 1)?.statements[0];
  return (
    <Section>
      <ListRow
        title={t('Statement')}
        subtitle={describeStatement(t, statement, today, dateFormat)}
        icon={ICONS.creditCard}
        value={
          statement?.remainingAmount ? (
            <AmountText
              amount={statement.remainingAmount}
              color={statement.status === 'overdue' ? 'negative' : 'text'}
              showSymbol
            />
          ) : null
        }
        onPress={() => router.navigate({ pathname: '/credit-card', params: { accountId } })}
      />
    </Section>
  );
}

function describeStatement(
  t: Translator,
  statement: Statement | undefined,
  today: CalendarDate,
  dateFormat: DateFormat,
): string {
  if (statement === undefined) {
    return t('Set up due dates and reminders');
  }
  if (statement.remainingAmount === 0) {
    return t('Nothing left to pay');
  }
  const date = formatShortDate(t, statement.dueDate, today, dateFormat);
  return statement.status === 'overdue' ? t('Was due {{date}}', { date }) : t('Due {{date}}', { date });
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  action: { flexGrow: 1, alignItems: 'flex-end' },
}));
