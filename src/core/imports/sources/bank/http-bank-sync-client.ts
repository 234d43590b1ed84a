import { type } from 'arktype';
import { AppError, toAppError, type ErrorCode } from '../../../foundation/errors/app-error';
import { isApiKey } from '../../../server/is-api-key';
import { fetchJson, sendServerRequest } from '../../../server/send-server-request';
import { parseDecimalAmount } from '../../parse-decimal-amount';
import type {
  BankDownload,
  BankDownloadRequest,
  BankFailure,
  BankProvider,
  BankSyncClient,
  BankSyncServer,
} from './bank-sync-client';
import { normalizeGoCardlessDownload, parseBankDownload, parseBankFailure } from './parse-bank-response';

/** The server sends nothing until the provider has answered. Actual waits as long for a SimpleFIN batch. */
const PROVIDER_TIMEOUT_MS = 300_000;

/** The errors of a route that concern only its provider. Any other error would repeat for every provider. */
const STATUSES_BY_ERROR_CODE: Partial<Record<ErrorCode, BankFailure['status']>> = {
  accessDenied: 'access-denied',
  requestTimeout: 'timed-out',
  serverError: 'failed',
  unexpectedResponse: 'failed',
};

const responseSchema = type({ data: 'Record<string, unknown>' });

const accountListSchema = type({
  id: 'string',
  name: 'string',
  currency: 'string',
  balance: 'string | number',
  org: { 'id?': 'string | null', 'domain?': 'string | null', 'name?': 'string | null' },
}).array();

const batchErrorsSchema = type('Record<string, unknown[]>');

const removedRequisitionSchema = type({ summary: '"Requisition deleted"' }).or({ error_details: { status: '404' } });

type ResponseData = Record<string, unknown>;
type DownloadResult = BankDownload | BankFailure;

/** Talks only to the user's server, which stores the provider credentials. */
export const httpBankSyncClient: BankSyncClient = {
  async getSimpleFinConnection(server) {
    const { configured, source } = await postJson(server, '/simplefin/status');
    if (configured !== true) {
      return 'none';
    }
    return source === 'global' ? 'shared' : 'own';
  },

  async saveSimpleFinToken(server, setupToken) {
    const headers = await getSecretHeaders(server);
    // The server claims a token only while it has no access key.
    for (const json of [
      { name: 'simplefin_accessKey', value: null },
      { name: 'simplefin_token', value: setupToken },
    ]) {
      await sendServerRequest(server.connection, { path: '/secret', json, headers });
    }
  },

  async isSimpleFinTokenClaimed(server) {
    const headers = await getSecretHeaders(server);
    try {
      await sendServerRequest(server.connection, { path: '/secret/simplefin_accessKey', headers });
      return true;
    } catch (error) {
      // The status is 404 for a secret that is not set.
      if (toAppError(error).code === 'unexpectedResponse') {
        return false;
      }
      throw error;
    }
  },

  async listSimpleFinAccounts(server) {
    const data = await postJson(server, '/simplefin/accounts', {}, PROVIDER_TIMEOUT_MS);
    if (!accountListSchema.allows(data.accounts)) {
      return parseBankFailure(data);
    }
    const accounts = data.accounts.map(({ id, name, currency, balance, org }) => ({
      externalId: id,
      name,
      bankId: org.domain ?? org.id ?? null,
      bankName: org.name ?? null,
      currencyCode: currency,
      balance: parseDecimalAmount(balance),
    }));
    return { status: 'ok', accounts };
  },

  async downloadTransactions(server, provider, requests) {
    const results = await downloadAccounts(server, provider, requests).catch((error: unknown) => {
      const status = STATUSES_BY_ERROR_CODE[toAppError(error).code];
      if (status === undefined) {
        throw error;
      }
      return requests.map(() => ({ status }));
    });
    const mayLackCredentials = results.every(({ status }) => status === 'reauth-required' || status === 'failed');
    const failure = mayLackCredentials ? await findCredentialFailure(server, provider) : null;
    return results.map((result) => failure ?? result);
  },

  async removeRequisition(server, requisitionId) {
    const data = await postJson(server, '/gocardless/remove-account', { requisitionId }, PROVIDER_TIMEOUT_MS);
    if (!removedRequisitionSchema.allows(data)) {
      throw new AppError('serverError', '/gocardless/remove-account did not delete the requisition');
    }
  },
};

/** Selects the budget's own secrets. A server that reports no `source` has one token for all budgets. */
async function getSecretHeaders(server: BankSyncServer): Promise<Record<string, string>> {
  return 'source' in (await postJson(server, '/simplefin/status')) ? { 'X-Actual-File-Id': server.fileId } : {};
}

async function downloadAccounts(
  server: BankSyncServer,
  provider: BankProvider,
  requests: BankDownloadRequest[],
): Promise<DownloadResult[]> {
  if (provider !== 'simpleFin') {
    return Promise.all(requests.map((request) => downloadAccount(server, provider, request)));
  }
  const json = {
    accountId: requests.map((request) => request.externalId),
    startDate: requests.map((request) => request.startDate),
  };
  const batch = await postJson(server, '/simplefin/transactions', json, PROVIDER_TIMEOUT_MS);
  const errors = batchErrorsSchema.allows(batch.errors) ? batch.errors : {};
  // An account with an error can also have data. An error of the whole batch replaces every result.
  return requests.map(({ externalId }) => parseBankDownload(errors[externalId]?.[0] ?? batch[externalId] ?? batch));
}

async function downloadAccount(
  server: BankSyncServer,
  provider: BankProvider,
  { externalId, startDate, bankId, bankName, shouldImportPending, isFirstSync }: BankDownloadRequest,
): Promise<DownloadResult> {
  async function requestDownload(fields: object): Promise<DownloadResult> {
    const json = { accountId: externalId, startDate, ...fields };
    return parseBankDownload(
      await postJson(server, `/${provider.toLowerCase()}/transactions`, json, PROVIDER_TIMEOUT_MS),
    );
  }

  if (provider !== 'goCardless') {
    return requestDownload(
      provider === 'enableBanking' ? { aspspName: bankName, importPending: shouldImportPending } : {},
    );
  }
  // GoCardless limits the requests for balances and for transactions separately, so the balance costs no sync.
  let result = await requestDownload({ requisitionId: bankId, includeBalance: true });
  // The route fails as a whole when the bank rejects the balance request, which only a first sync requires.
  if (result.status === 'failed' && !isFirstSync) {
    result = await requestDownload({ requisitionId: bankId, includeBalance: false });
  }
  return result.status === 'ok' ? normalizeGoCardlessDownload(result, startDate) : result;
}

/**
 * Returns a failure when the server has no credentials of `provider` for this sign-in, which the download routes report
 * as an expired token or without a code. The server hides its shared credentials from an API key by default.
 */
async function findCredentialFailure(server: BankSyncServer, provider: BankProvider): Promise<BankFailure | null> {
  const data = await postJson(server, `/${provider.toLowerCase()}/status`).catch(() => null);
  if (isApiKey(server.connection.token)) {
    return data?.configured === true ? null : { status: 'access-denied' };
  }
  return data?.configured === false ? { status: 'not-configured' } : null;
}

async function postJson(
  { connection, fileId, signal }: BankSyncServer,
  path: string,
  json: object = {},
  idleTimeoutMs?: number,
): Promise<ResponseData> {
  const request = { path, json, idleTimeoutMs, signal, headers: { 'X-Actual-File-Id': fileId } };
  return (await fetchJson(connection, request, responseSchema)).data;
}
