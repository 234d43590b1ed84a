import type { SteppedTask } from '../../../../foundation/async/stepped-task';
import type { CalendarDate } from '../../../../foundation/dates/calendar-date';
import type { Database } from '../../../../storage/database/database';
import type { ColumnLayout, ColumnMapping } from '../mapping/column-mapping';
import { readSampleAmounts } from '../mapping/create-amount-reader';
import { addCellFormats, detectLayouts, listRecordLayouts } from '../mapping/detect-mappings';
import { detectTextColumns } from '../mapping/detect-other-columns';
import { findBalanceFit } from '../mapping/find-balance-fit';
import { selectBest } from '../mapping/select-best';
import { hasFixedColumns, type StatementTable } from '../mapping/statement-table';
import { StatementError } from '../statement-error';
import {
  findActualLayout,
  findColumnIndex,
  findColumnNamesJson,
  findDateOrder,
  isSignReversed,
  shouldSwapPayeeAndNotes,
} from './actual-file-preferences';
import { EXTRA_ROLES, getStatementSettings, keepsSigns } from './statement-settings';

/** Like `detectMappings`, but what is stored for `accountId` decides wherever the file does not contradict it. */
export function* listAccountMappings(
  database: Database,
  accountId: string,
  table: StatementTable,
  today: CalendarDate,
): SteppedTask<ColumnMapping[]> {
  const layouts = hasFixedColumns(table)
    ? listStoredRecordLayouts(database, accountId, table)
    : yield* listStoredTableLayouts(database, accountId, table);
  if (layouts.length === 0) {
    // The stored date order and decimal mark belong to another kind of file.
    return yield* addCellFormats(table, yield* detectLayouts(table), today);
  }
  const dateOrder = findDateOrder(database, accountId, table);
  const { decimalMark } = getStatementSettings(database, accountId);
  return selectBest(yield* addCellFormats(table, layouts, today), (mapping) => [
    mapping.dateOrder === dateOrder,
    mapping.decimalMark === decimalMark,
  ]);
}

function listStoredRecordLayouts(database: Database, accountId: string, table: StatementTable): ColumnLayout[] {
  const { keepsOfxSigns } = getStatementSettings(database, accountId);
  const isReversed = table.format === 'qif' && isSignReversed(database, accountId, 'qif');
  const isSwapped = shouldSwapPayeeAndNotes(database, accountId, table);
  return selectBest(listRecordLayouts(table), (layout) => [keepsSigns(layout) === keepsOfxSigns]).map((layout) => ({
    ...layout,
    columns: isSwapped
      ? { ...layout.columns, payee: layout.columns.notes, notes: layout.columns.payee }
      : layout.columns,
    sign: isReversed ? 'reversed' : layout.sign,
  }));
}

/** Returns the stored layout, or the detected ones that explain `table` better. Returns [] when none is stored for it. */
function* listStoredTableLayouts(
  database: Database,
  accountId: string,
  table: StatementTable,
): SteppedTask<ColumnLayout[]> {
  const storedLayout = findStoredLayout(database, accountId, table);
  const countAmounts = (layout: ColumnLayout): number => readSampleAmounts(table, layout).filter(Boolean).length;
  const dateColumn = table.columns.find(({ index }) => index === storedLayout?.columns.date);
  if (storedLayout === null || dateColumn?.type !== 'date' || countAmounts(storedLayout) === 0) {
    return [];
  }
  const detectedLayouts = yield* detectLayoutsIfPossible(table);
  yield;
  const bestLayouts = selectBest([storedLayout, ...detectedLayouts], (layout) => [
    findBalanceFit(table, layout)?.matchCount ?? 0,
    countAmounts(layout),
  ]);
  if (!bestLayouts.includes(storedLayout)) {
    return detectedLayouts;
  }
  // An earlier file may have had only one direction, so that its direction column went unnoticed.
  const hasDirection = ({ columns }: ColumnLayout): boolean => columns.direction !== undefined;
  return hasDirection(storedLayout) ? [storedLayout] : [...detectedLayouts.filter(hasDirection), storedLayout];
}

function findStoredLayout(database: Database, accountId: string, table: StatementTable): ColumnLayout | null {
  const layout = findActualLayout(database, accountId, table);
  if (layout === null) {
    return null;
  }
  const { account, currency, status } = detectTextColumns(table, layout.columns);
  const columns = { ...layout.columns, account, currency, status };
  const extras = getStatementSettings(database, accountId).layout;
  if (extras?.columnNamesJson !== findColumnNamesJson(database, accountId)) {
    return { ...layout, columns };
  }
  for (const role of EXTRA_ROLES) {
    const name = extras.extraColumnNames[role];
    const columnIndex = name ? findColumnIndex(table, name) : -1;
    columns[role] = columnIndex === -1 ? undefined : columnIndex;
  }
  return {
    columns,
    sign: extras.isUnsignedOutflow && layout.sign === 'asWritten' ? 'unsignedIsOutflow' : layout.sign,
    outflowText: extras.hasDirectionWords ? undefined : layout.outflowText,
  };
}

function* detectLayoutsIfPossible(table: StatementTable): SteppedTask<ColumnLayout[]> {
  try {
    return yield* detectLayouts(table);
  } catch (error) {
    if (error instanceof StatementError) {
      return [];
    }
    throw error;
  }
}
