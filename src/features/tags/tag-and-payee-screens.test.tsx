import { screen } from '@testing-library/react-native';
import { listOrdinaryPayees } from '../../core/domain/payees/payee-queries';
import { insertAccount, insertPayee, insertTransaction } from '../../../test/support/builders';
import { insertTag } from '../../../test/support/insert-tag';
import { fillField, pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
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

describe('the notes field', () => {
  async function typeNotes(notes) {
    insertAccount(budget);
    await renderApp(budget, '/add-transaction');
    await fillField('Notes', notes);
  }

  it('completes a tag that exists only in earlier notes', async () => {
    insertTransaction(budget, { notes: '#Café' });
    await typeNotes('Lunch #caf');

    await pressButton('Add #Café');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lunch #Café ');
  });

  it('does not suggest a hidden tag', async () => {
    insertTag(budget, { name: 'work' });
    insertTag(budget, { name: 'wedding', isHidden: true });

    await typeNotes('#w');

    expect(screen.getByRole('button', { name: /^Add #/ })).toHaveAccessibleName('Add #work');
  });

  it('clears the text', async () => {
    await typeNotes('Lunch');

    await pressButton('Clear notes');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });
});

describe('the Payees screen', () => {
  const listPayeeNames = () => listOrdinaryPayees(budget.database).map((payee) => payee.name);

  beforeEach(async () => {
    insertTransaction(budget, { payeeId: insertPayee(budget, { name: 'CAFÉ' }) });
    insertPayee(budget, { name: 'Market' });
    await renderApp(budget, '/payees');
    await screen.findByText('1 transaction');
  });

  it('searches without regard to letter case or accents', async () => {
    await fillField('Search payees', 'cafe');

    expect(screen.getByRole('button', { name: /^Actions for/ })).toHaveAccessibleName('Actions for CAFÉ');
  });

  it('renames a payee', async () => {
    await selectMenuItem('Actions for Market', 'Rename');
    await fillField('Name', 'Grocer');

    await pressButton('Save');

    expect(listPayeeNames()).toEqual(['CAFÉ', 'Grocer']);
  });

  it('suggests a merge for the name of another payee', async () => {
    await selectMenuItem('Actions for Market', 'Rename');
    await fillField('Name', 'café');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Another payee has this name. Merge the two instead.');
  });

  it('merges the selected payees into the chosen one', async () => {
    await pressButton('Select');
    await pressButton(/^CAFÉ/);
    await pressButton(/^Market/);
    await pressButton('Merge');

    await pressButton(/^Market$/);

    expect(listPayeeNames()).toEqual(['Market']);
  });

  it('deletes a payee', async () => {
    await selectMenuItem('Actions for Market', 'Delete');

    expect(listPayeeNames()).toEqual(['CAFÉ']);
  });
});
