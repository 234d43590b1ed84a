import { formatRelativeTime } from '../../foundation/dates/format-date';
import type { LazyText, Translator } from '../../foundation/i18n/translator';
import { fetchServerVersion } from '../../server/account-requests';
import { isPrivateHost } from '../../server/is-private-host';
import type { ServerConnection } from '../../server/send-server-request';
import { DATABASE_FILE_NAME } from '../../storage/budget-file/open-budget-directory';
import { countUnsentChanges } from '../../storage/changes/outbox';
import { getSyncState } from '../../storage/changes/sync-state';
import { isClockWrong } from '../../sync/exchange/server-clock';
import { getAccountConnection, SERVER_PROFILE } from '../auth/server-profile';
import { usesServer } from '../local-budgets/local-budgets';
import { ERROR_LOG, getDiagnosticCode } from '../logging/error-log';
import { LAST_BACKGROUND_RUN, LAST_WIDGET_UPDATE, type LastRun } from '../logging/last-runs';
import type { Runtime } from '../runtime';
import { HAS_AUTOMATION_FAILED } from '../session/run-automations';

export interface ReportRow {
  label: string;
  /** A count, a version or a constant of this app. Text from the budget, the server or an error is not allowed. */
  value: string;
  detail?: string;
  isError?: boolean;
}

export interface DiagnosticCheck {
  id: string;
  getTitle: LazyText;
  listRows: (t: Translator, runtime: Runtime) => ReportRow[] | Promise<ReportRow[]>;
}

export const DIAGNOSTIC_CHECKS: DiagnosticCheck[] = [
  { id: 'app', getTitle: (t) => t('App'), listRows: listAppRows },
  { id: 'server', getTitle: (t) => t('Server'), listRows: listServerRows },
  { id: 'sync', getTitle: (t) => t('Sync'), listRows: listSyncRows },
  { id: 'database', getTitle: (t) => t('Database'), listRows: listDatabaseRows },
  { id: 'runs', getTitle: (t) => t('Background Work'), listRows: listRunRows },
  { id: 'permissions', getTitle: (t) => t('Permissions'), listRows: listPermissionRows },
  { id: 'errors', getTitle: (t) => t('Recent Errors'), listRows: listErrorRows },
];

function formatYesNo(t: Translator, value: boolean): string {
  return value ? t('Yes') : t('No');
}

function listAppRows(t: Translator, { services: { deviceInfo } }: Runtime): ReportRow[] {
  return [
    { label: t('App version'), value: deviceInfo.appVersion },
    { label: t('System'), value: deviceInfo.systemVersion },
  ];
}

async function listServerRows(t: Translator, runtime: Runtime): Promise<ReportRow[]> {
  const profile = runtime.settings.getValue(SERVER_PROFILE);
  if (profile === null) {
    return [{ label: t('Signed in'), value: t('No') }];
  }
  const { session } = runtime.state.getState();
  if (session !== null && !usesServer(session.localBudget)) {
    return [{ label: t('Signed in'), value: t('Yes') }];
  }
  const connection = await getAccountConnection(runtime);
  const { protocol, hostname } = new URL(connection.serverUrl);
  return [
    ...(await checkReachability(t, connection, profile.serverVersion)),
    { label: t('Protocol'), value: protocol === 'https:' ? 'HTTPS' : 'HTTP' },
    { label: t('Private network'), value: formatYesNo(t, isPrivateHost(hostname)) },
    { label: t('Pinned certificate'), value: formatYesNo(t, connection.trustedFingerprint !== undefined) },
    { label: t('Client certificate'), value: formatYesNo(t, connection.clientCertificate !== undefined) },
    { label: t('Proxy headers'), value: String(connection.proxyHeaders?.length ?? 0) },
  ];
}

async function checkReachability(
  t: Translator,
  connection: ServerConnection,
  lastKnownVersion = '',
): Promise<ReportRow[]> {
  const label = t('Reachable');
  try {
    return [{ label, value: t('Yes') }, createVersionRow(t, await fetchServerVersion(connection))];
  } catch (error) {
    return [
      { label, value: t('No'), detail: getDiagnosticCode(error), isError: true },
      createVersionRow(t, lastKnownVersion),
    ];
  }
}

/** Returns a row with only the release number of `version`, because a custom build can append any text. */
function createVersionRow(t: Translator, version: string): ReportRow {
  return { label: t('Server version'), value: version.match(/^\d+\.\d+\.\d+/)?.[0] ?? t('Unknown') };
}

