import { createTemplateBudget } from '../../../../test/support/template-builders';
import { TEST_MONTH, TEST_TODAY } from '../../../../test/support/test-budget';
import { createRecurrence } from '../../domain/schedules/schedule-draft';
import { listDueBills } from './list-due-bills';

const BILL = { name: 'Power', amount: -6840, date: '2027-01-20' };
const note = '#template schedule Power';

describe('listDueBills', () => {
  it.each([
    ["a template's schedule", { note, schedules: [BILL] }, [{ amount: 6840, dates: ['2027-01-20'] }]],
    ['a missed date', { note, schedules: [{ ...BILL, date: '2027-01-03' }] }, [{ dates: ['2027-01-03'] }]],
    ["the category's line of a split", { schedules: [{ ...BILL, splitAmount: -1500 }] }, [{ amount: 1500 }]],
    [
      'the sum of several dates',
      { note, schedules: [{ ...BILL, date: createRecurrence('2027-01-20', 'weekly') }] },
      [{ amount: 13680, dates: ['2027-01-20', '2027-01-27'] }],
    ],
    ['no paid bill', { note, schedules: [BILL], paid: { '2027-01-20': -6840 } }, []],
    ['no bill of a later month', { note, schedules: [{ ...BILL, date: '2027-02-01' }] }, []],
    ['no inflow', { note, schedules: [{ ...BILL, amount: 6840 }] }, []],
    ['no bill without a category', { schedules: [BILL] }, []],
  ])('lists %s', async (_title, category, expectedBills) => {
    const budget = createTemplateBudget(0, { Electricity: category });

    expect(await listDueBills(budget.database, undefined, TEST_MONTH, TEST_TODAY)).toMatchObject(expectedBills);
  });
});
