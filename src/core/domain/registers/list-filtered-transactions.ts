import type { Database } from '../../storage/database/database';
import { scanTransactions, type DateRange } from '../../storage/database/scan-transactions';
import { IS_ON_BUDGET_SQL, joinConditions } from '../../storage/database/sql-condition';
import { parseTags } from '../../foundation/text/parse-tags';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { compileFilter } from '../filters/compile-filter';
import type { Filter } from '../filters/filter';
import { FLOW_SQL, type Flow } from './flow-conditions';
import { REGISTER_ITEM_COLUMNS_SQL, type RegisterItem } from './list-register-transactions';
import { REGISTER_ORDER_SQL } from '../transactions/transaction-queries';

export const OPTIONAL_FIELDS = ['category', 'group', 'payee', 'tag'] as const;
export type OptionalField = (typeof OPTIONAL_FIELDS)[number];

/** A row must match every field that is set. */
export interface TransactionListFilter extends DateRange {
  categoryId?: string;
  groupId?: string;
  payeeId?: string;
  /** Case-sensitive, and without the `#`. */
  tag?: string;
  /** Matches the rows that have no value for this field. */
  missingField?: OptionalField;
  flow?: Flow;
  filters?: Filter[];
}

/** A tag in a split's notes applies to each of its lines. The query must name its transaction `txn`. */
export const NOTES_WITH_PARENT_SQL = `IFNULL(notes, '') || ' ' || IFNULL(
  (SELECT parent.notes FROM transactions AS parent WHERE txn.isChild = 1 AND parent.id = txn.parentId), '')`;

/** Lists and sums split lines instead of their parents, so that a category's total equals the budget's. */
export async function listFilteredTransactions(
  database: Database,
  signal: AbortSignal | undefined,
  { categoryId, groupId, payeeId, tag, missingField, flow, filters = [], startDate, endDate }: TransactionListFilter,
): Promise<{ items: RegisterItem[]; total: Amount }> {
  const condition = joinConditions([
    { sql: 'isParent = 0', parameters: [] },
    categoryId !== undefined && { sql: 'categoryId = ?', parameters: [categoryId] },
    groupId !== undefined && {
      sql: 'categoryId IN (SELECT id FROM categories WHERE cat_group = ?)',
      parameters: [groupId],
    },
    (categoryId ?? groupId) !== undefined && { sql: IS_ON_BUDGET_SQL, parameters: [] },
    payeeId !== undefined && { sql: 'payeeId = ?', parameters: [payeeId] },
    tag !== undefined && { sql: `instr(${NOTES_WITH_PARENT_SQL}, ?) > 0`, parameters: [`#${tag}`] },
    missingField === 'category' && { sql: 'categoryId IS NULL', parameters: [] },
    missingField === 'group' && {
      sql: '(SELECT cat_group FROM categories WHERE id = txn.categoryId) IS NULL',
      parameters: [],
    },
    missingField === 'payee' && { sql: 'payeeId IS NULL', parameters: [] },
    flow !== undefined && { sql: FLOW_SQL[flow], parameters: [] },
  ]);
  const buildFilterCondition = compileFilter(database, ...filters);
  const items = await scanTransactions(database, { signal, startDate, endDate }, (bounds) => {
    const { sql, parameters } = joinConditions([buildFilterCondition(bounds), condition]);
    const rows = database.selectRows<RegisterItem & { allNotes: string }>(
      `SELECT ${REGISTER_ITEM_COLUMNS_SQL}, ${NOTES_WITH_PARENT_SQL} AS allNotes FROM client_live_transactions AS txn
       WHERE ${sql} ORDER BY ${REGISTER_ORDER_SQL}`,
      parameters,
    );
    // SQL cannot distinguish a tag from a longer tag or an escaped one.
    return rows
      .filter((row) => tag === undefined || parseTags(row.allNotes).includes(tag))
      .filter((row) => missingField !== 'tag' || parseTags(row.allNotes).length === 0);
  });
  return { items, total: sumAmounts(items, (item) => item.amount) };
}
