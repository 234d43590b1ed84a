import { toAppError, type AppError, type ErrorCode } from '../foundation/errors/app-error';
import { TLS_ERROR_CODES } from './find-tls-error';
import type { HttpClient } from './http-client';
import { listCandidateUrls } from './list-candidate-urls';
import { probeServer, type ServerProbe } from './probe-server';
import type { ServerEndpoint } from './server-endpoint';

export interface FoundServer extends ServerProbe {
  endpoint: ServerEndpoint;
}

const NO_RESPONSE_CODES: ErrorCode[] = ['serverUnreachable', 'requestTimeout'];

/** Probes each URL that `address` can mean, and returns the first at which an Actual server answers. */
export async function findServer(
  httpClient: HttpClient,
  address: string,
  options: Omit<ServerEndpoint, 'serverUrl'> = {},
): Promise<FoundServer> {
  const errors: AppError[] = [];
  const unreachableOrigins = new Set<string>();
  for (const serverUrl of listCandidateUrls(address)) {
    const { origin } = new URL(serverUrl);
    if (unreachableOrigins.has(origin)) {
      continue;
    }
    const endpoint = { ...options, serverUrl };
    try {
      return { ...(await probeServer({ ...endpoint, httpClient, token: null })), endpoint };
    } catch (cause) {
      const error = toAppError(cause);
      // The user decides about a certificate. Trying the next URL would fall back to plain HTTP instead.
      if (TLS_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      if (hasNoResponse(error)) {
        unreachableOrigins.add(origin);
      }
      errors.push(error);
    }
  }
  throw selectReportedError(errors);
}

export function hasNoResponse({ code }: AppError): boolean {
  return NO_RESPONSE_CODES.includes(code);
}

/** Returns the most informative of the `errors` of several addresses: the first from an address that responded. */
export function selectReportedError(errors: AppError[]): AppError | undefined {
  return errors.find((error) => !hasNoResponse(error)) ?? errors[0];
}
