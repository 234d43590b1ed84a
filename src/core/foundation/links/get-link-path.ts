const APP_LINK_PATTERN = /^budgetclient:\/*(.*)$/is;

/**
 * Returns the route path of a `budgetclient://` link, with its query still encoded. Returns null for any other `url`,
 * and for a link that names no route. The path has one leading slash, because the router opens `//host` in a browser.
 */
export function getLinkPath(url: string): string | null {
  const [, path = ''] = APP_LINK_PATTERN.exec(url) ?? [];
  return /^[^?#]/.test(path) ? `/${path}` : null;
}
