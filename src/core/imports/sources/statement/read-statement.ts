import { forEachInSteps, type SteppedTask } from '../../../foundation/async/stepped-task';
import type { CalendarDate } from '../../../foundation/dates/calendar-date';
import type { Amount } from '../../../foundation/money/amount';
import { findCurrencyCodes } from '../../../foundation/money/find-currency-codes';
import { findSummaryKind, type SummaryKind } from './cells/find-summary-kind';
import { guessAmountCell, isBlankCell } from './cells/parse-amount-cell';
import { hasDateShape, parseDateCell } from './cells/parse-date-cell';
import { getCellStatus, isNeutralDirection } from './cells/value-keywords';
import { getCell, type TableRow } from './formats/table-row';
import type { ColumnMapping } from './mapping/column-mapping';
import { createAmountReader } from './mapping/create-amount-reader';
import { getUsualWidth, haveEqualCells, isNamedHeader, listDataRows } from './mapping/find-table';
import { hasFixedColumns, type StatementTable } from './mapping/statement-table';
import { createBalanceChangeReader, listTrailingSummaries } from './running-balances';
import { MAX_ROW_COUNT, StatementError } from './statement-error';

const STEP_ROW_COUNT = 200;
const MAX_TEXT_LENGTH = 2000;

export interface StatementTransaction {
  row: TableRow;
  date: CalendarDate;
  amount: Amount;
  payee: string | null;
  notes: string | null;
  category: string | null;
  importedId: string | null;
  /** The file's name or number for the account. Empty when it has none. */
  account: string;
  /** An ISO code, or a symbol or name that does not identify one currency. */
  currency: string | null;
  isSettled: boolean;
}

export type SkipReason =
  'noDate' | 'noAmount' | 'zeroAmount' | 'neutral' | 'summary' | 'cancelled' | 'outsideTable' | 'otherCurrency';

export interface SkippedRow {
  row: TableRow;
  reason: SkipReason;
}

export interface Statement {
  /** In the order of the file. */
  transactions: StatementTransaction[];
  skippedRows: SkippedRow[];
}

/** Reads every row of `table` with `mapping`. Throws a `StatementError` that names the first unreadable row. */
export function* readStatement(table: StatementTable, mapping: ColumnMapping): SteppedTask<Statement> {
  const readRow = createRowReader(table, mapping);
  yield;
  const transactions: StatementTransaction[] = [];
  const skippedRows = (yield* listDataRows(table.titleRows)).map((row): SkippedRow => ({
    row,
    reason: 'outsideTable',
  }));
  let previousTransaction: StatementTransaction | null = null;
  let isUnderOtherHeader = false;
  let total = 0;

  yield* forEachInSteps([...table.rows.entries()], STEP_ROW_COUNT, ([rowIndex, row]) => {
    if (table.header !== null && !/\d/.test(getCell(row, mapping.columns.date)) && isNamedHeader(row)) {
      // A header directly under the first is its second line.
      isUnderOtherHeader = row !== table.rows[0] && !haveEqualCells(table.header, row);
      return;
    }
    if (previousTransaction !== null && isContinuation(row, mapping)) {
      previousTransaction.notes = cleanText([previousTransaction.notes, ...row.cells].join(' '));
      return;
    }
    const result = isUnderOtherHeader ? 'outsideTable' : readRow(row, rowIndex, total);
    if (typeof result === 'string') {
      skippedRows.push({ row, reason: result });
      previousTransaction = null;
    } else {
      transactions.push(result);
      previousTransaction = result;
      total += result.amount;
    }
  });
  if (transactions.length > MAX_ROW_COUNT) {
    throw new StatementError('tooManyRows');
  }
  yield;
  const summaries = new Set(listTrailingSummaries(table, mapping, transactions));
  summaries.forEach(({ row }) => skippedRows.push({ row, reason: 'summary' }));
  return { transactions: transactions.filter((transaction) => !summaries.has(transaction)), skippedRows };
}

/** `precedingTotal` is the sum of the transactions above `row`. */
type ReadRow = (row: TableRow, rowIndex: number, precedingTotal: Amount) => StatementTransaction | SkipReason;

