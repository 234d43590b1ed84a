import { screen } from '@testing-library/react-native';
import { insertTransaction } from '../../../test/support/builders';
import { insertTag } from '../../../test/support/insert-tag';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';
import { createTestBudget, mergeBudgets } from '../../../test/support/test-budget';

let budget;
beforeEach(() => {
  budget = createTestBudget();
});

describe('the Tags screen', () => {
  async function createTag(name) {
    await pressButton('New Tag');
    await fillField('Name', name);
    await pressButton('Save');
  }

  it('shows the total of a tag', async () => {
    insertTransaction(budget, { amount: -1850, notes: 'Lunch #work' });

    await renderApp(budget, '/tags');

    expect(await screen.findByRole('button', { name: '#work, −18.50, 1 transaction' })).toBeOnTheScreen();
  });

  it('warns when two rows have one name', async () => {
    const otherBudget = createTestBudget();
    insertTag(otherBudget, { name: 'trip' });
    insertTag(budget, { name: 'trip' });
    mergeBudgets(budget, otherBudget);

    await renderApp(budget, '/tags');

    expect(await screen.findByText(/Two devices created #trip/)).toBeOnTheScreen();
  });

  it('shows a new tag before it is synced', async () => {
    await renderApp(budget, '/tags');

    await createTag('trip');

    expect(await screen.findByRole('button', { name: /^#trip,.*Waiting to sync$/ })).toBeOnTheScreen();
  });

  it('requests a sync for a new tag', async () => {
    const { runtime } = await renderApp(budget, '/tags');
    const syncNow = jest.spyOn(runtime.state.getState().session.syncScheduler, 'syncNow');

    await createTag('trip');

    expect(syncNow).toHaveBeenCalledTimes(1);
  });

  it('shows an error for a name that is in use', async () => {
    insertTag(budget, { name: 'trip' });
    await renderApp(budget, '/tags');

    await createTag('trip');

    expect(screen.getByRole('alert')).toHaveTextContent('Another tag has this name.');
  });

  it('deletes a tag', async () => {
    insertTag(budget, { name: 'trip' });
    await renderApp(budget, '/tags');
    await pressButton('Edit #trip');

    await pressButton('Delete Tag');

    expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
  });
});
