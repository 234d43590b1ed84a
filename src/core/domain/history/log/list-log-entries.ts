import { runStepsInChunks, type SteppedTask } from '../../../foundation/async/stepped-task';
import { toStoredMonth, type Month } from '../../../foundation/dates/month';
import { getLastMessageId, IS_RECEIVED_SQL, type LoggedMessage } from '../../../storage/changes/message-log';
import { getLowerBoundTimestamp, MAX_TIMESTAMP, type Timestamp } from '../../../storage/crdt/timestamp';
import type { Database } from '../../../storage/database/database';
import { VALUE_LIST_SQL } from '../../../storage/database/sql-condition';
import { getBudgetTable, getBudgetType } from '../../budget/budget-type';
import { hasListedChange, readLogEntry, type LogEntry } from './log-entry';
import { LISTED_COLUMNS, listTransactionRowIds } from './log-subjects';

export type LogScope =
  | { type: 'otherDevices'; startTimeMs: number }
  /** The other devices' messages that arrived after message `afterId`, whatever their time. */
  | { type: 'received'; afterId: number }
  | { type: 'deleted' }
  | { type: 'transaction'; transactionId: string }
  | { type: 'budgetedAmount'; categoryId: string; month: Month };

/** A chunk of messages, newest first. */
type MessageChunks = Iterable<LoggedMessage[]>;

const CHUNK_MESSAGE_COUNT = 1000;
const CHUNK_DELETION_COUNT = 100;
const CHUNK_STEP_COUNT = 40;

const LISTED_CELLS = Object.entries(LISTED_COLUMNS).flatMap(([table, columns]) =>
  columns.map((column) => `'${table}.${column}'`),
);

/** One reconciliation changes the status of hundreds of rows, so only a transaction's own history lists a status. */
const IS_OTHER_DEVICE_CHANGE_SQL = `${IS_RECEIVED_SQL} AND dataset || '.' || "column" IN (${LISTED_CELLS.join()})
  AND "column" NOT IN ('cleared', 'reconciled')`;

/** Resolves with the newest `limit` entries of `scope`. */
export function listLogEntries(
  database: Database,
  signal: AbortSignal | undefined,
  scope: LogScope,
  limit: number,
): Promise<LogEntry[]> {
  return runStepsInChunks(collectEntries(database, scope, limit), CHUNK_STEP_COUNT, signal);
}

function* collectEntries(database: Database, scope: LogScope, limit: number): SteppedTask<LogEntry[]> {
  const entries: LogEntry[] = [];
  const readMessageIds = new Set<number>();
  for (const messages of listMessageChunks(database, scope)) {
    for (const message of messages) {
      const entry = readMessageIds.has(message.id) ? null : readLogEntry(database, message);
      if (entry === null) {
        continue;
      }
      entry.messageIds.forEach((id) => readMessageIds.add(id));
      if (hasListedChange(entry) && (scope.type !== 'deleted' || entry.action === 'deleted')) {
        entries.push(entry);
      }
      if (entries.length === limit) {
        return entries;
      }
      yield;
    }
    yield;
  }
  return entries;
}

function listMessageChunks(database: Database, scope: LogScope): MessageChunks {
  switch (scope.type) {
    case 'otherDevices':
      return listMessagesByTime(database, getLowerBoundTimestamp(scope.startTimeMs));
    case 'received':
      return listMessagesByArrival(database, scope.afterId);
    case 'deleted':
      return listDeletionMessages(database);
    case 'transaction':
      return [listTransactionMessages(database, scope.transactionId)];
    case 'budgetedAmount':
      return [listBudgetedAmountMessages(database, scope.categoryId, scope.month)];
  }
}

function* listMessagesByTime(database: Database, start: Timestamp): MessageChunks {
  for (let chunkEnd = MAX_TIMESTAMP; chunkEnd > start;) {
    const chunkStart =
      database.selectRow<{ timestamp: Timestamp }>(
        `SELECT timestamp FROM messages_crdt WHERE timestamp >= ? AND timestamp < ?
         ORDER BY timestamp DESC LIMIT 1 OFFSET ${CHUNK_MESSAGE_COUNT}`,
        [start, chunkEnd],
      )?.timestamp ?? start;
    yield database.selectRows(
      `SELECT * FROM messages_crdt WHERE timestamp >= ? AND timestamp < ? AND ${IS_OTHER_DEVICE_CHANGE_SQL}
       ORDER BY timestamp DESC`,
      [chunkStart, chunkEnd],
    );
    chunkEnd = chunkStart;
  }
}

function* listMessagesByArrival(database: Database, afterId: number): MessageChunks {
  for (let endId = getLastMessageId(database); endId > afterId; endId -= CHUNK_MESSAGE_COUNT) {
    yield database.selectRows(
      `SELECT * FROM messages_crdt WHERE id > ? AND id <= ? AND ${IS_OTHER_DEVICE_CHANGE_SQL} ORDER BY id DESC`,
      [Math.max(afterId, endId - CHUNK_MESSAGE_COUNT), endId],
    );
  }
}

/** Lists the messages that deleted a row which is still deleted. */
function* listDeletionMessages(database: Database): MessageChunks {
  let chunkEnd: Timestamp | undefined = MAX_TIMESTAMP;
  while (chunkEnd !== undefined) {
    const messages: LoggedMessage[] = database.selectRows(
      `SELECT * FROM messages_crdt m INDEXED BY client_deletion_messages
       WHERE "column" = 'tombstone' AND value = 'N:1' AND timestamp < ? AND NOT EXISTS (
         SELECT 1 FROM messages_crdt
         WHERE dataset = m.dataset AND "row" = m."row" AND "column" = 'tombstone' AND timestamp > m.timestamp
           AND value != 'N:1')
       ORDER BY timestamp DESC LIMIT ${CHUNK_DELETION_COUNT}`,
      [chunkEnd],
    );
    yield messages;
    chunkEnd = messages.at(-1)?.timestamp;
  }
}

function listTransactionMessages(database: Database, transactionId: string): LoggedMessage[] {
  return database.selectRows(
    `SELECT * FROM messages_crdt WHERE dataset = 'transactions' AND "row" IN (${VALUE_LIST_SQL})
     ORDER BY +timestamp DESC`,
    [JSON.stringify(listTransactionRowIds(database, transactionId))],
  );
}

function listBudgetedAmountMessages(database: Database, categoryId: string, month: Month): LoggedMessage[] {
  const table = getBudgetTable(getBudgetType(database));
  return database.selectRows(
    `SELECT * FROM messages_crdt
     WHERE dataset = ? AND "row" IN (SELECT id FROM ${table} WHERE month = ? AND category = ?) AND "column" = 'amount'
     ORDER BY +timestamp DESC`,
    [table, toStoredMonth(month), categoryId],
  );
}
