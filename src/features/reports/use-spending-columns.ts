import { useWindowDimensions } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import type { SpendingRow } from '../../core/reports/calculate-spending-report';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { SPACING } from '../../ui/theme/theme';

/** The mean width of a digit or separator in the secondary type. */
const CHARACTER_WIDTH = 8;
const MIN_CHARACTER_COUNT = 6;
/** A longer amount leaves no room for a name beside it. */
const MAX_INLINE_CHARACTER_COUNT = 9;

export interface SpendingColumns {
  /** The amount of a full bar. */
  maxAmount: Amount;
  previousColumnWidth: number;
  hasLongAmounts: boolean;
}

/** The measures that all rows share, so that their columns and bars align. */
export function useSpendingColumns(rows: SpendingRow[]): SpendingColumns {
  const { fontScale } = useWindowDimensions();
  const { formatAmount } = useMoneyFormatter();
  const currentAmounts = rows.map((row) => row.current.amount);
  const previousAmounts = rows.map((row) => row.previous.amount);

  function countCharacters(amounts: Amount[]): number {
    const extremes = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
    return Math.max(MIN_CHARACTER_COUNT, ...extremes.map((amount) => formatAmount(amount).length));
  }

  return {
    maxAmount: Math.max(0, ...currentAmounts),
    previousColumnWidth: countCharacters(previousAmounts) * CHARACTER_WIDTH * fontScale + 2 * SPACING.lg,
    hasLongAmounts: countCharacters(currentAmounts) > MAX_INLINE_CHARACTER_COUNT,
  };
}
