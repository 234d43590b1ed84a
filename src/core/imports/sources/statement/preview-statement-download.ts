import { forEachInSteps, type SteppedTask } from '../../../foundation/async/stepped-task';
import { getToday } from '../../../foundation/dates/calendar-date';
import type { Budget } from '../../../storage/changes/budget';
import type { ImportRecord } from '../../import-entry';
import type { Match } from '../../matching/match-records';
import type { DraftedImport } from '../../pipeline/create-import-drafter';
import { createImportContext } from '../../pipeline/import-batch';
import { previewImportPipeline } from '../../pipeline/preview-import-pipeline';
import { prepareStatementEntries, type RecordResult } from './prepare-statement-entries';
import type { StatementDownload } from './to-statement-download';

const STEP_RECORD_COUNT = 10_000;

export interface DownloadPreview {
  /** The oldest first. */
  recordsByResult: Record<RecordResult, ImportRecord[]>;
  /** By record id. They need neither the rules nor the matching again while the budget is unchanged. */
  unmatchedItems: Map<string, DraftedImport>;
}

/** Returns what importing `download` would do with each record. `onProgress` receives a fraction from 0 to 1. */
export function* previewStatementDownload(
  { database, clock }: Budget,
  download: StatementDownload,
  onProgress: (fraction: number) => void,
): SteppedTask<DownloadPreview> {
  const {
    knownResults: results,
    chunks,
    coverage,
  } = yield* prepareStatementEntries(database, download, clock.getCurrentTime());
  const options = {
    context: createImportContext(database, getToday(clock)),
    coverage,
    matchedCandidateIds: new Set<string>(),
  };
  const unmatchedItems = new Map<string, DraftedImport>();
  let postsSchedule = false;
  for (const [chunkIndex, chunk] of chunks.entries()) {
    yield;
    chunk.forEach(({ record }) => coverage.laterRecordIds.delete(record.id));
    for (const match of previewImportPipeline(database, chunk, options)) {
      const { id } = match.subject.entry.record;
      results.set(id, toRecordResult(match));
      postsSchedule ||= match.verdict === 'same' && match.candidate.kind === 'occurrence';
      if (match.verdict === 'different') {
        unmatchedItems.set(id, match.subject);
      }
    }
    onProgress((chunkIndex + 1) / chunks.length);
  }
  const recordsByResult: DownloadPreview['recordsByResult'] = {
    new: [],
    matched: [],
    question: [],
    deleted: [],
    discarded: [],
  };
  yield* forEachInSteps(download.records, STEP_RECORD_COUNT, (record) =>
    recordsByResult[results.get(record.id) ?? 'new'].push(record),
  );
  // A posted schedule moves on to a date that a further record can match.
  return { recordsByResult, unmatchedItems: postsSchedule ? new Map() : unmatchedItems };
}

function toRecordResult(match: Match<DraftedImport>): RecordResult {
  if (match.verdict === 'same') {
    // A pending import and a schedule's date have no transaction yet.
    return ({ transaction: 'matched', deleted: 'deleted', pendingImport: 'new', occurrence: 'new' } as const)[
      match.candidate.kind
    ];
  }
  if (match.subject.draft.isDeleted) {
    return 'discarded';
  }
  return match.verdict === 'possiblySame' ? 'question' : 'new';
}
