import { runFundingNow } from '../core/funding/run-funding';
import { showToast } from '../ui/show-toast';
import { useServices } from './use-services';
import { useUndoableCommand } from './use-undoable-command';

const NOTHING_MOVED_MESSAGE = 'Nothing to move. Each category is funded, or its source is empty.';

/** Returns the handler of Run Now. */
export function useRunFunding(): () => void {
  const { haptics } = useServices();
  const runCommand = useUndoableCommand();
  return () => {
    const moves = runCommand('Ran funding automation', runFundingNow)?.result;
    if (moves?.length === 0) {
      showToast(NOTHING_MOVED_MESSAGE);
    } else if (moves) {
      haptics.playFeedback('success');
    }
  };
}
