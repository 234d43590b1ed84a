import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { insertAccount, insertCategory, insertTransaction, readAccount } from '../../../test/support/builders';
import { fillField, pressButton } from '../../../test/support/render-app';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { renderWithServerVersion } from '../../../test/support/render-with-server-version';
import { updateAccount } from '../../core/domain/accounts/update-account';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

async function openEditor(accountName) {
  const app = await renderWithServerVersion(budget, '/accounts');
  await userEvent.longPress(screen.getByRole('button', { name: new RegExp(`^${accountName}`) }));
  return app;
}

describe('EditAccountScreen', () => {
  it('keeps a change that another device made to a different field', async () => {
    const accountId = insertAccount(budget);
    await openEditor('Checking');
    await fillField('Name', 'Joint');
    await act(() => runCommand(budget, (change) => updateAccount(change, accountId, { kind: 'savings' })));

    await pressButton('Save');

    expect(readAccount(budget, accountId)).toMatchObject({ name: 'Joint', kind: 'savings' });
  });

  it('requires a category to move the balance off budget', async () => {
    insertCategory(budget);
    insertTransaction(budget, { accountId: insertAccount(budget) });
    insertAccount(budget, { name: 'Pension', isOffBudget: true });
    await openEditor('Checking');
    await pressButton('Close Account');

    await pressButton(/^Transfer To/);
    await pressButton(/^Pension/);

    expect(screen.getByRole('button', { name: 'Transfer and Close' })).toBeDisabled();
  });

  it('returns from the register to the list after deleting an account without transactions', async () => {
    const accountId = insertAccount(budget);
    await renderWithServerVersion(budget, `/accounts/${accountId}`);
    await act(() => router.push({ pathname: '/edit-account', params: { accountId } }));

    await pressButton('Delete Account');

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
  });

  it('shows an empty state for a link to an unknown account', async () => {
    await renderWithServerVersion(budget, '/edit-account?accountId=unknown');

    expect(screen.getByText('Account not found')).toBeOnTheScreen();
  });
});
