import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import type { CalendarDate } from '../../../../foundation/dates/calendar-date';
import { RECORD_COLUMNS } from '../formats/record-table';
import { getCell } from '../formats/table-row';
import { StatementError } from '../statement-error';
import type { ColumnLayout, ColumnMapping } from './column-mapping';
import { readSampleAmounts } from './create-amount-reader';
import { detectAmountLayouts } from './detect-amount-layouts';
import { detectTextColumns, findDateColumn } from './detect-other-columns';
import { listDateOrders, listDecimalMarks } from './list-cell-formats';
import { hasFixedColumns, type StatementTable } from './statement-table';

/** Returns every way to read `table` that its content does not contradict. */
export function* detectMappings(table: StatementTable, today: CalendarDate): SteppedTask<ColumnMapping[]> {
  return yield* addCellFormats(table, yield* detectLayouts(table), today);
}

export function* detectLayouts(table: StatementTable): SteppedTask<ColumnLayout[]> {
  if (hasFixedColumns(table)) {
    return listRecordLayouts(table);
  }
  const date = findDateColumn(table)?.index;
  if (date === undefined) {
    throw new StatementError('noDateColumn');
  }
  const layouts: ColumnLayout[] = [];
  for (const layout of yield* detectAmountLayouts(table)) {
    yield;
    layouts.push({ ...layout, columns: { date, ...layout.columns, ...detectTextColumns(table, layout.columns) } });
  }
  return layouts;
}

/** Returns each of `layouts` with each date order and decimal mark that its cells allow. */
export function* addCellFormats(
  table: StatementTable,
  layouts: ColumnLayout[],
  today: CalendarDate,
): SteppedTask<ColumnMapping[]> {
  const mappings: ColumnMapping[] = [];
  for (const layout of layouts) {
    yield;
    const dateOrders = yield* listDateOrders(table, layout.columns.date, today);
    for (const decimalMark of yield* listDecimalMarks(table, layout.columns)) {
      mappings.push(...dateOrders.map((dateOrder) => ({ ...layout, dateOrder, decimalMark })));
    }
  }
  return mappings;
}

/** These formats sign their amounts. An OFX file whose debits are all positive contradicts itself, so it has two layouts. */
export function listRecordLayouts(table: StatementTable): ColumnLayout[] {
  const layout: ColumnLayout = { columns: { ...RECORD_COLUMNS, direction: undefined }, sign: 'asWritten' };
  const amounts = readSampleAmounts(table, layout).map((amount) => amount ?? 0);
  const debitAmounts = table.sampleRows.flatMap(
    (row, index) => (getCell(row, RECORD_COLUMNS.direction) && amounts[index]) || [],
  );
  if (debitAmounts.length === 0 || debitAmounts.some((amount) => amount < 0)) {
    return [layout];
  }
  return amounts.some((amount) => amount < 0)
    ? [layout, { ...layout, sign: 'reversed' }]
    : [layout, { ...layout, columns: RECORD_COLUMNS, outflowText: 'debit' }];
}
