import type { Database } from '../../storage/database/database';
import type { Flag } from '../../storage/database/synced-tables';
import type { Amount } from '../../foundation/money/amount';
import { createPayeeFinder, findPayee, type Payee } from '../payees/payee-queries';
import { getBudgetMinorUnit } from '../preferences/format-preferences';

type Lookup<Row> = (key: string | null) => Row | null;

/** The live rows that rules refer to. Each key is read once, so create an instance for each batch of work. */
export interface RuleLookups {
  findAccount: Lookup<{ id: string; name: string | null; groupId: string | null; isOffBudget: Flag }>;
  findCategory: Lookup<{ id: string; name: string | null; groupId: string | null }>;
  findPayee: Lookup<Payee>;
  findPayeeByName: Lookup<Payee>;
  /** A calculated amount is rounded to a multiple of this. */
  minorUnit: Amount;
}

const ACCOUNT_SQL =
  'SELECT id, name, account_group_id AS groupId, offbudget AS isOffBudget FROM accounts WHERE id = ? AND tombstone = 0';
const CATEGORY_SQL = 'SELECT id, name, cat_group AS groupId FROM categories WHERE id = ? AND tombstone = 0';

export function createRuleLookups(database: Database): RuleLookups {
  return {
    findAccount: memoizeLookup((id) => database.selectRow(ACCOUNT_SQL, [id])),
    findCategory: memoizeLookup((id) => database.selectRow(CATEGORY_SQL, [id])),
    findPayee: memoizeLookup((id) => findPayee(database, id)),
    findPayeeByName: memoizeLookup(createPayeeFinder(database)),
    minorUnit: getBudgetMinorUnit(database),
  };
}

function memoizeLookup<Row>(findRow: (key: string) => Row | null): Lookup<Row> {
  const rows = new Map<string, Row | null>();
  return (key) => {
    if (key === null) {
      return null;
    }
    if (!rows.has(key)) {
      rows.set(key, findRow(key));
    }
    return rows.get(key) ?? null;
  };
}
