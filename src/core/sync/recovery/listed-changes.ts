import type { Budget } from '../../storage/changes/budget';
import type { RowChange } from '../../storage/changes/change';
import { undoHistoryEntry } from '../undo/undo-history-entry';
import { type Result, createRejection, createSuccess } from '../../foundation/errors/result';
import { applyWrites, type ApplyOptions } from './apply-writes';
import { REPLAY_REPORT, type ListedChange, type ReplayRejection } from './replay-report';

/** The reasons that the user's decision can override. */
const OVERRIDABLE_REASONS: ReplayRejection[] = ['changed', 'declined', 'possiblyDeleted', 'possiblyReverted'];

export function canApplyListedChange({ reason, rowChanges, deletionEntryId }: ListedChange): boolean {
  return OVERRIDABLE_REASONS.includes(reason) && (rowChanges ?? deletionEntryId) !== undefined;
}

/**
 * Returns `dependencyListed` when `rowChanges` write or refer to a row of one of `earlierChanges` that the user can
 * still apply, and otherwise `rejection`.
 */
export function getListedReason(
  earlierChanges: ListedChange[],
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
 * them from the report.
 */
export async function applyListedChange(
  budget: Budget,
  listedChange: ListedChange,
  options?: Pick<ApplyOptions, 'shouldOverwrite'>,
): Promise<Result<void, ReplayRejection>> {
  const report = budget.settings.getValue(REPLAY_REPORT);
  if (!report?.refusedChanges.includes(listedChange)) {
    return createSuccess();
  }
  const { description, rowChanges = [], deletionEntryId } = listedChange;
  const result =
    deletionEntryId === undefined
      ? applyWrites(budget, { description, rowChanges }, options)
      : await undoDeletion(budget, deletionEntryId);
  if (result.isOk) {
    const otherChanges = report.refusedChanges.filter((otherChange) => otherChange !== listedChange);
    const remainingChanges = applyDependentChanges(budget, otherChanges);
    const appliedCount = report.appliedCount + report.refusedChanges.length - remainingChanges.length;
    budget.settings.setValue(REPLAY_REPORT, { ...report, appliedCount, refusedChanges: remainingChanges });
  }
  return result;
}

/** Applies each of `listedChanges` that waited for another and now fits. Returns those that stay listed. */
function applyDependentChanges(budget: Budget, listedChanges: ListedChange[]): ListedChange[] {
  const remainingChanges: ListedChange[] = [];
  for (const listedChange of listedChanges) {
    if (listedChange.reason !== 'dependencyListed') {
      remainingChanges.push(listedChange);
      continue;
    }
    const { description, rowChanges = [] } = listedChange;
    const result = applyWrites(budget, { description, rowChanges });
    if (!result.isOk) {
      const reason = getListedReason(remainingChanges, rowChanges, result.rejection);
      remainingChanges.push({ ...listedChange, reason });
    }
  }
  return remainingChanges;
}

async function undoDeletion(budget: Budget, deletionEntryId: number): Promise<Result<void, ReplayRejection>> {
  const result = await undoHistoryEntry(budget, deletionEntryId);
  return result.isOk ? result : createRejection('inconsistent');
}
