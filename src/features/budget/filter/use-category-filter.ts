import { getCategoryStatus, isUnderfunded } from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { CATEGORY_FILTER, PINNED_CATEGORY_IDS, type CategoryFilter } from '../../../core/domain/budget/view-settings';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useBudgetSetting } from '../../../hooks/runtime/use-setting';

interface CategoryFilterState {
  filter: CategoryFilter;
  /** Hide Balances omits the filters that reveal the sign of an amount. */
  availableFilters: CategoryFilter[];
  setFilter: (filter: CategoryFilter) => void;
}

export function useCategoryFilter(): CategoryFilterState {
  const [storedFilter, setFilter] = useBudgetSetting(CATEGORY_FILTER);
  const { isHidden } = useMoneyFormatter();
  const availableFilters: CategoryFilter[] = isHidden
    ? ['all', 'pinned']
    : ['all', 'pinned', 'underfunded', 'overspent'];
  return { filter: availableFilters.includes(storedFilter) ? storedFilter : 'all', availableFilters, setFilter };
}

/**
 * Returns the predicate of the selected filter, or null for `all`. It also accepts `selectedCategoryId`, whose row must
 * stay while the keypad changes its amount.
 */
export function useCategoryPredicate(selectedCategoryId: string | null): ((category: CategoryView) => boolean) | null {
  const { filter } = useCategoryFilter();
  const [pinnedIds] = useBudgetSetting(PINNED_CATEGORY_IDS);
  if (filter === 'all') {
    return null;
  }
  const predicates = {
    pinned: ({ id }) => pinnedIds.includes(id),
    underfunded: (category) => !category.isIncome && isUnderfunded(category),
    overspent: (category) => getCategoryStatus(category) === 'overspent',
  } satisfies Record<string, (category: CategoryView) => boolean>;
  return (category) => category.id === selectedCategoryId || predicates[filter](category);
}
