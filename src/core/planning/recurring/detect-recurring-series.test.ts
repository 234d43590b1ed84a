import { getTransferPayeeId, insertAccount, insertPayee } from '../../../../test/support/builders';
import { scoreDetection } from '../../../../test/support/score-detection';
import { detectSeries, insertSeries, listMonthlyDates } from '../../../../test/support/series-builders';
import { createTestBudget, runCommand, TEST_TODAY } from '../../../../test/support/test-budget';
import { t } from '../../../../test/support/test-translator';
import { describeRecurrence } from '../../foundation/dates/describe-recurrence';
import { listOccurrences } from '../../foundation/dates/occurrences';
import { detectRecurringSeries } from './detect-recurring-series';
import { PAYMENTS_SQL } from './scan-payments';

let budget, accountId;
beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

const listPastDates = (recurrence) => listOccurrences(recurrence, recurrence.start, TEST_TODAY);

describe('the dates of a series', () => {
  it.each([
    { frequency: 'weekly', start: '2026-11-03' },
    { frequency: 'weekly', interval: 2, start: '2026-08-07' },
    { frequency: 'weekly', interval: 4, start: '2026-03-04' },
    { frequency: 'monthly', start: '2026-11-09' },
    { frequency: 'monthly', start: '2026-01-31', patterns: [{ type: 'day', value: -1 }] },
    { frequency: 'monthly', start: '2026-01-09', patterns: [{ type: 'FR', value: 2 }] },
    { frequency: 'monthly', start: '2026-07-01', patterns: [1, 15].map((value) => ({ type: 'day', value })) },
    { frequency: 'monthly', start: '2026-01-01', skipWeekend: true, weekendSolveMode: 'before' },
    { frequency: 'monthly', interval: 3, start: '2025-11-20' },
    { frequency: 'yearly', start: '2025-06-12' },
  ])('are recovered from %j', async (recurrence) => {
    insertSeries(budget, { dates: listPastDates(recurrence) });

    const [series] = await detectSeries(budget);

    expect(listOccurrences(series.recurrence, '2027-01-16', '2028-01-15')).toEqual(
      listOccurrences(recurrence, '2027-01-16', '2028-01-15'),
    );
  });

  it('may slip across the end of a month', async () => {
    const dates = ['2026-07-31', '2026-09-01', '2026-10-03', '2026-11-01', '2026-11-29', '2027-01-02'];
    insertSeries(budget, { dates });

    const [{ recurrence }] = await detectSeries(budget);

    expect(describeRecurrence(t, recurrence, 'MM/dd/yyyy')).toBe('Every month on the 1st');
  });

  it('follow a bill that has moved to another day', async () => {
    insertSeries(budget, { dates: [...listMonthlyDates(12, 22, '2026-07'), ...listMonthlyDates(6, 8)] });

    expect(await detectSeries(budget)).toMatchObject([{ nextDate: '2027-02-08' }]);
  });

  it('continue after an occurrence that was paid early', async () => {
    insertSeries(budget, { dates: [...listMonthlyDates(6, 18, '2026-12'), '2027-01-14'] });

    expect(await detectSeries(budget)).toMatchObject([{ nextDate: '2027-02-18' }]);
  });
});

describe('the amount of a series', () => {
  it.each([
    ['is exact for one price', [-999, -999, -999], { op: 'is', value: -999 }],
    ['is the latest price', [-999, -999, -999, -1299], { op: 'is', value: -1299 }],
    ['is approximate for small changes', [-6010, -5990, -6100, -6000, -5950], { op: 'isapprox', value: -6000 }],
    [
      'is a range without the extremes for large changes',
      [-9000, -14_000, -8000, -11_000, -7000, -12_000],
      { op: 'isbetween', value: { num1: -12_000, num2: -8000 } },
    ],
    [
      'is not a bonus in the latest pay',
      [300_000, 300_000, 300_000, 300_000, 300_000, 550_000],
      { op: 'isapprox', value: 300_000 },
    ],
  ])('%s', async (_title, amounts, amountCondition) => {
    insertSeries(budget, { amounts });

    expect(await detectSeries(budget)).toMatchObject([{ amountCondition }]);
  });
});

describe('a price rise', () => {
  it.each([
    ['a fixed price', [-999, -999, -999, -1299, -1299], { previousAmount: -999, date: '2026-12-05' }],
    ['a varying price', [-6010, -5990, -6000, -7020, -6980, -7000], { previousAmount: -6000, date: '2026-11-05' }],
  ])('is found in %s', async (_title, amounts, priceRise) => {
    insertSeries(budget, { amounts });

    expect(await detectSeries(budget)).toMatchObject([{ priceRise }]);
  });

  it('is found in a yearly renewal', async () => {
    insertSeries(budget, { dates: ['2024-06-12', '2025-06-12', '2026-06-12'], amounts: [-41_000, -44_500, -48_000] });

    expect(await detectSeries(budget)).toMatchObject([{ amount: -48_000, priceRise: { previousAmount: -44_500 } }]);
  });

  it.each([
    ['a price cut', [-1299, -1299, -1299, -999]],
    ['a pay rise', [300_000, 300_000, 300_000, 310_000]],
    ['one higher bill in the past', [-6000, -6000, -7500, -6000, -6000]],
    ['a seasonal bill', [-7000, -6000, -6500, -8000, -10_000, -12_000, -13_000]],
  ])('is not found in %s', async (_title, amounts) => {
    insertSeries(budget, { amounts });

    expect(await detectSeries(budget)).toMatchObject([{ priceRise: null }]);
  });
});

