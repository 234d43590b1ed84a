import { type } from 'arktype';
import type { Translator } from '../../foundation/i18n/translator';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import { commitChange } from '../../storage/changes/commit-change';
import { getSyncState } from '../../storage/changes/sync-state';
import type { Database } from '../../storage/database/database';
import type { Setting } from '../../storage/settings/settings-store';
import { findSharedEntity, setSharedEntity, type SharedEntityType } from '../preferences/shared-entities';

/** Its id is a node id, which identifies one copy of the budget. Each download gets a new one. */
const DEVICE_NAME_ENTITY: SharedEntityType<string> = { name: 'device_name', schema: type('string > 0') };

/** The name that the user gave this phone. It is kept on the phone, so that every later copy of a budget gets it. */
export const DEVICE_NAME: Setting<string | null> = {
  key: 'deviceName',
  schema: type('string | null'),
  defaultValue: null,
};

const SHOWN_ID_LENGTH = 4;

export function getLocalNodeId(database: Database): string {
  return getSyncState(database).nodeId;
}

export function findDeviceName(database: Database, nodeId: string): string | null {
  return findSharedEntity(database, DEVICE_NAME_ENTITY, nodeId);
}

export function setDeviceName(change: Change, nodeId: string, name: string): void {
  setSharedEntity(change, DEVICE_NAME_ENTITY, nodeId, name.trim());
}

/** Returns what the user sees for the device `nodeId`. */
export function describeDevice(database: Database, t: Translator, nodeId: string): string {
  if (nodeId === getLocalNodeId(database)) {
    return t('This Phone');
  }
  return findDeviceName(database, nodeId) ?? t('Device {{id}}', { id: nodeId.slice(-SHOWN_ID_LENGTH).toUpperCase() });
}

/** Shares `name` as that of this copy of `budget`, once the copy has made a change and unless it has a name. */
export function publishDeviceName(budget: Budget, name: string): void {
  const { database } = budget;
  const nodeId = getLocalNodeId(database);
  if (
    findDeviceName(database, nodeId) === null &&
    database.selectRow('SELECT 1 FROM client_history LIMIT 1') !== null
  ) {
    commitChange(budget, { type: 'nameDevice', name }, (change) => setDeviceName(change, nodeId, name));
  }
}
