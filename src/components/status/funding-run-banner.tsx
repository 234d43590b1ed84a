import type { ReactElement } from 'react';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { describeFundingMoves } from '../../core/planning/funding/describe-funding-moves';
import { UNREAD_FUNDING_MOVES, type FundingMove } from '../../core/planning/funding/run-funding';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { useTranslator } from '../../ui/use-translator';

/** Shows what the latest scheduled run moved. It stays until dismissed, because a run can happen in the background. */
export function FundingRunBanner(): ReactElement | null {
  const [moves, setMoves] = useBudgetSetting(UNREAD_FUNDING_MOVES);
  return moves.length === 0 ? null : <MovesBanner moves={moves} onDismiss={() => setMoves([])} />;
}

function MovesBanner({ moves, onDismiss }: { moves: FundingMove[]; onDismiss: () => void }): ReactElement {
  const t = useTranslator();
  const { formatAmount } = useMoneyFormatter();
  const message = describeFundingMoves(t, moves, useBudgetQuery(getDisplayNames), formatAmount);
  return (
    <Banner tone="neutral" icon={ICONS.automation} message={message} action={{ label: t('OK'), onPress: onDismiss }} />
  );
}
