import { getDisplayNames } from '../core/accounts/get-display-names';
import { describeFundingMoves } from '../core/funding/describe-funding-moves';
import { getFundingRunTitle, runFundingNow } from '../core/funding/run-funding';
import { showToast } from '../ui/show-toast';
import { useBudgetCommand } from './use-budget-command';
import { useBudgetSession } from './use-budget-session';
import { useMoneyFormatter } from './use-money-formatter';
import { useServices } from './use-services';
import { useToday } from './use-today';
import { useUndoToast } from './use-undo-toast';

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
