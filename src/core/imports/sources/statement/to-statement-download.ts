import { listCategoryGroups } from '../../../domain/categories/list-category-groups';
import { forEachInSteps, type SteppedTask } from '../../../foundation/async/stepped-task';
import { addCalendarDays, MAX_CALENDAR_DATE, type CalendarDate } from '../../../foundation/dates/calendar-date';
import { AMOUNT_SCALE } from '../../../foundation/money/amount';
import type { Database } from '../../../storage/database/database';
import { addToGroup } from '../../add-to-group';
import type { ImportRecord } from '../../import-entry';
import { MAX_POSTING_DAY_COUNT } from '../../matching/compare-with-payment';
import type { ImportDownload } from '../../matching/download-coverage';
import type { BankRecord } from '../../raw-synced-data';
import type { StatementFormat } from './mapping/statement-table';
import type { StatementTransaction } from './read-statement';

const STEP_ROW_COUNT = 2000;

/** One account's part of a file. Its records are ordered by date, the oldest first. */
export type StatementDownload = ImportDownload & { endDate: CalendarDate };

/** Converts the `transactions` of one account of a file, which must not be empty, to records for `accountId`. */
export function* toStatementDownload(
  database: Database,
  accountId: string,
  fileFormat: StatementFormat,
  transactions: StatementTransaction[],
): SteppedTask<StatementDownload> {
  const categories = listCategoryGroups(database).flatMap((group) => group.categories);
  const categoryIdsByName = new Map(categories.map(({ id, name }) => [name.toLowerCase(), id]));
  const isNewestFirst = (transactions[0]?.date ?? '') > (transactions.at(-1)?.date ?? '');
  const transactionsByDate = new Map<CalendarDate, StatementTransaction[]>();
  const transactionsByImportedId = new Map<string | null, StatementTransaction[]>();
  yield* forEachInSteps(isNewestFirst ? [...transactions].reverse() : transactions, STEP_ROW_COUNT, (transaction) => {
    addToGroup(transactionsByDate, transaction.date, transaction);
    addToGroup(transactionsByImportedId, transaction.importedId, transaction);
  });
  const dates = [...transactionsByDate.keys()].sort();
  const sortedTransactions = dates.flatMap((date) => transactionsByDate.get(date) ?? []);

  const records: ImportRecord[] = [];
  const countsByContent = new Map<string, number>();
  yield* forEachInSteps(sortedTransactions, STEP_ROW_COUNT, (transaction) => {
    const { date, amount, payee, notes, category, isSettled } = transaction;
    // An id that several rows share identifies none of them.
    const importedId =
      transactionsByImportedId.get(transaction.importedId)?.length === 1 ? transaction.importedId : null;
    // Numbering equal rows gives a row the same id in overlapping files, and keeps two equal purchases apart.
    const content = ['statement', accountId, importedId, date, amount, payee, isSettled].join(':');
    const occurrenceIndex = countsByContent.get(content) ?? 0;
    countsByContent.set(content, occurrenceIndex + 1);
    const bankRecord: BankRecord = {
      importSource: 'statement',
      fileFormat,
      date,
      booked: isSettled,
      transactionAmount: { amount: (amount / AMOUNT_SCALE).toFixed(2) },
    };
    records.push({
      id: `${content}:${occurrenceIndex}`,
      source: 'statement',
      fileFormat,
      importedId,
      accountId,
      date,
      amount,
      merchant: payee,
      // A doubled # is not a tag.
      notes: notes?.replaceAll('#', '##') ?? null,
      categoryId: categoryIdsByName.get(category?.toLowerCase() ?? ''),
      isSettled,
      rawSyncedData: JSON.stringify(bankRecord),
    });
  });

  const endDate = dates.at(-1) ?? MAX_CALENDAR_DATE;
  // A pending charge of the preceding days may have settled in this file.
  const startDate = addCalendarDays(dates[0] ?? endDate, -MAX_POSTING_DAY_COUNT);
  return { source: 'statement', accountId, startDate, endDate, records };
}
