import type { Translator } from '../../../foundation/i18n/translator';
import type { Month } from '../../../foundation/dates/month';
import { formatMonth } from '../../../foundation/dates/format-date';

export const PLANNING_TITLES = {
  createAccount: (t, { name }: { name: string }) => t('Added {{name}}', { name }),
  setAccountKinds: (t) => t('Set account kinds'),
  updateAccount: (t, { name }: { name: string }) => t('Edited {{name}}', { name }),
  moveAccount: (t, { name }: { name: string }) => t('Moved {{name}}', { name }),
  closeAccount: (t, { name }: { name: string }) => t('Closed {{name}}', { name }),
  deleteAccount: (t, { name }: { name: string }) => t('Deleted {{name}}', { name }),
  reopenAccount: (t, { name }: { name: string }) => t('Reopened {{name}}', { name }),
  createAccountGroup: (t, { name }: { name: string }) => t('Added group {{name}}', { name }),
  renameAccountGroup: (t, { oldName, newName }: { oldName: string; newName: string }) =>
    t('Renamed {{oldName}} to {{newName}}', { oldName, newName }),
  moveAccountGroup: (t, { name }: { name: string }) => t('Moved {{name}}', { name }),
  deleteAccountGroup: (t, { name }: { name: string }) => t('Deleted group {{name}}', { name }),
  saveAccountTerms: (t, { name }: { name: string }) => t('Saved terms for {{name}}', { name }),
  removeAccountTerms: (t, { name }: { name: string }) => t('Removed terms from {{name}}', { name }),
  saveBillingCycle: (t) => t('Changed the billing cycle'),
  saveTemplate: (t, { name }: { name: string }) => t('Edited the template of {{name}}', { name }),
  applyCategoryTemplates: (t, { name }: { name: string }) => t('Applied templates to {{name}}', { name }),
  applyMonthTemplates: (t, { month }: { month: Month }) =>
    t('Applied templates to {{month}}', { month: formatMonth(t, month) }),
  setUpDebtor: (t, { name }: { name: string }) => t('Set up Owed to Me for {{name}}', { name }),
  recordRepayment: (t, { name }: { name: string | null }) =>
    name === null ? t('Recorded a repayment') : t('Recorded a repayment from {{name}}', { name }),
  declineRepayment: (t) => t('Marked a deposit as not a repayment'),
  writeOffDebt: (t, { categoryName }: { categoryName: string }) =>
    t('Wrote off the rest to {{categoryName}}', { categoryName }),
} satisfies Record<string, (t: Translator, parameters: never) => string>;
