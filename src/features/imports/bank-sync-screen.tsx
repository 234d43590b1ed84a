import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { PendingImportsCard } from '../../components/transactions/pending-imports-card';
import { describeError } from '../../core/foundation/errors/describe-error';
import { describeSyncResult } from '../../core/imports/describe-sync-result';
import { WALLET_LINKS } from '../../core/imports/sources/wallet/wallet-links';
import { useBankSyncStates } from '../../hooks/domain/use-bank-sync-states';
import { useImportSync } from '../../hooks/domain/use-import-sync';
import { useServices } from '../../hooks/runtime/use-services';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { AutomaticSyncSection } from './automatic-sync-section';
import { LinkedAccountCard } from './linked-account-card';
import { SimpleFinSection } from './simplefin-section';
import { WalletAlternativeSection } from './wallet-alternative-section';
import { WalletSection } from './wallet-section';

const MESSAGE_STYLE: ViewStyle = { alignItems: 'center', padding: SPACING.xs };

export function BankSyncScreen(): ReactElement {
  const router = useRouter();
  const { walletSource } = useServices();
  const accounts = useBankSyncStates();
  const [walletLinks] = useBudgetSetting(WALLET_LINKS);
  const sync = useImportSync();
  const hasLinks = accounts.length + walletLinks.length > 0;
  const syncAccount = (accountId: string): void => sync.startSync({ includesBanks: true, accountId });

  // Without a sync, the accounts would keep showing the failure that the new token has fixed.
  function resyncAccounts(): void {
    if (accounts.some(({ provider }) => provider === 'simpleFin')) {
      sync.startSync({ includesBanks: true });
    }
  }

  return (
    <>
      <ScrollScreen>
        <PendingImportsCard />
        {!hasLinks && <EmptyState title="No linked accounts" message="Link an account to import its transactions." />}
        {accounts.map((account) => (
          <LinkedAccountCard key={account.accountId} account={account} onSync={() => syncAccount(account.accountId)} />
        ))}
        {accounts.length > 0 && <AutomaticSyncSection />}
        <SimpleFinSection onConnected={resyncAccounts} onLinked={syncAccount} />
        {walletSource.isAvailable() ? (
          <WalletSection
            failedWalletAccountIds={sync.data?.failedWalletAccountIds}
            onLinked={() => sync.startSync({ includesWallet: true })}
          />
        ) : (
          <WalletAlternativeSection />
        )}
        <Section>
          <ListRow
            title="Card & Account Mapping"
            icon={ICONS.creditCard}
            onPress={() => router.navigate('/card-mapping')}
          />
        </Section>
      </ScrollScreen>
      {hasLinks && (
        <BottomPanel>
          {(sync.error ?? sync.data) && (
            <View style={MESSAGE_STYLE}>
              {sync.error && <ErrorText message={describeError(sync.error)} />}
              {sync.data && (
                <Text variant="secondary" color="textSecondary" aria-live="polite">
                  {describeSyncResult(sync.data)}
                </Text>
              )}
            </View>
          )}
          <Button
            label="Sync All"
            isLoading={sync.isPending}
            onPress={() => sync.startSync({ includesWallet: true, includesBanks: accounts.length > 0 })}
          />
        </BottomPanel>
      )}
    </>
  );
}
