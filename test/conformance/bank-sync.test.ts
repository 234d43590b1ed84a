import { closeAccount } from '../../src/core/domain/account-closing/close-account';
import { unlinkAccount } from '../../src/core/domain/accounts/unlink-account';
import { SHOULD_APPROVE_AUTOMATICALLY } from '../../src/core/imports/import-preferences';
import { approvePendingImport, discardPendingImport } from '../../src/core/imports/pending-import-commands';
import { setBankSyncIntervalMinutes } from '../../src/core/imports/sources/bank/bank-sync-interval';
import { httpBankSyncClient } from '../../src/core/imports/sources/bank/http-bank-sync-client';
import { removeUnusedRequisitions, runDueBankSync } from '../../src/core/runtime/background/sync-banks';
import { insertTransaction } from '../support/builders';
import { readPayments, readPendingImports, runOnPendingImport } from '../support/import-builders';
import {
  EXTERNAL_ID,
  getPastDate,
  OTHER_PURCHASE,
  PENDING_CHARGE,
  SETTLEMENT,
  setUpBankProviders,
} from '../support/mock-bank-providers';
import { insertProviderAccount, openBankClient, openLinkedClient } from '../support/open-bank-client';
import { runCommand } from '../support/test-budget';
import { openInOfficialEngine } from '../support/test-server';
import { removeTransaction } from '../support/transaction-builders';

const { server, bank, removeSecret } = setUpBankProviders();

describe('SimpleFIN setup', () => {
  const getConnection = ({ bankServer }) => httpBankSyncClient.getSimpleFinConnection(bankServer);

  it('lists the bridge’s accounts', async () => {
    bank.balance = '1234.5';
    const { bankServer } = await openBankClient(server);

    expect((await httpBankSyncClient.listSimpleFinAccounts(bankServer)).accounts).toEqual([
      {
        externalId: EXTERNAL_ID,
        name: 'Everyday',
        bankId: 'bank.example',
        bankName: 'Example Bank',
        currencyCode: 'USD',
        balance: 123450,
      },
    ]);
  });

  it('stores the token for this budget only', async () => {
    const clients = [await openBankClient(server), await openBankClient(server)];

    await clients[0].enterToken(bank.setupToken);

    expect(await Promise.all(clients.map(getConnection))).toEqual(['own', 'shared']);
  });

  it('reports a token that was already claimed', async () => {
    bank.claimStatus = 403;
    const client = await openBankClient(server);

    expect(await client.enterToken(bank.setupToken)).toMatch(/works only once/);
  });

  it.each([403, 500])('returns to the shared connection when the claim gets status %i', async (claimStatus) => {
    bank.claimStatus = claimStatus;
    const client = await openLinkedClient(server);

    await client.enterToken(bank.setupToken);

    expect(await client.syncBanks()).toMatchObject({ failedCount: 0 });
  });

  it('keeps the budget’s own connection when a used token is entered', async () => {
    await removeSecret('simplefin_accessKey');
    const client = await openLinkedClient(server);
    await client.enterToken(bank.setupToken);

    await client.enterToken(bank.setupToken);

    expect(await client.syncBanks()).toMatchObject({ failedCount: 0 });
  });

  it('keeps a claimed token when the account list fails', async () => {
    bank.failureStatus = 500;
    const client = await openBankClient(server);

    await client.enterToken(bank.setupToken);

    expect(await getConnection(client)).toBe('own');
  });

  it('accepts a new token after a disconnection', async () => {
    const client = await openBankClient(server);
    await client.enterToken(bank.setupToken);
    await httpBankSyncClient.saveSimpleFinToken(client.bankServer, null);
    bank.claimStatus = 200;

    expect(await client.enterToken(bank.setupToken)).toBeNull();
  });
});

