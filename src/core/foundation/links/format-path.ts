/** Returns `pathname` with a query string of the `parameters` that are neither empty nor absent. */
export function formatPath(pathname: string, parameters: Record<string, string | null | undefined>): string {
  const query = Object.entries(parameters)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
  return query === '' ? pathname : `${pathname}?${query}`;
}
