import { formatCount } from '../i18n/format-count';
import { toAppError, type ErrorCode } from './app-error';

const ERROR_TEXTS: Record<ErrorCode, string> = {
  invalidServerUrl: 'Enter your server’s address, such as https://budget.example.com.',
  insecureServerUrl: 'Use https:// for this address. Plain http:// works only on a home network or Tailscale.',
  serverUnreachable: 'Can’t reach the server. Check the address and your connection.',
  localNetworkUnreachable:
    'Can’t reach the server. Check the address and your connection. For a server at home, also allow Budget in Settings › Privacy & Security › Local Network.',
  untrustedCertificate: 'The server showed a certificate that you haven’t trusted. Sign in again to review it.',
  crossOriginRedirect:
    'If your server has moved there, sign in with that address. If that is a proxy’s login page, add proxy headers.',
  requestTimeout: 'The server took too long to answer. Try again.',
  cancelled: 'Cancelled.',
  unexpectedResponse:
    'Something other than Actual answered, such as a proxy or login page. Check the address and any proxy headers.',
  serverError: 'The server or its proxy had a problem. Try again in a moment.',
  serverNotBootstrapped: 'This server isn’t set up yet. Open it in a browser and choose a password first.',
  invalidPassword: 'Wrong password.',
  invalidApiKey: 'The server doesn’t accept this API key. Check that you pasted all of it and that it wasn’t revoked.',
  passwordHeaderMissing:
    'This server signs in only through its proxy, which didn’t add the login header. Use the proxy’s address, with any headers that it needs.',
  proxyNotTrusted:
    'The server doesn’t trust this proxy to sign you in. Add it to ACTUAL_TRUSTED_AUTH_PROXIES on the server.',
  headerLoginUnavailable:
    'The server didn’t accept a header login. It may be turned off, or the proxy may send the wrong password.',
  openIdRequired: 'This server doesn’t accept a password. Sign in with OpenID.',
  openIdUnavailable: 'The server couldn’t start an OpenID sign-in. Check its OpenID settings and its provider.',
  openIdIncomplete:
    'Sign-in wasn’t finished. If the browser showed an error, ask the server’s owner to add you as a user.',
  invalidOpenIdCallback: 'The browser’s answer didn’t belong to this sign-in, so it was ignored. Try again.',
  tooManyRequests: 'Too many attempts. Wait up to 15 minutes and try again.',
  unauthorized: 'Your sign-in has expired. Sign in again to keep syncing.',
  accessDenied: 'The server doesn’t allow this for your sign-in. Ask the budget’s owner for access.',
  fileNotFound: 'This budget isn’t on the server.',
  fileNeedsUpload: 'This budget’s sync was reset and hasn’t been uploaded yet. Open it in Actual to finish.',
  fileHasReset: 'This budget’s sync was reset on another device.',
  corruptDownload: 'The download was incomplete or damaged. Try again.',
  downloadTooLarge: 'This budget is too large for the phone. Choose Settings › Reset sync in Actual to shrink it.',
  requestTooLarge: 'The server or its proxy refused an upload as too large. Raise its upload limit.',
  budgetTooOld:
    'This budget was saved by an old version of Actual. Open it in Actual and choose Settings › Reset sync.',
  storageTooNew: 'This budget was saved by a newer version of this app. Update the app to open it.',
  keyRequired: 'This budget is encrypted. Enter its key password.',
  keyIncorrect: 'Key incorrect',
  unsupportedKey: 'This budget’s encryption key can’t be used. Create a new key in Actual’s settings.',
  decryptionFailed: 'Some of this budget’s data couldn’t be decrypted. Reset sync in Actual’s settings.',
  diskFull: 'This phone’s storage is full. Free up some space and try again.',
  corruptDatabase: 'The budget’s file on this phone is damaged. Use Check & Repair to fix it.',
  storageFailed: 'This phone’s storage couldn’t be read or written. Check its free space and try again.',
  clockDrift: 'This phone’s clock is wrong. Set the date and time automatically to keep syncing.',
  outOfSync: 'This phone and the server disagree about past changes.',
  invalidAmount: 'That amount is too large.',
  invalidDate: 'Choose a date in 1995 or later.',
  unbalancedSplit: 'The split lines must add up to the total.',
  transferToSameAccount: 'Choose two different accounts for a transfer.',
  transferIsSplitLine: 'The other side of this transfer is part of a split. Change it in that split.',
  textTooLong: 'That text is too long.',
  emptyName: 'Enter a name.',
  duplicateName: 'That name is already in use.',
  accountDeleted: 'That account was deleted. Choose another.',
  categoryDeleted: 'That category was deleted. Choose another.',
  payeeDeleted: 'That payee was deleted. Choose another.',
  rowDeleted: 'This was deleted, perhaps on another device.',
  unknown: 'Something went wrong. Try again.',
};

export function describeError(error: unknown): string {
  const { code, details } = toAppError(error);
  if (details.retryAfterSeconds !== undefined) {
    return `Too many attempts. Try again in ${formatCount(Math.ceil(details.retryAfterSeconds / 60), 'minute')}.`;
  }
  if (details.redirectOrigin !== undefined) {
    return `This address redirects to ${details.redirectOrigin}. ${ERROR_TEXTS[code]}`;
  }
  return ERROR_TEXTS[code];
}
