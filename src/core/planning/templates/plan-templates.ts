import { isBudgetable } from '../../domain/budget/budget-type';
import type { BudgetMonth, CategoryMonth } from '../../domain/budget/get-budget-month';
import { calculateUnassignedAmount } from '../../domain/budget/unassigned-amount';
import { listRules } from '../../domain/rules/rule-queries';
import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import { isValidAmount, type Amount } from '../../foundation/money/amount';
import { runAllSteps, runStepsInChunks, type SteppedTask } from '../../foundation/async/stepped-task';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { allocateFunds, type CategoryTemplates, type TemplateAssignment } from './allocate-funds';
import {
  getTemplatesByCategoryId,
  listIgnoredNoteTemplates,
  loadTemplatesByCategoryId,
  type StoredTemplates,
} from './stored-templates';
import { listExpiredTargets, type TargetTemplate } from './target-templates';
import { filterTemplates, type Template, type TemplateOfType } from './template';
import { createTemplateContext, type TemplateContext } from './template-context';
import { validateTemplates, type TemplateError } from './validate-templates';

/** The forecast of a schedule template takes about 2 ms without a JIT. */
const CHUNK_REQUEST_COUNT = 5;

export type TemplateMode = 'fillEmpty' | 'overwrite';

/** A run covers the month's visible categories, or one category, whose amount it always overwrites. */
export type TemplateRun = { month: Month } & (
  { mode: TemplateMode; excludedCategoryIds?: string[] } | { categoryId: string }
);

interface CategoryReference {
  categoryId: string;
  categoryName: string;
}

export interface CategoryPlan {
  /** Empty when there is an error. */
  assignments: TemplateAssignment[];
  /** Any error cancels the whole run. */
  errors: (CategoryReference & { error: TemplateError })[];
  /** Unreadable templates and expired targets. They request nothing, and the run continues. */
  ignoredTemplates: (CategoryReference & { template: TemplateOfType<'error'> | TargetTemplate })[];
  /** The categories with templates that `fillEmpty` skips because they already have an amount. */
  skippedCategoryCount: number;
  /** The run clears the goals of these categories. An expired target does not count as a template. */
  categoryIdsWithoutTemplates: string[];
  availableFundsBefore: Amount;
  availableFundsAfter: Amount;
}

export interface TemplatePlan extends CategoryPlan {
  /** The templates in the notes of categories whose source is `goal_def`. They request nothing. */
  ignoredNoteTemplates: (CategoryReference & { template: Template })[];
}

export type TemplateIssues = Pick<TemplatePlan, 'errors' | 'ignoredTemplates' | 'ignoredNoteTemplates'>;

/** Calculates what `applyTemplates` would write. */
export function planTemplates(database: Database, run: TemplateRun, today: CalendarDate): TemplatePlan {
  const context = createTemplateContext(database, run.month, today);
  return runAllSteps(planRun(context, getTemplatesByCategoryId(database), run));
}

/** Like `planTemplates`, but in chunks. */
export async function previewTemplates(
  database: Database,
  signal: AbortSignal | undefined,
  run: TemplateRun,
  today: CalendarDate,
): Promise<TemplatePlan> {
  const templatesByCategoryId = await loadTemplatesByCategoryId(database, signal);
  await yieldToEventLoop(signal);
  const context = createTemplateContext(database, run.month, today);
  // These two calls fill the caches of the rules and of the schedules, each in its own chunk.
  listRules(database);
  await yieldToEventLoop(signal);
  context.getSchedules();
  await yieldToEventLoop(signal);
  return runStepsInChunks(planRun(context, templatesByCategoryId, run), CHUNK_REQUEST_COUNT, signal);
}

