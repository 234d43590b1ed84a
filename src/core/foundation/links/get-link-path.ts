import { getStatementPath } from './get-statement-path';

/** The system passes a file that another app opens in this one as such a URL. */
const FILE_URL_PATTERN = /^(file|content):\/\//i;
const APP_LINK_PATTERN = /^budgetclient:\/*(.*)$/is;

/**
 * Returns the route path of a `budgetclient://` link or a file, with its query still encoded. Returns null for any other
 * `url`, and for a link that names no route. The path has one leading slash, because the router opens `//host` in a
 * browser.
 */
export function getLinkPath(url: string): string | null {
  if (FILE_URL_PATTERN.test(url)) {
    return getStatementPath(url);
  }
  const [, path = ''] = APP_LINK_PATTERN.exec(url) ?? [];
  return /^[^?#]/.test(path) ? `/${path}` : null;
}
