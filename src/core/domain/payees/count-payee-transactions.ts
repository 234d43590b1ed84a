import type { Database } from '../../storage/database/database';
import { scanTransactions } from '../../storage/database/scan-transactions';

// A split and its lines count once.
const PAYEE_COUNTS_SQL = `
  SELECT mapping.targetId AS payeeId, count(DISTINCT iif(t.isChild, t.parentId, t.id)) AS transactionCount
  FROM client_live_transactions t CROSS JOIN payee_mapping mapping ON mapping.id = t.unmappedPayeeId
  WHERE t.date BETWEEN ? AND ?
  GROUP BY mapping.targetId`;

/** Returns the number of transactions by payee id, without unused payees. It reads every transaction. */
export async function countPayeeTransactions(database: Database, signal?: AbortSignal): Promise<Map<string, number>> {
  const counts = new Map<string, number>();
  await scanTransactions(database, { signal }, (bounds) => {
    const rows = database.selectRows<{ payeeId: string; transactionCount: number }>(PAYEE_COUNTS_SQL, bounds);
    for (const { payeeId, transactionCount } of rows) {
      counts.set(payeeId, (counts.get(payeeId) ?? 0) + transactionCount);
    }
    // Adding all rows after the scan would be one long step.
    return [];
  });
  return counts;
}
