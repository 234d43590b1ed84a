import type { Database } from '../database/database';
import { queryBuilder } from '../database/query-builder';

export interface Tag {
  id: string;
  /** Without the `#`. */
  name: string;
  /** `#RRGGBB`, or null for the default color. */
  color: string | null;
  /** A hidden tag is left out of suggestions. */
  isHidden: boolean;
}

const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/** The tags that have a `tags` row, by name. It reads no transaction, so it lacks tags that exist only in notes. */
export function listTags(database: Database): Tag[] {
  const rows = database.selectRows(
    queryBuilder
      .selectFrom('tags')
      .selectAll()
      .where('tombstone', '=', 0)
      .orderBy('tag', (order) => order.collate('nocase')),
  );
  return rows.flatMap(({ id, tag, color, hidden }) =>
    tag ? [{ id, name: tag, color: COLOR_PATTERN.test(color ?? '') ? color : null, isHidden: hidden === 1 }] : [],
  );
}

/** A deleted row keeps its name, and the UNIQUE constraint of the official clients still applies to it. */
export function listDeletedTagNames(database: Database): string[] {
  return database
    .selectRows(queryBuilder.selectFrom('tags').select('tag').where('tombstone', 'is not', 0))
    .flatMap((row) => row.tag ?? []);
}