describe('a GoCardless requisition', () => {
  it.each([unlinkAccount, closeAccount])('is removed after %p of its last account', async (command) => {
    const client = await openLinkedClient(server, 'goCardless');
    runCommand(client.budget, (change) => command(change, client.accountId));

    await removeUnusedRequisitions(client.runtime);

    expect(bank.hasRequisition).toBe(false);
  });

  it('stays while another account uses it', async () => {
    const client = await openLinkedClient(server, 'goCardless');
    insertProviderAccount(client, 'goCardless', 'ACT-2');
    runCommand(client.budget, (change) => unlinkAccount(change, client.accountId));

    await removeUnusedRequisitions(client.runtime);

    expect(bank.hasRequisition).toBe(true);
  });

  it('is removed by the next run after a failure', async () => {
    const client = await openLinkedClient(server, 'goCardless');
    runCommand(client.budget, (change) => unlinkAccount(change, client.accountId));
    bank.failureStatus = 503;
    await expect(removeUnusedRequisitions(client.runtime)).rejects.toMatchObject({ code: 'serverError' });
    bank.failureStatus = null;

    await removeUnusedRequisitions(client.runtime);

    expect(bank.hasRequisition).toBe(false);
  });

  it('is not requested again when it was already gone', async () => {
    bank.hasRequisition = false;
    const client = await openLinkedClient(server, 'goCardless');
    runCommand(client.budget, (change) => unlinkAccount(change, client.accountId));
    await removeUnusedRequisitions(client.runtime);
    bank.requestCount = 0;

    await removeUnusedRequisitions(client.runtime);

    expect(bank.requestCount).toBe(0);
  });
});

describe('automatic bank sync', () => {
  async function openTwoClients() {
    bank.payments = [SETTLEMENT];
    const client = await openLinkedClient(server);
    runCommand(client.budget, (change) => setBankSyncIntervalMinutes(change, 720));
    await client.syncNow();
    return [client, await openBankClient(server, client)];
  }

  it('is not repeated by a second client', async () => {
    const clients = await openTwoClients();
    clients[0].budget.settings.setValue(SHOULD_APPROVE_AUTOMATICALLY, true);

    await runDueBankSync(clients[0].runtime);
    await runDueBankSync(clients[1].runtime);

    expect(bank.requestCount).toBe(1);
  });

  it('runs on a second client while the records only wait on the first', async () => {
    const clients = await openTwoClients();

    await runDueBankSync(clients[0].runtime);
    await runDueBankSync(clients[1].runtime);

    expect(readPendingImports(clients[1])).toHaveLength(1);
  });
});

describe('with an official bank sync', () => {
  async function openClientWithImport(payment) {
    bank.payments = [payment];
    const client = await openLinkedClient(server);
    insertTransaction(client.budget, { accountId: client.accountId, date: getPastDate(30), isStartingBalance: true });
    await client.syncBanks();
    runOnPendingImport(client, approvePendingImport);
    return client;
  }

  /** Returns the amounts that the official engine has after its own bank sync. */
  async function runOfficialBankSync({ remoteBudget, accountId, syncNow }) {
    await syncNow();
    const engine = await openInOfficialEngine(server, remoteBudget);
    await engine.api.runBankSync({ accountId });
    await engine.api.sync();
    await syncNow();
    const rows = await engine.selectRows(
      'SELECT amount FROM v_transactions WHERE starting_balance_flag = 0 ORDER BY amount',
    );
    return rows.map((row) => row.amount);
  }

  it('a pending charge of 40.00 that settles at 48.00 is one transaction of 48.00', async () => {
    const client = await openClientWithImport(PENDING_CHARGE);
    bank.payments = [SETTLEMENT];
    await client.syncBanks();
    bank.payments.push(OTHER_PURCHASE);

    expect(await runOfficialBankSync(client)).toEqual([-4800, -500]);
  });

  it('a pending charge that the official app cleared at 40.00 is corrected to 48.00', async () => {
    const client = await openClientWithImport(PENDING_CHARGE);
    bank.payments = [SETTLEMENT];
    await runOfficialBankSync(client);

    await client.syncBanks();

    expect(readPayments(client)).toMatchObject([{ amount: -4800, isCleared: true }]);
  });

  it('a deleted and a discarded import stay deleted', async () => {
    const client = await openClientWithImport(SETTLEMENT);
    removeTransaction(client.budget, readPayments(client)[0].id);
    bank.payments.push({ ...SETTLEMENT, id: 'TRN-2', amount: '-9.00' });
    await client.syncBanks();
    runOnPendingImport(client, discardPendingImport);
    bank.payments.push(OTHER_PURCHASE);

    const officialAmounts = await runOfficialBankSync(client);
    await client.syncBanks();

    expect(officialAmounts).toEqual([-500]);
    expect([...readPayments(client), ...readPendingImports(client)]).toMatchObject([{ amount: -500 }]);
  });
});
