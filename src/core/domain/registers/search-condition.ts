import { listCategoryGroups } from '../categories/list-category-groups';
import type { Database } from '../../storage/database/database';
import { joinConditions, VALUE_LIST_SQL, type SqlCondition } from '../../storage/database/sql-condition';
import { foldText } from '../../foundation/text/fold-text';
import { AMOUNT_SCALE } from '../../foundation/money/amount';
import { normalizeDigits } from '../../foundation/money/normalize-digits';
import { parseAmountText } from '../../foundation/money/parse-amount-text';
import type { AmountTextOptions } from '../../foundation/money/parse-number-text';
import { listPayees } from '../payees/payee-queries';
import { getDisplayPreferences } from '../preferences/get-display-preferences';

/** One word of the search text. */
interface SearchTerm {
  foldedText: string;
  /** One condition for each field that can match. */
  fieldConditions: (SqlCondition | false)[];
}

const PAYEE_MATCH_SQL = `+unmappedPayeeId IN (SELECT id FROM payee_mapping WHERE targetId IN (${VALUE_LIST_SQL}))`;
const CATEGORY_MATCH_SQL = `isParent = 0
  AND +unmappedCategoryId IN (SELECT id FROM category_mapping WHERE transferId IN (${VALUE_LIST_SQL}))`;

export function parseSearchTerms(database: Database, searchText: string): SearchTerm[] {
  const words = foldText(searchText).match(/\S+/g);
  if (words === null) {
    return [];
  }
  const { currencyCode, moneyFormat } = getDisplayPreferences(database, false);
  const findPayeeIds = createNameMatcher(listPayees(database));
  const findCategoryIds = createNameMatcher(listCategoryGroups(database).flatMap((group) => group.categories));
  return words.map((word) => ({
    foldedText: word,
    fieldConditions: [
      buildValueListCondition(PAYEE_MATCH_SQL, findPayeeIds(word)),
      buildValueListCondition(CATEGORY_MATCH_SQL, findCategoryIds(word)),
      buildAmountCondition(word, { currencyCode, numberFormat: moneyFormat.numberFormat }),
      { sql: 'notes IS NOT NULL AND instr(lower(notes), ?) > 0', parameters: [word] },
    ],
  }));
}

/**
 * Returns a condition on `client_live_transactions AS txn`: each of `terms` matches the transaction or one of its split
 * lines. It is valid only for the rows within `scope`.
 */
export function createSearchCondition(database: Database, terms: SearchTerm[], scope: SqlCondition): SqlCondition {
  // SQLite folds only ASCII, so notes with other characters are matched in JavaScript.
  const findNotes = createNameMatcher(
    database.selectRows(
      `SELECT DISTINCT notes AS id, notes AS name FROM client_live_transactions
       WHERE length(notes) < length(CAST(notes AS BLOB)) AND ${scope.sql}`,
      scope.parameters,
    ),
  );
  return joinConditions(
    terms.map(({ foldedText, fieldConditions }) => {
      const notesCondition = buildValueListCondition(`notes IN (${VALUE_LIST_SQL})`, findNotes(foldedText));
      const { sql, parameters } = joinConditions([...fieldConditions, notesCondition], 'OR');
      return {
        sql: `${sql} OR (isParent = 1 AND EXISTS (
          SELECT 1 FROM client_live_transactions WHERE parentId = txn.id AND isChild = 1 AND (${sql})))`,
        parameters: [...parameters, ...parameters],
      };
    }),
  );
}

/** Binds `values` to the one `VALUE_LIST_SQL` in `sql`. Returns false when `values` is empty. */
function buildValueListCondition(sql: string, values: string[]): SqlCondition | false {
  return values.length > 0 && { sql, parameters: [JSON.stringify(values)] };
}

/** Returns a function that lists the ids of the rows whose name contains `foldedText`. */
function createNameMatcher(rows: { id: string; name: string }[]): (foldedText: string) => string[] {
  const foldedRows = rows.map(({ id, name }) => ({ id, foldedName: foldText(name) }));
  return (foldedText) => foldedRows.filter((row) => row.foldedName.includes(foldedText)).map((row) => row.id);
}

/**
 * Returns a condition for the amount in `word`, or false. Omitted decimals match any digit: "12.5" is 12.50 to 12.59.
 */
function buildAmountCondition(word: string, options: AmountTextOptions): SqlCondition | false {
  const parsed = parseAmountText(word, options);
  if (!parsed.isOk) {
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
