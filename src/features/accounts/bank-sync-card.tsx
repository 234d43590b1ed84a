import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { BalanceDifferenceBanner } from '../../components/accounts/balance-difference-banner';
import { describeError } from '../../core/foundation/errors/describe-error';
import { describeLastSync, describeSyncResult } from '../../core/imports/sources/bank/describe-last-sync';
import { useBankSyncStates } from '../../hooks/domain/use-bank-sync-states';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useImportRun } from '../../hooks/domain/use-import-run';
import { useToday } from '../../hooks/runtime/use-today';
import { Banner } from '../../ui/feedback/banner';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { showErrorToast, showToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';

/** Starts bank sync, and names the accounts whose last bank sync was incomplete. Hidden without a linked account. */
export function BankSyncCard(): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { startImportRun, isPending } = useImportRun({
    onSuccess: (result) => showToast(describeSyncResult(t, result)),
    onError: (error) => showErrorToast(describeError(t, error)),
  });
  const accounts = useBankSyncStates().filter(({ provider }) => provider !== null);
  const failedNames = accounts.filter(({ failure }) => failure !== null).map(({ name }) => name);
  const incompleteNames = accounts
    .filter((account) => account.unreadableRecordNames.length > 0)
    .map(({ name }) => name);
  const detailsAction = { label: t('Details'), onPress: () => router.navigate('/bank-sync') };

  return accounts.length === 0 ? null : (
    <Section>
      <ListRow
        title={t('Bank Sync')}
        subtitle={describeLastSync(t, accounts, today, dateFormat)}
        icon={ICONS.sync}
        accessory={
          <Button
            variant="secondary"
            label={t('Sync')}
            isLoading={isPending}
            onPress={() => startImportRun({ includesBanks: true })}
          />
        }
      />
      {failedNames.length > 0 && (
        <Banner
          tone="negative"
          icon={ICONS.error}
          message={t('Couldn’t sync {{names}}.', { names: failedNames.join(', ') })}
          action={detailsAction}
        />
      )}
      {incompleteNames.length > 0 && (
        <Banner
          tone="warning"
          icon={ICONS.warning}
          message={t('Some transactions of {{names}} couldn’t be imported.', { names: incompleteNames.join(', ') })}
          action={detailsAction}
        />
      )}
      {accounts.map(
        ({ accountId, name, balanceDifference }) =>
          balanceDifference !== null && (
            <BalanceDifferenceBanner
              key={accountId}
              accountId={accountId}
              accountName={name}
              difference={balanceDifference}
            />
          ),
      )}
    </Section>
  );
}
