import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import type { Amount } from '../../foundation/money/amount';
import { listCountedCategories, type BudgetMonth, type CategoryMonth } from './get-budget-month';

/** The source or target of a move: an expense category, or To Budget, whose `id` and `name` are null. */
export interface MoveEndpoint {
  id: string | null;
  name: string | null;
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
    : [{ id: null, name: null, balance: envelope.toBudget, isHidden: false }, ...categories];
}

/** Lists the visible endpoints with a positive balance. Those that have at least `deficit` come first. */
export function listCoverSources(budgetMonth: BudgetMonth, deficit: Amount): MoveEndpoint[] {
  const sources = listMoveEndpoints(budgetMonth).filter(({ balance, isHidden }) => balance > 0 && !isHidden);
  return [
    ...sources.filter(({ balance }) => balance >= deficit),
    ...sources.filter(({ balance }) => balance < deficit),
  ];
}

/** Returns the expense categories with a negative balance, except those that roll it over, as in Actual. */
export function listOverspentCategories(budgetMonth: BudgetMonth): CategoryMonth[] {
  return listCountedCategories(budgetMonth).expenseCategories.filter(
    ({ balance, hasCarryover }) => balance < 0 && !hasCarryover,
  );
}

/**
 * Validates a move of `amount` from `source` to `target`. As in Actual, it may make a category negative, but not To
 * Budget.
 */
export function validateMove(
  source: MoveEndpoint | undefined,
  target: MoveEndpoint | undefined,
  amount: Amount,
): Result<{ source: MoveEndpoint; target: MoveEndpoint }, MoveRejection> {
  if (source === undefined) {
    return createRejection('noSource');
  }
  if (target === undefined) {
    return createRejection('noTarget');
  }
  if (amount <= 0) {
    return createRejection('amountNotPositive');
  }
  return source.id === null && amount > source.balance
    ? createRejection('exceedsToBudget')
    : createSuccess({ source, target });
}

/** An id is absent while that endpoint is not chosen, and null for To Budget. */
export interface MoveRoute {
  sourceId?: string | null;
  targetId?: string | null;
}

/**
 * Returns the initial move for `categoryId`. A category with a positive balance is the source of that balance. Any
 * other category is the target, and To Budget is its source when To Budget is positive.
 */
export function suggestMove(endpoints: MoveEndpoint[], categoryId: string | undefined): MoveRoute & { amount: Amount } {
  const category = endpoints.find(({ id }) => id === categoryId);
  const balance = category?.balance ?? 0;
  if (balance > 0) {
    return { sourceId: category?.id, amount: balance };
  }
  const toBudget = endpoints.find(({ id }) => id === null)?.balance ?? 0;
  const deficit = Math.abs(balance);
  return toBudget > 0
    ? { sourceId: null, targetId: category?.id, amount: Math.min(deficit, toBudget) }
    : { targetId: category?.id, amount: deficit };
}
