import type { Database } from '../../storage/database/database';
import type { Coordinates } from './location-provider';
import { listNearbyPayeeIds } from './payee-locations';
import { findPayee } from './payee-queries';

export interface PayeeSuggestion {
  id: string;
  name: string;
  isNearby: boolean;
}

const MAX_SUGGESTION_COUNT = 3;

/** Frequency is counted over this many of the newest transactions, so that it reflects recent use. */
const RECENT_SAMPLE_SIZE = 300;

/** Returns the payees near `coordinates`, if given, then the most frequent ones. */
export function suggestPayees(database: Database, coordinates: Coordinates | null): PayeeSuggestion[] {
  const nearbyIds = listNearbyPayeeIds(database, coordinates);
  return [...new Set([...nearbyIds, ...listFrequentPayeeIds(database)])]
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap((payeeId) => findPayee(database, payeeId) ?? [])
    .map(({ id, name }) => ({ id, name, isNearby: nearbyIds.includes(id) }));
}

/**
 * Returns the most frequent recent payees. The official editor stores a split's payee on its lines, which count once.
 */
function listFrequentPayeeIds(database: Database): string[] {
  const rows = database.selectRows<{ id: string }>(`
    SELECT p.id FROM (
      SELECT IIF(isChild, parentId, id) AS purchaseId, payeeId, date FROM client_live_transactions
      WHERE isStartingBalance = 0 ORDER BY date DESC LIMIT ${RECENT_SAMPLE_SIZE}
    ) JOIN payees p ON p.id = payeeId
    WHERE p.transfer_acct IS NULL AND p.name != ''
    GROUP BY p.id ORDER BY count(DISTINCT purchaseId) DESC, max(date) DESC, p.name LIMIT ${MAX_SUGGESTION_COUNT}`);
  return rows.map(({ id }) => id);
}
