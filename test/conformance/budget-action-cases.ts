import { applyBudgetPreset } from '../../src/core/domain/budget/budget-presets';
import { deleteCategory, deleteCategoryGroup } from '../../src/core/domain/budget/delete-categories';
import { holdForNextMonth, releaseHold } from '../../src/core/domain/budget/hold-money';
import { coverDeficit, moveMoney } from '../../src/core/domain/budget/move-money';
import { assignAmount, setCarryover } from '../../src/core/domain/budget/write-budget-rows';
import {
  createCategory,
  moveCategory,
  renameCategory,
  setCategoryHidden,
} from '../../src/core/domain/categories/category-commands';
import {
  createCategoryGroup,
  moveCategoryGroup,
  renameCategoryGroup,
  setCategoryGroupHidden,
} from '../../src/core/domain/categories/category-group-commands';
import { toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { addMonths, getMonth } from '../../src/core/foundation/dates/month';

export const month = getMonth(toCalendarDate(Date.now()));
const nextMonth = addMonths(month, 1);

/** The ids of the seeded categories and groups, by name. The test fills it after seeding. */
export const ids = {};

const createMove = (source, target, amount) => ({
  month,
  sourceCategoryId: ids[source] ?? null,
  targetCategoryId: ids[target] ?? null,
  amount,
});
const createAssignCall = (name, amount) => ['budget/budget-amount', { category: ids[name], amount }];

function createPresetAction(preset, handler, targetMonth = month) {
  return {
    title: `the preset ${preset}`,
    official: () => [handler, { month: targetMonth }],
    client: (change) => applyBudgetPreset(change, { preset, month: targetMonth }),
  };
}

// `official` returns a handler call, and `setup` the calls that precede the comparison.
export const SHARED_ACTIONS = [
  {
    title: 'assigning a negative amount',
    official: () => createAssignCall('Gifts', -4000),
    client: (change) => assignAmount(change, { month, categoryId: ids.Gifts, amount: -4000 }),
  },
  {
    title: 'a move between categories',
    official: () => ['budget/transfer-category', { from: ids.Vacation, to: ids.Fuel, amount: 123456 }],
    client: (change) => moveMoney(change, createMove('Vacation', 'Fuel', 123456)),
  },
  {
    title: 'covering overspending from a category',
    setup: () => [createAssignCall('Rent', -50000), createAssignCall('Vacation', 900000)],
    official: () => ['budget/cover-overspending', { from: ids.Vacation, to: ids.Rent }],
    client: (change) => coverDeficit(change, createMove('Vacation', 'Rent')),
  },
  {
    title: 'covering overspending in part',
    setup: () => [createAssignCall('Rent', -900000), createAssignCall('Vacation', 100)],
    official: () => ['budget/cover-overspending', { from: ids.Vacation, to: ids.Rent }],
    client: (change) => coverDeficit(change, createMove('Vacation', 'Rent')),
  },
  {
    title: 'turning rollover on',
    setup: () => [createAssignCall('Phone', -50000)],
    official: () => ['budget/set-carryover', { startMonth: month, category: ids.Phone, flag: true }],
    client: (change) => setCarryover(change, { month, categoryId: ids.Phone, hasCarryover: true }),
  },
  {
    title: 'turning rollover off',
    setup: () => [createAssignCall('Health', -90000)],
    official: () => ['budget/set-carryover', { startMonth: month, category: ids.Health, flag: false }],
    client: (change) => setCarryover(change, { month, categoryId: ids.Health, hasCarryover: false }),
  },
  {
    title: 'hiding a category',
    official: () => ['api/category-update', { id: ids.Internet, fields: { name: 'Internet', hidden: true } }],
    client: (change) => setCategoryHidden(change, ids.Internet, true),
  },
  {
    title: 'hiding a group',
    official: () => ['api/category-group-update', { id: ids.Lifestyle, fields: { name: 'Lifestyle', hidden: true } }],
    client: (change) => setCategoryGroupHidden(change, ids.Lifestyle, true),
  },
  createPresetAction('threeMonthAverage', 'budget/set-3month-avg'),
  createPresetAction('sixMonthAverage', 'budget/set-6month-avg', nextMonth),
  createPresetAction('twelveMonthAverage', 'budget/set-12month-avg'),
  createPresetAction('zero', 'budget/set-zero'),
  createPresetAction('lastMonth', 'budget/copy-previous-month'),
  {
    title: 'deleting an expense category',
    official: () => ['category-delete', { id: ids.Coffee, transferId: ids.Groceries }],
    client: (change) => deleteCategory(change, ids.Coffee, ids.Groceries),
  },
  {
    title: 'deleting a group',
    official: () => ['category-group-delete', { id: ids.Everyday, transferId: ids.Rent }],
    client: (change) => deleteCategoryGroup(change, ids.Everyday, ids.Rent),
  },
];

export const ENVELOPE_ACTIONS = [
  // In a tracking budget, Actual drops the expected income that the app transfers.
  {
    title: 'deleting an income category',
    setup: () => [createAssignCall('Starting Balances', 700)],
    official: () => ['category-delete', { id: ids['Starting Balances'], transferId: ids.Income }],
    client: (change) => deleteCategory(change, ids['Starting Balances'], ids.Income),
  },
  {
    title: 'a move to To Budget',
    official: () => ['budget/transfer-category', { from: ids.Vacation, to: 'to-budget', amount: 2500 }],
    client: (change) => moveMoney(change, createMove('Vacation', 'To Budget', 2500)),
  },
  {
    title: 'a move from To Budget',
    setup: () => [createAssignCall('Rent', -900000)],
    official: () => ['budget/cover-overspending', { from: 'to-budget', to: ids.Gifts, amount: 2500 }],
    client: (change) => moveMoney(change, createMove('To Budget', 'Gifts', 2500)),
  },
  {
    title: 'covering overspending from To Budget',
    setup: () => [createAssignCall('Rent', -900000)],
    official: () => ['budget/cover-overspending', { from: 'to-budget', to: ids.Rent }],
    client: (change) => coverDeficit(change, createMove('To Budget', 'Rent')),
  },
  {
    title: 'covering an overbudgeted month',
    setup: () => [createAssignCall('Vacation', 9000000)],
    official: () => ['budget/cover-overbudgeted', { category: ids.Vacation }],
    client: (change) => coverDeficit(change, createMove('Vacation', 'To Budget')),
  },
  {
    title: 'holding money',
    setup: () => [createAssignCall('Vacation', -9000000)],
    official: () => ['budget/hold-for-next-month', { amount: 5000 }],
    client: (change) => holdForNextMonth(change, { month, amount: 5000 }),
  },
  {
    title: 'holding more than To Budget',
    setup: () => [createAssignCall('Vacation', -9900000)],
    official: () => ['budget/hold-for-next-month', { amount: 999999999 }],
    client: (change) => holdForNextMonth(change, { month, amount: 999999999 }),
  },
  {
    title: 'releasing a hold',
    setup: () => [createAssignCall('Vacation', -9990000), ['budget/hold-for-next-month', { amount: 5000 }]],
    official: () => ['budget/reset-hold', {}],
    client: (change) => releaseHold(change, month),
  },
  {
    title: 'releasing held income',
    setup: () => [
      ['budget/reset-hold', {}],
      ['budget/set-carryover', { startMonth: month, category: ids.Income, flag: true }],
    ],
    official: () => ['budget/reset-income-carryover', {}],
    client: (change) => releaseHold(change, month),
  },
  {
    title: 'creating a category',
    official: () => ['category-create', { name: ' Pets ', groupId: ids.Bills }],
    client: (change) => createCategory(change, { name: ' Pets ', groupId: ids.Bills }),
  },
  {
    title: 'creating a group',
    official: () => ['category-group-create', { name: 'Children' }],
    client: (change) => createCategoryGroup(change, 'Children'),
  },
  {
    title: 'renaming a category',
    official: () => ['api/category-update', { id: ids.Electricity, fields: { name: 'Power' } }],
    client: (change) => renameCategory(change, ids.Electricity, 'Power'),
  },
  {
    title: 'renaming a group',
    official: () => ['api/category-group-update', { id: ids['Savings Goals'], fields: { name: 'Goals' } }],
    client: (change) => renameCategoryGroup(change, ids['Savings Goals'], 'Goals'),
  },
  {
    title: 'moving a category to another group',
    official: () => ['category-move', { id: ids.Clothing, groupId: ids.Bills, targetId: ids.Phone }],
    client: (change) => moveCategory(change, { id: ids.Clothing, groupId: ids.Bills, beforeId: ids.Phone }),
  },
  {
    title: 'moving a group',
    official: () => ['category-group-move', { id: ids.Lifestyle, targetId: ids.Bills }],
    client: (change) => moveCategoryGroup(change, { id: ids.Lifestyle, beforeId: ids.Bills }),
  },
];
