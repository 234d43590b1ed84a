import { buildChunkCondition, type ChunkBounds } from '../../storage/database/scan-transactions';
import { joinConditions, type SqlCondition } from '../../storage/database/sql-condition';
import { buildAmountCondition, buildDateCondition } from './comparison-conditions';
import { isApplicableCondition, type Filter, type FilterCondition, type RowReader } from './filter';
import { buildReferenceCondition, isReferenceField } from './reference-conditions';
import { compileTextCondition, type ScopedCondition } from './text-conditions';

/**
 * Returns a condition on `client_live_transactions AS txn`: the row is dated within `bounds`, is in `accountId` if that
 * is given, and matches the filter.
 */
export type CompiledFilter = (bounds: ChunkBounds, accountId?: string | null) => SqlCondition;

const FLAG_SQL: Record<string, string> = {
  cleared: 'txn.isCleared IS 1',
  reconciled: 'txn.isReconciled IS 1',
  transfer: 'txn.transferId IS NOT NULL',
  parent: 'txn.isParent IS 1',
};

/**
 * Compiles `filters`, which must all match, for the chunks of one `scanTransactions` call. As in Actual, an invalid
 * condition is ignored, and a filter without conditions matches every row. Split parents are not excluded.
 */
export function compileFilter(database: RowReader, ...filters: Filter[]): CompiledFilter {
  const groups = filters
    .map(({ conditions, conditionsOp }) => ({
      operator: conditionsOp === 'or' ? ('OR' as const) : ('AND' as const),
      builders: conditions.filter(isApplicableCondition).map((condition) => compileFieldCondition(database, condition)),
    }))
    .filter(({ builders }) => builders.length > 0);

  return (bounds, accountId) => {
    const scope = buildChunkCondition(bounds, accountId);
    const groupConditions = groups.map(({ operator, builders }) => {
      const conditions = builders.map((buildCondition) => buildCondition(scope));
      return joinConditions(conditions, operator);
    });
    return joinConditions([scope, ...groupConditions]);
  };
}

function compileFieldCondition(database: RowReader, condition: FilterCondition): ScopedCondition {
  if (condition.field === 'notes' || condition.field === 'imported_payee') {
    return compileTextCondition(database, condition);
  }
  const sqlCondition = buildUnscopedCondition(database, condition);
  return () => sqlCondition;
}

function buildUnscopedCondition(database: RowReader, condition: FilterCondition): SqlCondition {
  const { field, value } = condition;
  if (isReferenceField(field)) {
    return buildReferenceCondition(database, field, condition);
  }
  if (field === 'amount') {
    return buildAmountCondition(condition);
  }
  if (field === 'date') {
    return buildDateCondition(condition);
  }
  return { sql: `(${FLAG_SQL[field]}) = ?`, parameters: [Number(value)] };
}
