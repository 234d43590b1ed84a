import type { AccountKind } from '../../domain/accounts/account-kind';

// Amounts are in major units.

export const ACCOUNTS: { name: string; kind: AccountKind; startingBalance: number; isOffBudget: boolean }[] = [
  { name: 'Checking', kind: 'checking', startingBalance: 3400, isOffBudget: false },
  { name: 'Credit Card', kind: 'credit', startingBalance: 0, isOffBudget: false },
  { name: 'Savings', kind: 'savings', startingBalance: 6200, isOffBudget: false },
  { name: 'Cash', kind: 'cash', startingBalance: 420, isOffBudget: false },
  { name: 'Retirement', kind: 'savings', startingBalance: 38500, isOffBudget: true },
  { name: 'Car Loan', kind: 'loan', startingBalance: -14200, isOffBudget: true },
];

export const ACCOUNTS_BY_GROUP = {
  'Day to Day': ['Checking', 'Credit Card', 'Cash'],
  'Long Term': ['Savings', 'Retirement'],
};

/** Group → category → the amount budgeted each month. */
export const MONTHLY_BUDGET: Record<string, Record<string, number>> = {
  Everyday: { Groceries: 680, 'Dining Out': 220, Coffee: 55, Fuel: 150, Household: 110, Snacks: 0 },
  Bills: {
    Rent: 1850,
    Electricity: 115,
    Internet: 65,
    Phone: 70,
    Insurance: 138,
    'Car Payment': 345,
    Subscriptions: 32,
  },
  Lifestyle: { Health: 70, Clothing: 80, Entertainment: 60, Gifts: 50 },
  'Savings Goals': { 'Emergency Fund': 400, Vacation: 350, Retirement: 600 },
};

/** Budgeted in the first month. */
export const INITIAL_EMERGENCY_FUND = 9900;

/** Held in the previous month for the current one. */
export const HELD_AMOUNT = 200;

export const INCOME_CATEGORY = 'Income';
export const MONTHLY_INCOME = 5480;

/** Transactions on a fixed day of each month. `transferTo` names an account. */
export const MONTHLY_TRANSACTIONS: {
  day: number;
  account: string;
  amount: number;
  payee?: string;
  transferTo?: string;
  category?: string;
}[] = [
  { day: 1, account: 'Checking', payee: 'Northfield Payroll', category: INCOME_CATEGORY, amount: MONTHLY_INCOME },
  { day: 1, account: 'Checking', payee: 'Maple Court Apartments', category: 'Rent', amount: -1850 },
  { day: 2, account: 'Checking', transferTo: 'Savings', amount: -750 },
  { day: 3, account: 'Checking', transferTo: 'Retirement', category: 'Retirement', amount: -600 },
  { day: 5, account: 'Credit Card', payee: 'StreamBox', category: 'Subscriptions', amount: -17.99 },
  { day: 9, account: 'Checking', payee: 'Fiberline', category: 'Internet', amount: -65 },
  { day: 12, account: 'Checking', transferTo: 'Car Loan', category: 'Car Payment', amount: -345 },
  { day: 14, account: 'Credit Card', payee: 'Beacon Mobile', category: 'Phone', amount: -68.4 },
  { day: 20, account: 'Checking', payee: 'Keystone Insurance', category: 'Insurance', amount: -138 },
  { day: 22, account: 'Credit Card', payee: 'Tunewave', category: 'Subscriptions', amount: -11.99 },
  { day: 25, account: 'Checking', transferTo: 'Credit Card', amount: -1475 },
];

/** Purchases on random days: `count` a month, each between `min` and `max`. */
export const RANDOM_PURCHASES = [
  { category: 'Groceries', payees: ['Green Basket', 'Corner Market'], count: 8, min: 28, max: 118 },
  { category: 'Dining Out', payees: ['Harbor Deli', 'Noodle House', 'Taqueria Sol'], count: 5, min: 16, max: 68 },
  { category: 'Coffee', payees: ['Café Lumière'], count: 9, min: 4, max: 8 },
  { category: 'Fuel', payees: ['Fuel Stop'], count: 3, min: 38, max: 58 },
  { category: 'Household', payees: ['Oak Street Hardware'], count: 2, min: 12, max: 58 },
  { category: 'Snacks', payees: ['Green Basket Express'], count: 2, min: 3, max: 9, account: 'Cash' },
  { category: 'Electricity', payees: ['City Power'], count: 1, min: 88, max: 132, account: 'Checking' },
  { category: 'Health', payees: ['Riverside Pharmacy'], count: 2, min: 9, max: 52 },
  { category: 'Clothing', payees: ['Thread & Co'], count: 1, min: 30, max: 120 },
  { category: 'Entertainment', payees: ['Grand Cinema', 'Paper Trail Books'], count: 2, min: 14, max: 42 },
  { category: 'Gifts', payees: ['Pine Florist'], count: 1, min: 22, max: 65, notes: '#birthday' },
];

export const PAYEE_LOCATIONS = [
  { payeeName: 'Café Lumière', latitude: 45.5231, longitude: -122.6765 },
  { payeeName: 'Harbor Deli', latitude: 45.5238, longitude: -122.6759 },
  { payeeName: 'Green Basket', latitude: 45.5352, longitude: -122.6504 },
  { payeeName: 'Fuel Stop', latitude: 45.5049, longitude: -122.6227 },
];

export const COLORS_BY_TAG = { birthday: '#F8BBD0', vacation: '#00796B', work: '#1565C0' };
