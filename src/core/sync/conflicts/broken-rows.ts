import { listClosedBalances, restoreAccount } from '../../domain/account-closing/closed-balances';
import { diffRow, type Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { getWriteDetails } from '../../domain/history/get-history-details';
import type { HistoryDetails } from '../../domain/history/history-details';
import { listBrokenTransactions } from '../../domain/history/list-broken-transactions';
import { readStoredRow } from '../../domain/history/read-stored-row';
import { listLinkedTransactionIds } from './linked-rows';
import { planMoveRepair } from './overwritten-moves';
import {
  DUPLICATE_POSTINGS_SQL,
  planTransactionRepair,
  repairTransactions,
  type TransactionRepairKind,
} from './transaction-repairs';

/** Data that makes a balance or the budget wrong. It is repaired only when the user asks. */
export interface BrokenRow {
  kind: Exclude<TransactionRepairKind, 'splitStatus'> | 'closedAccount' | 'overwrittenMove';
  /** The id of the transaction or account, or the timestamp of the month note that reveals an overwritten move. */
  id: string;
  /** Identifies the fault, which several rows can share. */
  key: string;
  /** The row, and what the repair changes. */
  details: HistoryDetails;
}

/** Returns the faults of `transactionIds` and their linked rows. */
export function listBrokenTransactionRows(database: Database, transactionIds: readonly string[]): BrokenRow[] {
  const duplicates = database.selectRows<{ id: string }>(`${DUPLICATE_POSTINGS_SQL} AND t.id IN (${VALUE_LIST_SQL})`, [
    JSON.stringify(transactionIds),
  ]);
  const suspectIds = [
    ...listBrokenTransactions(database, transactionIds).flatMap(({ rowIds }) => rowIds),
    ...duplicates.map(({ id }) => id),
  ];
  return listLinkedTransactionIds(database, suspectIds).flatMap((id) => {
    const { kind, rows = [] } = planTransactionRepair(database, id) ?? {};
    const rowChanges = rows.map((row) => diffRow('transactions', readStoredRow(database, 'transactions', row.id), row));
    // No total depends on the status of a line, and older budgets often have it wrong.
    const isHarmless = kind === 'splitStatus';
    const key = [kind, ...rows.map((row) => row.id).sort()].join('/');
    return kind === undefined || isHarmless ? [] : { kind, id, key, details: getWriteDetails(database, rowChanges) };
  });
}

export function listOverwrittenMoves(database: Database, noteTimestamps: readonly string[]): BrokenRow[] {
  return noteTimestamps.flatMap((id) => {
    const rowChanges = planMoveRepair(database, id);
    const details = getWriteDetails(database, rowChanges);
    return rowChanges.length === 0 ? [] : { kind: 'overwrittenMove', id, key: id, details };
  });
}

export function listBrokenAccounts(database: Database): BrokenRow[] {
  return listClosedBalances(database).map(({ id, name, balance }) => ({
    kind: 'closedAccount',
    id,
    key: `${id}/${balance}`,
    details: { summary: [name, balance], fieldChanges: [] },
  }));
}

/** Repairs `brokenRows`. Each repair is planned again from the current rows, so it skips a fault that is already gone. */
export function repairBrokenRows(change: Change, brokenRows: readonly BrokenRow[]): void {
  brokenRows.forEach((brokenRow) => repairBrokenRow(change, brokenRow));
}

function repairBrokenRow(change: Change, { kind, id }: BrokenRow): void {
  if (kind === 'closedAccount') {
    restoreAccount(change, id);
  } else if (kind === 'overwrittenMove') {
    for (const { table, rowId, cells, isRelative, isIdempotent } of planMoveRepair(change.database, id)) {
      const values = Object.fromEntries(cells.map(({ column, value }) => [column, value]));
      change.writeRows(table, [{ ...values, id: rowId }], { isRelative, isIdempotent });
    }
  } else {
    repairTransactions(change, [id]);
  }
}
