import {
  joinConditions,
  negateCondition,
  VALUE_LIST_SQL,
  type SqlCondition,
} from '../../storage/database/sql-condition';
import { compilePatternTest, type TextTest } from '../rules/compile-text-test';
import type { FilterCondition, RowReader } from './filter';

/** Returns a condition that is valid only for the rows within `scope`. */
export type ScopedCondition = (scope: SqlCondition) => SqlCondition;

const NO_MATCH: SqlCondition = { sql: 'false', parameters: [] };

const NOTES_SQL = "IFNULL(txn.notes, '')";
/** NULL unless the row is a split line. */
const PARENT_NOTES_SQL = `iif(txn.isChild = 1,
  (SELECT IFNULL(parent.notes, '') FROM transactions AS parent WHERE parent.id = txn.parentId), NULL)`;

/** The characters that end a tag, for a GLOB class: `#` and JavaScript's `\s`. */
const TAG_END_CHARACTERS = '#\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff';
/** Matches text that has any tag. The text must start with a space. */
export const ANY_TAG_GLOB = `*[^#]#[^${TAG_END_CHARACTERS}]*`;

/** The letters without a decomposition that Actual's filters fold. `foldText` folds more, and would match more rows. */
const FOLDED_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', ß: 'ss', œ: 'oe', ı: 'i' };

/** Returns a test for the substring `searchText` that ignores letter case and diacritics. */
export function compileContainsTest(searchText: string): TextTest {
  const foldedSearchText = foldFilterText(searchText);
  return (text) => foldFilterText(text).includes(foldedSearchText);
}

function foldFilterText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[łøßœı]/g, (letter) => FOLDED_LETTERS[letter] ?? letter)
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '');
}

/** Compiles a valid condition on `notes` or `imported_payee`. */
export function compileTextCondition(database: RowReader, condition: FilterCondition): ScopedCondition {
  const { field, op, value, ignoresParentTags } = condition;
  if (op === 'hasTags' || op === 'hasAnyTag' || op === 'hasNoneOfTags') {
    const notesExpressions = ignoresParentTags ? [NOTES_SQL] : [NOTES_SQL, PARENT_NOTES_SQL];
    return () => buildTagListCondition(op, parseTagList(String(value)), notesExpressions);
  }
  const operands = (Array.isArray(value) ? value.filter(Boolean) : [value]).map((item) => String(item).toLowerCase());
  if (operands.length === 0) {
    return () => NO_MATCH;
  }
  const columnSql = field === 'notes' ? 'txn.notes' : 'txn.importedPayee';
  const testsParent = field === 'notes' && op !== 'isNot' && value !== '';
  const textExpressions = [`IFNULL(${columnSql}, '')`, ...(testsParent ? [PARENT_NOTES_SQL] : [])];
  const isMatch = compilePositiveTest(op, operands);

  return (scope) => {
    const matches = textExpressions.map((textSql) => buildTextMatch(database, textSql, isMatch, scope));
    const anyMatch = joinConditions(matches, 'OR');
    if (op === 'isNot') {
      return joinConditions([negateCondition(anyMatch), { sql: `${columnSql} IS NULL`, parameters: [] }], 'OR');
    }
    return op === 'notOneOf' || op === 'doesNotContain' ? negateCondition(anyMatch) : anyMatch;
  };
}

/** Returns the test of `operator`, or of its opposite when `operator` is a negation. `operands` are in lower case. */
function compilePositiveTest(operator: string, operands: string[]): TextTest {
  const [operand = ''] = operands;
  if (operator === 'contains' || operator === 'doesNotContain') {
    return compileContainsTest(operand);
  }
  const testLowerCase: TextTest =
    operator === 'matches' ? compilePatternTest(operand) : (text) => operands.includes(text);
  return (text) => testLowerCase(text.toLowerCase());
}

/** Tests the distinct values of `textSql` in JavaScript, because SQLite has no Unicode case folding or `REGEXP`. */
function buildTextMatch(database: RowReader, textSql: string, isMatch: TextTest, scope: SqlCondition): SqlCondition {
  const rows = database.selectRows<{ text: string | null }>(
    `SELECT DISTINCT CAST(${textSql} AS TEXT) AS text FROM client_live_transactions AS txn WHERE ${scope.sql}`,
    scope.parameters,
  );
  const texts = rows.map(({ text }) => text).filter((text) => text !== null && isMatch(text));
  return { sql: `${textSql} IN (${VALUE_LIST_SQL})`, parameters: [JSON.stringify(texts)] };
}

/** Returns the tag names in the value of a tag condition, where the `#` is optional. */
export function parseTagList(tagList: string): string[] {
  return tagList.match(/[^#\s]+/g) ?? [];
}

function buildTagListCondition(operator: string, tagNames: string[], notesExpressions: string[]): SqlCondition {
  if (tagNames.length === 0) {
    return NO_MATCH;
  }
  const tagConditions = tagNames.map((tagName) => buildTagCondition(tagName, notesExpressions));
  const tagMatch = joinConditions(tagConditions, operator === 'hasTags' ? 'AND' : 'OR');
  return operator === 'hasNoneOfTags'
    ? joinConditions([{ sql: 'txn.isParent = 0', parameters: [] }, negateCondition(tagMatch)])
    : tagMatch;
}

/** Matches the tag `tagName` in any of `notesExpressions`, but not a longer tag or one escaped as `##`. */
function buildTagCondition(tagName: string, notesExpressions: string[]): SqlCondition {
  const pattern = `*[^#]#${tagName.replace(/[*?[]/g, '[$&]')}[${TAG_END_CHARACTERS}]*`;
  // `instr` rejects most rows several times faster than GLOB.
  const matches = notesExpressions.map((notesSql) => ({
    sql: `instr(${notesSql}, ?) > 0 AND ' ' || ${notesSql} || ' ' GLOB ?`,
    parameters: [`#${tagName}`, pattern],
  }));
  return joinConditions(matches, 'OR');
}
