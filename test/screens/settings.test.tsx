import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LAST_BACKUP_RESULT } from '../../src/core/sync/backups/backup-settings';
import { getPreference } from '../../src/core/domain/preferences/preferences';
import { ERROR_LOG } from '../../src/core/runtime/logging/error-log';
import { SERVER_PROFILE } from '../../src/core/runtime/auth/server-profile';
import { MORE_PAGES } from '../../src/features/more/more-pages';
import { COLORS } from '../../src/ui/theme/theme';
import { insertTransaction, readCategoryMonth, setPreferences } from '../support/builders';
import { createBudgetWithCurrency } from '../support/create-budget-with-currency';
import { createImportBudget, importBankRecords } from '../support/import-builders';
import { pressButtonTwice } from '../support/press-button-twice';
import { fillField, pressButton, pressKeys, renderApp } from '../support/render-app';
import { readTransactions } from '../support/transaction-builders';

const US_DEVICE = { deviceInfo: { appVersion: '1.2.3', systemVersion: 'iOS 18.2', getCurrencyCode: () => 'USD' } };

/** Unmounts the app and renders it again on the same phone storage. */
async function restartApp({ runtime }, url) {
  await screen.unmount();
  return renderApp(runtime.state.getState().session.budget, url, runtime.services);
}

async function selectCurrency(searchText, optionName) {
  await pressButton(/^Currency/);
  await fillField('Search', searchText);
  await pressButton(optionName);
}

describe('More', () => {
  it('has a row for each page', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/more');

    const missingPages = Object.values(MORE_PAGES).filter(({ title }) => screen.queryByLabelText(title) === null);

    expect(missingPages).toEqual([]);
  });

  it('opens a page above the tabs', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency().budget, '/more');

    await pressButton('Appearance');

    expect(getPathname()).toBe('/appearance');
  });

  it('marks Backups while the last backup has a problem', async () => {
    const { runtime } = await renderApp(createBudgetWithCurrency().budget, '/more');
    const result = { fileId: 'test-file', finishedAt: 0, problem: 'directoryUnwritable' };

    await act(() => runtime.settings.setValue(LAST_BACKUP_RESULT, result));

    expect(screen.getByLabelText('Backups')).toHaveAccessibilityValue({ text: 'Needs Attention' });
  });

  it('shows the number of pending imports', async () => {
    const phone = createImportBudget();
    await importBankRecords(phone, {});

    await renderApp(phone.budget, '/more');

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

describe('Appearance', () => {
  it('keeps Dark after a restart', async () => {
    const app = await renderApp(createBudgetWithCurrency().budget, '/appearance');
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    await restartApp(app, '/more');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: COLORS.dark.text });
  });

  it('applies the choice to native controls', async () => {
    const setNativeAppearance = jest.fn();
    await renderApp(createBudgetWithCurrency().budget, '/appearance', { setNativeAppearance });

    await userEvent.press(screen.getByRole('radio', { name: 'Light' }));

    expect(setNativeAppearance.mock.calls).toEqual([['system'], ['light']]);
  });
});

