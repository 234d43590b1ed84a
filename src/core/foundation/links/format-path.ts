/** A route with its query. Parameters that are empty or absent are left out. */
export function formatPath(pathname: string, parameters: Record<string, string | null | undefined>): string {
  const query = Object.entries(parameters)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
  return query === '' ? pathname : `${pathname}?${query}`;
}
