import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { Month } from '../../core/foundation/dates/month';
import { formatCount } from '../../core/foundation/i18n/format-count';
import type { TemplatePlan } from '../../core/planning/templates/plan-templates';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';

export function PlanSummary({ plan, month }: { plan: TemplatePlan; month: Month }): ReactElement {
  const styles = useStyles();
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const { availableFundsBefore, availableFundsAfter, skippedCategoryCount } = plan;
  const fundsName = useBudgetMonth(month).budgetType === 'envelope' ? 'To Budget' : 'Projected savings';
  const title = `${fundsName} after applying`;
  const skippedText =
    skippedCategoryCount === 0
      ? ''
      : ` · ${formatCount(skippedCategoryCount, 'category', 'categories')} already budgeted`;
  return (
    <View
      accessible
      aria-label={`${title}, ${describeAmount(availableFundsAfter)}, now ${describeAmount(availableFundsBefore)}${skippedText}`}
      style={styles.card}
    >
      <Text variant="secondary" color="textSecondary">
        {title}
      </Text>
      <AmountText
        amount={availableFundsAfter}
        variant="display"
        color={availableFundsAfter < 0 ? 'negative' : 'positive'}
        showSymbol
      />
      <Text variant="caption" color="textSecondary">
        Now {formatAmount(availableFundsBefore, { showSymbol: true })}
        {skippedText}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
