import type { SqlValue } from '../database/sqlite-connection';
import type { Timestamp } from './timestamp';

/** Sets one cell. Of two messages for a cell, the one with the later timestamp applies. */
export interface Message {
  timestamp: Timestamp;
  /** The table name. */
  dataset: string;
  /** The row id. */
  row: string;
  column: string;
  /** The output of `serializeValue`. */
  value: string;
}

export function serializeValue(value: SqlValue): string {
  if (value === null) {
    return '0:';
  }
  if (typeof value === 'string') {
    return `S:${value}`;
  }
  if (!Number.isFinite(value)) {
    throw new RangeError(`value must be a finite number, received ${value}`);
  }
  return `N:${value}`;
}

/** Reverses `serializeValue`. Returns undefined for a value type that this version does not know. */
export function deserializeValue(serializedValue: string): SqlValue | undefined {
  switch (serializedValue.slice(0, 2)) {
    case '0:':
      return null;
    case 'S:':
      return serializedValue.slice(2);
    case 'N:': {
      // Infinite amounts can add up to NaN, which a stored sum cannot hold.
      const value = parseFloat(serializedValue.slice(2));
      return Number.isFinite(value) ? value : null;
    }
    default:
      return undefined;
  }
}
