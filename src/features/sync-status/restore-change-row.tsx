import { useState, type ReactElement } from 'react';
import { REPLAY_REPORT } from '../../core/sync/replay/replay-report';
import { useBudgetSetting } from '../../hooks/use-setting';
import { useUndo } from '../../hooks/use-undo';
import { ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';

/** Restores the transactions that a recovery deleted in history entry `deletionEntryId`. */
export function RestoreChangeRow({ deletionEntryId }: { deletionEntryId: number }): ReactElement {
  const undoEntry = useUndo();
  const [report, setReport] = useBudgetSetting(REPLAY_REPORT);
  const [failureReason, setFailureReason] = useState<string | null>(null);

  function restoreTransactions(): void {
    const reason = undoEntry(deletionEntryId);
    setFailureReason(reason);
    if (reason === null && report !== null) {
      setReport({
        appliedCount: report.appliedCount + 1,
        refusedChanges: report.refusedChanges.filter((change) => change.deletionEntryId !== deletionEntryId),
      });
    }
  }

  return (
    <ListRow
      title="Add Again"
      titleColor="accent"
      subtitle={failureReason ?? undefined}
      icon={ICONS.add}
      accessory={null}
      onPress={restoreTransactions}
    />
  );
}
