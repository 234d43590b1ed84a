import { deriveId } from '../changes/row-id';
import type { RuleResult } from '../transactions/rule-result';
import type { ImportEntry, ImportRecord } from './import-entry';

/** An entry that the pipeline is processing, with the transaction that it would save. */
export interface DraftedImport {
  entry: ImportEntry;
  draft: RuleResult;
  newTransactionId: string;
}

/** Two phones that approve the same record write the same row. */
export function deriveTransactionId(record: ImportRecord): string {
  return deriveId('import', record.id);
}
