import { createRejection, createSuccess, type Result } from '../../../../foundation/errors/result';
import { negateAmount, type Amount } from '../../../../foundation/money/amount';
import type { Direction } from '../../../import-entry';
import { isBlankCell, parseAmountCell, type CellAmount } from '../cells/parse-amount-cell';
import { findCellDirection } from '../cells/value-keywords';
import { getCell, type TableRow } from '../formats/table-row';
import type { ColumnLayout, ColumnMapping } from './column-mapping';
import { listAmounts, type Column, type StatementTable } from './statement-table';

export interface RowAmount {
  amount: Amount;
  /** The currency in the cell or in its header. */
  currency: string | null;
}

interface AmountRejection {
  code: 'unreadableAmount' | 'unreadableDirection';
  text: string;
}

/** Its value is null when the amount cells of `row` are blank. */
export type ReadAmount = (row: TableRow) => Result<RowAmount | null, AmountRejection>;

type ParseCell = (text: string, columnIndex: number) => CellAmount | null;

/** A column that is added to a row's amount. */
interface Term {
  columnIndex: number;
  getAmount: (cell: CellAmount) => Amount;
  /** The direction column applies to it. */
  isDirected: boolean;
}

export function createAmountReader(table: StatementTable, mapping: ColumnMapping): ReadAmount {
  return createReader(table, mapping, (text) => parseAmountCell(text, mapping.decimalMark));
}

/** Returns the amount of each sample row with guessed decimal marks, or null where there is no readable one. */
export function readSampleAmounts(table: StatementTable, layout: ColumnLayout): (Amount | null)[] {
  const readAmount = createReader(
    table,
    layout,
    (text, index) => table.columns[index]?.amountsByCell.get(text) ?? null,
  );
  return table.sampleRows.map(readAmount).map((result) => (result.isOk ? (result.value?.amount ?? null) : null));
}

function createReader(table: StatementTable, layout: ColumnLayout, parseCell: ParseCell): ReadAmount {
  const terms = listTerms(table, layout);
  return (row) => {
    let total: RowAmount | null = null;
    for (const { columnIndex, getAmount, isDirected } of terms) {
      const text = getCell(row, columnIndex);
      if (isBlankCell(text)) {
        continue;
      }
      const cell = parseCell(text, columnIndex);
      if (cell === null) {
        return createRejection({ code: 'unreadableAmount', text });
      }
      const directionText = getCell(row, layout.columns.direction);
      const direction = isDirected && cell.amount !== 0 ? findDirection(directionText, layout) : 'inflow';
      if (direction === null) {
        return createRejection({ code: 'unreadableDirection', text: directionText });
      }
      total ??= { amount: 0, currency: null };
      total.amount += direction === 'outflow' ? negateAmount(getAmount(cell)) : getAmount(cell);
      total.currency ??= cell.currency ?? table.columns[columnIndex]?.currency ?? null;
    }
    return createSuccess(total);
  };
}

function listTerms(table: StatementTable, { columns, sign }: ColumnLayout): Term[] {
  const factor = sign === 'reversed' ? -1 : 1;
  const isDirected = columns.direction !== undefined;

  /** A cell whose sign is unusual for its column is a reversal. */
  function createSideTerms(columnIndex: number | undefined, sideFactor: number): Term[] {
    if (columnIndex === undefined) {
      return [];
    }
    const usualSign = getUsualSign(table.columns[columnIndex]);
    return [{ columnIndex, getAmount: ({ amount }) => sideFactor * usualSign * amount, isDirected: false }];
  }

  function getAmount({ amount, isSigned }: CellAmount): Amount {
    if (isDirected) {
      return factor * Math.abs(amount);
    }
    return sign === 'unsignedIsOutflow' && !isSigned ? negateAmount(amount) : factor * amount;
  }

  const terms =
    columns.amount === undefined
      ? [...createSideTerms(columns.outflow, -factor), ...createSideTerms(columns.inflow, factor)]
      : [{ columnIndex: columns.amount, getAmount, isDirected }];
  return [...terms, ...createSideTerms(columns.fee, -1)];
}

export function getUsualSign(column: Column | undefined): 1 | -1 {
  const amounts = column === undefined ? [] : listAmounts(column);
  return 2 * amounts.filter(({ amount }) => amount < 0).length > amounts.length ? -1 : 1;
}

function findDirection(text: string, { outflowText }: ColumnLayout): Direction | null {
  if (outflowText === undefined) {
    return findCellDirection(text);
  }
  return text.toLowerCase() === outflowText.toLowerCase() ? 'outflow' : 'inflow';
}
