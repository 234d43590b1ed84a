import type { Change, RowValues } from '../../storage/changes/change';
import { getNodeId, listRowMessages } from '../../storage/changes/message-log';
import { deriveId } from '../../storage/changes/row-id';
import type { Database } from '../../storage/database/database';
import type { SyncedTables } from '../../storage/database/synced-tables';
import { sumAmounts } from '../../foundation/money/amount';
import { findPayee, findTransferPayee } from '../../domain/payees/payee-queries';
import { listLinkedTransactionIds } from './linked-rows';

type StoredTransaction = SyncedTables['transactions'];

export type TransactionRepairKind =
  | 'duplicatePosting'
  | 'strayLines'
  | 'duplicateSplit'
  | 'emptySplit'
  | 'splitFields'
  | 'splitStatus'
  | 'unbalancedSplit'
  | 'strayCounterpart'
  | 'missingCounterpart'
  | 'transferLink'
  | 'transferAmounts'
  | 'transferCategory';

/** The writes that repair one fault. They depend only on synced data, so two phones that both repair it write the same. */
export interface TransactionRepair {
  kind: TransactionRepairKind;
  rows: (RowValues<'transactions'> & { id: string })[];
}

/** One repair can reveal the next: a line that follows its parent to another account changes its transfer. */
const PASS_COUNT = 3;

/**
 * Selects the pairs `id` and `otherId` of live transactions for one schedule, account and date, of which exactly one has
 * a derived id. Character 15 of a UUID is its version.
 */
export const DUPLICATE_POSTINGS_SQL = `
  SELECT t.id, other.id AS otherId
  FROM transactions t CROSS JOIN transactions other ON other.acct = t.acct AND other.date = t.date
  WHERE +t.schedule IS NOT NULL AND +other.schedule = t.schedule
    AND (+t.tombstone, t.isChild, +other.tombstone, other.isChild) = (0, 0, 0, 0)
    AND (substr(t.id, 15, 1) = '5') != (substr(other.id, 15, 1) = '5')`;

/** Returns the repair of the first fault of transaction `transactionId`, or null when it has none. */
export function planTransactionRepair(database: Database, transactionId: string): TransactionRepair | null {
  const row = readTransaction(database, transactionId);
  return (
    row && (planSplitRepair(database, row) ?? planTransferRepair(database, row) ?? planPostingRepair(database, row))
  );
}

/** Repairs `transactionIds` and their linked rows, and returns the kinds that it applied. `kinds` limits them. */
export function repairTransactions(
  change: Change,
  transactionIds: readonly string[],
  kinds?: readonly TransactionRepairKind[],
): TransactionRepairKind[] {
  const linkedIds = listLinkedTransactionIds(change.database, transactionIds);
  const appliedKinds: TransactionRepairKind[] = [];
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex += 1) {
    for (const id of linkedIds) {
      const repair = planTransactionRepair(change.database, id);
      if (repair !== null && (kinds?.includes(repair.kind) ?? true)) {
        change.writeRows('transactions', repair.rows);
        appliedKinds.push(repair.kind);
      }
    }
  }
  return appliedKinds;
}

function readTransaction(database: Database, id: string | null): StoredTransaction | null {
  return database.selectRow<StoredTransaction>('SELECT * FROM transactions WHERE id = ?', [id]);
}

function isLiveTransaction(database: Database, { id }: StoredTransaction): boolean {
  return database.selectRow('SELECT 1 FROM client_live_transactions WHERE id = ?', [id]) !== null;
}

