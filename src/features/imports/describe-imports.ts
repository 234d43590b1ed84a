import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels, type TransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import type { ImportRecord } from '../../core/imports/import-entry';
import type { PendingImport } from '../../core/imports/pending-import-queries';
import type { ImportSource } from '../../core/imports/source-policies';

const SOURCE_NAMES: Record<ImportSource, string> = {
  bank: 'Bank',
  wallet: 'Wallet',
  tap: 'Wallet tap',
  message: 'Message',
};

export function describeSource({ source, isSettled, rawSyncedData }: ImportRecord): string {
  return rawSyncedData !== null && !isSettled ? `${SOURCE_NAMES[source]} · Pending charge` : SOURCE_NAMES[source];
}

export function describeCard(card: string): string {
  return /^\d+$/.test(card) ? `Card ending ${card}` : card;
}

export function getImportLabels(item: PendingImport, names: DisplayNames): TransactionLabels {
  const labels = getTransactionLabels(
    { ...item, accountId: item.record.accountId ?? '', amount: item.amount ?? -1 },
    names,
  );
  return {
    ...labels,
    payee: item.newPayeeName ?? labels.payee,
    account: item.problem === 'accountMissing' ? 'No account' : labels.account,
  };
}

export function describeProblem({ problem, record }: PendingImport, areAmountsHidden: boolean): string | null {
  switch (problem) {
    case 'accountMissing':
      return record.card === undefined
        ? 'This needs an account.'
        : `${describeCard(record.card)} isn’t mapped to an account.`;
    case 'amountMissing':
      return record.amountText && !areAmountsHidden
        ? `The amount arrived as “${record.amountText}”.`
        : 'This needs an amount.';
    case 'directionMissing':
      return 'The message doesn’t say whether you paid or received this.';
    case 'possibleMatch':
      return 'This may already be in your budget. Pending Imports asks about it.';
    case 'categoryDeleted':
      return 'Its category was deleted.';
    case null:
      return null;
  }
}
