import type { LazyText, Translator } from '../i18n/translator';
import { toAppError, type ErrorCode } from './app-error';

const ERROR_TEXTS: Record<ErrorCode, LazyText> = {
  invalidServerUrl: (t) => t('Enter your server’s address, such as https://budget.example.com.'),
  insecureServerUrl: (t) =>
    t('Use https:// for this address. Plain http:// works only on a home network or Tailscale.'),
  serverUnreachable: (t) => t('Can’t reach the server. Check the address and your connection.'),
  localNetworkUnreachable: (t) =>
    t(
      'Can’t reach the server. Check the address and your connection. For a server at home, also allow Budget in Settings › Privacy & Security › Local Network.',
    ),
  untrustedCertificate: (t) =>
    t('The server showed a certificate that you haven’t trusted. Sign in again to review it.'),
  clientCertificateRequired: (t) => t('This server asks for a client certificate. Add one to connect.'),
  clientCertificateRejected: (t) =>
    t('The server didn’t accept this phone’s client certificate. It may have been revoked or removed, so replace it.'),
  clientCertificateExpired: (t) => t('This client certificate has expired. Replace it with a new one.'),
  invalidClientCertificate: (t) =>
    t('No certificate with a private key could be read from this. Choose a .p12 or .pfx file that has both.'),
  invalidCertificatePassword: (t) =>
    t('Wrong password for this file. If you’re sure of it, export the file again with OpenSSL’s -legacy option.'),
  differentServer: (t) => t('This address leads to another Actual server, so it wasn’t added.'),
  crossOriginRedirect: (t) =>
    t('If your server has moved there, sign in with that address. If that is a proxy’s login page, add proxy headers.'),
  requestTimeout: (t) => t('The server took too long to answer. Try again.'),
  cancelled: (t) => t('Cancelled.'),
  unexpectedResponse: (t) =>
    t('Something other than Actual answered, such as a proxy or login page. Check the address and any proxy headers.'),
  serverError: (t) => t('The server or its proxy had a problem. Try again in a moment.'),
  serverAlreadyBootstrapped: (t) => t('This server has just been given another password. Enter that one to sign in.'),
  serverTooOld: (t) => t('Update your server to Actual 26.9 or later. Older versions can’t open this budget.'),
  invalidPassword: (t) => t('Wrong password.'),
  invalidApiKey: (t) =>
    t('The server doesn’t accept this API key. Check that you pasted all of it and that it wasn’t revoked.'),
  apiKeyCannotUpload: (t) => t('An API key can’t add a budget to your server. Sign in with its password or OpenID.'),
  passwordHeaderMissing: (t) =>
    t(
      'This server signs in only through its proxy, which didn’t add the login header. Use the proxy’s address, with any headers that it needs.',
    ),
  proxyNotTrusted: (t) =>
    t('The server doesn’t trust this proxy to sign you in. Add it to ACTUAL_TRUSTED_AUTH_PROXIES on the server.'),
  headerLoginUnavailable: (t) =>
    t('The server didn’t accept a header login. It may be turned off, or the proxy may send the wrong password.'),
  openIdRequired: (t) => t('This server doesn’t accept a password. Sign in with OpenID.'),
  openIdUnavailable: (t) =>
    t('The server couldn’t start an OpenID sign-in. Check its OpenID settings and its provider.'),
  openIdIncomplete: (t) =>
    t('Sign-in wasn’t finished. If the browser showed an error, ask the server’s owner to add you as a user.'),
  invalidOpenIdCallback: (t) => t('The browser’s answer didn’t belong to this sign-in, so it was ignored. Try again.'),
  tooManyRequests: (t) => t('Too many attempts. Wait up to 15 minutes and try again.'),
  unauthorized: (t) => t('Your sign-in has expired. Sign in again to keep syncing.'),
  accessDenied: (t) => t('The server doesn’t allow this for your sign-in. Ask the budget’s owner for access.'),
  fileNotFound: (t) => t('This budget isn’t on the server.'),
  fileNeedsUpload: (t) => t('This budget’s sync was reset and hasn’t been uploaded yet. Open it in Actual to finish.'),
  fileHasReset: (t) => t('This budget’s sync was reset on another device.'),
  corruptDownload: (t) => t('The download was incomplete or damaged. Try again.'),
  downloadTooLarge: (t) =>
    t('This budget is too large for the phone. Choose Settings › Reset sync in Actual to shrink it.'),
  requestTooLarge: (t) => t('The server or its proxy refused an upload as too large. Raise its upload limit.'),
  budgetTooOld: (t) =>
    t('This budget was saved by an old version of Actual. Open it in Actual and choose Settings › Reset sync.'),
  storageTooNew: (t) => t('This budget was saved by a newer version of this app. Update the app to open it.'),
  keyRequired: (t) => t('This budget is encrypted. Enter its key password.'),
  keyIncorrect: (t) => t('Key incorrect'),
  unsupportedKey: (t) => t('This budget’s encryption key can’t be used. Create a new key in Actual’s settings.'),
  decryptionFailed: (t) => t('Some of this budget’s data couldn’t be decrypted. Reset sync in Actual’s settings.'),
  diskFull: (t) => t('This phone’s storage is full. Free up some space and try again.'),
  corruptDatabase: (t) => t('The budget’s file on this phone is damaged. Use Check & Repair to fix it.'),
  storageFailed: (t) => t('This phone’s storage couldn’t be read or written. Check its free space and try again.'),
  clockDrift: (t) => t('This phone’s clock is wrong. Set the date and time automatically to keep syncing.'),
  outOfSync: (t) => t('This phone and the server disagree about past changes.'),
  invalidAmount: (t) => t('That amount is too large.'),
  invalidDate: (t) => t('Choose a date in 1995 or later.'),
  unbalancedSplit: (t) => t('The split lines must add up to the total.'),
  transferToSameAccount: (t) => t('Choose two different accounts for a transfer.'),
  transferIsSplitLine: (t) => t('The other side of this transfer is part of a split. Change it in that split.'),
  textTooLong: (t) => t('That text is too long.'),
  emptyName: (t) => t('Enter a name.'),
  duplicateName: (t) => t('That name is already in use.'),
  accountDeleted: (t) => t('That account was deleted. Choose another.'),
  categoryDeleted: (t) => t('That category was deleted. Choose another.'),
  payeeDeleted: (t) => t('That payee was deleted. Choose another.'),
  rowDeleted: (t) => t('This was deleted, perhaps on another device.'),
  unknown: (t) => t('Something went wrong. Try again.'),
};

/** Returns the text that the user sees for a thrown `error`. It never includes the error's own message. */
export function describeError(t: Translator, error: unknown): string {
  const { code, details } = toAppError(error);
  if (details.retryAfterSeconds !== undefined) {
    return t('Too many attempts. Try again in {{count}} minutes.', {
      count: Math.ceil(details.retryAfterSeconds / 60),
      defaultValue_one: 'Too many attempts. Try again in {{count}} minute.',
    });
  }
  if (details.redirectOrigin !== undefined) {
    const redirectText = t('This address redirects to {{origin}}.', { origin: details.redirectOrigin });
    return `${redirectText} ${describeErrorCode(t, code)}`;
  }
  return describeErrorCode(t, code);
}

export function describeErrorCode(t: Translator, code: ErrorCode): string {
  return ERROR_TEXTS[code](t);
}