function planSplitRepair(database: Database, parent: StoredTransaction): TransactionRepair | null {
  const { id, acct, date, cleared, reconciled } = parent;
  const allLines = database.selectRows<StoredTransaction>(
    'SELECT * FROM transactions WHERE parent_id = ? ORDER BY id',
    [id],
  );
  const lines = allLines.filter((line) => line.isChild === 1 && line.tombstone === 0);
  if (!isLiveTransaction(database, parent) || (parent.isParent !== 1 && lines.length === 0)) {
    return null;
  }
  if (parent.isParent !== 1) {
    return { kind: 'strayLines', rows: lines.map((line) => ({ id: line.id, tombstone: 1 })) };
  }
  if (lines.length === 0) {
    return { kind: 'emptySplit', rows: [{ id, isParent: 0, error: null }] };
  }
  const lineSets = sumAmounts(lines, getAmount) === getAmount(parent) ? [] : groupLinesByDevice(database, lines);
  if (lineSets.length > 1 && lineSets.every((lineSet) => sumAmounts(lineSet, getAmount) === getAmount(parent))) {
    return {
      kind: 'duplicateSplit',
      rows: lineSets
        .slice(1)
        .flat()
        .map((line) => ({ id: line.id, tombstone: 1 })),
    };
  }
  const sharedValues = { acct, date, cleared, reconciled };
  const followingLines = lines.map((line) => ({ ...sharedValues, id: line.id }));
  if (lines.some((line) => line.acct !== acct || line.date !== date)) {
    return { kind: 'splitFields', rows: followingLines };
  }
  const remainder = getAmount(parent) - sumAmounts(lines, getAmount);
  if (remainder !== 0) {
    const sortOrder = -(allLines.length + 1);
    const line = { ...sharedValues, amount: remainder, description: parent.description, sort_order: sortOrder };
    const lineId = deriveId('remainder', id, String(sortOrder));
    return {
      kind: 'unbalancedSplit',
      rows: [
        { ...line, id: lineId, isChild: 1, parent_id: id },
        { id, error: null },
      ],
    };
  }
  const hasOtherStatus = lines.some((line) => line.cleared !== cleared || line.reconciled !== reconciled);
  return hasOtherStatus ? { kind: 'splitStatus', rows: followingLines } : null;
}

/** Groups `lines` by the device that added them. */
function groupLinesByDevice(database: Database, lines: StoredTransaction[]): StoredTransaction[][] {
  const linesByNodeId = Map.groupBy(lines, ({ id }) => listRowMessages(database, 'transactions', id).map(getNodeId)[0]);
  return [...linesByNodeId.values()];
}

function planTransferRepair(database: Database, row: StoredTransaction): TransactionRepair | null {
  const transferAccountId = findPayee(database, row.description)?.transferAccountId ?? null;
  const isTransfer = row.transferred_id !== null || (transferAccountId !== null && row.isParent !== 1);
  if (!isTransfer || !isLiveTransaction(database, row)) {
    return null;
  }
  const other = readTransaction(database, row.transferred_id) ?? findOppositeRow(database, row, transferAccountId);
  const payee = findTransferPayee(database, other?.acct ?? '');
  const otherPayee = findTransferPayee(database, row.acct ?? '');
  if (other === null || payee === null || otherPayee === null || !canPair(database, row, other)) {
    return planUnpairedRepair(row, other, transferAccountId);
  }

  const isLinked = row.transferred_id === other.id && other.transferred_id === row.id;
  if (!isLinked || row.description !== payee.id || other.description !== otherPayee.id) {
    const rows = [
      { id: row.id, description: payee.id, transferred_id: other.id },
      { id: other.id, description: otherPayee.id, transferred_id: row.id },
    ];
    return { kind: 'transferLink', rows };
  }
  if (getAmount(row) + getAmount(other) !== 0) {
    const [source, target] = findEditedSideId(database, row, other) === row.id ? [row, other] : [other, row];
    return { kind: 'transferAmounts', rows: [{ id: target.id, amount: 0 - getAmount(source) }] };
  }
  const isWithinBudget =
    database.selectRow('SELECT 1 FROM accounts WHERE id IN (?, ?) AND offbudget = 1', [row.acct, other.acct]) === null;
  return isWithinBudget && row.category !== null
    ? { kind: 'transferCategory', rows: [{ id: row.id, category: null }] }
    : null;
}

