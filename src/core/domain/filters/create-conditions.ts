// Each condition has the `type` and `options` that Actual's filter editor needs to show it.
import type { Amount } from '../../foundation/money/amount';
import type { DateRange } from '../../storage/database/scan-transactions';
import type { ConditionDirection } from '../rules/rule';
import type { FilterCondition } from './filter';

export interface AmountBound {
  op: 'is' | 'gt' | 'gte' | 'lt' | 'lte';
  value: Amount;
}

function createFlagCondition(field: 'cleared' | 'reconciled', value: boolean): FilterCondition {
  return { field, op: 'is', value, type: 'boolean' };
}

export const STATUS_FILTERS = ['uncleared', 'cleared', 'reconciled', 'unreconciled'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const STATUS_CONDITIONS: Record<StatusFilter, FilterCondition[]> = {
  uncleared: [createFlagCondition('cleared', false), createFlagCondition('reconciled', false)],
  cleared: [createFlagCondition('cleared', true), createFlagCondition('reconciled', false)],
  reconciled: [createFlagCondition('reconciled', true)],
  unreconciled: [createFlagCondition('reconciled', false)],
};

/** With the direction `either`, the values of `bounds` have a sign. Otherwise they are magnitudes. */
export function createAmountConditions(direction: ConditionDirection, bounds: AmountBound[]): FilterCondition[] {
  const options = direction === 'either' ? undefined : { [direction]: true };
  return bounds.map(({ op, value }) => ({ field: 'amount', op, value, type: 'number', options }));
}

/** Returns one condition for each bound. Releases of Actual before 27.1 have no `isbetween` for dates. */
export function createDateConditions({ startDate, endDate }: DateRange): FilterCondition[] {
  return [
    { field: 'date', op: 'gte', value: startDate, type: 'date' },
    { field: 'date', op: 'lte', value: endDate, type: 'date' },
  ].filter(({ value }) => value !== undefined);
}

/** Returns a condition that matches any of `ids`, or no condition when there are none. */
export function createReferenceConditions(field: string, ids: (string | null)[]): FilterCondition[] {
  if (ids.length > 1) {
    return [{ field, op: 'oneOf', value: ids, type: 'id' }];
  }
  return ids.map((id) => ({ field, op: 'is', value: id, type: 'id' }));
}

/** Returns a condition that matches any of `tagNames`, or no condition when there are none. */
export function createTagConditions(tagNames: string[]): FilterCondition[] {
  const value = tagNames.map((name) => `#${name}`).join(' ');
  const op = tagNames.length === 1 ? 'hasTags' : 'hasAnyTag';
  return tagNames.length === 0 ? [] : [{ field: 'notes', op, value, type: 'string' }];
}

/** Returns the status whose conditions equal `conditions`, or null. */
export function findStatusFilter(conditions: FilterCondition[]): StatusFilter | null {
  const toKey = (list: FilterCondition[]): string =>
    list
      .map(({ field, value }) => `${field}:${value}`)
      .sort()
      .join();
  return STATUS_FILTERS.find((status) => toKey(STATUS_CONDITIONS[status]) === toKey(conditions)) ?? null;
}
