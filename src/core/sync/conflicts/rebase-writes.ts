import { listClosedBalances, restoreAccount } from '../../domain/account-closing/closed-balances';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import { listReceivedMessages } from '../../storage/changes/message-log';
import { findFirstUnsentId } from '../../storage/changes/outbox';
import type { Database } from '../../storage/database/database';
import { listBrokenTransactions } from '../../domain/history/list-broken-transactions';
import { readStoredRow } from '../../domain/history/read-stored-row';
import type { Conflict, ConflictReason } from './conflict-notices';
import { createGroupKeyGetter, listAffectedTransactionIds, listLinkedTransactionIds } from './linked-rows';
import { mergeWrite } from './merge-write';
import {
  clearWrite,
  findDiscardReason,
  matchReceivedPostings,
  removeCancelledWrites,
  replaceRowIds,
} from './redundant-writes';
import { repairTransactions, type TransactionRepairKind } from './transaction-repairs';
import { amendHistoryEntry, getRowKey, listUnsentWrites, retractWrites, type UnsentWrite } from './unsent-writes';

/** The unsent writes to one row, or to one transaction with its lines and counterparts. All of them apply, or none. */
interface WriteGroup {
  writes: UnsentWrite[];
  transactionIds: string[];
  /** The faults that the server's rows already have. Actual itself stores unbalanced splits. */
  existingViolationKeys: string[];
  conflicts: Conflict[];
  rejectionReason: ConflictReason | null;
}

/** These repairs carry one device's edit over to the rows that the other added, and discard nothing. */
const LOSSLESS_REPAIR_KINDS: TransactionRepairKind[] = [
  'splitFields',
  'splitStatus',
  'unbalancedSplit',
  'transferLink',
  'transferAmounts',
];

/**
 * Retracts the unsent writes to rows that other devices have changed meanwhile, and makes them again on top of those
 * changes. Call it inside a transaction. A second call changes nothing, because the new writes follow every received
 * message in the log.
 */
export function rebaseWrites(budget: Budget): Conflict[] {
  const { database } = budget;
  const writes = listUnsentWrites(database);
  const postingIds = matchReceivedPostings(database, writes);
  const discardConflicts = listDiscardConflicts(database, writes);
  const discardedWrites = new Set(discardConflicts.map(({ write }) => write));
  const staleGroups = groupStaleWrites(
    database,
    writes,
    (write) => discardedWrites.has(write) || postingIds.has(write.rowId),
  );

  retractWrites(database, staleGroups.flat());
  const groups = staleGroups.map((groupWrites) =>
    createGroup(
      database,
      groupWrites.map((write) => (discardedWrites.has(write) ? clearWrite(write) : replaceRowIds(write, postingIds))),
    ),
  );
  applyGroups(budget, groups);
  groups.forEach((group) => validateGroup(budget, group));
  retractRejectedGroups(database, groups);

  return [
    ...discardConflicts,
    ...groups.flatMap((group) =>
      group.rejectionReason === null ? group.conflicts : toConflicts(group.rejectionReason, group.writes),
    ),
    ...reopenAccountsWithBalance(budget),
  ];
}

function toConflicts(reason: ConflictReason, writes: UnsentWrite[]): Conflict[] {
  return writes.map((write) => ({ reason, write }));
}

/** Returns a conflict for every write of the changes that are discarded whole. */
function listDiscardConflicts(database: Database, writes: UnsentWrite[]): Conflict[] {
  return [...Map.groupBy(writes, ({ historyEntryId }) => historyEntryId).values()].flatMap((changeWrites) => {
    const [reason] = changeWrites.flatMap((write) => findDiscardReason(database, write) ?? []);
    return reason === undefined ? [] : toConflicts(reason, changeWrites);
  });
}

/** Returns the groups of `writes` that precede a received message for one of their rows, or have a redundant write. */
function groupStaleWrites(
  database: Database,
  writes: UnsentWrite[],
  isRedundant: (write: UnsentWrite) => boolean,
): UnsentWrite[][] {
  const getGroupKey = createGroupKeyGetter(database, writes);
  const firstUnsentId = findFirstUnsentId(database) ?? 0;
  const receivedMessages = [...Map.groupBy(writes, ({ table }) => table)].flatMap(([table, tableWrites]) => {
    const rowIds =
      table === 'transactions' ? listAffectedTransactionIds(database, writes) : tableWrites.map(({ rowId }) => rowId);
    return listReceivedMessages(database, table, rowIds, firstUnsentId);
  });
  const messagesByGroup = Map.groupBy(receivedMessages, ({ dataset, row }) =>
    getGroupKey({ table: dataset, rowId: row }),
  );
  const isStale = (write: UnsentWrite): boolean =>
    isRedundant(write) || (messagesByGroup.get(getGroupKey(write)) ?? []).some(({ id }) => id > write.messageId);
  return [...Map.groupBy(writes, getGroupKey).values()].filter((groupWrites) => groupWrites.some(isStale));
}

