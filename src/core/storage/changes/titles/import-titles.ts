import type { Translator } from '../../../foundation/i18n/translator';

interface Named {
  name: string;
}

/** `name` is null for a record without a merchant, and for a file with several accounts. */
interface OptionallyNamed {
  name: string | null;
}

interface ReviewedRecord extends OptionallyNamed {
  isSettled: boolean;
}

/** Returns the merchant of a record under review, or its kind when `name` is null. */
export function getReviewedRecordName(t: Translator, { name, isSettled }: ReviewedRecord): string {
  return name ?? (isSettled ? t('Imported transaction') : t('Pending charge'));
}

export const IMPORT_TITLES = {
  linkBankAccount: (t, { name }: Named) => t('Linked {{name}}', { name }),
  unlinkBankAccount: (t, { name }: Named) => t('Unlinked {{name}}', { name }),
  addWalletAccount: (t, { name }: Named) => t('Added {{name}}', { name }),
  setBankSyncOptions: (t, { name }: Named) => t('Changed bank sync for {{name}}', { name }),
  addBankStartingBalance: (t, { name }: Named) => t('Added the starting balance of {{name}}', { name }),
  updateBankBalance: (t, { name }: Named) => t('Updated the bank balance of {{name}}', { name }),
  importDownload: (t, { name }: Named) => t('Imported into {{name}}', { name }),
  importStatement: (t, { name }: OptionallyNamed) =>
    name === null ? t('Imported a file') : t('Imported a file into {{name}}', { name }),
  setBankSyncInterval: (t) => t('Changed automatic bank sync'),
  saveBankSyncStatus: (t) => t('Synced with the bank'),
  removeBankConnection: (t) => t('Ended a bank connection'),
  removeDeclinedPayments: (t) => t('Removed a declined Wallet payment'),
  saveCardMapping: (t) => t('Mapped a card'),
  deleteCardMapping: (t) => t('Removed a card mapping'),
  approveAllImports: (t) => t('Approved imports'),
  logPayment: (t, { name }: OptionallyNamed) =>
    name === null ? t('Logged a payment') : t('Logged {{name}}', { name }),
  discardImport: (t, { name }: OptionallyNamed) =>
    name === null ? t('Discarded an import') : t('Discarded {{name}}', { name }),
  approveImport: (t, { name }: OptionallyNamed) => t('Approved {{name}}', { name: name ?? t('No payee') }),
  matchImport: (t, { name }: OptionallyNamed) => t('Matched {{name}}', { name: name ?? t('No payee') }),
  mergeReviewedImport: (t, record: ReviewedRecord) => t('Merged {{name}}', { name: getReviewedRecordName(t, record) }),
  deleteReviewedImport: (t, record: ReviewedRecord) =>
    t('Deleted {{name}}', { name: getReviewedRecordName(t, record) }),
  keepReviewedImport: (t, record: ReviewedRecord) => t('Kept {{name}}', { name: getReviewedRecordName(t, record) }),
} satisfies Record<string, (t: Translator, parameters: never) => string>;
