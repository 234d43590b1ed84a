import { type } from 'arktype';
import { AppError, toAppError } from '../foundation/errors/app-error';
import { isApiKey } from './is-api-key';
import { fetchJson, sendServerRequest, type ServerConnection } from './send-server-request';

const loginSchema = type({ data: { token: 'string' } });

/** Returns the token. Never retry automatically: five failures block everyone at the same address for 15 minutes. */
export async function logInWithPassword(connection: ServerConnection, password: string): Promise<string> {
  const request = { path: '/account/login', json: { loginMethod: 'password', password } };
  return (await fetchJson(connection, request, loginSchema)).data.token;
}

/** Sets the first password of a new server, and returns the token. */
export async function bootstrapServer(connection: ServerConnection, password: string): Promise<string> {
  try {
    return (await fetchJson(connection, { path: '/account/bootstrap', json: { password } }, loginSchema)).data.token;
  } catch (error) {
    if (toAppError(error).code !== 'serverAlreadyBootstrapped') {
      throw error;
    }
    // An earlier attempt, whose response was lost, can have set the same password.
    return logInWithPassword(connection, password).catch((loginError) => {
      throw toAppError(loginError).code === 'invalidPassword' ? error : loginError;
    });
  }
}

/** Returns the token of a login for which the user's proxy supplies the password in a header. */
export async function logInWithHeader(connection: ServerConnection): Promise<string> {
  const request = { path: '/account/login', json: { loginMethod: 'header' } };
  try {
    return (await fetchJson(connection, request, loginSchema)).data.token;
  } catch (cause) {
    // A server without header login uses its active method instead.
    const isOtherMethod = ['invalidPassword', 'openIdRequired'].includes(toAppError(cause).code);
    throw isOtherMethod
      ? new AppError('headerLoginUnavailable', 'The server ignored loginMethod "header"', { cause })
      : cause;
  }
}

const validationSchema = type({ data: { validated: 'true' } });

/** Returns the API key in `pastedText`, which serves as the token, once the server has accepted it. */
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

export const signedInUserSchema = type({
  'loginMethod?': 'string | null',
  'userName?': 'string | null',
  'displayName?': 'string | null',
});

/** The user of a token. `loginMethod` is `password`, `openid` or `api-key`. */
export type SignedInUser = typeof signedInUserSchema.infer;

const userResponseSchema = type({ data: signedInUserSchema });

export async function fetchSignedInUser(connection: ServerConnection): Promise<SignedInUser> {
  const request = { path: '/account/validate', idleTimeoutMs: 10_000 };
  const { loginMethod, userName, displayName } = (await fetchJson(connection, request, userResponseSchema)).data;
  return { loginMethod, userName, displayName };
}

/** Invalidates the token of `connection`, unless it is an API key. Fails on servers before 26.11, which lack the route. */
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
