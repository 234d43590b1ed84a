import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { AMOUNT_SCALE } from '../../foundation/money/amount';
import { normalizeDigits } from '../../foundation/money/normalize-digits';
import { parseAmountText } from '../../foundation/money/parse-amount-text';
import type { AmountTextOptions } from '../../foundation/money/parse-number-text';
import { foldText } from '../../foundation/text/fold-text';
import type { FoldedText } from '../../storage/database/budget-caches';
import type { Database } from '../../storage/database/database';
import { joinConditions, VALUE_LIST_SQL, type SqlCondition } from '../../storage/database/sql-condition';
import { listCategoryGroups } from '../categories/list-category-groups';
import { buildAmountCondition } from '../filters/comparison-conditions';
import { OPERATOR_PATTERN, parseAmountFilter } from '../filters/parse-amount-filter';
import { splitSearchWords } from '../filters/suggest-filters';
import { listPayees } from '../payees/payee-queries';
import { getDisplayPreferences } from '../preferences/get-display-preferences';

/** One word of the search text. */
interface SearchTerm {
  foldedText: string;
  /** One condition for each field that can match. */
  fieldConditions: (SqlCondition | false)[];
  /** Set for a word such as `>100`, which tests only the amount that the list shows. */
  comparisons: SqlCondition[];
}

const CHUNK_PAYEE_COUNT = 5000;

const PAYEE_MATCH_SQL = `+unmappedPayeeId IN (SELECT id FROM payee_mapping WHERE targetId IN (${VALUE_LIST_SQL}))`;
const CATEGORY_MATCH_SQL = `isParent = 0
  AND +unmappedCategoryId IN (SELECT id FROM category_mapping WHERE transferId IN (${VALUE_LIST_SQL}))`;

export async function parseSearchTerms(
  database: Database,
  signal: AbortSignal | undefined,
  searchText: string,
): Promise<SearchTerm[]> {
  const words = splitSearchWords(searchText);
  if (words.length === 0) {
    return [];
  }
  const { currencyCode, moneyFormat } = getDisplayPreferences(database, false);
  const amountOptions = { currencyCode, numberFormat: moneyFormat.numberFormat };
  const payeeNames = await foldPayeeNames(database, signal);
  const categoryNames = foldNames(listCategoryGroups(database).flatMap((group) => group.categories));
  return words.map((word) => {
    const foldedText = foldText(word);
    return {
      foldedText,
      fieldConditions: [
        buildTextListCondition(PAYEE_MATCH_SQL, payeeNames, foldedText),
        buildTextListCondition(CATEGORY_MATCH_SQL, categoryNames, foldedText),
        buildAmountPrefixCondition(word, amountOptions),
        { sql: 'notes IS NOT NULL AND instr(lower(notes), ?) > 0', parameters: [foldedText] },
      ],
      comparisons: parseAmountFilter(word, amountOptions).map((conditions) =>
        joinConditions(conditions.map(buildAmountCondition)),
      ),
    };
  });
}

/**
 * Returns a condition on `client_live_transactions AS txn`: each of `terms` matches the row or one of its split lines,
 * or with `listsLines` the row or its parent. It is valid only for the rows within `scope`.
 */
export function createSearchCondition(
  database: Database,
  terms: SearchTerm[],
  scope: SqlCondition,
  listsLines: boolean,
): SqlCondition {
  const notes = listFoldedNotes(database, scope);
  return joinConditions(
    terms.map(({ foldedText, fieldConditions, comparisons }) => {
      const notesCondition = buildTextListCondition(`notes IN (${VALUE_LIST_SQL})`, notes, foldedText);
      const { sql, parameters } = joinConditions([...fieldConditions, notesCondition], 'OR');
      const selectMatchesSql = `SELECT 1 FROM client_live_transactions WHERE (${sql})`;
      const relatedMatchSql = listsLines
        ? `isChild = 1 AND EXISTS (${selectMatchesSql} AND id = txn.parentId)`
        : `isParent = 1 AND EXISTS (${selectMatchesSql} AND parentId = txn.id AND isChild = 1)`;
      return joinConditions([...comparisons, { sql, parameters }, { sql: relatedMatchSql, parameters }], 'OR');
    }),
  );
}

/** Returns the distinct notes within `scope` that are not ASCII, which SQLite cannot fold. Each keystroke reuses them. */
function listFoldedNotes(database: Database, scope: SqlCondition): FoldedText[] {
  const { foldedNotes } = database.caches;
  const key = scope.parameters.join();
  const sql = `SELECT DISTINCT notes AS id, notes AS name FROM client_live_transactions AS txn
    WHERE length(notes) < length(CAST(notes AS BLOB)) AND ${scope.sql}`;
  const notes = foldedNotes.get(key) ?? foldNames(database.selectRows(sql, scope.parameters));
  foldedNotes.set(key, notes);
  return notes;
}

async function foldPayeeNames(database: Database, signal: AbortSignal | undefined): Promise<FoldedText[]> {
  const payees = listPayees(database);
  const names = foldNames(payees.slice(0, CHUNK_PAYEE_COUNT));
  while (names.length < payees.length) {
    await yieldToEventLoop(signal);
    names.push(...foldNames(payees.slice(names.length, names.length + CHUNK_PAYEE_COUNT)));
  }
  return names;
}

function foldNames(rows: { id: string; name: string }[]): FoldedText[] {
  return rows.map(({ id, name }) => ({ id, foldedText: foldText(name) }));
}

/** Binds the ids of the `texts` that contain `word` to the one `VALUE_LIST_SQL` in `sql`. Returns false without any. */
function buildTextListCondition(sql: string, texts: FoldedText[], word: string): SqlCondition | false {
  const ids = texts.filter(({ foldedText }) => foldedText.includes(word)).map(({ id }) => id);
  return ids.length > 0 && { sql, parameters: [JSON.stringify(ids)] };
}

/**
 * Returns a condition for the amount in `word`, or false. Omitted decimals match any digit: "12.5" is 12.50 to 12.59.
 */
function buildAmountPrefixCondition(word: string, options: AmountTextOptions): SqlCondition | false {
  const parsed = parseAmountText(word, options);
  if (!parsed.isOk || OPERATOR_PATTERN.test(word)) {
    return false;
  }
  const decimalCount = /[.,](\d\d?)\D*$/.exec(normalizeDigits(word))?.[1]?.length ?? 0;
  const minMagnitude = Math.abs(parsed.value.amount);
  const maxMagnitude = minMagnitude + AMOUNT_SCALE / 10 ** decimalCount - 1;
  return joinConditions([
    { sql: 'abs(amount) BETWEEN ? AND ?', parameters: [minMagnitude, maxMagnitude] },
    parsed.value.amount < 0 && { sql: 'amount < 0', parameters: [] },
    word.startsWith('+') && { sql: 'amount > 0', parameters: [] },
  ]);
}
