import { VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import { findNextCategoryId, listBudgetRows } from './budget-rows';

const GROUPS = [
  {
    id: 'everyday',
    categories: [
      { id: 'food', isBudgetable: true },
      { id: 'old', isBudgetable: true, isHidden: true },
    ],
  },
  { id: 'archive', isHidden: true, categories: [] },
  { id: 'bills', categories: [{ id: 'rent', isBudgetable: true }] },
  { id: 'income', isIncome: true, categories: [{ id: 'salary', isBudgetable: false }] },
];

describe('listBudgetRows', () => {
  it.each([
    [{}, [], 'everyday food bills rent income salary'],
    [{}, ['everyday'], 'everyday bills rent income salary'],
    [{ hidesIncome: true }, [], 'everyday food bills rent'],
    [{ showsHiddenCategories: true }, [], 'everyday food old archive archive/empty bills rent income salary'],
  ])('with the options %j and the collapsed groups %j lists %s', (options, collapsedGroupIds, expectedIds) => {
    const rows = listBudgetRows(GROUPS, { ...VIEW_OPTIONS.defaultValue, ...options }, collapsedGroupIds);

    expect(rows.map(({ id }) => id).join(' ')).toBe(expectedIds);
  });

  it('lists only the matches of a filter and their groups, also when they are hidden', () => {
    const rows = listBudgetRows(GROUPS, VIEW_OPTIONS.defaultValue, [], ({ id }) => id === 'old');

    expect(rows.map(({ id }) => id)).toEqual(['everyday', 'old']);
  });
});

describe('findNextCategoryId', () => {
  it.each([
    ['food', 'rent'],
    ['rent', null],
    ['old', null],
  ])('after %s returns %s', (categoryId, expectedId) => {
    expect(findNextCategoryId(listBudgetRows(GROUPS, VIEW_OPTIONS.defaultValue, []), categoryId)).toBe(expectedId);
  });
});
