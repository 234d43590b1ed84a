// Has the official engine create the db.sqlite that test budgets start from, so that tests use Actual's real schema.
import BetterSqlite3 from 'better-sqlite3';
import { existsSync, globSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { startOfficialEngine } from '../../dev/server/start-official-engine';
import { EMPTY_SNAPSHOT_PATH } from './test-paths';

async function main() {
  const engine = await startOfficialEngine();
  await engine.callHandler('create-budget', { budgetName: 'Empty', avoidUpload: true });
  await engine.api.shutdown();
  const database = new BetterSqlite3(globSync(`${engine.dataDirectory}/*/db.sqlite`)[0]);
  database.exec(
    'DELETE FROM categories; DELETE FROM category_groups; DELETE FROM category_mapping; DELETE FROM kvcache; DELETE FROM kvcache_key',
  );
  mkdirSync(path.dirname(EMPTY_SNAPSHOT_PATH), { recursive: true });
  database.prepare('VACUUM INTO ?').run(EMPTY_SNAPSHOT_PATH);
  database.close();
  await engine.stop();
}

if (!existsSync(EMPTY_SNAPSHOT_PATH)) {
  void main();
}