function createRowReader(table: StatementTable, mapping: ColumnMapping): ReadRow {
  const { columns } = mapping;
  const isRecord = hasFixedColumns(table);
  const readAmount = createAmountReader(table, mapping);
  const readBalanceChange = createBalanceChangeReader(table, mapping);
  const usualWidth = getUsualWidth(table.sampleRows.filter((row) => !row.hasQuoteError));
  const maxWidth = Math.max(table.header?.cells.length ?? 0, usualWidth || Infinity);
  const datesByText = new Map<string, CalendarDate | null>();

  function readDate(row: TableRow): CalendarDate | null {
    const text = getCell(row, columns.date);
    const date = datesByText.get(text) ?? parseDateCell(text, mapping.dateOrder);
    if (date === null && (isRecord ? text !== '' : hasDateShape(text) && row.cells.filter(Boolean).length > 1)) {
      throw new StatementError('unreadableDate', { rowNumber: row.number, text });
    }
    datesByText.set(text, date);
    return date;
  }

  /** A row that moves the running balance by its amount is a payment, whatever its label. */
  function movesBalance(row: TableRow, rowIndex: number): boolean {
    const result = readAmount(row);
    const change = readBalanceChange(rowIndex);
    return change !== 0 && result.isOk && result.value?.amount === change;
  }

  return (row, rowIndex, precedingTotal) => {
    const status = getCellStatus(getCell(row, columns.status));
    const labelKind = isRecord ? null : findLabelKind(row, mapping);
    const summaryKind = labelKind !== null && movesBalance(row, rowIndex) ? null : labelKind;
    const date = readDate(row);
    if (status === 'cancelled') {
      return 'cancelled';
    }
    if (date === null || summaryKind === 'summary') {
      return row.cells.some(findSummaryKind) ? 'summary' : 'noDate';
    }
    if (row.hasQuoteError && row.cells.length !== (usualWidth || table.header?.cells.length)) {
      throw new StatementError('unclosedQuote', { rowNumber: row.number });
    }
    if (table.format === 'csv' && row.cells.length > maxWidth && !hasTrailingTextOnly(row, mapping)) {
      throw new StatementError('extraColumns', { rowNumber: row.number });
    }
    if (mapping.outflowText === undefined && isNeutralDirection(getCell(row, columns.direction))) {
      return 'neutral';
    }
    const result = readAmount(row);
    if (!result.isOk) {
      throw new StatementError(result.rejection.code, { rowNumber: row.number, text: result.rejection.text });
    }
    if (result.value === null && isRecord) {
      throw new StatementError('unreadableAmount', { rowNumber: row.number });
    }
    if (result.value === null || result.value.amount === 0) {
      return result.value === null ? 'noAmount' : 'zeroAmount';
    }
    const { amount, currency } = result.value;
    if (summaryKind === 'possibleTotal' && amount === precedingTotal) {
      return 'summary';
    }
    return {
      row,
      date,
      amount,
      ...readTexts(row, mapping, amount),
      currency: normalizeCurrency(getCell(row, columns.currency) || currency),
      isSettled: status === 'settled',
    };
  };
}

/** Returns the summary kind of the description of `row`. Without a description, any cell can be the label. */
function findLabelKind(row: TableRow, { columns }: ColumnMapping): SummaryKind | null {
  const description = getCell(row, columns.payee) || getCell(row, columns.notes);
  const labels = isBlankCell(description) ? row.cells : [description];
  return labels.map(findSummaryKind).find(Boolean) ?? null;
}

function readTexts(
  row: TableRow,
  { columns }: ColumnMapping,
  amount: Amount,
): Pick<StatementTransaction, 'payee' | 'notes' | 'category' | 'importedId' | 'account'> {
  const readText = (columnIndex: number | undefined): string | null => cleanText(getCell(row, columnIndex));
  const notes = readText(columns.notes);
  const payee = (amount > 0 ? readText(columns.payer) : null) ?? readText(columns.payee) ?? notes;
  return {
    payee,
    notes: notes === payee ? null : notes,
    category: readText(columns.category),
    importedId: getCell(row, columns.importedId).slice(0, MAX_TEXT_LENGTH) || null,
    account: getCell(row, columns.account),
  };
}

/** Returns whether `row` only continues the description of the row above it. */
function isContinuation({ cells }: TableRow, { columns }: ColumnMapping): boolean {
  return (
    cells.length > 1 && cells.every((cell, index) => cell === '' || index === columns.payee || index === columns.notes)
  );
}

/** Returns whether the unquoted delimiter in `row` is in text after the amount, where it shifts no column that matters. */
function hasTrailingTextOnly(row: TableRow, { columns, decimalMark }: ColumnMapping): boolean {
  return getCell(row, columns.amount).includes(decimalMark) && guessAmountCell(row.cells.at(-1) ?? '') === null;
}

/** Joins the lines of `text`, and removes control characters and repeated spaces. Returns null when nothing is left. */
function cleanText(text: string): string | null {
  if (isBlankCell(text)) {
    return null;
  }
  return (
    text
      .slice(0, MAX_TEXT_LENGTH)
      .normalize('NFC')
      .replace(/[\s\x00-\x1f]+/g, ' ')
      .trim() || null
  );
}

function normalizeCurrency(currency: string | null): string | null {
  // XXX is the ISO code for no currency.
  if (currency === null || currency === 'XXX') {
    return null;
  }
  const [code, otherCode] = findCurrencyCodes(currency);
  return code !== undefined && otherCode === undefined ? code : cleanText(currency);
}
