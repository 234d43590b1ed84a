import { type } from 'arktype';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { listSharedEntities, setSharedEntity, type SharedEntityType } from '../preferences/shared-entities';

const SPENT_EXCLUSION: SharedEntityType<true> = { name: 'exclude_from_spent', schema: type('true') };

export function listExcludedCategoryIds(database: Database): string[] {
  return listSharedEntities(database, SPENT_EXCLUSION).map(({ id }) => id);
}

/** Sets whether the displayed Spent totals of every client omit `categoryId`. Balances and To Budget are unaffected. */
export function setExcludedFromSpent(change: Change, categoryId: string, isExcluded: boolean): void {
  setSharedEntity(change, SPENT_EXCLUSION, categoryId, isExcluded ? true : null);
}
