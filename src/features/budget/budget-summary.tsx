import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amount-text';
import type { BudgetMonth } from '../../core/budget/get-budget-month';
import { negateAmount } from '../../core/money/amount';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { createStyles } from '../../ui/create-styles';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';

export function BudgetSummary({
  budgetMonth: { envelope, expenseTotals },
}: {
  budgetMonth: BudgetMonth;
}): ReactElement {
  const styles = useStyles();
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const title = envelope === null ? 'Left to Spend' : 'To Budget';
  const amount = envelope?.toBudget ?? expenseTotals.balance;
  const spent = negateAmount(expenseTotals.spent);
  return (
    <View
      accessible
      aria-label={`${title}, ${describeAmount(amount)}, ${describeAmount(spent)} spent of ${describeAmount(expenseTotals.budgeted)}`}
      style={styles.card}
    >
      <Text variant="secondary" color="textSecondary">
        {title}
      </Text>
      <AmountText amount={amount} variant="display" color={amount < 0 ? 'negative' : 'positive'} showSymbol />
      <Text variant="caption" color="textSecondary">
        Budgeted {formatAmount(expenseTotals.budgeted)} · Spent {formatAmount(spent)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
