import { screen } from '@testing-library/react-native';
import { createBudgetWithFunding } from '../../../test/support/create-budget-with-funding';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, pressKeys, renderApp } from '../../../test/support/render-app';

describe('FundingEditorScreen', () => {
  it('saves a new automation once, also after a double tap on Save', async () => {
    await renderApp(createBudgetWithFunding({ hasAutomation: false }), '/funding');
    await pressButton('Add Automation');
    await pressButton(/^From/);
    await pressButton(/^Buffer/);
    await pressButton(/^To/);
    await pressButton(/^Gifts/);
    await pressButton(/^Amount/);
    await pressKeys('25');
    await pressButton('Done');

    await pressButtonTwice('Save');

    expect(await screen.findByLabelText('Gifts, 25.00, From Buffer on the 1st, Next run Feb 1')).toBeOnTheScreen();
  });

  it('rejects the same source and target', async () => {
    await renderApp(createBudgetWithFunding(), '/funding');
    await pressButton(/^Gifts/);
    await pressButton(/^From/);

    await pressButton(/^Gifts/);

    expect(screen.getByText('Choose two different categories')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('deletes an automation', async () => {
    await renderApp(createBudgetWithFunding(), '/funding');
    await pressButton(/^Gifts/);

    await pressButton('Delete Automation');

    expect(await screen.findByText('No automations yet')).toBeOnTheScreen();
  });
});
