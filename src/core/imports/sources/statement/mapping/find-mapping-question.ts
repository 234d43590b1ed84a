import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import type { CalendarDate } from '../../../../foundation/dates/calendar-date';
import type { Amount } from '../../../../foundation/money/amount';
import { findSummaryKind } from '../cells/find-summary-kind';
import { parseDateCell } from '../cells/parse-date-cell';
import { getCell, type TableRow } from '../formats/table-row';
import type { ColumnMapping } from './column-mapping';
import { createAmountReader } from './create-amount-reader';
import type { StatementTable } from './statement-table';

/** The number of cells that one step parses. */
const STEP_CELL_COUNT = 400;

interface Question<Value> {
  /** The cells of the row that is asked about. */
  dateText: string;
  payee: string;
  /** Each value that the row can have, with the mappings that give it that value. */
  answers: { value: Value; mappings: ColumnMapping[] }[];
}

export type MappingQuestion = ({ kind: 'date' } & Question<CalendarDate>) | ({ kind: 'amount' } & Question<Amount>);

/** Returns a question about a row that `mappings` read differently, or null when they agree on every row. */
export function* findMappingQuestion(
  table: StatementTable,
  mappings: ColumnMapping[],
): SteppedTask<MappingQuestion | null> {
  if (mappings.length === 1) {
    return null;
  }
  const readDate = (mapping: ColumnMapping, row: TableRow): CalendarDate | null =>
    parseDateCell(getCell(row, mapping.columns.date), mapping.dateOrder);
  const hasOneDateFormat = new Set(mappings.map(({ columns, dateOrder }) => `${columns.date}:${dateOrder}`)).size === 1;
  const dateQuestion = hasOneDateFormat ? null : yield* findDifference(table.rows, mappings, readDate);
  if (dateQuestion !== null) {
    return { kind: 'date', ...dateQuestion };
  }

  const readers = new Map(mappings.map((mapping) => [mapping, createAmountReader(table, mapping)]));
  function readAmount(mapping: ColumnMapping, row: TableRow): Amount | null {
    const result = readers.get(mapping)?.(row);
    const isPayment =
      readDate(mapping, row) !== null && findSummaryKind(getCell(row, mapping.columns.payee)) !== 'summary';
    return result?.isOk && isPayment ? (result.value?.amount ?? 0) : null;
  }
  // On a card statement a purchase has no minus sign, and is easier to recognize than a repayment.
  const unsignedRows = table.sampleRows.filter((row) => !/[-(]/.test(getCell(row, mappings[0]?.columns.amount)));
  const amountQuestion = yield* findDifference(unsignedRows.concat(table.rows), mappings, readAmount);
  return amountQuestion && { kind: 'amount', ...amountQuestion };
}

function* findDifference<Value>(
  rows: TableRow[],
  mappings: ColumnMapping[],
  readValue: (mapping: ColumnMapping, row: TableRow) => Value | null,
): SteppedTask<Question<Value> | null> {
  const stepRowCount = Math.ceil(STEP_CELL_COUNT / mappings.length);
  for (const [rowIndex, row] of rows.entries()) {
    const values = mappings.map((mapping) => readValue(mapping, row));
    const distinctValues = [...new Set(values)].filter((value) => value !== null);
    if (distinctValues.length > 1) {
      return {
        dateText: getCell(row, mappings[0]?.columns.date),
        payee: getCell(row, mappings[0]?.columns.payee),
        answers: distinctValues.map((value) => ({
          value,
          mappings: mappings.filter((_, index) => values[index] === value),
        })),
      };
    }
    if ((rowIndex + 1) % stepRowCount === 0) {
      yield;
    }
  }
  return null;
}
