import { ACCOUNT_TYPES_BY_KIND, type AccountKind } from '../../../src/core/domain/accounts/account-kind';
import type { SeedContext } from '../seed-context';

const KINDS_BY_ACCOUNT: Record<string, AccountKind> = {
  Checking: 'checking',
  'Credit Card': 'credit',
  Cash: 'cash',
  Savings: 'savings',
  Retirement: 'savings',
  'Car Loan': 'loan',
};

const ACCOUNTS_BY_GROUP = {
  'Day to Day': ['Checking', 'Credit Card', 'Cash'],
  'Long Term': ['Savings', 'Retirement'],
};

export async function seedFeature({ engine, getId }: SeedContext): Promise<void> {
  for (const [name, kind] of Object.entries(KINDS_BY_ACCOUNT)) {
    // The handler writes any column, but the types of the public API omit `type`.
    const fields = { type: ACCOUNT_TYPES_BY_KIND[kind] };
    await engine.callHandler('api/account-update', { id: await getId('accounts', name), fields });
  }
  for (const [groupName, accountNames] of Object.entries(ACCOUNTS_BY_GROUP)) {
    const groupId = await engine.api.createAccountGroup({ name: groupName });
    for (const name of accountNames) {
      await engine.api.updateAccount(await getId('accounts', name), { account_group_id: groupId });
    }
  }
}
