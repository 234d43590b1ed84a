import {
  insertAccount,
  insertCategory,
  insertCategoryGroup,
  insertPayee,
  insertTransaction,
  insertTransfer,
} from '../../../../test/support/builders';
import { createTestBudget } from '../../../../test/support/test-budget';
import { writeRow } from '../../../../test/support/transaction-builders';
import { compileFilter } from './compile-filter';
import { createFilter } from './filter';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

/** Returns the amounts of the rows that match `filters`, without split parents. */
function listAmounts(...filters) {
  const { sql, parameters } = compileFilter(budget.database, ...filters)([0, 99991231]);
  const query = `SELECT amount FROM client_live_transactions AS txn WHERE isParent = 0 AND ${sql} ORDER BY amount`;
  return budget.database.selectRows(query, parameters).map((row) => row.amount);
}

const listMatches = (field, op, value, options = undefined) =>
  listAmounts(createFilter([{ field, op, value, options }]));
const createAmountCondition = (op, value) => ({ field: 'amount', op, value });

describe('a list of conditions', () => {
  beforeEach(() => [1, 2, 3].forEach((amount) => insertTransaction(budget, { amount })));

  it('matches every row when it is empty, also with "or"', () => {
    expect(listAmounts({ conditions: [], conditionsOp: 'or' })).toEqual([1, 2, 3]);
  });

  it.each([
    ['an unknown field', { field: 'color', op: 'is', value: 'red' }],
    ['an invalid value', createAmountCondition('is', 'abc')],
    ['a custom name', { ...createAmountCondition('is', 1), customName: 'Selected' }],
  ])('ignores only the condition with %s', (_title, condition) => {
    expect(listAmounts(createFilter([condition, createAmountCondition('gt', 1)]))).toEqual([2, 3]);
  });

  it('keeps its operator beside another filter', () => {
    const either = { conditions: [createAmountCondition('is', 1), createAmountCondition('is', 3)], conditionsOp: 'or' };

    expect(listAmounts(either, createFilter([createAmountCondition('gt', 1)]))).toEqual([3]);
  });
});

describe('an amount condition', () => {
  it.each([
    ['gt', -1000, undefined, [0, 1000]],
    ['gt', 1000, { outflow: true }, [-5000]],
    ['lte', 1000, { outflow: true }, [-1000]],
    ['lte', 1000, { inflow: true }, [1000]],
    ['isbetween', { num1: 1000, num2: 0 }, { outflow: true }, [-1000, 0]],
    ['isapprox', 4700, { outflow: true }, [-5000]],
  ])('%s %j with options %j matches %j', (op, value, options, expectedAmounts) => {
    [-5000, -1000, 0, 1000].forEach((amount) => insertTransaction(budget, { amount }));

    expect(listMatches('amount', op, value, options)).toEqual(expectedAmounts);
  });
});

describe('a date condition', () => {
  it.each([
    ['is', '2026', [1, 2]],
    ['is', '2026-12', [2]],
    ['is', '2027-01-02', [3]],
    ['isapprox', '2027-01-02', [2, 3]],
    ['gt', '2026-12-31', [3]],
    ['lte', '2026-12-31', [1, 2]],
    ['isbetween', { num1: '2027-01-02', num2: '2026-12-31' }, [2, 3]],
    ['is', { start: '2026-10-02', frequency: 'monthly' }, [3]],
  ])('%s %j matches %j', (op, value, expectedAmounts) => {
    ['2026-11-15', '2026-12-31', '2027-01-02'].forEach((date, index) =>
      insertTransaction(budget, { date, amount: index + 1 }),
    );

    expect(listMatches('date', op, value)).toEqual(expectedAmounts);
  });
});

describe('a payee condition', () => {
  let payeeId;

  beforeEach(() => {
    payeeId = insertPayee(budget, { name: 'Café Łódź' });
    insertTransaction(budget, { amount: 1, payeeId });
    insertTransaction(budget, { amount: 2 });
  });

  it.each([
    ['contains', 'CAFE LODZ', [1]],
    ['contains', '%', []],
    ['doesNotContain', 'cafe', [2]],
    ['matches', '^Caf', [1]],
    ['matches', '^caf', []],
    ['is', null, [2]],
    ['is', "' OR 1 --", []],
    ['oneOf', [], []],
    ['notOneOf', [], []],
  ])('%s %j matches %j', (op, value, expectedAmounts) => {
    expect(listMatches('payee', op, value)).toEqual(expectedAmounts);
  });

  it('isNot matches a row without a payee', () => {
    expect(listMatches('payee', 'isNot', payeeId)).toEqual([2]);
  });

  it('matches a merged payee by the remaining id only', () => {
    const targetId = insertPayee(budget, { name: 'Coffee' });
    writeRow(budget, 'payee_mapping', payeeId, { targetId });

    expect([listMatches('payee', 'is', targetId), listMatches('payee', 'is', payeeId)]).toEqual([[1], []]);
  });
});

describe('a category condition', () => {
  it('"is nothing" includes off-budget rows and excludes transfers', () => {
    insertTransfer(budget);
    insertTransaction(budget, { amount: 1, accountId: insertAccount(budget, { isOffBudget: true }) });

    expect(listMatches('category', 'is', null)).toEqual([1]);
  });

  it("matches a group's split line", () => {
    const groupId = insertCategoryGroup(budget, { name: 'Bills' });
    const children = [{ amount: 1, categoryId: insertCategory(budget, { groupId }) }, { amount: 2 }];
    insertTransaction(budget, { amount: 3, children });

    expect(listMatches('category_group', 'is', groupId)).toEqual([1]);
  });
});

describe('a notes condition', () => {
  it.each([
    ['is', 'CRÈME #trip', [1]],
    ['is', '', [3, 5]],
    ['contains', 'creme', [1]],
    ['contains', 'party', [4, 5]],
    ['doesNotContain', 'party', [1, 2, 3]],
    ['matches', '^CR.ME', [1]],
    ['hasTags', '#Trip', [1]],
    ['hasTags', '#trip', [4, 5]],
    ['hasTags', 'trip a*[b]', [4]],
    ['hasTags', '#a*', []],
    ['hasAnyTag', '#Trip #trips', [1, 2]],
    ['hasNoneOfTags', '#trip', [1, 2, 3]],
  ])('%s %j matches %j', (op, value, expectedAmounts) => {
    insertTransaction(budget, { amount: 1, notes: 'Crème #Trip' });
    insertTransaction(budget, { amount: 2, notes: '##trip #trips' });
    insertTransaction(budget, { amount: 3 });
    const children = [{ amount: 4, notes: '#a*[b]' }, { amount: 5 }];
    insertTransaction(budget, { amount: 9, notes: '#trip\nparty', children });

    expect(listMatches('notes', op, value)).toEqual(expectedAmounts);
  });
});
