import { type } from 'arktype';
import type { Database } from '../../storage/database/database';
import { compileCondition } from '../rules/compile-condition';
import type { RuleCondition } from '../rules/rule';

/** A condition as Actual stores it in a saved filter, a dashboard card or a custom report. */
export interface FilterCondition extends RuleCondition {
  /** Labels a condition that Actual's own screens have built from a query. */
  customName?: string | null;
  /** `month` and `year` make Actual's editor show a date with that precision. */
  options?: (RuleCondition['options'] & { month?: unknown; year?: unknown }) | null;
  /** Makes a tag condition read only a split line's own notes. Actual lacks this key, so it is never stored. */
  ignoresParentTags?: boolean;
}

export interface Filter {
  conditions: FilterCondition[];
  conditionsOp: 'and' | 'or';
}

/** The part of the database that a compiled filter uses. */
export type RowReader = Pick<Database, 'selectRows'>;

export const filterConditionsSchema = type({
  field: 'string',
  op: 'string',
  'value?': 'unknown',
  'customName?': 'string | null',
  'options?': type({ 'inflow?': 'boolean | null', 'outflow?': 'boolean | null' }).or('null'),
}).array();

export const filterSchema = type({ conditions: filterConditionsSchema, conditionsOp: "'and' | 'or'" });

/** Returns the filter that requires each of `conditions`. */
export function createFilter(conditions: FilterCondition[]): Filter {
  return { conditions, conditionsOp: 'and' };
}

/** Returns false for a condition that Actual's reports ignore. `payee_name` exists only while rules run. */
export function isApplicableCondition(condition: FilterCondition): boolean {
  return !condition.customName && condition.field !== 'payee_name' && compileCondition(condition) !== null;
}
