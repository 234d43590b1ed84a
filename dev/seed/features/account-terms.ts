import { addMonths, getMonth } from '../../../src/core/foundation/dates/month';
import type { AccountTerms } from '../../../src/core/planning/calculators/account-terms';
import type { SeedContext } from '../seed-context';

export async function seedFeature({ engine, today, getId }: SeedContext): Promise<void> {
  const termsByAccount: Record<string, AccountTerms> = {
    'Car Loan': { kind: 'loan', annualRatePercent: 5.9, monthlyPayment: 34500, extraPayment: 0 },
    Savings: {
      kind: 'savings',
      annualRatePercent: 3.75,
      compoundingsPerYear: 12,
      monthlyDeposit: 75000,
      endMonth: addMonths(getMonth(today), 120),
    },
  };
  for (const [name, terms] of Object.entries(termsByAccount)) {
    const id = `budgetclient:account_terms:${await getId('accounts', name)}`;
    await engine.callHandler('preferences/save', { id, value: JSON.stringify(terms) });
  }
}
