import type { Translator } from '../../../foundation/i18n/translator';

export const TRANSACTION_TITLES = {
  addTransaction: (t) => t('Added transaction'),
  addTransfer: (t) => t('Added transfer'),
  editTransaction: (t) => t('Edited transaction'),
  editTransfer: (t) => t('Edited transfer'),
  deleteTransaction: (t) => t('Deleted transaction'),
  deleteTransfer: (t) => t('Deleted transfer'),
  categorizeTransaction: (t, { name }: { name: string }) => t('Categorized as {{name}}', { name }),
  categorizeTransactions: (t, { count }: { count: number }) =>
    t('Categorized {{count}} transactions', { count, defaultValue_one: 'Categorized {{count}} transaction' }),
  tagTransactions: (t, { count }: { count: number }) =>
    t('Tagged {{count}} transactions', { count, defaultValue_one: 'Tagged {{count}} transaction' }),
  clearTransactions: (t, { count }: { count: number }) =>
    t('Cleared {{count}} transactions', { count, defaultValue_one: 'Cleared {{count}} transaction' }),
  unclearTransactions: (t, { count }: { count: number }) =>
    t('Marked {{count}} transactions uncleared', { count, defaultValue_one: 'Marked {{count}} transaction uncleared' }),
  setTransactionPayees: (t, { count }: { count: number }) =>
    t('Changed the payee of {{count}} transactions', {
      count,
      defaultValue_one: 'Changed the payee of {{count}} transaction',
    }),
  setTransactionDates: (t, { count }: { count: number }) =>
    t('Changed the date of {{count}} transactions', {
      count,
      defaultValue_one: 'Changed the date of {{count}} transaction',
    }),
  moveTransactions: (t, { count, name }: { count: number; name: string }) =>
    t('Moved {{count}} transactions to {{name}}', {
      count,
      name,
      defaultValue_one: 'Moved {{count}} transaction to {{name}}',
    }),
  unlockTransactions: (t, { count }: { count: number }) =>
    t('Unlocked {{count}} transactions', { count, defaultValue_one: 'Unlocked {{count}} transaction' }),
  deleteTransactions: (t, { count }: { count: number }) =>
    t('Deleted {{count}} transactions', { count, defaultValue_one: 'Deleted {{count}} transaction' }),
  mergeTransactions: (t, { count }: { count: number }) =>
    t('Merged {{count}} transactions', { count, defaultValue_one: 'Merged {{count}} transaction' }),
  linkTransfer: (t, { count }: { count: number }) =>
    t('Linked {{count}} transactions as a transfer', {
      count,
      defaultValue_one: 'Linked {{count}} transaction as a transfer',
    }),
  applyRuleToExisting: (t) => t('Applied rule to existing transactions'),
  reconcileAccount: (t, { name }: { name: string }) => t('Reconciled {{name}}', { name }),
  addBalanceAdjustment: (t) => t('Added a balance adjustment'),
  enableCategoryLearning: (t) => t('Turned category learning on'),
  disableCategoryLearning: (t) => t('Turned category learning off'),
  renamePayee: (t, { previousName, name }: { previousName: string; name: string }) =>
    t('Renamed {{previousName}} to {{name}}', { previousName, name }),
  mergePayee: (t, { name, targetName }: { name: string; targetName: string }) =>
    t('Merged {{name}} into {{targetName}}', { name, targetName }),
  mergePayees: (t, { count, targetName }: { count: number; targetName: string }) =>
    t('Merged {{count}} payees into {{targetName}}', {
      count,
      targetName,
      defaultValue_one: 'Merged {{count}} payee into {{targetName}}',
    }),
  deletePayee: (t, { name }: { name: string }) => t('Deleted {{name}}', { name }),
  deletePayees: (t, { count }: { count: number }) =>
    t('Deleted {{count}} payees', { count, defaultValue_one: 'Deleted {{count}} payee' }),
  deletePayeeLocation: (t, { name }: { name: string }) => t('Removed a location of {{name}}', { name }),
  deleteAllPayeeLocations: (t) => t('Cleared payee locations'),
  saveTag: (t, { name }: { name: string }) => t('Saved tag #{{name}}', { name }),
  renameTag: (t, { previousName, name }: { previousName: string; name: string }) =>
    t('Renamed #{{previousName}} to #{{name}}', { previousName, name }),
  recolorTag: (t, { name }: { name: string }) => t('Changed the color of #{{name}}', { name }),
  deleteTag: (t, { name }: { name: string }) => t('Deleted #{{name}}', { name }),
  saveFilter: (t, { name }: { name: string }) => t('Saved filter {{name}}', { name }),
  deleteFilter: (t, { name }: { name: string }) => t('Deleted filter {{name}}', { name }),
  hideReconciled: (t) => t('Hid reconciled transactions'),
  showReconciled: (t) => t('Showed reconciled transactions'),
} satisfies Record<string, (t: Translator, parameters: never) => string>;
