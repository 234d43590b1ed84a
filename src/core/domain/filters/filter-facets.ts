import { createFilter, isApplicableCondition, type Filter, type FilterCondition } from './filter';
import { parseTagList } from './text-conditions';

/** The parts of a filter that the app can edit, each with one chip. */
export const FILTER_FACETS = ['date', 'amount', 'account', 'category', 'payee', 'tag', 'status'] as const;
export type FilterFacet = (typeof FILTER_FACETS)[number];

/**
 * Returns the conditions of `filter` that the editor of `facet` replaces. An editor of a list means "any of these", so
 * it leaves exclusions, text tests and a second list alone.
 */
export function listFacetConditions({ conditions }: Filter, facet: FilterFacet): FilterCondition[] {
  const candidates = conditions.filter(isApplicableCondition);
  switch (facet) {
    case 'date':
    case 'amount':
      return candidates.filter(({ field }) => field === facet);
    case 'status':
      return candidates.filter(({ field }) => field === 'cleared' || field === 'reconciled');
    case 'tag':
      return candidates.filter(isAnyTagCondition).slice(0, 1);
    default:
      return candidates.filter(({ field, op }) => field === facet && (op === 'is' || op === 'oneOf')).slice(0, 1);
  }
}

function isAnyTagCondition({ op, value }: FilterCondition): boolean {
  return op === 'hasAnyTag' || (op === 'hasTags' && parseTagList(String(value)).length === 1);
}

/** Returns `filter` with `conditions` in place of those of `facet`. All conditions of the result are required. */
export function replaceFacetConditions(filter: Filter, facet: FilterFacet, conditions: FilterCondition[]): Filter {
  const replacedConditions = listFacetConditions(filter, facet);
  return createFilter([...filter.conditions.filter((item) => !replacedConditions.includes(item)), ...conditions]);
}

/** Returns the ids or tag names that the `conditions` of a list facet select. */
export function listSelectedValues(conditions: FilterCondition[]): (string | null)[] {
  return conditions.flatMap(({ field, value }) =>
    field === 'notes' ? parseTagList(String(value)) : [value].flat().map((id) => (typeof id === 'string' ? id : null)),
  );
}
