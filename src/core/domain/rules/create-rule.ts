import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { addAction } from './edit-actions';
import { getSplitIndex, type Rule, type RuleAction, type RuleCondition, type RuleDraft } from './rule';
import { isScheduleRule, listRules } from './rule-queries';
import { saveRule, updateRule } from './save-rule';

/** The bank's text and the payee that it stands for. */
export interface PayeeRenaming {
  importedPayee: string;
  payeeId: string;
}

/**
 * Saves the new rule `draft`. Rules with equal conditions run in the order of their random ids, so the actions of `draft`
 * go into the first rule that it conflicts with, and each conflicting rule loses the actions that they replace.
 */
export function createRule(change: Change, draft: RuleDraft): void {
  const conflictingRules = listConflictingRules(change.database, draft);
  if (conflictingRules.length === 0) {
    saveRule(change, draft);
  }
  conflictingRules.forEach((rule, index) => {
    const keptActions = rule.actions.filter((action) => !isReplacedAction(action, draft.actions));
    const actions = index === 0 ? draft.actions.reduce(addAction, keptActions) : keptActions;
    if (actions.length === 0) {
      change.deleteRow('rules', rule.id);
    } else {
      updateRule(change, rule.id, { actions });
    }
  });
}

/** Saves the new rule `draft`, and the rule for `renaming` when that is given. */
export function createRuleWithRenaming(change: Change, draft: RuleDraft, renaming?: PayeeRenaming): void {
  if (renaming !== undefined) {
    createRenamingRule(change, renaming);
  }
  createRule(change, draft);
}

/** Saves the Pre rule "imported payee is … → set payee", so that the rules of that payee also apply to its imports. */
export function createRenamingRule(change: Change, renaming: PayeeRenaming): void {
  const draft = toRenamingDraft(renaming);
  // In the default stage such a rule ranks equal with "payee is", and could override that rule's category.
  for (const { id } of listEquivalentRules(change.database, { ...draft, stage: 'default' })) {
    updateRule(change, id, { stage: 'pre' });
  }
  createRule(change, draft);
}

export function toRenamingDraft({ importedPayee, payeeId }: PayeeRenaming): RuleDraft {
  return {
    stage: 'pre',
    conditionsOp: 'and',
    conditions: [{ field: 'imported_payee', op: 'is', value: importedPayee }],
    actions: [{ op: 'set', field: 'payee', value: payeeId }],
  };
}

/** Returns the rules with the stage and conditions of `draft` that have an action that `draft` replaces. */
export function listConflictingRules(database: Database, draft: RuleDraft): Rule[] {
  return listEquivalentRules(database, draft).filter(({ actions }) =>
    actions.some((action) => isReplacedAction(action, draft.actions)),
  );
}

function listEquivalentRules(database: Database, draft: RuleDraft): Rule[] {
  const key = getConditionsKey(draft);
  return listRules(database).filter(
    (rule) => rule.stage === draft.stage && getConditionsKey(rule) === key && !isScheduleRule(database, rule.id),
  );
}

/** Returns a key that ignores the order of the conditions and letter case, as matching does. */
function getConditionsKey({ conditions, conditionsOp }: RuleDraft): string {
  const getKey = ({ field, op, value, options }: RuleCondition): string =>
    JSON.stringify([field, op, value, Boolean(options?.inflow), Boolean(options?.outflow)]).toLowerCase();
  return conditions.map(getKey).sort().join(conditionsOp);
}

function isReplacedAction(action: RuleAction, newActions: readonly RuleAction[]): boolean {
  return newActions.some((newAction) => getActionTarget(newAction) === getActionTarget(action));
}

/** Returns what `action` writes. A split replaces a category, and added notes replace only the same text. */
function getActionTarget(action: RuleAction): string {
  const { op, field, value } = action;
  if (getSplitIndex(action) > 0) {
    return 'category';
  }
  if (op !== 'set') {
    return JSON.stringify([op, value]);
  }
  return field === 'payee_name' ? 'payee' : (field ?? '');
}
