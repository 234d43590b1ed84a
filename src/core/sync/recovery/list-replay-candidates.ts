import { validate as isUuid, version as getUuidVersion } from 'uuid';
import type { RowChange } from '../../storage/changes/change';
import { serializeValue } from '../../storage/crdt/message';
import { getLowerBoundTimestamp } from '../../storage/crdt/timestamp';
import type { Database } from '../../storage/database/database';
import type { Flag } from '../../storage/database/synced-tables';
import { readStoredRow } from '../../domain/history/read-stored-row';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { type ChangeDescription, parseChangeDescription } from '../../storage/changes/change-description';
import { mergeRowChanges } from '../../domain/history/row-changes';

/** A history entry of the old copy. Each row occurs once in `rowChanges`. */
export interface PastChange {
  id: number;
  timeMs: number;
  description: ChangeDescription;
  /** The server had acknowledged the change before the reset. */
  isSynced: boolean;
  rowChanges: RowChange[];
}

const PAGE_SIZE = 50;
const RANDOM_UUID_VERSION = 4;

/** The tables from which a sync reset removes the rows that have a tombstone. */
const PURGED_TABLES = ['accounts', 'categories', 'category_groups', 'payees', 'rules', 'schedules', 'transactions'];

/**
 * Returns the changes of `oldDatabase` up to id `lastId` that `newDatabase` may lack, oldest first: the unsent ones,
 * and the synced ones after the last that the resetting device is known to have received.
 */
export async function listReplayCandidates(
  oldDatabase: Database,
  newDatabase: Database,
  { lastId, signal }: { lastId: number; signal?: AbortSignal },
): Promise<PastChange[]> {
  const firstUnsentId = oldDatabase.selectRow<{ id: number | null }>(
    'SELECT min(history_id) AS id FROM client_outbox',
  )?.id;
  const candidates: PastChange[] = [];
  let isReceived = false;
  let firstId = 1;
  for (let pageEndId = lastId; pageEndId >= firstId; pageEndId -= PAGE_SIZE) {
    for (const pastChange of listPastChanges(oldDatabase, pageEndId - PAGE_SIZE, pageEndId).reverse()) {
      // Changes reach other devices in order, so a device that has this change has also received the earlier ones.
      if (!isReceived && pastChange.isSynced && isCertainlyReceived(newDatabase, pastChange)) {
        isReceived = true;
        firstId = firstUnsentId ?? pastChange.id;
      }
      if (!pastChange.isSynced || !isReceived) {
        candidates.push(pastChange);
      }
    }
    await yieldToEventLoop(signal);
  }
  return candidates.reverse();
}

/**
 * Returns whether `database` lacks a row that `pastChange` would have created and that no device can remove. An old
 * value proves nothing, because another device may have written it back.
 */
export function isCertainlyUnreceived(database: Database, { rowChanges }: PastChange): boolean {
  return rowChanges.some(
    ({ table, rowId }) => !PURGED_TABLES.includes(table) && !('id' in readStoredRow(database, table, rowId)),
  );
}

function isCertainlyReceived(database: Database, pastChange: PastChange): boolean {
  return hasCreatedRow(database, pastChange) || hasLoggedChange(database, pastChange);
}

/**
 * Returns whether the log of `database` has every cell of the change. A download that does not follow a reset still has
 * the messages of the acknowledged changes.
 */
function hasLoggedChange(database: Database, { rowChanges, timeMs }: PastChange): boolean {
  return (
    rowChanges.length > 0 &&
    rowChanges.every(({ table, rowId, cells }) =>
      cells.every(({ column, value }) =>
        database.selectRow(
          `SELECT 1 FROM messages_crdt
         WHERE dataset = ? AND "row" = ? AND "column" = ? AND value = ? AND +timestamp >= ?`,
          [table, rowId, column, serializeValue(value), getLowerBoundTimestamp(timeMs)],
        ),
      ),
    )
  );
}

/**
 * Returns whether `database` has a row that the change inserted. A row with a random id can only have come from this
 * change. An equal value could be a coincidence.
 */
function hasCreatedRow(database: Database, { rowChanges }: PastChange): boolean {
  return rowChanges.some(
    ({ table, rowId, isInsert }) =>
      isInsert &&
      // A note has the id of its account or category.
      table !== 'notes' &&
      isUuid(rowId) &&
      getUuidVersion(rowId) === RANDOM_UUID_VERSION &&
      'id' in readStoredRow(database, table, rowId),
  );
}

export function getLastChangeId(database: Database): number {
  return database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM client_history')?.id ?? 0;
}

export function listPastChanges(database: Database, afterId: number, lastId: number): PastChange[] {
  return database
    .selectRows<Pick<PastChange, 'id' | 'timeMs'> & { description: string; isSynced: Flag; rowChangesJson: string }>(
      `SELECT id, created_at AS timeMs, description, row_changes AS rowChangesJson,
         id NOT IN (SELECT history_id FROM client_outbox) AS isSynced
       FROM client_history WHERE id > ? AND id <= ? ORDER BY id`,
      [afterId, lastId],
    )
    .map(({ isSynced, rowChangesJson, description, ...row }) => ({
      ...row,
      description: parseChangeDescription(description),
      isSynced: isSynced === 1,
      rowChanges: mergeRowChanges(JSON.parse(rowChangesJson)),
    }));
}
