import { type } from 'arktype';
import { v4 } from 'uuid';
import type { CryptoProvider } from '../storage/crdt/crypto-provider';
import { AppError } from '../foundation/errors/app-error';
import { fetchJson, type ServerConnection } from './send-server-request';

/** Since 27.1, this is the only custom scheme and host that the server accepts in a return URL. */
export const APP_RETURN_ORIGIN = 'actualbudget://localhost';

export const RETURN_PATH_PREFIX = '/budgetclient/';

/** The system's sign-in browser. */
export interface AuthBrowser {
  /** The scheme and host of the URLs that lead from the browser back to the app. */
  returnOrigin: string;
  /** Resolves with the URL that led back to the app, or with null when the user closed the browser. */
  openAuthSession(authorizationUrl: string, returnUrl: string): Promise<string | null>;
}

interface OpenIdServices {
  authBrowser: AuthBrowser;
  cryptoProvider: CryptoProvider;
}

// In the response, returnUrl is the provider's authorization URL.
const authorizationSchema = type({ data: { returnUrl: /^https?:\/\// } });

/** Returns the token. `password` is the server's password, which only its first OpenID login needs. */
export async function logInWithOpenId(
  { authBrowser, cryptoProvider }: OpenIdServices,
  connection: ServerConnection,
  password?: string,
): Promise<string> {
  // Any app or page can open the return URL. The nonce proves that a callback answers this request.
  const nonce = v4({ random: cryptoProvider.getRandomBytes(16) });
  const returnUrl = authBrowser.returnOrigin + RETURN_PATH_PREFIX + nonce;
  const request = { path: '/account/login', json: { loginMethod: 'openid', returnUrl, password } };
  const { data } = await fetchJson(connection, request, authorizationSchema);

  const callbackUrl = await authBrowser.openAuthSession(data.returnUrl, returnUrl);
  if (callbackUrl === null) {
    // The server shows a failure in the browser and does not redirect, so it looks the same as a cancellation.
    throw new AppError('openIdIncomplete', 'The browser closed without a callback');
  }
  const token = callbackUrl.startsWith(`${returnUrl}/openid-cb?`) && new URL(callbackUrl).searchParams.get('token');
  if (!token) {
    throw new AppError('invalidOpenIdCallback', 'The callback URL lacks the expected nonce or a token');
  }
  return token;
}
