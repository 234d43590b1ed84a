import type { Budget } from '../../storage/changes/budget';
import type { RowChange } from '../../storage/changes/change';
import { undoHistoryEntry } from '../undo/undo-history-entry';
import { applyWrites, type ApplyOptions } from './apply-writes';
import { REPLAY_REPORT, type RefusedChange, type ReplayRejection } from './replay-report';

/** The reasons that the user's decision can override. */
const OVERRIDABLE_REASONS: ReplayRejection[] = ['changed', 'declined', 'possiblyDeleted', 'possiblyReverted'];

export function canApplyListedChange({ reason, rowChanges, deletionEntryId }: RefusedChange): boolean {
  return OVERRIDABLE_REASONS.includes(reason) && (rowChanges ?? deletionEntryId) !== undefined;
}

/**
 * Returns `dependencyListed` when `rowChanges` write or refer to a row of one of `earlierChanges` that the user can
 * still apply, and otherwise `rejection`.
 */
export function getListedReason(
  earlierChanges: RefusedChange[],
  rowChanges: RowChange[],
  rejection: ReplayRejection,
): ReplayRejection {
  const usedIds = new Set(rowChanges.flatMap(({ rowId, cells }) => [rowId, ...cells.map(({ value }) => value)]));
  const hasDependency = earlierChanges.some(
    (earlierChange) =>
      (canApplyListedChange(earlierChange) || earlierChange.reason === 'dependencyListed') &&
      earlierChange.rowChanges?.some(({ rowId }) => usedIds.has(rowId)),
  );
  return hasDependency ? 'dependencyListed' : rejection;
}

/**
 * Applies `listedChange`, an element of `REPLAY_REPORT`, and then the listed changes that depended on it, and removes
 * them from the report. Returns null, or the reason why nothing was applied.
 */
export function applyListedChange(
  budget: Budget,
  listedChange: RefusedChange,
  options?: Pick<ApplyOptions, 'shouldOverwrite'>,
): ReplayRejection | null {
  const report = budget.settings.getValue(REPLAY_REPORT);
  if (!report?.refusedChanges.includes(listedChange)) {
    return null;
  }
  const rejection = writeListedChange(budget, listedChange, options);
  if (rejection !== null) {
    return rejection;
  }
  const otherChanges = report.refusedChanges.filter((otherChange) => otherChange !== listedChange);
  const refusedChanges = applyDependentChanges(budget, otherChanges);
  const appliedCount = report.appliedCount + report.refusedChanges.length - refusedChanges.length;
  budget.settings.setValue(REPLAY_REPORT, { ...report, appliedCount, refusedChanges });
  return null;
}

/** Applies each of `listedChanges` that waited for another and now fits. Returns those that stay listed. */
function applyDependentChanges(budget: Budget, listedChanges: RefusedChange[]): RefusedChange[] {
  const remainingChanges: RefusedChange[] = [];
  for (const listedChange of listedChanges) {
    if (listedChange.reason !== 'dependencyListed') {
      remainingChanges.push(listedChange);
      continue;
    }
    const rejection = writeListedChange(budget, listedChange);
    if (rejection !== null) {
      const reason = getListedReason(remainingChanges, listedChange.rowChanges ?? [], rejection);
      remainingChanges.push({ ...listedChange, reason });
    }
  }
  return remainingChanges;
}

function writeListedChange(
  budget: Budget,
  { description, rowChanges = [], deletionEntryId }: RefusedChange,
  options?: ApplyOptions,
): ReplayRejection | null {
  if (deletionEntryId === undefined) {
    return applyWrites(budget, { description, rowChanges }, options);
  }
  return undoHistoryEntry(budget, deletionEntryId).status === 'refused' ? 'inconsistent' : null;
}
