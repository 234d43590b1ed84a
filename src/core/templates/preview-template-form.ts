import { findCategory } from '../budget/list-category-groups';
import type { Database } from '../database/database';
import type { CalendarDate } from '../dates/calendar-date';
import { getMonth } from '../dates/month';
import { runAllSteps } from '../scheduling/stepped-task';
import { planCategoryTemplates, type CategoryPlan } from './plan-templates';
import { getStoredTemplates } from './stored-templates';
import { createTemplateContext } from './template-context';
import type { TemplateForm } from './template-form';
import { updateStoredTemplates } from './update-stored-templates';

/** What the category's templates would do in the current month once `form` is saved. */
export function previewTemplateForm(
  database: Database,
  categoryId: string,
  form: TemplateForm,
  today: CalendarDate,
): CategoryPlan {
  const context = createTemplateContext(database, getMonth(today), today);
  const category = findCategory(context.budgetMonth.groups, categoryId);
  const { entries } = updateStoredTemplates(getStoredTemplates(database, categoryId), form, context.month);
  const templates = entries.map((entry) => entry.template);
  return runAllSteps(planCategoryTemplates(context, category === null ? [] : [{ category, templates }], 'overwrite'));
}
