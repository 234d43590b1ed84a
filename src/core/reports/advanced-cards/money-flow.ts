import type { Filter } from '../../domain/filters/filter';
import type { Amount } from '../../foundation/money/amount';

/** The columns of Actual's Sankey diagram, from the left. */
export const FLOW_LAYERS = ['payee', 'income_category', 'account', 'budget', 'category_group', 'category'] as const;

export interface FlowNode {
  /** Unique within `layer`. */
  id: string;
  layer: (typeof FLOW_LAYERS)[number];
  name: string;
  /** Actual's name for the node, if it differs from `name`. */
  dumpName?: string;
}

/** One link of the Sankey diagram. */
export interface MoneyFlow {
  source: FlowNode;
  target: FlowNode;
  amount: Amount;
  /** Returns the filters that select the flow's transactions. Absent for a budgeted amount. */
  createFilters?: () => Filter[];
}

export function getFlowKey({ source, target }: Pick<MoneyFlow, 'source' | 'target'>): string {
  return `${source.layer}/${source.id}/${target.layer}/${target.id}`;
}

export function createNode(layer: FlowNode['layer'], { id, name }: { id: string; name: string }): FlowNode {
  return { id, layer, name };
}
