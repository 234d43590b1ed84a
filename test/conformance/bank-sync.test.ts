import { LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { startSyncServer } from '../../dev/server/start-sync-server';
import { httpBankSyncClient } from '../../src/core/imports/sources/bank/http-bank-sync-client';
import { linkSimpleFinAccount, listLinkedAccounts } from '../../src/core/imports/sources/bank/linked-accounts';
import { approvePendingImport, discardPendingImport } from '../../src/core/imports/pending-import-commands';
import { setUpSimpleFin } from '../../src/core/imports/sources/bank/set-up-simplefin';
import { describeUnsentChangeLoss } from '../../src/core/runtime/describe-unsent-change-loss';
import { openRemoteBudget } from '../../src/core/runtime/open-budget';
import { getBankSyncServer, syncBanks } from '../../src/core/runtime/sync-banks';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { PENDING_TAG_EDITS } from '../../src/core/tags/pending-tag-edits';
import { insertLinkedAccount, readPayments, readPendingImports, runOnPendingImport } from '../support/import-builders';
import { registerCleanup } from '../support/register-cleanup';
import { startSimpleFinBridge } from '../support/start-simplefin-bridge';
import { listMessages, runCommand } from '../support/test-budget';
import { createTestDirectory } from '../support/test-paths';
import { openInOfficialEngine, openOnPhone, uploadBudget } from '../support/test-server';
import { readTransactions, removeTransaction } from '../support/transaction-builders';

const YESTERDAY_SECONDS = Math.floor(Date.now() / 1000) - 86_400;
const SETTLEMENT = {
  id: 'TRN-7731',
  posted: YESTERDAY_SECONDS,
  amount: '-48.00',
  description: 'FUEL STOP 22',
  payee: 'Fuel Stop',
};
const HOLD = { ...SETTLEMENT, posted: 0, transacted_at: YESTERDAY_SECONDS - 86_400, amount: '-40.00', pending: true };
const BRIDGE_ACCOUNT = {
  id: 'ACT-1',
  name: 'Everyday',
  org: { name: 'Example Bank', domain: 'bank.example' },
  currency: 'USD',
  balance: '1234.5',
  'balance-date': YESTERDAY_SECONDS,
};

let server;

beforeAll(async () => {
  server = await startSyncServer({
    dataDirectory: createTestDirectory(),
    env: { ACTUAL_SIMPLEFIN_ALLOWED_NETWORKS: LOOPBACK_ADDRESS },
  });
});
afterAll(() => server.stop());

async function openPhone(transactions = []) {
  const bridge = await startSimpleFinBridge([{ ...BRIDGE_ACCOUNT, transactions }]);
  const remoteBudget = await uploadBudget(server);
  const phone = await openOnPhone(server, remoteBudget, { bankSyncClient: httpBankSyncClient });
  const { session } = phone.runtime.state.getState();
  const bankServer = await getBankSyncServer(phone.runtime, session);
  return {
    ...phone,
    bridge,
    remoteBudget,
    session,
    bankServer,
    enterToken: (token = bridge.setupToken) => setUpSimpleFin(httpBankSyncClient, bankServer, token),
    syncBanks: () => syncBanks(phone.runtime, session),
  };
}

async function openLinkedPhone(...transactions) {
  const phone = await openPhone(transactions);
  await phone.enterToken();
  return { ...phone, accountId: insertLinkedAccount(phone.budget) };
}

async function openPhoneWithImport(transaction) {
  const phone = await openLinkedPhone(transaction);
  await phone.syncBanks();
  runOnPendingImport(phone, approvePendingImport);
  return phone;
}

function setGlobalAccessKey(value) {
  return sendServerRequest(server.connection, { path: '/secret', json: { name: 'simplefin_accessKey', value } });
}

/** Returns the amounts that the official engine has after its own bank sync. */
async function runOfficialBankSync({ bridge, remoteBudget, accountId, syncNow }) {
  // Version 26.10 of the engine uses only the server-wide credentials.
  await setGlobalAccessKey(bridge.accessKey);
  registerCleanup(() => setGlobalAccessKey(null));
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

describe('SimpleFIN setup', () => {
  it('lists the bridge’s accounts', async () => {
    const { bankServer } = await openLinkedPhone();

    expect((await httpBankSyncClient.listSimpleFinAccounts(bankServer)).accounts).toEqual([
      {
        externalId: 'ACT-1',
        name: 'Everyday',
        bankId: 'bank.example',
        bankName: 'Example Bank',
        currencyCode: 'USD',
        balance: 123450,
      },
    ]);
  });

  it('stores the token for this budget only', async () => {
    const phones = [await openLinkedPhone(), await openPhone()];

    const statuses = await Promise.all(
      phones.map(({ bankServer }) => httpBankSyncClient.isSimpleFinConfigured(bankServer)),
    );

    expect(statuses).toEqual([true, false]);
  });

  it('reports a token that was already claimed', async () => {
    const phone = await openLinkedPhone();

    expect(await phone.enterToken()).toMatch(/works only once/);
  });

  it('keeps the connection when the text is not a token', async () => {
    const phone = await openLinkedPhone(SETTLEMENT);

    await phone.enterToken('my password');

    expect(await phone.syncBanks()).toMatchObject({ queuedCount: 1 });
  });

  it('uses the bridge of a new token', async () => {
    const phone = await openLinkedPhone();
    const newBridge = await startSimpleFinBridge([{ ...BRIDGE_ACCOUNT, transactions: [SETTLEMENT] }]);

    await phone.enterToken(newBridge.setupToken);

    expect(await phone.syncBanks()).toMatchObject({ queuedCount: 1 });
  });
});

describe('bank sync', () => {
  it('derives a new account’s starting balance from the bank’s balance', async () => {
    const phone = await openPhone([SETTLEMENT]);
    await phone.enterToken();
    const { accounts } = await httpBankSyncClient.listSimpleFinAccounts(phone.bankServer);
    runCommand(phone.budget, (change) => linkSimpleFinAccount(change, accounts[0], null));

    await phone.syncBanks();

    expect(readTransactions(phone.budget)).toMatchObject([{ isStartingBalance: true, amount: 128250 }]);
  });

  it.each([
    [{ status: 500 }, 'server-down'],
    [{ status: 403 }, 'reauth-required'],
    [{ errors: ['Connection to Example Bank may need attention'] }, 'attention-required'],
  ])('stores the bridge’s failure %j as %s', async (failure, status) => {
    const phone = await openLinkedPhone();
    Object.assign(phone.bridge, failure);

    await phone.syncBanks();

    expect(listLinkedAccounts(phone.budget.database)).toMatchObject([{ status }]);
  });

  it('imports one account while another is missing', async () => {
    const phone = await openLinkedPhone(SETTLEMENT);
    insertLinkedAccount(phone.budget, { name: 'Savings', externalId: 'ACT-2' });

    await phone.syncBanks();

    expect(listLinkedAccounts(phone.budget.database).map(({ status }) => status)).toEqual(['ok', 'account-missing']);
  });

  it('does not write to a budget that was opened before the response', async () => {
    const phone = await openLinkedPhone(SETTLEMENT);
    phone.runtime.services.bankSyncClient = {
      async downloadTransactions(...args) {
        const downloads = await httpBankSyncClient.downloadTransactions(...args);
        await openRemoteBudget(phone.runtime, await uploadBudget(server), {});
        return downloads;
      },
    };

    await expect(phone.syncBanks()).rejects.toMatchObject({ code: 'cancelled' });

    const { session } = phone.runtime.state.getState();
    expect([...listMessages(session.budget), ...readPendingImports(session)]).toEqual([]);
  });

  it('leaves pending imports that the warning before a removal names', async () => {
    const phone = await openLinkedPhone(SETTLEMENT);
    await phone.syncBanks();
    await phone.syncNow();
    phone.budget.settings.setValue(PENDING_TAG_EDITS, [{ previousName: 'trip', name: 'travel' }]);

    expect(await describeUnsentChangeLoss(phone.runtime, [phone.session.localBudget])).toBe(
      '1 unsent change and 1 pending import in “Test Budget” will be lost.',
    );
  });
});

describe('with an official bank sync', () => {
  const OTHER_PURCHASE = { ...SETTLEMENT, id: 'TRN-1', amount: '-5.00' };

  it('a hold of 40.00 that settles at 48.00 is one transaction of 48.00', async () => {
    const phone = await openPhoneWithImport(HOLD);
    phone.bridge.accounts[0].transactions = [SETTLEMENT];
    await phone.syncBanks();
    phone.bridge.accounts[0].transactions.push(OTHER_PURCHASE);

    expect(await runOfficialBankSync(phone)).toEqual([-4800, -500]);
  });

  it('a hold that the official app cleared at 40.00 is corrected to 48.00', async () => {
    const phone = await openPhoneWithImport(HOLD);
    phone.bridge.accounts[0].transactions = [SETTLEMENT];
    await runOfficialBankSync(phone);

    await phone.syncBanks();

    expect(readPayments(phone)).toMatchObject([{ amount: -4800, isCleared: true }]);
  });

  it('a deleted and a discarded import stay deleted', async () => {
    const phone = await openPhoneWithImport(SETTLEMENT);
    removeTransaction(phone.budget, readPayments(phone)[0].id);
    phone.bridge.accounts[0].transactions.push({ ...SETTLEMENT, id: 'TRN-2', amount: '-9.00' });
    await phone.syncBanks();
    runOnPendingImport(phone, discardPendingImport);
    phone.bridge.accounts[0].transactions.push(OTHER_PURCHASE);

    const officialAmounts = await runOfficialBankSync(phone);
    await phone.syncBanks();

    expect(officialAmounts).toEqual([-500]);
    expect([...readPayments(phone), ...readPendingImports(phone)]).toMatchObject([{ amount: -500 }]);
  });
});
