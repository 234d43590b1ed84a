import type { CategoryNeed } from '../../domain/budget/category-progress';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Month } from '../../foundation/dates/month';
import type { Database } from '../../storage/database/database';
import { getCleanupGoals } from '../cleanup/apply-cleanup';
import { getRequestedAmount, type CumulativeRequest } from '../templates/allocate-funds';
import { previewTemplates, type TemplateIssues, type TemplatePlan } from '../templates/plan-templates';

export interface PrioritizedNeed extends CategoryNeed {
  requests: CumulativeRequest[];
}

interface MonthNeeds extends TemplateIssues {
  needs: PrioritizedNeed[];
}

/**
 * Calculates what the templates of each visible category request in `month`, in chunks and without writing. A category
 * with an error has no need and does not affect the others.
 */
export async function calculateNeeds(
  database: Database,
  signal: AbortSignal | undefined,
  month: Month,
  today: CalendarDate,
): Promise<MonthNeeds> {
  async function previewValidTemplates(errors: TemplatePlan['errors']): Promise<TemplatePlan> {
    const excludedCategoryIds = errors.map(({ categoryId }) => categoryId);
    const plan = await previewTemplates(database, signal, { month, mode: 'overwrite', excludedCategoryIds }, today);
    return plan.errors.length === 0 ? { ...plan, errors } : previewValidTemplates([...errors, ...plan.errors]);
  }

  const { assignments, errors, ignoredTemplates, ignoredNoteTemplates } = await previewValidTemplates([]);
  const cleanupGoals = getCleanupGoals(database, month);
  const needs = assignments.map(({ categoryId, goal, requests: templateRequests }): PrioritizedNeed => {
    // A category does not need the money back that a cleanup has taken from it.
    const maxAmount = cleanupGoals.get(categoryId) ?? Infinity;
    const requests = templateRequests.map(({ priority, amount }) => ({
      priority,
      amount: Math.min(amount, maxAmount),
    }));
    return {
      categoryId,
      requests,
      amount: getRequestedAmount({ requests }),
      balanceGoal: goal.isLongTerm ? goal.amount : null,
    };
  });
  return { needs, errors, ignoredTemplates, ignoredNoteTemplates };
}
