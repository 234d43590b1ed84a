import type { Translator } from '../../../foundation/i18n/translator';

export const SYNC_TITLES = {
  createBudget: (t) => t('Created the budget'),
  renameBudget: (t, { name }: { name: string }) => t('Renamed the budget to {{name}}', { name }),
  mergeSentChanges: (t) => t('Merged with another device’s changes'),
  repairConflicts: (t, { count }: { count: number }) =>
    t('Repaired {{count}} conflicts', { count, defaultValue_one: 'Repaired {{count}} conflict' }),
  restoreDeletion: (t) => t('Restored a deleted item'),
  restoreValues: (t) => t('Restored the previous values'),
  nameDevice: (t, { name }: { name: string }) => t('Named a device {{name}}', { name }),
  unknown: (t) => t('Unknown change'),
} satisfies Record<string, (t: Translator, parameters: never) => string>;
