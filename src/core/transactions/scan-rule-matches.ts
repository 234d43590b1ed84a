import type { LiveTransactionRow } from '../database/client-tables';
import type { Database } from '../database/database';
import { scanTransactions } from '../database/scan-transactions';
import { compileConditions, type RuleConditions } from '../rules/compile-rule';
import { toConditionInput, type ConditionInput } from '../rules/condition-input';
import { createRuleLookups, type RuleLookups } from '../rules/rule-lookups';
import { toRuleTransaction } from './rule-result';
import { toTransaction } from './transaction';
import { REGISTER_ORDER_SQL } from './transaction-queries';

const CHUNK_SQL = `
  SELECT * FROM client_live_transactions
  WHERE date BETWEEN ? AND ? AND isParent = 0 AND (isChild = 0 OR ?) ORDER BY ${REGISTER_ORDER_SQL}`;

/** The ids of the saved transactions that meet the conditions, newest first. A split counts as its lines. */
export async function scanRuleMatches(
  database: Database,
  signal: AbortSignal,
  rule: RuleConditions & { includesSplitLines: boolean },
): Promise<string[]> {
  const isMatch = compileConditions(rule);
  if (isMatch === null || rule.conditions.length === 0) {
    return [];
  }
  const lookups = createRuleLookups(database);
  return scanTransactions(database, { signal }, (bounds) =>
    database
      .selectRows<LiveTransactionRow>(CHUNK_SQL, [...bounds, Number(rule.includesSplitLines)])
      .filter((row) => isMatch(readConditionInput(row, lookups)))
      .map((row) => row.id),
  );
}

function readConditionInput(row: LiveTransactionRow, lookups: RuleLookups): ConditionInput {
  const input = toConditionInput(toRuleTransaction(toTransaction(row), lookups), lookups);
  // As in Actual's preview, "category is nothing" leaves out transfers, which need no category.
  return row.transferId !== null && row.categoryId === null ? { ...input, category: undefined } : input;
}
