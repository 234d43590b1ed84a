import { t } from '../../../../test/support/test-translator';
import { VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import { describeCarriedAmount, describeCategory, formatCategoryCaption } from './describe-category';

const CATEGORY = { name: 'Fuel', budgeted: 60, carried: 0, spent: -45, balance: 15, isBudgetable: true };
const FORMATTER = { formatAmount: String, describeAmount: String, isHidden: false };
const HIDDEN_FORMATTER = { formatAmount: () => '•••', describeAmount: () => 'amount hidden', isHidden: true };

describe('describeCategory', () => {
  it.each([
    [{}, 'Fuel, 15 available, 45 spent of 60'],
    [{ isIncome: true, spent: 45 }, 'Fuel, 15 expected, 45 received of 60'],
    [{ isIncome: true, spent: 45, isBudgetable: false }, 'Fuel, 45 received'],
  ])('with %j returns "%s"', (fields, expectedText) => {
    expect(describeCategory(t, { ...CATEGORY, ...fields }, FORMATTER)).toBe(expectedText);
  });
});

describe('describeCarriedAmount', () => {
  it('names overspending that rolled over', () => {
    expect(describeCarriedAmount(t, { carried: -12 }, FORMATTER)).toBe('minus 12 carried over');
  });

  it('returns null with Hide Balances on', () => {
    expect(describeCarriedAmount(t, { carried: -12 }, HIDDEN_FORMATTER)).toBeNull();
  });
});

describe('formatCategoryCaption', () => {
  it.each([
    [{}, {}, '45 of 60'],
    [{ carried: 500 }, {}, '45 of 560'],
    [{ carried: -12 }, {}, '45 of 48'],
    [{ carried: -61 }, {}, 'Spent 45'],
    [{ carried: 109, spent: 116 }, {}, '116 refunded'],
    [{ carried: 500 }, { showsSpent: false }, 'Budgeted 60 + 500 carried'],
    [{ carried: 500 }, { hidesBudgeted: true }, 'Spent 45'],
    [{}, { showsSpent: false, hidesBudgeted: true }, null],
    [{ isBudgetable: false }, {}, null],
  ])('with %j and the options %j returns %j', (fields, options, expectedText) => {
    const viewOptions = { ...VIEW_OPTIONS.defaultValue, ...options };

    expect(formatCategoryCaption(t, { ...CATEGORY, ...fields }, viewOptions, FORMATTER)).toBe(expectedText);
  });

  it('reveals no refund with Hide Balances on', () => {
    const category = { ...CATEGORY, spent: 116 };

    expect(formatCategoryCaption(t, category, VIEW_OPTIONS.defaultValue, HIDDEN_FORMATTER)).toBe('••• of •••');
  });
});
