import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import type { DateRange } from '../../storage/database/scan-transactions';
import { IS_ON_BUDGET_SQL, joinConditions, type SqlCondition } from '../../storage/database/sql-condition';
import { createReferenceConditions, createTagConditions } from '../filters/create-conditions';
import { createFilter, type Filter } from '../filters/filter';
import { ANY_TAG_GLOB } from '../filters/text-conditions';
import { FLOW_SQL, type Flow } from './flow-conditions';
import { listRegisterTransactions, type RegisterFilter, type RegisterItem } from './list-register-transactions';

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

const MISSING_FIELD_CONDITIONS: Record<OptionalField, SqlCondition> = {
  category: { sql: 'categoryId IS NULL', parameters: [] },
  group: { sql: '(SELECT cat_group FROM categories WHERE id = txn.categoryId) IS NULL', parameters: [] },
  payee: { sql: 'payeeId IS NULL', parameters: [] },
  tag: { sql: `' ' || ${NOTES_WITH_PARENT_SQL} NOT GLOB ?`, parameters: [ANY_TAG_GLOB] },
};

/** Lists and sums split lines instead of their parents, so that a category's total equals the budget's. */
export async function listFilteredTransactions(
  database: Database,
  signal: AbortSignal | undefined,
  filter: TransactionListFilter,
): Promise<{ items: RegisterItem[]; total: Amount }> {
  const items = await listRegisterTransactions(database, signal, toRegisterFilter(filter));
  return { items, total: sumAmounts(items, (item) => item.amount) };
}

export function toRegisterFilter(filter: TransactionListFilter): RegisterFilter {
  const { categoryId, groupId, payeeId, tag, missingField, flow, filters = [], startDate, endDate } = filter;
  const referenceConditions = Object.entries({ category: categoryId, category_group: groupId, payee: payeeId }).flatMap(
    ([field, id]) => (id === undefined ? [] : createReferenceConditions(field, [id])),
  );
  const tagConditions = tag === undefined ? [] : createTagConditions([tag]);
  return {
    accountId: null,
    startDate,
    endDate,
    filters: [createFilter([...referenceConditions, ...tagConditions]), ...filters],
    lineCondition: joinConditions([
      { sql: flow === undefined ? 'true' : FLOW_SQL[flow], parameters: [] },
      (categoryId ?? groupId) !== undefined && { sql: IS_ON_BUDGET_SQL, parameters: [] },
      missingField !== undefined && MISSING_FIELD_CONDITIONS[missingField],
    ]),
  };
}
