import { AppError } from '../foundation/errors/app-error';
import { isPrivateHost } from './is-private-host';

/** Keyboards insert spaces after a dot, and copied text can carry zero-width and direction marks. */
const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e]/g;

/** The deepest path at which the app looks for a server above the typed path. */
const MAX_BASE_PATH_DEPTH = 3;

/** Returns the base URLs that `typedAddress` can mean, in the order to try them. None has a trailing slash. */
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
  // An address that was copied from a browser ends in a page of Actual's web app.
  const paths = [typedPath, ...listParentPaths(typedPath)];
  return protocols.flatMap((protocol) => paths.map((path) => new URL(`${protocol}//${url.host}`).origin + path));
}

/** Returns the paths above `path`, longest first. The root is the empty string. */
function listParentPaths(path: string): string[] {
  const segments = path
    .split('/')
    .slice(0, -1)
    .slice(0, MAX_BASE_PATH_DEPTH + 1);
  return segments.map((_, index) => segments.slice(0, index + 1).join('/')).reverse();
}

function parseHttpUrl(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url === null || !['http:', 'https:'].includes(url.protocol) || url.username !== '') {
    throw new AppError('invalidServerUrl', 'The server address is not an HTTP or HTTPS URL without a user name');
  }
  return url;
}
