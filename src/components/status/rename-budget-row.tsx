import { useState, type ReactElement } from 'react';
import { describeError, describeErrorCode } from '../../core/foundation/errors/describe-error';
import { renameBudget, validateLocalBudgetName } from '../../core/runtime/local-budgets/budget-name';
import { recordError } from '../../core/runtime/logging/error-log';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { ListRow } from '../../ui/lists/list-row';
import { useTranslator } from '../../ui/use-translator';
import { TextPromptSheet } from '../forms/text-prompt-sheet';

export function RenameBudgetRow(): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { budgetName } = useBudgetQuery(getSyncState);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function findNameError(name: string): string | null {
    const validation = validateLocalBudgetName(runtime, name, session.localBudget.directory);
    return validation.isOk || name === budgetName ? null : describeErrorCode(t, validation.rejection);
  }

  function saveName(name: string): boolean {
    try {
      renameBudget(runtime, session, name);
      return true;
    } catch (error) {
      recordError(runtime, 'Edit', error);
      showErrorToast(describeError(t, error));
      return false;
    }
  }

  return (
    <>
      <ListRow title={t('Rename Budget')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <TextPromptSheet
          title={t('Rename Budget')}
          label={t('Budget name')}
          initialText={budgetName}
          validateText={findNameError}
          onSave={saveName}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
