import { sumAmounts, type Amount } from '../../core/foundation/money/amount';
import {
  createAmountField,
  getFieldAmount,
  isAmountFieldEmpty,
  reverseAmountField,
  type AmountField,
} from './amount-field';
import type { FormEdits, SplitLineForm, TransactionForm } from './transaction-form';

/** Identifies the transaction's own amount where a line's id could stand. */
export const TOTAL_FIELD_ID = 'total';

/** Returns two empty split lines. The first has the category of `form`. */
export function startSplit(form: TransactionForm): SplitLineForm[] {
  const firstLine = { ...createSplitLine(form), categoryId: form.categoryId };
  return [firstLine, createSplitLine({ ...form, lines: [firstLine] })];
}

export function createSplitLine({ amount, lines }: TransactionForm): SplitLineForm {
  const lastNumber = Math.max(0, ...lines.map(({ id }) => Number(/^new-(\d+)$/.exec(id)?.[1] ?? 0)));
  return {
    id: `new-${lastNumber + 1}`,
    amount: { ...createAmountField(), isOutflow: amount.isOutflow },
    categoryId: null,
    notes: null,
  };
}

export function updateSplitLine(form: TransactionForm, lineId: string, fields: Partial<SplitLineForm>): FormEdits {
  return { lines: form.lines.map((line) => (line.id === lineId ? { ...line, ...fields } : line)) };
}

export function removeSplitLine(form: TransactionForm, lineId: string): FormEdits {
  return retainLines(
    form,
    form.lines.filter(({ id }) => id !== lineId),
  );
}

/** Returns `form` without the lines that have neither an amount nor notes. */
export function removeEmptyLines(form: TransactionForm): TransactionForm {
  const lines = form.lines.filter(({ amount, notes }) => !isAmountFieldEmpty(amount) || notes?.trim());
  return lines.length === form.lines.length ? form : { ...form, ...retainLines(form, lines) };
}

/** Reduces the split to `lines`. Fewer than two remove the split, and the transaction takes the last one's details. */
function retainLines(form: TransactionForm, lines: SplitLineForm[]): FormEdits {
  if (lines.length > 1) {
    return { lines };
  }
  const { categoryId = null, payee, notes } = lines[0] ?? {};
  return { lines: [], categoryId, ...(payee && { payee }), ...(notes && { notes: `${form.notes} ${notes}`.trim() }) };
}

/** Returns the part of the total that no line has. It is zero without a split. */
export function calculateRemainder({ amount, lines }: TransactionForm): Amount {
  return lines.length === 0 ? 0 : getFieldAmount(amount) - sumAmounts(lines, (line) => getFieldAmount(line.amount));
}

/** Adds the remainder to the first empty line, or else to the last line. */
export function assignRemainder(form: TransactionForm): FormEdits {
  const line = form.lines.find(({ amount }) => isAmountFieldEmpty(amount)) ?? form.lines.at(-1);
  if (line === undefined) {
    return {};
  }
  return updateSplitLine(form, line.id, {
    amount: createAmountField(getFieldAmount(line.amount) + calculateRemainder(form)),
  });
}

export function getAmountField(form: TransactionForm, fieldId: string | null): AmountField {
  return (form.lines.find(({ id }) => id === fieldId) ?? form).amount;
}

/** Sets the amount of a line, or the total. Reversing the total reverses its lines, so a balanced split stays so. */
export function setAmountField(form: TransactionForm, fieldId: string | null, amount: AmountField): FormEdits {
  const editedLine = form.lines.find(({ id }) => id === fieldId);
  if (editedLine !== undefined) {
    return updateSplitLine(form, editedLine.id, { amount });
  }
  if (amount.isOutflow === form.amount.isOutflow || form.lines.length === 0) {
    return { amount };
  }
  return { amount, lines: form.lines.map((line) => ({ ...line, amount: reverseAmountField(line.amount) })) };
}
