import type { Budget } from '../changes/budget';
import type { Change } from '../changes/change';
import { commitChange, type CommittedChange } from '../changes/commit-change';
import { getToday } from '../dates/calendar-date';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import { createImportDrafter, type DraftImport } from './create-import-drafter';
import type { ImportEntry } from './import-entry';

/** Keeps one synchronous step under 100 ms without a JIT, also when every record creates a payee. */
const CHUNK_SIZE = 25;

interface ChunkedCommand<Result> {
  description: string;
  runChunk: (change: Change, entries: ImportEntry[], draftImport: DraftImport) => Result;
  signal?: AbortSignal;
}

/** Commits each chunk as its own change, and yields before each. A single chunk runs synchronously. */
export async function commitInChunks<Result>(
  budget: Budget,
  entries: ImportEntry[],
  { description, runChunk, signal }: ChunkedCommand<Result>,
): Promise<CommittedChange<Result>[]> {
  const commits: CommittedChange<Result>[] = [];
  let draftImport = createImportDrafter(budget.database, getToday(budget.clock));
  const chunks = splitIntoChunks(entries);
  for (const chunk of chunks) {
    const { revision } = budget.lastCommit.getState();
    if (chunks.length > 1) {
      await yieldToEventLoop(signal);
    }
    // Another commit may have changed the rules, the accounts or the payees.
    if (budget.lastCommit.getState().revision !== revision) {
      draftImport = createImportDrafter(budget.database, getToday(budget.clock));
    }
    commits.push(commitChange(budget, description, (change) => runChunk(change, chunk, draftImport)));
  }
  return commits;
}

/** Records of one amount compete for the same transactions, so they stay in one chunk when they fit. */
function splitIntoChunks(entries: ImportEntry[]): ImportEntry[][] {
  const chunks: ImportEntry[][] = [];
  for (const [, group = []] of Object.entries(Object.groupBy(entries, ({ record }) => `amount ${record.amount}`))) {
    const lastChunk = chunks.at(-1);
    if (lastChunk !== undefined && lastChunk.length + group.length <= CHUNK_SIZE) {
      lastChunk.push(...group);
    } else {
      for (let index = 0; index < group.length; index += CHUNK_SIZE) {
        chunks.push(group.slice(index, index + CHUNK_SIZE));
      }
    }
  }
  return chunks;
}
