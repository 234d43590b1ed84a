import BetterSqlite3 from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';

/** Overwrites the middle leaf page of the table or index `objectName` in the closed file `databasePath`. */
export function damageDatabase(databasePath, objectName) {
  const database = new BetterSqlite3(databasePath);
  const pages = database.prepare("SELECT * FROM dbstat WHERE name = ? AND pagetype = 'leaf'").all(objectName);
  database.close();
  const { pageno, pgsize } = pages[Math.floor(pages.length / 2)];
  writeFileSync(databasePath, readFileSync(databasePath).fill(0xff, (pageno - 1) * pgsize, pageno * pgsize));
}
