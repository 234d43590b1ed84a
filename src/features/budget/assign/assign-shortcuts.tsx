import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { listAmountSuggestions, type AmountSuggestion } from '../../../core/domain/budget/list-amount-suggestions';
import { getMonth, type Month } from '../../../core/foundation/dates/month';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import type { Amount } from '../../../core/foundation/money/amount';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useToday } from '../../../hooks/runtime/use-today';
import { Chip } from '../../../ui/controls/chip';
import { ICONS } from '../../../ui/elements/icons';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import type { BudgetRowActions } from '../list/budget-rows';
import { BUDGET_ICONS } from '../shared/budget-icons';

const SUGGESTION_LABELS: Record<AmountSuggestion['kind'], LazyText> = {
  goal: (t) => t('Goal'),
  lastMonth: (t) => t('Last Month'),
  threeMonthAverage: (t) => t('Average'),
};

interface AssignShortcutsProps {
  month: Month;
  category: CategoryView;
  actions: BudgetRowActions;
  onSelectAmount: (amount: Amount) => void;
}

/** The chips above the keypad: amounts to fill in, then the category's actions. */
export function AssignShortcuts({ month, category, actions, onSelectAmount }: AssignShortcutsProps): ReactElement {
  const t = useTranslator();
  const { formatAmount } = useMoneyFormatter();
  const suggestions = useBudgetQuery(listAmountSuggestions, { category, month, currentMonth: getMonth(useToday()) });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -SPACING.sm }}
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: SPACING.md }}
    >
      {suggestions.map(({ kind, amount }) => (
        <Chip
          key={kind}
          label={`${SUGGESTION_LABELS[kind](t)} ${formatAmount(amount)}`}
          onPress={() => onSelectAmount(amount)}
        />
      ))}
      {!category.isIncome && (
        <Chip label={t('Move Money')} icon={ICONS.transfer} onPress={() => actions.openMoveMoney(category.id)} />
      )}
      <Chip label={t('Transactions')} icon={BUDGET_ICONS.details} onPress={() => actions.openDetails(category.id)} />
    </ScrollView>
  );
}
