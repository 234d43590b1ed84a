import type { ReactElement } from 'react';
import { AmountSheet } from '../../components/amounts/amount-sheet';
import { holdForNextMonth } from '../../core/domain/budget/hold-money';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { addMonths, type Month } from '../../core/foundation/dates/month';
import type { Amount } from '../../core/foundation/money/amount';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';

interface HoldMoneySheetProps {
  month: Month;
  holdableAmount: Amount;
  onClose: () => void;
}

export function HoldMoneySheet({ month, holdableAmount, onClose }: HoldMoneySheetProps): ReactElement {
  const { haptics } = useServices();
  const runCommand = useUndoableCommand();
  const nextMonthName = formatMonth(addMonths(month, 1), 'MMMM');

  function holdAmount(amount: Amount): void {
    const description = `Held ${amount < holdableAmount ? 'money' : 'all of To Budget'} for ${nextMonthName}`;
    if (runCommand(description, (change) => holdForNextMonth(change, { month, amount })) !== null) {
      haptics.playFeedback('success');
    }
  }

  return (
    <AmountSheet title={`Hold for ${nextMonthName}`} amount={holdableAmount} onChange={holdAmount} onClose={onClose} />
  );
}
