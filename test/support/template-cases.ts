// A case is a title, the options of `insertTemplateCategory`, and the amounts that the Actual 27.1.0 web app budgets
// for each of CASE_MONTHS on CASE_TODAY, with CASE_INCOME. Each month is run on an otherwise unchanged budget.

export const CASE_TODAY = '2027-01-07';
export const CASE_MONTHS = ['2027-01', '2027-04'];
export const CASE_INCOME = { '2026-12-01': 400000, '2027-01-01': 512345 };

const carryOver = (amount) => ({ budgeted: { '2026-12': amount } });
const defineTemplate = (type, fields) => ({ type, directive: 'template', priority: 0, ...fields });
const SPENDING = {
  '2026-10-12': -1001,
  '2026-11-20': -6000,
  '2026-12-05': -4550,
  '2026-12-30': -2000,
  '2027-01-04': -900,
};

/** API 26.10 gives the same amounts. */
export const STABLE_CASES = [
  ['a monthly amount', { note: '#template 50.25' }, [5025, 5025]],
  ['a negative amount', { note: '#template -20' }, [-2000, -2000]],
  ['several lines', { note: 'Streaming\n- #template $9.99\n- #template 15' }, [2499, 2499]],
  ['an amount with a limit', { note: '#template 50 up to 100', ...carryOver(7000) }, [3000, 3000]],
  ['a refill', { note: '#template up to 150', ...carryOver(4000) }, [11000, 11000]],
  ['a refill after overspending', { note: '#template up to 150', spent: { '2026-12-05': -4000 } }, [15000, 15000]],
  ['a balance above the limit', { note: '#template up to 100', ...carryOver(13000) }, [-3000, -3000]],
  ['a balance above a limit with "hold"', { note: '#template up to 100 hold', ...carryOver(13000) }, [0, 0]],
  ['a daily limit', { note: '#template up to 5 per day' }, [15500, 15000]],
  ['a weekly limit', { note: '#template up to 20 per week starting 2026-11-07' }, [10000, 8000]],
  ['a daily amount', { note: '#template 3 repeat every day starting 2027-01-10' }, [6600, 9000]],
  ['an amount every 2 weeks', { note: '#template 40 repeat every 2 weeks starting 2019-01-04' }, [8000, 12000]],
  ['an amount every 2 months', { note: '#template 90 repeat every 2 months starting 2026-10-31' }, [0, 9000]],
  ['a yearly amount', { note: '#template 240 repeat every year starting 2025-01-20' }, [24000, 0]],
  ['a target', { note: '#template 1000 by 2027-07', ...carryOver(10000) }, [12857, 22500]],
  ['a yearly target', { note: '#template 600 by 2024-03 repeat every year' }, [20000, 5000]],
  ['two targets', { note: '#template 300 by 2027-05\n#template 1000 by 2028-01' }, [13692, 25000]],
  [
    'two repeating targets',
    { note: '#template 300 by 2027-02 repeat every 6 months\n#template 500 by 2027-11 repeat every 2 years' },
    [30625, 14750],
  ],
  [
    'a target with spending',
    {
      note: '#template 900 by 2027-06 spend from 2026-11',
      budgeted: { '2026-10': 5000, '2026-11': 10000, '2026-12': 8000 },
      spent: SPENDING,
    },
    [11334, 22667],
  ],
  [
    'a yearly target with spending',
    { note: '#template 480 by 2025-02 spend from 2024-12 repeat every year', ...carryOver(9000) },
    [19500, 3545],
  ],
  ['a share of all income', { note: '#template 12.5% of all income' }, [64043, 0]],
  ['a share of the previous salary', { note: '#template 10% of previous SALARY' }, [40000, 0]],
  ['an average', { note: '#template average 3 months', spent: SPENDING }, [4517, 4517]],
  ['an average longer than the history', { note: '#template average 12 months', spent: SPENDING }, [4517, 4517]],
  ['an increased average', { note: '#template average 2 months [increase 7.5%]', spent: SPENDING }, [6746, 6746]],
  ['a decreased average', { note: '#template average 2 months [decrease 10]', spent: SPENDING }, [5275, 5275]],
  [
    'a copy',
    { note: '#template copy from 4 months ago', budgeted: { '2026-09': 1200, '2026-12': 3400 } },
    [1200, 3400],
  ],
  ['a goal alone', { note: '#goal 5000', budgeted: { '2027-01': 2500 } }, [2500, 0]],
  ['a goal with an amount', { note: '#template 100\n#goal 5000' }, [10000, 10000]],
  ['an unreadable line beside a valid one', { note: '#template 10 monthly\n#template 25' }, [2500, 2500]],
  [
    'goal_def with a monthly amount',
    {
      goalDef: [defineTemplate('periodic', { amount: 75, period: { period: 'month', amount: 1 }, starting: '' })],
      note: '#template 1',
    },
    [7500, 7500],
  ],
  [
    'goal_def with a refill',
    {
      goalDef: [
        defineTemplate('limit', { amount: 200, period: 'monthly', hold: false, priority: null }),
        defineTemplate('refill'),
      ],
      ...carryOver(4500),
    },
    [15500, 15500],
  ],
];

