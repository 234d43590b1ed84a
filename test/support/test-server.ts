import { zipSync } from 'fflate';
import crypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createNodeServices } from '../../dev/node/create-node-services';
import { startOfficialEngine } from '../../dev/server/start-official-engine';
import { SERVER_PASSWORD, startSyncServer } from '../../dev/server/start-sync-server';
import { closeBudgetSession } from '../../src/core/runtime/budget-session';
import { openRemoteBudget } from '../../src/core/runtime/open-budget';
import { createRuntime } from '../../src/core/runtime/runtime';
import { signInWithPassword } from '../../src/core/runtime/server-profile';
import { fetchFileInfo } from '../../src/core/server/file-requests';
import { sendServerRequest } from '../../src/core/server/send-server-request';
import { createCryptoProvider } from '../../src/platform/create-crypto-provider';
import { registerCleanup } from './register-cleanup';
import { createTestDirectory, EMPTY_SNAPSHOT_PATH } from './test-paths';

/** Starts a real sync server for the enclosing file or describe block. Its fields are set once the tests run. */
export function setUpTestServer() {
  const server = {};
  beforeAll(async () => Object.assign(server, await startSyncServer({ dataDirectory: createTestDirectory() })));
  afterAll(() => server.stop());
  return server;
}

/** Uploads a snapshot, empty by default, and returns it as a `RemoteBudget`. */
export async function uploadBudget(
  server,
  {
    name = 'Test Budget',
    databaseBytes = readFileSync(EMPTY_SNAPSHOT_PATH),
    keyPassword = undefined,
    iterationCount = 10_000,
  } = {},
) {
  const fileId = crypto.randomUUID();
  const metadata = Buffer.from(JSON.stringify({ id: fileId, budgetName: name, resetClock: true }));
  const zipBytes = zipSync({ 'db.sqlite': new Uint8Array(databaseBytes), 'metadata.json': new Uint8Array(metadata) });
  const uploadFile = (body, headers = {}) =>
    sendServerRequest(server.connection, {
      path: '/sync/upload-user-file',
      headers: {
        'Content-Type': 'application/encrypted-file',
        'X-ACTUAL-FILE-ID': fileId,
        'X-ACTUAL-NAME': encodeURIComponent(name),
        'X-ACTUAL-FORMAT': '2',
        ...headers,
      },
      body,
    });
  await uploadFile(zipBytes);
  if (keyPassword === undefined) {
    return { fileId, name, keyId: null };
  }
  const encryptBytes = await createServerKey(server, fileId, keyPassword, iterationCount);
  const { ciphertext, meta } = encryptBytes(zipBytes);
  await uploadFile(ciphertext, { 'X-ACTUAL-ENCRYPT-META': JSON.stringify(meta) });
  return { fileId, name, keyId: meta.keyId };
}

/** Resets the file and registers a key, as the official app does. Returns a function that encrypts with the key. */
async function createServerKey({ connection }, fileId, keyPassword, iterationCount) {
  const cryptoProvider = createCryptoProvider(crypto);
  const keyId = crypto.randomUUID();
  const keySalt = crypto.randomBytes(32).toString('base64');
  const key = await cryptoProvider.deriveKey(keyPassword, keySalt, iterationCount);
  function encryptBytes(plaintext) {
    const { iv, authTag, ciphertext } = cryptoProvider.encryptBytes(key, plaintext);
    return {
      ciphertext,
      meta: { keyId, algorithm: 'aes-256-gcm', iv: iv.toString('base64'), authTag: authTag.toString('base64') },
    };
  }
  const { ciphertext, meta } = encryptBytes(crypto.randomBytes(32));
  const kdf = iterationCount === 10_000 ? undefined : { algorithm: 'pbkdf2-sha512', iterations: iterationCount };
  const testContent = JSON.stringify({ value: ciphertext.toString('base64'), meta, kdf });
  await sendServerRequest(connection, { path: '/sync/reset-user-file', json: { fileId } });
  await sendServerRequest(connection, { path: '/sync/user-create-key', json: { fileId, keyId, keySalt, testContent } });
  return encryptBytes;
}

/** A simulated phone that is closed after the test. Pass another runtime's services to restart that phone. */
export function createTestRuntime(serviceOverrides = {}) {
  const runtime = createRuntime({ ...createNodeServices(createTestDirectory()), ...serviceOverrides });
  registerCleanup(() => closeBudgetSession(runtime));
  return runtime;
}

export async function createSignedInRuntime(server, serviceOverrides = {}) {
  const runtime = createTestRuntime(serviceOverrides);
  await signInWithPassword(runtime, server.url, SERVER_PASSWORD);
  return runtime;
}

/** Signs a new phone in and downloads the budget. `syncNow` rejects when the sync fails. */
export async function openOnPhone(server, remoteBudget, { keyPassword = undefined, ...serviceOverrides } = {}) {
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

/** An official engine that is stopped after the test. */
export async function startTestEngine(server) {
  const engine = await startOfficialEngine(server?.url);
  registerCleanup(() => engine.stop());
  return engine;
}

export async function openInOfficialEngine(server, remoteBudget, keyPassword) {
  const engine = await startTestEngine(server);
  const { groupId } = await fetchFileInfo(server.connection, remoteBudget.fileId);
  await engine.api.downloadBudget(groupId, { password: keyPassword });
  return engine;
}
