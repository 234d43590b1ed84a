import type { Database } from '../database/database';
import { scanTransactions, type DateRange } from '../database/scan-transactions';
import { joinConditions } from '../database/sql-condition';
import { parseTags } from '../encoding/parse-tags';
import { sumAmounts, type Amount } from '../money/amount';
import { ENTRY_COLUMNS_SQL, type RegisterEntry } from './list-register-transactions';
import { REGISTER_ORDER_SQL } from './transaction-queries';

/** A row must match every field that is set. */
export interface TransactionListFilter extends DateRange {
  categoryId?: string;
  groupId?: string;
  payeeId?: string;
  /** Case-sensitive, and without the `#`. */
  tag?: string;
}

/** A tag in a split's notes applies to each of its lines. */
const NOTES_WITH_PARENT_SQL = `IFNULL(notes, '') || ' ' || IFNULL(
  (SELECT parent.notes FROM transactions AS parent WHERE entry.isChild = 1 AND parent.id = entry.parentId), '')`;

/** Lists and sums split lines instead of their parents, so that a category's total equals the budget's. */
export async function listFilteredTransactions(
  database: Database,
  signal: AbortSignal | undefined,
  { categoryId, groupId, payeeId, tag, startDate, endDate }: TransactionListFilter,
): Promise<{ entries: RegisterEntry[]; total: Amount }> {
  const condition = joinConditions([
    { sql: 'isParent = 0', parameters: [] },
    categoryId !== undefined && { sql: 'categoryId = ?', parameters: [categoryId] },
    groupId !== undefined && {
      sql: 'categoryId IN (SELECT id FROM categories WHERE cat_group = ?)',
      parameters: [groupId],
    },
    (categoryId ?? groupId) !== undefined && {
      sql: '+accountId IN (SELECT id FROM accounts WHERE offbudget = 0)',
      parameters: [],
    },
    payeeId !== undefined && { sql: 'payeeId = ?', parameters: [payeeId] },
    tag !== undefined && { sql: `instr(${NOTES_WITH_PARENT_SQL}, ?) > 0`, parameters: [`#${tag}`] },
  ]);
  const entries = await scanTransactions(database, { signal, startDate, endDate }, (bounds) => {
    const rows = database.selectRows<RegisterEntry & { allNotes: string }>(
      `SELECT ${ENTRY_COLUMNS_SQL}, ${NOTES_WITH_PARENT_SQL} AS allNotes FROM client_live_transactions AS entry
       WHERE date BETWEEN ? AND ? AND ${condition.sql} ORDER BY ${REGISTER_ORDER_SQL}`,
      [...bounds, ...condition.parameters],
    );
    // The SQL condition also matches longer tags and escaped ones.
    return tag === undefined ? rows : rows.filter((row) => parseTags(row.allNotes).includes(tag));
  });
  return { entries, total: sumAmounts(entries, (entry) => entry.amount) };
}
