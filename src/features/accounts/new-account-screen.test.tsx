import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressKeys } from '../../../test/support/render-app';
import { createTestBudget } from '../../../test/support/test-budget';
import { renderWithServerVersion } from '../../../test/support/render-with-server-version';
import { listAccounts } from '../../core/domain/accounts/list-accounts';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

describe('NewAccountScreen', () => {
  async function startNewAccount(name) {
    const app = await renderWithServerVersion(budget, '/accounts');
    await pressButton('Add Account');
    await fillField('Name', name);
    return app;
  }

  it('stores the amount owed on a credit card as a negative balance', async () => {
    await startNewAccount('Visa');
    await pressButton(/^Kind/);
    await pressButton('Credit Card');
    await pressButton(/^Amount Owed/);
    await pressKeys('250');
    await pressButton('Done');

    await pressButton('Save');

    expect(listAccounts(budget.database)).toMatchObject([{ name: 'Visa', kind: 'credit', balance: -25000 }]);
  });

  it('shows an error for a blank name', async () => {
    await startNewAccount(' ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('asks before discarding input', async () => {
    const { services } = await startNewAccount('Visa');

    await pressButton('Cancel');

    expect(services.controls.confirmAction).toHaveBeenCalledTimes(1);
  });
});
