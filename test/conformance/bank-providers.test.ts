import { setShouldImportPending } from '../../src/core/imports/import-preferences';
import { BANK_PROVIDERS } from '../../src/core/imports/sources/bank/bank-sync-client';
import { httpBankSyncClient } from '../../src/core/imports/sources/bank/http-bank-sync-client';
import { describeUnsentChangeLoss } from '../../src/core/runtime/lifecycle/describe-unsent-change-loss';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { insertTransaction, readAccount } from '../support/builders';
import { readPayments, readPendingImports } from '../support/import-builders';
import {
  getPastDate,
  OTHER_PURCHASE,
  PENDING_CHARGE,
  SETTLEMENT,
  setUpBankProviders,
} from '../support/mock-bank-providers';
import { openLinkedClient, syncAndApprove } from '../support/open-bank-client';
import { listMessages, runCommand } from '../support/test-budget';
import { uploadBudget } from '../support/test-server';

const { server, bank } = setUpBankProviders();

describe.each(BANK_PROVIDERS)('an account of %s', (provider) => {
  it('imports a booked and a pending record', async () => {
    bank.payments = [OTHER_PURCHASE, PENDING_CHARGE];
    const client = await openLinkedClient(server, provider);

    await syncAndApprove(client);

    expect(readPayments(client).sort((first, second) => first.amount - second.amount)).toMatchObject([
      { date: PENDING_CHARGE.date, amount: -4000, importedPayee: 'Fuel Stop', isCleared: false },
      { date: OTHER_PURCHASE.date, amount: -500, importedPayee: 'Kiosk', isCleared: true, importedId: 'TRN-1' },
    ]);
  });

  it('has the bank’s balance after a first sync with pending imports off', async () => {
    Object.assign(bank, { balance: '1234.50', payments: [OTHER_PURCHASE, PENDING_CHARGE] });
    const client = await openLinkedClient(server, provider);
    runCommand(client.budget, (change) => setShouldImportPending(change, client.accountId, false));

    await syncAndApprove(client);

    expect(readAccount(client.budget, client.accountId).balance).toBe(123450);
  });

  it('shows the difference when the bank’s balance falls without a record', async () => {
    Object.assign(bank, { balance: '100.00', payments: [OTHER_PURCHASE] });
    const client = await openLinkedClient(server, provider);
    await syncAndApprove(client);
    bank.balance = '88.00';

    await client.syncBanks();

    expect(client.readStates()).toMatchObject([{ bankBalance: 8800, balanceDifference: -1200 }]);
  });

  it('fails only on the client whose API key lacks the permission', async () => {
    const client = await openLinkedClient(server, provider, { apiKeyPermissions: [] });

    await client.syncBanks();

    expect(client.readStates()).toMatchObject([{ status: null, failure: { status: 'access-denied' } }]);
  });

  it('syncs with an API key that has the permission', async () => {
    const client = await openLinkedClient(server, provider, { apiKeyPermissions: ['bank-sync-global'] });

    await client.syncBanks();

    expect(client.readStates()).toMatchObject([{ status: 'ok' }]);
  });
});

describe('bank sync', () => {
  it.each(['simpleFin', 'goCardless'])(
    'of %s names a record without an amount and imports the other',
    async (provider) => {
      bank.payments = [{ ...SETTLEMENT, amount: null }, OTHER_PURCHASE];
      const client = await openLinkedClient(server, provider);

      await syncAndApprove(client);

      expect(readPayments(client)).toMatchObject([{ amount: -500 }]);
      expect(client.readStates()[0].unreadableRecordNames).toEqual([`Fuel Stop (${SETTLEMENT.date})`]);
    },
  );

  it('skips a GoCardless record that precedes the starting balance', async () => {
    bank.payments = [SETTLEMENT, { ...OTHER_PURCHASE, date: getPastDate(20) }];
    const client = await openLinkedClient(server, 'goCardless');
    insertTransaction(client.budget, { accountId: client.accountId, date: getPastDate(10), isStartingBalance: true });

    await syncAndApprove(client);

    expect(readPayments(client)).toMatchObject([{ importedId: SETTLEMENT.id }]);
  });

  it('imports the GoCardless records when the bank stops giving a balance', async () => {
    const client = await openLinkedClient(server, 'goCardless');
    insertTransaction(client.budget, { accountId: client.accountId, date: getPastDate(10), isStartingBalance: true });
    Object.assign(bank, { balance: null, payments: [SETTLEMENT] });

    expect(await client.syncBanks()).toMatchObject({ queuedCount: 1 });
  });

  it('does not write to a budget that was opened before the response', async () => {
    bank.payments = [SETTLEMENT];
    const client = await openLinkedClient(server);
    client.runtime.services.bankSyncClient = {
      async downloadTransactions(...args) {
        const downloads = await httpBankSyncClient.downloadTransactions(...args);
        await openRemoteBudget(client.runtime, await uploadBudget(server), {});
        return downloads;
      },
    };

    await expect(client.syncBanks()).rejects.toMatchObject({ code: 'cancelled' });

    const { session } = client.runtime.state.getState();
    expect(listMessages(session.budget)).toEqual([]);
    expect(readPendingImports(session)).toEqual([]);
  });

  it('leaves pending imports that the warning before a removal names', async () => {
    bank.payments = [SETTLEMENT];
    const client = await openLinkedClient(server);
    await client.syncBanks();
    await client.syncNow();

    expect(await describeUnsentChangeLoss(client.runtime, [client.session.localBudget])).toContain('1 pending import');
  });
});