function listSyncRows(t: Translator, { state, services }: Runtime): ReportRow[] {
  const { session, isConnected } = state.getState();
  if (session === null) {
    return [];
  }
  const { database, settings } = session.budget;
  const { keyId, lastSyncedAt, clockOffsetMs } = getSyncState(database);
  const { error } = session.syncScheduler.status.getState();
  const hasAutomationFailed = settings.getValue(HAS_AUTOMATION_FAILED);
  const automationRow = {
    label: t('Automations'),
    value: hasAutomationFailed ? t('Failed') : t('OK', { context: 'status' }),
    isError: hasAutomationFailed,
  };
  if (!usesServer(session.localBudget)) {
    return [{ label: t('Only on this phone'), value: t('Yes') }, automationRow];
  }
  return [
    { label: t('Online'), value: formatYesNo(t, isConnected), isError: !isConnected },
    {
      label: t('Last synced'),
      value:
        lastSyncedAt === null
          ? t('Never', { context: 'not yet' })
          : formatRelativeTime(t, lastSyncedAt, services.clock.getCurrentTime()),
    },
    { label: t('Sync error'), value: error === null ? t('None') : getDiagnosticCode(error), isError: error !== null },
    { label: t('Unsent changes'), value: String(countUnsentChanges(database)) },
    { label: t('End-to-end encrypted'), value: formatYesNo(t, keyId !== null) },
    {
      label: t('Clock difference'),
      value: t('{{seconds}} s', { seconds: Math.round(clockOffsetMs / 1000) }),
      isError: isClockWrong(clockOffsetMs),
    },
    automationRow,
  ];
}

async function listDatabaseRows(t: Translator, { state, services }: Runtime): Promise<ReportRow[]> {
  const { session } = state.getState();
  if (session === null) {
    return [];
  }
  const { backgroundReader } = services;
  const file = { database: session.budget.database, path: `${session.localBudget.directory}/${DATABASE_FILE_NAME}` };
  const countedTables = [
    { label: t('Accounts'), sourceSql: 'accounts WHERE tombstone IS NOT 1' },
    { label: t('Transactions'), sourceSql: 'transactions WHERE tombstone IS NOT 1' },
    { label: t('Categories'), sourceSql: 'categories WHERE tombstone IS NOT 1' },
    { label: t('Payees'), sourceSql: 'payees WHERE tombstone IS NOT 1' },
    { label: t('Rules'), sourceSql: 'rules WHERE tombstone IS NOT 1' },
    { label: t('Schedules'), sourceSql: 'schedules WHERE tombstone IS NOT 1' },
    { label: t('Sync messages'), sourceSql: 'messages_crdt' },
    { label: t('Migrations'), sourceSql: '__migrations__' },
  ];
  const counts = await backgroundReader.selectRows<{ rowCount: number }>(
    file,
    countedTables.map(({ sourceSql }) => `SELECT count(*) AS rowCount FROM ${sourceSql}`).join(' UNION ALL '),
  );
  const [integrity] = await backgroundReader.selectRows<{ integrity_check: string }>(file, 'PRAGMA integrity_check(1)');
  const isIntact = integrity?.integrity_check === 'ok';
  return [
    { label: t('Integrity'), value: isIntact ? t('OK', { context: 'status' }) : t('Damaged'), isError: !isIntact },
    ...countedTables.map(({ label }, index) => ({ label, value: String(counts[index]?.rowCount) })),
  ];
}

function listRunRows(t: Translator, { diagnostics, services }: Runtime): ReportRow[] {
  const statusTexts = { started: t('Not finished'), succeeded: t('Succeeded'), failed: t('Failed') };
  const createRow = (label: string, run: LastRun | null): ReportRow =>
    run === null
      ? { label, value: t('Never', { context: 'not yet' }) }
      : {
          label,
          value: formatRelativeTime(t, run.timeMs, services.clock.getCurrentTime()),
          detail: statusTexts[run.status],
          isError: run.status === 'failed',
        };
  return [
    createRow(t('Last background run'), diagnostics.getValue(LAST_BACKGROUND_RUN)),
    createRow(t('Last widget update'), diagnostics.getValue(LAST_WIDGET_UPDATE)),
  ];
}

async function listPermissionRows(t: Translator, { services }: Runtime): Promise<ReportRow[]> {
  const { notificationScheduler, locationProvider, walletSource } = services;
  const statusTexts = { granted: t('Allowed'), denied: t('Denied'), undetermined: t('Not asked') };
  return [
    { label: t('Notifications'), value: statusTexts[await notificationScheduler.getPermissionStatus()] },
    { label: t('Location'), value: statusTexts[await locationProvider.getPermissionStatus()] },
    {
      label: t('Wallet'),
      value: walletSource.isAvailable() ? statusTexts[await walletSource.getPermissionStatus()] : t('Unavailable'),
    },
  ];
}

function listErrorRows(t: Translator, { diagnostics, services }: Runtime): ReportRow[] {
  const currentTimeMs = services.clock.getCurrentTime();
  return diagnostics.getValue(ERROR_LOG).map(({ source, code, count, lastTimeMs }) => ({
    label: code,
    value: t('{{count}} times', { count, defaultValue_one: '{{count}} time' }),
    detail: `${source}, ${formatRelativeTime(t, lastTimeMs, currentTimeMs)}`,
  }));
}
