import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { PendingImportsCard } from '../../components/transactions/pending-imports-card';
import { describeError } from '../../core/foundation/errors/describe-error';
import { describeSyncResult } from '../../core/imports/sources/bank/describe-last-sync';
import { WALLET_LINKS } from '../../core/imports/sources/wallet/wallet-links';
import { useBankSyncStates } from '../../hooks/domain/use-bank-sync-states';
import { useImportRun } from '../../hooks/domain/use-import-run';
import { useServices } from '../../hooks/runtime/use-services';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AutomaticSyncSection } from './automatic-sync-section';
import { IMPORT_ICONS } from './describe-imports';
import { LinkedAccountCard } from './linked-account-card';
import { SimpleFinSection } from './simplefin-section';
import { WalletSection } from './wallet-section';
import { isLocalOnly } from '../../core/runtime/budget-origin';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';

const MESSAGE_STYLE: ViewStyle = { alignItems: 'center', padding: SPACING.xs };

export function BankSyncScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { walletSource } = useServices();
  const { localBudget } = useBudgetSession();
  const accounts = useBankSyncStates();
  const [walletLinks] = useBudgetSetting(WALLET_LINKS);
  const sync = useImportRun();
  const hasLinks = accounts.length + walletLinks.length > 0;
  const syncAccount = (accountId: string): void => sync.startImportRun({ includesBanks: true, accountId });

  // Without a sync, the accounts would keep showing the failure that the new token has fixed.
  function resyncAccounts(): void {
    if (accounts.some(({ provider }) => provider === 'simpleFin')) {
      sync.startImportRun({ includesBanks: true });
    }
  }

  return (
    <>
      <ScrollScreen>
        <PendingImportsCard />
        {!hasLinks && (
          <EmptyState title={t('No linked accounts')} message={t('Link an account to import its transactions.')} />
        )}
        {accounts.map((account) => (
          <LinkedAccountCard key={account.accountId} account={account} onSync={() => syncAccount(account.accountId)} />
        ))}
        {accounts.length > 0 && <AutomaticSyncSection />}
        {isLocalOnly(localBudget) ? (
          <UploadSection />
        ) : (
          <SimpleFinSection onConnected={resyncAccounts} onLinked={syncAccount} />
        )}
        {walletSource.isAvailable() ? (
          <WalletSection
            failedWalletAccountIds={sync.data?.failedWalletAccountIds}
            onLinked={() => sync.startImportRun({ includesWallet: true })}
          />
        ) : (
          <WalletAlternativeSection />
        )}
        <Section>
          <ListRow
            title={t('Card & Account Mapping')}
            icon={ICONS.creditCard}
            onPress={() => router.navigate('/card-mapping')}
          />
        </Section>
      </ScrollScreen>
      {hasLinks && (
        <BottomPanel>
          {(sync.error ?? sync.data) && (
            <View style={MESSAGE_STYLE}>
              {sync.error && <ErrorText message={describeError(t, sync.error)} />}
              {sync.data && (
                <Text variant="secondary" color="textSecondary" aria-live="polite">
                  {describeSyncResult(t, sync.data)}
                </Text>
              )}
            </View>
          )}
          <Button
            label={t('Sync All')}
            isLoading={sync.isPending}
            onPress={() => sync.startImportRun({ includesWallet: true, includesBanks: accounts.length > 0 })}
          />
        </BottomPanel>
      )}
    </>
  );
}

function UploadSection(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  return (
    <Section
      title={t('Banks')}
      footer={t('Banks connect through an Actual server, and this budget is only on this phone.')}
    >
      <ListRow
        title={t('Upload to Your Server')}
        icon={ICONS.server}
        onPress={() => router.navigate('/upload-budget')}
      />
    </Section>
  );
}

function WalletAlternativeSection(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const explanation = Platform.select({
    ios: t(
      'Apple Wallet’s accounts can’t be read by this build or in this region. Instead, a Wallet automation in Shortcuts can run Log Transaction each time you pay.',
    ),
    default: t(
      'Google Wallet doesn’t share its transactions with other apps. Instead, import the notification or text that you get when you pay.',
    ),
  });
  return (
    <Section title={t('Wallet')} footer={explanation}>
      <ListRow
        title={t('Log Payments Automatically')}
        icon={IMPORT_ICONS.tap}
        onPress={() => router.navigate('/shortcuts')}
      />
      <ListRow title={t('Paste Bank Message')} icon={ICONS.paste} onPress={() => router.navigate('/paste-message')} />
    </Section>
  );
}