function* planRun(
  context: TemplateContext,
  templatesByCategoryId: Map<string, StoredTemplates>,
  run: TemplateRun,
): SteppedTask<TemplatePlan> {
  const categories = listRunCategories(context.budgetMonth, run).flatMap((category) => {
    const stored = templatesByCategoryId.get(category.id);
    return stored === undefined ? [] : { category, stored, templates: stored.items.map((item) => item.template) };
  });
  const plan = yield* planCategoryTemplates(context, categories, 'mode' in run ? run.mode : 'overwrite');
  const ignoredNoteTemplates = categories.flatMap(({ category, stored }) =>
    listIgnoredNoteTemplates(stored).map((template) => ({
      categoryId: category.id,
      categoryName: category.name,
      template,
    })),
  );
  return { ...plan, ignoredNoteTemplates };
}

export function* planCategoryTemplates(
  context: TemplateContext,
  categories: CategoryTemplates[],
  mode: TemplateMode,
): SteppedTask<CategoryPlan> {
  const candidates = categories.filter(({ templates }) => templates.length > 0);
  const participants = candidates.filter(({ category }) => mode === 'overwrite' || category.budgeted === 0);
  const { assignments, errors } = yield* calculateAssignments(context, participants);
  return {
    assignments,
    errors,
    ignoredTemplates: candidates.flatMap((candidate) => listIgnoredTemplates(context, candidate)),
    skippedCategoryCount: candidates.length - participants.length,
    categoryIdsWithoutTemplates: categories
      .filter(({ templates }) => removeExpiredTargets(templates, context.month).length === 0)
      .map(({ category }) => category.id),
    availableFundsBefore: context.availableFunds,
    availableFundsAfter: calculateUnassignedAmount(context.budgetMonth, assignments),
  };
}

function listRunCategories(budgetMonth: BudgetMonth, run: TemplateRun): CategoryMonth[] {
  return budgetMonth.groups
    .flatMap((group) =>
      group.categories.filter(({ id, isHidden }) =>
        'categoryId' in run
          ? id === run.categoryId
          : !isHidden && !group.isHidden && !run.excludedCategoryIds?.includes(id),
      ),
    )
    .filter((category) => isBudgetable(budgetMonth.budgetType, category));
}

function* calculateAssignments(
  context: TemplateContext,
  participants: CategoryTemplates[],
): SteppedTask<Pick<TemplatePlan, 'assignments' | 'errors'>> {
  const errors = participants.flatMap(({ category, templates }) => {
    const result = validateTemplates(context, templates);
    return result.isOk ? [] : [{ categoryId: category.id, categoryName: category.name, error: result.rejection }];
  });
  if (errors.length > 0) {
    return { assignments: [], errors };
  }
  const activeParticipants = participants
    .map(({ category, templates }) => ({ category, templates: removeExpiredTargets(templates, context.month) }))
    .filter(({ templates }) => templates.length > 0);
  const assignments = yield* allocateFunds(context, activeParticipants);
  const overflow = assignments.find(({ amount, goal }) => !isValidAmount(amount) || !isValidAmount(goal.amount ?? 0));
  if (overflow !== undefined) {
    const { categoryId, categoryName } = overflow;
    return { assignments: [], errors: [{ categoryId, categoryName, error: { reason: 'amountTooLarge' } }] };
  }
  return { assignments, errors };
}

/**
 * Returns `templates` without the targets that expired before `month`. If there are such targets, it also removes the
 * unreadable templates, so that a category with nothing else keeps its amount.
 */
function removeExpiredTargets(templates: Template[], month: Month): Template[] {
  const expiredTargets: Template[] = listExpiredTargets(templates, month);
  return expiredTargets.length === 0
    ? templates
    : templates.filter((template) => template.type !== 'error' && !expiredTargets.includes(template));
}

function listIgnoredTemplates(
  { month, today }: TemplateContext,
  { category, templates }: CategoryTemplates,
): TemplatePlan['ignoredTemplates'] {
  // A target that is still ahead today is not worth a warning when a later month is budgeted.
  const expiredTargets = listExpiredTargets(listExpiredTargets(templates, month), getMonth(today));
  return [...filterTemplates(templates, 'error'), ...expiredTargets].map((template) => ({
    categoryId: category.id,
    categoryName: category.name,
    template,
  }));
}
