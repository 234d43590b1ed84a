import { findCategory } from '../../domain/categories/list-category-groups';
import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import { runAllSteps } from '../../foundation/async/stepped-task';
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
  const { items } = updateStoredTemplates(getStoredTemplates(database, categoryId), form, context.month);
  const templates = items.map((item) => item.template);
  return runAllSteps(planCategoryTemplates(context, category === null ? [] : [{ category, templates }], 'overwrite'));
}
