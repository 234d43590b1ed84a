import type { SteppedTask } from '../../../foundation/async/stepped-task';
import type { Database } from '../../../storage/database/database';
import { createImportEntry, type ImportEntry, type ImportRecord } from '../../import-entry';
import { getDownloadCoverage, type DownloadCoverage } from '../../matching/download-coverage';
import { splitIntoChunks } from '../../pipeline/import-batch';
import { hasUndoneEntry, listImportResults } from '../../queue/queries';
import type { StatementDownload } from './to-statement-download';

/** Chunks are formed within this many consecutive records, so that each searches a short period for its matches. */
const SEGMENT_RECORD_COUNT = 500;

/** `deleted`: the user has deleted its transaction. `discarded`: a rule deletes it. */
export type RecordResult = 'new' | 'matched' | 'question' | 'deleted' | 'discarded';

interface StatementEntries {
  /** The records that this phone has imported before, by id. */
  knownResults: Map<string, RecordResult>;
  /** The other records. */
  chunks: ImportEntry[][];
  coverage: DownloadCoverage;
}

/** Separates the records of `download` that have to be matched. Their sort orders end at `time`. */
export function* prepareStatementEntries(
  database: Database,
  download: StatementDownload,
  time: number,
): SteppedTask<StatementEntries> {
  const { records } = download;
  const knownResults = new Map<string, RecordResult>();
  const chunks: ImportEntry[][] = [];
  for (let startIndex = 0; startIndex < records.length; startIndex += SEGMENT_RECORD_COUNT) {
    const segment = records.slice(startIndex, startIndex + SEGMENT_RECORD_COUNT);
    getKnownResults(database, download, segment).forEach((result, id) => knownResults.set(id, result));
    const entries = segment.map((record, index) =>
      createImportEntry(record, time - records.length + startIndex + index),
    );
    chunks.push(...splitIntoChunks(entries.filter(({ record }) => !knownResults.has(record.id))));
    yield;
  }
  // The transactions that an undo deleted must not keep the file out when it is imported again.
  const shouldRestoreDeleted = download.shouldRestoreDeleted || hasUndoneEntry(database, download, download.endDate);
  yield;
  return {
    knownResults,
    chunks,
    coverage: yield* getDownloadCoverage({ ...download, shouldRestoreDeleted }, chunks.flat()),
  };
}

export function getKnownResults(
  database: Database,
  download: StatementDownload,
  records: ImportRecord[],
): Map<string, RecordResult> {
  const rows = listImportResults(
    database,
    records.map(({ id }) => id),
  );
  const keptRows = rows.filter(({ result }) => result !== 'deleted' || !download.shouldRestoreDeleted);
  return new Map(keptRows.map(({ id, result }) => [id, result]));
}
