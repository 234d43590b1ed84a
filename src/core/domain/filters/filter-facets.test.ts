import { createFilter } from './filter';
import { replaceFacetConditions } from './filter-facets';

describe('replaceFacetConditions', () => {
  it.each([
    ['category', { field: 'category', op: 'oneOf', value: ['a', 'b'] }],
    ['tag', { field: 'notes', op: 'hasTags', value: '#a' }],
    ['status', { field: 'reconciled', op: 'is', value: false }],
  ])('replaces the %s condition %j', (facet, condition) => {
    expect(replaceFacetConditions(createFilter([condition]), facet, []).conditions).toEqual([]);
  });

  it.each([
    ['category', { field: 'category', op: 'notOneOf', value: ['a'] }],
    ['payee', { field: 'payee', op: 'contains', value: 'cafe' }],
    ['tag', { field: 'notes', op: 'hasTags', value: '#a #b' }],
    ['date', { field: 'amount', op: 'is', value: 1 }],
  ])('for %s keeps %j', (facet, condition) => {
    expect(replaceFacetConditions(createFilter([condition]), facet, []).conditions).toEqual([condition]);
  });
});
