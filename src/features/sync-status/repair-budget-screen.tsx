import { useQuery } from '@tanstack/react-query';
import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { formatBackupTime } from '../../core/sync/backups/backup-file-name';
import { listBackups } from '../../core/sync/backups/internal-backups';
import { describeError } from '../../core/foundation/errors/describe-error';
import { recordError } from '../../core/runtime/logging/error-log';
import {
  ACTIVE_BUDGET_DIRECTORY,
  LOCAL_BUDGETS,
  type LocalBudget,
} from '../../core/runtime/local-budgets/local-budgets';
import { repairBudget, replaceDamagedBudget, type RepairResult } from '../../core/runtime/lifecycle/repair-budget';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useKeepScreenOn } from '../../hooks/runtime/use-keep-screen-on';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { StatusSummary, type StatusSummaryProps } from '../../ui/elements/status-summary';
import { RecoveryControls } from './recovery-controls';
import { useBudgetRecovery } from './use-budget-recovery';

const RESULT_SUMMARIES: Record<RepairResult, StatusSummaryProps> = {
  intact: {
    tone: 'positive',
    icon: ICONS.check,
    title: 'No damage found',
    message: 'The budget’s file on this phone is in good order.',
  },
  repaired: {
    tone: 'positive',
    icon: ICONS.check,
    title: 'Repaired',
    message: 'The damaged part of the file was rebuilt. Your unsent changes and backups were kept.',
  },
  damaged: {
    tone: 'warning',
    icon: ICONS.warning,
    title: 'Part of the file can’t be read',
    message: 'Download the budget again from your server. Your unsent changes and backups are kept.',
  },
  changesLost: {
    tone: 'negative',
    icon: ICONS.error,
    title: 'The file can’t be read',
    message:
      'Download the budget again from your server. Changes that hadn’t synced may be lost. Your backups are kept, and may have some of them.',
  },
};

/** Repairs the budget in `directory`, by default the last used one. That budget need not open. */
export function RepairBudgetScreen({ directory }: { directory: string | undefined }): ReactElement {
  const { settings } = useRuntime();
  // It is looked up once, because a repair gives the budget a new directory.
  const [localBudget] = useState(() => {
    const budgetDirectory = directory ?? settings.getValue(ACTIVE_BUDGET_DIRECTORY);
    return settings.getValue(LOCAL_BUDGETS).find((copy) => copy.directory === budgetDirectory);
  });
  return localBudget === undefined ? <Redirect href="/" /> : <RepairSteps localBudget={localBudget} />;
}

function RepairSteps({ localBudget }: { localBudget: LocalBudget }): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();
  const repair = useExclusiveMutation({
    mutationFn: () => repairBudget(runtime, localBudget),
    onError: (error) => recordError(runtime, 'Recovery', error),
  });
  const recovery = useBudgetRecovery({
    runRecovery: (options) => replaceDamagedBudget(runtime, localBudget, options),
    onRecovered: () => router.dismissTo('/server-and-sync', { withAnchor: true }),
  });
  useKeepScreenOn(repair.isPending);

  if (repair.data === undefined) {
    return (
      <ScrollScreen>
        <StatusSummary
          tone="accent"
          icon={{ ios: 'wrench.and.screwdriver', material: 'build' }}
          title={localBudget.name}
          message="Checks this budget’s file on the phone and rebuilds what it can. Nothing on your server changes."
        >
          {repair.error && <ErrorText message={describeError(repair.error)} />}
          <Button label="Start" isLoading={repair.isPending} onPress={repair.mutate} />
        </StatusSummary>
      </ScrollScreen>
    );
  }
  const summary = RESULT_SUMMARIES[repair.data];
  const needsDownload = repair.data === 'damaged' || repair.data === 'changesLost';
  const closeScreen = (): void => router.dismissTo(runtime.state.getState().session === null ? '/budgets' : '/budget');
  return (
    <ScrollScreen>
      <StatusSummary {...summary}>
        {needsDownload ? (
          <RecoveryControls recovery={recovery} oldCopyText="The damaged file is replaced." />
        ) : (
          <Button label="Done" onPress={closeScreen} />
        )}
      </StatusSummary>
      {needsDownload && !recovery.isRunning && (
        <>
          <BackupSection directory={localBudget.directory} />
          <Button variant="plain" label="Not Now" onPress={closeScreen} />
        </>
      )}
    </ScrollScreen>
  );
}

/** The Backups screen needs an open budget, and the server may no longer have this one. */
function BackupSection({ directory }: { directory: string }): ReactElement | null {
  const router = useRouter();
  const { fileSystem } = useRuntime().services;
  const { data: backups = [], error } = useQuery({
    queryKey: ['backups', directory],
    queryFn: () => listBackups(fileSystem, directory),
  });
  if (backups.length === 0) {
    return error && <ErrorText message={describeError(error)} />;
  }
  return (
    <Section title="Or Restore a Backup" footer="A backup becomes a new budget on your server.">
      {backups.map(({ fileName, createdAt }) => (
        <ListRow
          key={fileName}
          title={formatBackupTime(createdAt)}
          onPress={() => router.navigate({ pathname: '/restore-backup', params: { fileName } })}
        />
      ))}
    </Section>
  );
}
