import { createRandom } from '../../src/core/setup/sample/create-random';
import { deleteTransaction } from '../../src/core/domain/transactions/delete-transaction';
import { updateTransaction } from '../../src/core/domain/transactions/update-transaction';
import { insertAccount, insertCategory, insertTransaction, insertTransfer, setBudgetRow } from '../support/builders';
import { insertConflictRows } from '../support/conflict-builders';
import { openSyncClient } from '../support/open-sync-client';
import { createRandomEditor } from '../support/random-conflict-edits';
import { readBudgetDumps } from '../support/read-budget-dumps';
import { createDelayFault, createUploadFault, FAULTS, startFaultProxy, SYNC_PATH } from '../support/start-fault-proxy';
import { getStoredRow, runCommand } from '../support/test-budget';
import { openInOfficialEngine, setUpTestServer, uploadBudget } from '../support/test-server';

const STEP_COUNT = 200;
const MINUTE_MS = 60_000;
const CLOCK_OFFSETS_MS = [0, 0, 2, 10, 3000, -10, -3000].map((minuteCount) => minuteCount * MINUTE_MS);
const SYNC_FAULTS = [FAULTS.cutBeforeServer, FAULTS.cutAfterServer, FAULTS.cutMidResponse, FAULTS.answerWithHtml];
const TABLES = ['accounts', 'categories', 'notes', 'payees', 'transactions', 'zero_budgets'];
const MONTH = new Date().toISOString().slice(0, 7);
const DATE = `${MONTH}-01`;

function pickTransactionId({ random }, { budget }, conditionSql) {
  const rows = budget.database.selectRows(
    `SELECT id FROM client_live_transactions WHERE isChild = 0 AND ${conditionSql} ORDER BY amount`,
  );
  return rows.length === 0 ? insertTransaction(budget, { date: DATE }) : random.pickItem(rows).id;
}

/** Each receives the simulation, a random client and an amount that no other step has. */
const ACTIONS = {
  addTransaction({ createdIds, categoryId }, { budget }, amount) {
    createdIds.push(insertTransaction(budget, { date: DATE, amount, categoryId }));
  },
  addTransfer({ createdIds, accountIds: [fromAccountId, toAccountId] }, { budget }, amount) {
    const { sourceId, counterpartId } = insertTransfer(budget, { date: DATE, amount, fromAccountId, toAccountId });
    createdIds.push(sourceId, counterpartId);
  },
  addSplit({ createdIds, categoryId }, { budget }, amount) {
    const children = [{ amount: amount - 1, categoryId }, { amount: 1 }];
    createdIds.push(insertTransaction(budget, { date: DATE, amount, children }));
  },
  changeAmount(simulation, client, amount) {
    const id = pickTransactionId(simulation, client, 'isParent = 0');
    runCommand(client.budget, (change) => updateTransaction(change, id, { amount }));
    expect(getStoredRow(client.budget, 'transactions', id).amount).toBe(amount);
  },
  removeTransaction(simulation, client) {
    const id = pickTransactionId(simulation, client, 'true');
    runCommand(client.budget, (change) => deleteTransaction(change, id));
  },
  assignMoney: ({ categoryId }, { budget }, amount) => setBudgetRow(budget, { month: MONTH, categoryId, amount }),
  /** No other client writes this note, so its last value must survive. */
  writeOwnNote({ clients, expectedNotes }, client, amount) {
    const id = `client-${clients.indexOf(client)}`;
    expectedNotes[id] = String(amount);
    runCommand(client.budget, (change) => change.updateRow('notes', id, { note: String(amount) }));
  },
  async editInOfficialEngine({ engine, accountIds, categoryId }, _client, amount) {
    await engine.api.addTransactions(accountIds[0], [{ date: DATE, amount, category: categoryId }]);
    await engine.api.setBudgetAmount(MONTH, categoryId, amount);
  },
  syncOfficialEngine: ({ engine }) => engine.api.sync(),
  setClock({ random }, client) {
    client.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
  },
  setConnection({ random }, client) {
    client.isOffline = random.nextInteger(0, 2) === 0;
  },
  injectFault({ random, proxy }) {
    proxy.injectFault(SYNC_PATH, random.pickItem(SYNC_FAULTS), random.nextInteger(1, 3));
  },
  injectUploadFault({ random, proxy }) {
    proxy.injectFault(SYNC_PATH, createUploadFault(random.pickItem(SYNC_FAULTS), random.nextInteger(1, 3)));
  },
};

async function startSimulation(server, seed) {
  const remoteBudget = await uploadBudget(server);
  const proxy = await startFaultProxy(server);
  const firstClient = await openSyncClient(proxy, remoteBudget);
  const accountIds = [insertAccount(firstClient.budget), insertAccount(firstClient.budget, { name: 'Savings' })];
  const categoryId = insertCategory(firstClient.budget);
  await firstClient.runSync();
  const clients = [firstClient, await openSyncClient(proxy, remoteBudget), await openSyncClient(proxy, remoteBudget)];
  const engine = await openInOfficialEngine(server, remoteBudget);
  const random = createRandom(seed);
  return { random, proxy, clients, engine, accountIds, categoryId, createdIds: [], expectedNotes: {} };
}

