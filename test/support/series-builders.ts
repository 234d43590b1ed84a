import { getToday } from '../../src/core/foundation/dates/calendar-date';
import { getDateInMonth } from '../../src/core/foundation/dates/get-date-in-month';
import { addMonths } from '../../src/core/foundation/dates/month';
import { detectRecurringSeries } from '../../src/core/planning/recurring/detect-recurring-series';
import { groupSuggestions, listSuggestions } from '../../src/core/planning/recurring/list-suggestions';
import { insertPayee, insertTransaction } from './builders';
import { TEST_MONTH } from './test-budget';

/** Returns day `dayOfMonth` of the `count` months up to `lastMonth`. */
export function listMonthlyDates(count, dayOfMonth = 5, lastMonth = TEST_MONTH) {
  return Array.from({ length: count }, (_, index) =>
    getDateInMonth(addMonths(lastMonth, index + 1 - count), dayOfMonth),
  );
}

/**
 * Inserts a transaction on each of `dates`, and returns the payee's id. By default it is 9.99 on the 5th of the last six
 * months. `amounts` has one item for each date.
 */
export function insertSeries(
  budget,
  {
    name = 'StreamBox',
    payeeId = insertPayee(budget, { name }),
    amount = -999,
    amounts = undefined,
    dates = listMonthlyDates(amounts?.length ?? 6),
    ...fields
  } = {},
) {
  dates.forEach((date, index) =>
    insertTransaction(budget, { ...fields, payeeId, date, amount: amounts?.[index] ?? amount }),
  );
  return payeeId;
}

export function detectSeries({ database, clock }) {
  return detectRecurringSeries(database, undefined, getToday(clock));
}

export async function readSuggestions(budget) {
  return groupSuggestions(listSuggestions(budget.database, await detectSeries(budget)));
}
