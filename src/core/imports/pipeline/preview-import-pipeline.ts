import type { Database } from '../../storage/database/database';
import type { ImportEntry } from '../import-entry';
import type { DownloadCoverage } from '../matching/download-coverage';
import { matchRecords, type Match } from '../matching/match-records';
import { deriveTransactionId, type DraftedImport } from './create-import-drafter';
import type { ImportContext } from './import-batch';
import { listMatchCandidates } from './list-match-candidates';

interface PreviewOptions {
  context: ImportContext;
  coverage: DownloadCoverage;
  /** The candidates that earlier chunks have matched. Those of this chunk are added. */
  matchedCandidateIds: Set<string>;
}

/** Runs the rules on `entries` and matches them as `runImportPipeline` does, but writes nothing. */
export function previewImportPipeline(
  database: Database,
  entries: ImportEntry[],
  { context, coverage, matchedCandidateIds }: PreviewOptions,
): Match<DraftedImport>[] {
  const items = entries.flatMap((entry) => {
    const draft = context.draftImport(entry);
    return draft === null ? [] : { entry, draft, derivedTransactionId: deriveTransactionId(entry.record) };
  });
  const candidates = listMatchCandidates(database, items, context.schedules).filter(
    ({ ids }) => !matchedCandidateIds.has(ids[0]),
  );
  const matches = matchRecords(items, candidates, coverage);
  for (const match of matches) {
    if (match.verdict === 'same') {
      matchedCandidateIds.add(match.candidate.ids[0]);
    }
  }
  return matches;
}
