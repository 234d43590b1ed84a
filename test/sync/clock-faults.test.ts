import { startSyncServer } from '../../dev/server/start-sync-server';
import { countUnsentChanges } from '../../src/core/storage/changes/outbox';
import { getSyncState } from '../../src/core/storage/changes/sync-state';
import { EPOCH_TIMESTAMP, getFutureBoundary, getLowerBoundTimestamp } from '../../src/core/storage/crdt/timestamp';
import { exchangeMessages } from '../../src/core/sync/exchange/exchange-messages';
import { openSyncClient } from '../support/open-sync-client';
import { FAULTS, startFaultProxy, SYNC_PATH } from '../support/start-fault-proxy';
import { getStoredRow, listMessages, runCommand } from '../support/test-budget';
import { createTestDirectory } from '../support/test-paths';
import { setUpTestServer, uploadBudget } from '../support/test-server';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 86_400_000;

const currentServer = setUpTestServer();

// Servers before 26.12 store future-dated messages. This one does too, because only its drift check reads Date.now.
let oldServer;
beforeAll(async () => {
  const script = `const { now } = Date; Date.now = () => now() + ${2 * YEAR_MS}`;
  const env = { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}` };
  oldServer = await startSyncServer({ dataDirectory: createTestDirectory(), env });
});
afterAll(() => oldServer.stop());

const writeNote = ({ budget }, id, note) => runCommand(budget, (change) => change.updateRow('notes', id, { note }));
const readNote = ({ budget }, id) => getStoredRow(budget, 'notes', id)?.note;

async function openClient(server, clockOffsetMs = 0) {
  const remoteBudget = await uploadBudget(server);
  const proxy = await startFaultProxy(server);
  return { client: Object.assign(await openSyncClient(proxy, remoteBudget), { clockOffsetMs }), proxy, remoteBudget };
}

async function openTwoClients(server, clockOffsetMs = 0) {
  const { client, proxy, remoteBudget } = await openClient(server, clockOffsetMs);
  const otherClient = await openSyncClient(server, remoteBudget);
  const uploadNote = (timestamp, row, note) =>
    exchangeMessages({ budget: otherClient.budget, connection: server.connection, key: null }, EPOCH_TIMESTAMP, [
      { timestamp, dataset: 'notes', row, column: 'note', value: `S:${note}` },
    ]);
  return { client, otherClient, proxy, uploadNote };
}

describe.each([
  ['10 minutes', 10 * MINUTE_MS],
  ['a year', YEAR_MS],
])('a device clock that is %s ahead', (_title, clockOffsetMs) => {
  it('keeps the edit queued and fails with clockDrift', async () => {
    const { client } = await openClient(currentServer, clockOffsetMs);
    writeNote(client, 'a', 'Early');

    expect(await client.runSync()).toBe('clockDrift');
    expect(countUnsentChanges(client.budget.database)).toBe(1);
  });

  it('sends nothing to a server that would store it', async () => {
    const { client, otherClient } = await openTwoClients(oldServer, clockOffsetMs);
    writeNote(client, 'a', 'Early');

    await client.runSync();
    await otherClient.runSync();

    expect(listMessages(otherClient.budget)).toEqual([]);
  });

  it('delivers the edits in their order once the clock is corrected', async () => {
    const { client, otherClient } = await openTwoClients(currentServer, clockOffsetMs);
    writeNote(client, 'a', 'Before the correction');
    writeNote(client, 'b', 'Before the correction');
    client.clockOffsetMs = 0;
    writeNote(client, 'b', 'After the correction');

    await client.runSync();
    await otherClient.runSync();

    expect(readNote(otherClient, 'a')).toBe('Before the correction');
    expect(readNote(otherClient, 'b')).toBe('After the correction');
  });
});

describe('a device clock that is ahead', () => {
  it('still receives a late message while its own edit is unsent', async () => {
    const { client, uploadNote } = await openTwoClients(currentServer);
    writeNote(client, 'a', 'Sent');
    await client.runSync();
    client.clockOffsetMs = 10 * MINUTE_MS;
    writeNote(client, 'a', 'Held');
    await uploadNote(getLowerBoundTimestamp(Date.now() - 60 * MINUTE_MS), 'b', 'Late');

    await client.runSync();

    expect(readNote(client, 'b')).toBe('Late');
  });

  it('is reported by the server when the Date header is unreadable', async () => {
    const { client, proxy } = await openClient(currentServer, 10 * MINUTE_MS);
    proxy.injectFault(SYNC_PATH, FAULTS.removeDateHeader);
    await client.runSync();
    writeNote(client, 'a', 'Early');

    expect(await client.runSync()).toBe('clockDrift');
  });

  it('still receives when the server rejects its edit and the Date header is unreadable', async () => {
    const { client, proxy, uploadNote } = await openTwoClients(currentServer, 10 * MINUTE_MS);
    proxy.injectFault(SYNC_PATH, FAULTS.removeDateHeader);
    await client.runSync();
    writeNote(client, 'a', 'Early');
    await uploadNote(getLowerBoundTimestamp(Date.now()), 'b', 'Other device');

    await client.runSync();

    expect(readNote(client, 'b')).toBe('Other device');
  });

  it('recovers once the clock is corrected, when the stored server time was ahead too', async () => {
    const { client } = await openClient(currentServer, 10 * MINUTE_MS);
    client.budget.database.runStatement('UPDATE client_sync_state SET server_time = server_time + ?', [YEAR_MS]);
    writeNote(client, 'a', 'Early');
    await client.runSync();
    client.clockOffsetMs = 0;

    expect(await client.runSync()).toBeNull();
    expect(countUnsentChanges(client.budget.database)).toBe(0);
  });

  it('recovers without the Date header once the clock is corrected', async () => {
    const { client, proxy } = await openClient(currentServer, 10 * MINUTE_MS);
    proxy.injectFault(SYNC_PATH, FAULTS.removeDateHeader);
    writeNote(client, 'a', 'Early');
    await client.runSync();
    client.clockOffsetMs = 0;

    expect(await client.runSync()).toBeNull();
    expect(countUnsentChanges(client.budget.database)).toBe(0);
  });
});

describe('a device clock that is 10 minutes behind', () => {
  it('replaces a value that it has just received', async () => {
    const { client, otherClient } = await openTwoClients(currentServer, -10 * MINUTE_MS);
    writeNote(otherClient, 'a', 'First');
    await otherClient.runSync();
    await client.runSync();

    writeNote(client, 'a', 'Second');
    await client.runSync();
    await otherClient.runSync();

    expect(readNote(otherClient, 'a')).toBe('Second');
  });

  it('measures its offset', async () => {
    const { client } = await openClient(currentServer, -10 * MINUTE_MS);

    await client.runSync();

    expect(Math.round(getSyncState(client.budget.database).clockOffsetMs / MINUTE_MS)).toBe(-10);
  });
});

describe('a correct device clock', () => {
  it('sends an edit made long after the previous sync', async () => {
    const { client } = await openClient(currentServer);
    client.budget.database.runStatement('UPDATE client_sync_state SET server_time = server_time - ?', [YEAR_MS]);
    writeNote(client, 'a', 'Back online');

    expect(await client.runSync()).toBeNull();
    expect(countUnsentChanges(client.budget.database)).toBe(0);
  });
});

describe('a future-dated message of another device', () => {
  async function receiveFutureNote() {
    const clients = await openTwoClients(oldServer);
    await clients.uploadNote(getLowerBoundTimestamp(Date.now() + YEAR_MS), 'future', 'Next year');
    await clients.client.runSync();
    return clients;
  }

  it('is applied', async () => {
    const { client } = await receiveFutureNote();

    expect(readNote(client, 'future')).toBe('Next year');
  });

  it('does not move the cursor', async () => {
    const { client } = await receiveFutureNote();

    expect(getSyncState(client.budget.database).cursor).toBe(EPOCH_TIMESTAMP);
  });

  it('does not make later edits future-dated', async () => {
    const { client } = await receiveFutureNote();

    writeNote(client, 'a', 'Today');

    const futureMessages = listMessages(client.budget).filter(
      ({ timestamp }) => timestamp > getFutureBoundary(Date.now()),
    );
    expect(futureMessages).toMatchObject([{ row: 'future' }]);
  });

  it('withholds only the edit of its own cell', async () => {
    const { client, otherClient } = await receiveFutureNote();
    writeNote(client, 'future', 'Corrected');
    writeNote(client, 'a', 'Today');

    await client.runSync();
    await otherClient.runSync();

    expect(readNote(client, 'future')).toBe('Corrected');
    expect(readNote(otherClient, 'future')).toBe('Next year');
    expect(readNote(otherClient, 'a')).toBe('Today');
  });
});

describe('a timestamp that is not in canonical form', () => {
  it('is logged as the server hashes it', async () => {
    const { client, uploadNote } = await openTwoClients(currentServer);
    await uploadNote('2024-05-06T07:08:09Z-a-abc', 'a', 'Unusual');

    expect(await client.runSync()).toBeNull();
    expect(listMessages(client.budget)[0].timestamp).toBe('2024-05-06T07:08:09.000Z-000A-0000000000000abc');
  });
});
