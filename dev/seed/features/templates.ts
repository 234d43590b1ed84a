import { addMonths, getMonth, toStoredMonth } from '../../../src/core/foundation/dates/month';
import type { SeedContext } from '../seed-context';

interface BudgetRow {
  category: string;
  amount: number;
}

/** Adds templates and this month's goals, and leaves every budgeted amount as it is. */
export async function seedFeature({ engine, today, getId }: SeedContext): Promise<void> {
  const month = getMonth(today);
  const notesByCategory = {
    Groceries: '#template 680',
    'Dining Out': '#template-2 average 3 months',
    Fuel: '#template up to 300 hold',
    Rent: '#template 1850',
    Electricity: '#template average 6 months [increase 5%]',
    Internet: '#template 65',
    'Car Payment': '#template 345',
    'Emergency Fund': 'Four months of expenses\n#template-1 400\n#goal 20000',
    Vacation: `#template-3 7200 by ${addMonths(month, 5)}`,
    Retirement: '#template-1 10% of all income',
  };
  await engine.callHandler('preferences/save', { id: 'flags.goalTemplatesEnabled', value: 'true' });
  for (const [name, note] of Object.entries(notesByCategory)) {
    await engine.callHandler('notes-save', { id: await getId('categories', name), note });
  }

  // Only a run writes goals. It also replaces the amounts, which are restored afterwards.
  const rows = await engine.selectRows<BudgetRow>(
    'SELECT category, amount FROM zero_budgets WHERE month = ? AND category IN (SELECT id FROM notes)',
    [toStoredMonth(month)],
  );
  await engine.callHandler('budget/overwrite-goal-template', { month });
  for (const { category, amount } of rows) {
    await engine.api.setBudgetAmount(month, category, amount);
  }
}
