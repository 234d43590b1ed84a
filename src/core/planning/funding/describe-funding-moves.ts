import type { DisplayNames } from '../../domain/accounts/get-display-names';
import { formatMonth } from '../../foundation/dates/format-date';
import { formatList } from '../../foundation/i18n/format-list';
import type { Translator } from '../../foundation/i18n/translator';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { FundingMove } from './run-funding';

const MAX_NAME_COUNT = 2;

/** Returns the sentences that state the total, the month and the categories of the `moves` of one run. */
export function describeFundingMoves(
  t: Translator,
  moves: readonly FundingMove[],
  names: Pick<DisplayNames, 'categories'>,
  formatAmount: (amount: Amount) => string,
): string {
  function describeCategories(side: 'sourceCategoryId' | 'targetCategoryId'): string {
    const ids = [...new Set(moves.map((move) => move[side]))];
    const categoryNames = ids.map((id) => names.categories[id]?.name ?? t('a deleted category'));
    return ids.length > MAX_NAME_COUNT
      ? t('{{count}} categories', { count: ids.length, defaultValue_one: '{{count}} category' })
      : formatList(t, categoryNames);
  }

  const formatTotal = (summedMoves: readonly FundingMove[]): string =>
    formatAmount(sumAmounts(summedMoves, ({ amount }) => amount));
  const summary = t('Funding moved {{amount}} in {{month}}, from {{sources}} to {{targets}}.', {
    amount: formatTotal(moves),
    month: formatMonth(t, moves[0]?.month ?? '', 'month'),
    sources: describeCategories('sourceCategoryId'),
    targets: describeCategories('targetCategoryId'),
  });
  const lateMoves = moves.filter(({ month, runMonth }) => runMonth !== month);
  if (lateMoves[0] === undefined) {
    return summary;
  }
  const lateSummary = t('{{amount}} was due in {{month}}.', {
    amount: formatTotal(lateMoves),
    month: formatMonth(t, lateMoves[0].runMonth, 'month'),
  });
  return `${summary} ${lateSummary}`;
}
