import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { SpendingRow } from '../../core/reports/calculate-spending-report';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { describeChange } from './describe-change';
import { FigureLink } from './figure-link';
import type { SpendingColumns } from './use-spending-columns';

interface SpendingRowViewProps extends SpendingColumns {
  row: SpendingRow;
  barColor: string;
}

/** Two buttons: the amount of the period, and that of the previous period. */
export function SpendingRowView({
  row: { name, current, previous },
  barColor,
  maxAmount,
  previousColumnWidth,
  hasLongAmounts,
}: SpendingRowViewProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const change = isHidden ? null : describeChange(current.amount, previous.amount);
  const barPercent = isHidden || current.amount <= 0 ? 0 : Math.ceil((current.amount / maxAmount) * 100);
  return (
    <View style={!isLargeText && styles.columns}>
      <FigureLink
        figure={current}
        title={name}
        aria-label={[name, describeAmount(current.amount), ...(change ? [change.label] : [])].join(', ')}
        style={[styles.current, isLargeText ? styles.stackedCurrent : styles.flexible]}
      >
        <View style={!isLargeText && !hasLongAmounts && styles.line}>
          <Text numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <AmountText amount={current.amount} />
        </View>
        <View style={styles.line}>
          <View style={styles.flexible}>
            <View style={[styles.bar, { width: `${barPercent}%`, backgroundColor: barColor }]} />
          </View>
          <Text variant="caption" color="textSecondary" style={styles.change}>
            {change?.text}
          </Text>
        </View>
      </FigureLink>
      <FigureLink
        figure={previous}
        title={name}
        aria-label={`${name} in the previous period, ${describeAmount(previous.amount)}`}
        style={isLargeText ? styles.stackedPrevious : [styles.previous, { minWidth: previousColumnWidth }]}
      >
        {isLargeText && (
          <Text variant="caption" color="textSecondary">
            Previous
          </Text>
        )}
        <AmountText amount={previous.amount} variant="secondary" color="textSecondary" />
      </FigureLink>
    </View>
  );
}

const useStyles = createStyles(() => ({
  columns: { flexDirection: 'row' },
  flexible: { flex: 1 },
  current: { minHeight: MIN_TOUCH_SIZE, paddingStart: SPACING.lg, paddingVertical: SPACING.sm },
  stackedCurrent: { paddingEnd: SPACING.lg },
  line: { minHeight: 18, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  name: { flexShrink: 1 },
  bar: { height: 6, borderRadius: RADIUS.pill },
  change: { minWidth: 60, textAlign: 'right' },
  previous: { alignItems: 'flex-end', paddingEnd: SPACING.lg, paddingTop: SPACING.sm + 2 },
  stackedPrevious: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
}));
