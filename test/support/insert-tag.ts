import { toFlag } from '../../src/core/storage/database/synced-tables';
import { runCommand } from './test-budget';

/** Inserts a row with a random id, as the official app does, and returns the id. */
export function insertTag(budget, { name = 'work', color = null, isHidden = false, isDeleted = false } = {}) {
  return runCommand(budget, (change) =>
    change.insertRow('tags', { tag: name, color, hidden: toFlag(isHidden), tombstone: toFlag(isDeleted) }),
  );
}
