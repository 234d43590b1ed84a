import { type } from 'arktype';
import { fetchJson, type ServerConnection } from './send-server-request';

export interface ServerProbe {
  /** The server is new, and the first password that it receives becomes its password. */
  needsFirstPassword?: boolean;
  offersPassword: boolean;
  offersOpenId: boolean;
  /** The first OpenID user becomes the server's owner, and so must supply the server's password. */
  openIdNeedsPassword: boolean;
}

const PROBE_TIMEOUT_MS = 10_000;

const bootstrapSchema = type({
  data: {
    bootstrapped: 'boolean',
    'availableLoginMethods?': type({ method: 'string' }).array(),
    'firstOpenIdLoginNeedsPassword?': 'boolean',
  },
});

/** Confirms that an Actual server answers. A wrong path also returns status 200, with the web app's HTML. */
export async function probeServer(connection: ServerConnection): Promise<ServerProbe> {
  const request = { path: '/account/needs-bootstrap', idleTimeoutMs: PROBE_TIMEOUT_MS };
  const { data } = await fetchJson(connection, request, bootstrapSchema);
  if (!data.bootstrapped) {
    return { needsFirstPassword: true, offersPassword: false, offersOpenId: false, openIdNeedsPassword: false };
  }
  const loginMethods = data.availableLoginMethods?.map(({ method }) => method) ?? ['password'];
  const offersPassword = loginMethods.includes('password');
  if (!loginMethods.includes('openid')) {
    return { offersPassword, offersOpenId: false, openIdNeedsPassword: false };
  }
  // Servers before 27.1 do not report firstOpenIdLoginNeedsPassword.
  const openIdNeedsPassword =
    data.firstOpenIdLoginNeedsPassword ?? (offersPassword && !(await fetchHasOwner(connection)));
  return { offersPassword, offersOpenId: true, openIdNeedsPassword };
}

function fetchHasOwner(connection: ServerConnection): Promise<boolean> {
  return fetchJson(connection, { path: '/admin/owner-created/', idleTimeoutMs: PROBE_TIMEOUT_MS }, type('boolean'));
}