/** A case for the schedule `name`, which costs 120.00 unless `schedule` says otherwise. */
const createBillCase = (name, schedule, { prefix = '', suffix = '', ...options } = {}) => ({
  note: `#template schedule ${prefix} ${name} ${suffix}`,
  schedules: [{ name, amount: -12000, ...schedule }],
  ...options,
});
const createRecurrence = (frequency, start, fields = {}) => ({ date: { frequency, start, ...fields } });
const MONTHLY = createRecurrence('monthly', '2027-01-20');
const BEFORE_WEEKENDS = { skipWeekend: true, weekendSolveMode: 'before' };

/** Releases after 26.10 added or changed these. */
export const RECENT_CASES = [
  ['a weekly average', { note: '#template average 8 weeks on Friday', spent: SPENDING }, [7844, 8406]],
  [
    'a weekly average longer than the history',
    { note: '#template average 52 weeks on monday [increase 2]', spent: SPENDING },
    [5317, 5246],
  ],
  ['a target that expires', { note: '#template 400 by 2027-02\n#template 10' }, [21000, 1000]],
  ['an exceeded target', { note: '#template 100 by 2027-06', ...carryOver(15000) }, [0, 0]],
  ['a one-time bill', createBillCase('Tuition', { amount: -60000, date: '2027-06-15' }), [10000, 20000]],
  ['a monthly bill', createBillCase('Rent', MONTHLY), [12000, 48000]],
  ['a monthly bill with a surplus', createBillCase('Water', MONTHLY, carryOver(5000)), [7000, 43000]],
  [
    'a yearly bill',
    createBillCase('Insurance', createRecurrence('yearly', '2027-09-03'), carryOver(2000)),
    [1112, 1667],
  ],
  [
    'a bill every 2 weeks',
    createBillCase('Cleaner', createRecurrence('weekly', '2027-01-01', { interval: 2 })),
    [36000, 108000],
  ],
  [
    'a daily bill that skips weekends',
    createBillCase('Parking', createRecurrence('daily', '2027-01-04', BEFORE_WEEKENDS)),
    [363500, 1428000],
  ],
  [
    'a bill that ends',
    createBillCase(
      'Loan',
      createRecurrence('monthly', '2027-01-10', { endMode: 'after_n_occurrences', endOccurrences: 2 }),
    ),
    [12000, 24000],
  ],
  [
    'a bill with a range of amounts',
    createBillCase('Power', { ...MONTHLY, amount: { num1: -8001, num2: -12000 } }),
    [10000, 40000],
  ],
  ['an increased bill', createBillCase('Phone', MONTHLY, { suffix: '[increase 10%]' }), [13200, 52800]],
  ['a bill that its rule splits', createBillCase('Bundle', { ...MONTHLY, splitAmount: -4500 }), [4500, 18000]],
  ['a bill that was paid early', createBillCase('Gym', MONTHLY, { paid: { '2027-01-06': -13000 } }), [13000, 36000]],
  [
    'a bill that was paid in the previous month',
    createBillCase('Lease', createRecurrence('monthly', '2027-01-02'), { paid: { '2026-12-30': -12000 } }),
    [6000, 36000],
  ],
  [
    'a bill beside other spending',
    createBillCase('Vet', MONTHLY, { spent: { '2027-01-03': -2500, '2027-02-11': -4000 } }),
    [15250, 48000],
  ],
  [
    'a completed bill',
    createBillCase('Course', { ...createRecurrence('monthly', '2027-01-05'), isCompleted: true }),
    [12000, 12000],
  ],
  ['a full bill', createBillCase('Tax', createRecurrence('yearly', '2027-04-15'), { prefix: 'full' }), [0, 12000]],
  [
    'a full weekly bill',
    createBillCase('Lessons', createRecurrence('weekly', '2027-01-02'), { prefix: 'full' }),
    [60000, 48000],
  ],
  [
    'a full bill that moves to the previous month',
    createBillCase('Mortgage', createRecurrence('monthly', '2027-01-01', BEFORE_WEEKENDS), { prefix: 'full' }),
    [12000, 24000],
  ],
  [
    'two bills',
    {
      note: '#template schedule Domain\n#template schedule Hosting',
      schedules: [
        { name: 'Domain', amount: -3500, ...createRecurrence('yearly', '2027-03-08') },
        { name: 'Hosting', amount: -9900, ...createRecurrence('monthly', '2027-02-01', { interval: 3 }) },
      ],
    },
    [4950, 13400],
  ],
];

/** Categories that compete for the available funds. */
export const COMPETING_CATEGORIES = [
  { name: 'Late', note: '#template-3 100000' },
  { name: 'Early', note: '#template-1 120.40\n#template-2 80.30 up to 150', budgeted: { '2027-01': 1000 } },
  { name: 'Share', note: '#template-2 15% of available funds' },
  { name: 'Hidden', note: '#template 70', isHidden: true },
  { name: 'Bonus', note: '#template 9000.50', isIncome: true },
];

export const REMAINDER_CATEGORIES = [
  { name: 'Capped', note: '#template remainder 5 up to 30' },
  { name: 'Double', note: '#template remainder 2' },
  { name: 'Single', note: '#template 10\n#template remainder' },
];
