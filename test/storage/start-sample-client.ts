import BetterSqlite3 from 'better-sqlite3';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { startRuntime } from '../../src/core/runtime/lifecycle/start-runtime';
import { createTestRuntime } from '../support/test-server';

/** Starts an offline client from the stored sample `fileName`. `sql` changes its database before the app opens it. */
export async function startSampleClient(fileName, sql = '') {
  const runtime = createTestRuntime({ httpClient: { sendRequest: () => Promise.reject(new Error('Offline')) } });
  const { keyValueStore, secureStore, fileSystem } = runtime.services;
  const {
    'settings.json': settings,
    'secrets.json': secrets,
    ...files
  } = unzipSync(new Uint8Array(readFileSync(`${__dirname}/${fileName}`)));
  const fillStore = (store, bytes) =>
    Object.entries(JSON.parse(strFromU8(bytes))).forEach(([key, value]) => store.setItem(key, value));
  fillStore(keyValueStore, settings);
  fillStore(secureStore, secrets);
  await Promise.all(
    Object.entries(files).map(([path, bytes]) => fileSystem.writeFile(path, sql ? runSql(bytes, sql) : bytes)),
  );
  await startRuntime(runtime);
  return { runtime, budget: runtime.state.getState().session.budget };
}

function runSql(databaseBytes, sql) {
  // Header bytes 18 and 19 select the rollback journal, because an in-memory database cannot use WAL.
  const database = new BetterSqlite3(Buffer.from(databaseBytes).fill(1, 18, 20));
  return database.exec(sql).serialize();
}

export function listClientSchema({ database }) {
  return database.selectRows("SELECT sql FROM sqlite_master WHERE name GLOB 'client_*' ORDER BY name");
}
