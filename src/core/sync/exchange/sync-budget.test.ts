import { insertPayee } from '../../../../test/support/builders';
import { getStoredRow, listMessages, runCommand } from '../../../../test/support/test-budget';
import { openInClient, setUpTestServer, uploadBudget } from '../../../../test/support/test-server';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { listPayees } from '../../domain/payees/payee-queries';

const SYNCHRONOUS_FULL = 2;

const server = setUpTestServer();

async function openInTwoClients(firstClientServices = {}) {
  const remoteBudget = await uploadBudget(server);
  return [await openInClient(server, remoteBudget, firstClientServices), await openInClient(server, remoteBudget)];
}

describe('syncBudget', () => {
  it('empties the outbox', async () => {
    const { budget, syncNow } = await openInClient(server, await uploadBudget(server));
    insertPayee(budget);

    await syncNow();

    expect(countUnsentChanges(budget.database)).toBe(0);
  });

  it('keeps the revision when it receives nothing', async () => {
    const { budget, syncNow } = await openInClient(server, await uploadBudget(server));
    insertPayee(budget);
    const { revision } = budget.lastCommit.getState();

    await syncNow();

    expect(budget.lastCommit.getState()).toMatchObject({ revision, origin: 'sync' });
  });

  it('advances the revision once when it receives messages', async () => {
    const [sender, receiver] = await openInTwoClients();
    insertPayee(sender.budget);
    await sender.syncNow();
    const { revision } = receiver.budget.lastCommit.getState();

    await receiver.syncNow();

    expect(receiver.budget.lastCommit.getState().revision).toBe(revision + 1);
  });

  it('leaves edits durable after it has applied messages', async () => {
    const [sender, receiver] = await openInTwoClients();
    insertPayee(sender.budget);
    await sender.syncNow();

    await receiver.syncNow();

    expect(receiver.budget.database.selectRow('PRAGMA synchronous')).toEqual({ synchronous: SYNCHRONOUS_FULL });
  });

  it('fetches a message that reached the server behind the cursor', async () => {
    const [lateClient, client] = await openInTwoClients({ clock: { getCurrentTime: () => Date.now() - 86_400_000 } });
    const payeeId = insertPayee(lateClient.budget, { name: 'Late' });
    insertPayee(client.budget);
    await client.syncNow();
    await lateClient.syncNow();

    await client.syncNow();

    expect(getStoredRow(client.budget, 'payees', payeeId).name).toBe('Late');
  });

  it('delivers 1,200 queued messages and an edit made during the sync', async () => {
    const [sender, receiver] = await openInTwoClients();
    runCommand(sender.budget, (change) =>
      change.writeRows(
        'payees',
        Array.from({ length: 1200 }, (_, index) => ({ id: `p${index}`, name: 'Queued' })),
      ),
    );
    const unsubscribe = sender.budget.lastCommit.subscribe(() => {
      unsubscribe();
      insertPayee(sender.budget);
    });

    await sender.syncNow();
    await receiver.syncNow();

    expect(listPayees(receiver.budget.database)).toHaveLength(1201);
  });

  it('does not send a tag that another device has created meanwhile', async () => {
    const [offlineClient, otherClient] = await openInTwoClients();
    runCommand(otherClient.budget, (change) => change.insertRow('tags', { tag: 'trip' }));
    await otherClient.syncNow();
    runCommand(offlineClient.budget, (change) => change.insertRow('tags', { tag: 'trip' }));

    await offlineClient.syncNow();
    await otherClient.syncNow();

    expect(listMessages(otherClient.budget)).toHaveLength(1);
  });

  it('uploads logged messages that the server lacks', async () => {
    const [sender, receiver] = await openInTwoClients();
    insertPayee(sender.budget);
    sender.budget.database.runStatement('DELETE FROM client_outbox');

    await sender.syncNow();
    await receiver.syncNow();

    expect(listMessages(receiver.budget)).toHaveLength(2);
  });

  it('rebuilds a stored trie that does not match the log', async () => {
    const { budget, syncNow } = await openInClient(server, await uploadBudget(server));
    insertPayee(budget);
    budget.database.runStatement('UPDATE client_pending_hashes SET hash = 1');

    await expect(syncNow()).resolves.toBeUndefined();
  });
});