/** Returns `amount` as a number. A message can store text in the column. */
function getAmount({ amount }: StoredTransaction): number {
  return Number(amount) || 0;
}

/** Finds the other side of a transfer that has lost its link, or that was imported without one. */
function findOppositeRow(
  database: Database,
  row: StoredTransaction,
  accountId: string | null,
): StoredTransaction | null {
  return database.selectRow<StoredTransaction>(
    `SELECT t.* FROM transactions t CROSS JOIN payees p ON p.id = t.description
     WHERE t.acct = ? AND t.date = ? AND t.amount = -? AND p.transfer_acct = ? AND +t.tombstone = 0
       AND IFNULL(t.transferred_id, ?) = ?
     ORDER BY t.id`,
    [accountId, row.date, row.amount, row.acct, row.id, row.id],
  );
}

function canPair(database: Database, row: StoredTransaction, other: StoredTransaction): boolean {
  return (
    isLiveTransaction(database, other) &&
    (other.transferred_id ?? row.id) === row.id &&
    other.acct !== row.acct &&
    row.isParent !== 1 &&
    other.isParent !== 1
  );
}

/** Deletes `row` only when an app generated it as the second side and it is not confirmed. */
function planUnpairedRepair(
  row: StoredTransaction,
  other: StoredTransaction | null,
  transferAccountId: string | null,
): TransactionRepair {
  const isSecondSide = other !== null && Number(row.sort_order) >= Number(other.sort_order);
  if (isSecondSide && !isConfirmed(row) && row.isChild !== 1 && row.isParent !== 1) {
    return { kind: 'strayCounterpart', rows: [{ id: row.id, tombstone: 1 }] };
  }
  const description = transferAccountId === null ? row.description : null;
  return { kind: 'missingCounterpart', rows: [{ id: row.id, transferred_id: null, description }] };
}

/**
 * Returns the side whose amount applies: a split line, then a side whose amount was set by another device than the one
 * that linked it, and then the side that was set last.
 */
function findEditedSideId(database: Database, ...sides: StoredTransaction[]): string | undefined {
  const selectLatestTimestamp = (column: string): string =>
    `(SELECT max(timestamp) FROM messages_crdt WHERE dataset = 'transactions' AND "row" = t.id AND "column" = '${column}')`;
  return database.selectRow<{ id: string }>(
    `SELECT id, ${selectLatestTimestamp('amount')} AS setAt, ${selectLatestTimestamp('transferred_id')} AS linkedAt
     FROM transactions t WHERE id IN (?, ?)
     ORDER BY isChild DESC, substr(setAt, -16) != substr(linkedAt, -16) DESC, setAt DESC, id`,
    sides.map(({ id }) => id),
  )?.id;
}

/** Deletes one of two postings: the one with fewer corrections of its amount, among those that are not confirmed. */
function planPostingRepair(database: Database, { id }: StoredTransaction): TransactionRepair | null {
  const pair = database.selectRow<{ otherId: string }>(`${DUPLICATE_POSTINGS_SQL} AND t.id = ?`, [id]);
  const postings = (pair === null ? [] : [id, pair.otherId]).map((postingId) => ({
    rowIds: listLinkedTransactionIds(database, [postingId]).sort(),
    editCount: listRowMessages(database, 'transactions', postingId).filter(({ column }) => column === 'amount').length,
  }));
  const [duplicate] = postings
    .filter(({ rowIds }) => !rowIds.some((rowId) => isConfirmed(readTransaction(database, rowId))))
    .sort(
      (first, second) => first.editCount - second.editCount || (first.rowIds.join() < second.rowIds.join() ? -1 : 1),
    );
  return duplicate === undefined
    ? null
    : { kind: 'duplicatePosting', rows: duplicate.rowIds.map((rowId) => ({ id: rowId, tombstone: 1 })) };
}

/** Returns whether a bank or a statement has shown that the payment happened. */
function isConfirmed(row: StoredTransaction | null): boolean {
  return row !== null && (row.cleared === 1 || row.financial_id !== null);
}
