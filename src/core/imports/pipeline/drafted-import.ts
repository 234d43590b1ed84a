import { deriveId } from '../../storage/changes/row-id';
import type { RuleResult } from '../../domain/transactions/rule-result';
import type { ImportRecord } from '../import-entry';
import type { MatchSubject } from '../matching/match-types';

/** An entry that the pipeline is processing, with the transaction that it would save. */
export interface DraftedImport extends MatchSubject {
  draft: RuleResult;
}

/** Two phones that approve the same record write the same row. */
export function deriveTransactionId(record: ImportRecord): string {
  return deriveId('import', record.id);
}
