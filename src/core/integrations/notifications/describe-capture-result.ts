import { getDisplayNames } from '../../domain/accounts/get-display-names';
import { getDisplayedPayeeId, getTransactionLabels } from '../../domain/accounts/get-transaction-labels';
import { getBudgetMonth } from '../../domain/budget/get-budget-month';
import { findCategory } from '../../domain/categories/list-category-groups';
import { getTransaction } from '../../domain/transactions/transaction-queries';
import { getToday } from '../../foundation/dates/calendar-date';
import { getMonth } from '../../foundation/dates/month';
import type { LazyText, Translator } from '../../foundation/i18n/translator';
import { formatPath } from '../../foundation/links/format-path';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import type { ApprovalRejection } from '../../imports/find-approval-rejection';
import type { BankMessageResult } from '../../imports/sources/message/import-bank-message';
import type { Budget } from '../../storage/changes/budget';
import { formatPayment, type ActivityNotice } from './activity-notice';

const REJECTION_TEXTS: Record<ApprovalRejection, LazyText> = {
  accountMissing: (t) => t('Choose an account to add it.'),
  amountMissing: (t) => t('Enter the amount to add it.'),
  directionMissing: (t) => t('Choose whether you paid or received it.'),
  possibleMatch: (t) => t('It may already be in your budget. Tap to check.'),
  categoryDeleted: (t) => t('Its category was deleted. Choose another to add it.'),
};

/** Returns the confirmation of `result`, or null for a repeated invocation, which was confirmed before. */
export function describeCaptureResult(
  t: Translator,
  budget: Budget,
  { result, importId }: { result: BankMessageResult; importId: string },
  moneyFormat: MoneyFormat,
): ActivityNotice | null {
  const kind = 'confirmations';
  switch (result.status) {
    case 'added':
    case 'matched':
      return describeSavedTransaction(t, budget, result.transactionId, moneyFormat);
    case 'queued':
      return {
        kind,
        title: formatPayment(result.merchant ?? t('Payment'), result.amount, moneyFormat),
        body: result.rejection === null ? t('Waiting for your approval.') : REJECTION_TEXTS[result.rejection](t),
        path:
          result.rejection === null || result.rejection === 'possibleMatch'
            ? '/pending-imports'
            : formatPath('/edit-pending-import', { importId }),
      };
    case 'discarded':
      return { kind, title: t('Payment not added'), body: t('One of your rules deletes it.'), path: '/rules' };
    case 'ignored':
      return {
        kind,
        title: t('No payment found in the message'),
        body: t('Tap to add it by hand.'),
        path: '/add-transaction',
      };
    case 'repeated':
      return null;
  }
}

function describeSavedTransaction(
  t: Translator,
  { database, clock }: Budget,
  transactionId: string,
  moneyFormat: MoneyFormat,
): ActivityNotice {
  const transaction = getTransaction(database, transactionId);
  const payeeId = getDisplayedPayeeId(transaction);
  const labels = getTransactionLabels(t, { ...transaction, payeeId }, getDisplayNames(database));
  const { groups } = getBudgetMonth(database, getMonth(transaction.date), getMonth(getToday(clock)));
  const category = findCategory(groups, transaction.categoryId);
  return {
    kind: 'confirmations',
    title: formatPayment(labels.payee, transaction.amount, moneyFormat),
    body:
      category === null || category.isIncome
        ? t('Added to {{account}} · {{category}}', { account: labels.account, category: labels.category })
        : t('{{name}} balance: {{amount}}', {
            name: category.name,
            amount: formatMoney(category.balance, moneyFormat, { showSymbol: true }),
          }),
    path: formatPath('/edit-transaction', { transactionId }),
  };
}
