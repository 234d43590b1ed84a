import { type } from 'arktype';
import type { RowValues } from '../../storage/changes/change';
import type { SyncedTables } from '../../storage/database/synced-tables';
import { parseJson } from '../../foundation/text/parse-json';
import type { Rule, RuleAction, RuleCondition, RuleDraft, RuleStage } from './rule';
import { findFieldType } from './rule-fields';

export type RuleRow = Omit<SyncedTables['rules'], 'tombstone'>;

/** The stored JSON names these fields by their column in the `transactions` table. */
const COLUMNS_BY_FIELD = new Map([
  ['payee', 'description'],
  ['account', 'acct'],
  ['imported_payee', 'imported_description'],
]);
const FIELDS_BY_COLUMN = new Map([...COLUMNS_BY_FIELD].map(([field, column]) => [column, field]));

const conditionsSchema = type({
  field: 'string',
  op: 'string',
  'value?': 'unknown',
  'options?': type({ 'inflow?': 'boolean | null', 'outflow?': 'boolean | null' }).or('null'),
}).array();

const actionsSchema = type({
  op: 'string',
  'field?': 'string | null',
  'value?': 'unknown',
  'options?': type({
    'splitIndex?': 'number | null',
    'method?': 'string | null',
    'template?': 'string | null',
    'formula?': 'string | null',
  }).or('null'),
}).array();

/** Parses `row`. `targetIds` maps the id of each merged payee and category to the id that replaced it. */
export function parseRuleRow(row: RuleRow, targetIds: ReadonlyMap<unknown, string>): Rule {
  const conditions = parseJson<RuleCondition[]>(row.conditions, conditionsSchema);
  const actions = parseJson<RuleAction[]>(row.actions, actionsSchema);
  const isCorrupt = conditions === null || actions === null;
  return {
    id: row.id,
    stage: parseStage(row.stage),
    conditionsOp: row.conditions_op === 'or' ? 'or' : 'and',
    conditions: isCorrupt ? [] : conditions.map((part) => mapIds(renameField(part, FIELDS_BY_COLUMN), targetIds)),
    actions: isCorrupt ? [] : actions.map((part) => mapIds(renameField(part, FIELDS_BY_COLUMN), targetIds)),
    isCorrupt,
  };
}

export function toRuleColumns({ stage, conditionsOp, conditions, actions }: Partial<RuleDraft>): RowValues<'rules'> {
  return {
    stage: stage === 'default' ? null : stage,
    conditions_op: conditionsOp,
    conditions: conditions && serializeParts(conditions),
    actions: actions && serializeParts(actions),
  };
}

function serializeParts(parts: readonly (RuleCondition | RuleAction)[]): string {
  return JSON.stringify(
    parts.map((part) =>
      renameField({ ...part, type: part.type ?? findFieldType(part.field) ?? undefined }, COLUMNS_BY_FIELD),
    ),
  );
}

function parseStage(stage: string | null): RuleStage {
  // `cleanup` and `modify` are stages of early Actual releases.
  if (stage === 'pre' || stage === 'cleanup' || stage === 'modify') {
    return 'pre';
  }
  return stage === 'post' ? 'post' : 'default';
}

function renameField<Part extends RuleCondition | RuleAction>(part: Part, names: ReadonlyMap<string, string>): Part {
  const field = names.get(part.field ?? '');
  return field === undefined ? part : { ...part, field };
}

function mapIds<Part extends RuleCondition | RuleAction>(part: Part, targetIds: ReadonlyMap<unknown, string>): Part {
  if (part.field !== 'payee' && part.field !== 'category') {
    return part;
  }
  const mapId = (id: unknown): unknown => targetIds.get(id) ?? id;
  return { ...part, value: Array.isArray(part.value) ? [...new Set(part.value.map(mapId))] : mapId(part.value) };
}
