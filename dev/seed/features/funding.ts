import { getMonth } from '../../../src/core/foundation/dates/month';
import type { FundingTerms } from '../../../src/core/planning/funding/funding-automation';
import { getFundingRunKey } from '../../../src/core/planning/funding/funding-runs';
import type { SeedContext } from '../seed-context';

const AUTOMATION_ID = 'sample';

/** Adds an automation that has already run this month, so that opening the sample budget moves no money. */
export async function seedFeature({ engine, today, getId }: SeedContext): Promise<void> {
  const month = getMonth(today);
  const from = await getId('categories', 'Clothing');
  const to = await getId('categories', 'Gifts');
  const amount = 1500;
  const terms: FundingTerms = { sourceCategoryId: from, targetCategoryId: to, mode: 'fixed', amount, runDay: 1 };
  const preferences = {
    [`budgetclient:funding:${AUTOMATION_ID}`]: JSON.stringify(terms),
    [getFundingRunKey(AUTOMATION_ID, month, 'schedule')]: String(amount),
  };
  for (const [id, value] of Object.entries(preferences)) {
    await engine.callHandler('preferences/save', { id, value });
  }
  await engine.callHandler('budget/transfer-category', { month, amount, from, to, currencyCode: 'USD' });
}
