import { type } from 'arktype';
import type { Budget } from '../../storage/changes/budget';
import type { Database } from '../../storage/database/database';
import { getWriteDetails } from '../../domain/history/get-history-details';
import type { Setting } from '../../storage/settings/settings-store';
import {
  changeDescriptionSchema,
  type ChangeDescription,
  parseChangeDescription,
} from '../../storage/changes/change-description';
import { historyDetailsSchema } from '../../domain/history/history-details';
import { mergeRowChanges } from '../../domain/history/row-changes';
import type { UnsentWrite } from './unsent-writes';

/** A notice about a bulk edit describes only its first rows. */
const MAX_DESCRIBED_WRITE_COUNT = 50;

const conflictNoticeSchema = type({
  description: changeDescriptionSchema,
  reason: type.enumerated(
    'overwritten',
    'replaced',
    'notesCombined',
    'remainderAdded',
    'accountReopened',
    'deleted',
    'reconciled',
    'inconsistent',
    'duplicate',
  ),
  details: historyDetailsSchema,
});

/** Tells the user that a change of this phone met another device's, and that one of them did not apply as it was made. */
export type ConflictNotice = typeof conflictNoticeSchema.infer;
export type ConflictReason = ConflictNotice['reason'];

export interface Conflict {
  reason: ConflictReason;
  write: UnsentWrite;
}

/** The notices that the user has not dismissed, oldest first. */
export const CONFLICT_NOTICES: Setting<ConflictNotice[]> = {
  key: 'conflictNotices',
  schema: conflictNoticeSchema.array(),
  defaultValue: [],
};

/** Stores one notice for each history entry and reason in `conflicts`. */
export function addConflictNotices({ database, settings }: Budget, conflicts: readonly Conflict[]): void {
  const notices = [...Map.groupBy(conflicts, ({ write }) => write.historyEntryId)].flatMap(
    ([historyEntryId, changeConflicts]) =>
      [...Map.groupBy(changeConflicts, ({ reason }) => reason)].map(([reason, reasonConflicts]) => {
        const writes = reasonConflicts.slice(0, MAX_DESCRIBED_WRITE_COUNT).map(({ write }) => write);
        const details = getWriteDetails(database, mergeRowChanges(writes));
        return { description: getDescription(database, historyEntryId), reason, details };
      }),
  );
  if (notices.length > 0) {
    settings.setValue(CONFLICT_NOTICES, [...settings.getValue(CONFLICT_NOTICES), ...notices]);
  }
}

function getDescription(database: Database, historyEntryId: number): ChangeDescription {
  const sql = 'SELECT description FROM client_history WHERE id = ?';
  return parseChangeDescription(
    database.selectRow<{ description: string }>(sql, [historyEntryId])?.description ?? null,
  );
}
