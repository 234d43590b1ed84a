import { findCurrencyCodes } from '../../../../foundation/money/find-currency-codes';
import { isAccountHeader } from '../cells/header-keywords';
import { findCellDirection } from '../cells/value-keywords';
import { listMoneyIndexes, type ColumnIndexes } from './column-mapping';
import { selectBest } from './select-best';
import { hasAnyKeyword, type Column, type StatementTable } from './statement-table';

/** A column with more values than this lists the payees' accounts. */
const MAX_ACCOUNT_COUNT = 12;
const MAX_WORD_COUNT = 8;

/** Returns the column of the purchase or booking date. A statement's own date is the same in every row. */
export function findDateColumn({ columns }: StatementTable): Column | undefined {
  return selectBest(
    columns.filter(({ type }) => type === 'date'),
    ({ filledCells, keywords, distinctCount }) => [
      keywords.has('date') || !keywords.has('identifier'),
      filledCells.filter((cell) => /\d/.test(cell)).length,
      !keywords.has('secondaryDate'),
      keywords.has('purchaseDate'),
      distinctCount > 1,
    ],
  )[0];
}

/** Returns the columns of text that go with the amount in `amountIndexes`. */
export function detectTextColumns(table: StatementTable, amountIndexes: ColumnIndexes): ColumnIndexes {
  const { columns, sampleRows } = table;
  const account = columns.find(
    ({ name, filledCells, distinctCount }) =>
      isAccountHeader(name) && filledCells.length === sampleRows.length && distinctCount <= MAX_ACCOUNT_COUNT,
  );
  const currency = findCurrencyColumn(table, listMoneyIndexes(amountIndexes));
  const status = columns.find(({ keywords }) => keywords.has('status') && !keywords.has('payee'));
  const usedIndexes = [account?.index, currency?.index, status?.index, ...Object.values(amountIndexes)];
  const textColumns = columns.filter(
    ({ type, index }) => (type === 'text' || type === 'empty') && !usedIndexes.includes(index),
  );

  const [payee] = selectBest(textColumns.filter(hasWords), (column) => [
    !isDetail(column),
    column.keywords.has('payee'),
    column.keywords.has('name') && column.distinctCount > 1,
    column.keywords.has('description'),
    countDistinctWords(column),
  ]);
  const otherColumns = textColumns.filter((column) => column !== payee);
  const payer = payee?.keywords.has('payee')
    ? otherColumns.find((column) => column.keywords.has('payer') && !isDetail(column))
    : undefined;
  const [notes] = selectBest(
    otherColumns.filter((column) => column !== payer && canBeNotes(column)),
    (column) => [hasWords(column), hasAnyKeyword(column, 'notes', 'description'), countDistinctWords(column)],
  );
  return {
    payee: payee?.index,
    payer: payer?.index,
    notes: notes?.index,
    account: account?.index,
    currency: currency?.index,
    status: status?.index,
  };
}

/** Returns the currency column nearest to the amount, unless it belongs to a foreign amount. */
function findCurrencyColumn({ columns }: StatementTable, moneyIndexes: number[]): Column | undefined {
  if (moneyIndexes.some((index) => columns[index]?.currency)) {
    return undefined;
  }
  const getDistance = (column: Column, indexes: number[]): number =>
    Math.min(...indexes.map((index) => Math.abs(column.index - index)));
  const foreignIndexes = columns
    .filter(({ keywords }) => keywords.has('amount') && keywords.has('foreign'))
    .map(({ index }) => index);
  const candidates = columns.filter(
    (column) =>
      hasCurrencies(column) &&
      !column.keywords.has('foreign') &&
      getDistance(column, moneyIndexes) <= getDistance(column, foreignIndexes),
  );
  return selectBest(candidates, (column) => [-getDistance(column, moneyIndexes), -column.distinctCount]).at(-1);
}

function hasCurrencies({ type, keywords, filledCells }: Column): boolean {
  const isCurrencyCode = (cell: string): boolean => cell.length === 3 && findCurrencyCodes(cell).length > 0;
  return (
    type === 'text' &&
    (keywords.has('currency') ? !filledCells.some((cell) => /\d/.test(cell)) : filledCells.every(isCurrencyCode))
  );
}

/** Returns whether the header names a code or a property, as in "Merchant Category" and "Payee IBAN". */
function isDetail(column: Column): boolean {
  return hasAnyKeyword(column, 'identifier', 'attribute', 'currency', 'status', 'foreign');
}

/** Without a header, any varying text can be notes. */
function canBeNotes(column: Column): boolean {
  return column.name === ''
    ? column.distinctCount > 1 && hasWords(column) && !column.filledCells.some(findCellDirection)
    : hasAnyKeyword(column, 'notes', 'description') && !column.keywords.has('attribute');
}

function hasWords({ filledCells }: Column): boolean {
  return filledCells.some((cell) => /\p{L}/u.test(cell));
}

/** References and numbers differ in every row, so only words without digits count. */
function countDistinctWords({ filledCells }: Column): number {
  return new Set(filledCells.flatMap((cell) => cell.split(/\s+/, MAX_WORD_COUNT)).filter((word) => !/\d/.test(word)))
    .size;
}
