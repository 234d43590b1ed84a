import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LabelledAmount } from '../../components/amounts/labelled-amount';
import { findStatementActivity } from '../../core/planning/credit-cards/find-statement-activity';
import { formatDate } from '../../core/foundation/dates/format-date';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { createStyles } from '../../ui/theme/create-styles';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SPACING } from '../../ui/theme/theme';
import { TransactionList } from './transaction-list';

/** The transactions of one credit card statement. */
export function StatementScreen({ accountId, month }: { accountId: string; month: string }): ReactElement {
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const activity = useBudgetQuery(findStatementActivity, accountId, month);
  if (activity === null) {
    return <EmptyState title="Statement not found" message="Go back and open it from the card." />;
  }
  return (
    <>
      <Stack.Screen options={{ title: `Statement of ${formatDate(activity.closeDate, dateFormat)}` }} />
      <TransactionList
        entries={activity.entries}
        error={null}
        header={
          <View style={styles.header}>
            <LabelledAmount label="Charges" amount={activity.chargeTotal} variant="title" />
            <LabelledAmount
              label="Payments and refunds"
              amount={activity.creditTotal}
              variant="title"
              color="positive"
            />
          </View>
        }
        emptyState={<EmptyState title="No transactions in this cycle" />}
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
