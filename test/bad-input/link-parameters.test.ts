import * as fc from 'fast-check';
import { findScheduleDetails } from '../../src/core/domain/schedules/find-schedule-details';
import { isCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { findStatementActivity } from '../../src/core/planning/credit-cards/find-statement-activity';
import { parseLinkDate } from '../../src/features/schedules/parse-link-date';
import { parseTransactionLink } from '../../src/features/transaction-editor/parse-transaction-link';
import { createFullBudget } from '../support/create-full-budget';
import { TEST_TODAY } from '../support/test-budget';
import { t } from '../support/test-translator';

const FUZZ_OPTIONS = { seed: 20270108, numRuns: 200 };

const parameterText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789.,+- e') }),
  fc.constantFrom('0100-01', '9999-12', '2027-13', '0100-01-01', '9999-12-31', '2027-02-31', '__proto__', "' OR 1 --"),
  fc.constant('9'.repeat(100_000)),
);
/** A repeated parameter arrives as an array. */
const parameter = fc.oneof({ weight: 9, arbitrary: parameterText }, fc.array(parameterText));

describe('a link with generated parameters', () => {
  const { budget, routeParameters } = createFullBudget();
  const { database } = budget;

  it('has each transaction field either used or reported', async () => {
    const name = fc.constantFrom('amount', 'payee', 'payeeId', 'categoryId', 'accountId', 'date', 'notes');

    await fc.assert(
      fc.property(name, parameter.filter(Boolean), (key, value) => {
        const { edits, rejectedFieldNames } = parseTransactionLink(database, t, { [key]: value });

        expect([...Object.keys(edits), ...rejectedFieldNames]).toHaveLength(1);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('opens a schedule at a real date', async () => {
    await fc.assert(
      fc.property(parameter, (date) => {
        const request = { today: TEST_TODAY, requestedDate: parseLinkDate(date) };

        const { occurrence } = findScheduleDetails(database, routeParameters.scheduleId, request);

        expect(isCalendarDate(occurrence.date)).toBe(true);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('finds no transactions for a statement that does not exist', async () => {
    await fc.assert(
      fc.property(parameterText, (month) => {
        expect(findStatementActivity(database, routeParameters.accountId, month)?.items ?? []).toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  });
});
