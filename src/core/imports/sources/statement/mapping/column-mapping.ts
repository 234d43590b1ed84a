import type { DecimalMark } from '../cells/parse-amount-cell';
import type { DateOrder } from '../cells/parse-date-cell';

/**
 * A row's amount is in `amount`, or in `outflow` and `inflow`. `direction` gives `amount` its sign, and `fee` is charged
 * in addition. For an inflow, `payer` takes the place of `payee`.
 */
export type ColumnRole =
  | 'date'
  | 'amount'
  | 'outflow'
  | 'inflow'
  | 'direction'
  | 'fee'
  | 'payee'
  | 'payer'
  | 'notes'
  | 'category'
  | 'account'
  | 'currency'
  | 'status'
  | 'importedId';

export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

/** What the columns of a table mean. */
export interface ColumnLayout {
  columns: ColumnIndexes;
  /** `unsignedIsOutflow` is for files that mark only inflows, as in "12.50 CR". */
  sign: 'asWritten' | 'reversed' | 'unsignedIsOutflow';
  /** The direction cell of an outflow, so that any other is an inflow. Without it, each must be a known word. */
  outflowText?: string;
}

/** One way to read a table. */
export interface ColumnMapping extends ColumnLayout {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
}

/** Returns the indexes of the columns whose numbers make up the amount. */
export function listMoneyIndexes({ amount, outflow, inflow, fee }: ColumnIndexes): number[] {
  return [amount, outflow, inflow, fee].filter((index) => index !== undefined);
}
