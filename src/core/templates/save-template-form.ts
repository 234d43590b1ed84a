import { writeBudgetRows } from '../budget/write-budget-rows';
import type { Change } from '../changes/change';
import { isLiveRow } from '../database/is-live-row';
import { getMonth, type Month } from '../dates/month';
import { AppError } from '../errors/app-error';
import { setNote } from '../preferences/notes';
import { clearGoals } from './apply-templates';
import { planTemplates } from './plan-templates';
import { getStoredTemplates } from './stored-templates';
import type { TemplateForm } from './template-form';
import { updateStoredTemplates } from './update-stored-templates';

/** Saves to the note or to `goal_def`, whichever holds the category's templates. It budgets nothing. */
export function saveTemplateForm(change: Change, categoryId: string, form: TemplateForm): void {
  if (!isLiveRow(change.database, 'categories', categoryId)) {
    throw new AppError('categoryDeleted', `categoryId ${categoryId} is not a live category`);
  }
  const currentMonth = getMonth(change.today);
  const updated = updateStoredTemplates(getStoredTemplates(change.database, categoryId), form, currentMonth);
  if (updated.source === 'note') {
    setNote(change, categoryId, updated.lines.join('\n'));
  } else {
    change.updateRow('categories', categoryId, {
      goal_def: updated.definitions.length === 0 ? null : JSON.stringify(updated.definitions),
      template_settings: JSON.stringify({ source: 'ui' }),
    });
  }
  updateGoal(change, categoryId, currentMonth);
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
