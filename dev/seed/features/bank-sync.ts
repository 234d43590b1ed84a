import { FAKE_BANK_CHECKING } from '../../fakes/fake-bank-sync-client';
import type { SeedContext } from '../seed-context';

const CARD_MAPPINGS = [
  { source: 'tap', card: 'Rewards Visa', accountName: 'Credit Card' },
  { source: 'message', card: '4410', accountName: 'Credit Card' },
];

/** Links Checking to the fake bank, and maps two cards. */
export async function seedFeature({ engine, getId }: SeedContext): Promise<void> {
  const { externalId, name, bankId, bankName } = FAKE_BANK_CHECKING;
  const accountId = await getId('accounts', 'Checking');
  const externalAccount = { account_id: externalId, name, institution: bankName, orgDomain: bankId };
  // The handler saves the link and then fails to sync it, because the sample server has no SimpleFIN token.
  await engine
    .callHandler('simplefin-accounts-link', { externalAccount, upgradingId: accountId })
    .catch(() => undefined);
  await engine.callHandler('api/account-update', {
    id: accountId,
    fields: { official_name: name, bank_sync_status: null },
  });
  for (const { source, card, accountName } of CARD_MAPPINGS) {
    await engine.callHandler('preferences/save', {
      id: `budgetclient:card_mapping:${source}:${card.toLowerCase()}`,
      value: JSON.stringify({ source, card, accountId: await getId('accounts', accountName) }),
    });
  }
}
