import { IS_ON_BUDGET_SQL } from '../../storage/database/sql-condition';

/**
 * `income`, `spending` and `transfer` divide the on-budget transactions. A refund is spending with a positive amount,
 * and an uncategorized deposit is income. `nonIncome` is `spending` or `transfer`.
 */
export const FLOWS = ['income', 'spending', 'transfer', 'nonIncome'] as const;
export type Flow = (typeof FLOWS)[number];

// These are conditions on `client_live_transactions`. None of them evaluates to NULL, so each can be negated.

/** An uncategorized transfer to or from an on-budget account. */
export const IS_BUDGET_TRANSFER_SQL = `(unmappedCategoryId IS NULL AND IFNULL(payeeId, '') IN (
  SELECT p.id FROM payees p JOIN accounts a ON a.id = p.transfer_acct WHERE a.offbudget = 0))`;

export const IS_UNCATEGORIZED_DEPOSIT_SQL = `(unmappedCategoryId IS NULL AND IFNULL(amount, 0) > 0
  AND NOT ${IS_BUDGET_TRANSFER_SQL})`;

const IS_INCOME_SQL = `(${IS_UNCATEGORIZED_DEPOSIT_SQL} OR IFNULL(unmappedCategoryId, '') IN (
  SELECT m.id FROM category_mapping m JOIN categories c ON c.id = m.transferId
  WHERE c.is_income = 1 AND c.tombstone = 0))`;

export const FLOW_SQL: Record<Flow, string> = {
  income: `${IS_ON_BUDGET_SQL} AND ${IS_INCOME_SQL}`,
  spending: `${IS_ON_BUDGET_SQL} AND NOT ${IS_INCOME_SQL} AND NOT ${IS_BUDGET_TRANSFER_SQL}`,
  transfer: `${IS_ON_BUDGET_SQL} AND ${IS_BUDGET_TRANSFER_SQL}`,
  nonIncome: `${IS_ON_BUDGET_SQL} AND NOT ${IS_INCOME_SQL}`,
};
