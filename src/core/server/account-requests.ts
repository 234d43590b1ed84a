import { type } from 'arktype';
import { AppError } from '../errors/app-error';
import { fetchJson, type ServerConnection } from './send-server-request';

export interface ServerProbe {
  serverUrl: string;
  loginMethods: string[];
}

const bootstrapSchema = type({
  data: { bootstrapped: 'boolean', 'availableLoginMethods?': type({ method: 'string' }).array() },
});

/** Confirms that an Actual server answers. A wrong path also returns status 200, with the web app's HTML. */
export async function probeServer(connection: ServerConnection): Promise<ServerProbe> {
  const { data } = await fetchJson(
    connection,
    { path: '/account/needs-bootstrap', idleTimeoutMs: 10_000 },
    bootstrapSchema,
  );
  if (!data.bootstrapped) {
    throw new AppError('serverNotBootstrapped', 'The server reports bootstrapped = false');
  }
  const loginMethods = data.availableLoginMethods?.map(({ method }) => method) ?? ['password'];
  return { serverUrl: connection.serverUrl, loginMethods };
}

const loginSchema = type({ data: { token: 'string' } });

/** Returns the token. Never retry automatically: five failures block everyone at the same address for 15 minutes. */
export async function logInWithPassword(connection: ServerConnection, password: string): Promise<string> {
  const request = { path: '/account/login', json: { loginMethod: 'password', password } };
  return (await fetchJson(connection, request, loginSchema)).data.token;
}

const infoSchema = type({ build: { version: 'string' } });

export async function fetchServerVersion(connection: ServerConnection): Promise<string> {
  return (await fetchJson(connection, { path: '/info', idleTimeoutMs: 10_000 }, infoSchema)).build.version;
}
