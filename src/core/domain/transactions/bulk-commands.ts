// Each command writes its rows in one batch, and skips ids that are no longer live.
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { parseTags } from '../../foundation/text/parse-tags';
import { preventReimport } from '../preferences/prevent-reimport';
import { getCategorySide } from './category-side';
import {
  listCounterparts,
  listParentAndSplitLines,
  listTransactionsById,
  listWholeTransactions,
} from './list-transactions-by-id';
import { deleteTransferCounterparts } from './transfer-counterpart';
import { validateTransactionPatch } from './validate-transaction-patch';

/**
 * Returns the ids of the rows that store the transactions' categories. Splits and transfers within the budget have
 * none.
 */
export function listCategoryRowIds(database: Database, transactionIds: string[]): string[] {
  // The category side depends only on the account and the transfer payee, so it is looked up once for each pair.
  // A transfer payee is never part of a merge, so it needs no mapping.
  const groups = database.selectRows<{ accountId: string; transferPayeeId: string | null; idsJson: string }>(
    `SELECT t.accountId, payees.id AS transferPayeeId, json_group_array(t.id) AS idsJson
     FROM client_live_transactions AS t
     LEFT JOIN payees ON payees.id = t.unmappedPayeeId AND payees.transfer_acct IS NOT NULL
     WHERE t.id IN (${VALUE_LIST_SQL}) AND t.isParent = 0
     GROUP BY +t.accountId, payees.id`,
    [JSON.stringify(transactionIds)],
  );
  const rowIds = groups.flatMap(({ accountId, transferPayeeId, idsJson }) => {
    const ids: string[] = JSON.parse(idsJson);
    const side = getCategorySide(database, accountId, transferPayeeId);
    if (side === 'counterpart') {
      return listCounterparts(database, listTransactionsById(database, ids)).map((row) => row.id);
    }
    return side === 'own' ? ids : [];
  });
  return [...new Set(rowIds)];
}

export function categorizeTransactions(change: Change, transactionIds: string[], categoryId: string | null): void {
  validateTransactionPatch(change.database, { categoryId });
  const updates = listCategoryRowIds(change.database, transactionIds).map((id) => ({ id, category: categoryId }));
  change.writeRows('transactions', updates);
}

/** Appends `#tagName` to the notes, on both sides of a transfer. It never creates a `tags` row, which could stop sync. */
export function tagTransactions(change: Change, transactionIds: string[], tagName: string): void {
  const counterpartIds = listTransactionsById(change.database, transactionIds).flatMap((row) => row.transferId ?? []);
  const updates = listTransactionsById(change.database, [...transactionIds, ...counterpartIds])
    .filter(({ notes }) => !parseTags(notes).includes(tagName))
    .map(({ id, notes }) => ({ id, notes: notes ? `${notes} #${tagName}` : `#${tagName}` }));
  change.writeRows('transactions', updates);
}

/** Deletes split lines and transfer counterparts too. The id of a split line deletes its whole split. */
export function deleteTransactions(change: Change, transactionIds: string[]): void {
  const rows = listWholeTransactions(change.database, transactionIds).flatMap(listParentAndSplitLines);
  const rowIds = new Set(rows.map((row) => row.id));
  // A transfer with both sides among `rows` needs only their tombstones.
  const oneSidedRows = rows.filter(({ transferId }) => transferId !== null && !rowIds.has(transferId));
  const counterparts = listCounterparts(change.database, oneSidedRows);
  const importedRows = [...rows, ...counterparts].filter((row) => row.importedId !== null);
  new Set(importedRows.map((row) => row.accountId)).forEach((accountId) => preventReimport(change, accountId));
  deleteTransferCounterparts(change, oneSidedRows);
  // A tombstoned row keeps its importedId, which prevents bank sync from importing it again.
  const updates = rows.map(({ id }) => ({ id, tombstone: 1 as const }));
  change.writeRows('transactions', updates);
}
