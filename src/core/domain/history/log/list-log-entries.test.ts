import {
  insertAccount,
  insertCategory,
  insertTransaction,
  insertTransfer,
  setBudgetRow,
} from '../../../../../test/support/builders';
import { insertRule } from '../../../../../test/support/rule-builders';
import { insertSchedule } from '../../../../../test/support/schedule-builders';
import { getStoredRow, receiveMessages, runCommand, TEST_MONTH } from '../../../../../test/support/test-budget';
import { t } from '../../../../../test/support/test-translator';
import {
  editTransaction,
  insertSplit,
  removeTransaction,
  writeRow,
} from '../../../../../test/support/transaction-builders';
import { createTwoClients, listRemoteEntries, resetLogs } from '../../../../../test/support/two-clients';
import { getLastMessageId } from '../../../storage/changes/message-log';
import { getLocalNodeId, setDeviceName } from '../device-names';
import { describeLogAction, findLogDetails } from './find-log-details';
import { listEntriesOfAllDevices } from './list-entries-of-all-devices';
import { listLogEntries } from './list-log-entries';
import { describeUnseenChanges, recordUnseenChanges, UNSEEN_CHANGES } from './unseen-changes';

const THIRD_DEVICE_TIMESTAMP = '2027-01-17T00:00:00.000Z-0000-00000000000000ab';

let local, remote, editRemotely, accountId;

beforeEach(() => {
  ({ local, remote, editRemotely } = createTwoClients());
  accountId = editRemotely(insertAccount);
});

const addPurchase = () => editRemotely((budget) => insertTransaction(budget, { accountId, amount: -4877 }));
const describeEntries = (entries) => entries.map((entry) => describeLogAction(t, entry));
const listScope = (scope) => listLogEntries(local.database, undefined, scope, 100);

async function getLatestDetails() {
  const [entry] = await listRemoteEntries(local);
  return findLogDetails(local.database, entry.timestamp);
}

function receiveAmountMessage(row, value) {
  receiveMessages(local, [
    { timestamp: THIRD_DEVICE_TIMESTAMP, dataset: 'transactions', row, column: 'amount', value },
  ]);
}

describe('the entries of other devices', () => {
  it.each([
    ['a transaction', (budget) => insertTransaction(budget, { accountId }), 'Added transaction'],
    ['a split', (budget) => insertSplit(budget, { accountId }), 'Added transaction'],
    ['a rule', (budget) => insertRule(budget), 'Saved rule'],
    ['a schedule', (budget) => insertSchedule(budget, { accountId }), 'Added schedule'],
  ])('has one entry for %s', async (_name, edit, expectedText) => {
    editRemotely(edit);

    expect(describeEntries(await listRemoteEntries(local))).toEqual([expectedText, 'Added account']);
  });

  it('has one entry for both sides of a deleted transfer', async () => {
    const { sourceId } = editRemotely(insertTransfer);

    editRemotely((budget) => removeTransaction(budget, sourceId));

    expect(describeEntries(await listRemoteEntries(local, 2))).toEqual(['Deleted transaction', 'Added transaction']);
  });

  it('has an entry for each transaction of a bulk edit', async () => {
    const ids = [addPurchase(), addPurchase()];

    editRemotely((budget) => ids.forEach((id) => editTransaction(budget, id, { notes: 'Bulk' })));

    expect((await listRemoteEntries(local, 2)).map(({ rowId }) => rowId)).toEqual(ids.toReversed());
  });

  it('finds an entry behind several chunks of local messages', async () => {
    const rows = Array.from({ length: 2500 }, (_, index) => ({ id: `note-${index}`, note: 'Text' }));

    runCommand(local, (change) => change.writeRows('notes', rows));

    expect(describeEntries(await listRemoteEntries(local))).toEqual(['Added account']);
  });

  it('omits a change of status', async () => {
    const id = addPurchase();

    editRemotely((budget) => editTransaction(budget, id, { isCleared: true, isReconciled: true }));

    expect(describeEntries(await listRemoteEntries(local, 1))).toEqual(['Added transaction']);
  });

  it.each([
    ['repeats the existing value', 'N:-4877'],
    ['is unreadable', 'X:1'],
  ])('omits a message that %s', async (_name, value) => {
    receiveAmountMessage(addPurchase(), value);

    expect(describeEntries(await listRemoteEntries(local, 1))).toEqual(['Added transaction']);
  });

  it('skips a message whose timestamp has no time', async () => {
    local.database.runStatement(
      `INSERT INTO messages_crdt (timestamp, dataset, "row", "column", value) VALUES ('2999-99-99', 'accounts', 'a', 'name', 'S:A')`,
    );

    expect(describeEntries(await listRemoteEntries(local))).toEqual(['Added account']);
  });
});

