import { createPayeeFinder, type FindPayeeByName } from '../../domain/payees/payee-queries';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { getToday, type CalendarDate } from '../../foundation/dates/calendar-date';
import { toDayNumber } from '../../foundation/dates/day-number';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import type { ChangeDescription } from '../../storage/changes/change-description';
import { createBatchCommitter, type CommittedChange } from '../../storage/changes/commit-change';
import type { Database } from '../../storage/database/database';
import type { ImportEntry } from '../import-entry';
import { createImportDrafter, type DraftImport } from './create-import-drafter';
import { listScheduleCandidates, type ScheduleCandidate } from './list-schedule-candidates';

/** Keeps one synchronous step under 100 ms without a JIT, also when every record creates a payee. */
const CHUNK_SIZE = 25;

/** What the chunks of one import share, so that the rules, the payees and the schedules are read once. */
export interface ImportContext {
  draftImport: DraftImport;
  findPayeeByName: FindPayeeByName;
  schedules: ScheduleCandidate[];
}

type RunChunk<Value> = (change: Change, entries: ImportEntry[], context: ImportContext) => Value;

/** Its commits all belong to one History entry. */
interface ImportBatch {
  commitStep<Value>(runCommand: (change: Change) => Value): CommittedChange<Value>;
  /** Commits each of `chunks` as a step. It yields before each, unless there is only one. */
  commitChunks<Value>(chunks: ImportEntry[][], runChunk: RunChunk<Value>): Promise<CommittedChange<Value>[]>;
}

export function createImportContext(database: Database, today: CalendarDate): ImportContext {
  return {
    draftImport: createImportDrafter(database, today),
    findPayeeByName: createPayeeFinder(database),
    schedules: listScheduleCandidates(database, today),
  };
}

export function startImportBatch(budget: Budget, description: ChangeDescription, signal?: AbortSignal): ImportBatch {
  const commitStep = createBatchCommitter(budget, description);
  const getRevision = (): number => budget.lastCommit.getState().revision;
  let context: ImportContext | undefined;
  let contextRevision: number | undefined;

  /** Another commit may have changed the rules, the accounts, the payees or the schedules. */
  function getContext(): ImportContext {
    if (context === undefined || contextRevision !== getRevision()) {
      context = createImportContext(budget.database, getToday(budget.clock));
      contextRevision = getRevision();
    }
    return context;
  }

  const commitChunks: ImportBatch['commitChunks'] = async (chunks, runChunk) => {
    const commits = [];
    for (const chunk of chunks) {
      if (chunks.length > 1) {
        // Reading the context and running the chunk are separate steps.
        getContext();
        await yieldToEventLoop(signal);
      }
      commits.push(commitStep((change) => runChunk(change, chunk, getContext())));
      contextRevision = getRevision();
    }
    return commits;
  };
  return { commitStep, commitChunks };
}

/**
 * Splits `entries` into chunks of `CHUNK_SIZE`. Records of one amount compete for the same transactions, so they stay
 * in one chunk when they fit, the oldest first.
 */
export function splitIntoChunks(entries: ImportEntry[]): ImportEntry[][] {
  const chunks: ImportEntry[][] = [];
  for (const [, group = []] of Object.entries(Object.groupBy(entries, ({ record }) => `amount ${record.amount}`))) {
    const lastChunk = chunks.at(-1);
    if (lastChunk !== undefined && lastChunk.length + group.length <= CHUNK_SIZE) {
      lastChunk.push(...group);
    } else {
      group.sort((first, second) => toDayNumber(first.record.date) - toDayNumber(second.record.date));
      for (let index = 0; index < group.length; index += CHUNK_SIZE) {
        chunks.push(group.slice(index, index + CHUNK_SIZE));
      }
    }
  }
  return chunks;
}
