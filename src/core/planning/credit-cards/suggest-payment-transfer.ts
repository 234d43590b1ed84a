import { isDebtKind } from '../../domain/accounts/account-kind';
import { listAccounts } from '../../domain/accounts/list-accounts';
import type { Database } from '../../storage/database/database';
import { findTransferPayee } from '../../domain/payees/payee-queries';

const LAST_PAYMENT_SQL = `
  SELECT accountId FROM client_live_transactions WHERE unmappedPayeeId = ? AND amount < 0 ORDER BY date DESC LIMIT 1`;

/**
 * Returns the source account and the payee of a transfer to `cardAccountId`. The source is the account that paid last,
 * or else the first on-budget account that is not a debt. Returns null when there is no such account.
 */
export function suggestPaymentTransfer(
  database: Database,
  cardAccountId: string,
): { accountId: string; payeeId: string } | null {
  const payee = findTransferPayee(database, cardAccountId);
  if (payee === null) {
    return null;
  }
  const lastPayment = database.selectRow<{ accountId: string }>(LAST_PAYMENT_SQL, [payee.id]);
  const accounts = listAccounts(database).filter(({ id, isClosed }) => id !== cardAccountId && !isClosed);
  const source =
    accounts.find(({ id }) => id === lastPayment?.accountId) ??
    accounts.find(({ kind, isOffBudget }) => !isOffBudget && !isDebtKind(kind));
  return source === undefined ? null : { accountId: source.id, payeeId: payee.id };
}
