import { listLogEntries } from '../../src/core/domain/history/log/list-log-entries';
import { createTestBudget, mergeBudgets } from './test-budget';

/** Longer than the gap that separates two entries of the message log. */
const PAUSE_MS = 60_000;

/** Returns two copies of one budget. `editRemotely` edits the second a minute after the last edit, and syncs both. */
export function createTwoClients() {
  const local = createTestBudget();
  const remote = createTestBudget();
  let timeMs = local.clock.getCurrentTime();
  local.clock.getCurrentTime = () => timeMs + PAUSE_MS / 2;
  remote.clock.getCurrentTime = () => timeMs;
  return {
    local,
    remote,
    editRemotely(edit) {
      timeMs += PAUSE_MS;
      const result = edit(remote);
      mergeBudgets(local, remote);
      return result;
    },
  };
}

export function listRemoteEntries({ database }, limit = 100) {
  return listLogEntries(database, undefined, { type: 'otherDevices', startTimeMs: 0 }, limit);
}

/** Empties the logs of `budgets`, as a sync reset does. */
export function resetLogs(...budgets) {
  budgets.forEach(({ database }) => database.runScript('DELETE FROM messages_crdt; DELETE FROM client_base_values'));
}
