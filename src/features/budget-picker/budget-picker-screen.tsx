import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PasswordForm } from '../../components/password-form';
import { describeError } from '../../core/errors/describe-error';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/error-text';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Text } from '../../ui/text';
import { DownloadSteps } from './download-steps';
import { RemoteBudgetList } from './remote-budget-list';
import { useOpenBudget } from './use-open-budget';

export function BudgetPickerScreen(): ReactElement {
  const router = useRouter();
  const { selectedBudget, needsKeyPassword, isOpening, progress, error, openBudget, cancelOpening } = useOpenBudget();

  if (selectedBudget !== undefined && (isOpening || needsKeyPassword)) {
    return (
      <ScrollScreen>
        <Text role="heading" variant="display">
          {selectedBudget.name}
        </Text>
        {needsKeyPassword && (
          <>
            <Text color="textSecondary">
              This budget is encrypted. Enter the password of its key, which can differ from the server’s.
            </Text>
            <PasswordForm
              label="Key password"
              submitLabel="Unlock"
              error={error}
              isSubmitting={isOpening}
              onSubmit={(keyPassword) => openBudget({ remoteBudget: selectedBudget, keyPassword })}
            />
          </>
        )}
        {progress && <DownloadSteps progress={progress} />}
        <Button variant="plain" label="Cancel" onPress={cancelOpening} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <RemoteBudgetList onSelect={(remoteBudget) => openBudget({ remoteBudget })} />
      {error && <ErrorText message={describeError(error)} />}
      <Button variant="plain" label="Change Server" onPress={() => router.push('/connect')} />
    </ScrollScreen>
  );
}
