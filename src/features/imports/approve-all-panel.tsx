import type { ReactElement } from 'react';
import { formatCount } from '../../core/encoding/format-count';
import { describeError } from '../../core/errors/describe-error';
import { approveAllPendingImports } from '../../core/imports/pending-import-commands';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation';
import { useServices } from '../../hooks/use-services';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { BottomPanel } from '../../ui/bottom-panel';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/error-text';
import { showToast } from '../../ui/show-toast';

export function ApproveAllPanel({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { budget } = useBudgetSession();
  const { haptics } = useServices();
  const showUndoToast = useUndoToast();
  const approval = useExclusiveMutation({
    mutationFn: () => approveAllPendingImports(budget),
    onSuccess({ result: approvedCount, historyEntryId }) {
      const message = `Approved ${formatCount(approvedCount, 'import')}`;
      haptics.playFeedback('success');
      if (historyEntryId) {
        showUndoToast(message, historyEntryId);
      } else {
        showToast(message);
      }
    },
  });
  return (
    <BottomPanel>
      {approval.error && <ErrorText message={`Not all were approved. ${describeError(approval.error)}`} />}
      <Button label="Approve All" isDisabled={isDisabled} isLoading={approval.isPending} onPress={approval.mutate} />
    </BottomPanel>
  );
}
