import type { ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { RemoteBudget } from '../../core/server/file-requests';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { StatusSummary } from '../../ui/elements/status-summary';
import { DownloadSteps } from './download-steps';
import { useOpenBudget } from './use-open-budget';

export function RestoredBudget({ budget }: { budget: RemoteBudget }): ReactElement {
  const { isOpening, progress, error, openBudget } = useOpenBudget();
  return (
    <ScrollScreen>
      <StatusSummary
        tone="positive"
        icon={ICONS.check}
        title="Backup restored"
        message={`“${budget.name}” is on your server. To use it on another device, open it from that device’s list of budgets.`}
      >
        <Button label="Open Budget" isLoading={isOpening} onPress={() => openBudget({ source: 'remote', budget })} />
      </StatusSummary>
      {progress && <DownloadSteps progress={progress} />}
      {error && <ErrorText message={describeError(error)} />}
    </ScrollScreen>
  );
}
