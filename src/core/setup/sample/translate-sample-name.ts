import type { LazyText, Translator } from '../../foundation/i18n/translator';

const SAMPLE_NAMES: Record<string, LazyText> = {
  Checking: (t) => t('Checking'),
  'Credit Card': (t) => t('Credit Card'),
  Savings: (t) => t('Savings'),
  Cash: (t) => t('Cash'),
  Retirement: (t) => t('Retirement'),
  'Car Loan': (t) => t('Car Loan'),
  'Day to Day': (t) => t('Day to Day'),
  'Long Term': (t) => t('Long Term'),
  Everyday: (t) => t('Everyday'),
  Groceries: (t) => t('Groceries'),
  'Dining Out': (t) => t('Dining Out'),
  Coffee: (t) => t('Coffee'),
  Fuel: (t) => t('Fuel'),
  Household: (t) => t('Household'),
  Snacks: (t) => t('Snacks'),
  Bills: (t) => t('Bills'),
  Rent: (t) => t('Rent'),
  Electricity: (t) => t('Electricity'),
  Internet: (t) => t('Internet'),
  Phone: (t) => t('Phone'),
  Insurance: (t) => t('Insurance'),
  'Car Payment': (t) => t('Car Payment'),
  Subscriptions: (t) => t('Subscriptions'),
  Lifestyle: (t) => t('Lifestyle'),
  Health: (t) => t('Health'),
  Clothing: (t) => t('Clothing'),
  Entertainment: (t) => t('Entertainment'),
  Gifts: (t) => t('Gifts'),
  'Savings Goals': (t) => t('Savings Goals'),
  'Emergency Fund': (t) => t('Emergency Fund'),
  Vacation: (t) => t('Vacation'),
  Income: (t) => t('Income'),
  Paycheck: (t) => t('Paycheck'),
  'Car Insurance': (t) => t('Car Insurance'),
  'Power Bill': (t) => t('Power Bill'),
};

/** Translates the English `name` by which the sample data refers to an account, a category, a group or a schedule. */
export function translateSampleName(t: Translator, name: string): string {
  return SAMPLE_NAMES[name]?.(t) ?? name;
}
