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
import type { Translator } from '../../core/foundation/i18n/translator';
import { useTranslator } from '../../ui/use-translator';
import { RecoveryControls } from './recovery-controls';
import { useBudgetRecovery } from './use-budget-recovery';
import { isLocalOnly } from '../../core/runtime/budget-origin';

function summarizeRepair(t: Translator, result: RepairResult): StatusSummaryProps {
  const summaries: Record<RepairResult, StatusSummaryProps> = {
    intact: {
      tone: 'positive',
      icon: ICONS.check,
      title: t('No damage found'),
      message: t('The budget’s file on this phone is in good order.'),
    },
    repaired: {
      tone: 'positive',
      icon: ICONS.check,
      title: t('Repaired'),
      message: t('The damaged part of the file was rebuilt. Your unsent changes and backups were kept.'),
    },
    damaged: {
      tone: 'warning',
      icon: ICONS.warning,
      title: t('Part of the file can’t be read'),
      message: t('Download the budget again from your server. Your unsent changes and backups are kept.'),
    },
    changesLost: {
      tone: 'negative',
      icon: ICONS.error,
      title: t('The file can’t be read'),
      message: t(
        'Download the budget again from your server. Changes that hadn’t synced may be lost. Your backups are kept, and may have some of them.',
      ),
    },
  };
  return summaries[result];
}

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
  const t = useTranslator();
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
          message={t(
            'Checks this budget’s file on the phone and rebuilds what it can. Nothing on your server changes.',
          )}
        >
          {repair.error && <ErrorText message={describeError(t, repair.error)} />}
          <Button label={t('Start')} isLoading={repair.isPending} onPress={repair.mutate} />
        </StatusSummary>
      </ScrollScreen>
    );
  }
  const summary = summarizeRepair(t, repair.data);
  const isDamaged = repair.data === 'damaged' || repair.data === 'changesLost';
  const needsDownload = isDamaged && !isLocalOnly(localBudget);
  const message =
    isDamaged && isLocalOnly(localBudget)
      ? t('No server has this budget. Restore its latest backup to continue.')
      : summary.message;
  const closeScreen = (): void => router.dismissTo(runtime.state.getState().session === null ? '/budgets' : '/budget');
  return (
    <ScrollScreen>
      <StatusSummary {...summary} message={message}>
        {needsDownload ? (
          <RecoveryControls recovery={recovery} oldCopyText={t('The damaged file is replaced.')} />
        ) : (
          <Button label={t('Done')} onPress={closeScreen} />
        )}
      </StatusSummary>
      {isDamaged && !recovery.isRunning && <BackupSection directory={localBudget.directory} />}
      {needsDownload && !recovery.isRunning && <Button variant="plain" label={t('Not Now')} onPress={closeScreen} />}
    </ScrollScreen>
  );
}

/**
 * Lists the backups in `directory`. The Backups screen needs an open budget, and the server may no longer have this
 * one.
 */
function BackupSection({ directory }: { directory: string }): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { fileSystem } = useRuntime().services;
  const { data: backups = [], error } = useQuery({
    queryKey: ['backups', directory],
    queryFn: () => listBackups(fileSystem, directory),
  });
  if (backups.length === 0) {
    return error && <ErrorText message={describeError(t, error)} />;
  }
  return (
    <Section title={t('Restore from a Backup')} footer={t('Restoring adds a new budget. It never overwrites one.')}>
      {backups.map(({ fileName, createdAt }) => (
        <ListRow
          key={fileName}
          title={formatBackupTime(t, createdAt)}
          onPress={() => router.navigate({ pathname: '/restore-backup', params: { fileName } })}
        />
      ))}
    </Section>
  );
}
