import type { CategoryView, GroupView } from '../../../core/domain/budget/get-budget-view';
import type { ViewOptions } from '../../../core/domain/budget/view-settings';
import type { BudgetPrompt } from '../editing/budget-prompt-sheet';

export type BudgetRow =
  | { type: 'group'; id: string; group: GroupView }
  | { type: 'category'; id: string; category: CategoryView; isFirst: boolean; isLast: boolean }
  | { type: 'emptyGroup'; id: string; group: GroupView };

export interface BudgetRowActions {
  openKeypad: (categoryId: string) => void;
  openDetails: (categoryId: string) => void;
  openSummary: () => void;
  openMoveMoney: (categoryId: string) => void;
  /** `rowId` is the id of a category or a group. */
  openMenu: (rowId: string) => void;
  openPrompt: (prompt: BudgetPrompt) => void;
}

/**
 * Lists the rows that `options` show or, with `isMatch`, the matching categories and their groups. A match can be hidden,
 * because the overspending alert also counts hidden categories.
 */
export function listBudgetRows(
  groups: GroupView[],
  options: ViewOptions,
  collapsedGroupIds: string[],
  isMatch: ((category: CategoryView) => boolean) | null = null,
): BudgetRow[] {
  const isShown = ({ isHidden }: { isHidden: boolean }): boolean => options.showsHiddenCategories || !isHidden;
  return groups
    .filter((group) =>
      isMatch ? group.categories.some(isMatch) : isShown(group) && !(group.isIncome && options.hidesIncome),
    )
    .flatMap((group): BudgetRow[] => [
      { type: 'group', id: group.id, group },
      ...(collapsedGroupIds.includes(group.id)
        ? []
        : listCategoryRows(group, group.categories.filter(isMatch ?? isShown))),
    ]);
}

function listCategoryRows(group: GroupView, categories: CategoryView[]): BudgetRow[] {
  if (categories.length === 0) {
    return [{ type: 'emptyGroup', id: `${group.id}/empty`, group }];
  }
  return categories.map((category, index) => ({
    type: 'category',
    id: category.id,
    category,
    isFirst: index === 0,
    isLast: index === categories.length - 1,
  }));
}

/** Returns the id of the first budgetable category that follows `categoryId` in `rows`, or null. */
export function findNextCategoryId(rows: BudgetRow[], categoryId: string): string | null {
  const categoryIds = rows.filter((row) => row.type === 'category' && row.category.isBudgetable).map(({ id }) => id);
  const index = categoryIds.indexOf(categoryId);
  return index === -1 ? null : (categoryIds[index + 1] ?? null);
}
