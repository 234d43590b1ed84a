import type { DisplayNames } from '../../domain/accounts/get-display-names';
import { formatMonth } from '../../foundation/dates/format-date';
import { formatCount } from '../../foundation/i18n/format-count';
import { formatList } from '../../foundation/i18n/format-list';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { FundingMove } from './run-funding';

const MAX_NAME_COUNT = 2;

/** Returns the sentences that say what the `moves` of one run moved, and in which month. */
export function describeFundingMoves(
  moves: readonly FundingMove[],
  names: Pick<DisplayNames, 'categories'>,
  formatAmount: (amount: Amount) => string,
): string {
  function describeCategories(side: 'sourceCategoryId' | 'targetCategoryId'): string {
    const ids = [...new Set(moves.map((move) => move[side]))];
    return ids.length > MAX_NAME_COUNT
      ? formatCount(ids.length, 'category', 'categories')
      : formatList(ids.map((id) => names.categories[id]?.name ?? 'a deleted category'));
  }
  const formatTotal = (summedMoves: readonly FundingMove[]): string =>
    formatAmount(sumAmounts(summedMoves, ({ amount }) => amount));

  const monthName = formatMonth(moves[0]?.month ?? '', 'MMMM');
  const summary = `Funding moved ${formatTotal(moves)} in ${monthName}, from ${describeCategories('sourceCategoryId')} to ${describeCategories('targetCategoryId')}.`;
  const lateMoves = moves.filter(({ month, runMonth }) => runMonth !== month);
  return lateMoves[0] === undefined
    ? summary
    : `${summary} ${formatTotal(lateMoves)} was due in ${formatMonth(lateMoves[0].runMonth, 'MMMM')}.`;
}
