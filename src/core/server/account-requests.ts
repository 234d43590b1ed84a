import { type } from 'arktype';
import { AppError, toAppError } from '../errors/app-error';
import { isApiKey } from './is-api-key';
import { fetchJson, sendServerRequest, type ServerConnection } from './send-server-request';

const loginSchema = type({ data: { token: 'string' } });

/** Returns the token. Never retry automatically: five failures block everyone at the same address for 15 minutes. */
export async function logInWithPassword(connection: ServerConnection, password: string): Promise<string> {
  const request = { path: '/account/login', json: { loginMethod: 'password', password } };
  return (await fetchJson(connection, request, loginSchema)).data.token;
}

const validationSchema = type({ data: { validated: 'true' } });

/** Returns the key, which serves as the token, once the server has accepted it. */
export async function logInWithApiKey(connection: ServerConnection, pastedText: string): Promise<string> {
  const token = pastedText.replace(/\s/g, '');
  if (!isApiKey(token)) {
    throw new AppError('invalidApiKey', 'pastedText does not have the format of an API key');
  }
  try {
    await fetchJson({ ...connection, token }, { path: '/account/validate' }, validationSchema);
    return token;
  } catch (cause) {
    const isRejected = ['unauthorized', 'accessDenied'].includes(toAppError(cause).code);
    throw isRejected ? new AppError('invalidApiKey', 'The server rejected the API key', { cause }) : cause;
  }
}

/** Fails on servers before 26.11, which lack the route. It has no effect on an API key. */
export async function revokeToken(connection: ServerConnection): Promise<void> {
  await sendServerRequest(connection, {
    path: '/account/logout',
    json: { token: connection.token },
    idleTimeoutMs: 10_000,
  });
}

const infoSchema = type({ build: { version: 'string' } });

export async function fetchServerVersion(connection: ServerConnection): Promise<string> {
  return (await fetchJson(connection, { path: '/info', idleTimeoutMs: 10_000 }, infoSchema)).build.version;
}
