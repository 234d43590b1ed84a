import { listCategoryGroups } from '../budget/list-category-groups';
import type { Database } from '../database/database';
import { joinConditions, type SqlCondition } from '../database/sql-condition';
import { foldText } from '../encoding/fold-text';
import { AMOUNT_SCALE, type Amount } from '../money/amount';
import { normalizeDigits } from '../money/normalize-digits';
import { parseAmountText } from '../money/parse-amount-text';
import type { AmountTextOptions } from '../money/parse-number-text';
import { listPayees } from '../payees/payee-queries';
import { getDisplayPreferences } from '../preferences/get-display-preferences';

interface AmountRange {
  minMagnitude: Amount;
  maxMagnitude: Amount;
  /** 0 matches inflows and outflows. */
  sign: number;
}

/** One word of the search text, with the payees, categories and amounts that it matches. */
interface SearchTerm {
  foldedText: string;
  payeeIds: string[];
  categoryIds: string[];
  amountRange: AmountRange | null;
}

// The unary plus keeps SQLite on the date index.
const ROW_MATCH_SQL = `
  +unmappedPayeeId IN (SELECT id FROM payee_mapping WHERE targetId IN (SELECT value FROM json_each(?)))
  OR (isParent = 0 AND +unmappedCategoryId IN (
    SELECT id FROM category_mapping WHERE transferId IN (SELECT value FROM json_each(?))))
  OR instr(lower(notes), ?) > 0
  OR notes IN (SELECT value FROM json_each(?))
  OR (abs(amount) BETWEEN ? AND ? AND amount * ? >= 0)`;

const TERM_MATCH_SQL = `${ROW_MATCH_SQL}
  OR (isParent = 1 AND EXISTS (
    SELECT 1 FROM client_live_transactions WHERE parentId = entry.id AND isChild = 1 AND (${ROW_MATCH_SQL})))`;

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
    payeeIds: findPayeeIds(word),
    categoryIds: findCategoryIds(word),
    amountRange: parseAmountRange(word, { currencyCode, numberFormat: moneyFormat.numberFormat }),
  }));
}

/**
 * A condition on `client_live_transactions AS entry`: every term matches the transaction or one of its split lines. It
 * is valid only for the rows within `scope`.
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
    terms.map(({ foldedText, payeeIds, categoryIds, amountRange }) => {
      const rowParameters = [
        JSON.stringify(payeeIds),
        JSON.stringify(categoryIds),
        foldedText,
        JSON.stringify(findNotes(foldedText)),
        amountRange?.minMagnitude ?? null,
        amountRange?.maxMagnitude ?? null,
        amountRange?.sign ?? null,
      ];
      return { sql: TERM_MATCH_SQL, parameters: [...rowParameters, ...rowParameters] };
    }),
  );
}

/** Returns a function that lists the ids of the rows whose name contains `foldedText`. */
function createNameMatcher(rows: { id: string; name: string }[]): (foldedText: string) => string[] {
  const foldedRows = rows.map(({ id, name }) => ({ id, foldedName: foldText(name) }));
  return (foldedText) => foldedRows.filter((row) => row.foldedName.includes(foldedText)).map((row) => row.id);
}

/** Decimals that were not typed match any digit: "12" is 12.00 to 12.99, and "12.5" is 12.50 to 12.59. */
function parseAmountRange(word: string, options: AmountTextOptions): AmountRange | null {
  const parsed = parseAmountText(word, options);
  if (parsed.status !== 'valid') {
    return null;
  }
  const decimalCount = /[.,](\d\d?)\D*$/.exec(normalizeDigits(word))?.[1]?.length ?? 0;
  const minMagnitude = Math.abs(parsed.amount);
  const hasSign = parsed.amount < 0 || word.startsWith('+');
  return {
    minMagnitude,
    maxMagnitude: minMagnitude + AMOUNT_SCALE / 10 ** decimalCount - 1,
    sign: hasSign ? Math.sign(parsed.amount) : 0,
  };
}
