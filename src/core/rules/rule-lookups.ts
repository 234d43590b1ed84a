import type { Database } from '../database/database';
import type { SyncedTables } from '../database/synced-tables';
import { findPayee, findPayeeByName, listPayees, type Payee } from '../payees/payee-queries';

interface RuleAccount {
  id: string;
  groupId: string | null;
  isOffBudget: boolean;
}

type Lookup<Row> = (key: string | null) => Row | null;

/** The live rows that rules refer to. Each key is read once, so create an instance for each batch of work. */
export interface RuleLookups {
  findAccount: Lookup<RuleAccount>;
  findCategory: Lookup<{ id: string; groupId: string | null }>;
  findPayee: Lookup<Payee>;
  findPayeeByName: Lookup<Payee>;
}

const CATEGORY_SQL = 'SELECT id, cat_group AS groupId FROM categories WHERE id = ? AND tombstone = 0';

export function createRuleLookups(database: Database): RuleLookups {
  let payees: Payee[] | undefined;
  return {
    findAccount: memoizeLookup((id) => findAccount(database, id)),
    findCategory: memoizeLookup((id) => database.selectRow(CATEGORY_SQL, [id])),
    findPayee: memoizeLookup((id) => findPayee(database, id)),
    findPayeeByName: memoizeLookup((name) => findPayeeByName((payees ??= listPayees(database)), name)),
  };
}

function findAccount(database: Database, id: string): RuleAccount | null {
  // An older budget file has no account_group_id column, so the query cannot name it.
  const row = database.selectRow<SyncedTables['accounts']>('SELECT * FROM accounts WHERE id = ? AND tombstone = 0', [
    id,
  ]);
  return row && { id, groupId: row.account_group_id ?? null, isOffBudget: row.offbudget === 1 };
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
