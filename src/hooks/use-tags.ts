import { listTags, type Tag } from '../core/tags/list-tags';
import { useBudgetQuery } from './use-budget-query';

export function useTags(): Tag[] {
  return useBudgetQuery(listTags);
}
