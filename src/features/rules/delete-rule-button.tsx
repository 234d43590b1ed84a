import type { ReactElement } from 'react';
import { deleteRule } from '../../core/domain/rules/delete-rule';
import { isScheduleRule } from '../../core/domain/rules/rule-queries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Button } from '../../ui/controls/button';

/** Absent for a schedule's rule, which is deleted with its schedule. */
export function DeleteRuleButton({
  ruleId,
  onDeleted,
}: {
  ruleId: string;
  onDeleted: () => void;
}): ReactElement | null {
  const runCommand = useUndoableCommand();
  const belongsToSchedule = useBudgetQuery(isScheduleRule, ruleId);

  function commitDeletion(): void {
    if (runCommand('Deleted rule', (change) => deleteRule(change, ruleId))?.result === 'deleted') {
      onDeleted();
    }
  }

  return belongsToSchedule ? null : <Button variant="destructive" label="Delete Rule" onPress={commitDeletion} />;
}
