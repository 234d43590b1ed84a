import type { Change } from '../../storage/changes/change';
import { createPayeeResolver } from '../payees/create-payee';
import type { FindPayeeByName } from '../payees/payee-queries';
import { createTransaction } from './create-transaction';
import { listParentAndSplitLines } from './list-transactions-by-id';
import type { RuleInput, RuleSplitLine } from './rule-result';
import { createRuleRunner, type RunRules } from './run-rules-on-draft';
import { toTransactionColumns, type TransactionDraft } from './transaction-draft';
import { findTransaction, getTransaction } from './transaction-queries';

/**
 * Adds `draft` with its new payees, split lines and transfer counterparts, and returns its id. The caller has already run
 * the rules on `draft`. They run here on the counterparts, for which a batch passes its `runRules`.
 */
export function addTransaction(change: Change, draft: RuleInput, runRules?: RunRules): string {
  const transactionId = createTransaction(change, createNewPayees(change, draft));
  runRulesOnCounterparts(change, transactionId, runRules);
  return transactionId;
}

/**
 * Adds `drafts`, which must be neither splits nor transfers, in one write. It is several times faster than
 * `addTransaction` for each. New payees get derived ids, because two devices may add the same `drafts`.
 */
export function addTransactionBatch(
  change: Change,
  drafts: readonly (RuleInput & { id: string })[],
  findPayeeByName?: FindPayeeByName,
): void {
  const offBudgetAccounts = change.database.selectRows<{ id: string }>('SELECT id FROM accounts WHERE offbudget = 1');
  const offBudgetIds = new Set(offBudgetAccounts.map(({ id }) => id));
  const resolvePayeeName = createPayeeResolver(change, { shouldDeriveIds: true, findPayeeByName });
  const rows = drafts.map((draft) => ({
    ...toTransactionColumns(draft),
    id: draft.id,
    description: draft.newPayeeName ? resolvePayeeName(draft.newPayeeName) : draft.payeeId,
    category: offBudgetIds.has(draft.accountId) ? null : draft.categoryId,
    // Sending the default would unlock the row when another device has already added and reconciled it.
    reconciled: draft.isReconciled ? (1 as const) : undefined,
  }));
  change.writeRows('transactions', rows);
}

/** Returns `draft` with a `payeeId` for each `newPayeeName`, and creates the payees that do not exist. */
export function createNewPayees(change: Change, draft: RuleInput): TransactionDraft {
  const resolvePayeeName = createPayeeResolver(change);
  const resolvePayeeId = ({ payeeId, newPayeeName }: RuleSplitLine): string | null | undefined =>
    !payeeId && newPayeeName ? resolvePayeeName(newPayeeName) : payeeId;
  return {
    ...draft,
    payeeId: resolvePayeeId(draft),
    children: draft.children?.map((line) => ({ ...line, payeeId: resolvePayeeId(line) })),
  };
}

/**
 * Runs the rules on the counterparts of `transactionId`. As in Actual, only notes, cleared flag and schedule are kept.
 */
function runRulesOnCounterparts(change: Change, transactionId: string, batchRunner?: RunRules): void {
  const { database } = change;
  const transaction = getTransaction(database, transactionId);
  let runRules = batchRunner;
  for (const row of listParentAndSplitLines(transaction)) {
    const counterpart = row.transferId === null ? null : findTransaction(database, row.transferId);
    if (counterpart !== null) {
      runRules ??= createRuleRunner(database, change.today);
      const { notes, isCleared, scheduleId } = runRules(counterpart);
      change.updateRow('transactions', counterpart.id, toTransactionColumns({ notes, isCleared, scheduleId }));
      change.updateRow('transactions', row.id, toTransactionColumns({ scheduleId }));
    }
  }
}
