import { parseJson, type Schema } from '../../foundation/text/parse-json';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { getPreference, setPreference } from './preferences';

/**
 * A type of data that all clients share but Actual has no table for. Each entity is one synced preference with the key
 * `budgetclient:<name>:<id>`, because a conflict replaces a whole value and official clients ignore unknown keys.
 */
export interface SharedEntityType<Value> {
  name: string;
  schema: Schema<Value>;
}

function getKeyPrefix(entityType: SharedEntityType<unknown>): string {
  return `budgetclient:${entityType.name}:`;
}

/** Returns the entity `id` of `entityType`, or null when it is absent or invalid. */
export function findSharedEntity<Value>(
  database: Database,
  entityType: SharedEntityType<Value>,
  id: string,
): Value | null {
  return parseJson(getPreference(database, getKeyPrefix(entityType) + id), entityType.schema);
}

/** Returns the valid entities of `entityType`, ordered by id. */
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

/** Stores `value` as the entity `id` of `entityType`. A null `value` removes the entity. */
export function setSharedEntity<Value>(
  change: Change,
  entityType: SharedEntityType<Value>,
  id: string,
  value: Value | null,
): void {
  setPreference(change, getKeyPrefix(entityType) + id, value === null ? null : JSON.stringify(value));
}
