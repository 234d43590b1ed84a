import BetterSqlite3 from 'better-sqlite3';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { createNodeServices } from '../../dev/node/create-node-services';
import { listBackups } from '../../src/core/sync/backups/internal-backups';
import { openBackupFile } from '../../src/core/sync/backups/open-backup-file';
import { setBackupDirectory } from '../../src/core/runtime/backups/backup-actions';
import { openBudgetDirectory } from '../../src/core/storage/budget-file/open-budget-directory';
import { SyncScheduler } from '../../src/core/sync/exchange/sync-scheduler';
import { openSnapshot } from './open-snapshot';
import { registerCleanup } from './register-cleanup';
import { createTestClock } from './test-budget';
import { createTestDirectory, EMPTY_SNAPSHOT_PATH } from './test-paths';
import { createTestRuntime } from './test-server';
import { UNKNOWN_SERVER } from '../../src/core/runtime/budget-origin';

export const BACKUP_PASSWORD = 'correct horse battery';

/** The directory that `renderApp` assumes. */
const BUDGET_DIRECTORY = 'budgets/test';

/** Creates a test budget in a file of the returned `services`, which a backup needs. */
export async function createStoredBudget({ keyId = null } = {}) {
  const rootDirectory = createTestDirectory();
  const services = { ...createNodeServices(rootDirectory), clock: createTestClock() };
  const identity = { fileId: 'test-file', groupId: 'test-group', keyId, budgetName: 'Test Budget' };
  const databasePath = `${BUDGET_DIRECTORY}/db.sqlite`;
  await services.fileSystem.writeFile(databasePath, readFileSync(EMPTY_SNAPSHOT_PATH));
  openSnapshot(await services.openSqliteConnection(databasePath), identity, services.cryptoProvider).close();
  const budget = await openBudgetDirectory(services, BUDGET_DIRECTORY);
  registerCleanup(() => budget.database.close());
  return { budget, services, rootDirectory };
}

/** Returns a client that has `budget` open and never syncs. A second call with the same `services` is a restart. */
export function createOfflineRuntime({ budget, services }) {
  const runtime = createTestRuntime(services);
  const localBudget = { origin: UNKNOWN_SERVER, directory: BUDGET_DIRECTORY, fileId: 'test-file' };
  const syncScheduler = new SyncScheduler(async () => undefined);
  runtime.state.setState({ session: { localBudget, budget, syncScheduler, close: () => syncScheduler.stop() } });
  return runtime;
}

export function listOpenBudgetBackups({ services, state }) {
  return listBackups(services.fileSystem, state.getState().session.localBudget.directory);
}

/** Makes a real directory the backup directory, and returns its path. */
export async function chooseBackupDirectory(runtime, directoryPath = createTestDirectory()) {
  await setBackupDirectory(runtime, { name: 'Backups', uri: directoryPath, bookmark: '' });
  return directoryPath;
}

export function unpackZip(zipBytes) {
  const entries = unzipSync(new Uint8Array(zipBytes));
  const databaseBytes = Buffer.from(entries['db.sqlite']);
  return {
    entryNames: Object.keys(entries),
    metadata: JSON.parse(Buffer.from(entries['metadata.json']).toString()),
    databaseBytes,
    selectRows: (sql) => new BetterSqlite3(databaseBytes).prepare(sql).all(),
  };
}

export function createBudgetZip({
  databaseBytes = readFileSync(EMPTY_SNAPSHOT_PATH),
  metadataJson = '{}',
  pathPrefix = '',
} = {}) {
  return zipSync({
    [`${pathPrefix}db.sqlite`]: new Uint8Array(databaseBytes),
    [`${pathPrefix}metadata.json`]: new Uint8Array(Buffer.from(metadataJson)),
  });
}

export async function openZip({ services }, zipBytes, password) {
  await services.fileSystem.writeFile('picked.zip', zipBytes);
  return openBackupFile(services, 'picked.zip', password);
}
