import { sumAmounts, type Amount } from '../../core/foundation/money/amount';
import { distributeAmount } from '../../core/foundation/money/distribute-amount';
import {
  createAmountField,
  createFilledAmountField,
  getFieldAmount,
  isAmountFieldEmpty,
  reverseAmountField,
  type AmountField,
} from './amount-field';
import { hasPayee, type FormEdits, type SplitLineForm, type TransactionForm } from './transaction-form';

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
  // Removing the split would replace the payee of the transaction with that of its only line.
  const hasTwoPayees = lines[0]?.payee !== undefined && hasPayee(form.payee);
  return lines.length === form.lines.length || hasTwoPayees
    ? { ...form, lines }
    : { ...form, ...retainLines(form, lines) };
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

/** Returns whether every line has an amount, and their sum has the direction of the total, so that they can be scaled. */
export function canSpreadRemainder(form: TransactionForm): boolean {
  const total = getFieldAmount(form.amount);
  const lineSum = total - calculateRemainder(form);
  return lineSum * total > 0 && !form.lines.some(({ amount }) => isAmountFieldEmpty(amount));
}

/** Spreads the remainder over the lines in proportion, or else adds it to the first empty line or the last line. */
export function assignRemainder(form: TransactionForm, minorUnit: Amount): FormEdits {
  if (canSpreadRemainder(form)) {
    return { lines: addInProportion(form.lines, calculateRemainder(form), minorUnit) };
  }
  const line = form.lines.find(({ amount }) => isAmountFieldEmpty(amount)) ?? form.lines.at(-1);
  return line === undefined ? {} : updateSplitLine(form, line.id, { amount: addRemainder(form, line) });
}

/** Returns the amount of `line` plus the remainder of `form`. */
export function addRemainder(form: TransactionForm, line: SplitLineForm): AmountField {
  return createAmountField(getFieldAmount(line.amount) + calculateRemainder(form));
}

/** Adds `amount` to `lines` in proportion to their amounts, whose sum must not be 0. */
export function addInProportion(lines: SplitLineForm[], amount: Amount, minorUnit: Amount): SplitLineForm[] {
  const lineAmounts = lines.map((line) => getFieldAmount(line.amount));
  const shares = distributeAmount(amount, lineAmounts, minorUnit);
  return setLineAmounts(
    lines,
    lineAmounts.map((lineAmount, index) => lineAmount + (shares[index] ?? 0)),
  );
}

export function splitEvenly({ amount, lines }: TransactionForm, minorUnit: Amount): FormEdits {
  const equalWeights = lines.map(() => 1);
  return { lines: setLineAmounts(lines, distributeAmount(getFieldAmount(amount), equalWeights, minorUnit)) };
}

function setLineAmounts(lines: SplitLineForm[], amounts: Amount[]): SplitLineForm[] {
  return lines.map((line, index) => ({ ...line, amount: createFilledAmountField(amounts[index] ?? 0) }));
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
  return { amount, lines: reverseSplitLines(form.lines) };
}

export function reverseSplitLines(lines: SplitLineForm[]): SplitLineForm[] {
  return lines.map((line) => ({ ...line, amount: reverseAmountField(line.amount) }));
}
