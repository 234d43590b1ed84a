import { getDisplayNames, type DisplayNames } from '../../domain/accounts/get-display-names';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { listTransactionsById } from '../../domain/transactions/list-transactions-by-id';
import type { Transaction } from '../../domain/transactions/transaction';
import { getTransactionStatus, type TransactionStatus } from '../../domain/transactions/transaction-status';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { Database } from '../../storage/database/database';
import { formatCsvRows, toCsvAmount, type CsvRow } from './format-csv-rows';

const CHUNK_ROW_COUNT = 500;

// These words are part of Actual's file format, and are not translated.
const COLUMNS = [
  'Account',
  'Date',
  'Payee',
  'Notes',
  'Category_Group',
  'Category',
  'Amount',
  'Split_Amount',
  'Cleared',
];
const STATUS_CELLS: Record<TransactionStatus, string> = {
  uncleared: 'Not cleared',
  cleared: 'Cleared',
  reconciled: 'Reconciled',
};

export interface ExportOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface ExportNames extends DisplayNames {
  groupNamesByCategoryId: Map<string | null, string>;
}

/**
 * Returns the CSV text of `transactionIds`, which are in register order. A split is followed by its lines. The id of a
 * split line exports only that line, so the Amount column adds up to the total of the list.
 */
export async function exportTransactions(
  database: Database,
  transactionIds: string[],
  { signal, onProgress }: ExportOptions = {},
): Promise<string> {
  const names = getExportNames(database);
  const chunks = [formatCsvRows([COLUMNS])];
  for (let index = 0; index < transactionIds.length; index += CHUNK_ROW_COUNT) {
    onProgress?.(index / transactionIds.length);
    await yieldToEventLoop(signal);
    const transactions = listExportedTransactions(database, transactionIds.slice(index, index + CHUNK_ROW_COUNT));
    chunks.push(formatCsvRows(transactions.map((transaction) => toCsvRow(transaction, names))));
  }
  return chunks.join('');
}

function getExportNames(database: Database): ExportNames {
  const groupNames = listCategoryGroups(database).flatMap((group) =>
    group.categories.map(({ id }) => [id, group.name] as const),
  );
  return { ...getDisplayNames(database), groupNamesByCategoryId: new Map(groupNames) };
}

/** Returns one transaction for each line of the file, with Actual's split markers in its notes. */
function listExportedTransactions(database: Database, transactionIds: string[]): Transaction[] {
  const transactions = listTransactionsById(database, transactionIds);
  const parentIds = transactions.flatMap(({ parentId }) => parentId ?? []);
  const markedLines = listTransactionsById(database, parentIds).flatMap(listMarkedLines);
  const markedLinesById = new Map(markedLines.map((line) => [line.id, line]));
  return transactions.flatMap((transaction) => {
    const { id, children, notes } = transaction;
    return children.length === 0
      ? (markedLinesById.get(id) ?? transaction)
      : [{ ...transaction, notes: `(SPLIT INTO ${children.length}) ${notes ?? ''}` }, ...listMarkedLines(transaction)];
  });
}

function listMarkedLines({ children }: Transaction): Transaction[] {
  return children.map((line, index) => ({
    ...line,
    notes: `(SPLIT ${index + 1} OF ${children.length}) ${line.notes ?? ''}`,
  }));
}

function toCsvRow(transaction: Transaction, names: ExportNames): CsvRow {
  const { accountId, date, payeeId, notes, categoryId, amount, children } = transaction;
  const isSplit = children.length > 0;
  return [
    names.accounts[accountId]?.name ?? null,
    date,
    names.payees[payeeId ?? '']?.name ?? null,
    notes,
    names.groupNamesByCategoryId.get(categoryId) ?? null,
    names.categories[categoryId ?? '']?.name ?? null,
    isSplit ? 0 : toCsvAmount(amount),
    isSplit ? toCsvAmount(amount) : 0,
    STATUS_CELLS[getTransactionStatus(transaction)],
  ];
}
