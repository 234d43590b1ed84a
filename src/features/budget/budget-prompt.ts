import { getMonthNoteId } from '../../core/budget/budget-notes';
import type { Category, CategoryGroup } from '../../core/budget/list-category-groups';
import { formatMonth } from '../../core/dates/format-date';
import type { Month } from '../../core/dates/month';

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
