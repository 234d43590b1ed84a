import { calculateProgress } from './category-progress';

describe.each([
  ['a quarter spent', { budgeted: 400, spent: -100 }, 0.25, 0.75],
  ['carried money', { budgeted: 100, carried: 100, spent: -100 }, 0.5, 0.5],
  ['overspending', { budgeted: 100, spent: -300 }, 1, 0],
  ['a refund', { budgeted: 100, spent: 50 }, 0, 1],
  ['spending without money', { spent: -100 }, 1, 0],
  ['a refund without money', { spent: 100 }, 0, 1],
  ['no money and no spending', {}, 0, 0],
  ['a quarter of the income received', { budgeted: 400, spent: 100, isIncome: true }, 0.25, 0.75],
])('calculateProgress with %s', (_title, fields, usedFraction, remainingFraction) => {
  const category = { budgeted: 0, carried: 0, spent: 0, isIncome: false, ...fields };

  it(`is ${usedFraction}`, () => {
    expect(calculateProgress(category, false)).toBe(usedFraction);
  });

  it(`is ${remainingFraction} when inverted`, () => {
    expect(calculateProgress(category, true)).toBe(remainingFraction);
  });
});
