import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatCount } from '../../foundation/i18n/format-count';
import type { Runtime } from '../runtime';
import { ERROR_LOG, getDiagnosticCode } from '../logging/error-log';
import { LAST_BACKGROUND_RUN, LAST_WIDGET_UPDATE, type LastRun } from '../logging/last-runs';
import { listDatabaseEntries } from './list-database-entries';
import { listServerEntries } from './list-server-entries';
import { listSyncEntries } from './list-sync-entries';
import type { ReportEntry } from './report-entry';

export interface ReportSection {
  title: string;
  entries: ReportEntry[];
}

interface DiagnosticCheck {
  title: string;
  listEntries: (runtime: Runtime) => ReportEntry[] | Promise<ReportEntry[]>;
}

export const DIAGNOSTIC_CHECKS: DiagnosticCheck[] = [
  { title: 'App', listEntries: listAppEntries },
  { title: 'Server', listEntries: listServerEntries },
  { title: 'Sync', listEntries: listSyncEntries },
  { title: 'Database', listEntries: listDatabaseEntries },
  { title: 'Background Work', listEntries: listRunEntries },
  { title: 'Permissions', listEntries: listPermissionEntries },
  { title: 'Recent Errors', listEntries: listErrorEntries },
];

export const EMPTY_SECTION_TEXT = 'Nothing to report';

const RUN_STATUS_TEXTS = { started: 'Not finished', succeeded: 'Succeeded', failed: 'Failed' };
const PERMISSION_TEXTS = { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked' };

/** Never rejects: a report is most needed when a part of the app is broken. */
export async function runDiagnosticCheck(
  runtime: Runtime,
  { title, listEntries }: DiagnosticCheck,
): Promise<ReportSection> {
  try {
    return { title, entries: await listEntries(runtime) };
  } catch (error) {
    return { title, entries: [{ label: 'Check failed', value: getDiagnosticCode(error), isProblem: true }] };
  }
}

export function formatDiagnosticReport(sections: ReportSection[]): string {
  const blocks = sections.map(
    ({ title, entries }) => `${title}\n${entries.map(formatEntry).join('\n') || EMPTY_SECTION_TEXT}`,
  );
  return ['Budget diagnostic report', ...blocks].join('\n\n');
}

function formatEntry({ label, value, detail }: ReportEntry): string {
  return `- ${label}: ${value}${detail === undefined ? '' : ` (${detail})`}`;
}

function listAppEntries({ services: { deviceInfo } }: Runtime): ReportEntry[] {
  return [
    { label: 'App version', value: deviceInfo.appVersion },
    { label: 'System', value: deviceInfo.systemVersion },
  ];
}

function listRunEntries({ diagnostics, services }: Runtime): ReportEntry[] {
  const toEntry = (label: string, run: LastRun | null): ReportEntry =>
    run === null
      ? { label, value: 'Never' }
      : {
          label,
          value: formatDistanceStrict(run.timeMs, services.clock.getCurrentTime(), { addSuffix: true }),
          detail: RUN_STATUS_TEXTS[run.status],
          isProblem: run.status === 'failed',
        };
  return [
    toEntry('Last background run', diagnostics.getValue(LAST_BACKGROUND_RUN)),
    toEntry('Last widget update', diagnostics.getValue(LAST_WIDGET_UPDATE)),
  ];
}

async function listPermissionEntries({ services }: Runtime): Promise<ReportEntry[]> {
  const { notificationScheduler, locationProvider, walletSource } = services;
  return [
    { label: 'Notifications', value: PERMISSION_TEXTS[await notificationScheduler.getPermissionStatus()] },
    { label: 'Location', value: PERMISSION_TEXTS[await locationProvider.getPermissionStatus()] },
    {
      label: 'Wallet',
      value: walletSource.isAvailable() ? PERMISSION_TEXTS[await walletSource.getPermissionStatus()] : 'Unavailable',
    },
  ];
}

function listErrorEntries({ diagnostics, services }: Runtime): ReportEntry[] {
  const currentTime = services.clock.getCurrentTime();
  return diagnostics.getValue(ERROR_LOG).map(({ source, code, count, lastTimeMs }) => ({
    label: code,
    value: formatCount(count, 'time'),
    detail: `${source}, ${formatDistanceStrict(lastTimeMs, currentTime, { addSuffix: true })}`,
  }));
}
