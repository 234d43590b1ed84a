import type { Translator } from '../../foundation/i18n/translator';
import { deriveId } from '../../storage/changes/row-id';
import { getWritableColumns } from '../../storage/changes/writable-columns';
import type { Database } from '../../storage/database/database';
import type { GridItem } from './grid-layout';

/** A row of `dashboard`, which Actual calls a widget. */
export interface Card extends GridItem {
  /** Any text, since a newer release of Actual can add types. */
  typeId: string;
  metaJson: string | null;
}

export interface DashboardPage {
  id: string;
  name: string;
  /** In the phone's order: by row, and then by column. */
  cards: Card[];
}

/** The name that Actual gives the first page, in every language. */
const FIRST_PAGE_NAME = 'Main';

const CARDS_SQL = `
  SELECT id, dashboard_page_id AS pageId, CAST(type AS TEXT) AS typeId, CAST(meta AS TEXT) AS metaJson,
    CAST(IFNULL(x, 0) AS INTEGER) AS x, CAST(IFNULL(y, 0) AS INTEGER) AS y,
    max(1, CAST(IFNULL(width, 0) AS INTEGER)) AS width, max(1, CAST(IFNULL(height, 0) AS INTEGER)) AS height
  FROM dashboard WHERE tombstone = 0 AND type IS NOT NULL ORDER BY y, x, id`;

/** Returns whether the file has `dashboard_pages.sort_order`, which Actual's migration 1792441821604 adds. */
export function hasPageOrder(database: Database): boolean {
  return getWritableColumns(database).get('dashboard_pages')?.has('sort_order') ?? false;
}

/**
 * Lists the pages with their cards. As in Actual, a card whose page is unknown or deleted is on the first page. A budget
 * without pages has one that is not stored until it is edited.
 */
export function listPages(database: Database): [DashboardPage, ...DashboardPage[]] {
  const [firstPage = createUnstoredPage(), ...otherPages] = database
    .selectRows<{ id: string; name: string }>(
      `SELECT id, CAST(IFNULL(name, '') AS TEXT) AS name FROM dashboard_pages
       WHERE tombstone = 0 ORDER BY ${hasPageOrder(database) ? 'sort_order, id' : 'rowid'}`,
    )
    .map((row): DashboardPage => ({ ...row, cards: [] }));
  for (const { pageId, ...card } of database.selectRows<Card & { pageId: string | null }>(CARDS_SQL)) {
    (otherPages.find(({ id }) => id === pageId) ?? firstPage).cards.push(card);
  }
  return [firstPage, ...otherPages];
}

function createUnstoredPage(): DashboardPage {
  return { id: deriveId('dashboardPage', FIRST_PAGE_NAME), name: FIRST_PAGE_NAME, cards: [] };
}

export function getPageTitle(t: Translator, { name }: DashboardPage): string {
  return name || t('Unnamed');
}

export function findCard(database: Database, cardId: string): Card | null {
  return (
    listPages(database)
      .flatMap(({ cards }) => cards)
      .find(({ id }) => id === cardId) ?? null
  );
}
