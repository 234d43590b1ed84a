import type { ReactElement } from 'react';
import { getDisplayNames } from '../core/accounts/get-display-names';
import { describeFundingMoves } from '../core/funding/describe-funding-moves';
import { UNREAD_FUNDING_MOVES, type FundingMove } from '../core/funding/run-funding';
import { useBudgetQuery } from '../hooks/use-budget-query';
import { useMoneyFormatter } from '../hooks/use-money-formatter';
import { useBudgetSetting } from '../hooks/use-setting';
import { Banner } from '../ui/banner';
import { ICONS } from '../ui/icons';

/** Shows what the latest scheduled run moved. It stays until dismissed, because a run can happen in the background. */
export function FundingRunBanner(): ReactElement | null {
  const [moves, setMoves] = useBudgetSetting(UNREAD_FUNDING_MOVES);
  return moves.length === 0 ? null : <MovesBanner moves={moves} onDismiss={() => setMoves([])} />;
}

function MovesBanner({ moves, onDismiss }: { moves: FundingMove[]; onDismiss: () => void }): ReactElement {
  const { formatAmount } = useMoneyFormatter();
  const message = describeFundingMoves(moves, useBudgetQuery(getDisplayNames), formatAmount);
  return (
    <Banner tone="neutral" icon={ICONS.automation} message={message} action={{ label: 'OK', onPress: onDismiss }} />
  );
}