async function runSteps(simulation) {
  const { random, clients } = simulation;
  for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber += 1) {
    const client = random.pickItem(clients);
    await random.pickItem(Object.values(ACTIONS))(simulation, client, stepNumber * 100);
    if (!client.isOffline && random.nextInteger(0, 1) === 0) {
      await client.runSync();
    }
  }
}

/** Removes every fault and syncs each device twice. Returns the error codes of our clients. */
async function syncAllDevices({ proxy, clients, engine }) {
  proxy.clearFault();
  clients.forEach((client) => (client.clockOffsetMs = 0));
  const errorCodes = await Promise.all(clients.map((client) => client.runSync()));
  await engine.api.sync();
  return [...errorCodes, ...(await Promise.all(clients.map((client) => client.runSync())))];
}

function readTables(source) {
  return Promise.all(TABLES.map((table) => source.selectRows(`SELECT * FROM ${table} ORDER BY id`)));
}

/** Reads every result at once, because the proxy and the engine are released after the first test. */
async function runSimulation(server, seed) {
  const simulation = await startSimulation(server, seed);
  const { clients, engine, createdIds, expectedNotes } = simulation;
  const [{ budget }] = clients;
  await runSteps(simulation);
  const errorCodes = await syncAllDevices(simulation);
  const notes = await engine.selectRows('SELECT id, note FROM notes');
  return {
    errorCodes,
    officialTables: await readTables(engine),
    clientTables: await Promise.all(clients.map((client) => readTables(client.budget.database))),
    amounts: await readBudgetDumps(budget, engine),
    missingIds: createdIds.filter((id) => getStoredRow(budget, 'transactions', id) === null),
    actualNotes: Object.fromEntries(notes.map(({ id, note }) => [id, note])),
    expectedNotes,
  };
}

describe.each([1, 2])('three clients and the official engine, with seed %i', (seed) => {
  // Each seed has its own server, which allows 500 requests a minute.
  const server = setUpTestServer();
  let result;

  beforeAll(async () => {
    result = await runSimulation(server, seed);
  });

  it('sync without an error once the faults end', () => {
    expect(result.errorCodes).toEqual(Array(6).fill(null));
  });

  it('converge to identical tables', () => {
    expect(result.clientTables).toEqual(Array(3).fill(result.officialTables));
  });

  it('agree on the account balances', () => {
    expect(result.amounts.client.accounts).toEqual(result.amounts.official.accounts);
  });

  it('lose no created transaction', () => {
    expect(result.missingIds).toEqual([]);
  });

  it('keep the last value of each cell that only one client writes', () => {
    expect(result.actualNotes).toEqual(result.expectedNotes);
  });
});

const CONFLICT_STEP_COUNT = 60;

/** Each decides what happens to the next sync of `client`. */
const SYNC_CONDITIONS = {
  relayRequests: ({ proxy }) => proxy.clearFault(),
  injectFault: ACTIONS.injectFault,
  injectUploadFault: ACTIONS.injectUploadFault,
  storeOtherUploadFirst({ random, proxy, clients }, client) {
    const { runSync } = random.pickItem(clients.filter((otherClient) => otherClient !== client));
    proxy.injectFault(SYNC_PATH, createUploadFault(createDelayFault(runSync), 1));
  },
};

describe.each([1, 2])('three clients that edit the same rows, with seed %i', (seed) => {
  const server = setUpTestServer();

  it('keep every invariant through lost responses and simultaneous uploads', async () => {
    const remoteBudget = await uploadBudget(server);
    const proxy = await startFaultProxy(server);
    const random = createRandom(seed);
    const firstClient = await openSyncClient(proxy, remoteBudget);
    const editor = createRandomEditor(random, insertConflictRows(firstClient.budget));
    await firstClient.runSync();
    const clients = [firstClient, await openSyncClient(proxy, remoteBudget), await openSyncClient(proxy, remoteBudget)];

    for (let stepIndex = 0; stepIndex < CONFLICT_STEP_COUNT; stepIndex += 1) {
      await editor.makeEdit(random.pickItem(clients).budget);
      const client = random.pickItem(clients);
      random.pickItem(Object.values(SYNC_CONDITIONS))({ random, proxy, clients }, client);
      await client.runSync();
    }
    proxy.clearFault();
    for (const client of [...clients, ...clients]) {
      expect(await client.runSync()).toBeNull();
    }

    const { actual, expected } = editor.readInvariants(firstClient.budget);
    expect(actual).toEqual(expected);
    const clientTables = await Promise.all(clients.map(({ budget }) => readTables(budget.database)));
    expect(clientTables).toEqual(Array(3).fill(clientTables[0]));
  });
});
