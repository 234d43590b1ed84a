import { roundAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import type { SteppedTask } from '../../foundation/async/stepped-task';
import { calculateRequestedAmount, listPrioritizedTemplates } from './calculate-requested-amount';
import { calculateLimitAmount, filterTemplates, fromMajorUnits, listLimits, type Template } from './template';
import type { CategoryContext, TemplateContext } from './template-context';

export interface CategoryTemplates {
  category: CategoryContext['category'];
  templates: Template[];
}

/** What a category's templates request up to and including `priority`. */
export interface CumulativeRequest {
  priority: number;
  amount: Amount;
}

export interface TemplateAssignment {
  categoryId: string;
  categoryName: string;
  previousAmount: Amount;
  amount: Amount;
  /** The part of the request that the available funds did not cover. */
  shortfall: Amount;
  goal: { amount: Amount | null; isLongTerm: boolean };
  /** In ascending order of priority. Empty when the category has only a goal or a remainder. */
  requests: CumulativeRequest[];
}

/** The running totals of one category. */
interface Allocation {
  context: CategoryContext;
  templates: Template[];
  isLimitMet: boolean;
  amount: Amount;
  requests: CumulativeRequest[];
}

/**
 * Divides the month's available funds: priorities in ascending order, categories in the given order, remainders last.
 * The templates must be valid and contain no expired target. One step is the request of one category at one priority.
 */
export function* allocateFunds(
  context: TemplateContext,
  categories: CategoryTemplates[],
): SteppedTask<TemplateAssignment[]> {
  const allocations = categories.map((category) => createAllocation(context, category));
  // The amounts that are replaced, and the excess that limits release, can be budgeted again.
  let availableFunds =
    context.availableFunds +
    sumAmounts(allocations, (allocation) => (isGoalOnly(allocation) ? 0 : allocation.context.category.budgeted)) -
    sumAmounts(allocations, (allocation) => allocation.amount);

  for (const [priority, members] of groupByPriority(allocations)) {
    const fundsAtStart = availableFunds;
    for (const allocation of members.filter(({ isLimitMet }) => !isLimitMet)) {
      const templates = listPrioritizedTemplates(allocation.templates).filter((item) => item.priority === priority);
      const requestedAmount = calculateRequestedAmount(allocation.context, templates, fundsAtStart);
      const { isIncome } = allocation.context.category;
      // Priority 0 may overbudget. Budgeted income adds to the funds of a tracking budget.
      const maxFunds = priority === 0 || isIncome ? Infinity : availableFunds;
      const amount = grantRequest(allocation, priority, requestedAmount, maxFunds);
      availableFunds += isIncome ? amount : -amount;
      yield;
    }
  }
  distributeRemainder(allocations, availableFunds);
  return allocations.map(toAssignment);
}

function createAllocation(context: TemplateContext, { category, templates }: CategoryTemplates): Allocation {
  const carried = category.isIncome ? 0 : category.carried;
  const [limit] = listLimits(templates);
  const maxAmount = limit === undefined ? Infinity : calculateLimitAmount(limit, context.month) - carried;
  const isLimitMet = maxAmount <= 0;
  // Without `hold`, a negative amount removes the carried balance above the limit.
  const amount = isLimitMet && !limit?.hold ? maxAmount : 0;
  const requests = isLimitMet ? [{ priority: 0, amount }] : [];
  return { context: { ...context, category, carried, maxAmount }, templates, isLimitMet, amount, requests };
}

function groupByPriority(allocations: Allocation[]): [priority: number, members: Allocation[]][] {
  const membersByPriority = new Map<number, Set<Allocation>>();
  for (const allocation of allocations) {
    for (const { priority } of listPrioritizedTemplates(allocation.templates)) {
      membersByPriority.set(priority, (membersByPriority.get(priority) ?? new Set<Allocation>()).add(allocation));
    }
  }
  return [...membersByPriority]
    .sort(([first], [second]) => first - second)
    .map(([priority, members]) => [priority, [...members]]);
}

/** Adds to `allocation` the part of `requestedAmount` that its limit and `availableFunds` allow, and returns it. */
function grantRequest(
  allocation: Allocation,
  priority: number,
  requestedAmount: Amount,
  availableFunds: number,
): Amount {
  const limitedAmount = applyLimit(allocation, requestedAmount);
  const roundedAmount = roundAmount(limitedAmount, allocation.context.roundingUnit);
  const missingFunds = limitedAmount - availableFunds;
  const grantedAmount = missingFunds > 0 ? Math.max(0, roundedAmount - missingFunds) : roundedAmount;
  allocation.requests.push({ priority, amount: (getRequestedAmount(allocation) ?? 0) + roundedAmount });
  allocation.amount += grantedAmount;
  return grantedAmount;
}

/**
 * Divides `availableFunds` by weight between the remainder templates. It repeats until no funds move, because the share
 * of a category that meets its limit goes to the others.
 */
function distributeRemainder(allocations: Allocation[], availableFunds: Amount): void {
  let remainingFunds = availableFunds;
  let fundsAtStart: Amount | null = null;
  while (remainingFunds > 0 && remainingFunds !== fundsAtStart) {
    fundsAtStart = remainingFunds;
    const recipients = allocations.filter((allocation) => !allocation.isLimitMet && sumWeights(allocation) > 0);
    const amountPerWeight = fundsAtStart / sumAmounts(recipients, sumWeights);
    for (const allocation of recipients) {
      const { roundingUnit } = allocation.context;
      const share = roundAmount(Math.round(sumWeights(allocation) * amountPerWeight), roundingUnit);
      const amount = applyLimit(allocation, remainingFunds - share <= roundingUnit ? remainingFunds : share);
      allocation.amount += amount;
      remainingFunds -= amount;
    }
  }
}

function sumWeights({ templates }: Allocation): number {
  return sumAmounts(filterTemplates(templates, 'remainder'), (template) => template.weight);
}

/** Returns the part of `amount` that fits under the limit, and updates `allocation.isLimitMet`. */
function applyLimit(allocation: Allocation, amount: Amount): Amount {
  const allowedAmount = allocation.context.maxAmount - allocation.amount;
  allocation.isLimitMet = amount >= allowedAmount;
  return Math.min(amount, allowedAmount);
}

/** Returns whether the category has a goal and requests nothing. It then keeps its budgeted amount. */
function isGoalOnly({ templates }: Allocation): boolean {
  return (
    filterTemplates(templates, 'goal').length > 0 &&
    filterTemplates(templates, 'goal', 'limit', 'error').length === templates.length
  );
}

function toAssignment(allocation: Allocation): TemplateAssignment {
  const { category } = allocation.context;
  const [goal] = filterTemplates(allocation.templates, 'goal');
  const requestedAmount = getRequestedAmount(allocation);
  return {
    categoryId: category.id,
    categoryName: category.name,
    previousAmount: category.budgeted,
    amount: isGoalOnly(allocation) ? category.budgeted : allocation.amount,
    shortfall: Math.max(0, (requestedAmount ?? allocation.amount) - allocation.amount),
    goal: {
      amount: goal === undefined ? requestedAmount : fromMajorUnits(goal.amount),
      isLongTerm: goal !== undefined,
    },
    requests: allocation.requests,
  };
}

/** Returns the total of `requests`, or null when there are none. */
export function getRequestedAmount({ requests }: { requests: CumulativeRequest[] }): Amount | null {
  return requests.at(-1)?.amount ?? null;
}
