import type { Amount } from '../../foundation/money/amount';
import { getConditionDirection, isFiniteNumber } from '../rules/rule';
import { createAmountConditions, type AmountBound } from './create-conditions';
import type { FilterCondition } from './filter';

/** The limits are inclusive magnitudes, and 0 means no limit. */
interface AmountRange {
  direction: 'outflow' | 'inflow';
  minAmount: Amount;
  maxAmount: Amount;
}

/** Returns the values with which the editor of the amount `conditions` starts. It omits a condition without a direction. */
export function getAmountRange(conditions: FilterCondition[]): AmountRange {
  const direction = conditions.some((condition) => getConditionDirection(condition) === 'inflow')
    ? 'inflow'
    : 'outflow';
  const findLimit = (operators: string[]): Amount =>
    conditions
      .filter((condition) => getConditionDirection(condition) === direction && operators.includes(condition.op))
      .map(({ value }) => value)
      .find(isFiniteNumber) ?? 0;
  return { direction, minAmount: findLimit(['is', 'gt', 'gte']), maxAmount: findLimit(['is', 'lt', 'lte']) };
}

export function createAmountRangeConditions({ direction, minAmount, maxAmount }: AmountRange): FilterCondition[] {
  const limits: AmountBound[] = [
    { op: 'gte', value: minAmount },
    { op: 'lte', value: maxAmount },
  ];
  const bounds = limits.filter(({ value }) => value !== 0);
  return createAmountConditions(direction, bounds.length > 0 ? bounds : [{ op: 'gt', value: 0 }]);
}
