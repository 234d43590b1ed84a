import { SHOULD_APPROVE_AUTOMATICALLY } from '../../src/core/imports/import-preferences';
import { BANK_SYNC_REPORTS, listBankSyncStates } from '../../src/core/imports/sources/bank/bank-sync-reports';
import { describeSetupRejection } from '../../src/core/imports/sources/bank/describe-last-sync';
import { httpBankSyncClient } from '../../src/core/imports/sources/bank/http-bank-sync-client';
import { linkSimpleFinAccount } from '../../src/core/imports/sources/bank/linked-accounts';
import { setUpSimpleFin } from '../../src/core/imports/sources/bank/set-up-simplefin';
import { getBankSyncServer, syncBanks } from '../../src/core/runtime/background/sync-banks';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { insertAccount } from './builders';
import { EXTERNAL_ID, REQUISITION_ID } from './mock-bank-providers';
import { runCommand } from './test-budget';
import { openInClient, uploadBudget } from './test-server';
import { t } from './test-translator';

/** Opens a budget on the server. With `apiKeyPermissions`, the client signs in with a new API key. */
export async function openBankClient(server, { remoteBudget, apiKeyPermissions } = {}) {
  remoteBudget ??= await uploadBudget(server);
  const token = apiKeyPermissions
    ? await createApiKey(server, remoteBudget, apiKeyPermissions)
    : server.connection.token;
  const client = await openInClient({ ...server, connection: { token } }, remoteBudget, {
    bankSyncClient: httpBankSyncClient,
  });
  const { session } = client.runtime.state.getState();
  const bankServer = await getBankSyncServer(client.runtime, session);
  return {
    ...client,
    remoteBudget,
    session,
    bankServer,
    /** Returns the text of the rejection, or null when the token is accepted. */
    async enterToken(setupToken) {
      const result = await setUpSimpleFin(httpBankSyncClient, bankServer, setupToken);
      return result.isOk ? null : describeSetupRejection(t, result.rejection);
    },
    syncBanks: () => syncBanks(client.runtime, session),
    readStates: () => listBankSyncStates(client.budget.database, client.budget.settings.getValue(BANK_SYNC_REPORTS)),
  };
}

async function createApiKey(server, { fileId }, permissions) {
  const json = { name: 'Phone', fileIds: [fileId], permissions };
  return JSON.parse((await sendServerRequest(server.connection, { path: '/api-keys', json })).body).data.key;
}

export function insertProviderAccount({ budget }, provider, externalId = EXTERNAL_ID) {
  const accountId = insertAccount(budget, { name: `${provider} ${externalId}` });
  runCommand(budget, (change) => {
    linkSimpleFinAccount(
      change,
      { externalId, name: 'Everyday', bankId: REQUISITION_ID, bankName: 'Example Bank' },
      accountId,
    );
    change.updateRow('accounts', accountId, { account_sync_source: provider });
  });
  return accountId;
}

/** Returns a client with one empty account that is linked to `provider`. */
export async function openLinkedClient(server, provider = 'simpleFin', options = {}) {
  const client = await openBankClient(server, options);
  return { ...client, accountId: insertProviderAccount(client, provider) };
}

export function syncAndApprove(client) {
  client.budget.settings.setValue(SHOULD_APPROVE_AUTOMATICALLY, true);
  return client.syncBanks();
}
