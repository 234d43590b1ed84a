import { createNewBudget } from '../../src/core/runtime/lifecycle/create-budget';

/** Creates and opens a budget with the category Groceries and 1,200.00 in Checking, on the phone by default. */
export function createHomeBudget(runtime, overrides = {}) {
  return createNewBudget(runtime, {
    name: 'Home',
    destination: 'phone',
    currencyCode: 'USD',
    budgetType: 'envelope',
    groups: [{ name: 'Everyday', categoryNames: ['Groceries'] }],
    firstAccount: { name: 'Checking', kind: 'checking', startingBalance: 120000 },
    ...overrides,
  });
}

export function getSession(runtime) {
  return runtime.state.getState().session;
}
