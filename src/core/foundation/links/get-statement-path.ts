import { formatPath } from './format-path';

/** Returns the route path that imports the file at `uri`. */
export function getStatementPath(uri: string, accountId?: string): string {
  return formatPath('/import-statement', { uri, accountId });
}
