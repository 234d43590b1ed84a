import { existsSync, renameSync, rmSync } from 'node:fs';
import { startOfficialEngine } from '../server/start-official-engine';
import { startSyncServer } from '../server/start-sync-server';
import { seedHousehold } from './seed-household';
import { uploadSampleBudget } from './upload-sample-budget';

export const ENVELOPE_BUDGET_NAME = 'Household';
export const ENCRYPTED_BUDGET_NAME = 'Private Tracking';
export const KEY_PASSWORD = 'dev-key-password';

/** Creates a server data directory with the two sample budgets, unless it exists. */
export async function seedServer(dataDirectory: string): Promise<void> {
  if (existsSync(dataDirectory)) {
    return;
  }
  // The directory is renamed last, so that an interrupted run is not mistaken for a complete one.
  const temporaryDirectory = `${dataDirectory}.partial`;
  rmSync(temporaryDirectory, { recursive: true, force: true });
  const server = await startSyncServer({ dataDirectory: temporaryDirectory });
  const engine = await startOfficialEngine(server.url);
  try {
    await uploadSampleBudget(server.url, ENVELOPE_BUDGET_NAME);
    await seedHousehold(engine, {
      budgetName: ENCRYPTED_BUDGET_NAME,
      budgetType: 'tracking',
      historyMonthCount: 3,
      keyPassword: KEY_PASSWORD,
    });
  } finally {
    await Promise.all([engine.stop(), server.stop()]);
  }
  renameSync(temporaryDirectory, dataDirectory);
}
