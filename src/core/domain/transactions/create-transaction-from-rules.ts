import type { Change } from '../../storage/changes/change';
import { findOrCreatePayee } from '../payees/create-payee';
import { createTransaction } from './create-transaction';
import { listOwnRows } from './list-transactions-by-id';
import type { RuleInput, RuleSplitLine } from './rule-result';
import { createRuleRunner, type RunRules } from './run-rules-on-draft';
import { toTransactionColumns, type TransactionDraft } from './transaction-draft';
import { findTransaction, getTransaction } from './transaction-queries';

/**
 * Saves a result of `runRulesOnDraft` with its new payees, and returns its id, or null when a rule deleted it.
 * A batch passes its `runRules`, which the other side of a transfer needs.
 */
export function createTransactionFromRules(
  change: Change,
  result: RuleInput & { isDeleted?: boolean },
  runRules?: RunRules,
): string | null {
  if (result.isDeleted) {
    return null;
  }
  const transactionId = createTransaction(change, createNewPayees(change, result));
  runRulesOnCounterparts(change, transactionId, runRules);
  return transactionId;
}

/** Replaces each `newPayeeName` with the id of a payee of that name. */
export function createNewPayees(change: Change, draft: RuleInput): TransactionDraft {
  const rows = [draft, ...(draft.children ?? [])];
  // A lookup reads every payee, and the lines of a split usually share one name.
  const newNames = new Set(rows.flatMap(({ payeeId, newPayeeName }) => (!payeeId && newPayeeName ? newPayeeName : [])));
  const idsByName = new Map([...newNames].map((name) => [name, findOrCreatePayee(change, name)]));
  const resolvePayeeId = ({ payeeId, newPayeeName }: RuleSplitLine): string | null | undefined =>
    !payeeId && newPayeeName ? idsByName.get(newPayeeName) : payeeId;
  return {
    ...draft,
    payeeId: resolvePayeeId(draft),
    children: draft.children?.map((line) => ({ ...line, payeeId: resolvePayeeId(line) })),
  };
}

/** Actual runs the rules on the other side of a new transfer, and keeps only their notes, cleared flag and schedule. */
export function runRulesOnCounterparts(change: Change, transactionId: string, batchRunner?: RunRules): void {
  const { database } = change;
  const transaction = getTransaction(database, transactionId);
  let runRules = batchRunner;
  for (const row of listOwnRows(transaction)) {
    const counterpart = row.transferId === null ? null : findTransaction(database, row.transferId);
    if (counterpart !== null) {
      runRules ??= createRuleRunner(database, change.today);
      const { notes, isCleared, scheduleId } = runRules(counterpart);
      change.updateRow('transactions', counterpart.id, toTransactionColumns({ notes, isCleared, scheduleId }));
      change.updateRow('transactions', row.id, toTransactionColumns({ scheduleId }));
    }
  }
}
