import type { Budget } from '../../storage/changes/budget';
import { writeCells } from '../../storage/changes/write-cells';
import { EPOCH_TIMESTAMP } from '../../storage/crdt/timestamp';
import type { Database } from '../../storage/database/database';
import { getToday } from '../../foundation/dates/calendar-date';
import { getHistoryDetails } from '../../domain/history/get-history-details';
import { copyImportEntries } from '../../imports/copy-import-entries';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { ADDED_MIGRATION_IDS } from '../../storage/budget-file/migrate-actual-schema';
import { applyWrites } from './apply-writes';
import { KnownValues, listMissingWrites } from './list-missing-writes';
import {
  getLastChangeId,
  isCertainlyUnreceived,
  listPastChanges,
  listReplayCandidates,
  type PastChange,
} from './list-replay-candidates';
import { getListedReason } from './listed-changes';
import { REPLAY_REPORT, type ReplayReport } from './replay-report';

interface ReplayOptions {
  shouldApplyChanges: boolean;
  signal?: AbortSignal;
  /** Runs in the same synchronous step as the last read of `oldBudget`, so that no edit can occur between the two. */
  onReplayed?: () => void;
}

/**
 * Carries this phone's changes and settings over to a new download of the budget, and stores `REPLAY_REPORT` there.
 * An acknowledged change is applied only when the download certainly never had it, because another device may have
 * reverted it. `oldBudget` may be edited meanwhile.
 */
export async function replayChanges(
  oldBudget: Budget,
  newBudget: Budget,
  { shouldApplyChanges, signal, onReplayed }: ReplayOptions,
): Promise<void> {
  const oldDatabase = oldBudget.database;
  const newDatabase = newBudget.database;
  const context = { oldDatabase, newDatabase, knownValues: new KnownValues() };
  const unreviewedChanges = oldBudget.settings.getValue(REPLAY_REPORT)?.refusedChanges ?? [];
  const report: ReplayReport = {
    appliedCount: 0,
    // A deletionEntryId is valid only in the history of the old copy.
    refusedChanges: unreviewedChanges.map(({ deletionEntryId: _deletionEntryId, ...listedChange }) => listedChange),
  };
  let hasUnreceivedChange = false;

  function replayChange(pastChange: PastChange): void {
    const { id, description, timeMs, isSynced } = pastChange;
    const rowChanges = listMissingWrites(context, pastChange);
    if (rowChanges.length === 0) {
      return;
    }
    // Changes reach other devices in order, so no change after an unreceived one was received.
    hasUnreceivedChange ||= isSynced && isCertainlyUnreceived(newDatabase, pastChange);
    const isDryRun = !shouldApplyChanges || (isSynced && !hasUnreceivedChange);
    const result = applyWrites(newBudget, { description, rowChanges }, { isDryRun });
    if (result.isOk && !isDryRun) {
      report.appliedCount += 1;
      return;
    }
    const uncertainty = rowChanges.some(({ isInsert }) => isInsert) ? 'possiblyDeleted' : 'possiblyReverted';
    const dryRunReason = shouldApplyChanges ? uncertainty : 'declined';
    const reason = result.isOk ? dryRunReason : getListedReason(report.refusedChanges, rowChanges, result.rejection);
    const details = getHistoryDetails(oldDatabase, id);
    report.refusedChanges.push({ description, timeMs, reason, rowChanges, details });
  }

  let lastId = getLastChangeId(oldDatabase);
  let pastChanges = await listReplayCandidates(oldDatabase, newDatabase, { lastId, signal });
  do {
    pastChanges.forEach((pastChange) => context.knownValues.addChange(pastChange));
    for (const pastChange of pastChanges) {
      replayChange(pastChange);
      await yieldToEventLoop(signal);
    }
    pastChanges = listPastChanges(oldDatabase, lastId, Number.MAX_SAFE_INTEGER);
    lastId = getLastChangeId(oldDatabase);
  } while (pastChanges.length > 0);

  copySettings(oldBudget, newBudget);
  copyImportEntries(oldDatabase, newDatabase, getToday(oldBudget.clock));
  newBudget.settings.setValue(REPLAY_REPORT, report);
  onReplayed?.();
}

/** Writes the cells of the unsent changes to `tables` again, in a copy that has lost rows of those tables. */
export function restoreUnsentCells(database: Database, tables: string[]): void {
  const unsentChanges = listPastChanges(database, 0, getLastChangeId(database)).filter(({ isSynced }) => !isSynced);
  for (const { table, rowId, cells } of unsentChanges.flatMap(({ rowChanges }) => rowChanges)) {
    if (tables.includes(table)) {
      const cellsByColumn = new Map(cells.map(({ column, value }) => [column, { timestamp: EPOCH_TIMESTAMP, value }]));
      writeCells(database, table, new Map([[rowId, cellsByColumn]]));
    }
  }
}

/**
 * Copies the budget's settings from `source` to `target`. The added migrations describe one file, so they are not
 * copied.
 */
function copySettings({ database: source }: Budget, { database: target }: Budget): void {
  const rows = source.selectRows<{ key: string; value: string }>(
    'SELECT key, value FROM client_values WHERE key != ?',
    [ADDED_MIGRATION_IDS.key],
  );
  target.runTransaction(() => {
    for (const { key, value } of rows) {
      target.runStatement('REPLACE INTO client_values (key, value) VALUES (?, ?)', [key, value]);
    }
  });
}
