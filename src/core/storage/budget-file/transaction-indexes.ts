/** Part of storage format 1. A download builds them after its first sync, so they are not in a migration. */
export const TRANSACTION_INDEX_STATEMENTS = [
  'client_transactions_by_account ON transactions (acct, date DESC)',
  'client_transactions_by_payee ON transactions (description, date DESC)',
  'client_transactions_by_imported_id ON transactions (financial_id) WHERE financial_id IS NOT NULL',
  // Covers a count of client_live_transactions WHERE unmappedCategoryId IS NULL AND isParent = 0.
  `client_transactions_without_category
    ON transactions (category, isParent, acct, date, description, isChild, parent_id, tombstone)
    WHERE category IS NULL`,
].map((definition) => `CREATE INDEX IF NOT EXISTS ${definition}`);
