import type { Amount } from '../../foundation/money/amount';
import type { MoveEndpoint } from './move-endpoints';

/** An id is absent while that endpoint is not chosen, and null for To Budget. */
export interface MoveRoute {
  sourceId?: string | null;
  targetId?: string | null;
}

/** A category with money offers its balance. Any other category is the target, of To Budget when that has money. */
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
