import type { BudgetView, CategoryView } from '../../core/domain/budget/get-budget-view';
import { setCarryover } from '../../core/domain/budget/set-carryover';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import type { MenuAction } from '../../ui/controls/controls';
import { BUDGET_ICONS } from './budget-icons';

/** Toggles the carryover flag, which has a different effect for each budget type and for income. */
export function useCarryoverAction({ month, budgetType }: BudgetView, category: CategoryView): MenuAction {
  const runCommand = useUndoableCommand();
  const { id: categoryId, name, isIncome, hasCarryover } = category;
  const envelopeTitle = isIncome ? 'Hold for Next Month' : 'Roll Over Overspending';
  return {
    title: budgetType === 'envelope' ? envelopeTitle : 'Roll Over Balance',
    icon: BUDGET_ICONS.rollover,
    isChecked: hasCarryover,
    onSelect: () =>
      runCommand(`Turned ${hasCarryover ? 'off' : 'on'} rollover for ${name}`, (change) =>
        setCarryover(change, { month, categoryId, hasCarryover: !hasCarryover }),
      ),
  };
}
