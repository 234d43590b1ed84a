import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TransactionRow } from '../../../components/transactions/transaction-row';
import { getDisplayNames } from '../../../core/domain/accounts/get-display-names';
import { listCategoryTransactions } from '../../../core/domain/budget/category-activity';
import type { Category } from '../../../core/domain/categories/list-category-groups';
import { formatDate, formatMonth } from '../../../core/foundation/dates/format-date';
import type { Month } from '../../../core/foundation/dates/month';
import { createMonthPeriod } from '../../../core/reports/period';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { Text } from '../../../ui/elements/text';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';

const MAX_ROW_COUNT = 8;

/** The month's newest transactions. The full list is a register. */
export function CategoryTransactions({ month, category }: { month: Month; category: Category }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const names = useBudgetQuery(getDisplayNames);
  const transactions = useBudgetQuery(listCategoryTransactions, {
    categoryId: category.id,
    month,
    limit: MAX_ROW_COUNT + 1,
  });

  function openRegister(): void {
    const dates = createMonthPeriod(month);
    router.navigate({ pathname: '/transactions', params: { title: category.name, categoryId: category.id, ...dates } });
  }

  return (
    <Section title={t('Transactions')}>
      {transactions.length === 0 && (
        <ListRow
          title={t('No transactions in {{month}}', { month: formatMonth(t, month, 'month') })}
          titleColor="textSecondary"
        />
      )}
      {transactions.slice(0, MAX_ROW_COUNT).map((transaction) => (
        <View key={transaction.id} style={styles.row}>
          <View accessible aria-label={formatDate(t, transaction.date, dateFormat, 'monthDay')} style={styles.date}>
            <Text variant="headline">{Number(transaction.date.slice(-2))}</Text>
            <Text variant="caption" color="textSecondary">
              {formatMonth(t, month, 'shortMonth')}
            </Text>
          </View>
          <View style={styles.transaction}>
            <TransactionRow
              transaction={transaction}
              names={names}
              showsAccount
              onPress={() =>
                router.navigate({
                  pathname: '/edit-transaction',
                  params: { transactionId: transaction.parentId ?? transaction.id },
                })
              }
            />
          </View>
        </View>
      ))}
      {transactions.length > MAX_ROW_COUNT && (
        <ListRow title={t('Show All')} titleColor="accent" onPress={openRegister} />
      )}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  date: { minWidth: 28, alignItems: 'center' },
  transaction: { flex: 1 },
}));
