import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { parseJson, type Schema } from '../../foundation/text/parse-json';
import { getPreference, setPreference } from './preferences';

/**
 * Data that the household shares but Actual has no table for. Each entity is one synced preference with the key
 * `budgetclient:<name>:<id>`, because a conflict replaces a whole value and official clients ignore unknown keys.
 */
export interface SharedEntityType<Value> {
  name: string;
  schema: Schema<Value>;
}

function getKeyPrefix(entityType: SharedEntityType<unknown>): string {
  return `budgetclient:${entityType.name}:`;
}

/** Returns null when the entity is absent or invalid. */
export function findSharedEntity<Value>(
  database: Database,
  entityType: SharedEntityType<Value>,
  id: string,
): Value | null {
  return parseJson(getPreference(database, getKeyPrefix(entityType) + id), entityType.schema);
}

/** Skips invalid entities. */
export function listSharedEntities<Value>(
  database: Database,
  entityType: SharedEntityType<Value>,
): { id: string; value: Value }[] {
  const keyPrefix = getKeyPrefix(entityType);
  const rows = database.selectRows<{ id: string; value: string | null }>(
    'SELECT id, value FROM preferences WHERE instr(id, ?) = 1 ORDER BY id',
    [keyPrefix],
  );
  return rows.flatMap((row) => {
    const value = parseJson(row.value, entityType.schema);
    return value === null ? [] : [{ id: row.id.slice(keyPrefix.length), value }];
  });
}

/** Null removes the entity. */
export function setSharedEntity<Value>(
  change: Change,
  entityType: SharedEntityType<Value>,
  id: string,
  value: Value | null,
): void {
  setPreference(change, getKeyPrefix(entityType) + id, value === null ? null : JSON.stringify(value));
}
