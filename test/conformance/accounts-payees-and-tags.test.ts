import { startOfficialEngine } from '../../dev/server/start-official-engine';
import {
  createAccountGroup,
  deleteAccountGroup,
  moveAccountGroup,
  renameAccountGroup,
} from '../../src/core/domain/accounts/account-groups';
import { closeAccount, reopenAccount } from '../../src/core/domain/account-closing/close-account';
import { createAccount } from '../../src/core/domain/accounts/create-account';
import { moveAccount, updateAccount } from '../../src/core/domain/accounts/update-account';
import { deletePayees, mergePayees, renamePayee } from '../../src/core/domain/payees/edit-payees';
import { applyPendingTagEdits } from '../../src/core/domain/tags/apply-pending-tag-edits';
import { deleteTag, requestTagEdit } from '../../src/core/domain/tags/request-tag-edit';
import { fetchFileInfo } from '../../src/core/server/file-requests';
import { runCommand } from '../support/test-budget';
import { openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const TABLES = ['accounts', 'account_groups', 'categories', 'tags', 'payees', 'transactions', 'payee_mapping', 'notes'];
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const server = setUpTestServer();

// Two budgets with equal rows. The app edits the first, and the official engine edits the second.
let appCopy, officialCopy;
beforeAll(async () => {
  [appCopy, officialCopy] = await Promise.all([createBudgetCopy(), createBudgetCopy()]);
});
afterAll(() => Promise.all([appCopy.engine.stop(), officialCopy.engine.stop()]));

async function createBudgetCopy() {
  const remoteBudget = await uploadBudget(server);
  const engine = await startOfficialEngine(server.url);
  await engine.api.downloadBudget((await fetchFileInfo(server.connection, remoteBudget.fileId)).groupId);
  await insertRows(engine.api);
  await engine.api.sync();
  return { remoteBudget, engine };
}

async function insertRows(api) {
  const [incomeGroup] = await api.getCategoryGroups();
  for (const name of ['Starting Balances', 'Salary']) {
    await api.createCategory({ name, group_id: incomeGroup.id, is_income: true });
  }
  for (const name of ['Checking', 'Savings', 'Wallet', 'Deposit', 'Linked', 'Typo']) {
    await api.createAccount({ name }, 5000);
  }
  await api.createAccount({ name: 'Unused' });
  await api.createAccount({ name: 'Archive', closed: true });
  const pensionId = await api.createAccount({ name: 'Pension', offbudget: true });
  await api.updateAccount(pensionId, { account_group_id: await api.createAccountGroup({ name: 'Obsolete' }) });
  const bankLink = { account_id: 'remote', bank: 'bank', account_sync_source: 'simpleFin', balance_limit: 900 };
  await api.updateAccount(await api.getIDByName('accounts', 'Linked'), bankLink);
  for (const name of ['First', 'Second', 'Third']) {
    await api.createAccountGroup({ name });
  }
  for (const name of ['Bakery', 'Florist', 'Market']) {
    await api.createPayee({ name });
  }
  await api.mergePayees(await api.createPayee({ name: 'MKT 1' }), [await api.createPayee({ name: 'MKT 2' })]);
  for (const tag of ['work', 'home', 'gift']) {
    await api.createTag({ tag, color: '#1565C0' });
  }
  await api.deleteTag(await api.createTag({ tag: 'old', color: '#1565C0', description: 'Last year' }));
  await api.addTransactions(pensionId, [
    { date: '2026-12-01', amount: -1, notes: '#work#gift #Work #workshop ##work' },
  ]);
}

/** Reads the rows that the engine has after a sync, and names each id after its row. */
async function readTables(engine) {
  await engine.api.sync();
  const tables = await Promise.all(TABLES.map((table) => engine.selectRows(`SELECT * FROM ${table}`)));
  const namesById = {};
  for (const row of tables.flat()) {
    namesById[row.id] ??= row.name || row.tag || `${namesById[row.transfer_acct ?? row.acct]}/${row.amount ?? 'payee'}`;
  }
  return { tables, namesById };
}

async function readIdsByName(engine) {
  const { namesById } = await readTables(engine);
  return Object.fromEntries(Object.entries(namesById).map(([id, name]) => [name, id]));
}

/** Replaces random ids with names, and drops the creation time that is a transaction's `sort_order`. */
async function readComparableRows(engine) {
  const { tables, namesById } = await readTables(engine);
  const serializeRow = (row) =>
    JSON.stringify('acct' in row ? { ...row, sort_order: null } : row).replace(
      UUID_PATTERN,
      (id) => namesById[id] ?? id,
    );
  return tables.map((rows) => rows.map(serializeRow).sort());
}

const commitCommand = (command) => (budget, ids) => runCommand(budget, (change) => command(change, ids));

/** The first sync applies the pending tag edits, and the second sends them. */
async function syncTwice(client) {
  await client.syncNow();
  await client.syncNow();
}

describe('the official engine', () => {
  it.each([
    [
      'creating an account',
      commitCommand((change) => createAccount(change, { name: 'Joint', startingBalance: 12345 })),
      () => ['account-create', { name: 'Joint', balance: 123.45 }],
    ],
    [
      'creating an off-budget account',
      commitCommand((change) => createAccount(change, { name: 'Loan', startingBalance: -90000, isOffBudget: true })),
      () => ['account-create', { name: 'Loan', balance: -900, offBudget: true }],
    ],
    [
      'renaming and grouping an account',
      commitCommand((change, ids) => updateAccount(change, ids.Typo, { name: 'Fixed', groupId: ids.First })),
      (ids) => ['account-update', { id: ids.Typo, name: 'Fixed', account_group_id: ids.First }],
    ],
    [
      'writing account notes',
      commitCommand((change, ids) => updateAccount(change, ids.Checking, { notes: 'Branch 12' })),
      (ids) => ['notes-save', { id: `account-${ids.Checking}`, note: 'Branch 12' }],
    ],
    [
      'moving an account',
      commitCommand((change, ids) => moveAccount(change, ids.Savings, ids.Checking)),
      (ids) => ['account-move', { id: ids.Savings, targetId: ids.Checking }],
    ],
    [
      'closing an account',
      commitCommand((change, ids) => closeAccount(change, ids.Wallet, { accountId: ids.Checking })),
      (ids) => ['account-close', { id: ids.Wallet, transferAccountId: ids.Checking }],
    ],
    [
      'closing an account with a transfer off budget',
      commitCommand((change, ids) =>
        closeAccount(change, ids.Deposit, { accountId: ids.Pension, categoryId: ids.Salary }),
      ),
      (ids) => ['account-close', { id: ids.Deposit, transferAccountId: ids.Pension, categoryId: ids.Salary }],
    ],
    [
      'closing an account with a bank link',
      commitCommand((change, ids) => closeAccount(change, ids.Linked, { accountId: ids.Savings })),
      (ids) => ['account-close', { id: ids.Linked, transferAccountId: ids.Savings }],
    ],
    [
      'closing an account without transactions',
      commitCommand((change, ids) => closeAccount(change, ids.Unused)),
      (ids) => ['account-close', { id: ids.Unused }],
    ],
    [
      'reopening an account',
      commitCommand((change, ids) => reopenAccount(change, ids.Archive)),
      (ids) => ['account-reopen', { id: ids.Archive }],
    ],
    [
      'creating a group',
      commitCommand((change) => createAccountGroup(change, 'Cards')),
      () => ['account-group-create', { name: 'Cards' }],
    ],
    [
      'renaming a group',
      commitCommand((change, ids) => renameAccountGroup(change, ids.Second, 'Middle')),
      (ids) => ['account-group-update', { id: ids.Second, name: 'Middle' }],
    ],
    [
      'moving a group',
      commitCommand((change, ids) => moveAccountGroup(change, ids.Third, ids.First)),
      (ids) => ['account-group-move', { id: ids.Third, targetId: ids.First }],
    ],
    [
      'deleting a group',
      commitCommand((change, ids) => deleteAccountGroup(change, ids.Obsolete)),
      (ids) => ['account-group-delete', { id: ids.Obsolete }],
    ],
    [
      'renaming a payee',
      commitCommand((change, ids) => renamePayee(change, ids.Bakery, 'Boulangerie')),
      (ids) => ['payees-batch-change', { updated: [{ id: ids.Bakery, name: 'Boulangerie' }] }],
    ],
    [
      'merging a payee that is itself the target of a merge',
      commitCommand((change, ids) => mergePayees(change, ids.Market, [ids['MKT 1']])),
      (ids) => ['payees-merge', { targetId: ids.Market, mergeIds: [ids['MKT 1']] }],
    ],
    [
      'deleting a payee',
      commitCommand((change, ids) => deletePayees(change, [ids.Florist])),
      (ids) => ['payees-batch-change', { deleted: [{ id: ids.Florist }] }],
    ],
    [
      'creating a tag',
      (budget) => requestTagEdit(budget, { previousName: null, name: '日本', color: '#D32F2F' }),
      () => ['tags-create', { tag: '日本', color: '#D32F2F' }],
    ],
    [
      'creating a tag with the name of a deleted one',
      (budget) => requestTagEdit(budget, { previousName: null, name: 'old' }),
      () => ['tags-create', { tag: 'old' }],
    ],
    [
      'renaming a tag',
      (budget) => requestTagEdit(budget, { previousName: 'work', name: 'job' }),
      (ids) => ['tags-rename', { id: ids.work, tag: 'job' }],
    ],
    [
      'changing the color of a tag',
      (budget) => requestTagEdit(budget, { previousName: 'home', name: 'home', color: null }),
      (ids) => ['tags-update', { id: ids.home, color: null }],
    ],
    [
      'deleting a tag',
      (budget) => runCommand(budget, (change) => deleteTag(change, budget.settings, 'gift')),
      (ids) => ['tags-delete', { id: ids.gift }],
    ],
  ])('has the same rows after %s in the app as after its own command', async (_title, editInApp, getHandlerCall) => {
    const client = await openInClient(server, appCopy.remoteBudget);
    await officialCopy.engine.callHandler(...getHandlerCall(await readIdsByName(officialCopy.engine)));

    editInApp(client.budget, await readIdsByName(appCopy.engine));
    await syncTwice(client);

    expect(await readComparableRows(appCopy.engine)).toEqual(await readComparableRows(officialCopy.engine));
  });
});

describe('a tag name that two devices use before they sync', () => {
  const openClient = () => openInClient(server, appCopy.remoteBudget);

  /** The official engine fails to sync when it receives a second row with the name. */
  async function syncAndReadColors(name) {
    const { error } = await appCopy.engine.callHandler('sync');
    const rows = await appCopy.engine.selectRows('SELECT color FROM tags WHERE tag = ?', [name]);
    return { error, colors: rows.map((row) => row.color) };
  }

  it('does not block the engine when two clients create it at the same moment', async () => {
    const clients = [await openClient(), await openClient()];
    clients.forEach(({ budget }) => requestTagEdit(budget, { previousName: null, name: 'trip', color: '#D32F2F' }));

    clients.forEach(({ budget }) => applyPendingTagEdits(budget));
    await Promise.all(clients.map(syncTwice));

    expect(await syncAndReadColors('trip')).toEqual({ error: undefined, colors: ['#D32F2F'] });
  });

  it.each([
    ['creates', null, 'garden'],
    ['renames a tag to', 'Work', 'office'],
  ])(
    'does not block the engine when a client %s a name that the engine created',
    async (_title, previousName, name) => {
      const client = await openClient();
      await client.syncNow();
      await appCopy.engine.api.createTag({ tag: name });
      await appCopy.engine.api.sync();

      requestTagEdit(client.budget, { previousName, name, color: '#2E7D32' });
      await syncTwice(client);

      expect(await syncAndReadColors(name)).toEqual({ error: undefined, colors: ['#2E7D32'] });
    },
  );
});
