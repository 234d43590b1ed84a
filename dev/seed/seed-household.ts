import type { BudgetType } from '../../src/core/domain/budget/budget-type';
import { addCalendarDays, toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { addMonths, getMonth, listMonths, type Month } from '../../src/core/foundation/dates/month';
import { AMOUNT_SCALE } from '../../src/core/foundation/money/amount';
import type { OfficialEngine } from '../server/start-official-engine';
import { addSeedTransactions } from './add-seed-transactions';
import { createRandom } from './create-random';
import { generateHouseholdTransactions } from './generate-household-transactions';
import { ACCOUNTS, INCOME_CATEGORY, MONTHLY_BUDGET, MONTHLY_INCOME } from './household-plan';
import { createSeedContext, type SeedContext } from './seed-context';

export interface HouseholdOptions {
  budgetName: string;
  budgetType: BudgetType;
  historyMonthCount: number;
  keyPassword?: string;
}

/** Creates a household's budget on the engine's server. The last week exists only as messages, not in the snapshot. */
export async function seedHousehold(
  engine: OfficialEngine,
  { budgetName, budgetType, historyMonthCount, keyPassword }: HouseholdOptions,
): Promise<SeedContext> {
  const today = toCalendarDate(Date.now());
  const context = createSeedContext(engine, today);
  const firstMonth = addMonths(getMonth(today), -historyMonthCount);
  const months = listMonths(firstMonth, getMonth(today));
  const random = createRandom(historyMonthCount);
  const transactions = months.flatMap((month) => generateHouseholdTransactions(month, random));
  const snapshotDate = addCalendarDays(today, -7);

  await engine.callHandler('api/start-import', { budgetName });
  await createStructure(context, firstMonth);
  await addSeedTransactions(
    context,
    transactions.filter(({ date }) => date <= snapshotDate),
  );
  await engine.callHandler('api/finish-import');
  if (keyPassword !== undefined) {
    await engine.callHandler('key-make', { password: keyPassword });
  }

  for (const [id, value] of Object.entries({ budgetType, defaultCurrencyCode: 'USD', 'flags.currency': 'true' })) {
    await engine.callHandler('preferences/save', { id, value });
  }
  await assignAmounts(context, months, budgetType);
  await addSeedTransactions(
    context,
    transactions.filter(({ date }) => date > snapshotDate && date <= today),
  );
  await applyRecentEdits(context, firstMonth);
  await engine.api.sync();
  return context;
}

async function createStructure(context: SeedContext, firstMonth: Month): Promise<void> {
  const { api } = context.engine;
  for (const [groupName, categories] of Object.entries(MONTHLY_BUDGET)) {
    const groupId = await api.createCategoryGroup({ name: groupName });
    // Actual puts each new category first in its group.
    for (const name of Object.keys(categories).reverse()) {
      await api.createCategory({ name, group_id: groupId });
    }
  }
  for (const { name, offbudget } of ACCOUNTS) {
    await api.createAccount({ name, offbudget });
  }
  const startingBalances = ACCOUNTS.filter((account) => account.startingBalance !== 0).map(
    ({ name, offbudget, startingBalance }) => ({
      account: name,
      date: `${firstMonth}-01`,
      amount: startingBalance * AMOUNT_SCALE,
      payee: 'Starting Balance',
      category: offbudget ? undefined : 'Starting Balances',
    }),
  );
  await addSeedTransactions(context, startingBalances);
}

async function assignAmounts({ engine, getId }: SeedContext, months: Month[], budgetType: BudgetType): Promise<void> {
  const amounts = Object.values(MONTHLY_BUDGET).flatMap((categories) => Object.entries(categories));
  if (budgetType === 'tracking') {
    amounts.push([INCOME_CATEGORY, MONTHLY_INCOME]);
  }
  await engine.callHandler('api/batch-budget-start');
  for (const [name, amount] of amounts) {
    const categoryId = await getId('categories', name);
    for (const month of months) {
      await engine.api.setBudgetAmount(month, categoryId, amount * AMOUNT_SCALE);
    }
  }
  await engine.callHandler('api/batch-budget-end');
}

/** A merged payee, a deleted category, carryover, a hold, overspending, and transactions without a category. */
async function applyRecentEdits(context: SeedContext, firstMonth: Month): Promise<void> {
  const {
    engine: { api },
    today,
    getId,
  } = context;
  await api.mergePayees(await getId('payees', 'Green Basket'), [await getId('payees', 'Green Basket Express')]);
  await api.deleteCategory(await getId('categories', 'Snacks'), await getId('categories', 'Groceries'));
  await api.setBudgetCarryover(firstMonth, await getId('categories', 'Health'), true);
  await api.setBudgetAmount(firstMonth, await getId('categories', 'Emergency Fund'), 9900 * AMOUNT_SCALE);
  await api.holdBudgetForNextMonth(addMonths(getMonth(today), -1), 200 * AMOUNT_SCALE);
  const account = 'Credit Card';
  await addSeedTransactions(context, [
    {
      account,
      date: today,
      payee: 'Grand Cinema',
      category: 'Entertainment',
      amount: -18400,
      notes: 'Festival passes #birthday',
    },
    { account, date: addCalendarDays(today, -1), payee: 'Corner Market', amount: -2318 },
    { account, date: addCalendarDays(today, -2), payee: 'Noodle House', amount: -3150, notes: 'Team lunch #work' },
    { account, date: addCalendarDays(today, -3), payee: 'Fuel Stop', amount: -4102, notes: '#work' },
  ]);
}
