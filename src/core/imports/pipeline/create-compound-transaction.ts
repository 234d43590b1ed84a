import { findPayee } from '../../domain/payees/payee-queries';
import { addTransaction } from '../../domain/transactions/add-transaction';
import { linkTransfer } from '../../domain/transactions/link-transfer';
import type { RuleResult } from '../../domain/transactions/rule-result';
import type { RunRules } from '../../domain/transactions/run-rules-on-draft';
import { addCalendarDays, toStoredDate } from '../../foundation/dates/calendar-date';
import { negateAmount } from '../../foundation/money/amount';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { MAX_MATCH_DAY_COUNT } from '../source-policies';

/** Saves a split or a transfer. When the other side of a transfer was imported first, the two are linked. */
export function createCompoundTransaction(
  change: Change,
  draft: RuleResult & { id: string },
  runRules: RunRules,
): void {
  const counterpartId = findImportedCounterpartId(change.database, draft);
  if (counterpartId === null) {
    addTransaction(change, draft, runRules);
  } else {
    addTransaction(change, { ...draft, payeeId: null });
    linkTransfer(change, draft.id, counterpartId);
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
