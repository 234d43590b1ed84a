import type { Database } from '../../storage/database/database';
import { getOwedCategoryId } from '../categories/owed-category';
import type { Coordinates } from './location-provider';
import { listNearbyPayeeIds } from './payee-locations';
import { findPayee } from './payee-queries';

export interface PayeeSuggestion {
  id: string;
  name: string;
  isNearby: boolean;
}

const MAX_SUGGESTION_COUNT = 3;
const MAX_RECENT_COUNT = 5;

/** Frequency is counted over this many of the newest transactions, so that it reflects recent use. */
const RECENT_SAMPLE_SIZE = 300;

/**
 * Returns the most frequent payees in the direction of `isInflow`. The payees near `coordinates` come before them for
 * an outflow, and after them for an inflow.
 */
export function suggestPayees(
  database: Database,
  coordinates: Coordinates | null,
  isInflow = false,
): PayeeSuggestion[] {
  const nearbyIds = listNearbyPayeeIds(database, coordinates);
  const frequentIds = listPayeeUsage(database, isInflow)
    .sort((first, second) => second.transactionCount - first.transactionCount)
    .map(({ id }) => id);
  return [...new Set(isInflow ? [...frequentIds, ...nearbyIds] : [...nearbyIds, ...frequentIds])]
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap((payeeId) => findPayee(database, payeeId) ?? [])
    .map(({ id, name }) => ({ id, name, isNearby: nearbyIds.includes(id) }));
}

/** Returns the payees of the newest transactions in the direction of `isInflow`, newest first. */
export function listRecentPayeeIds(database: Database, isInflow: boolean): string[] {
  return listPayeeUsage(database, isInflow)
    .slice(0, MAX_RECENT_COUNT)
    .map(({ id }) => id);
}

/** Returns the payees that are marked as favorites in the official app, by name. */
export function listFavoritePayeeIds(database: Database): string[] {
  return database
    .selectRows<{ id: string }>(
      'SELECT id FROM payees WHERE favorite = 1 AND tombstone = 0 AND transfer_acct IS NULL ORDER BY name COLLATE NOCASE',
    )
    .map(({ id }) => id);
}

/**
 * Returns the recently used payees, newest first. The official editor stores a split's payee on its lines, which count
 * once. The debtor of a line is not counted.
 */
function listPayeeUsage(database: Database, isInflow: boolean): { id: string; transactionCount: number }[] {
  return database.selectRows(
    `SELECT p.id, count(DISTINCT transactionId) AS transactionCount FROM (
       SELECT IIF(isChild, parentId, id) AS transactionId, payeeId, categoryId, date, amount, sortOrder
       FROM client_live_transactions WHERE isStartingBalance = 0 ORDER BY date DESC LIMIT ${RECENT_SAMPLE_SIZE}
     ) JOIN payees p ON p.id = payeeId
     WHERE p.transfer_acct IS NULL AND p.name != '' AND (amount > 0) = ? AND categoryId IS NOT ?
     GROUP BY p.id ORDER BY max(date) DESC, max(sortOrder) DESC, p.name`,
    [Number(isInflow), getOwedCategoryId(database)],
  );
}
