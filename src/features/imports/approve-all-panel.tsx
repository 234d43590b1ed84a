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
    onSuccess(commits) {
      const approvedCount = commits.reduce((total, commit) => total + commit.result, 0);
      // The first tap of a double tap can empty a short queue before the second arrives.
      if (approvedCount === 0) {
        return;
      }
      const message = `Approved ${formatCount(approvedCount, 'import')}`;
      // A long queue is approved in several changes, which History undoes one by one.
      const historyEntryId = commits.length === 1 ? commits[0]?.historyEntryId : null;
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
