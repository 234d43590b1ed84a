import { insertAccount, setPreferences } from '../../../test/support/builders';
import { mapCard } from '../../../test/support/import-builders';
import { createTestBudget } from '../../../test/support/test-budget';
import { writeRow } from '../../../test/support/transaction-builders';
import { findMappedAccountId } from './card-mappings';

describe('a card keyword from Actuali', () => {
  let budget;

  beforeEach(() => {
    budget = createTestBudget();
  });

  function insertKeywordAccount(keyword) {
    const accountId = insertAccount(budget, { name: `Account ${keyword}` });
    setPreferences(budget, { [`actuali:card_mapping:${keyword}`]: accountId });
    return accountId;
  }

  const findAccountId = (card) => findMappedAccountId(budget.database, { source: 'tap', card });

  it.each([
    ['4410', 'Visa •••• 4410'],
    ['Rewards Visa', 'rewards visa'],
    ['rewards', 'Alder REWARDS Visa 4410'],
    ['4410', 'Visa 4410 (shared)'],
    [' CRÉDIT ', 'Carte Crédit'],
  ])('%j matches the card %j', (keyword, card) => {
    const accountId = insertKeywordAccount(keyword);

    expect(findAccountId(card)).toBe(accountId);
  });

  it.each(['Rewards Visa Gold', ' '])('%j does not match the card "Rewards Visa"', (keyword) => {
    insertKeywordAccount(keyword);

    expect(findAccountId('Rewards Visa')).toBeNull();
  });

  it('yields to a longer keyword', () => {
    insertKeywordAccount('Alder');
    const accountId = insertKeywordAccount('Alder Travel');

    expect(findAccountId('Alder Travel Visa')).toBe(accountId);
  });

  it('is skipped when its account is closed', () => {
    const accountId = insertKeywordAccount('Alder');
    writeRow(budget, 'accounts', insertKeywordAccount('Alder Travel'), { closed: 1 });

    expect(findAccountId('Alder Travel Visa')).toBe(accountId);
  });

  it('yields to this app’s mapping', () => {
    insertKeywordAccount('Alder');
    const accountId = insertAccount(budget);
    mapCard({ budget, accountId }, 'tap', 'Alder Visa');

    expect(findAccountId('Alder Visa')).toBe(accountId);
  });
});
