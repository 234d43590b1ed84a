import { useState, type ReactElement } from 'react';
import { PasswordForm } from '../../components/forms/password-form';
import { useBackButton } from '../../hooks/input/use-back-button';
import { Button } from '../../ui/controls/button';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Text } from '../../ui/elements/text';
import { useTranslator } from '../../ui/use-translator';
import type { MovedBudget } from '../../core/runtime/local-budgets/local-budgets';
import { BudgetLists } from './budget-lists';
import { DownloadSteps } from './download-steps';
import { MovedServerPrompt } from './moved-server-prompt';
import { useOpenBudget } from './use-open-budget';

export function BudgetPickerScreen(): ReactElement {
  const t = useTranslator();
  const { choice, needsKeyPassword, isOpening, progress, error, openBudget, submitKeyPassword, cancelOpening } =
    useOpenBudget();
  const [movedBudget, setMovedBudget] = useState<MovedBudget | null>(null);
  const canCancel = choice?.source === 'remote' && (isOpening || needsKeyPassword);
  useBackButton(cancelOpening, canCancel);

  if (choice !== undefined && (isOpening || needsKeyPassword)) {
    return (
      <ScrollScreen>
        <Text role="heading" variant="display">
          {choice.budget.name}
        </Text>
        {needsKeyPassword && (
          <>
            <Text color="textSecondary">
              {t('This budget is encrypted. Enter the password of its key, which can differ from the server’s.')}
            </Text>
            <PasswordForm
              label={t('Key password')}
              submitLabel={t('Unlock')}
              error={error}
              isSubmitting={isOpening}
              onSubmit={submitKeyPassword}
            />
          </>
        )}
        {progress && <DownloadSteps progress={progress} />}
        {canCancel && <Button variant="plain" label={t('Cancel')} onPress={cancelOpening} />}
      </ScrollScreen>
    );
  }
  if (movedBudget !== null) {
    return <MovedServerPrompt {...movedBudget} onChoose={openBudget} onClose={() => setMovedBudget(null)} />;
  }
  return <BudgetLists previousChoice={choice} openError={error} onChoose={openBudget} onChooseMoved={setMovedBudget} />;
}
