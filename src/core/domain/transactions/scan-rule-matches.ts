import type { Database } from '../../storage/database/database';
import { scanTransactions } from '../../storage/database/scan-transactions';
import { compileConditions, findRequiredPayeeId, type RuleConditions } from '../rules/compile-rule';
import { toConditionInput, type ConditionInput } from '../rules/condition-input';
import { createRuleLookups, type RuleLookups } from '../rules/rule-lookups';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { listTransactionsById } from './list-transactions-by-id';
import { toRuleTransaction } from './rule-result';
import type { Transaction } from './transaction';
import { REGISTER_ORDER_SQL } from './transaction-queries';

/** Conditions run in JavaScript, which needs smaller chunks than the SQL of `scanTransactions`. */
const EVALUATION_CHUNK_SIZE = 1000;
const PATTERN_CHUNK_SIZE = 100;

const CANDIDATES_SQL = `
  SELECT id FROM client_live_transactions
  WHERE date BETWEEN ? AND ? AND isParent = 0 AND (isChild = 0 OR ?) AND (? IS NULL OR payeeId = ?)
  ORDER BY ${REGISTER_ORDER_SQL}`;

type MatchRequest = RuleConditions & { includesSplitLines: boolean };

/** Returns the ids of the saved transactions that meet the conditions, newest first. A split counts as its lines. */
export async function scanRuleMatches(database: Database, signal: AbortSignal, rule: MatchRequest): Promise<string[]> {
  const isMatch = compileConditions(rule);
  if (isMatch === null || rule.conditions.length === 0) {
    return [];
  }
  const lookups = createRuleLookups(database);
  const candidateIds = await scanCandidateIds(database, signal, rule);
  const chunkSize = rule.conditions.some(({ op }) => op === 'matches') ? PATTERN_CHUNK_SIZE : EVALUATION_CHUNK_SIZE;
  const matchIds: string[] = [];
  for (let index = 0; index < candidateIds.length; index += chunkSize) {
    await yieldToEventLoop(signal);
    const candidates = listTransactionsById(database, candidateIds.slice(index, index + chunkSize));
    const matches = candidates.filter((transaction) => isMatch(readConditionInput(transaction, lookups)));
    matchIds.push(...matches.map(({ id }) => id));
  }
  return matchIds;
}

function scanCandidateIds(database: Database, signal: AbortSignal, rule: MatchRequest): Promise<string[]> {
  const payeeId = findRequiredPayeeId(rule);
  const parameters = [Number(rule.includesSplitLines), payeeId, payeeId];
  return scanTransactions(database, { signal }, (bounds) =>
    database.selectRows<{ id: string }>(CANDIDATES_SQL, [...bounds, ...parameters]).map(({ id }) => id),
  );
}

function readConditionInput(transaction: Transaction, lookups: RuleLookups): ConditionInput {
  const input = toConditionInput(toRuleTransaction(transaction, lookups), lookups);
  // As in Actual's preview, "category is nothing" leaves out transfers, which need no category.
  return transaction.transferId !== null && transaction.categoryId === null ? { ...input, category: undefined } : input;
}
