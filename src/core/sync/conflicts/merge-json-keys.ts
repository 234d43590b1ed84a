import { type } from 'arktype';
import { parseJson } from '../../foundation/text/parse-json';
import type { SqlValue } from '../../storage/database/sqlite-connection';

const objectSchema = type('Record<string, unknown>');

/**
 * Applies the top-level keys that `local` changed in `base` to `remote`. Each is the JSON of an object, or null for an
 * empty one. Returns null when one is corrupt, or when both sides gave one key different values.
 */
export function mergeJsonKeys(versions: Record<'base' | 'local' | 'remote', SqlValue>): string | null {
  const [base, local, remote] = [versions.base, versions.local, versions.remote].map((json) =>
    parseJson(String(json ?? '{}'), objectSchema),
  );
  if (!base || !local || !remote) {
    return null;
  }
  const areDifferent = (first: unknown, second: unknown): boolean => JSON.stringify(first) !== JSON.stringify(second);
  const changedKeys = Object.keys({ ...base, ...local }).filter((key) => areDifferent(local[key], base[key]));
  if (changedKeys.some((key) => areDifferent(remote[key], base[key]) && areDifferent(remote[key], local[key]))) {
    return null;
  }
  return JSON.stringify({ ...remote, ...Object.fromEntries(changedKeys.map((key) => [key, local[key]])) });
}
