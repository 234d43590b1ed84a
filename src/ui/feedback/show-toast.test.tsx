import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton, pressKeys, renderApp } from '../../../test/support/render-app';
import { createBudgetFixture } from '../../../test/support/transaction-builders';
import { showToast } from './show-toast';

async function renderWithToast(url) {
  await renderApp(createBudgetFixture().budget, url);
  await act(() => showToast('Saved'));
  await screen.findByText('Saved');
}

describe('a toast', () => {
  it.each([
    ['another screen opens', '/accounts', /^Checking/],
    ['a sheet opens', '/currency', /^Currency/],
    ['a selection starts', '/payees', 'Select'],
  ])('leaves when %s', async (_title, url, buttonName) => {
    await renderWithToast(url);

    await pressButton(buttonName);

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('leaves when another tab opens', async () => {
    await renderWithToast('/budget');

    await userEvent.press(screen.getByLabelText('More tab'));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('stays when the form that showed it closes', async () => {
    await renderApp(createBudgetFixture().budget, '/add-transaction');
    await pressKeys('7');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
