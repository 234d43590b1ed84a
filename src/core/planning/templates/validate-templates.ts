import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import { findTemplateSchedule } from './schedule-template';
import { listExpiredTargets } from './target-templates';
import { filterTemplates, listLimits, type Template } from './template';
import type { TemplateContext } from './template-context';
import { findPercentageBase } from './calculate-requested-amount';

export const MAX_TEMPLATE_COUNT = 100;

export type TemplateError =
  | { reason: 'unknownSchedule' | 'unknownIncomeCategory'; name: string }
  | {
      reason:
        | 'tooManyTemplates'
        | 'invalidInterval'
        | 'mixedPriorities'
        | 'multipleLimits'
        | 'weeklyLimitWithoutStart'
        | 'multipleSpendTargets'
        | 'multipleGoals'
        | 'amountTooLarge';
    };

/** Checks that a category's `templates` can run. The rejection is the first reason why they cannot. */
export function validateTemplates(context: TemplateContext, templates: Template[]): Result<void, TemplateError> {
  if (templates.length > MAX_TEMPLATE_COUNT) {
    return createRejection({ reason: 'tooManyTemplates' });
  }
  const error = findUnknownReference(context, templates) ?? findInvalidCombination(context, templates);
  return error === null ? createSuccess() : createRejection(error);
}

function findUnknownReference(context: TemplateContext, templates: Template[]): TemplateError | null {
  for (const template of templates) {
    if (template.type === 'schedule' && findTemplateSchedule(context.getSchedules(), template) === undefined) {
      return { reason: 'unknownSchedule', name: template.name ?? '' };
    }
    if (template.type === 'percentage' && findPercentageBase(context.budgetMonth, template.category, 0) === null) {
      return { reason: 'unknownIncomeCategory', name: template.category };
    }
  }
  return null;
}

function findInvalidCombination({ month }: TemplateContext, templates: Template[]): TemplateError | null {
  const intervals = filterTemplates(templates, 'periodic').map(({ period }) => period.amount);
  if (intervals.some((interval) => !Number.isSafeInteger(interval) || interval < 1)) {
    return { reason: 'invalidInterval' };
  }
  if (new Set(filterTemplates(templates, 'by', 'schedule').map(({ priority }) => priority)).size > 1) {
    return { reason: 'mixedPriorities' };
  }
  const limits = listLimits(templates);
  if (limits.length > 1) {
    return { reason: 'multipleLimits' };
  }
  if (limits.some(({ period, start }) => period === 'weekly' && !start)) {
    return { reason: 'weeklyLimitWithoutStart' };
  }
  const spendTargets = filterTemplates(templates, 'spend');
  if (spendTargets.length - listExpiredTargets(spendTargets, month).length > 1) {
    return { reason: 'multipleSpendTargets' };
  }
  return filterTemplates(templates, 'goal').length > 1 ? { reason: 'multipleGoals' } : null;
}
