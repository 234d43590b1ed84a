import { formatMonth } from '../../../foundation/dates/format-date';
import type { Month } from '../../../foundation/dates/month';
import type { Translator } from '../../../foundation/i18n/translator';

/** The endpoints of a money move. A null name stands for To Budget. */
interface MoveNames {
  sourceName: string | null;
  targetName: string | null;
}

export const BUDGET_TITLES = {
  assignAmount: (t, { name }: { name: string }) => t('Budgeted {{name}}', { name }),
  moveMoney: (t, names: MoveNames) =>
    t('Moved money from {{sourceName}} to {{targetName}}', resolveMoveNames(t, names)),
  coverDeficit: (t, names: MoveNames) => t('Covered {{targetName}} from {{sourceName}}', resolveMoveNames(t, names)),
  coverAllOverspending: (t, { month }: { month: Month }) =>
    t('Covered all overspending in {{month}}', { month: formatMonth(t, month) }),
  fundNeeds: (t, { month }: { month: Month }) => t('Funded categories in {{month}}', { month: formatMonth(t, month) }),
  cleanUpMonth: (t, { month }: { month: Month }) => t('Cleaned up {{month}}', { month: formatMonth(t, month) }),
  holdMoney: (t, { nextMonth }: { nextMonth: Month }) =>
    t('Held money for {{month}}', { month: formatMonth(t, nextMonth, 'month') }),
  holdAllMoney: (t, { nextMonth }: { nextMonth: Month }) =>
    t('Held all of To Budget for {{month}}', { month: formatMonth(t, nextMonth, 'month') }),
  releaseHold: (t) => t('Released held money'),
  copyLastMonth: (t, { month }: { month: Month }) =>
    t('Set {{month}} to last month’s amounts', { month: formatMonth(t, month) }),
  setMonthToAverage: (t, { month, monthCount }: { month: Month; monthCount: number }) =>
    t('Set {{month}} to the {{monthCount}}-month average', { month: formatMonth(t, month), monthCount }),
  setMonthToZero: (t, { month }: { month: Month }) => t('Set {{month}} to zero', { month: formatMonth(t, month) }),
  enableCarryover: (t, { name }: { name: string }) => t('Turned on rollover for {{name}}', { name }),
  disableCarryover: (t, { name }: { name: string }) => t('Turned off rollover for {{name}}', { name }),
  excludeFromSpent: (t, { name }: { name: string }) => t('Excluded {{name}} from Spent', { name }),
  includeInSpent: (t, { name }: { name: string }) => t('Included {{name}} in Spent', { name }),
  switchToEnvelopeBudget: (t) => t('Switched to Envelope Budget'),
  switchToTrackingBudget: (t) => t('Switched to Tracking Budget'),

  editMonthNote: (t, { month }: { month: Month }) =>
    t('Edited the note for {{month}}', { month: formatMonth(t, month) }),
  editCategoryNote: (t, { name }: { name: string }) => t('Edited the note for {{name}}', { name }),
  editCategoryMonthNote: (t, { name, month }: { name: string; month: Month }) =>
    t('Edited the note for {{name}} in {{month}}', { name, month: formatMonth(t, month, 'month') }),

  createCategoryOrGroup: (t, { name }: { name: string }) => t('Created {{name}}', { name }),
  renameCategoryOrGroup: (t, { oldName, newName }: { oldName: string; newName: string }) =>
    t('Renamed {{oldName}} to {{newName}}', { oldName, newName }),
  moveCategoryOrGroup: (t, { name, isHidden }: { name: string; isHidden: boolean }) =>
    isHidden ? t('Moved {{name}} (hidden)', { name }) : t('Moved {{name}}', { name }),
  hideCategoryOrGroup: (t, { name }: { name: string }) => t('Hid {{name}}', { name }),
  unhideCategoryOrGroup: (t, { name }: { name: string }) => t('Unhid {{name}}', { name }),
  deleteCategoryOrGroup: (t, { name }: { name: string }) => t('Deleted {{name}}', { name }),
  completeCategoryTransfers: (t) => t('Transferred the amounts of deleted categories'),

  saveFundingAutomation: (t) => t('Saved funding automation'),
  deleteFundingAutomation: (t) => t('Deleted funding automation'),
  runFunding: (t, { month }: { month: Month }) =>
    t('Ran funding automation in {{month}}', { month: formatMonth(t, month) }),

  setCurrency: (t, { currencyCode }: { currencyCode: string }) =>
    t('Changed the currency to {{currencyCode}}', { currencyCode }),
  removeCurrency: (t) => t('Removed the currency'),
  setNumberFormat: (t) => t('Changed the number format'),
  setSymbolPosition: (t) => t('Moved the currency symbol'),
  setSymbolSpacing: (t) => t('Changed the symbol spacing'),
  hideDecimals: (t) => t('Hid decimals'),
  showDecimals: (t) => t('Showed decimals'),
  setDateFormat: (t) => t('Changed the date format'),
  setFirstWeekday: (t) => t('Changed the first day of the week'),
} satisfies Record<string, (t: Translator, parameters: never) => string>;

function resolveMoveNames(t: Translator, { sourceName, targetName }: MoveNames): Record<keyof MoveNames, string> {
  return { sourceName: sourceName ?? t('To Budget'), targetName: targetName ?? t('To Budget') };
}
