import { useState } from 'react';
import { findCategory, listCategoryGroups } from '../../core/domain/categories/list-category-groups';
import { findPayee } from '../../core/domain/payees/payee-queries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { isOutflowResult, reverseAmountField } from './amount-field';
import type { FormEdits, TransactionForm } from './transaction-form';

/**
 * Reverses an outflow when the choice of a payee or category gives `form` an income category, and undoes that when a
 * later choice removes the category. The sign key still overrides it. Splits and transfers keep their direction.
 */
export function useIncomeDirection(
  form: TransactionForm,
  edits: FormEdits,
  setEdits: (edits: FormEdits) => void,
): void {
  const category = findCategory(useBudgetQuery(listCategoryGroups), form.categoryId);
  const isTransfer = Boolean(useBudgetQuery(findPayee, form.payee.payeeId)?.transferAccountId);
  const { payee, categoryId } = edits;
  const [previous, setPrevious] = useState({ payee, categoryId, isReversed: false });
  if ((payee === previous.payee && categoryId === previous.categoryId) || form.lines.length > 0) {
    return;
  }
  const isOutflow = isOutflowResult(form.amount);
  const isIncome = category?.isIncome === true && !isTransfer;
  const isReversed = isIncome && (isOutflow || previous.isReversed);
  setPrevious({ payee, categoryId, isReversed });
  const shouldReverse = previous.isReversed ? !isIncome && !isOutflow : isReversed;
  if (shouldReverse) {
    setEdits({ ...edits, amount: reverseAmountField(form.amount) });
  }
}
