import { rebaseUnsentChanges } from '../../src/core/sync/conflicts/resolve-conflicts';
import { listOutboxMessages, removeFromOutbox } from '../../src/core/storage/changes/outbox';
import { CONFLICT_NOTICES } from '../../src/core/sync/conflicts/conflict-notices';
import { scanBrokenRows } from '../../src/core/sync/conflicts/scan-broken-rows';
import { getToday } from '../../src/core/foundation/dates/calendar-date';
import { repairBrokenRows } from '../../src/core/sync/conflicts/broken-rows';
import { getTransferPayeeId, insertAccount, insertCategory, insertTransaction, setBudgetRow } from './builders';
import { createTestBudget, listMessages, receiveMessages, runCommand } from './test-budget';

/**
 * Inserts the shared rows and returns their ids. Checking has 950.00 after one uncategorized purchase of 50.00, Savings
 * has 50.00, and each category has 100.00.
 */
export function insertConflictRows(budget) {
  const date = getToday(budget.clock);
  const month = date.slice(0, 7);
  const [checkingId, savingsId] = ['Checking', 'Savings'].map((name) => insertAccount(budget, { name }));
  const [foodId, funId, rentId] = ['Food', 'Fun', 'Rent'].map((name) => insertCategory(budget, { name }));
  const incomeId = insertCategory(budget, { name: 'Salary', isIncome: true });
  [foodId, funId, rentId].forEach((categoryId) => setBudgetRow(budget, { month, categoryId, amount: 10000 }));
  const depositIds = [
    insertTransaction(budget, { accountId: checkingId, date, amount: 100000, categoryId: incomeId }),
    insertTransaction(budget, { accountId: savingsId, date, amount: 5000, categoryId: incomeId }),
  ];
  const purchaseId = insertTransaction(budget, { accountId: checkingId, date, amount: -5000 });
  const savingsPayeeId = getTransferPayeeId(budget, savingsId);
  return { date, month, checkingId, savingsId, savingsPayeeId, foodId, funId, rentId, depositIds, purchaseId };
}

/**
 * Returns an in-memory message log that stands in for the server. Its clients share one clock, so later edits have
 * later times.
 */
export function createMessageLog() {
  const log = createTestBudget();
  const receiveLog = (budget) => receiveMessages(budget, listMessages(log));

  /** Syncs as the official app does: the later timestamp wins each cell. Returns the sent messages. */
  function syncWithoutMerging(budget) {
    const messages = listOutboxMessages(budget.database, Number.MAX_SAFE_INTEGER);
    receiveLog(budget);
    receiveMessages(log, messages);
    removeFromOutbox(budget.database, messages);
    return messages;
  }

  /** Syncs `budgets` in order, and then lets each receive the later ones' messages. */
  function syncClients(...budgets) {
    for (const budget of budgets) {
      receiveLog(budget);
      rebaseUnsentChanges(budget);
      syncWithoutMerging(budget);
    }
    budgets.forEach(receiveLog);
  }

  const createClient = () => ({ ...createTestBudget(), clock: log.clock });
  return { createClient, receiveLog, syncClients, syncWithoutMerging };
}

/** Returns two synced clients with the rows of `insertConflictRows`. */
export function createConflictFixture() {
  const log = createMessageLog();
  const [first, second] = [log.createClient(), log.createClient()];
  const ids = insertConflictRows(first);
  log.syncClients(first, second);
  return { ...log, ...ids, first, second };
}

export function listNoticeReasons(budget) {
  return budget.settings.getValue(CONFLICT_NOTICES).map(({ reason }) => reason);
}

export async function repairAllRows(budget) {
  const brokenRows = await scanBrokenRows(budget.database);
  runCommand(budget, (change) => repairBrokenRows(change, brokenRows));
}

/** Returns the name of each invariant that a row violates. It shares no code with the app's own checks. */
export function listViolations({ database }) {
  const rows = database.selectRows(`
    SELECT 'transfer' AS name, t.id FROM client_live_transactions t
      LEFT JOIN payees p ON p.id = t.unmappedPayeeId LEFT JOIN client_live_transactions o ON o.id = t.transferId
    WHERE (t.transferId IS NOT NULL OR (p.transfer_acct IS NOT NULL AND t.isParent = 0))
      AND (o.transferId = t.id AND o.amount = -t.amount AND o.accountId = p.transfer_acct
        AND o.accountId != t.accountId AND t.categoryId IS NULL AND t.isParent = 0) IS NOT TRUE
    UNION ALL
    SELECT 'splitSum', id FROM client_live_transactions t
    WHERE isParent = 1 AND amount IS NOT (SELECT sum(amount) FROM client_live_transactions WHERE parentId = t.id)
    UNION ALL
    SELECT 'splitLine', l.id FROM client_live_transactions l JOIN client_live_transactions t ON t.id = l.parentId
    WHERE (t.isParent, t.accountId, t.date) != (1, l.accountId, l.date)
    UNION ALL
    SELECT 'closedBalance', id FROM accounts
    WHERE (closed = 1 OR tombstone = 1)
      AND (SELECT total(amount) FROM client_live_transactions WHERE accountId = accounts.id AND isParent = 0) != 0`);
  return rows.map(({ name }) => name);
}
