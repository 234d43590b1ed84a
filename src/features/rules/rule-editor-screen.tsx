import { useState, type ReactElement } from 'react';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { DeleteRuleButton } from './delete-rule-button';
import { loadRuleDraft, type RuleSource } from './load-rule-draft';
import { RuleForm } from './rule-form';
import { CORRUPT_RULE_TEXT } from './rule-labels';

export function RuleEditorScreen(source: RuleSource): ReactElement {
  const { database } = useBudgetSession().budget;
  // Read once, so that a sync does not replace the form while it is open.
  const [initialRule] = useState(() => loadRuleDraft(database, source));

  if (initialRule === null) {
    const title = source.ruleId === undefined ? 'Transaction not found' : 'Rule not found';
    return <EmptyState title={title} message="It may have been deleted on another device." />;
  }
  if (initialRule.isCorrupt && initialRule.id !== undefined) {
    return <CorruptRuleNotice ruleId={initialRule.id} />;
  }
  return <RuleForm initialRule={initialRule} />;
}

function CorruptRuleNotice({ ruleId }: { ruleId: string }): ReactElement {
  const submitForm = useFormSubmission(false);
  return (
    <ScrollScreen>
      <EmptyState title="Unreadable rule" message={CORRUPT_RULE_TEXT} />
      <DeleteRuleButton ruleId={ruleId} onDeleted={() => submitForm(() => 'deleted')} />
    </ScrollScreen>
  );
}
