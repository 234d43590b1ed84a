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
import { FigureLink } from './figure-link';

export function IncomeMonthRow({ month, income, spending, net }: IncomeAndSpending & { month: Month }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  const monthText = formatMonth(month);
  const cells = [
    { title: 'Income', figure: income },
    { title: 'Spending', figure: spending },
  ];
  return (
    <>
      <ListRow
        title={monthText}
        value={<AmountText amount={net} color={net > 0 ? 'positive' : 'text'} showPlusSign />}
      />
      <View style={[styles.cells, !isLargeText && styles.inlineCells]}>
        {cells.map(({ title, figure }) => (
          <FigureLink
            key={title}
            figure={figure}
            title={title}
            aria-label={`${title} in ${monthText}, ${describeAmount(figure.amount)}`}
            style={[styles.cell, !isLargeText && styles.inlineCell]}
          >
            <Text variant="caption" color="textSecondary">
              {title}
            </Text>
            <AmountText amount={figure.amount} variant="secondary" />
          </FigureLink>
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
