import { existsSync, globSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { startOfficialEngine } from '../server/start-official-engine';
import { startSyncServer } from '../server/start-sync-server';
import { seedHousehold } from './seed-household';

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
    const context = await seedHousehold(engine, {
      budgetName: ENVELOPE_BUDGET_NAME,
      budgetType: 'envelope',
      historyMonthCount: 12,
    });
    // Each file there exports seedFeature(context), which adds the sample data of one feature.
    for (const filePath of globSync('dev/seed/features/*.ts').sort()) {
      await require(path.resolve(filePath)).seedFeature(context);
    }
    await engine.api.sync();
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
