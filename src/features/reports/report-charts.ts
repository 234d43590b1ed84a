import { listDonutSlices, type DonutSlice } from '../../components/charts/combine-small-items';
import { sumAmounts, type Amount } from '../../core/foundation/money/amount';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { SpendingReport } from '../../core/reports/calculate-spending-report';

/**
 * Returns one slice for each row with positive spending. Slice n has the color of row n, and the last slice combines
 * the rows without a color.
 */
export function listSpendingSlices(t: Translator, { rows }: SpendingReport): DonutSlice[] {
  return listDonutSlices(
    t,
    rows.map(({ name, current }) => ({ name, amount: current.amount })),
  );
}

/** Returns the sum of the rows in which more was refunded than spent. It is negative or 0. */
export function sumNetRefunds({ rows }: SpendingReport): Amount {
  return sumAmounts(rows, ({ current }) => Math.min(0, current.amount));
}

/** Returns whether a transaction is in several rows, as one with two tags is. The rows are then not parts of a whole. */
export function hasOverlappingRows({ rows, current }: SpendingReport): boolean {
  return sumAmounts(rows, (row) => row.current.amount) !== current.amount;
}
