import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createBankRecord, createImportBudget, importBankRecords, readPayments } from '../support/import-builders';
import { pressButton, selectMenuItem } from '../support/render-app';
import { renderBankSync } from '../support/render-bank-sync';
import { removeTransaction } from '../support/transaction-builders';

describe('Bank Sync', () => {
  it('updates a pending charge of 40.00 that settles at 48.00', async () => {
    const client = createImportBudget({ isAutomatic: true });
    await importBankRecords(client, { booked: false, amount: '-40.00' });
    await renderBankSync(client, { bank: { responses: { 'ACT-1': [[createBankRecord({ amount: '-48.00' })]] } } });

    await pressButton('Sync All');

    expect(await screen.findByText('1 updated')).toBeOnTheScreen();
    expect(readPayments(client)).toMatchObject([{ amount: -4800 }]);
  });

  it('does not bring back a deleted transaction', async () => {
    const client = createImportBudget({ isAutomatic: true });
    await importBankRecords(client, {});
    removeTransaction(client.budget, readPayments(client)[0].id);
    await renderBankSync(client, { bank: { responses: { 'ACT-1': [[createBankRecord()]] } } });

    await selectMenuItem('Checking actions', 'Sync Now');

    expect(await screen.findByText('No new transactions')).toBeOnTheScreen();
    expect(readPayments(client)).toEqual([]);
  });

  it('shows a message and a button that opens Settings when access is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderBankSync(createImportBudget(), { wallet: { permissionStatus: 'denied' } });

    await pressButton('Open Settings');

    expect(screen.getByText(/Wallet access is off/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
