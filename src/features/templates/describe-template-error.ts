import { MAX_TEMPLATE_COUNT, type TemplateError } from '../../core/planning/templates/find-template-error';
import type { Translator } from '../../core/foundation/i18n/translator';

export function describeTemplateError(t: Translator, error: TemplateError): string {
  switch (error.reason) {
    case 'unknownSchedule':
      return error.name === ''
        ? t('A template’s schedule doesn’t exist.')
        : t('There’s no schedule named “{{name}}”.', { name: error.name });
    case 'unknownIncomeCategory':
      return t('There’s no income category named “{{name}}”.', { name: error.name });
    case 'tooManyTemplates':
      return t('A category can have up to {{maxCount}} templates.', { maxCount: MAX_TEMPLATE_COUNT });
    case 'invalidInterval':
      return t('A repeat interval must be a whole number above zero.');
    case 'mixedPriorities':
      return t('Save-by-date and schedule templates in one category need the same priority.');
    case 'multipleLimits':
      return t('A category can have only one “up to” limit.');
    case 'weeklyLimitWithoutStart':
      return t('A weekly limit needs a start date.');
    case 'multipleSpendTargets':
      return t('A category can have only one “spend from” template.');
    case 'multipleGoals':
      return t('A category can have only one goal.');
    case 'amountTooLarge':
      return t('The templates add up to an amount that’s too large.');
  }
}
