import { screen } from '@testing-library/react-native';
import { insertPayee, insertTransaction } from '../../../test/support/builders';
import { fillField, pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget } from '../../../test/support/test-budget';
import { listOrdinaryPayees } from '../../core/domain/payees/payee-queries';

let budget;
beforeEach(() => {
  budget = createTestBudget();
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
