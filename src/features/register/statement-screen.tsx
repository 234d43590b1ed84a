import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountWithLabel } from '../../components/amounts/amount-with-label';
import { formatDate } from '../../core/foundation/dates/format-date';
import { findStatementActivity } from '../../core/planning/credit-cards/find-statement-activity';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { EmptyState } from '../../ui/feedback/empty-state';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { TransactionList } from './transaction-list';

/** Shows the transactions of one credit card statement. */
export function StatementScreen({ accountId, month }: { accountId: string; month: string }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const activity = useBudgetQuery(findStatementActivity, accountId, month);
  if (activity === null) {
    return <EmptyState title={t('Statement not found')} message={t('Go back and open it from the card.')} />;
  }
  return (
    <>
      <Stack.Screen
        options={{ title: t('Statement of {{date}}', { date: formatDate(t, activity.closeDate, dateFormat) }) }}
      />
      <TransactionList
        items={activity.items}
        error={null}
        header={
          <View style={styles.header}>
            <AmountWithLabel label={t('Charges')} amount={activity.chargeTotal} variant="title" />
            <AmountWithLabel
              label={t('Payments and refunds')}
              amount={activity.creditTotal}
              variant="title"
              color="positive"
            />
          </View>
        }
        emptyState={<EmptyState title={t('No transactions in this cycle')} />}
        showsAccount={false}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
}));
