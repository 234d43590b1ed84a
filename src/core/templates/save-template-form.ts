import { getCategory } from '../budget/list-category-groups';
import { writeBudgetRows } from '../budget/write-budget-rows';
import type { Change } from '../changes/change';
import { getMonth, type Month } from '../dates/month';
import { setNote } from '../preferences/notes';
import { clearGoals } from './apply-templates';
import { planTemplates } from './plan-templates';
import { getStoredTemplates } from './stored-templates';
import type { TemplateForm } from './template-form';
import { updateStoredTemplates } from './update-stored-templates';

/** Saves to the note or to `goal_def`, whichever holds the category's templates. It budgets nothing. */
export function saveTemplateForm(change: Change, categoryId: string, form: TemplateForm): void {
  const { id } = getCategory(change.database, categoryId);
  const currentMonth = getMonth(change.today);
  const updated = updateStoredTemplates(getStoredTemplates(change.database, id), form, currentMonth);
  if (updated.source === 'note') {
    setNote(change, id, updated.lines.join('\n'));
  } else {
    change.updateRow('categories', id, {
      goal_def: updated.definitions.length === 0 ? null : JSON.stringify(updated.definitions),
      template_settings: JSON.stringify({ source: 'ui' }),
    });
  }
  updateGoal(change, id, currentMonth);
}

/** As in Actual, the month's goal follows the saved templates at once, so the category shows whether it is funded. */
function updateGoal(change: Change, categoryId: string, month: Month): void {
  const [assignment] = planTemplates(change.database, { month, categoryId }, change.today).assignments;
  if (assignment === undefined) {
    clearGoals(change, month, [categoryId]);
  } else {
    writeBudgetRows(change, [{ month, categoryId, goal: assignment.goal }]);
  }
}
