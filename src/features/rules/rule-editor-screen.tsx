import { useState, type ReactElement } from 'react';
import type { PickerOption } from '../../components/pickers/option-picker';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { listConflictingRules, createRuleWithRenaming } from '../../core/domain/rules/create-rule';
import type { RuleDraft, RuleStage } from '../../core/domain/rules/rule';
import { isScheduleRule } from '../../core/domain/rules/rule-queries';
import { updateRule, deleteRule } from '../../core/domain/rules/save-rule';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { ActionSections } from './action-sections';
import { ConditionSection } from './condition-section';
import { loadRuleDraft, type RuleSource, type InitialRule } from './load-rule-draft';
import { MatchSection } from './match-section';
import { WARNING_TEXTS } from '../../components/rules/rule-labels';

export function RuleEditorScreen(source: RuleSource): ReactElement {
  const t = useTranslator();
  const { database } = useBudgetSession().budget;
  // Read once, so that a sync does not replace the form while it is open.
  const [initialRule] = useState(() => loadRuleDraft(database, source));

  if (initialRule === null) {
    const title = source.ruleId === undefined ? t('Transaction not found') : t('Rule not found');
    return <EmptyState title={title} message={t('It may have been deleted on another device.')} />;
  }
  if (initialRule.isCorrupt && initialRule.id !== undefined) {
    return <CorruptRuleNotice ruleId={initialRule.id} />;
  }
  return <RuleForm initialRule={initialRule} />;
}

function CorruptRuleNotice({ ruleId }: { ruleId: string }): ReactElement {
  const t = useTranslator();
  const { submitForm } = useForm(false);
  return (
    <ScrollScreen>
      <EmptyState title={t('Unreadable rule')} message={WARNING_TEXTS.corrupt(t)} />
      <DeleteRuleButton ruleId={ruleId} onDeleted={() => submitForm(() => 'deleted')} />
    </ScrollScreen>
  );
}

function listStageOptions(t: Translator): PickerOption<RuleStage>[] {
  return [
    { id: 'pre', title: t('Pre', { context: 'stage' }) },
    { id: 'default', title: t('Default') },
    { id: 'post', title: t('Post', { context: 'stage' }) },
  ];
}

function RuleForm({ initialRule }: { initialRule: InitialRule }): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const [edits, setEdits] = useState<Partial<RuleDraft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rule = { ...initialRule, ...edits };
  const { id: ruleId, renaming } = rule;
  const [shouldRename, setShouldRename] = useState(true);
  const { maskText } = useMoneyFormatter();
  const { payees } = useBudgetQuery(getDisplayNames);
  const updatesOtherRule = useBudgetQuery(listConflictingRules, rule).length > 0 && ruleId === undefined;
  const belongsToSchedule = useBudgetQuery(isScheduleRule, ruleId ?? '');
  const { submitForm } = useForm(JSON.stringify(rule) !== JSON.stringify(initialRule));
  const error = findRuleError(t, rule);
  const editRule = (fields: Partial<RuleDraft>): void => setEdits({ ...edits, ...fields });

  function submitRule(): void {
    setIsSubmitted(true);
    if (error !== null) {
      return;
    }
    submitForm<unknown>(() =>
      ruleId === undefined
        ? runUndoableCommand({ type: updatesOtherRule ? 'editRule' : 'addRule' }, (change) =>
            createRuleWithRenaming(change, rule, shouldRename ? renaming : undefined),
          )
        : runUndoableCommand({ type: 'editRule' }, (change) => updateRule(change, ruleId, edits)),
    );
  }

  return (
    <>
      {updatesOtherRule && !isSubmitted && (
        <Banner
          tone="neutral"
          icon={ICONS.info}
          message={t('You already have a rule with these conditions. Saving updates it.')}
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
          <Section footer={describeRenaming(t, maskText(renaming.importedPayee), payees[renaming.payeeId]?.name)}>
            <SwitchRow title={t('Also Rename Imports')} value={shouldRename} onValueChange={setShouldRename} />
          </Section>
        )}
        <Section
          title={t('Stage')}
          footer={t('Pre rules run first and Post rules last. Within a stage, the most specific rule wins.')}
        >
          <SegmentedControl
            label={t('Stage')}
            options={listStageOptions(t)}
            selectedId={rule.stage}
            onSelect={(stage) => editRule({ stage })}
          />
        </Section>
        {rule.conditions.length > 0 && <MatchSection rule={rule} />}
        {ruleId !== undefined && <DeleteRuleButton ruleId={ruleId} onDeleted={() => submitForm(() => 'deleted')} />}
      </ScrollScreen>
      <SavePanel errorMessage={isSubmitted ? (error ?? undefined) : undefined} onSave={submitRule} />
    </>
  );
}

function findRuleError(t: Translator, { conditions, actions }: RuleDraft): string | null {
  if (conditions.length === 0) {
    return t('Add a condition to choose which transactions this rule is for.');
  }
  return actions.length === 0 ? t('Add an action to say what this rule does.') : null;
}

function describeRenaming(t: Translator, bankText: string, payeeName: string | undefined): string {
  return payeeName === undefined
    ? t('Adds a rule that turns the bank’s “{{bankText}}” into this payee.', { bankText })
    : t('Adds a rule that turns the bank’s “{{bankText}}” into {{payeeName}}.', { bankText, payeeName });
}

/** Renders nothing for a schedule's rule, which is deleted with its schedule. */
function DeleteRuleButton({ ruleId, onDeleted }: { ruleId: string; onDeleted: () => void }): ReactElement | null {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const belongsToSchedule = useBudgetQuery(isScheduleRule, ruleId);

  function commitDeletion(): void {
    if (runUndoableCommand({ type: 'deleteRule' }, (change) => deleteRule(change, ruleId))?.result.isOk) {
      onDeleted();
    }
  }

  return belongsToSchedule ? null : <Button variant="destructive" label={t('Delete Rule')} onPress={commitDeletion} />;
}
