import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { CategoryImpact } from '../../core/domain/budget/measure-category-impact';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';

/** More rows would not fit above the toast on a small phone. */
const MAX_ROW_COUNT = 8;
const MAX_LARGE_TEXT_ROW_COUNT = 2;

/** The old and new balance of each category that a save affected. */
export function ImpactPopup({
  impacts,
  currentMonth,
}: {
  impacts: CategoryImpact[];
  currentMonth: Month;
}): ReactElement {
  const styles = useStyles();
  const maxRowCount = useIsLargeText() ? MAX_LARGE_TEXT_ROW_COUNT : MAX_ROW_COUNT;
  return (
    <View style={styles.popup}>
      {impacts.slice(0, maxRowCount).map((impact) => (
        <ImpactRow key={impact.month + impact.categoryId} impact={impact} showsMonth={impact.month !== currentMonth} />
      ))}
      {impacts.length > maxRowCount && (
        <Text variant="caption" color="textSecondary">{`and ${impacts.length - maxRowCount} more`}</Text>
      )}
    </View>
  );
}

function ImpactRow({ impact, showsMonth }: { impact: CategoryImpact; showsMonth: boolean }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  const { name, month, isIncome, oldAmount, newAmount } = impact;
  const title = `${name}${isIncome ? ' received' : ''}${showsMonth ? ` in ${formatMonth(month, 'MMM yyyy')}` : ''}`;
  return (
    <View
      accessible
      aria-label={`${title}, from ${describeAmount(oldAmount)} to ${describeAmount(newAmount)}`}
      style={!isLargeText && styles.row}
    >
      <Text variant="headline" numberOfLines={1} style={!isLargeText && styles.title}>
        {title}
      </Text>
      <View style={[styles.row, isLargeText && styles.wrappingRow]}>
        <AmountText amount={oldAmount} variant="secondary" color="textSecondary" />
        <Icon source={ICONS.arrowForward} size={14} />
        <AmountText amount={newAmount} variant="headline" color={newAmount < 0 ? 'negative' : 'positive'} />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  popup: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap' },
  title: { flex: 1 },
}));
