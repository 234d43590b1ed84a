import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { describeFundingMoves } from '../../core/planning/funding/describe-funding-moves';
import { getFundingRunTitle, runFundingNow } from '../../core/planning/funding/run-funding';
import { showToast } from '../../ui/feedback/show-toast';
import { useBudgetCommand } from '../data/use-budget-command';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useMoneyFormatter } from '../data/use-money-formatter';
import { useServices } from '../runtime/use-services';
import { useToday } from '../runtime/use-today';
import { useUndoToast } from '../data/use-undo-toast';

const NOTHING_MOVED_MESSAGE = 'Nothing to move. Each category is funded for this month, or its source is empty.';

/** Returns the handler of Run Now. */
export function useRunFunding(): () => void {
  const { haptics } = useServices();
  const today = useToday();
  const runCommand = useBudgetCommand();
  const { database } = useBudgetSession().budget;
  const { formatAmount } = useMoneyFormatter();
  const showUndoToast = useUndoToast();
  return () => {
    const run = runCommand(getFundingRunTitle(today), runFundingNow);
    if (run?.result.length === 0) {
      showToast(NOTHING_MOVED_MESSAGE);
    } else if (run?.historyEntryId) {
      haptics.playFeedback('success');
      showUndoToast(describeFundingMoves(run.result, getDisplayNames(database), formatAmount), run.historyEntryId);
    }
  };
}