describe('findLogDetails', () => {
  it('has the old and the new amount', async () => {
    const id = addPurchase();

    editRemotely((budget) => editTransaction(budget, id, { amount: -14800 }));

    expect((await getLatestDetails()).fieldChanges).toEqual([
      { label: { type: 'amount' }, previousValue: -4877, value: -14800 },
    ]);
  });

  it('has an old amount that only the snapshot contained', async () => {
    const id = addPurchase();
    resetLogs(local, remote);

    editRemotely((budget) => editTransaction(budget, id, { amount: -14800 }));

    expect((await getLatestDetails()).fieldChanges).toMatchObject([{ previousValue: -4877 }]);
  });

  it('has an unknown old amount when the edit is older than the download and the row is older than the log', async () => {
    const id = addPurchase();
    resetLogs(local, remote);
    editRemotely((budget) => editTransaction(budget, id, { amount: -14800 }));

    local.database.runStatement('DELETE FROM client_base_values');

    expect((await getLatestDetails()).fieldChanges).toMatchObject([{ previousValue: { type: 'unknown' } }]);
  });

  it('has the default as the old value of a row whose creation is logged', async () => {
    const id = addPurchase();
    editRemotely((budget) => editTransaction(budget, id, { notes: 'Lunch' }));

    local.database.runStatement('DELETE FROM client_base_values');

    expect((await getLatestDetails()).fieldChanges).toMatchObject([{ previousValue: { type: 'none' } }]);
  });

  it('names an edited account', async () => {
    editRemotely((budget) => writeRow(budget, 'accounts', accountId, { name: 'Joint' }));

    expect((await getLatestDetails()).subject).toEqual(['Joint']);
  });

  it('has both versions of the rule of an edited schedule', async () => {
    const scheduleId = editRemotely((budget) => insertSchedule(budget, { accountId, amount: -5000 }));
    const { id, conditions } = getStoredRow(remote, 'rules', getStoredRow(remote, 'schedules', scheduleId).rule);

    editRemotely((budget) => writeRow(budget, 'rules', id, { conditions: conditions.replace('-5000', '-6000') }));

    const { previous, current } = (await getLatestDetails()).ruleVersions;
    const amounts = [previous, current].map((rule) => rule.conditions.find(({ field }) => field === 'amount').value);
    expect(amounts).toEqual([-5000, -6000]);
  });
});

describe('the scope deleted', () => {
  it('has the deletions of every device', async () => {
    const ids = [addPurchase(), addPurchase()];

    editRemotely((budget) => removeTransaction(budget, ids[0]));
    removeTransaction(local, ids[1]);

    expect((await listScope({ type: 'deleted' })).map(({ rowId }) => rowId)).toEqual(ids.toReversed());
  });

  it('omits a restored row', async () => {
    const id = addPurchase();
    editRemotely((budget) => removeTransaction(budget, id));

    writeRow(local, 'transactions', id, { tombstone: 0 });

    expect(await listScope({ type: 'deleted' })).toEqual([]);
  });

  it('omits the lines of a removed split', async () => {
    const { id } = editRemotely((budget) => insertSplit(budget, { accountId }));

    editRemotely((budget) => editTransaction(budget, id, { children: [] }));

    expect(await listScope({ type: 'deleted' })).toEqual([]);
  });
});

describe('the history of one item', () => {
  it('has the device of each change to a transaction', async () => {
    const transactionId = addPurchase();

    editTransaction(local, transactionId, { isCleared: true, isReconciled: true });

    expect(await listScope({ type: 'transaction', transactionId })).toMatchObject([
      { action: 'edited', nodeId: getLocalNodeId(local.database) },
      { action: 'added', nodeId: getLocalNodeId(remote.database) },
    ]);
  });

  it('has the other category of a move', async () => {
    const [categoryId, otherId] = ['Dining', 'Fuel'].map((name) =>
      editRemotely((budget) => insertCategory(budget, { name })),
    );
    editRemotely((budget) => {
      setBudgetRow(budget, { categoryId, amount: 2000 });
      setBudgetRow(budget, { categoryId: otherId, amount: -2000 });
    });

    const [entry] = await listScope({ type: 'budgetedAmount', categoryId, month: TEST_MONTH });

    expect(findLogDetails(local.database, entry.timestamp).fieldChanges).toMatchObject([
      { label: { categoryName: 'Dining' }, previousValue: 0, value: 2000 },
      { label: { categoryName: 'Fuel' }, previousValue: 0, value: -2000 },
    ]);
  });
});

describe('listEntriesOfAllDevices', () => {
  it('orders the changes of both devices by time', async () => {
    insertAccount(local, { name: 'Savings' });
    addPurchase();

    expect(await listEntriesOfAllDevices(local.database, undefined, 10)).toMatchObject([
      { table: 'transactions' },
      { description: { text: 'Test change' } },
      { table: 'accounts' },
    ]);
  });
});

describe('recordUnseenChanges', () => {
  const readText = () => describeUnseenChanges(local.database, t, local.settings.getValue(UNSEEN_CHANGES));

  async function recordSync(receiveChanges) {
    const lastMessageId = getLastMessageId(local.database);
    const result = receiveChanges();
    await recordUnseenChanges(local, lastMessageId);
    return result;
  }

  it('adds up the changes and devices of several syncs', async () => {
    const id = await recordSync(addPurchase);

    await recordSync(() => receiveAmountMessage(id, 'N:-100'));

    expect(readText()).toBe('2 changes from 2 devices');
  });

  it('names a single device', async () => {
    runCommand(local, (change) => setDeviceName(change, getLocalNodeId(remote.database), 'Laptop'));

    await recordSync(addPurchase);

    expect(readText()).toBe('1 change from Laptop');
  });

  it('records nothing for bookkeeping', async () => {
    await recordSync(() => editRemotely((budget) => writeRow(budget, 'accounts', accountId, { last_sync: '1' })));

    expect(readText()).toBeNull();
  });
});
