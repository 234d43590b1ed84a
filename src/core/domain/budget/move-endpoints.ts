import type { Amount } from '../../foundation/money/amount';
import { listCountedCategories, type BudgetMonth, type CategoryMonth } from './get-budget-month';

/** The source or target of a move: an expense category, or To Budget with the id null. */
export interface MoveEndpoint {
  id: string | null;
  name: string;
  groupName?: string;
  balance: Amount;
  /** True when the category or its group is hidden. */
  isHidden: boolean;
}

export type MoveRejection = 'noSource' | 'noTarget' | 'amountNotPositive' | 'exceedsToBudget';

export function listMoveEndpoints({ envelope, groups }: BudgetMonth): MoveEndpoint[] {
  const categories = groups
    .filter((group) => !group.isIncome)
    .flatMap((group) =>
      group.categories.map(({ id, name, balance, isHidden }) => ({
        id,
        name,
        groupName: group.name,
        balance,
        isHidden: isHidden || group.isHidden,
      })),
    );
  return envelope === null
    ? categories
    : [{ id: null, name: 'To Budget', balance: envelope.toBudget, isHidden: false }, ...categories];
}

export function listCoverSources(budgetMonth: BudgetMonth): MoveEndpoint[] {
  return listMoveEndpoints(budgetMonth).filter(({ balance, isHidden }) => balance > 0 && !isHidden);
}

/** As in Actual, overspending that rolls over does not need to be covered. */
export function listOverspentCategories(budgetMonth: BudgetMonth): CategoryMonth[] {
  return listCountedCategories(budgetMonth).expenseCategories.filter(
    ({ balance, hasCarryover }) => balance < 0 && !hasCarryover,
  );
}

/** As in Actual, a move may make a category negative, but not To Budget. */
export function findMoveRejection(
  source: MoveEndpoint | undefined,
  target: MoveEndpoint | undefined,
  amount: Amount,
): MoveRejection | null {
  if (source === undefined) {
    return 'noSource';
  }
  if (target === undefined) {
    return 'noTarget';
  }
  if (amount <= 0) {
    return 'amountNotPositive';
  }
  return source.id === null && amount > source.balance ? 'exceedsToBudget' : null;
}
