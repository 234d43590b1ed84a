import { runAllSteps } from '../../../foundation/async/stepped-task';
import { createRejection, createSuccess, type Result } from '../../../foundation/errors/result';
import { DECIMAL_MARKS, parseAmountCell } from './cells/parse-amount-cell';
import { DATE_ORDERS, parseDateCell } from './cells/parse-date-cell';
import { RECORD_COLUMNS } from './formats/record-table';
import type { ColumnIndexes, ColumnMapping, ColumnRole } from './mapping/column-mapping';
import { detectTextColumns, findDateColumn } from './mapping/detect-other-columns';
import { hasFixedColumns, type StatementTable } from './mapping/statement-table';
import { readStatement, type StatementTransaction } from './read-statement';

/** The roles that are cleared when a column is chosen for the key. */
const CLEARED_COLUMNS: Partial<Record<ColumnRole, ColumnIndexes>> = {
  amount: { outflow: undefined, inflow: undefined },
  outflow: { amount: undefined, direction: undefined },
  inflow: { amount: undefined, direction: undefined },
  payee: { payer: undefined },
};

/** Returns a mapping without an amount, for the user to complete after the detection has failed. */
export function createInitialMapping(table: StatementTable): ColumnMapping {
  const dateColumn = findDateColumn(table);
  const numberCells = table.columns.flatMap(({ amountsByCell }) => [...amountsByCell.keys()].slice(0, 1));
  return {
    columns: hasFixedColumns(table)
      ? { ...RECORD_COLUMNS, direction: undefined }
      : { date: dateColumn?.index, ...detectTextColumns(table, {}) },
    sign: 'asWritten',
    dateOrder: DATE_ORDERS.find((order) => parseDateCell(dateColumn?.filledCells[0] ?? '', order)) ?? 'dayFirst',
    decimalMark: DECIMAL_MARKS.find((mark) => numberCells.every((cell) => parseAmountCell(cell, mark))) ?? '.',
  };
}

export function changeColumn(mapping: ColumnMapping, role: ColumnRole, columnIndex: number | undefined): ColumnMapping {
  return {
    ...mapping,
    columns: { ...mapping.columns, ...(columnIndex !== undefined && CLEARED_COLUMNS[role]), [role]: columnIndex },
    outflowText: role === 'direction' ? undefined : mapping.outflowText,
  };
}

/** Reads the sample rows with `mapping`, and returns the first transaction or what `readStatement` throws. */
export function readFirstTransaction(
  table: StatementTable,
  mapping: ColumnMapping,
): Result<StatementTransaction | undefined, unknown> {
  try {
    return createSuccess(
      runAllSteps(readStatement({ ...table, titleRows: [], rows: table.sampleRows }, mapping)).transactions[0],
    );
  } catch (error) {
    return createRejection(error);
  }
}
