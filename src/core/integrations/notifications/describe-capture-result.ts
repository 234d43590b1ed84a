import { getDisplayNames } from '../../domain/accounts/get-display-names';
import { getDisplayedPayeeId, getTransactionLabels } from '../../domain/accounts/get-transaction-labels';
import { getBudgetMonth } from '../../domain/budget/get-budget-month';
import { findCategory } from '../../domain/categories/list-category-groups';
import type { Budget } from '../../storage/changes/budget';
import { getToday } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import { formatPath } from '../../foundation/links/format-path';
import type { BankMessageResult } from '../../imports/sources/message/import-bank-message';
import type { ImportProblem } from '../../imports/find-import-problem';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import { getTransaction } from '../../domain/transactions/transaction-queries';
import type { ActivityNotice } from './activity-notice';
import { formatPayment } from './format-payment';

const PROBLEM_MESSAGES: Record<ImportProblem, string> = {
  accountMissing: 'Choose an account to add it.',
  amountMissing: 'Enter the amount to add it.',
  directionMissing: 'Choose whether you paid or received it.',
  possibleMatch: 'It may already be in your budget. Tap to check.',
  categoryDeleted: 'Its category was deleted. Choose another to add it.',
};

/** Returns null for a repeated invocation, which has been confirmed before. */
export function describeCaptureResult(
  budget: Budget,
  { result, importId }: { result: BankMessageResult; importId: string },
  moneyFormat: MoneyFormat,
): ActivityNotice | null {
  const kind = 'confirmations';
  switch (result.status) {
    case 'added':
    case 'matched':
      return describeSavedTransaction(budget, result.transactionId, moneyFormat);
    case 'queued':
      return {
        kind,
        title: formatPayment(result.merchant ?? 'Payment', result.amount, moneyFormat),
        body: result.problem === null ? 'Waiting for your approval.' : PROBLEM_MESSAGES[result.problem],
        path:
          result.problem === null || result.problem === 'possibleMatch'
            ? '/pending-imports'
            : formatPath('/edit-pending-import', { importId }),
      };
    case 'discarded':
      return { kind, title: 'Payment not added', body: 'One of your rules deletes it.', path: '/rules' };
    case 'ignored':
      return {
        kind,
        title: 'No payment found in the message',
        body: 'Tap to add it by hand.',
        path: '/add-transaction',
      };
    case 'repeated':
      return null;
  }
}

function describeSavedTransaction(
  { database, clock }: Budget,
  transactionId: string,
  moneyFormat: MoneyFormat,
): ActivityNotice {
  const transaction = getTransaction(database, transactionId);
  const payeeId = getDisplayedPayeeId(transaction);
  const labels = getTransactionLabels({ ...transaction, payeeId }, getDisplayNames(database));
  const { groups } = getBudgetMonth(database, getMonth(transaction.date), getMonth(getToday(clock)));
  const category = findCategory(groups, transaction.categoryId);
  return {
    kind: 'confirmations',
    title: formatPayment(labels.payee, transaction.amount, moneyFormat),
    body:
      category === null || category.isIncome
        ? `Added to ${labels.account} · ${labels.category}`
        : `${category.name} balance: ${formatMoney(category.balance, moneyFormat, { showSymbol: true })}`,
    path: formatPath('/edit-transaction', { transactionId }),
  };
}
