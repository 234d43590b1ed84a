import { createNodeServices } from '../../dev/node/create-node-services';
import { downloadBudget } from '../../src/core/sync/download/download-budget';
import { syncBudget } from '../../src/core/sync/exchange/sync-budget';
import { runCommand } from './test-budget';
import { createTestDirectory } from './test-paths';

/**
 * Downloads a copy that has no scheduler, so it syncs only when the test says so. `runSync` resolves with the error
 * code, or null. Assign `clockOffsetMs` to set the device clock.
 */
export async function openSyncClient({ connection }, { fileId }) {
  const client = { clockOffsetMs: 0 };
  const clock = { getCurrentTime: () => Date.now() + client.clockOffsetMs };
  const services = { ...createNodeServices(createTestDirectory()), clock };
  const budget = await downloadBudget(services, { connection, fileId, key: null, directory: 'budget' });
  const runSync = () =>
    syncBudget({ budget, connection, key: null }).then(
      () => null,
      (error) => error.code ?? Promise.reject(error),
    );
  return Object.assign(client, { budget, runSync });
}

/** Commits one change with one message for each note. */
export function insertNotes(budget, noteCount, note = 'Note') {
  runCommand(budget, (change) =>
    change.writeRows(
      'notes',
      Array.from({ length: noteCount }, () => ({ id: change.createId(), note })),
    ),
  );
}
