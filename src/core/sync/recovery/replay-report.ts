import { type } from 'arktype';
import type { SyncedTableName } from '../../storage/database/synced-tables';
import type { Setting } from '../../storage/settings/settings-store';
import { changeDescriptionSchema } from '../../storage/changes/change-description';
import { historyDetailsSchema } from '../../domain/history/history-details';

const sqlValueSchema = type('string | number | null');

const rowChangeSchema = type({
  table: type.string.as<SyncedTableName>(),
  rowId: 'string',
  isInsert: 'boolean',
  cells: type({ column: 'string', previousValue: sqlValueSchema, value: sqlValueSchema }).array(),
});

/** Storage format 1 stored an English sentence. */
const sentenceSchema = type.string.pipe((text) => ({ type: 'text' as const, text }));

const listedChangeSchema = type({
  description: changeDescriptionSchema.or(sentenceSchema),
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
  details: historyDetailsSchema,
});

/** A change of this phone that the downloaded budget lacks, and that was not applied to it. */
export type ListedChange = typeof listedChangeSchema.infer;
export type ReplayRejection = ListedChange['reason'];

const replayReportSchema = type({
  appliedCount: 'number',
  /** The listed changes. The property has its name from storage format 1. */
  refusedChanges: listedChangeSchema.array(),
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
export class ReplayRejectedError extends Error {
  readonly reason: ReplayRejection;

  constructor(reason: ReplayRejection) {
    super(`The change was rejected with reason ${reason}`);
    this.reason = reason;
  }
}
