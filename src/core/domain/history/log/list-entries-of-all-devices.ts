import type { Database } from '../../../storage/database/database';
import { listHistoryEntries, type HistoryEntry } from '../list-history-entries';
import { listLogEntries } from './list-log-entries';
import type { LogEntry } from './log-entry';

/**
 * Resolves with the newest `limit` changes of all devices. Those of this phone come from its own history, which has
 * their exact boundaries and titles.
 */
export async function listEntriesOfAllDevices(
  database: Database,
  signal: AbortSignal | undefined,
  limit: number,
): Promise<(HistoryEntry | LogEntry)[]> {
  const historyEntries = listHistoryEntries(database, limit);
  const startTimeMs = historyEntries[limit - 1]?.timeMs ?? 0;
  const logEntries = await listLogEntries(database, signal, { type: 'otherDevices', startTimeMs }, limit);
  return [...historyEntries, ...logEntries].sort((first, second) => second.timeMs - first.timeMs).slice(0, limit);
}
