import { type } from 'arktype';
import type { SyncedTableName } from '../../storage/database/synced-tables';
import type { Setting } from '../../storage/settings/settings-store';

const sqlValueSchema = type('string | number | null');

const rowChangeSchema = type({
  table: type.string.as<SyncedTableName>(),
  rowId: 'string',
  isInsert: 'boolean',
  cells: type({ column: 'string', previousValue: sqlValueSchema, value: sqlValueSchema }).array(),
});

const refusedChangeSchema = type({
  description: 'string',
  timeMs: 'number',
  reason: type.enumerated(
    'changed',
    'deleted',
    'dependencyDeleted',
    'dependencyListed',
    'inconsistent',
    'duplicate',
    'declined',
    'possiblyDeleted',
    'possiblyReverted',
  ),
  /** The writes that the download lacks. */
  'rowChanges?': rowChangeSchema.array(),
  /** Storage format 1 has this instead of `rowChanges`: the history entry whose undo restores the transactions. */
  'deletionEntryId?': 'number',
  /** The change's `HistoryDetails` in the replaced copy, which has the names of rows that were deleted since. */
  details: {
    summary: '(string | number)[]',
    fieldChanges: type({ label: 'string', value: 'string | number', 'isFreeText?': 'boolean' }).array(),
  },
});

/** A change of this phone that the downloaded budget lacks, and that was not applied to it. */
export type RefusedChange = typeof refusedChangeSchema.infer;
export type ReplayRejection = RefusedChange['reason'];

const replayReportSchema = type({
  appliedCount: 'number',
  refusedChanges: refusedChangeSchema.array(),
  /** The replaced copy was so damaged that unsent changes may be neither applied nor listed. */
  'hasUnreadableChanges?': 'boolean',
});

export type ReplayReport = typeof replayReportSchema.infer;

/** The result of the latest recovery, until the user dismisses it. */
export const REPLAY_REPORT: Setting<ReplayReport | null> = {
  key: 'replayReport',
  schema: replayReportSchema,
  defaultValue: null,
};

/** Rolls back the replay of one change. */
export class ReplayRefusedError extends Error {
  readonly reason: ReplayRejection;

  constructor(reason: ReplayRejection) {
    super(`The change was refused with reason ${reason}`);
    this.reason = reason;
  }
}
