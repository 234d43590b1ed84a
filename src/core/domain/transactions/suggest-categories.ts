import type { Amount } from '../../foundation/money/amount';
import { listCategoryGroups, type Category } from '../categories/list-category-groups';
import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getOwedCategoryId } from '../categories/owed-category';
import { runRulesOnDraft } from './run-rules-on-draft';
import type { Transaction } from './transaction';

const MAX_SUGGESTION_COUNT = 6;
const MAX_RECENT_COUNT = 5;

/** These bound the cost of a suggestion in a large budget. */
const PAYEE_SAMPLE_SIZE = 50;
const RECENT_SAMPLE_SIZE = 500;

const RECENT_SAMPLE_SQL = `
  SELECT categoryId, amount FROM client_live_transactions WHERE isStartingBalance = 0
  ORDER BY date DESC, sortOrder DESC LIMIT ${RECENT_SAMPLE_SIZE}`;

interface SampleRow {
  categoryId: string | null;
  amount: Amount;
}

/** Returns the payee's latest visible category. A transaction in the direction of `isInflow` takes precedence. */
export function findLastCategoryId(database: Database, payeeId: string | null, isInflow = false): string | null {
  return resolveSuggestions(database, listPayeeCategoryIds(database, payeeId, isInflow))[0]?.id ?? null;
}

/** Returns the expense categories of the newest transactions, newest first. */
export function listRecentCategoryIds(database: Database): string[] {
  const categoryIds = database.selectRows<SampleRow>(RECENT_SAMPLE_SQL).map((row) => row.categoryId);
  return resolveSuggestions(database, categoryIds)
    .filter(({ isIncome }) => !isIncome)
    .slice(0, MAX_RECENT_COUNT)
    .map(({ id }) => id);
}

/** Returns the category that the rules set, then those of the payee's history, then the most used ones. */
export function suggestCategories(database: Database, transaction: Transaction, today: CalendarDate): Category[] {
  return resolveSuggestions(database, [
    runRulesOnDraft(database, transaction, today).categoryId,
    ...listPayeeCategoryIds(database, transaction.payeeId, transaction.amount > 0),
    ...listFrequentCategoryIds(database, transaction.amount > 0),
  ]).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the payee's categories, newest first. Those used in the direction of `isInflow` come first. */
function listPayeeCategoryIds(database: Database, payeeId: string | null, isInflow: boolean): (string | null)[] {
  const rows = database.selectRows<SampleRow>(
    `SELECT categoryId, amount FROM client_live_transactions
     WHERE unmappedPayeeId IN (SELECT id FROM payee_mapping WHERE targetId = ?) AND +unmappedCategoryId IS NOT NULL
     ORDER BY date DESC, sortOrder DESC LIMIT ${PAYEE_SAMPLE_SIZE}`,
    [payeeId],
  );
  const sameDirectionRows = rows.filter(({ amount }) => (isInflow ? amount > 0 : amount <= 0));
  return [...sameDirectionRows, ...rows].map((row) => row.categoryId);
}

/** Returns the recently used categories by frequency. Those used in the direction of `isInflow` come first. */
function listFrequentCategoryIds(database: Database, isInflow: boolean): (string | null)[] {
  const rows = database.selectRows<{ categoryId: string | null }>(
    `SELECT categoryId FROM (${RECENT_SAMPLE_SQL})
     GROUP BY categoryId ORDER BY sum((amount > 0) = ?) DESC, count(*) DESC`,
    [Number(isInflow)],
  );
  return rows.map((row) => row.categoryId);
}

/** Returns the distinct categories of `categoryIds`, without hidden ones and without the owed category. */
function resolveSuggestions(database: Database, categoryIds: readonly (string | null)[]): Category[] {
  const owedCategoryId = getOwedCategoryId(database);
  const categories = listCategoryGroups(database)
    .flatMap((group) => (group.isHidden ? [] : group.categories))
    .filter((category) => !category.isHidden && category.id !== owedCategoryId);
  return [...new Set(categoryIds)].flatMap((categoryId) => categories.filter(({ id }) => id === categoryId));
}
