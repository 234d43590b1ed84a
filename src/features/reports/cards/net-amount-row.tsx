import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import type { Amount } from '../../../core/foundation/money/amount';
import type { LinkedAmount } from '../../../core/reports/report-amount';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Text } from '../../../ui/elements/text';
import { ListRow } from '../../../ui/lists/list-row';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { ReportAmountLink } from './report-amount-link';

interface NetAmountRowProps {
  /** The period, such as a month. */
  title: string;
  net: Amount;
  parts: { title: string; reportAmount: LinkedAmount }[];
}

/** Renders the net amount of a period above its `parts`, each of which opens its transactions. */
export function NetAmountRow({ title, net, parts }: NetAmountRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  return (
    <>
      <ListRow title={title} value={<AmountText amount={net} color={net > 0 ? 'positive' : 'text'} showPlusSign />} />
      <View style={[styles.cells, !isLargeText && styles.inlineCells]}>
        {parts.map((part, index) => (
          <ReportAmountLink
            key={index}
            {...part}
            aria-label={`${part.title}, ${title}, ${describeAmount(part.reportAmount.amount)}`}
            style={[styles.cell, !isLargeText && styles.inlineCell]}
          >
            <Text variant="caption" color="textSecondary">
              {part.title}
            </Text>
            <AmountText amount={part.reportAmount.amount} variant="secondary" />
          </ReportAmountLink>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  inlineCells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card - SPACING.sm,
    backgroundColor: colors.background,
  },
  inlineCell: { flexGrow: 1, flexBasis: '40%' },
}));
