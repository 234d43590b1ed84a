import { writeBudgetRows } from '../../domain/budget/write-budget-rows';
import { findCategory, getCategory } from '../../domain/categories/list-category-groups';
import { setNote } from '../../domain/preferences/notes';
import { runAllSteps } from '../../foundation/async/stepped-task';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import { isServerAtLeast } from '../../foundation/text/is-server-at-least';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { clearGoals } from './apply-templates';
import { planCategoryTemplates, planTemplates, type CategoryPlan } from './plan-templates';
import { getStoredTemplates } from './stored-templates';
import { createTemplateContext } from './template-context';
import type { TemplateForm } from './template-form';
import { updateStoredTemplates } from './update-stored-templates';

/** Older releases of Actual hide the editor of `goal_def` behind a second flag, and silently ignore the note for it. */
const GOAL_DEF_MIN_VERSION = '27.1';

/**
 * Saves `form` to the note or to `goal_def`, whichever stores the category's templates. A first template goes where the
 * web app of `serverVersion` edits them. It budgets nothing.
 */
export function saveTemplateForm(change: Change, categoryId: string, form: TemplateForm, serverVersion?: string): void {
  const { id } = getCategory(change.database, categoryId);
  const currentMonth = getMonth(change.today);
  const defaultSource = isServerAtLeast(serverVersion, GOAL_DEF_MIN_VERSION) ? 'goalDef' : 'note';
  const updated = updateStoredTemplates(getStoredTemplates(change.database, id, defaultSource), form, currentMonth);
  if (updated.source === 'note') {
    setNote(change, id, updated.lines.join('\n'));
  } else {
    saveDefinitions(change, id, updated.definitions);
  }
  updateGoal(change, id, currentMonth);
}

/** Writes `goal_def`. Without `definitions` the note applies again, unless Actual's editor has stored cleanup settings. */
function saveDefinitions(change: Change, categoryId: string, definitions: unknown[]): void {
  const hasCleanup =
    change.database.selectRow('SELECT 1 FROM categories WHERE id = ? AND cleanup_def IS NOT NULL', [categoryId]) !==
    null;
  change.updateRow('categories', categoryId, {
    goal_def: definitions.length === 0 ? null : JSON.stringify(definitions),
    template_settings: JSON.stringify({ source: definitions.length > 0 || hasCleanup ? 'ui' : 'notes' }),
  });
}

/** Writes the goal that the saved templates give in `month`, as Actual does, so the funding status is current. */
function updateGoal(change: Change, categoryId: string, month: Month): void {
  const [assignment] = planTemplates(change.database, { month, categoryId }, change.today).assignments;
  if (assignment === undefined) {
    clearGoals(change, month, [categoryId]);
  } else {
    writeBudgetRows(change, [{ month, categoryId, goal: assignment.goal }]);
  }
}

/** Returns the plan that the templates of `categoryId` would have in the current month once `form` is saved. */
export function previewTemplateForm(
  database: Database,
  categoryId: string,
  form: TemplateForm,
  today: CalendarDate,
): CategoryPlan {
  const context = createTemplateContext(database, getMonth(today), today);
  const category = findCategory(context.budgetMonth.groups, categoryId);
  const { items } = updateStoredTemplates(getStoredTemplates(database, categoryId), form, context.month);
  const templates = items.map((item) => item.template);
  return runAllSteps(planCategoryTemplates(context, category === null ? [] : [{ category, templates }], 'overwrite'));
}