describe('Currency', () => {
  it('finds the dong by its name and shows its format', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/currency');

    await selectCurrency('viet', /Vietnamese Dong/);

    expect(screen.getByText('1.234.567 ₫')).toBeOnTheScreen();
  });

  it('changes the date format', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/currency');

    await pressButton(/^Date Format/);
    await pressButton(/^DD\.MM\.YYYY/);

    expect(screen.getByText('15.01.2027')).toBeOnTheScreen();
  });

  it('shows no symbol after a switch from a GBP budget to one without a currency', async () => {
    const { runtime } = await renderApp(createBudgetWithCurrency('GBP').budget, '/budget');
    const { session } = runtime.state.getState();
    const localBudget = { ...session.localBudget, directory: 'budgets/other' };
    expect(screen.getAllByText('£0.00')).not.toHaveLength(0);

    await act(() =>
      runtime.state.setState({ session: { ...session, localBudget, budget: createBudgetWithCurrency('').budget } }),
    );

    expect(screen.getByRole('button', { name: /^To Budget/ })).not.toHaveTextContent(/£/);
  });

  it('puts the day before a month’s name in a day-first date format', async () => {
    const { budget } = createBudgetWithCurrency();
    setPreferences(budget, { dateFormat: 'dd/MM/yyyy' });

    await renderApp(budget, '/calendar');

    expect(screen.getByRole('button', { name: /^Wednesday, 20 January/ })).toBeOnTheScreen();
  });

  it('changes the first day of the week', async () => {
    const { budget } = createBudgetWithCurrency();
    await renderApp(budget, '/currency');

    await pressButton(/^First Day of Week/);
    await pressButton('Monday');

    expect(getPreference(budget.database, 'firstDayOfWeekIdx')).toBe('1');
  });

  it('warns about yen on a server that stores them at another scale', async () => {
    const { runtime } = await renderApp(createBudgetWithCurrency('JPY').budget, '/currency');

    await act(() => runtime.settings.setValue(SERVER_PROFILE, { serverUrl: '', serverVersion: '26.10.0' }));

    expect(screen.getByText(/Update your server to Actual 26\.12/)).toBeOnTheScreen();
  });

  it('stores an outflow of 15,000 yen with the factor of 100', async () => {
    const { budget } = createBudgetWithCurrency('JPY');
    await renderApp(budget, '/add-transaction');

    await pressKeys('15');
    await pressButton('Triple zero');
    await pressButton('Save');

    expect(readTransactions(budget)).toMatchObject([{ amount: -1_500_000 }]);
  });

  it('accepts a fractional quantity in a currency without decimals', async () => {
    const { budget, categoryId } = createBudgetWithCurrency('VND');
    await renderApp(budget, '/budget');
    await pressButton(/^Groceries/);

    await pressKeys('200×1.5');
    await pressButton('Done');

    expect(readCategoryMonth(budget, categoryId).budgeted).toBe(30_000);
  });
});

describe('the toast of a currency change', () => {
  it('runs Undo once for a double tap', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/currency');
    await selectCurrency('euro', /Euro/);
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressButtonTwice('Undo');

    expect(announce.mock.calls).toEqual([['Undone']]);
  });
});

describe('the currency mismatch banner', () => {
  it('opens Currency Settings', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency('EUR').budget, '/budget', US_DEVICE);

    await pressButton('Currency Settings');

    expect(getPathname()).toBe('/currency');
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderApp(createBudgetWithCurrency('EUR').budget, '/budget', US_DEVICE);
    await pressButton('Dismiss currency notice');

    await restartApp(app, '/budget');

    expect(screen.queryByText('Currency Settings')).toBeNull();
  });

  it.each(['USD', ''])('is absent when the budget’s currency is "%s" on a USD device', async (currencyCode) => {
    await renderApp(createBudgetWithCurrency(currencyCode).budget, '/budget', US_DEVICE);

    expect(screen.queryByText('Currency Settings')).toBeNull();
  });
});

describe('Support & Diagnostics', () => {
  it('shares the report that it shows', async () => {
    const shareText = jest.fn();
    await renderApp(createBudgetWithCurrency().budget, '/support', { ...US_DEVICE, shareText });
    await waitFor(() => expect(screen.getByRole('button', { name: 'Share Report' })).toBeEnabled());

    await pressButton('Share Report');

    expect(screen.getByText('1.2.3')).toBeOnTheScreen();
    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('- App version: 1.2.3'));
  });

  it('links the certificate help', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency().budget, '/support');

    await pressButton('Self-Signed Certificates');

    expect(getPathname()).toBe('/certificate-help');
  });

  it('logs an edit that failed', async () => {
    const { budget } = createBudgetWithCurrency();
    const { runtime } = await renderApp(budget, '/currency');
    jest.spyOn(budget.database, 'runTransaction').mockImplementation(() => {
      throw new Error('database or disk is full');
    });

    await selectCurrency('euro', /Euro/);

    expect(runtime.diagnostics.getValue(ERROR_LOG)).toMatchObject([{ source: 'Edit', code: 'diskFull' }]);
  });

  it('leads from an unknown link to the budget', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency().budget, '/no/such/screen');

    await pressButton('Continue');

    expect(getPathname()).toBe('/budget');
  });
});
