import { AppError } from '../errors/app-error';
import { isPrivateHost } from './is-private-host';

/** Keyboards insert spaces after a dot, and copied text can carry zero-width and direction marks. */
const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e]/g;

/** An address copied from a browser ends in a page of Actual's web app. Group 1 is the path before that page. */
const WEB_APP_PATH = /^(.*)\/(?:budget|accounts|reports|schedules|payees|rules|settings|login)(?:\/.*)?$/;

/** The base URLs that a typed address can mean, in the order to try them. None has a trailing slash. */
export function listCandidateUrls(typedAddress: string): string[] {
  const address = typedAddress.replace(INVISIBLE_CHARACTERS, '');
  const hasScheme = /^[a-z]+:\//i.test(address);
  const url = parseHttpUrl(hasScheme ? address : `https://${address}`);
  const allowsHttp = isPrivateHost(url.hostname);
  if (url.protocol === 'http:' && !allowsHttp) {
    throw new AppError('insecureServerUrl', `Plain HTTP is not allowed for the public host ${url.hostname}`);
  }

  const protocols = !hasScheme && allowsHttp ? ['https:', 'http:'] : [url.protocol];
  const typedPath = url.pathname.replace(/\/+$/, '');
  const paths = [...new Set([typedPath, typedPath.replace(WEB_APP_PATH, '$1')])];
  return protocols.flatMap((protocol) => paths.map((path) => new URL(`${protocol}//${url.host}`).origin + path));
}

function parseHttpUrl(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url === null || !['http:', 'https:'].includes(url.protocol) || url.username !== '') {
    throw new AppError('invalidServerUrl', 'The server address is not an HTTP or HTTPS URL without a user name');
  }
  return url;
}
