import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, STATUS_CODES } from 'node:http';
import { LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { startSyncServer } from '../../dev/server/start-sync-server';
import { addCalendarDays, toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { registerCleanup } from './register-cleanup';
import { createTestDirectory } from './test-paths';

export const EXTERNAL_ID = 'ACT-1';
export const REQUISITION_ID = 'REQ-1';

export const getPastDate = (dayCount) => addCalendarDays(toCalendarDate(Date.now()), -dayCount);

export const SETTLEMENT = { id: 'TRN-7731', date: getPastDate(2), amount: '-48.00', payee: 'Fuel Stop' };
export const PENDING_CHARGE = { ...SETTLEMENT, date: getPastDate(3), amount: '-40.00', isPending: true };
export const OTHER_PURCHASE = { id: 'TRN-1', date: getPastDate(4), amount: '-5.00', payee: 'Kiosk' };

/** An unsigned JSON Web Token that expires in 2100. */
const ACCESS_TOKEN = `${[{ alg: 'none' }, { exp: 4_102_444_800 }]
  .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
  .join('.')}.`;

const toSeconds = (date) => Date.parse(date) / 1000;
const toTimestamp = (date) => new Date(date).toISOString();
const listPayments = ({ payments }, isPending) =>
  payments.filter((payment) => Boolean(payment.isPending) === isPending);

// Each function returns one provider's responses for `bank`, by method and path.

function getSimpleFinResponses(bank) {
  const transactions = bank.payments.map(({ id, date, amount, payee, isPending }) => ({
    id,
    amount,
    payee,
    description: payee.toUpperCase(),
    ...(isPending ? { pending: true, posted: 0, transacted_at: toSeconds(date) } : { posted: toSeconds(date) }),
  }));
  const account = {
    id: EXTERNAL_ID,
    name: 'Everyday',
    org: { name: 'Example Bank', domain: 'bank.example' },
    currency: 'USD',
    balance: bank.balance,
    'balance-date': Math.floor(Date.now() / 1000),
    transactions,
  };
  return { 'GET /simplefin/accounts': { errors: bank.simpleFinErrors, accounts: [account] } };
}

/** Ignores `date_from`, as some banks do. */
function getGoCardlessResponses(bank) {
  const toRecord = ({ id, date, amount, payee }) => ({
    transactionId: id,
    bookingDate: date,
    creditorName: payee,
    transactionAmount: { amount, currency: 'EUR' },
  });
  return {
    'POST /api/v2/token/new/': { access: ACCESS_TOKEN },
    [`GET /api/v2/requisitions/${REQUISITION_ID}/`]: bank.hasRequisition && {
      status: 'LN',
      institution_id: 'EXAMPLE_BANK',
      accounts: [EXTERNAL_ID],
    },
    [`DELETE /api/v2/requisitions/${REQUISITION_ID}/`]() {
      bank.hasRequisition = false;
      return { summary: 'Requisition deleted' };
    },
    [`GET /api/v2/accounts/${EXTERNAL_ID}/balances/`]: bank.balance && {
      balances: [{ balanceType: 'closingBooked', balanceAmount: { amount: bank.balance, currency: 'EUR' } }],
    },
    [`GET /api/v2/accounts/${EXTERNAL_ID}/transactions/`]: {
      transactions: {
        booked: listPayments(bank, false).map(toRecord),
        pending: listPayments(bank, true).map(toRecord),
      },
    },
  };
}

function getEnableBankingResponses(bank, query) {
  const payments = query.get('transaction_status') === 'BOOK' ? listPayments(bank, false) : bank.payments;
  const transactions = payments.map(({ id, date, amount, payee, isPending }) => ({
    entry_reference: id,
    booking_date: date,
    creditor: { name: payee },
    credit_debit_indicator: amount < 0 ? 'DBIT' : 'CRDT',
    transaction_amount: { amount: Math.abs(amount).toFixed(2), currency: 'EUR' },
    status: isPending ? 'PDNG' : 'BOOK',
  }));
  return {
    [`GET /accounts/${EXTERNAL_ID}/balances`]: {
      balances: [{ balance_type: 'CLBD', balance_amount: { amount: bank.balance, currency: 'EUR' } }],
    },
    [`GET /accounts/${EXTERNAL_ID}/transactions`]: { transactions },
  };
}

function getPluggyResponses(bank) {
  const results = bank.payments.map(({ id, date, amount, payee, isPending }) => ({
    id,
    date: toTimestamp(date),
    amount: Number(amount),
    currencyCode: 'BRL',
    description: payee.toUpperCase(),
    merchant: { name: payee },
    status: isPending ? 'PENDING' : 'POSTED',
  }));
  return {
    'POST /auth': { apiKey: ACCESS_TOKEN },
    [`GET /accounts/${EXTERNAL_ID}`]: {
      itemId: 'ITEM-1',
      type: 'BANK',
      balance: Number(bank.balance),
      updatedAt: toTimestamp(Date.now()),
    },
    'GET /v2/transactions': { results, next: null },
  };
}

function getAkahuResponses(bank) {
  const toRecord = ({ id, date, amount, payee, isPending }) => ({
    _id: isPending ? undefined : id,
    date: toTimestamp(date),
    amount: Number(amount),
    description: payee,
  });
  const path = `GET /v1/accounts/${EXTERNAL_ID}`;
  return {
    [path]: { success: true, item: { balance: { current: Number(bank.balance), currency: 'NZD' } } },
    [`${path}/transactions`]: { success: true, items: listPayments(bank, false).map(toRecord), cursor: { next: null } },
    [`${path}/transactions/pending`]: { success: true, items: listPayments(bank, true).map(toRecord) },
  };
}

const RESPONSES_BY_HOST = {
  'bankaccountdata.gocardless.com': getGoCardlessResponses,
  'api.enablebanking.com': getEnableBankingResponses,
  'api.pluggy.ai': getPluggyResponses,
  'api.akahu.io': getAkahuResponses,
  [LOOPBACK_ADDRESS]: getSimpleFinResponses,
};

function handleRequest(bank, request, response) {
  const { hostname, pathname, searchParams } = new URL(`http://${request.headers.host}${request.url}`);
  bank.requestCount += 1;
  if (pathname === '/claim') {
    response
      .writeHead(bank.claimStatus)
      .end(bank.claimStatus === 200 ? bank.accessKey : STATUS_CODES[bank.claimStatus]);
    bank.claimStatus = 403;
    return;
  }
  const body = RESPONSES_BY_HOST[hostname](bank, searchParams)[`${request.method} ${pathname}`];
  // A POST fetches a token, which the server caches. Failing it would make a result depend on the order of the tests.
  const status = (request.method === 'POST' ? null : bank.failureStatus) ?? (body ? 200 : 404);
  const message = bank.failureMessage ?? STATUS_CODES[status];
  response.writeHead(status, { 'Content-Type': 'application/json', 'Retry-After': '0' });
  if (status === 200) {
    response.end(JSON.stringify(typeof body === 'function' ? body() : body));
  } else {
    response.end(hostname === LOOPBACK_ADDRESS ? message : JSON.stringify({ message }));
  }
}

/**
 * Starts a real sync server for the enclosing file, whose five providers are mocks on loopback. All of them report the
 * one account in `bank`. `bank` is reset before each test. The server allows 500 requests a minute, or about 40 tests.
 */
export function setUpBankProviders() {
  const server = {};
  const bank = {};
  const mockServer = createServer((request, response) => handleRequest(bank, request, response));
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const secrets = {
    gocardless_secretId: 'id',
    gocardless_secretKey: 'key',
    enablebanking_applicationId: 'id',
    enablebanking_secretKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    pluggyai_clientId: 'id',
    pluggyai_clientSecret: 'secret',
    pluggyai_itemIds: 'ITEM-1',
    akahu_appToken: 'app_token_1',
    akahu_userToken: 'user_token_1',
  };
  const setSecret = (name, value) => sendServerRequest(server.connection, { path: '/secret', json: { name, value } });

  beforeAll(async () => {
    await once(mockServer.listen(0, LOOPBACK_ADDRESS), 'listening');
    const { port } = mockServer.address();
    secrets.simplefin_token = btoa(`http://${LOOPBACK_ADDRESS}:${port}/claim`);
    secrets.simplefin_accessKey = `http://user:password@${LOOPBACK_ADDRESS}:${port}/simplefin`;
    const env = {
      ACTUAL_SIMPLEFIN_ALLOWED_NETWORKS: LOOPBACK_ADDRESS,
      NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./redirect-provider-requests.cjs'))}`,
      PROVIDER_MOCK_PORT: String(port),
    };
    Object.assign(server, await startSyncServer({ dataDirectory: createTestDirectory(), env }));
    await Promise.all(Object.entries(secrets).map(([name, value]) => setSecret(name, value)));
  });

  beforeEach(() => {
    Object.assign(bank, {
      balance: '1000.00',
      payments: [],
      failureStatus: null,
      failureMessage: null,
      simpleFinErrors: [],
      hasRequisition: true,
      claimStatus: 200,
      requestCount: 0,
      setupToken: secrets.simplefin_token,
      accessKey: secrets.simplefin_accessKey,
    });
  });

  afterAll(async () => {
    await server.stop();
    mockServer.close().closeAllConnections();
  });

  /** Removes a server-wide secret until the end of the test. */
  function removeSecret(name) {
    registerCleanup(() => setSecret(name, secrets[name]));
    return setSecret(name, null);
  }

  return { server, bank, removeSecret };
}
