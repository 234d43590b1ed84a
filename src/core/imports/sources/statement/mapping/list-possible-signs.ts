import type { Direction } from '../../../import-entry';
import { findCellDirection, findTextDirection, isNeutralDirection } from '../cells/value-keywords';
import { getCell, type TableRow } from '../formats/table-row';
import type { ColumnLayout } from './column-mapping';
import { getUsualSign } from './create-amount-reader';
import type { BalanceFit } from './find-balance-fit';
import { selectBest } from './select-best';
import { hasAnyKeyword, listAmounts, type Column, type StatementTable } from './statement-table';

const MAX_DIRECTION_VALUE_COUNT = 12;

/** Returns the column in which most sample rows have a word such as "Debit" or "Credit". */
export function findDirectionColumn({ columns, sampleRows }: StatementTable): Column | undefined {
  const candidates = columns
    .filter(({ type, distinctCount }) => type !== 'number' && distinctCount <= MAX_DIRECTION_VALUE_COUNT)
    .flatMap((column) => {
      const directions = sampleRows.flatMap((row) => findCellDirection(getCell(row, column.index)) ?? []);
      const isNamed = hasAnyKeyword(column, 'direction', 'outflow');
      // A constant "Credit" can be the type of a card, and a constant letter or dash can be anything.
      const hasOutflowWord =
        directions.includes('outflow') && column.filledCells.some((cell) => isNamed || cell.length > 1);
      const isCredible =
        new Set(directions).size === 2 ||
        hasOutflowWord ||
        (column.keywords.has('outflow') && column.keywords.has('inflow'));
      const knownCellCount = directions.length + column.filledCells.filter(isNeutralDirection).length;
      return isCredible && 2 * knownCellCount >= sampleRows.length ? { column, directions } : [];
    });
  return selectBest(candidates, ({ directions }) => [new Set(directions).size, directions.length])[0]?.column;
}

/** Returns the column that marks only the credits or only the debits, and the cell that an outflow then has. */
export function findMarkColumn({
  columns,
  sampleRows,
}: StatementTable): { index: number; outflowText: string } | undefined {
  const [markColumn] = columns.flatMap(({ index }) => {
    const [blank, mark = '', otherMark] = [...new Set(sampleRows.map((row) => getCell(row, index)))].sort();
    const isMarkColumn = blank === '' && otherMark === undefined && /^(cr|dr|credit|debit)$/i.test(mark);
    return isMarkColumn ? { index, outflowText: findCellDirection(mark) === 'outflow' ? mark : '' } : [];
  });
  return markColumn;
}

interface SignEvidence {
  column: Column;
  directionColumn: Column | undefined;
  fit: BalanceFit | null;
}

/**
 * Returns `layout` with each sign that its one amount column can have. A balance alone does not decide, because card
 * statements show both purchases and debt as positive.
 */
export function listSingleColumnSigns(
  table: StatementTable,
  layout: ColumnLayout,
  { column, directionColumn, fit }: SignEvidence,
): ColumnLayout[] {
  const amounts = listAmounts(column);
  const negativeCount = amounts.filter(({ amount }) => amount < 0).length;
  const markedInflowCount = amounts.filter(({ amount, isSigned }) => amount > 0 && isSigned).length;
  const hasOnlyInflowMarks = negativeCount === 0 && markedInflowCount > 0;
  const opposite: ColumnLayout = { ...layout, sign: hasOnlyInflowMarks ? 'unsignedIsOutflow' : 'reversed' };
  if (markedInflowCount > 0) {
    return hasOnlyInflowMarks ? [layout, opposite] : [layout];
  }

  const marks = countVotes(table, column, (row) => findCellDirection(getCell(row, directionColumn?.index)));
  if (marks.agreeingCount !== marks.opposingCount) {
    return marks.agreeingCount > marks.opposingCount ? [layout] : [opposite];
  }

  const textColumns = table.columns.filter(({ type }) => type === 'text');
  const { agreeingCount, opposingCount } = countVotes(table, column, (row) =>
    findTextDirection(textColumns.map(({ index }) => getCell(row, index)).join(' ')),
  );
  if (2 * negativeCount >= amounts.length) {
    return opposingCount > agreeingCount ? [layout, opposite] : [layout];
  }
  const balanceSign = fit?.order ? fit.sign : null;
  if (balanceSign === -1 && opposingCount >= agreeingCount) {
    return [opposite];
  }
  const isConfirmed = agreeingCount > 0 && opposingCount === 0 && (negativeCount > 0 || balanceSign === 1);
  return isConfirmed ? [layout] : [layout, opposite];
}

/** Returns `layout` with both meanings of each column of two unknown words, which may be "debit" and "credit". */
export function listGuessedDirections({ columns, sampleRows }: StatementTable, layout: ColumnLayout): ColumnLayout[] {
  const canBeDirection = ({ name, keywords, distinctCount, filledCells }: Column): boolean =>
    (keywords.has('direction') || keywords.size === 0) &&
    distinctCount === 2 &&
    filledCells.length === sampleRows.length &&
    // Without a header, a longer word is more often a payee.
    filledCells.every((cell) => /^[\p{L}\p{M}]+$/u.test(cell) && (name !== '' || cell.length === 1));
  return columns.filter(canBeDirection).flatMap(({ index, filledCells }) =>
    [...new Set(filledCells)].map((outflowText) => ({
      ...layout,
      columns: { ...layout.columns, direction: index },
      outflowText,
    })),
  );
}

/** Returns `layout` with each assignment of outflow and inflow that two columns without a known header can have. */
export function listPairSigns(
  layout: ColumnLayout,
  [left, right]: [Column, Column],
  fit: BalanceFit | null,
): ColumnLayout[] {
  const swapped = { ...layout, columns: { ...layout.columns, outflow: right.index, inflow: left.index } };
  // Each is positive when it suggests that the left column has the outflows.
  const signVote = Math.sign(getUsualSign(right) - getUsualSign(left));
  const balanceVote = fit?.order ? fit.sign : 0;
  const countVote = Math.sign(listAmounts(left).length - listAmounts(right).length);
  const votes = [signVote, balanceVote, countVote].filter((vote) => vote !== 0);
  if (votes.length < 2 || new Set(votes).size > 1) {
    return [layout, swapped];
  }
  return votes[0] === 1 ? [layout] : [swapped];
}

/** Counts the sample rows whose sign in `column` agrees with, and opposes, the direction from `findDirection`. */
function countVotes(
  { sampleRows }: StatementTable,
  column: Column,
  findDirection: (row: TableRow) => Direction | null,
): { agreeingCount: number; opposingCount: number } {
  const votes = sampleRows.flatMap((row) => {
    const amount = column.amountsByCell.get(getCell(row, column.index))?.amount;
    const direction = findDirection(row);
    return amount && direction ? amount < 0 === (direction === 'outflow') : [];
  });
  const agreeingCount = votes.filter(Boolean).length;
  return { agreeingCount, opposingCount: votes.length - agreeingCount };
}
