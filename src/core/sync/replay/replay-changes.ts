import type { Budget } from '../../changes/budget';
import { queryBuilder } from '../../database/query-builder';
import { getToday } from '../../dates/calendar-date';
import { getHistoryDetails } from '../../history/get-history-details';
import { copyImportEntries } from '../../imports/copy-import-entries';
import { yieldToEventLoop } from '../../scheduling/yield-to-event-loop';
import { KnownValues } from './known-values';
import { getLastChangeId, listPastChanges, listReplayCandidates } from './list-replay-candidates';
import { replayChange } from './replay-change';
import { REPLAY_REPORT, type ReplayReport } from './replay-report';
import { UncertainTransactions } from './uncertain-transactions';

interface ReplayOptions {
  shouldApplyChanges: boolean;
  signal?: AbortSignal;
  /** Runs in the same synchronous step as the last read of `oldBudget`, so that no edit can occur between the two. */
  onReplayed: () => void;
}

/**
 * Carries this phone's changes and settings over to a new download of the budget, and stores `REPLAY_REPORT` there.
 * `oldBudget` may be edited meanwhile.
 */
export async function replayChanges(
  oldBudget: Budget,
  newBudget: Budget,
  { shouldApplyChanges, signal, onReplayed }: ReplayOptions,
): Promise<void> {
  const oldDatabase = oldBudget.database;
  const context = { oldDatabase, newBudget, shouldApplyChanges, knownValues: new KnownValues() };
  const unreviewedChanges = oldBudget.settings.getValue(REPLAY_REPORT)?.refusedChanges ?? [];
  // A deletionEntryId is valid only in the history of the old copy.
  const report: ReplayReport = {
    appliedCount: 0,
    refusedChanges: unreviewedChanges.map(({ description, timeMs, reason, details }) => ({
      description,
      timeMs,
      reason,
      details,
    })),
  };
  const uncertainTransactions = new UncertainTransactions(newBudget);

  let lastId = getLastChangeId(oldDatabase);
  let pastChanges = await listReplayCandidates(oldDatabase, newBudget.database, { lastId, signal });
  do {
    pastChanges.forEach((pastChange) => context.knownValues.addChange(pastChange));
    for (const pastChange of pastChanges) {
      const { id, description, timeMs } = pastChange;
      uncertainTransactions.inspectChange(pastChange);
      const outcome = await replayChange(context, pastChange);
      if (outcome === 'applied') {
        report.appliedCount += 1;
      } else if (outcome !== 'present') {
        report.refusedChanges.push({
          description,
          timeMs,
          reason: outcome,
          details: getHistoryDetails(oldDatabase, id),
        });
      }
      await yieldToEventLoop(signal);
    }
    pastChanges = listPastChanges(oldDatabase, lastId, Number.MAX_SAFE_INTEGER);
    lastId = getLastChangeId(oldDatabase);
  } while (pastChanges.length > 0);

  const uncertainChanges = uncertainTransactions.deleteTransactions();
  report.appliedCount = Math.max(0, report.appliedCount - uncertainChanges.length);
  report.refusedChanges.unshift(...uncertainChanges);

  copySettings(oldBudget, newBudget);
  copyImportEntries(oldDatabase, newBudget.database, getToday(oldBudget.clock));
  newBudget.settings.setValue(REPLAY_REPORT, report);
  onReplayed();
}

function copySettings({ database: source }: Budget, { database: target }: Budget): void {
  target.runTransaction(() => {
    for (const row of source.selectRows(queryBuilder.selectFrom('client_values').selectAll())) {
      target.runStatement(queryBuilder.replaceInto('client_values').values(row));
    }
  });
}
