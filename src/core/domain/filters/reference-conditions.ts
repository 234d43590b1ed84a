import {
  joinConditions,
  negateCondition,
  VALUE_LIST_SQL,
  type SqlCondition,
} from '../../storage/database/sql-condition';
import { compilePatternTest } from '../rules/compile-text-test';
import type { FilterCondition, RowReader } from './filter';
import { compileContainsTest } from './text-conditions';

/** The live row that a transaction refers to, after merges. Both fields are null when there is none. */
interface Target {
  id: string | null;
  name: string | null;
}

export type TargetTest = (target: Target) => boolean;

const NO_TARGET: Target = { id: null, name: null };
const ID_OPERATORS = ['is', 'isNot', 'oneOf', 'notOneOf'];

const ACCOUNT_MATCH_SQL = `txn.accountId IN (${VALUE_LIST_SQL})`;
const CATEGORY_MATCH_SQL = `txn.isParent = 0 AND txn.unmappedCategoryId IN (${VALUE_LIST_SQL})`;
const MAPPED_CATEGORIES_SQL = 'category_mapping m JOIN categories c ON c.id = m.transferId AND c.tombstone = 0';

/** `targetsSql` selects the `Target` of each id that a transaction can store. `matchSql` takes a list of those ids. */
const REFERENCE_FIELDS = {
  account: {
    matchSql: ACCOUNT_MATCH_SQL,
    targetsSql: 'SELECT id AS storedId, id, name FROM accounts WHERE tombstone = 0',
  },
  account_group: {
    matchSql: ACCOUNT_MATCH_SQL,
    targetsSql: `SELECT a.id AS storedId, g.id, g.name FROM accounts a
      JOIN account_groups g ON g.id = a.account_group_id AND g.tombstone = 0 WHERE a.tombstone = 0`,
  },
  category: {
    matchSql: CATEGORY_MATCH_SQL,
    targetsSql: `SELECT m.id AS storedId, c.id, c.name FROM ${MAPPED_CATEGORIES_SQL}`,
  },
  category_group: {
    matchSql: CATEGORY_MATCH_SQL,
    targetsSql: `SELECT m.id AS storedId, g.id, g.name FROM ${MAPPED_CATEGORIES_SQL}
      JOIN category_groups g ON g.id = c.cat_group AND g.tombstone = 0`,
  },
  payee: {
    matchSql: `txn.unmappedPayeeId IN (${VALUE_LIST_SQL})`,
    targetsSql: `SELECT m.id AS storedId, p.id, IFNULL(a.name, p.name) AS name FROM payee_mapping m
      JOIN payees p ON p.id = m.targetId AND p.tombstone = 0 LEFT JOIN accounts a ON a.id = p.transfer_acct
      WHERE p.transfer_acct IS NULL OR a.tombstone = 0`,
  },
};

type ReferenceField = keyof typeof REFERENCE_FIELDS;

export function isReferenceField(field: string): field is ReferenceField {
  return Object.hasOwn(REFERENCE_FIELDS, field);
}

/** Tests each account, category or payee once, and returns a condition on the ids that the transactions store. */
export function buildReferenceCondition(
  database: RowReader,
  field: ReferenceField,
  condition: FilterCondition,
): SqlCondition {
  if (condition.op === 'onBudget' || condition.op === 'offBudget') {
    return {
      sql: '+txn.accountId IN (SELECT id FROM accounts WHERE tombstone = 0 AND offbudget = ?)',
      parameters: [Number(condition.op === 'offBudget')],
    };
  }
  const { matchSql, targetsSql } = REFERENCE_FIELDS[field];
  const isMatch = compileTargetTest(condition);
  // A missing target has no id to list, so a condition that matches one lists the ids that do not match.
  const isNegated = isMatch(NO_TARGET);
  const storedIds = listTestedTargets(database, targetsSql, condition)
    .filter((target) => isMatch(target) !== isNegated)
    .map((target) => target.storedId);
  const listCondition = { sql: matchSql, parameters: [JSON.stringify(storedIds)] };
  const isUncategorized = field === 'category' && condition.op === 'is' && isNegated;
  return joinConditions([
    isNegated ? negateCondition(listCondition) : listCondition,
    isUncategorized && { sql: 'txn.transferId IS NULL AND txn.isParent = 0', parameters: [] },
  ]);
}

/** Returns the rows of `targetsSql`. A condition on ids needs only those rows, because all others match like `NO_TARGET`. */
function listTestedTargets(
  database: RowReader,
  targetsSql: string,
  { op, value }: FilterCondition,
): (Target & { storedId: string })[] {
  const ids: unknown[] = [value].flat();
  return ID_OPERATORS.includes(op) && ids.every((id) => typeof id === 'string')
    ? database.selectRows(`SELECT * FROM (${targetsSql}) WHERE +id IN (${VALUE_LIST_SQL})`, [JSON.stringify(ids)])
    : database.selectRows(targetsSql);
}

export function compileTargetTest({ op, value = null }: FilterCondition): TargetTest {
  const ids = new Set(Array.isArray(value) ? value : [value]);
  switch (op) {
    case 'is':
    case 'oneOf':
      return ({ id }) => ids.has(id);
    case 'isNot':
    case 'notOneOf':
      return ({ id }) => ids.size > 0 && !ids.has(id);
    default: {
      const testName = op === 'matches' ? compilePatternTest(String(value)) : compileContainsTest(String(value));
      return ({ name }) => (op === 'doesNotContain' ? name === null || !testName(name) : testName(name ?? ''));
    }
  }
}
