import { getAccount } from '../../../domain/accounts/list-accounts';
import { forEachInSteps, runStepsInChunks, type SteppedTask } from '../../../foundation/async/stepped-task';
import { AppError } from '../../../foundation/errors/app-error';
import type { Budget } from '../../../storage/changes/budget';
import type { Change } from '../../../storage/changes/change';
import type { CommittedChange } from '../../../storage/changes/commit-change';
import type { ImportEntry } from '../../import-entry';
import type { DraftedImport } from '../../pipeline/create-import-drafter';
import { startImportBatch } from '../../pipeline/import-batch';
import { runImportPipeline } from '../../pipeline/import-pipeline';
import { setHistoryId } from '../../queue/transitions';
import type { StatementPlan } from './plan-statement-import';
import { getKnownResults, prepareStatementEntries } from './prepare-statement-entries';
import { saveStatementSettings } from './settings/statement-settings';

/** A cost of 1 is that of adding one transaction. */
const MAX_JOINED_COST = 100;
const NEW_PAYEE_COST = 2;
const STEP_CHUNK_COUNT = 200;

export interface StatementCounts {
  addedCount: number;
  /** The rows that wait in Pending Imports for Same Payment or Keep Both. */
  questionCount: number;
}

/**
 * Imports the file of `plan` as one History entry, and remembers how it was read. After a failure, running it again
 * imports the remaining rows. `onProgress` receives a fraction from 0 to 1.
 */
export async function importStatement(
  budget: Budget,
  plan: StatementPlan,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<CommittedChange<StatementCounts>> {
  const { database, clock, lastCommit } = budget;
  const { accountPlans } = plan;
  const accounts = accountPlans.map(({ download }) => getAccount(database, download.accountId));
  if (accounts.some(({ isClosed }) => isClosed)) {
    throw new AppError('accountDeleted', 'An account of plan was closed after the preview');
  }
  const name = accounts.length === 1 ? (accounts[0]?.name ?? null) : null;
  const { commitChunks, commitStep } = startImportBatch(budget, { type: 'importStatement', name });
  const queuedEntries: ImportEntry[] = [];
  let addedCount = 0;
  /** The budget has this revision as long as only this import has changed it since the preview. */
  let expectedRevision = plan.revision;

  for (const [accountIndex, { download, unmatchedItems }] of accountPlans.entries()) {
    const { chunks: preparedChunks, coverage } = await runStepsInChunks(
      prepareStatementEntries(database, download, clock.getCurrentTime()),
      1,
      undefined,
    );
    // A transfer from an earlier account of the file creates a match that the preview could not see.
    const isPreviewCurrent = (): boolean => lastCommit.getState().revision === expectedRevision && accountIndex === 0;
    const chunks = isPreviewCurrent()
      ? await runStepsInChunks(joinUnmatchedChunks(preparedChunks, unmatchedItems), 1, undefined)
      : preparedChunks;
    let chunkCount = 0;
    await commitChunks(chunks, (change, chunk, context) => {
      const records = chunk.map(({ record }) => record);
      records.forEach(({ id }) => coverage.laterRecordIds.delete(id));

      const knownResults = getKnownResults(database, download, records);
      const outcomes = runImportPipeline(
        change,
        chunk.filter(({ record }) => !knownResults.has(record.id)),
        {
          shouldApprove: () => true,
          coverage,
          context,
          unmatchedItems: isPreviewCurrent() ? unmatchedItems : undefined,
        },
      );
      addedCount += outcomes.filter(({ status }) => status === 'added').length;
      queuedEntries.push(...outcomes.flatMap(({ status, entry }) => (status === 'queued' ? entry : [])));
      expectedRevision += 1;
      chunkCount += 1;
      onProgress((accountIndex + chunkCount / chunks.length) / accountPlans.length);
    });
  }

  const { historyEntryId } = commitStep((change) => saveSettings(change, plan));
  if (historyEntryId !== null) {
    setHistoryId(database, queuedEntries, historyEntryId);
  }
  return { result: { addedCount, questionCount: queuedEntries.length }, historyEntryId };
}

/** Joins neighboring `chunks` that need no matching. Such a chunk is quick, and each commit has a fixed cost. */
function* joinUnmatchedChunks(
  chunks: ImportEntry[][],
  unmatchedItems: ReadonlyMap<string, DraftedImport>,
): SteppedTask<ImportEntry[][]> {
  const joinedChunks: ImportEntry[][] = [];
  const newPayeeNames = new Set<string | null>();
  let joinedCost = Infinity;
  yield* forEachInSteps(chunks, STEP_CHUNK_COUNT, (chunk) => {
    const drafts = chunk.flatMap(({ record }) => unmatchedItems.get(record.id)?.draft ?? []);
    const earlierNameCount = newPayeeNames.size;
    drafts.forEach(({ newPayeeName }) => newPayeeNames.add(newPayeeName));
    const newPayeeCount = newPayeeNames.size - earlierNameCount;
    const cost = drafts.length === chunk.length ? chunk.length + NEW_PAYEE_COST * newPayeeCount : Infinity;
    if (joinedCost + cost > MAX_JOINED_COST) {
      joinedChunks.push([]);
      joinedCost = 0;
    }
    joinedChunks.at(-1)?.push(...chunk);
    joinedCost += cost;
  });
  return joinedChunks;
}

function saveSettings(change: Change, plan: StatementPlan): void {
  for (const { fileAccount, accountId } of plan.assignments) {
    if (accountId) {
      saveStatementSettings(change, accountId, fileAccount, plan);
    }
  }
}
