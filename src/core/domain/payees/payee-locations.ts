import type { Change, RowChange } from '../../storage/changes/change';
import { getWritableColumns } from '../../storage/changes/writable-columns';
import { serializeValue } from '../../storage/crdt/message';
import type { Database } from '../../storage/database/database';
import type { Coordinates } from './location-provider';
import { findPayee } from './payee-queries';

export interface PayeeLocation extends Coordinates {
  id: string;
  payeeId: string;
  payeeName: string;
  createdAtMs: number | null;
}

export const NEARBY_RADIUS_METERS = 200;

const EARTH_RADIUS_METERS = 6_371_000;
const MAX_DATE_MS = 253_402_214_400_000;

/** Selects the locations that are deleted or whose payee is deleted. */
const REMOVED_LOCATION_IDS_SQL = `
  SELECT id FROM payee_locations WHERE tombstone = 1 OR payee_id NOT IN (
    SELECT m.id FROM payee_mapping m JOIN payees p ON p.id = m.targetId WHERE p.tombstone = 0)`;

/** Sync compares only timestamps, so a logged value can be replaced. An unsent value is then never sent. */
export const ERASE_REMOVED_COORDINATES_STATEMENTS = [
  `UPDATE payee_locations SET latitude = NULL, longitude = NULL WHERE id IN (${REMOVED_LOCATION_IDS_SQL})`,
  `UPDATE messages_crdt SET value = '${serializeValue(null)}'
   WHERE dataset = 'payee_locations' AND "column" IN ('latitude', 'longitude') AND "row" IN (${REMOVED_LOCATION_IDS_SQL})`,
];

/** Returns whether `database` has the table `payee_locations`, which Actual 26.4 added. */
export function canStorePayeeLocations(database: Database): boolean {
  return getWritableColumns(database).has('payee_locations');
}

/** Returns the locations by payee name, then newest first. Those of a merged payee belong to the merge target. */
export function listPayeeLocations(database: Database): PayeeLocation[] {
  if (!canStorePayeeLocations(database)) {
    return [];
  }
  return database.selectRows<PayeeLocation>(`
    SELECT l.id, p.id AS payeeId, IFNULL(p.name, '') AS payeeName, l.latitude, l.longitude,
      IIF(l.created_at BETWEEN 0 AND ${MAX_DATE_MS}, l.created_at, NULL) AS createdAtMs
    FROM payee_locations l JOIN payee_mapping m ON m.id = l.payee_id JOIN payees p ON p.id = m.targetId
    WHERE l.tombstone = 0 AND p.tombstone = 0 AND l.latitude BETWEEN -90 AND 90 AND l.longitude BETWEEN -180 AND 180
    ORDER BY p.name COLLATE NOCASE, p.id, l.created_at DESC`);
}

/** Returns the payees with a location within `NEARBY_RADIUS_METERS`, nearest first. */
export function listNearbyPayeeIds(database: Database, coordinates: Coordinates | null): string[] {
  if (coordinates === null) {
    return [];
  }
  const payeeIds = listPayeeLocations(database)
    .map((location) => ({ payeeId: location.payeeId, distance: calculateDistanceMeters(location, coordinates) }))
    .filter(({ distance }) => distance <= NEARBY_RADIUS_METERS)
    .sort((first, second) => first.distance - second.distance)
    .map(({ payeeId }) => payeeId);
  return [...new Set(payeeIds)];
}

/** Stores `coordinates` for `payeeId`, unless it is a transfer payee or already has a location nearby. */
export function recordPayeeLocation(change: Change, payeeId: string | null, coordinates: Coordinates): void {
  const { database } = change;
  const payee = findPayee(database, payeeId);
  if (
    payee?.transferAccountId === null &&
    canStorePayeeLocations(database) &&
    !listNearbyPayeeIds(database, coordinates).includes(payee.id)
  ) {
    const { latitude, longitude } = coordinates;
    change.insertRow('payee_locations', { payee_id: payee.id, latitude, longitude, created_at: change.time });
  }
}

/**
 * Deletes `locationIds`. The coordinates of every removed location are cleared on all devices, and erased from this
 * device's log and history, so the change cannot be undone.
 */
export function deletePayeeLocations(change: Change, locationIds: readonly string[]): void {
  const { database } = change;
  const earlierIds = database.selectRows<{ id: string }>(REMOVED_LOCATION_IDS_SQL).map(({ id }) => id);
  const removedIds = new Set([...locationIds, ...earlierIds]);
  change.writeRows(
    'payee_locations',
    [...removedIds].map((id) => ({ id, tombstone: 1, latitude: null, longitude: null })),
  );
  ERASE_REMOVED_COORDINATES_STATEMENTS.forEach((statement) => database.runStatement(statement));
  change.historyListeners.push(() => eraseLocationHistory(database, removedIds));
}

/** Removes the writes to `locationIds` from history, except deletions, which a recovery may have to repeat. */
function eraseLocationHistory(database: Database, locationIds: Set<string>): void {
  const historyEntries = database.selectRows<{ id: number; rowChangesJson: string }>(
    `SELECT id, row_changes AS rowChangesJson FROM client_history WHERE instr(row_changes, '"payee_locations"')`,
  );
  for (const { id, rowChangesJson } of historyEntries) {
    const rowChanges = (JSON.parse(rowChangesJson) as RowChange[]).flatMap((rowChange) => {
      if (!locationIds.has(rowChange.rowId)) {
        return rowChange;
      }
      const cells = rowChange.cells.filter(({ column, value }) => column === 'tombstone' && value === 1);
      return cells.length === 0 ? [] : { ...rowChange, cells };
    });
    database.runStatement('UPDATE client_history SET row_changes = ? WHERE id = ?', [JSON.stringify(rowChanges), id]);
  }
}

/** Returns the distance between `first` and `second` by the haversine formula. */
function calculateDistanceMeters(first: Coordinates, second: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const latitudeTerm = Math.sin(toRadians(second.latitude - first.latitude) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(second.longitude - first.longitude) / 2) ** 2;
  const longitudeScale = Math.cos(toRadians(first.latitude)) * Math.cos(toRadians(second.latitude));
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm));
}
