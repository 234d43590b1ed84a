import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { Amount } from '../../core/foundation/money/amount';
import type { SpendingRow } from '../../core/reports/calculate-spending-report';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { describeTrend } from './describe-trend';
import { ReportAmountLink } from './cards/report-amount-link';

/** The mean width of a digit or separator in the secondary type. */
const CHARACTER_WIDTH = 8;
const MIN_CHARACTER_COUNT = 6;
/** A longer amount leaves no room for a name beside it. */
const MAX_INLINE_CHARACTER_COUNT = 9;

interface SpendingRowViewProps extends SpendingColumns {
  row: SpendingRow;
  barColor: string;
}

/** Renders two buttons: the amount of the period, and that of the previous period. */
export function SpendingRowView({
  row: { name, current, previous },
  barColor,
  maxAmount,
  previousColumnWidth,
  hasLongAmounts,
}: SpendingRowViewProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const trend = isHidden ? null : describeTrend(t, current.amount, previous.amount);
  const barPercent = isHidden || current.amount <= 0 ? 0 : Math.ceil((current.amount / maxAmount) * 100);
  return (
    <View style={!isLargeText && styles.columns}>
      <ReportAmountLink
        reportAmount={current}
        title={name}
        aria-label={[name, describeAmount(current.amount), ...(trend ? [trend.label] : [])].join(', ')}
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
          <Text variant="caption" color="textSecondary" style={styles.trend}>
            {trend?.text}
          </Text>
        </View>
      </ReportAmountLink>
      <ReportAmountLink
        reportAmount={previous}
        title={name}
        aria-label={t('{{name}} in the previous period, {{amount}}', { name, amount: describeAmount(previous.amount) })}
        style={isLargeText ? styles.stackedPrevious : [styles.previous, { minWidth: previousColumnWidth }]}
      >
        {isLargeText && (
          <Text variant="caption" color="textSecondary">
            {t('Previous')}
          </Text>
        )}
        <AmountText amount={previous.amount} variant="secondary" color="textSecondary" />
      </ReportAmountLink>
    </View>
  );
}

interface SpendingColumns {
  /** The amount of a full bar. */
  maxAmount: Amount;
  previousColumnWidth: number;
  hasLongAmounts: boolean;
}

/** Returns the dimensions that all `rows` share, so that their columns and bars align. */
export function useSpendingColumns(rows: SpendingRow[]): SpendingColumns {
  const { fontScale } = useWindowDimensions();
  const { formatAmount } = useMoneyFormatter();
  const currentAmounts = rows.map((row) => row.current.amount);
  const previousAmounts = rows.map((row) => row.previous.amount);

  function countCharacters(amounts: Amount[]): number {
    const extremes = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
    return Math.max(MIN_CHARACTER_COUNT, ...extremes.map((amount) => formatAmount(amount).length));
  }

  return {
    maxAmount: Math.max(0, ...currentAmounts),
    previousColumnWidth: countCharacters(previousAmounts) * CHARACTER_WIDTH * fontScale + 2 * SPACING.lg,
    hasLongAmounts: countCharacters(currentAmounts) > MAX_INLINE_CHARACTER_COUNT,
  };
}

const useStyles = createStyles(() => ({
  columns: { flexDirection: 'row' },
  flexible: { flex: 1 },
  current: { minHeight: MIN_TOUCH_SIZE, paddingStart: SPACING.lg, paddingVertical: SPACING.sm },
  stackedCurrent: { paddingEnd: SPACING.lg },
  line: { minHeight: 18, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  name: { flexShrink: 1 },
  bar: { height: 6, borderRadius: RADIUS.pill },
  trend: { minWidth: 60, textAlign: 'right' },
  previous: { alignItems: 'flex-end', paddingEnd: SPACING.lg, paddingTop: SPACING.sm + 2 },
  stackedPrevious: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
}));
