import { screen } from '@testing-library/react-native';
import { createImportBudget, mapCard } from '../../../test/support/import-builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';

describe('Card & Account Mapping', () => {
  it('shows why the digits are rejected', async () => {
    const client = createImportBudget();
    mapCard(client, 'message', '4410');
    await renderApp(client.budget, '/card-mapping');
    await pressButton(/^Card ending 4410/);
    await fillField('Last digits', '4000123456789010');

    await pressButton('Save');

    expect(screen.getByText('Enter only the last 3 or 4 digits.')).toBeOnTheScreen();
  });

  it('saves a mapping once after a double tap', async () => {
    const { budget } = createImportBudget();
    await renderApp(budget, '/card-mapping');
    await pressButton('Add Last Digits');
    await fillField('Last digits', '4410');
    await pressButton(/^Account/);
    await pressButton(/^Checking/);
    const commitListener = jest.fn();
    budget.lastCommit.subscribe(commitListener);

    await pressButtonTwice('Save');

    expect(commitListener).toHaveBeenCalledTimes(1);
  });

  it('removes a mapping', async () => {
    const client = createImportBudget();
    mapCard(client, 'tap', 'Rewards Visa');
    await renderApp(client.budget, '/card-mapping');
    await pressButton(/^Rewards Visa/);

    await pressButton('Remove Mapping');

    expect(screen.queryByText('Rewards Visa')).not.toBeOnTheScreen();
  });
});
