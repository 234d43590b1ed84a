import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { insertTransaction } from '../../../test/support/builders';
import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { createImportBudget, importBankRecords } from '../../../test/support/import-builders';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { t } from '../../../test/support/test-translator';
import { LAST_BACKUP_RESULT } from '../../core/sync/backups/backup-settings';
import { MORE_PAGES } from './more-pages';

describe('More', () => {
  it('has a row for each page', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/more');

    const missingTitles = Object.values(MORE_PAGES)
      .map(({ getTitle }) => getTitle(t))
      .filter((title) => screen.queryByLabelText(title) === null);

    expect(missingTitles).toEqual([]);
  });

  it('opens a page above the tabs', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency().budget, '/more');

    await pressButton('Appearance');

    expect(getPathname()).toBe('/appearance');
  });

  it('marks Backups after a failed backup', async () => {
    const { runtime } = await renderApp(createBudgetWithCurrency().budget, '/more');
    const result = { fileId: 'test-file', finishedAt: 0, problem: 'directoryUnwritable' };

    await act(() => runtime.settings.setValue(LAST_BACKUP_RESULT, result));

    expect(screen.getByLabelText('Backups')).toHaveAccessibilityValue({ text: 'Needs Attention' });
  });

  it('shows the number of pending imports', async () => {
    const client = createImportBudget();
    await importBankRecords(client, {});

    await renderApp(client.budget, '/more');

    expect(screen.getByRole('button', { name: 'Pending Imports' })).toHaveAccessibilityValue({ text: '1' });
  });

  it('masks balances on other tabs with Hide Balances', async () => {
    const { budget, accountId } = createBudgetWithCurrency();
    insertTransaction(budget, { accountId, amount: 123_400 });
    await renderApp(budget, '/more');

    await fireEvent(screen.getByLabelText('Hide Balances'), 'valueChange', true);
    await userEvent.press(screen.getByLabelText('Accounts tab'));

    expect(screen.getByRole('button', { name: /^Checking.*amount hidden/ })).toBeOnTheScreen();
  });
});
