import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { PermissionDeniedNotice } from '../../components/status/permission-denied-notice';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { createAccountForWallet, setWalletLink, WALLET_LINKS } from '../../core/imports/sources/wallet/wallet-links';
import type { WalletAccount } from '../../core/imports/sources/wallet/wallet-source';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useServices } from '../../hooks/runtime/use-services';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { IMPORT_ICONS } from './describe-imports';
import { LinkTargetPicker } from './link-target-picker';

interface WalletSectionProps {
  failedWalletAccountIds?: string[];
  onLinked?: () => void;
}

/** Lists the wallet's accounts and their links. Requires `walletSource.isAvailable()`. */
export function WalletSection({ failedWalletAccountIds = [], onLinked }: WalletSectionProps): ReactElement {
  const t = useTranslator();
  const { walletSource, appLifecycle } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['walletAccounts'],
    async queryFn() {
      const status = await walletSource.getPermissionStatus();
      return { status, accounts: status === 'granted' ? await walletSource.listAccounts() : [] };
    },
  });
  const accessRequest = useMutation({ mutationFn: () => walletSource.requestPermission(), onSuccess: () => refetch() });

  // The user may return from the system Settings with another answer.
  useEffect(() => appLifecycle.subscribe((isForeground) => isForeground && void refetch()), [appLifecycle, refetch]);

  return (
    <Section
      title={t('Wallet Accounts')}
      footer={t('Card, cash and savings accounts in Apple Wallet. These links stay on this phone.')}
    >
      {(error ?? accessRequest.error) && (
        <Banner
          tone="negative"
          icon={ICONS.error}
          message={t('Wallet couldn’t be read.')}
          action={{ label: t('Retry'), onPress: accessRequest.mutate }}
        />
      )}
      {data?.status === 'undetermined' && (
        <ListRow title={t('Connect Wallet')} icon={IMPORT_ICONS.wallet} onPress={accessRequest.mutate} />
      )}
      {data?.status === 'denied' && (
        <PermissionDeniedNotice message={t('Wallet access is off, so its transactions can’t be imported.')} />
      )}
      {data?.status === 'granted' && data.accounts.length === 0 && (
        <PermissionDeniedNotice message={t('Wallet shares no accounts with this app.')} />
      )}
      {data?.accounts.map((account) => (
        <WalletAccountRow
          key={account.id}
          walletAccount={account}
          hasFailed={failedWalletAccountIds.includes(account.id)}
          onLinked={onLinked}
        />
      ))}
    </Section>
  );
}

interface WalletAccountRowProps {
  walletAccount: WalletAccount;
  hasFailed: boolean;
  onLinked?: () => void;
}

function WalletAccountRow({ walletAccount, hasFailed, onLinked }: WalletAccountRowProps): ReactElement {
  const t = useTranslator();
  const { budget } = useBudgetSession();
  const { runCommand } = useBudgetCommands();
  const [links] = useBudgetSetting(WALLET_LINKS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const link = links.find(({ walletAccountId }) => walletAccountId === walletAccount.id);
  const account = useBudgetQuery(listAccounts).find(({ id, isClosed }) => id === link?.accountId && !isClosed);
  const { name } = walletAccount;

  function linkAccount(selectedId: string | null): void {
    const accountId =
      selectedId ??
      runCommand({ type: 'addWalletAccount', name }, (change) => createAccountForWallet(change, walletAccount))?.result;
    if (accountId !== undefined) {
      setWalletLink(budget, walletAccount.id, accountId);
      onLinked?.();
    }
  }

  return (
    <>
      <ListRow
        title={name}
        icon={IMPORT_ICONS.wallet}
        value={account?.name ?? t('Not imported')}
        onPress={() => setIsPickerOpen(true)}
      />
      {hasFailed && (
        <Banner tone="negative" icon={ICONS.error} message={t('{{name}} couldn’t be read. Try again.', { name })} />
      )}
      {isPickerOpen && (
        <LinkTargetPicker
          selectedId={account?.id}
          excludedIds={links.filter((other) => other !== link).map(({ accountId }) => accountId)}
          onSelect={linkAccount}
          onUnlink={link && (() => setWalletLink(budget, walletAccount.id, null))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
