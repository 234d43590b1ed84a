import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getMonth } from '../../core/foundation/dates/month';
import { describeFundingMoves } from '../../core/planning/funding/describe-funding-moves';
import { runFundingNow } from '../../core/planning/funding/run-funding';
import { showToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';
import { useBudgetCommands } from '../data/use-budget-commands';
import { useMoneyFormatter } from '../data/use-money-formatter';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useServices } from '../runtime/use-services';
import { useToday } from '../runtime/use-today';

/** Returns a function that runs the funding automations and shows their moves in a toast. */
export function useRunFunding(): () => void {
  const t = useTranslator();
  const { haptics } = useServices();
  const month = getMonth(useToday());
  const { runCommand, showUndoToast } = useBudgetCommands();
  const { database } = useBudgetSession().budget;
  const { formatAmount } = useMoneyFormatter();
  return () => {
    const run = runCommand({ type: 'runFunding', month }, runFundingNow);
    if (run?.result.length === 0) {
      showToast(t('Nothing to move. Each category is funded for this month, or its source is empty.'));
    } else if (run?.historyEntryId) {
      haptics.playFeedback('success');
      showUndoToast(describeFundingMoves(t, run.result, getDisplayNames(database), formatAmount), run.historyEntryId);
    }
  };
}
