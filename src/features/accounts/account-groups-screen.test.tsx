import { screen } from '@testing-library/react-native';
import { fillField, pressButton, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget } from '../../../test/support/test-budget';
import { renderWithServerVersion } from '../../../test/support/render-with-server-version';
import { addBankGroup } from '../../../test/support/account-builders';
import { listAccountGroups } from '../../core/domain/accounts/account-groups';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

describe('AccountGroupsScreen', () => {
  it('creates a group', async () => {
    await renderWithServerVersion(budget, '/account-groups');
    await pressButton('New Group');
    await fillField('Name', 'Cards');

    await pressButton('Save');

    expect(listAccountGroups(budget.database)).toMatchObject([{ name: 'Cards' }]);
  });

  it('renames a group', async () => {
    addBankGroup(budget, { Checking: 10000, Savings: 2500 });
    await renderWithServerVersion(budget, '/account-groups');
    await selectMenuItem('Actions for Bank', 'Rename');
    await fillField('Name', 'Credit Union');

    await pressButton('Save');

    expect(listAccountGroups(budget.database)).toMatchObject([{ name: 'Credit Union' }]);
  });

  it('deletes a group', async () => {
    addBankGroup(budget, { Checking: 10000, Savings: 2500 });
    await renderWithServerVersion(budget, '/account-groups');

    await selectMenuItem('Actions for Bank', 'Delete');

    expect(screen.queryByText('Bank')).toBeNull();
  });
});
