import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { Month } from '../../core/foundation/dates/month';
import type { TemplatePlan } from '../../core/planning/templates/plan-templates';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

export function PlanSummary({ plan, month }: { plan: TemplatePlan; month: Month }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const { availableFundsBefore, availableFundsAfter, skippedCategoryCount } = plan;
  const isEnvelopeBudget = useBudgetMonth(month).budgetType === 'envelope';
  const title = isEnvelopeBudget ? t('To Budget after applying') : t('Projected savings after applying');
  const label = t('{{title}}, {{amountAfter}}, now {{amountBefore}}', {
    title,
    amountAfter: describeAmount(availableFundsAfter),
    amountBefore: describeAmount(availableFundsBefore),
  });
  const skippedText = t('{{count}} categories already budgeted', {
    count: skippedCategoryCount,
    defaultValue_one: '{{count}} category already budgeted',
  });
  const appendSkippedText = (text: string): string => (skippedCategoryCount === 0 ? text : `${text} · ${skippedText}`);
  return (
    <View accessible aria-label={appendSkippedText(label)} style={styles.card}>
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
        {appendSkippedText(t('Now {{amount}}', { amount: formatAmount(availableFundsBefore, { showSymbol: true }) }))}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
