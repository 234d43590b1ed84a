import type { Amount } from '../../foundation/money/amount';

/** Amounts stay numbers, so that the screen can apply the number format and Hide Balances. */
export type HistoryValue = string | Amount;

export interface FieldChange {
  label: string;
  /** Absent when something was added or removed. */
  previousValue?: HistoryValue;
  value: HistoryValue;
  /** True for notes, whose numbers Hide Balances masks. */
  isFreeText?: boolean;
}

export interface HistoryDetails {
  /** Identifies the transaction, such as its payee, amount, category and date. */
  summary: HistoryValue[];
  fieldChanges: FieldChange[];
}

const MAX_FIELD_CHANGE_COUNT = 8;

type FormatAmount = (amount: Amount) => string;

/** Returns `fieldChanges` with `maskText` applied to the values that are free text. */
export function maskFieldChanges(fieldChanges: FieldChange[], maskText: (text: string) => string): FieldChange[] {
  return fieldChanges.map((fieldChange) => {
    const { previousValue, value, isFreeText } = fieldChange;
    return isFreeText
      ? { ...fieldChange, previousValue: previousValue && maskText(`${previousValue}`), value: maskText(`${value}`) }
      : fieldChange;
  });
}

export function formatValues(values: HistoryValue[], formatAmount: FormatAmount): string[] {
  return values.map((value) => (typeof value === 'number' ? formatAmount(value) : value));
}

export function formatFieldChanges(
  fieldChanges: FieldChange[],
  formatAmount: FormatAmount,
  arrowText: string,
): string[] {
  const lines = fieldChanges.slice(0, MAX_FIELD_CHANGE_COUNT).map(({ label, previousValue, value }) => {
    const values = previousValue === undefined ? [value] : [previousValue, value];
    return `${label}: ${formatValues(values, formatAmount).join(` ${arrowText} `)}`;
  });
  const omittedCount = fieldChanges.length - lines.length;
  return omittedCount > 0 ? [...lines, `and ${omittedCount} more`] : lines;
}
