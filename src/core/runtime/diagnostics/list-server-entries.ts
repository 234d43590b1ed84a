import { fetchServerVersion } from '../../server/account-requests';
import { isPrivateHost } from '../../server/is-private-host';
import type { ServerConnection } from '../../server/send-server-request';
import type { Runtime } from '../runtime';
import { getAccountConnection, SERVER_PROFILE } from '../auth/server-profile';
import { getDiagnosticCode } from '../logging/error-log';
import { formatYesNo, type ReportEntry } from './report-entry';

export async function listServerEntries(runtime: Runtime): Promise<ReportEntry[]> {
  const profile = runtime.settings.getValue(SERVER_PROFILE);
  if (profile === null) {
    return [{ label: 'Signed in', value: 'No' }];
  }
  const connection = await getAccountConnection(runtime);
  const { protocol, hostname } = new URL(connection.serverUrl);
  return [
    ...(await checkReachability(connection, profile.serverVersion)),
    { label: 'Protocol', value: protocol === 'https:' ? 'HTTPS' : 'HTTP' },
    { label: 'Private network', value: formatYesNo(isPrivateHost(hostname)) },
    { label: 'Pinned certificate', value: formatYesNo(connection.trustedFingerprint !== undefined) },
    { label: 'Proxy headers', value: String(connection.proxyHeaders?.length ?? 0) },
  ];
}

async function checkReachability(connection: ServerConnection, lastKnownVersion = ''): Promise<ReportEntry[]> {
  try {
    return [{ label: 'Reachable', value: 'Yes' }, toVersionEntry(await fetchServerVersion(connection))];
  } catch (error) {
    return [
      { label: 'Reachable', value: 'No', detail: getDiagnosticCode(error), isProblem: true },
      toVersionEntry(lastKnownVersion),
    ];
  }
}

/** A custom build can append any text to its version, so only the release number is reported. */
function toVersionEntry(version: string): ReportEntry {
  return { label: 'Server version', value: version.match(/^\d+\.\d+\.\d+/)?.[0] ?? 'Unknown' };
}
