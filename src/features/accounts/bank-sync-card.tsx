import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { describeError } from '../../core/errors/describe-error';
import { describeLastSync } from '../../core/imports/sources/bank/describe-last-sync';
import { describeSyncResult } from '../../core/imports/describe-sync-result';
import { listLinkedAccounts } from '../../core/imports/sources/bank/linked-accounts';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useImportSync } from '../../hooks/use-import-sync';
import { useToday } from '../../hooks/use-today';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { showErrorToast, showToast } from '../../ui/show-toast';

/** Syncs the linked accounts, and names those whose last sync failed on any device. Hidden when there are none. */
export function BankSyncCard(): ReactElement | null {
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { startSync, isPending } = useImportSync({
    onSuccess: (result) => showToast(describeSyncResult(result)),
    onError: (error) => showErrorToast(describeError(error)),
  });
  const accounts = useBudgetQuery(listLinkedAccounts).filter(({ provider }) => provider !== null);
  const failedNames = accounts.filter(({ status }) => status !== null && status !== 'ok').map(({ name }) => name);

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
          action={{ label: 'Details', onPress: () => router.navigate('/bank-sync') }}
        />
      )}
    </Section>
  );
}
