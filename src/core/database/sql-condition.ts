import type { SqlValue } from './sqlite-connection';

/** A boolean SQL expression and the values of its placeholders. */
export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Combines the conditions with AND. An entry that is `false` is left out. */
export function joinConditions(conditions: (SqlCondition | false)[]): SqlCondition {
  const includedConditions = conditions.filter((condition) => condition !== false);
  return {
    sql: includedConditions.map((condition) => `(${condition.sql})`).join(' AND '),
    parameters: includedConditions.flatMap((condition) => condition.parameters),
  };
}
