import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import type { IncomeAndSpending } from '../../core/reports/calculate-income-report';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/elements/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { ReportAmountLink } from './figure-link';

export function IncomeMonthRow({ month, income, spending, net }: IncomeAndSpending & { month: Month }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  const monthText = formatMonth(t, month);
  const cells = [
    { title: t('Income'), label: t('Income in {{month}}', { month: monthText }), reportAmount: income },
    { title: t('Spending'), label: t('Spending in {{month}}', { month: monthText }), reportAmount: spending },
  ];
  return (
    <>
      <ListRow
        title={monthText}
        value={<AmountText amount={net} color={net > 0 ? 'positive' : 'text'} showPlusSign />}
      />
      <View style={[styles.cells, !isLargeText && styles.inlineCells]}>
        {cells.map(({ title, label, reportAmount }, index) => (
          <ReportAmountLink
            key={index}
            reportAmount={reportAmount}
            title={title}
            aria-label={`${label}, ${describeAmount(reportAmount.amount)}`}
            style={[styles.cell, !isLargeText && styles.inlineCell]}
          >
            <Text variant="caption" color="textSecondary">
              {title}
            </Text>
            <AmountText amount={reportAmount.amount} variant="secondary" />
          </ReportAmountLink>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  inlineCells: { flexDirection: 'row' },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card - SPACING.sm,
    backgroundColor: colors.background,
  },
  inlineCell: { flex: 1 },
}));