function createGroup(database: Database, retractedWrites: UnsentWrite[]): WriteGroup {
  const writes = removeCancelledWrites(retractedWrites);
  const transactionIds = listAffectedTransactionIds(database, writes);
  const existingViolationKeys = listBrokenTransactions(database, transactionIds).map(({ key }) => key);
  return { writes, transactionIds, existingViolationKeys, conflicts: [], rejectionReason: null };
}

/**
 * Applies the writes of `groups` in their original order. Each write returns to its own history entry, so History and
 * Undo show the merged values.
 */
function applyGroups(budget: Budget, groups: WriteGroup[]): void {
  const steps = groups.flatMap((group) => group.writes.map((write) => ({ group, write })));
  steps.sort((first, second) => first.write.historyEntryId - second.write.historyEntryId);
  for (const [historyEntryId, changeSteps] of Map.groupBy(steps, ({ write }) => write.historyEntryId)) {
    amendHistoryEntry(budget, historyEntryId, (change) =>
      changeSteps.forEach(({ group, write }) => applyWrite(change, group, write)),
    );
  }
}

function applyWrite(change: Change, group: WriteGroup, write: UnsentWrite): void {
  const result = mergeWrite(change.database, write, group.writes);
  if (result.status === 'rejected') {
    group.rejectionReason ??= result.reason;
  } else {
    const { table, rowId, isRelative, isIdempotent } = write;
    change.writeRows(table, [{ ...result.values, id: rowId }], { isRelative, isIdempotent });
    group.conflicts.push(...result.conflicts);
  }
}

/** Repairs a split or transfer that `group` broke, or else rejects the group. */
function validateGroup(budget: Budget, group: WriteGroup): void {
  const { writes, transactionIds, existingViolationKeys, conflicts } = group;
  const isBroken = (): boolean =>
    listBrokenTransactions(budget.database, transactionIds).some(({ key }) => !existingViolationKeys.includes(key));
  const lastWrite = writes.at(-1);
  if (lastWrite === undefined || group.rejectionReason !== null || !isBroken()) {
    return;
  }
  // Otherwise the rows mix two versions, and a repair would complete something that nobody entered.
  if (conflicts.length === 0 && !haveBothSetLineAmounts(budget.database, group)) {
    amendHistoryEntry(budget, lastWrite.historyEntryId, (change) => {
      if (repairTransactions(change, transactionIds, LOSSLESS_REPAIR_KINDS).includes('unbalancedSplit')) {
        const changeWrites = writes.filter(({ historyEntryId }) => historyEntryId === lastWrite.historyEntryId);
        conflicts.push(...toConflicts('remainderAdded', changeWrites));
      }
    });
  }
  if (isBroken()) {
    group.rejectionReason = 'inconsistent';
  }
}

function haveBothSetLineAmounts(database: Database, { writes, transactionIds }: WriteGroup): boolean {
  const isAmount = ({ column }: { column: string }): boolean => column === 'amount';
  const lineIds = transactionIds.filter((id) => readStoredRow(database, 'transactions', id).isChild === 1);
  const write = writes.find(({ rowId, cells }) => lineIds.includes(rowId) && cells.some(isAmount));
  return write !== undefined && listReceivedMessages(database, 'transactions', lineIds, write.messageId).some(isAmount);
}

function retractRejectedGroups(database: Database, groups: WriteGroup[]): void {
  const rejectedGroups = groups.filter(({ rejectionReason }) => rejectionReason !== null);
  // The linked rows are listed again, because a repair may have added a line.
  const rowKeys = new Set(
    rejectedGroups.flatMap(({ writes, transactionIds }) => [
      ...writes.map(getRowKey),
      ...listLinkedTransactionIds(database, transactionIds).map((rowId) => getRowKey({ table: 'transactions', rowId })),
    ]),
  );
  if (rowKeys.size > 0) {
    retractWrites(
      database,
      listUnsentWrites(database).filter((write) => rowKeys.has(getRowKey(write))),
    );
  }
}

/** Reopens each account that one device closed while another changed its balance, because no total counts it. */
function reopenAccountsWithBalance(budget: Budget): Conflict[] {
  const { database } = budget;
  const accountIds = listClosedBalances(database).map(({ id }) => id);
  const writes = accountIds.length === 0 ? [] : listUnsentWrites(database);
  return accountIds.flatMap((accountId) => {
    const write = writes.findLast((candidate) => affectsClosedBalance(database, candidate, accountId));
    if (write === undefined) {
      return [];
    }
    amendHistoryEntry(budget, write.historyEntryId, (change) => restoreAccount(change, accountId));
    return toConflicts('accountReopened', [write]);
  });
}

/** Returns whether `write` closes the account `accountId` or changes its balance. */
function affectsClosedBalance(database: Database, { table, rowId, cells }: UnsentWrite, accountId: string): boolean {
  if (table === 'accounts') {
    return rowId === accountId && cells.some(({ column }) => ['closed', 'tombstone'].includes(column));
  }
  const isInAccount = readStoredRow(database, table, rowId).acct === accountId;
  return cells.some(
    ({ column, previousValue }) =>
      ['acct', 'amount', 'tombstone'].includes(column) && (isInAccount || previousValue === accountId),
  );
}
