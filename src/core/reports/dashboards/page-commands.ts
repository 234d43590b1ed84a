import { AppError } from '../../foundation/errors/app-error';
import { throwIfRejected } from '../../foundation/errors/result';
import { validateName } from '../../foundation/errors/validate-name';
import type { Change } from '../../storage/changes/change';
import { getAppendSortOrder, moveItemBefore, renumberRows } from '../../storage/changes/sort-order';
import { isLiveRow } from '../../storage/database/is-live-row';
import { hasPageOrder, listPages, type DashboardPage } from './list-pages';

/** Returns the page `pageId`, after storing it if it is the unstored first page. Throws when it is deleted. */
export function ensurePage(change: Change, pageId: string): DashboardPage {
  const page = listPages(change.database).find(({ id }) => id === pageId);
  if (page === undefined) {
    throw new AppError('rowDeleted', `Dashboard page ${pageId} is deleted`);
  }
  if (!isLiveRow(change.database, 'dashboard_pages', pageId)) {
    appendPage(change, pageId, page.name);
  }
  return page;
}

function appendPage(change: Change, id: string, name: string): void {
  change.insertRow('dashboard_pages', { id, name, tombstone: 0 });
  if (hasPageOrder(change.database)) {
    const sql = 'SELECT id, sort_order AS sortOrder FROM dashboard_pages WHERE tombstone = 0 AND id != ?';
    change.updateRow('dashboard_pages', id, { sort_order: getAppendSortOrder(change.database.selectRows(sql, [id])) });
  }
}

/** Adds an empty page after the others, and returns its id. */
export function addPage(change: Change, name: string): string {
  throwIfRejected(validateName(name, []));
  // The new page would otherwise replace an unstored first page.
  ensurePage(change, listPages(change.database)[0].id);
  const pageId = change.createId();
  appendPage(change, pageId, name.trim());
  return pageId;
}

export function renamePage(change: Change, pageId: string, name: string): void {
  throwIfRejected(validateName(name, []));
  ensurePage(change, pageId);
  change.updateRow('dashboard_pages', pageId, { name: name.trim() });
}

/** Deletes the page `pageId` and its cards. The only page is emptied instead, because the official app needs one. */
export function deletePage(change: Change, pageId: string): void {
  ensurePage(change, pageId).cards.forEach(({ id }) => change.deleteRow('dashboard', id));
  if (listPages(change.database).length > 1) {
    change.deleteRow('dashboard_pages', pageId);
  }
}

/**
 * Moves the page `pageId` before `beforeId`, or to the end when that is null. It requires `hasPageOrder`. As in Actual,
 * every page is renumbered, because each device's migration assigned its own initial order.
 */
export function movePage(change: Change, pageId: string, beforeId: string | null): void {
  const pages = moveItemBefore(listPages(change.database), ensurePage(change, pageId), beforeId);
  renumberRows(change, 'dashboard_pages', pages);
}
