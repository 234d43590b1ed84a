/** In order of execution. */
export const RULE_STAGES = ['pre', 'default', 'post'] as const;
export type RuleStage = (typeof RULE_STAGES)[number];

/**
 * A condition as Actual stores it, with the field's public name (`payee`, not `description`). Another client may have
 * written any field, operator or value, and further properties, all of which a save keeps.
 */
export interface RuleCondition {
  field: string;
  op: string;
  value?: unknown;
  /** The field's type. Actual's editor reads it; `saveRule` fills it in. */
  type?: unknown;
  options?: { inflow?: boolean | null; outflow?: boolean | null } | null;
}

/** An action as Actual stores it. See `RuleCondition`. */
export interface RuleAction {
  op: string;
  field?: string | null;
  value?: unknown;
  type?: unknown;
  options?: {
    /** 1 addresses the first split line. Absent or 0 addresses the whole transaction. */
    splitIndex?: number | null;
    /** For `set-split-amount`: `fixed-amount`, `fixed-percent`, `remainder` or `formula`. */
    method?: string | null;
    template?: string | null;
    formula?: string | null;
  } | null;
}

export interface RuleDraft {
  /** Absent for a new rule, which gets a random id. */
  id?: string;
  stage: RuleStage;
  conditionsOp: 'and' | 'or';
  conditions: RuleCondition[];
  actions: RuleAction[];
}

export interface Rule extends RuleDraft {
  id: string;
  /** The stored JSON could not be read, so `conditions` and `actions` are empty. */
  isCorrupt: boolean;
}

/** The value of an `isbetween` condition. The bounds are inclusive and in either order. */
export interface ValueRange<Value> {
  num1: Value;
  num2: Value;
}

export function isValueRange<Value>(
  value: unknown,
  isBound: (bound: unknown) => bound is Value,
): value is ValueRange<Value> {
  const range = value as Partial<ValueRange<unknown>> | null | undefined;
  return isBound(range?.num1) && isBound(range?.num2);
}

export function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function getSplitIndex(action: RuleAction): number {
  return action.options?.splitIndex ?? 0;
}

export type ConditionDirection = 'outflow' | 'inflow' | 'either';

export function getConditionDirection({ options }: Pick<RuleCondition, 'options'>): ConditionDirection {
  return (options?.outflow && 'outflow') || (options?.inflow && 'inflow') || 'either';
}
