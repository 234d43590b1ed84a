import { runAllSteps, runStepsInChunks, type SteppedTask } from '../../foundation/async/stepped-task';
import { getCachedValue } from '../../storage/database/budget-caches';
import type { Database } from '../../storage/database/database';
import type { Flag } from '../../storage/database/synced-tables';
import type { Rule } from './rule';
import { parseRuleRow, type RuleRow } from './rule-row';

const CHUNK_RULE_COUNT = 150;

/** Each table is read as one string, so that a comparison shows whether it has changed. */
const STORED_RULES_SQL = `
  SELECT
    (SELECT json_group_array(json_object(
        'id', id, 'stage', stage, 'conditions_op', conditions_op, 'conditions', conditions, 'actions', actions))
      FROM rules WHERE tombstone = 0 AND conditions IS NOT NULL AND actions IS NOT NULL) AS rowsJson,
    (SELECT json_group_array(json_array(id, targetId)) FROM (
      SELECT id, targetId FROM payee_mapping WHERE targetId != id
      UNION ALL
      SELECT id, transferId FROM category_mapping WHERE transferId != id)) AS mergedIdsJson`;

interface StoredRules {
  rowsJson: string;
  mergedIdsJson: string;
}

const NO_RULES: StoredRules = { rowsJson: '[]', mergedIdsJson: '[]' };

/**
 * Returns every live rule, those of schedules included. Ids of merged payees and categories are already replaced. The result
 * keeps its identity until a rule changes.
 */
export function listRules(database: Database): readonly Rule[] {
  return runAllSteps(listRulesInSteps(database));
}

/** Fills the cache of `listRules` in chunks. */
export async function preloadRules(database: Database, signal: AbortSignal | undefined): Promise<void> {
  await runStepsInChunks(listRulesInSteps(database), CHUNK_RULE_COUNT, signal);
}

function* listRulesInSteps(database: Database): SteppedTask<readonly Rule[]> {
  const { rowsJson, mergedIdsJson } = database.selectRow<StoredRules>(STORED_RULES_SQL) ?? NO_RULES;
  const cacheKey = rowsJson + mergedIdsJson;
  const rules: Rule[] = [];
  if (database.caches.rules.key !== cacheKey) {
    const rows: RuleRow[] = JSON.parse(rowsJson);
    const targetIds = new Map<string, string>(JSON.parse(mergedIdsJson));
    for (const row of rows) {
      rules.push(parseRuleRow(row, targetIds));
      yield;
    }
  }
  return getCachedValue(database.caches.rules, cacheKey, () => rules);
}

export function findRule(database: Database, ruleId: string): Rule | null {
  return listRules(database).find(({ id }) => id === ruleId) ?? null;
}

/** A schedule keeps its payee, account, amount and date in the conditions of its rule. */
export function isScheduleRule(database: Database, ruleId: string): boolean {
  return database.selectRow('SELECT 1 FROM schedules WHERE rule = ? AND tombstone = 0', [ruleId]) !== null;
}

export interface ScheduleLink {
  scheduleId: string;
  ruleId: string;
  name: string | null;
  isCompleted: Flag;
}

/** Returns the live schedules, each with the id of its rule. */
export function listScheduleLinks(database: Database): ScheduleLink[] {
  return database.selectRows<ScheduleLink>(
    `SELECT id AS scheduleId, rule AS ruleId, name, completed AS isCompleted
     FROM schedules WHERE tombstone = 0 AND rule IS NOT NULL`,
  );
}
