import { type } from 'arktype';
import { toAppError } from '../../../errors/app-error';
import { fetchJson, sendServerRequest } from '../../../server/send-server-request';
import type {
  BankDownload,
  BankDownloadRequest,
  BankFailure,
  BankSyncClient,
  BankSyncServer,
} from './bank-sync-client';
import { parseBankDownload, parseBankFailure } from './parse-bank-response';
import { parseDecimalAmount } from '../../parse-decimal-amount';

/** The server sends nothing until the provider has answered. Actual waits as long for a SimpleFIN batch. */
const PROVIDER_TIMEOUT_MS = 300_000;

const responseSchema = type({ data: 'Record<string, unknown>' });

const accountListSchema = type({
  id: 'string',
  name: 'string',
  currency: 'string',
  balance: 'string | number',
  org: { 'id?': 'string | null', 'domain?': 'string | null', 'name?': 'string | null' },
}).array();

const batchErrorsSchema = type('Record<string, unknown[]>');

/** Talks only to the user's server, which holds the provider credentials. */
export const httpBankSyncClient: BankSyncClient = {
  async isSimpleFinConfigured(server) {
    return (await postJson(server, '/simplefin/status', {})).configured === true;
  },

  async saveSimpleFinToken(server, setupToken) {
    // A server that reports no `source` has only one token for all budgets.
    const isPerBudget = 'source' in (await postJson(server, '/simplefin/status', {}));
    const headers = isPerBudget ? { 'X-Actual-File-Id': server.fileId } : undefined;
    // The server claims a token only while it has no access key.
    for (const json of [
      { name: 'simplefin_token', value: setupToken },
      { name: 'simplefin_accessKey', value: null },
    ]) {
      await sendServerRequest(server.connection, { path: '/secret', json, headers });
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

  async downloadTransactions(server, requests) {
    // SimpleFIN allows few requests a day, so its accounts share one.
    const simpleFinRequests = requests.filter((request) => request.provider === 'simpleFin');
    const batch = simpleFinRequests.length === 0 ? {} : await downloadSimpleFinBatch(server, simpleFinRequests);
    const results: (BankDownload | BankFailure)[] = [];
    for (const request of requests) {
      const isInBatch = simpleFinRequests.includes(request);
      results.push(
        parseBankDownload(isInBatch ? getBatchEntry(batch, request) : await downloadAccount(server, request)),
      );
    }
    return results;
  },
};

type ResponseData = Record<string, unknown>;

function downloadSimpleFinBatch(server: BankSyncServer, requests: BankDownloadRequest[]): Promise<ResponseData> {
  return postDownloadRequest(server, '/simplefin/transactions', {
    accountId: requests.map((request) => request.externalId),
    startDate: requests.map((request) => request.startDate),
  });
}

/** An account with an error can also have data. An error of the whole batch replaces every entry. */
function getBatchEntry(batch: ResponseData, { externalId }: BankDownloadRequest): unknown {
  const errors = batchErrorsSchema.allows(batch.errors) ? batch.errors : {};
  return errors[externalId]?.[0] ?? batch[externalId] ?? batch;
}

function downloadAccount(server: BankSyncServer, request: BankDownloadRequest): Promise<ResponseData> {
  const { provider, externalId, startDate } = request;
  return postDownloadRequest(server, `/${provider.toLowerCase()}/transactions`, {
    accountId: externalId,
    startDate,
    ...(provider === 'goCardless' && { requisitionId: request.bankId, includeBalance: request.isFirstSync }),
    ...(provider === 'enableBanking' && { aspspName: request.bankName, importPending: request.shouldImportPending }),
  });
}

/** A route that times out or fails is reported like a provider's error, so that other providers' accounts continue. */
async function postDownloadRequest(server: BankSyncServer, path: string, json: object): Promise<ResponseData> {
  try {
    return await postJson(server, path, json, PROVIDER_TIMEOUT_MS);
  } catch (error) {
    const { code } = toAppError(error);
    if (code === 'requestTimeout' || code === 'serverError' || code === 'unexpectedResponse') {
      return { error_code: code === 'requestTimeout' ? 'TIMED_OUT' : 'INTERNAL_ERROR' };
    }
    throw error;
  }
}

async function postJson(
  { connection, fileId }: BankSyncServer,
  path: string,
  json: object,
  idleTimeoutMs?: number,
): Promise<ResponseData> {
  const request = { path, json, idleTimeoutMs, headers: { 'X-Actual-File-Id': fileId } };
  return (await fetchJson(connection, request, responseSchema)).data;
}
