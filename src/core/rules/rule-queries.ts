import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import type { Flag } from '../database/synced-tables';
import type { Rule } from './rule';
import { parseRuleRow, type RuleRow } from './rule-row';

const LIVE_RULES_SQL = `
  SELECT id, stage, conditions_op, conditions, actions FROM rules
  WHERE tombstone = 0 AND conditions IS NOT NULL AND actions IS NOT NULL`;

const MERGED_IDS_SQL = `
  SELECT id, targetId FROM payee_mapping WHERE targetId != id
  UNION ALL SELECT id, transferId FROM category_mapping WHERE transferId != id`;

/** Every live rule, those of schedules included. Ids of merged payees and categories are already replaced. */
export function listRules(database: Database): Rule[] {
  return parseRuleRows(database, database.selectRows<RuleRow>(LIVE_RULES_SQL));
}

/** The live rules among `ruleIds`. */
export function listRulesByIds(database: Database, ruleIds: readonly string[]): Rule[] {
  const rows = database.selectRows<RuleRow>(`${LIVE_RULES_SQL} AND id IN (${VALUE_LIST_SQL})`, [
    JSON.stringify(ruleIds),
  ]);
  return parseRuleRows(database, rows);
}

export function findRule(database: Database, ruleId: string): Rule | null {
  return listRulesByIds(database, [ruleId])[0] ?? null;
}

function parseRuleRows(database: Database, rows: readonly RuleRow[]): Rule[] {
  const mappings = database.selectRows<{ id: string; targetId: string }>(MERGED_IDS_SQL);
  const targetIds = new Map(mappings.map(({ id, targetId }) => [id, targetId]));
  return rows.map((row) => parseRuleRow(row, targetIds));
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

/** The live schedules, each with the id of its rule. */
export function listScheduleLinks(database: Database): ScheduleLink[] {
  return database.selectRows<ScheduleLink>(
    `SELECT id AS scheduleId, rule AS ruleId, name, completed AS isCompleted
     FROM schedules WHERE tombstone = 0 AND rule IS NOT NULL`,
  );
}
