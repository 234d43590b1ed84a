import type { Amount } from '../money/amount';

/** Amounts stay numbers, so that the screen can apply the number format and Hide Balances. */
export type HistoryValue = string | Amount;

export interface FieldChange {
  label: string;
  /** Absent when something was added or removed. */
  previousValue?: HistoryValue;
  value: HistoryValue;
}

export interface HistoryDetails {
  /** Identifies the transaction, such as its payee, amount, category and date. */
  summary: HistoryValue[];
  fieldChanges: FieldChange[];
}
