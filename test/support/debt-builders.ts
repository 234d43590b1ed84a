import { ensureDebtor, ensureOwedCategory, rollOverOwedAmounts } from '../../src/core/domain/debts/debt-commands';
import { listDebts } from '../../src/core/domain/debts/list-debts';
import { findOrCreatePayee } from '../../src/core/domain/payees/create-payee';
import { getTransaction } from '../../src/core/domain/transactions/transaction-queries';
import { insertTransaction } from './builders';
import { runCommand } from './test-budget';

/** Inserts a purchase at Noodle House, of which `debtorName` owes `amount` and the user pays as much again. */
export function insertSharedPurchase(budget, { debtorName = 'Sam', amount = 4250, categoryId = null, ...fields } = {}) {
  const { owedCategoryId, debtorId, payeeId } = runCommand(budget, (change) => ({
    owedCategoryId: ensureOwedCategory(change, 'Owed to Me'),
    debtorId: ensureDebtor(change, debtorName),
    payeeId: findOrCreatePayee(change, 'Noodle House'),
  }));
  const children = [
    { amount: -amount, categoryId },
    { amount: -amount, categoryId: owedCategoryId, payeeId: debtorId },
  ];
  const purchase = getTransaction(
    budget.database,
    insertTransaction(budget, { amount: -2 * amount, payeeId, children, ...fields }),
  );
  runCommand(budget, (change) => rollOverOwedAmounts(change, purchase));
  return { owedCategoryId, debtorId, accountId: purchase.accountId, transactionId: purchase.id };
}

export function readDebtBalances({ database }) {
  return Object.fromEntries(listDebts(database).map(({ debtorName, balance }) => [debtorName, balance]));
}
