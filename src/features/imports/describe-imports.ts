import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels, type TransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import type { LazyText, Translator } from '../../core/foundation/i18n/translator';
import type { ImportRecord } from '../../core/imports/import-entry';
import type { PendingImport } from '../../core/imports/pending-import-queries';
import type { ImportSource } from '../../core/imports/source-policies';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';

const SOURCE_NAMES: Record<ImportSource, LazyText> = {
  bank: (t) => t('Bank'),
  statement: (t) => t('File'),
  wallet: (t) => t('Wallet'),
  tap: (t) => t('Wallet tap'),
  message: (t) => t('Message'),
};

export function describeSource(t: Translator, { source, isSettled, rawSyncedData }: ImportRecord): string {
  const name = SOURCE_NAMES[source](t);
  return rawSyncedData !== null && !isSettled ? `${name} · ${t('Pending charge')}` : name;
}

export function describeCard(t: Translator, card: string): string {
  return /^\d+$/.test(card) ? t('Card ending {{digits}}', { digits: card }) : card;
}

export function getImportLabels(t: Translator, item: PendingImport, names: DisplayNames): TransactionLabels {
  const labels = getTransactionLabels(
    t,
    { ...item, accountId: item.record.accountId ?? '', amount: item.amount ?? -1 },
    names,
  );
  return {
    ...labels,
    payee: item.newPayeeName ?? labels.payee,
    account: item.rejection === 'accountMissing' ? t('No account') : labels.account,
  };
}

export function describeApprovalRejection(
  t: Translator,
  { rejection, record }: PendingImport,
  areAmountsHidden: boolean,
): string | null {
  switch (rejection) {
    case 'accountMissing':
      return record.card === undefined
        ? t('This needs an account.')
        : t('{{card}} isn’t mapped to an account.', { card: describeCard(t, record.card) });
    case 'amountMissing':
      return record.amountText && !areAmountsHidden
        ? t('The amount arrived as “{{text}}”.', { text: record.amountText })
        : t('This needs an amount.');
    case 'directionMissing':
      return t('The message doesn’t say whether you paid or received this.');
    case 'possibleMatch':
      return t('This may already be in your budget. Pending Imports asks about it.');
    case 'categoryDeleted':
      return t('Its category was deleted.');
    case null:
      return null;
  }
}

export const IMPORT_ICONS = {
  bank: ICONS.bank,
  statement: ICONS.folder,
  wallet: { ios: 'wallet.bifold', material: 'account_balance_wallet' },
  tap: { ios: 'wave.3.right', material: 'contactless' },
  message: ICONS.message,
} satisfies Record<ImportSource, IconSource>;
