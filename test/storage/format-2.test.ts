import { loadCredentials } from '../../src/core/runtime/auth/stored-credentials';
import { listHistoryEntries } from '../../src/core/domain/history/list-history-entries';
import { undoHistoryEntry } from '../../src/core/sync/undo/undo-history-entry';
import { confirmPossibleMatch } from '../../src/core/imports/reviews/answer-question';
import { answerQuestion, readPayments, readPendingImports } from '../support/import-builders';
import { listClientSchema, startSampleClient } from './start-sample-client';

/**
 * format-2.zip is the sample of format 1 plus a second address and a bank download: a question about its outflow of
 * 18.50, and 30 imports that Approve All saved in two chunks.
 * Never regenerate the file, because phones hold data in this format.
 */
const startClient = () => startSampleClient('format-2.zip');

describe('a client with storage format 2', () => {
  it('can answer its question', async () => {
    const client = await startClient();

    answerQuestion(client, confirmPossibleMatch);

    expect(readPayments(client).filter(({ amount }) => amount === -1850)).toMatchObject([{ importedId: 'Q1' }]);
  });

  it('has both addresses of its server', async () => {
    const { runtime } = await startClient();

    expect(await loadCredentials(runtime.services.secureStore)).toMatchObject({
      serverId: runtime.state.getState().session.localBudget.origin.serverId,
      endpoints: [{ serverUrl: 'https://budget.example.com' }, { clientCertificate: { subject: 'Phone' } }],
    });
  });

  it('can undo its batch', async () => {
    const client = await startClient();

    await undoHistoryEntry(client.budget, listHistoryEntries(client.budget.database, 1)[0].id);

    expect(readPendingImports(client).filter(({ record }) => record.source === 'bank')).toHaveLength(30);
  });

  it('has the same schema as a client that started with format 1', async () => {
    const [client, olderClient] = [await startClient(), await startSampleClient('format-1.zip')];

    expect(listClientSchema(client.budget)).toEqual(listClientSchema(olderClient.budget));
  });
});
