import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { calculateProgress } from '../../../core/domain/budget/category-progress';
import { listCountedCategories } from '../../../core/domain/budget/get-budget-month';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import { calculateActualSavings } from '../../../core/domain/budget/unassigned-amount';
import { VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import { sumAmounts } from '../../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useSetting } from '../../../hooks/runtime/use-setting';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { ProgressBar } from '../../../ui/elements/progress-bar';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { getUnassignedAmount, listOptionalAmounts, type LabeledAmount } from '../shared/labeled-amounts';
import { useSpentDifferences } from '../shared/use-spent-differences';

/** In characters. A longer headline in the large type would wrap the totals onto further lines. */
const MAX_LARGE_HEADLINE_LENGTH = 10;
const MAX_LARGE_HEADLINE_LENGTH_WITH_NOTE = 8;

/** To Budget in an envelope budget. In a tracking budget, budgeted against spent, and the savings. */
export function BudgetSummary({ view, onPress }: { view: BudgetView; onPress: () => void }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [viewOptions] = useSetting(VIEW_OPTIONS);
  const { formatAmount, describeAmount, isHidden } = useMoneyFormatter();
  const isTracking = view.budgetType === 'tracking';
  const { budgeted, balance } = view.expenseTotals;
  const carried = sumAmounts(listCountedCategories(view).expenseCategories, (category) => category.carried);
  const expenses = { budgeted, spent: view.displayedSpent, carried, isIncome: false, isBudgetable: true };

  const headline = isTracking ? { label: t('Left to Spend'), amount: balance } : getUnassignedAmount(t, view);
  const totals = listOptionalAmounts(t, expenses, viewOptions);
  const savings = isTracking
    ? [getUnassignedAmount(t, view), { label: t('Actual Savings'), amount: calculateActualSavings(view) }]
    : [];
  const spentDifferences = useSpentDifferences(view);
  const isCompact = viewOptions.layout === 'compact';
  // Only the Clean view has room for one difference. The month summary, which a press opens, lists all of them.
  const spentNote = viewOptions.showsSpent && !isCompact ? spentDifferences[0] : undefined;
  const maxLargeLength = spentNote === undefined ? MAX_LARGE_HEADLINE_LENGTH : MAX_LARGE_HEADLINE_LENGTH_WITH_NOTE;
  const isHeadlineLarge = !isCompact && formatAmount(headline.amount, { showSymbol: true }).length <= maxLargeLength;
  const details = [...totals, ...savings].map(({ label, amount }) => `${label} ${describeAmount(amount)}`);

  return (
    <Touchable
      aria-label={[headline.label, describeAmount(headline.amount), ...details].join(', ')}
      aria-valuetext={spentNote}
      onPress={onPress}
      style={[styles.summary, isCompact && styles.compactSummary]}
    >
      <View style={styles.line}>
        <View style={styles.amounts}>
          <View style={styles.headline}>
            <Text variant="caption" color="textSecondary" style={styles.emphasis}>
              {headline.label}
            </Text>
            <AmountText
              amount={headline.amount}
              variant={isHeadlineLarge ? 'display' : 'title'}
              color={headline.amount < 0 ? 'negative' : 'positive'}
              showSymbol
            />
          </View>
          <AmountTable amounts={totals} note={spentNote} />
        </View>
        <Icon source={ICONS.chevronForward} size={16} />
      </View>
      {isTracking && (
        <>
          <ProgressBar
            fraction={isHidden ? 0 : calculateProgress(expenses, false)}
            color={balance < 0 ? 'negative' : 'positive'}
          />
          <AmountTable amounts={savings} />
        </>
      )}
    </Touchable>
  );
}

function AmountTable({ amounts, note }: { amounts: LabeledAmount[]; note?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {amounts.map(({ label, amount }, index) => (
        <View key={index} style={styles.tableRow}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <AmountText amount={amount} variant="caption" style={styles.emphasis} />
        </View>
      ))}
      {note !== undefined && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  summary: {
    gap: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  compactSummary: { paddingVertical: SPACING.xs / 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  amounts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  headline: { flexGrow: 1, maxWidth: '100%' },
  table: { maxWidth: '100%' },
  tableRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  emphasis: { fontWeight: '600' },
}));
