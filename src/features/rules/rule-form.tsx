import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import type { Change } from '../../core/storage/changes/change';
import { createRenamingRule, createRule, listConflictingRules } from '../../core/domain/rules/create-rule';
import type { RuleDraft } from '../../core/domain/rules/rule';
import { isScheduleRule } from '../../core/domain/rules/rule-queries';
import { updateRule } from '../../core/domain/rules/save-rule';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Banner } from '../../ui/feedback/banner';
import { HeaderButton } from '../../ui/controls/header-button';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SwitchRow } from '../../ui/lists/switch-row';
import { ActionSections } from './action-sections';
import { ConditionSection } from './condition-section';
import { DeleteRuleButton } from './delete-rule-button';
import type { InitialRule } from './load-rule-draft';
import { MatchSection } from './match-section';

const STAGE_OPTIONS = [
  { id: 'pre', title: 'Pre' },
  { id: 'default', title: 'Default' },
  { id: 'post', title: 'Post' },
] as const;

export function RuleForm({ initialRule }: { initialRule: InitialRule }): ReactElement {
  const runCommand = useUndoableCommand();
  const [edits, setEdits] = useState<Partial<RuleDraft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rule = { ...initialRule, ...edits };
  const { id: ruleId, renaming } = rule;
  const [shouldRename, setShouldRename] = useState(true);
  const { maskText } = useMoneyFormatter();
  const { payees } = useBudgetQuery(getDisplayNames);
  const updatesOtherRule = useBudgetQuery(listConflictingRules, rule).length > 0 && ruleId === undefined;
  const belongsToSchedule = useBudgetQuery(isScheduleRule, ruleId ?? '');
  const submitForm = useFormSubmission(JSON.stringify(rule) !== JSON.stringify(initialRule));
  const error = findRuleError(rule);
  const editRule = (fields: Partial<RuleDraft>): void => setEdits({ ...edits, ...fields });

  function saveNewRule(change: Change): void {
    if (renaming !== undefined && shouldRename) {
      createRenamingRule(change, renaming);
    }
    createRule(change, rule);
  }

  function submitRule(): void {
    setIsSubmitted(true);
    if (error !== null) {
      return;
    }
    submitForm<unknown>(() =>
      ruleId === undefined
        ? runCommand(updatesOtherRule ? 'Edited rule' : 'Added rule', saveNewRule)
        : runCommand('Edited rule', (change) => updateRule(change, ruleId, edits)),
    );
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: () => <HeaderButton label="Save" onPress={submitRule} /> }} />
      {isSubmitted && error !== null && <Banner tone="negative" icon={ICONS.error} message={error} />}
      {updatesOtherRule && !isSubmitted && (
        <Banner
          tone="neutral"
          icon={ICONS.info}
          message="You already have a rule with these conditions. Saving updates it."
        />
      )}
      <ScrollScreen>
        <ConditionSection
          conditions={rule.conditions}
          conditionsOp={rule.conditionsOp}
          isScheduleRule={belongsToSchedule}
          onChange={editRule}
        />
        <ActionSections
          actions={rule.actions}
          isScheduleRule={belongsToSchedule}
          onChange={(actions) => editRule({ actions })}
        />
        {renaming !== undefined && (
          <Section
            footer={`Adds a rule that turns the bank’s “${maskText(renaming.importedPayee)}” into ${payees[renaming.payeeId]?.name ?? 'this payee'}.`}
          >
            <SwitchRow title="Also Rename Imports" value={shouldRename} onValueChange={setShouldRename} />
          </Section>
        )}
        <Section
          title="Stage"
          footer="Pre rules run first and Post rules last. Within a stage, the most specific rule wins."
        >
          <SegmentedControl
            label="Stage"
            options={STAGE_OPTIONS}
            selectedId={rule.stage}
            onSelect={(stage) => editRule({ stage })}
          />
        </Section>
        {rule.conditions.length > 0 && <MatchSection rule={rule} />}
        {ruleId !== undefined && <DeleteRuleButton ruleId={ruleId} onDeleted={() => submitForm(() => 'deleted')} />}
      </ScrollScreen>
    </>
  );
}

function findRuleError({ conditions, actions }: RuleDraft): string | null {
  if (conditions.length === 0) {
    return 'Add a condition to choose which transactions this rule is for.';
  }
  return actions.length === 0 ? 'Add an action to say what this rule does.' : null;
}
