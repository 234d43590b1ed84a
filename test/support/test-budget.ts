import crypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import { openNodeSqliteConnection } from '../../dev/node/open-node-sqlite-connection';
import { applyMessages } from '../../src/core/storage/changes/apply-messages';
import { createBudget, notifyCommit } from '../../src/core/storage/changes/budget';
import { commitChange } from '../../src/core/storage/changes/commit-change';
import { createCryptoProvider } from '../../src/platform/security/create-crypto-provider';
import { openSnapshot } from './open-snapshot';
import { EMPTY_SNAPSHOT_PATH } from './test-paths';

export const TEST_TODAY = '2027-01-15';
export const TEST_MONTH = '2027-01';

/** Returns a clock that starts at local noon of `today`. Each read advances it by 1 ms, which orders the writes. */
export function createTestClock(today = TEST_TODAY) {
  let time = new Date(`${today}T12:00`).getTime();
  return {
    getCurrentTime: () => time++,
    setToday(date) {
      time = new Date(`${date}T12:00`).getTime();
    },
  };
}

/** Returns an in-memory budget with Actual's schema and its Income group, but no accounts, payees or categories. */
export function createTestBudget({ today = TEST_TODAY } = {}) {
  const cryptoProvider = createCryptoProvider(crypto);
  const identity = { fileId: 'test-file', groupId: 'test-group', keyId: null, budgetName: 'Test Budget' };
  const connection = openNodeSqliteConnection(readFileSync(EMPTY_SNAPSHOT_PATH));
  const database = openSnapshot(connection, identity, cryptoProvider);
  return createBudget(database, { clock: createTestClock(today), cryptoProvider });
}

export const TEST_CHANGE = { type: 'text', text: 'Test change' } as const;

/** Commits `command` and returns its result. */
export function runCommand(budget, command) {
  return commitChange(budget, TEST_CHANGE, command).result;
}

export function listMessages(budget) {
  return budget.database.selectRows(
    'SELECT timestamp, dataset, "row", "column", value FROM messages_crdt ORDER BY timestamp',
  );
}

/** Applies `messages` as a sync does. */
export function receiveMessages(budget, messages) {
  budget.database.runTransaction(() => applyMessages(budget.database, messages));
  notifyCommit(budget, 'sync');
}

/** Exchanges the logs of two budgets without a server. */
export function mergeBudgets(first, second) {
  receiveMessages(second, listMessages(first));
  receiveMessages(first, listMessages(second));
}

/** Returns the raw row, whether or not it is live. */
export function getStoredRow(budget, table, id) {
  return budget.database.selectRow(`SELECT * FROM ${table} WHERE id = ?`, [id]);
}
