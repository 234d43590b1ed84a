import type { Database } from '../database/database';
import { IS_ON_BUDGET_SQL, type SqlCondition } from '../database/sql-condition';
import type { Flag } from '../database/synced-tables';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { invalidateMonthInputs } from './month-inputs';

type Sign = 1 | -1;

/** SQLite adds in floating point, which is exact for whole numbers up to 9e15. */
const MAX_EXACT_AMOUNT = 1e15;

const HAS_BUDGET_CATEGORY_SQL = `isParent = 0 AND +unmappedCategoryId IS NOT NULL AND ${IS_ON_BUDGET_SQL}`;

/** Returns SQL that adds the selected transactions to the account sums. `clausesSql` must group by account. */
function buildAccountSumsSql(sign: Sign, clausesSql: string): string {
  return `
    INSERT INTO client_account_sums (account_id, balance, cleared_balance, leaf_balance)
    SELECT accountId,
      ${sign} * total(amount) FILTER (WHERE isChild = 0),
      ${sign} * total(amount) FILTER (WHERE isChild = 0 AND isCleared = 1),
      ${sign} * total(amount) FILTER (WHERE isParent = 0)
    FROM client_live_transactions ${clausesSql}
    ON CONFLICT DO UPDATE SET
      balance = balance + excluded.balance,
      cleared_balance = cleared_balance + excluded.cleared_balance,
      leaf_balance = leaf_balance + excluded.leaf_balance`;
}

/** Neither insert sorts the transactions: the first reads them in index order, and the second adds them one by one. */
const REBUILD_SCRIPTS = [
  `DELETE FROM client_account_sums; ${buildAccountSumsSql(1, 'GROUP BY accountId')}`,
  `DELETE FROM client_category_sums;
   INSERT INTO client_category_sums (month, category_id, amount)
   SELECT date / 100, unmappedCategoryId, amount + 0 FROM client_live_transactions WHERE ${HAS_BUDGET_CATEGORY_SQL}
   ON CONFLICT DO UPDATE SET amount = amount + excluded.amount`,
];

export function rebuildStoredSums(database: Database): void {
  REBUILD_SCRIPTS.forEach((script) => database.runScript(script));
}

/** Runs `rebuildStoredSums` off the JavaScript thread. Nothing else may use `database` until the promise settles. */
export async function rebuildStoredSumsAsync(database: Database): Promise<void> {
  for (const script of REBUILD_SCRIPTS) {
    await database.runUnflushedScriptAsync(script);
    await yieldToEventLoop();
  }
}

/** Runs `writeRows` and updates the sums. `condition` selects the rows of `client_live_transactions` that it affects. */
export function maintainStoredSums(database: Database, condition: SqlCondition, writeRows: () => void): void {
  const previousRows = database.selectRow<{ hasInexactAmount: Flag }>(
    `SELECT max(typeof(amount) = 'real' OR abs(amount + 0.0) > ${MAX_EXACT_AMOUNT}) AS hasInexactAmount
     FROM client_live_transactions WHERE ${condition.sql} HAVING count(*) > 0`,
    condition.parameters,
  );
  // Subtracting a fractional or huge amount would leave the rounding error of its addition in the sums.
  if (previousRows?.hasInexactAmount) {
    writeRows();
    return rebuildStoredSums(database);
  }
  if (previousRows !== null) {
    addToStoredSums(database, condition, -1);
  }
  writeRows();
  addToStoredSums(database, condition, 1);
}

function addToStoredSums(database: Database, { sql, parameters }: SqlCondition, sign: Sign): void {
  database.runStatement(buildAccountSumsSql(sign, `WHERE ${sql} GROUP BY +accountId`), parameters);
  const changedSums = database.selectRows<{ month: number }>(
    `INSERT INTO client_category_sums (month, category_id, amount)
     SELECT date / 100, unmappedCategoryId, ${sign} * total(amount)
     FROM client_live_transactions
     WHERE ${sql} AND ${HAS_BUDGET_CATEGORY_SQL}
     GROUP BY date / 100, +unmappedCategoryId
     ON CONFLICT DO UPDATE SET amount = amount + excluded.amount
     RETURNING month`,
    parameters,
  );
  const changedMonths = changedSums.map(({ month }) => month);
  invalidateMonthInputs(database, changedMonths);
}
