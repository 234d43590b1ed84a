import { type } from 'arktype';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { compileFilter } from '../../domain/filters/compile-filter';
import { filterConditionsSchema, isApplicableCondition, type Filter } from '../../domain/filters/filter';
import { compileTargetTest } from '../../domain/filters/reference-conditions';
import { isRuleField } from '../../domain/rules/rule-fields';
import type { Database } from '../../storage/database/database';
import { scanTransactions, type DateRange } from '../../storage/database/scan-transactions';
import { timeFrameSchema } from '../time-frame';
import type { ScanContext } from './card-type';

/** Rejects an unknown field, because the release of Actual that stored it would not ignore that condition. */
export const cardConditionsSchema = filterConditionsSchema.narrow((conditions) =>
  conditions.every(({ field, customName }) => Boolean(customName) || isRuleField(field)),
);

/** The keys of a card with a filter. Add a type's own keys with `merge`. */
export const filterMetaSchema = type({ 'conditions?': cardConditionsSchema, 'conditionsOp?': "'and' | 'or'" });

/** The keys of a card with a filter and a time frame. */
export const timeFrameMetaSchema = filterMetaSchema.merge({ 'timeFrame?': timeFrameSchema });

export function getCardFilter({ conditions = [], conditionsOp = 'and' }: Partial<Filter>): Filter {
  return { conditions, conditionsOp };
}

/**
 * Returns the `categories` whose budgeted amounts a report with `filter` counts. Only the conditions on a category or
 * its group apply. As in Actual, an invalid one disables all of them.
 */
export function filterCategories<Item extends { id: string | null; name: string; groupId: string | null }>(
  database: Database,
  categories: Item[],
  filter: Filter,
  compileTest = compileTargetTest,
): Item[] {
  const conditions = filter.conditions.filter(
    ({ field, customName }) => !customName && (field === 'category' || field === 'category_group'),
  );
  if (conditions.length === 0 || !conditions.every(isApplicableCondition)) {
    return categories;
  }
  const groupNames = new Map<string | null, string>(listCategoryGroups(database).map(({ id, name }) => [id, name]));
  const tests = conditions.map((condition) => {
    const isMatch = compileTest(condition);
    return ({ id, name, groupId }: Item) =>
      isMatch(
        condition.field === 'category'
          ? { id, name: id && name }
          : { id: groupId, name: groupNames.get(groupId) ?? null },
      );
  });
  return categories.filter((category) =>
    filter.conditionsOp === 'or' ? tests.some((test) => test(category)) : tests.every((test) => test(category)),
  );
}

export interface RowSelection extends DateRange {
  /** A row must match each of them. */
  filters: Filter[];
}

interface RowQuery extends RowSelection {
  /** The result columns, selected from `client_live_transactions AS txn`. */
  columnsSql: string;
  joinSql?: string;
  /** Follows the WHERE conditions, so it can start with AND, GROUP BY or ORDER BY. */
  clausesSql?: string;
}

/**
 * Runs a query on the matching transactions, with split lines in place of their parents. It runs once for each chunk of
 * dates, newest first, so a group that spans several dates can occur several times.
 */
export function scanMatchingRows<Row>(
  { database, signal }: ScanContext,
  { filters, startDate, endDate, columnsSql, joinSql = '', clausesSql = '' }: RowQuery,
): Promise<Row[]> {
  const buildCondition = compileFilter(database, ...filters);
  return scanTransactions(database, { signal, startDate, endDate }, (bounds) => {
    const { sql, parameters } = buildCondition(bounds);
    return database.selectRows<Row>(
      `SELECT ${columnsSql} FROM client_live_transactions AS txn ${joinSql}
       WHERE txn.isParent = 0 AND ${sql} ${clausesSql}`,
      parameters,
    );
  });
}
