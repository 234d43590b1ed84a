import type { ReactElement } from 'react';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { describeError } from '../../core/foundation/errors/describe-error';
import { approveAllPendingImports } from '../../core/imports/pending-import-commands';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoToast } from '../../hooks/data/use-undo-toast';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { showToast } from '../../ui/feedback/show-toast';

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
