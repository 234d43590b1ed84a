import { useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { importStatement } from '../../core/imports/sources/statement/import-statement';
import { recordError } from '../../core/runtime/logging/error-log';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { HeaderButton } from '../../ui/controls/header-button';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { SavePanel } from '../../ui/layout/save-panel';
import { useTranslator } from '../../ui/use-translator';
import { StatementPreview, type StatementPreviewProps } from './statement-preview';
import { StatementProgress, useProgress } from './statement-progress';
import { StatementResult } from './statement-result';

/** Shows the preview of `plan`, then the progress of its import, and then the result. */
export function StatementImport(props: StatementPreviewProps): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const { budget } = useBudgetSession();
  const { haptics } = useServices();
  const { plan } = props;
  const [progress, setProgress] = useProgress();
  const describeFailure = (error: Error): string =>
    t('Not all rows were imported. Import again to add the rest. {{reason}}', { reason: describeError(t, error) });
  const {
    mutate: startImport,
    isPending,
    data,
    error,
  } = useExclusiveMutation({
    mutationFn: () => importStatement(budget, plan, setProgress),
    onSuccess: () => haptics.playFeedback('success'),
    onError(cause) {
      recordError(runtime, 'Edit', cause);
      // The import continues after the sheet is closed.
      showErrorToast(describeFailure(cause));
    },
  });

  if (isPending || data !== undefined) {
    return (
      <>
        <CloseButtonOption />
        {data === undefined ? (
          <StatementProgress title={t('Importing…')} fraction={progress} />
        ) : (
          <StatementResult plan={plan} committedChange={data} />
        )}
      </>
    );
  }
  return (
    <>
      <StatementPreview {...props} />
      <SavePanel
        label={t('Import')}
        errorMessage={error === null ? undefined : describeFailure(error)}
        isDisabled={plan.accountPlans.length === 0}
        onSave={() => startImport()}
      />
    </>
  );
}

/** Relabels the sheet's Cancel button while it is mounted, because closing the sheet no longer cancels anything. */
function CloseButtonOption(): null {
  const t = useTranslator();
  const navigation = useNavigation();
  useEffect(() => {
    const setLabel = (label: string): void =>
      navigation.setOptions({ headerLeft: () => <HeaderButton label={label} onPress={() => navigation.goBack()} /> });
    setLabel(t('Close', { context: 'dismiss' }));
    return () => setLabel(t('Cancel'));
  }, [navigation, t]);
  return null;
}
