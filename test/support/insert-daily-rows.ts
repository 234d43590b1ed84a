import { rebuildStoredSums } from '../../src/core/storage/changes/stored-sums';
import { TEST_TODAY } from './test-budget';

/**
 * Inserts cleared outflows of 1.00, as a snapshot has them: quickly and without messages. Row n has the id and notes
 * `row-n` and is dated n days before `TEST_TODAY`, starting at 1.
 */
export function insertDailyRows({ database }, accountId, rowCount) {
  database.runStatement(
    `WITH RECURSIVE days (age) AS (SELECT 1 UNION ALL SELECT age + 1 FROM days WHERE age < ?)
     INSERT INTO transactions (id, notes, acct, amount, date)
     SELECT 'row-' || age, 'row-' || age, ?, -100, strftime('%Y%m%d', ?, -age || ' days') FROM days`,
    [rowCount, accountId, TEST_TODAY],
  );
  rebuildStoredSums(database);
}
