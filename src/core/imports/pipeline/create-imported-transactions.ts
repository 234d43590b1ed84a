import { createPayee } from '../../domain/payees/create-payee';
import { findPayee, listOrdinaryPayees } from '../../domain/payees/payee-queries';
import { createRuleLookups } from '../../domain/rules/rule-lookups';
import { createNewPayees } from '../../domain/transactions/add-transaction';
import { createTransaction } from '../../domain/transactions/create-transaction';
import { runRulesOnCounterparts } from '../../domain/transactions/create-transaction-from-rules';
import { linkTransfer } from '../../domain/transactions/link-transfer';
import type { RuleResult } from '../../domain/transactions/rule-result';
import type { RunRules } from '../../domain/transactions/run-rules-on-draft';
import { toTransactionColumns } from '../../domain/transactions/transaction-draft';
import { addCalendarDays, toStoredDate } from '../../foundation/dates/calendar-date';
import { negateAmount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import { deriveId } from '../../storage/changes/row-id';
import type { Database } from '../../storage/database/database';
import { MAX_MATCH_DAY_COUNT } from '../source-policies';

/** A draft with the id of its new transaction. */
type NewTransaction = { id: string; draft: RuleResult };

/** Saves drafts that are neither splits nor transfers in one write, which is several times faster than one for each. */
export function createPlainTransactions(change: Change, items: NewTransaction[]): void {
  const lookups = createRuleLookups(change.database);
  const getPayeeId = createPayeeResolver(change);
  const rows = items.map(({ id, draft }) =>
    Object.assign(toTransactionColumns(draft), {
      id,
      description: draft.newPayeeName ? getPayeeId(draft.newPayeeName) : draft.payeeId,
      category: lookups.findAccount(draft.accountId)?.isOffBudget ? null : draft.categoryId,
      // Sending the default would unlock the row when another phone has already approved and reconciled it.
      reconciled: draft.isReconciled ? (1 as const) : undefined,
    }),
  );
  change.writeRows('transactions', rows);
}

/** Saves a split or a transfer. When the other side of a transfer was imported first, the two are linked. */
export function createCompoundTransaction(change: Change, { id, draft }: NewTransaction, runRules: RunRules): void {
  const counterpartId = findImportedCounterpartId(change.database, draft);
  if (counterpartId === null) {
    createTransaction(change, { ...createNewPayees(change, draft), id });
    runRulesOnCounterparts(change, id, runRules);
  } else {
    createTransaction(change, { ...draft, id, payeeId: null });
    linkTransfer(change, id, counterpartId);
  }
}

function findImportedCounterpartId(database: Database, { payeeId, amount, date, children }: RuleResult): string | null {
  const accountId = children?.length ? null : (findPayee(database, payeeId)?.transferAccountId ?? null);
  const dates = [-MAX_MATCH_DAY_COUNT, MAX_MATCH_DAY_COUNT, 0].map((dayCount) =>
    toStoredDate(addCalendarDays(date, dayCount)),
  );
  const row = database.selectRow<{ id: string }>(
    `SELECT id FROM client_live_transactions
     WHERE accountId = ? AND amount = ? AND date BETWEEN ? AND ? AND COALESCE(importedId, importedPayee) IS NOT NULL
       AND transferId IS NULL AND categoryId IS NULL AND isParent = 0 AND isChild = 0
     ORDER BY abs(date - ?), id LIMIT 1`,
    [accountId, negateAmount(amount), ...dates],
  );
  return row?.id ?? null;
}

/** A new payee's id derives from its name, so that two phones that approve the same record create one payee. */
function createPayeeResolver(change: Change): (name: string) => string {
  const { database } = change;
  let idsByName: Map<string, string> | undefined;
  return (name) => {
    idsByName ??= new Map(listOrdinaryPayees(database).map((payee) => [payee.name.toLowerCase(), payee.id]));
    const lowerCaseName = name.trim().toLowerCase();
    let id = idsByName.get(lowerCaseName);
    if (id === undefined) {
      const derivedId = deriveId('payee', lowerCaseName);
      const isUsed = database.selectRow('SELECT 1 FROM payees WHERE id = ?', [derivedId]) !== null;
      id = createPayee(change, { id: isUsed ? undefined : derivedId, name });
      idsByName.set(lowerCaseName, id);
    }
    return id;
  };
}
