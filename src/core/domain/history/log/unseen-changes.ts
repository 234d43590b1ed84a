import { type } from 'arktype';
import type { Translator } from '../../../foundation/i18n/translator';
import type { Budget } from '../../../storage/changes/budget';
import { getSyncState } from '../../../storage/changes/sync-state';
import type { Database } from '../../../storage/database/database';
import type { Setting } from '../../../storage/settings/settings-store';
import { describeDevice } from '../device-names';
import { listLogEntries } from './list-log-entries';

const MAX_UNSEEN_CHANGE_COUNT = 100;

const unseenChangesSchema = type({
  /** The node id of the copy whose log `afterId` refers to. A new download has another log. */
  copyNodeId: 'string',
  afterId: 'number',
  changeCount: 'number',
  nodeIds: 'string[]',
});

export type UnseenChanges = typeof unseenChangesSchema.infer;

/** What syncs have brought since the user last opened History. */
export const UNSEEN_CHANGES: Setting<UnseenChanges | null> = {
  key: 'unseenChanges',
  schema: unseenChangesSchema.or('null'),
  defaultValue: null,
};

/** Adds the other devices' changes that arrived after message `lastMessageId` to `UNSEEN_CHANGES`. */
export async function recordUnseenChanges({ database, settings }: Budget, lastMessageId: number): Promise<void> {
  const copyNodeId = getSyncState(database).nodeId;
  const unseenChanges = settings.getValue(UNSEEN_CHANGES);
  const afterId = unseenChanges?.copyNodeId === copyNodeId ? unseenChanges.afterId : lastMessageId;
  const entries = await listLogEntries(database, undefined, { type: 'received', afterId }, MAX_UNSEEN_CHANGE_COUNT);
  if (entries.length > 0) {
    const nodeIds = [...new Set(entries.map(({ nodeId }) => nodeId))];
    settings.setValue(UNSEEN_CHANGES, { copyNodeId, afterId, changeCount: entries.length, nodeIds });
  }
}

/** Returns text such as "5 changes from 2 devices", or null when `unseenChanges` is. */
export function describeUnseenChanges(
  database: Database,
  t: Translator,
  unseenChanges: UnseenChanges | null,
): string | null {
  if (unseenChanges === null) {
    return null;
  }
  const { changeCount: count, nodeIds } = unseenChanges;
  const [nodeId = ''] = nodeIds;
  return t('{{countText}} changes from {{devices}}', {
    count,
    countText: count < MAX_UNSEEN_CHANGE_COUNT ? count : `${count}+`,
    devices:
      nodeIds.length === 1
        ? describeDevice(database, t, nodeId)
        : t('{{count}} devices', { count: nodeIds.length, defaultValue_one: '{{count}} device' }),
    defaultValue_one: '{{countText}} change from {{devices}}',
  });
}
