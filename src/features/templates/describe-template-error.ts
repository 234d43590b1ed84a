import { MAX_TEMPLATE_COUNT, type TemplateError } from '../../core/planning/templates/find-template-error';

export function describeTemplateError(error: TemplateError): string {
  switch (error.reason) {
    case 'unknownSchedule':
      return error.name === '' ? 'A template’s schedule doesn’t exist.' : `There’s no schedule named “${error.name}”.`;
    case 'unknownIncomeCategory':
      return `There’s no income category named “${error.name}”.`;
    case 'tooManyTemplates':
      return `A category can have up to ${MAX_TEMPLATE_COUNT} templates.`;
    case 'invalidInterval':
      return 'A repeat interval must be a whole number above zero.';
    case 'mixedPriorities':
      return 'Save-by-date and schedule templates in one category need the same priority.';
    case 'multipleLimits':
      return 'A category can have only one “up to” limit.';
    case 'weeklyLimitWithoutStart':
      return 'A weekly limit needs a start date.';
    case 'multipleSpendTargets':
      return 'A category can have only one “spend from” template.';
    case 'multipleGoals':
      return 'A category can have only one goal.';
    case 'amountTooLarge':
      return 'The templates add up to an amount that’s too large.';
  }
}
