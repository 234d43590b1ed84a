import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { getSyncState } from '../../storage/changes/sync-state';
import { isClockWrong } from '../../sync/exchange/server-clock';
import { HAS_AUTOMATION_FAILED } from '../session/run-automations';
import type { Runtime } from '../runtime';
import { getDiagnosticCode } from '../logging/error-log';
import { formatYesNo, type ReportEntry } from './report-entry';

export function listSyncEntries({ state, services }: Runtime): ReportEntry[] {
  const { session, isConnected } = state.getState();
  if (session === null) {
    return [];
  }
  const { database, settings } = session.budget;
  const { keyId, lastSyncedAt, clockOffsetMs } = getSyncState(database);
  const { error } = session.syncScheduler.status.getState();
  const hasAutomationFailed = settings.getValue(HAS_AUTOMATION_FAILED);
  const currentTime = services.clock.getCurrentTime();
  return [
    { label: 'Online', value: formatYesNo(isConnected), isProblem: !isConnected },
    {
      label: 'Last synced',
      value: lastSyncedAt === null ? 'Never' : formatDistanceStrict(lastSyncedAt, currentTime, { addSuffix: true }),
    },
    { label: 'Sync error', value: error === null ? 'None' : getDiagnosticCode(error), isProblem: error !== null },
    { label: 'Unsent changes', value: String(countUnsentChanges(database)) },
    { label: 'End-to-end encrypted', value: formatYesNo(keyId !== null) },
    {
      label: 'Clock difference',
      value: `${Math.round(clockOffsetMs / 1000)} s`,
      isProblem: isClockWrong(clockOffsetMs),
    },
    { label: 'Automations', value: hasAutomationFailed ? 'Failed' : 'OK', isProblem: hasAutomationFailed },
  ];
}
