import { SERVER_PASSWORD } from '../../../../dev/server/start-sync-server';
import { insertAccount, insertCategory, insertPayee, insertTransaction } from '../../../../test/support/builders';
import { createTestRuntime, openInClient, setUpTestServer, uploadBudget } from '../../../../test/support/test-server';
import { getSyncState } from '../../storage/changes/sync-state';
import { AppError } from '../../foundation/errors/app-error';
import { SERVER_PROFILE } from '../auth/server-profile';
import { loadBudgetKey } from '../auth/stored-budget-keys';
import { loadCredentials, saveCredentials } from '../auth/stored-credentials';
import { t } from '../../../../test/support/test-translator';
import { DIAGNOSTIC_CHECKS } from './diagnostic-checks';
import { formatDiagnosticReport, runDiagnosticCheck } from './diagnostic-report';
import { recordError } from '../logging/error-log';
import { recordRuntimeErrors } from '../logging/record-runtime-errors';
import { createServerIdentity } from '../../server/server-identity';

const server = setUpTestServer();

async function createReport(runtime) {
  return formatDiagnosticReport(
    t,
    await Promise.all(DIAGNOSTIC_CHECKS.map((check) => runDiagnosticCheck(runtime, check))),
  );
}

function failRequests(runtime, error) {
  runtime.services.httpClient = { sendRequest: () => Promise.reject(error) };
}

/** Returns a client with an encrypted budget, a proxy header and a transaction, and every text of those that must not leak. */
async function openClientWithSecrets() {
  const keyPassword = 'correct horse';
  const remoteBudget = await uploadBudget(server, { name: 'Lakeside Household', keyPassword });
  const { runtime, budget } = await openInClient(server, remoteBudget, { keyPassword });
  const { secureStore } = runtime.services;
  const credentials = await loadCredentials(secureStore);
  const endpoint = { serverUrl: server.url, proxyHeaders: [{ name: 'X-Gate', value: 'open-sesame' }] };
  await saveCredentials(secureStore, { ...credentials, endpoints: [endpoint] });
  insertTransaction(budget, {
    accountId: insertAccount(budget, { name: 'Offshore Savings' }),
    categoryId: insertCategory(budget, { name: 'Therapy' }),
    payeeId: insertPayee(budget, { name: 'Harbour Clinic' }),
    notes: 'Second opinion',
    amount: -98_765_432,
  });
  const { fileId, groupId, keyId } = getSyncState(budget.database);
  const keyBytes = Buffer.from((await loadBudgetKey(secureStore, keyId)).bytes);
  const secrets = [
    ...[credentials.token, SERVER_PASSWORD, keyPassword, keyBytes.toString('base64'), keyBytes.toString('hex')],
    ...['X-Gate', 'open-sesame', new URL(server.url).hostname, fileId, groupId, keyId],
    ...['Lakeside', 'Offshore', 'Therapy', 'Harbour', 'Second opinion', '987654', '987,654'],
  ];
  return { runtime, secrets };
}

describe('the diagnostic report', () => {
  it('has no token, key, header, host name, payee, note or amount', async () => {
    const { runtime, secrets } = await openClientWithSecrets();

    const report = await createReport(runtime);

    expect(report).toMatch(/Proxy headers: 1.*End-to-end encrypted: Yes.*Transactions: 1/s);
    expect(secrets.filter((secret) => report.includes(secret))).toEqual([]);
  });

  it('has none of them when errors and the server version quote them all', async () => {
    const { runtime, secrets } = await openClientWithSecrets();
    recordRuntimeErrors(runtime);
    runtime.settings.setValue(SERVER_PROFILE, {
      ...createServerIdentity(server.url),
      serverVersion: `27.1.0-${secrets}`,
    });
    recordError(runtime, 'Edit', new TypeError(String(secrets)));
    failRequests(
      runtime,
      new AppError('crossOriginRedirect', String(secrets), { details: { redirectOrigin: server.url } }),
    );
    await runtime.state.getState().session.syncScheduler.syncNow();

    const report = await createReport(runtime);

    expect(report).toMatch(/Server version: 27\.1\.0.*crossOriginRedirect: \d.*TypeError: 1 time/s);
    expect(secrets.filter((secret) => report.includes(secret))).toEqual([]);
  });

  it('states the version of a reachable server', async () => {
    const { runtime } = await openInClient(server, await uploadBudget(server));

    expect(await createReport(runtime)).toMatch(/- Reachable: Yes\n- Server version: \d+\.\d+\.\d+\n/);
  });

  it('states why the server is unreachable', async () => {
    const { runtime } = await openInClient(server, await uploadBudget(server));
    failRequests(runtime, new TypeError('fetch failed'));

    expect(await createReport(runtime)).toContain('- Reachable: No (serverUnreachable)');
  });

  it('states that an intact database is OK', async () => {
    const { runtime } = await openInClient(server, await uploadBudget(server));

    expect(await createReport(runtime)).toContain('- Integrity: OK');
  });

  it('states that a database with a violated constraint is damaged', async () => {
    const { runtime, budget } = await openInClient(server, await uploadBudget(server));
    budget.database.runScript(`
      CREATE TABLE client_damaged (value CHECK (value > 0));
      PRAGMA ignore_check_constraints = ON;
      INSERT INTO client_damaged VALUES (0);
      PRAGMA ignore_check_constraints = OFF`);

    expect(await createReport(runtime)).toContain('- Integrity: Damaged');
  });

  it('states permissions without a sign-in or an open budget', async () => {
    const runtime = createTestRuntime();
    runtime.services.locationProvider.permissionStatus = 'denied';

    expect(await createReport(runtime)).toContain('- Notifications: Not asked\n- Location: Denied');
  });

  it('continues after a check that fails', async () => {
    const runtime = createTestRuntime({
      locationProvider: { getPermissionStatus: () => Promise.reject(new RangeError()) },
    });

    expect(await createReport(runtime)).toContain('Permissions\n- Check failed: RangeError\n\nRecent Errors');
  });
});
