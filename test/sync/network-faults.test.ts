import { countUnsentChanges } from '../../src/core/storage/changes/outbox';
import { insertPayee } from '../support/builders';
import { insertNotes, openSyncClient } from '../support/open-sync-client';
import { registerCleanup } from '../support/register-cleanup';
import {
  createBodyLimitFault,
  createUploadFault,
  FAULTS,
  startFaultProxy,
  SYNC_PATH,
} from '../support/start-fault-proxy';
import { listMessages } from '../support/test-budget';
import { openInClient, setUpTestServer, uploadBudget } from '../support/test-server';

const server = setUpTestServer();

async function openBehindProxy() {
  const remoteBudget = await uploadBudget(server);
  const proxy = await startFaultProxy(server);
  const listServerMessages = async () => listMessages((await openSyncClient(server, remoteBudget)).budget);
  return { ...(await openSyncClient(proxy, remoteBudget)), proxy, listServerMessages };
}

describe.each([
  ['cutBeforeServer', 'serverUnreachable'],
  ['cutAfterServer', 'serverUnreachable'],
  ['cutMidResponse', 'serverUnreachable'],
  ['shortenBody', 'unexpectedResponse'],
  ['answerWithHtml', 'unexpectedResponse'],
  ['answerWithEmptyBody', 'unexpectedResponse'],
  ['answerWithBadGateway', 'serverError'],
  ['denyAccess', 'accessDenied'],
])('a sync with the fault %s', (faultName, expectedCode) => {
  let client;
  let failure;

  beforeAll(async () => {
    client = await openBehindProxy();
    insertPayee(client.budget);
    client.proxy.injectFault(SYNC_PATH, createUploadFault(FAULTS[faultName]));
    failure = { code: await client.runSync(), unsentChangeCount: countUnsentChanges(client.budget.database) };
    client.proxy.clearFault();
    await client.runSync();
  });

  it(`fails with ${expectedCode} and keeps the change queued`, () => {
    expect(failure).toEqual({ code: expectedCode, unsentChangeCount: 1 });
  });

  it('is followed by a sync that delivers the change once', async () => {
    expect(await client.listServerMessages()).toEqual(listMessages(client.budget));
  });
});

describe('a closed keep-alive socket', () => {
  it('does not fail the sync', async () => {
    const { proxy, runSync } = await openBehindProxy();
    proxy.injectFault(SYNC_PATH, FAULTS.cutBeforeServer, 1);

    expect(await runSync()).toBeNull();
  });

  it('is retried only once', async () => {
    const { proxy, runSync } = await openBehindProxy();
    proxy.injectFault(SYNC_PATH, FAULTS.cutBeforeServer, 2);

    expect(await runSync()).toBe('serverUnreachable');
  });
});

describe('a server that never answers', () => {
  it('fails the sync after 30 s', async () => {
    const { proxy, runSync } = await openBehindProxy();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    registerCleanup(() => jest.useRealTimers());
    proxy.injectFault(SYNC_PATH, () => jest.advanceTimersByTime(30_000));

    expect(await runSync()).toBe('requestTimeout');
  });

  it('does not delay a save', async () => {
    const proxy = await startFaultProxy(server);
    const { budget } = await openInClient(proxy, await uploadBudget(server));
    await new Promise((resolve) => proxy.injectFault(SYNC_PATH, resolve));

    insertPayee(budget);

    expect(countUnsentChanges(budget.database)).toBe(1);
  });
});

describe('an encrypted budget', () => {
  async function openEncryptedBehindProxy() {
    const proxy = await startFaultProxy(server);
    const remoteBudget = await uploadBudget(server, { keyPassword: 'secret' });
    return { ...(await openInClient(proxy, remoteBudget, { keyPassword: 'secret' })), proxy };
  }

  it('confirms an upload whose first response was lost, without a duplicate', async () => {
    const { budget, proxy, syncNow } = await openEncryptedBehindProxy();
    insertPayee(budget);
    proxy.injectFault(SYNC_PATH, createUploadFault(FAULTS.cutAfterServer, 1));

    await syncNow();

    expect(countUnsentChanges(budget.database)).toBe(0);
    expect(listMessages(budget).length).toBe(2);
  });

  it('sends no plaintext', async () => {
    const { budget, proxy, syncNow } = await openEncryptedBehindProxy();
    insertPayee(budget, { name: 'Pharmacy' });
    const fault = jest.fn(FAULTS.cutBeforeServer);
    proxy.injectFault(SYNC_PATH, createUploadFault(fault, 1));

    await syncNow();

    const bodyText = fault.mock.calls[0][0].body.toString('latin1');
    expect(bodyText).toContain(listMessages(budget)[0].timestamp);
    expect(bodyText).not.toMatch(/Pharmacy|payees/);
  });
});

describe('a large outbox', () => {
  it('delivers 22 MB, which is above the limit for one request', async () => {
    const { budget, runSync } = await openBehindProxy();
    insertNotes(budget, 74, '€'.repeat(100_000));

    expect(await runSync()).toBeNull();
    expect(countUnsentChanges(budget.database)).toBe(0);
  });

  it('halves the batch until a proxy accepts it', async () => {
    const { budget, proxy, runSync, listServerMessages } = await openBehindProxy();
    insertNotes(budget, 300);
    proxy.injectFault(SYNC_PATH, createBodyLimitFault(10_000));

    await runSync();

    expect(await listServerMessages()).toHaveLength(300);
  });

  it('fails with requestTooLarge when a proxy rejects a single message', async () => {
    const { budget, proxy, runSync } = await openBehindProxy();
    insertNotes(budget, 4, 'x'.repeat(20_000));
    proxy.injectFault(SYNC_PATH, createBodyLimitFault(10_000));

    expect(await runSync()).toBe('requestTooLarge');
  });
});