describe('one payee', () => {
  it('can have two series', async () => {
    insertSeries(budget, { payeeId: insertSeries(budget), amount: -1099, dates: listMonthlyDates(5, 20, '2026-12') });

    expect(await detectSeries(budget)).toMatchObject([{ amount: -999 }, { amount: -1099 }]);
  });

  it('can have a series among other purchases', async () => {
    const dates = listPastDates({ frequency: 'daily', interval: 9, start: '2026-08-01' });
    const amounts = dates.map((_, index) => -500 - ((index * 3571) % 9000));
    insertSeries(budget, { payeeId: insertSeries(budget), dates, amounts });

    expect(await detectSeries(budget)).toMatchObject([{ amount: -999 }]);
  });

  it('has one series when one month of each year is higher', async () => {
    insertSeries(budget, { amounts: Array.from({ length: 36 }, (_, index) => (index % 12 === 5 ? 600_000 : 300_000)) });

    expect(await detectSeries(budget)).toMatchObject([{ amount: 300_000 }]);
  });
});

describe('detectRecurringSeries', () => {
  it('omits a weekly grocer', async () => {
    const dates = listPastDates({ frequency: 'weekly', start: '2026-07-04' });
    insertSeries(budget, { dates, amounts: dates.map((_, index) => -7000 - ((index * 3571) % 9000)) });

    expect(await detectSeries(budget)).toEqual([]);
  });

  it('omits a series that has missed two payments', async () => {
    insertSeries(budget, { dates: listMonthlyDates(6, 5, '2026-11') });

    expect(await detectSeries(budget)).toEqual([]);
  });

  it('omits a series in a closed account', async () => {
    insertSeries(budget);
    runCommand(budget, (change) => change.updateRow('accounts', accountId, { closed: 1 }));

    expect(await detectSeries(budget)).toEqual([]);
  });

  it('omits transfers within the budget', async () => {
    insertSeries(budget, { payeeId: getTransferPayeeId(budget, insertAccount(budget, { name: 'Savings' })) });

    expect(await detectSeries(budget)).toEqual([]);
  });

  it('finds the on-budget side of a loan payment', async () => {
    const loanId = insertAccount(budget, { name: 'Loan', isOffBudget: true });
    insertSeries(budget, { payeeId: getTransferPayeeId(budget, loanId) });

    expect(await detectSeries(budget)).toMatchObject([{ accountId, amount: -999 }]);
  });

  it('follows a series to another account', async () => {
    const payeeId = insertSeries(budget, { dates: listMonthlyDates(5, 5, '2026-12') });
    const cardId = insertAccount(budget, { name: 'Card' });
    insertSeries(budget, { payeeId, accountId: cardId, dates: ['2027-01-05'] });

    expect(await detectSeries(budget)).toMatchObject([{ accountId: cardId }]);
  });

  it('finds the total of a split whose payee is on its lines', async () => {
    const payeeId = insertPayee(budget);
    insertSeries(budget, { payeeId: null, children: [-400, -599].map((amount) => ({ amount, payeeId })) });

    expect(await detectSeries(budget)).toMatchObject([{ payeeId, amount: -999 }]);
  });

  it('stops after its signal aborts', async () => {
    await expect(detectRecurringSeries(budget.database, AbortSignal.abort(), TEST_TODAY)).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

describe('a second detection', () => {
  let payeeId;
  beforeEach(async () => {
    payeeId = insertSeries(budget, { dates: listMonthlyDates(6, 5, '2026-12') });
    await detectSeries(budget);
  });

  it('reads no payments after an unrelated change', async () => {
    runCommand(budget, (change) => change.insertRow('tags', { tag: 'trip' }));
    const selectRows = jest.spyOn(budget.database, 'selectRows');

    expect(await detectSeries(budget)).toMatchObject([{ payeeId }]);
    expect(selectRows).not.toHaveBeenCalledWith(PAYMENTS_SQL, expect.anything());
  });

  it('includes a new payment', async () => {
    insertSeries(budget, { payeeId, dates: ['2027-01-05'] });

    expect(await detectSeries(budget)).toMatchObject([{ lastDate: '2027-01-05' }]);
  });

  it('follows a remapped payee', async () => {
    const targetId = insertPayee(budget);
    await detectSeries(budget);

    runCommand(budget, (change) => change.updateRow('payee_mapping', payeeId, { targetId }));

    expect(await detectSeries(budget)).toMatchObject([{ payeeId: targetId }]);
  });

  it('omits a deleted payee', async () => {
    runCommand(budget, (change) => change.updateRow('payees', payeeId, { tombstone: 1 }));

    expect(await detectSeries(budget)).toEqual([]);
  });

  it('omits an account that has moved off budget', async () => {
    runCommand(budget, (change) => change.updateRow('accounts', accountId, { offbudget: 1 }));

    expect(await detectSeries(budget)).toEqual([]);
  });

  it('omits a series that has ended by a later date', async () => {
    expect(await detectRecurringSeries(budget.database, undefined, '2027-06-01')).toEqual([]);
  });
});

describe('on ten generated histories', () => {
  let score;
  beforeAll(async () => {
    score = await scoreDetection(Array.from({ length: 10 }, (_, index) => 5001 + index));
  });

  it('finds at least 95% of the planted series', () => {
    expect(score.missedSeries.length / score.plantedCount).toBeLessThanOrEqual(0.05);
  });

  it('makes at most 5% false suggestions', () => {
    expect(score.falseSuggestions.length / score.suggestionCount).toBeLessThanOrEqual(0.05);
  });
});
