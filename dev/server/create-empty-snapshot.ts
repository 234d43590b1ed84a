import BetterSqlite3 from 'better-sqlite3';
import { globSync } from 'node:fs';
import { startOfficialEngine } from './start-official-engine';

/** A `db.sqlite` with Actual's real schema. It keeps only the Income group, which the official engine requires. */
export async function createEmptySnapshot(): Promise<Buffer> {
  const engine = await startOfficialEngine();
  try {
    await engine.callHandler('create-budget', { budgetName: 'Empty', avoidUpload: true });
    await engine.api.shutdown();
    const database = new BetterSqlite3(globSync(`${engine.dataDirectory}/*/db.sqlite`)[0]);
    database.exec(`
      PRAGMA journal_mode = DELETE;
      DELETE FROM categories;
      DELETE FROM category_groups WHERE is_income = 0;
      DELETE FROM category_mapping;
      DELETE FROM kvcache;
      DELETE FROM kvcache_key;
      VACUUM;
    `);
    const bytes = database.serialize();
    database.close();
    return bytes;
  } finally {
    await engine.stop();
  }
}
