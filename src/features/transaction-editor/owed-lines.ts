import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { negateAmount, sumAmounts, type Amount } from '../../core/foundation/money/amount';
import { createAmountField, getFieldAmount } from './amount-field';
import { addInProportion, createSplitLine } from './split-lines';
import { toPayeeChoice, type FormEdits, type SplitLineForm, type TransactionForm } from './transaction-form';

export interface OwedContext {
  owedCategoryId: string;
  payees: DisplayNames['payees'];
  minorUnit: Amount;
}

/** Returns the positive amount of `form` that others owe. */
export function sumOwedAmount(form: TransactionForm, { owedCategoryId }: OwedContext): Amount {
  return sumOutflows(toLines(form).filter(({ categoryId }) => categoryId === owedCategoryId));
}

/** Returns the positive amount of `form` that can still be marked as owed. */
export function sumOwnAmount(form: TransactionForm, context: OwedContext): Amount {
  return sumOutflows(listOwnLines(toLines(form), context));
}

/**
 * Adds a line for the positive `amount` that `debtorId` owes, and takes it from the user's own lines in proportion. A
 * line that is left with neither an amount nor notes is removed.
 */
export function addOwedLine(form: TransactionForm, debtorId: string, amount: Amount, context: OwedContext): FormEdits {
  const lines = toLines(form);
  const reducedLines = addInProportion(listOwnLines(lines, context), amount, context.minorUnit);
  const remainingLines = lines
    .map((line) => reducedLines.find(({ id }) => id === line.id) ?? line)
    .filter((line) => !reducedLines.includes(line) || getFieldAmount(line.amount) !== 0 || line.notes);
  const owedLine: SplitLineForm = {
    ...createSplitLine({ ...form, lines }),
    amount: createAmountField(-amount),
    categoryId: context.owedCategoryId,
    payee: toPayeeChoice(debtorId),
  };
  return { lines: [...remainingLines, owedLine] };
}

/** Returns the lines of `form`, or one line that stands for a transaction without a split. */
function toLines(form: TransactionForm): SplitLineForm[] {
  const { lines, amount, categoryId } = form;
  return lines.length > 0 ? lines : [{ ...createSplitLine(form), amount, categoryId }];
}

/** Returns the `lines` that have an amount, and are neither owed nor transfers. */
function listOwnLines(lines: SplitLineForm[], { owedCategoryId, payees }: OwedContext): SplitLineForm[] {
  return lines.filter(
    ({ amount, categoryId, payee }) =>
      getFieldAmount(amount) !== 0 && categoryId !== owedCategoryId && !payees[payee?.payeeId ?? '']?.transferAccountId,
  );
}

function sumOutflows(lines: SplitLineForm[]): Amount {
  return negateAmount(sumAmounts(lines, ({ amount }) => getFieldAmount(amount)));
}
