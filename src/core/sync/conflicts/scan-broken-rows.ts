import { type } from 'arktype';
import { isMonthNoteId } from '../../domain/budget/budget-notes';
import type { LoggedMessage } from '../../storage/changes/message-log';
import type { Database } from '../../storage/database/database';
import { scanTransactions } from '../../storage/database/scan-transactions';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { createBudgetSettings } from '../../storage/settings/create-budget-settings';
import type { Setting } from '../../storage/settings/settings-store';
import { listBrokenAccounts, listBrokenTransactionRows, listOverwrittenMoves, type BrokenRow } from './broken-rows';
import { listLinkedTransactionIds } from './linked-rows';

const CHUNK_MESSAGE_COUNT = 500;

/** The next rows are listed once these are repaired or ignored. */
const MAX_LISTED_ROW_COUNT = 50;

const checkpointSchema = type({
  /** The last message that was checked. Null when the log was empty. */
  timestamp: 'string | null',
  brokenRows: type({ id: 'string', key: 'string' }).array(),
});

type Checkpoint = typeof checkpointSchema.infer;
type RowReference = Checkpoint['brokenRows'][number];

const CHECKPOINT: Setting<Checkpoint | null> = {
  key: 'brokenRowCheckpoint',
  schema: checkpointSchema,
  defaultValue: null,
};

export const IGNORED_BROKEN_ROW_KEYS: Setting<string[]> = {
  key: 'ignoredBrokenRowKeys',
  schema: type('string[]'),
  defaultValue: [],
};

/**
 * Returns the broken rows except those in `ignoredKeys`. Only the first call for a download reads every transaction.
 * Later calls check the rows that messages have written since a stored checkpoint.
 */
export async function scanBrokenRows(
  database: Database,
  signal?: AbortSignal,
  ignoredKeys: readonly string[] = [],
): Promise<BrokenRow[]> {
  await yieldToEventLoop(signal);
  const settings = createBudgetSettings(database);
  let checkpoint = settings.getValue(CHECKPOINT);
  while (true) {
    const messages = checkpoint && listMessagesAfter(database, checkpoint.timestamp);
    if (checkpoint === null || messages === null) {
      checkpoint = await scanAllTransactions(database, signal);
    } else {
      const brokenRows = removeDuplicates([...checkpoint.brokenRows, ...checkWrittenRows(database, messages)]);
      if (messages.length < CHUNK_MESSAGE_COUNT) {
        return listRemainingRows(database, brokenRows, ignoredKeys);
      }
      checkpoint = {
        timestamp: messages.at(-1)?.timestamp ?? null,
        brokenRows: removeRepairedRows(database, brokenRows),
      };
    }
    settings.setValue(CHECKPOINT, checkpoint);
    await yieldToEventLoop(signal);
  }
}

/** Returns the next messages in their order of arrival, or null when the log does not have `timestamp`. */
function listMessagesAfter(database: Database, timestamp: string | null): LoggedMessage[] | null {
  const lastMessage =
    timestamp === null
      ? { id: 0 }
      : database.selectRow<{ id: number }>('SELECT id FROM messages_crdt WHERE timestamp = ?', [timestamp]);
  const sql = `SELECT * FROM messages_crdt WHERE id > ? ORDER BY id LIMIT ${CHUNK_MESSAGE_COUNT}`;
  return lastMessage && database.selectRows<LoggedMessage>(sql, [lastMessage.id]);
}

async function scanAllTransactions(database: Database, signal?: AbortSignal): Promise<Checkpoint> {
  const lastMessage = database.selectRow<LoggedMessage>('SELECT * FROM messages_crdt ORDER BY id DESC LIMIT 1');
  const brokenRows = await scanTransactions(database, { signal }, (bounds) => {
    const rows = database.selectRows<{ id: string }>(
      `SELECT DISTINCT IIF(isChild = 1, parent_id, id) AS id FROM transactions
       WHERE date BETWEEN ? AND ? AND +tombstone = 0
         AND (isParent = 1 OR isChild = 1 OR transferred_id IS NOT NULL OR +schedule IS NOT NULL
           OR +description IN (SELECT id FROM payees WHERE transfer_acct IS NOT NULL))`,
      bounds,
    );
    const transactionIds = rows.map(({ id }) => id);
    return listBrokenTransactionRows(database, transactionIds);
  });
  return { timestamp: lastMessage?.timestamp ?? null, brokenRows: removeDuplicates(brokenRows) };
}

function checkWrittenRows(database: Database, messages: LoggedMessage[]): BrokenRow[] {
  const writtenIds = messages.filter(({ dataset }) => dataset === 'transactions').map(({ row }) => row);
  // A former counterpart still refers to the written row, but no longer the reverse.
  const formerLinks = database.selectRows<{ id: string }>(
    `SELECT substr(value, 3) AS id FROM messages_crdt
     WHERE dataset = 'transactions' AND "row" IN (${VALUE_LIST_SQL}) AND "column" = 'transferred_id'`,
    [JSON.stringify(writtenIds)],
  );
  const transactionIds = listLinkedTransactionIds(database, [...writtenIds, ...formerLinks.map(({ id }) => id)]);
  const noteTimestamps = messages
    .filter(({ dataset, row }) => dataset === 'notes' && isMonthNoteId(row))
    .map(({ timestamp }) => timestamp);
  return [...listBrokenTransactionRows(database, transactionIds), ...listOverwrittenMoves(database, noteTimestamps)];
}

function removeDuplicates(rows: RowReference[]): RowReference[] {
  return [...new Map(rows.map(({ id, key }) => [key, { id, key }])).values()];
}

/** Returns the closed accounts with a balance, and those of `references` that are still broken. */
function listRemainingRows(
  database: Database,
  references: RowReference[],
  ignoredKeys: readonly string[],
): BrokenRow[] {
  const skippedKeys = new Set(ignoredKeys);
  const rows = listBrokenAccounts(database).filter(({ key }) => !skippedKeys.has(key));
  for (const reference of references.filter(({ key }) => !skippedKeys.has(key))) {
    const row = rows.length < MAX_LISTED_ROW_COUNT ? findBrokenRow(database, reference) : undefined;
    if (row !== undefined) {
      rows.push(row);
    }
  }
  return rows;
}

/** Checks only the first rows, which bounds the work in a budget with thousands of broken rows. */
function removeRepairedRows(database: Database, references: RowReference[]): RowReference[] {
  return references.filter((reference, index) => index >= MAX_LISTED_ROW_COUNT || findBrokenRow(database, reference));
}

function findBrokenRow(database: Database, { id, key }: RowReference): BrokenRow | undefined {
  const linkedIds = listLinkedTransactionIds(database, [id]);
  const rows = [...listBrokenTransactionRows(database, linkedIds), ...listOverwrittenMoves(database, [id])];
  return rows.find((row) => row.key === key);
}
