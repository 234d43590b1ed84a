import type { SqlValue } from './sqlite-connection';

/** A subquery for `IN (…)`. Its parameter is a JSON array, so lists of any length share a prepared statement. */
export const VALUE_LIST_SQL = 'SELECT value FROM json_each(?)';

/** A condition on `client_live_transactions`. */
export const IS_ON_BUDGET_SQL = '+accountId IN (SELECT id FROM accounts WHERE offbudget = 0)';

/** A boolean SQL expression and the values of its placeholders. */
export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Joins `conditions` with `operator`, omitting each one that is `false`. */
export function joinConditions(conditions: (SqlCondition | false)[], operator: 'AND' | 'OR' = 'AND'): SqlCondition {
  const includedConditions = conditions.filter((condition) => condition !== false);
  return {
    sql: includedConditions.map((condition) => `(${condition.sql})`).join(` ${operator} `),
    parameters: includedConditions.flatMap((condition) => condition.parameters),
  };
}

/** Returns a condition that is true where `condition` is false or NULL. */
export function negateCondition({ sql, parameters }: SqlCondition): SqlCondition {
  return { sql: `(${sql}) IS NOT TRUE`, parameters };
}

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}
