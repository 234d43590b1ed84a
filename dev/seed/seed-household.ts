import type { BudgetType } from '../../src/core/domain/budget/budget-type';
import { addCalendarDays, toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { addMonths, getMonth, listMonths, type Month } from '../../src/core/foundation/dates/month';
import { AMOUNT_SCALE } from '../../src/core/foundation/money/amount';
import type { OfficialEngine } from '../server/start-official-engine';
import { addSeedTransactions } from './add-seed-transactions';
import {
  generateHouseholdTransactions,
  listRecentTransactions,
} from '../../src/core/setup/sample/generate-household-transactions';
import {
  ACCOUNTS,
  HELD_AMOUNT,
  INCOME_CATEGORY,
  INITIAL_EMERGENCY_FUND,
  MONTHLY_BUDGET,
  MONTHLY_INCOME,
} from '../../src/core/setup/sample/household-plan';
import { createSeedContext, type SeedContext } from './seed-context';

export interface HouseholdOptions {
  budgetName: string;
  budgetType: BudgetType;
  historyMonthCount: number;
  keyPassword?: string;
}

/** Has the official engine write the sample household to its server. The last week is not in the snapshot. */
export async function seedHousehold(
  engine: OfficialEngine,
  { budgetName, budgetType, historyMonthCount, keyPassword }: HouseholdOptions,
): Promise<SeedContext> {
  const today = toCalendarDate(Date.now());
  const context = createSeedContext(engine, today);
  const firstMonth = addMonths(getMonth(today), -historyMonthCount);
  const months = listMonths(firstMonth, getMonth(today));
  const transactions = generateHouseholdTransactions(firstMonth, today);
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
    transactions.filter(({ date }) => date > snapshotDate),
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
  for (const { name, isOffBudget } of ACCOUNTS) {
    await api.createAccount({ name, offbudget: isOffBudget });
  }
  const startingBalances = ACCOUNTS.filter((account) => account.startingBalance !== 0).map(
    ({ name, isOffBudget, startingBalance }) => ({
      account: name,
      date: `${firstMonth}-01`,
      amount: startingBalance * AMOUNT_SCALE,
      payee: 'Starting Balance',
      category: isOffBudget ? undefined : 'Starting Balances',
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
  await api.setBudgetAmount(
    firstMonth,
    await getId('categories', 'Emergency Fund'),
    INITIAL_EMERGENCY_FUND * AMOUNT_SCALE,
  );
  await api.holdBudgetForNextMonth(addMonths(getMonth(today), -1), HELD_AMOUNT * AMOUNT_SCALE);
  await addSeedTransactions(context, listRecentTransactions(today));
}
