import { compileFilter } from '../../domain/filters/compile-filter';
import { filterSchema, type Filter } from '../../domain/filters/filter';
import { scanTransactions, type DateRange } from '../../storage/database/scan-transactions';
import { timeFrameSchema } from '../time-frame';
import type { CardContext } from './card-type';

/** The keys of a card with a filter. Add a type's own keys with `merge`. */
export const filterMetaSchema = filterSchema.partial();

/** The keys of a card with a filter and a time frame. */
export const timeFrameMetaSchema = filterMetaSchema.merge({ 'timeFrame?': timeFrameSchema });

export function getCardFilter({ conditions = [], conditionsOp = 'and' }: Partial<Filter>): Filter {
  return { conditions, conditionsOp };
}

interface RowQuery extends DateRange {
  /** A row must match each of them. */
  filters: Filter[];
  /** The result columns, selected from `client_live_transactions AS txn`. */
  columnsSql: string;
  /** Follows the WHERE conditions, so it can start with AND, GROUP BY or ORDER BY. */
  clausesSql?: string;
}

/**
 * Runs a query on the matching transactions, with split lines in place of their parents. It runs once for each chunk of
 * dates, newest first, so a group that spans several dates can occur several times.
 */
export function scanMatchingRows<Row>(
  { database, signal }: Pick<CardContext, 'database' | 'signal'>,
  { filters, startDate, endDate, columnsSql, clausesSql = '' }: RowQuery,
): Promise<Row[]> {
  const buildCondition = compileFilter(database, ...filters);
  return scanTransactions(database, { signal, startDate, endDate }, (bounds) => {
    const { sql, parameters } = buildCondition(bounds);
    return database.selectRows<Row>(
      `SELECT ${columnsSql} FROM client_live_transactions AS txn WHERE txn.isParent = 0 AND ${sql} ${clausesSql}`,
      parameters,
    );
  });
}
