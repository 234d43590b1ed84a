import { getMonthNoteId } from '../../core/domain/budget/budget-notes';
import type { Category, CategoryGroup } from '../../core/domain/categories/list-category-groups';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';

/** A sheet that asks for the input of one command. */
export type BudgetPrompt =
  | { type: 'createCategory'; groupId: string }
  | { type: 'renameCategory'; category: Category }
  | { type: 'createGroup' }
  | { type: 'renameGroup'; group: CategoryGroup }
  | { type: 'deleteWithTransfer'; item: Category | CategoryGroup }
  | { type: 'editNote'; title: string; noteId: string };

export function createMonthNotePrompt(month: Month): BudgetPrompt {
  return { type: 'editNote', title: formatMonth(month), noteId: getMonthNoteId(month) };
}
