import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { BalanceDifferenceBanner } from '../../components/accounts/balance-difference-banner';
import { describeError } from '../../core/foundation/errors/describe-error';
import { describeLastSync } from '../../core/imports/sources/bank/describe-last-sync';
import { describeSyncResult } from '../../core/imports/describe-sync-result';
import { useBankSyncStates } from '../../hooks/domain/use-bank-sync-states';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useImportSync } from '../../hooks/domain/use-import-sync';
import { useToday } from '../../hooks/runtime/use-today';
import { Banner } from '../../ui/feedback/banner';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { showErrorToast, showToast } from '../../ui/feedback/show-toast';

/** Syncs the linked accounts, and names those whose last sync needs attention. Hidden when there are none. */
export function BankSyncCard(): ReactElement | null {
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { startSync, isPending } = useImportSync({
    onSuccess: (result) => showToast(describeSyncResult(result)),
    onError: (error) => showErrorToast(describeError(error)),
  });
  const accounts = useBankSyncStates().filter(({ provider }) => provider !== null);
  const failedNames = accounts.filter(({ failure }) => failure !== null).map(({ name }) => name);
  const incompleteNames = accounts
    .filter((account) => account.unreadableRecordNames.length > 0)
    .map(({ name }) => name);
  const detailsAction = { label: 'Details', onPress: () => router.navigate('/bank-sync') };

  return accounts.length === 0 ? null : (
    <Section>
      <ListRow
        title="Bank Sync"
        subtitle={describeLastSync(accounts, today, dateFormat)}
        icon={ICONS.sync}
        accessory={
          <Button
            variant="secondary"
            label="Sync"
            isLoading={isPending}
            onPress={() => startSync({ includesBanks: true })}
          />
        }
      />
      {failedNames.length > 0 && (
        <Banner
          tone="negative"
          icon={ICONS.error}
          message={`Couldn’t sync ${failedNames.join(', ')}.`}
          action={detailsAction}
        />
      )}
      {incompleteNames.length > 0 && (
        <Banner
          tone="warning"
          icon={ICONS.warning}
          message={`Some transactions of ${incompleteNames.join(', ')} couldn’t be imported.`}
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
