import { globSync, readFileSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { createNodeServices } from '../../dev/node/create-node-services';
import { startOfficialEngine } from '../../dev/server/start-official-engine';
import { SERVER_PASSWORD, startSyncServer } from '../../dev/server/start-sync-server';
import { uploadSnapshot } from '../../dev/server/upload-snapshot';
import { closeBudgetSession } from '../../src/core/runtime/session/budget-session';
import { openRemoteBudget } from '../../src/core/runtime/lifecycle/open-budget';
import { createRuntime } from '../../src/core/runtime/runtime';
import { refreshServerVersion, SERVER_PROFILE } from '../../src/core/runtime/auth/server-profile';
import { saveCredentials } from '../../src/core/runtime/auth/stored-credentials';
import { logInWithPassword } from '../../src/core/server/account-requests';
import { fetchFileInfo } from '../../src/core/server/file-requests';
import { createCredentials } from './create-credentials';
import { registerCleanup } from './register-cleanup';
import { createTestDirectory, EMPTY_SNAPSHOT_PATH } from './test-paths';
import { createServerIdentity } from '../../src/core/server/server-identity';

/** Starts a real sync server for the enclosing file or describe block. Its fields are set once the tests run. */
export function setUpTestServer() {
  const server = {};
  beforeAll(async () => Object.assign(server, await startSyncServer({ dataDirectory: createTestDirectory() })));
  afterAll(() => server.stop());
  return server;
}

/** Uploads a snapshot, empty by default, and returns it as a `RemoteBudget`. `options` are those of `uploadSnapshot`. */
export function uploadBudget(server, options = {}) {
  return uploadSnapshot(server.connection, {
    name: 'Test Budget',
    databaseBytes: readFileSync(EMPTY_SNAPSHOT_PATH),
    ...options,
  });
}

/** Returns a runtime that is closed after the test. Pass another runtime's services to simulate its restart. */
export function createTestRuntime(serviceOverrides = {}) {
  const runtime = createRuntime({ ...createNodeServices(createTestDirectory()), ...serviceOverrides });
  registerCleanup(() => closeBudgetSession(runtime));
  return runtime;
}

/** Replaces `connection.token`. All clients share it, so a file that revokes it runs this before each test. */
export async function renewServerToken({ connection }) {
  connection.token = await logInWithPassword(connection, SERVER_PASSWORD);
}

/** Returns a runtime that has the existing token of `server`, because each login costs the server a password hash. */
export async function createSignedInRuntime(server, serviceOverrides = {}) {
  const runtime = createTestRuntime(serviceOverrides);
  await saveCredentials(
    runtime.services.secureStore,
    createCredentials([{ serverUrl: server.url }], server.connection.token),
  );
  runtime.settings.setValue(SERVER_PROFILE, createServerIdentity(server.url));
  await refreshServerVersion(runtime);
  return runtime;
}

/** Signs a new client in and downloads `remoteBudget`. `syncNow` rejects when the sync fails. */
export async function openInClient(server, remoteBudget, { keyPassword = undefined, ...serviceOverrides } = {}) {
  const runtime = await createSignedInRuntime(server, serviceOverrides);
  const { budget, syncScheduler } = await openRemoteBudget(runtime, remoteBudget, { keyPassword });
  async function syncNow() {
    const error = await syncScheduler.syncNow();
    if (error !== null) {
      throw error;
    }
  }
  return { runtime, budget, syncNow };
}

const idleEngines = [];

afterAll(() => Promise.all(idleEngines.map(({ engine }) => engine.stop())));

/** An official engine without budgets, for one test. Later tests of the file reuse it, because a start takes a second. */
export async function startTestEngine(server) {
  const serverUrl = server?.url;
  const index = idleEngines.findIndex((idleEngine) => idleEngine.serverUrl === serverUrl);
  const engine = index === -1 ? await startOfficialEngine(serverUrl) : idleEngines.splice(index, 1)[0].engine;
  registerCleanup(async () => {
    idleEngines.push({ serverUrl, engine });
    await engine.callHandler('close-budget');
    globSync(`${engine.dataDirectory}/*/db.sqlite`).forEach((databasePath) =>
      rmSync(dirname(databasePath), { recursive: true }),
    );
  });
  return engine;
}

export async function openInOfficialEngine(server, remoteBudget, keyPassword) {
  const engine = await startTestEngine(server);
  const { groupId } = await fetchFileInfo(server.connection, remoteBudget.fileId);
  await engine.api.downloadBudget(groupId, { password: keyPassword });
  return engine;
}
