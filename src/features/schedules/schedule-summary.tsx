import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountWithLabel } from '../../components/amounts/amount-with-label';
import { RecurringPaymentsCard } from '../../components/transactions/recurring-payments-card';
import { getScheduleTotals } from '../../core/planning/calendar/get-schedule-totals';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { Text } from '../../ui/elements/text';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const MIN_COLUMN_WIDTH = 140;

/** The totals of the repeating schedules, and the recurring payments that they lack. */
export function ScheduleSummary(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { formatAmount } = useMoneyFormatter();
  const totals = useBudgetScan(getScheduleTotals, useToday()).data;
  const columns = totals && [
    { key: 'bills', label: t('Bills a month'), ...totals.bills },
    { key: 'income', label: t('Income a month'), ...totals.income },
  ];
  return (
    <View style={styles.summary}>
      {columns && (
        <Section>
          <View style={styles.totals}>
            {columns.map(({ key, label, monthly, yearly }) => (
              <View key={key} style={styles.column}>
                <AmountWithLabel label={label} amount={monthly} variant="title" />
                <Text variant="caption" color="textSecondary">
                  {t('{{amount}} a year', { amount: formatAmount(yearly, { showSymbol: true }) })}
                </Text>
              </View>
            ))}
          </View>
        </Section>
      )}
      <RecurringPaymentsCard />
    </View>
  );
}

const useStyles = createStyles(() => ({
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  column: { flexGrow: 1, minWidth: MIN_COLUMN_WIDTH },
}));
