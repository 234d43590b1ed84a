import { getToday, type CalendarDate } from '../foundation/dates/calendar-date';
import type { Amount } from '../foundation/money/amount';
import type { Budget } from '../storage/changes/budget';
import { commitChange } from '../storage/changes/commit-change';
import { findApprovalRejection, type ApprovalRejection } from './find-approval-rejection';
import { createImportEntry, isImportableDate, type ImportChoices, type ImportRecord } from './import-entry';
import { SHOULD_APPROVE_AUTOMATICALLY } from './import-preferences';
import { runImportPipeline } from './pipeline/import-pipeline';
import { findEntry } from './queue/queries';
import { requeueOnUndo } from './queue/transitions';
import { needsApproval } from './source-policies';

interface CapturedFields extends Pick<
  ImportRecord,
  'id' | 'source' | 'accountId' | 'amount' | 'amountText' | 'magnitude' | 'direction' | 'card' | 'merchant'
> {
  /** Today when it is absent or invalid. */
  date?: CalendarDate | null;
}

interface CapturedPayment {
  amount: Amount | null;
  merchant: string | null;
}

export type CaptureResult =
  /** `added`: a new transaction. `matched`: the payment already had one. */
  | (CapturedPayment & { status: 'added' | 'matched'; transactionId: string })
  /** It is in Pending Imports. Without a `rejection` it only needs approval. */
  | (CapturedPayment & { status: 'queued'; rejection: ApprovalRejection | null })
  /** `repeated`: the invocation id was processed before. `discarded`: one of the user's rules deleted the payment. */
  | { status: 'repeated' | 'discarded' };

/** Imports a tap or a bank message once. A complete tap is saved at once, and a bank message waits for approval. */
export function importCapturedRecord(
  budget: Budget,
  fields: CapturedFields,
  choices: ImportChoices = {},
): CaptureResult {
  const { database, settings } = budget;
  const date = fields.date && isImportableDate(fields.date) ? fields.date : getToday(budget.clock);
  const record: ImportRecord = {
    ...fields,
    date,
    importedId: null,
    notes: null,
    isSettled: false,
    rawSyncedData: null,
  };
  const { amount, merchant } = record;
  return commitChange(budget, { type: 'logPayment', name: merchant }, (change): CaptureResult => {
    if (findEntry(database, record.id) !== null) {
      return { status: 'repeated' };
    }
    const newEntry = createImportEntry(record, change.time, choices);
    const isApproved =
      !needsApproval(record.source, settings.getValue(SHOULD_APPROVE_AUTOMATICALLY)) &&
      findApprovalRejection(database, newEntry) === null;
    // Undo deletes the transaction without queueing a payment that only the tap reported.
    const [outcome] = runImportPipeline(change, [newEntry], {
      shouldApprove: () => isApproved,
      shouldRequeueOnUndo: false,
    });
    if (outcome === undefined || outcome.status === 'discarded') {
      return { status: 'discarded' };
    }
    const { status, entry } = outcome;
    if (status === 'added' && entry.mergedSources.length > 0) {
      // The payment was pending before the tap, and its source does not queue it a second time.
      requeueOnUndo(change, [entry]);
    }
    return status === 'queued' || entry.transactionId === null
      ? { status: 'queued', rejection: findApprovalRejection(database, entry), amount, merchant }
      : { status, transactionId: entry.transactionId, amount, merchant };
  }).result;
}
