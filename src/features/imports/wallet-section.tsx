import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { PermissionDeniedNotice } from '../../components/status/permission-denied-notice';
import { useServices } from '../../hooks/runtime/use-services';
import { Banner } from '../../ui/feedback/banner';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { IMPORT_ICONS } from './import-icons';
import { WalletAccountRow } from './wallet-account-row';

interface WalletSectionProps {
  failedWalletAccountIds?: string[];
  onLinked?: () => void;
}

/** Render it only when the wallet is available. */
export function WalletSection({ failedWalletAccountIds = [], onLinked }: WalletSectionProps): ReactElement {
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
      title="Wallet Accounts"
      footer="Card, cash and savings accounts in Apple Wallet. These links stay on this phone."
    >
      {(error ?? accessRequest.error) && (
        <Banner
          tone="negative"
          icon={ICONS.error}
          message="Wallet couldn’t be read."
          action={{ label: 'Retry', onPress: accessRequest.mutate }}
        />
      )}
      {data?.status === 'undetermined' && (
        <ListRow title="Connect Wallet" icon={IMPORT_ICONS.wallet} onPress={accessRequest.mutate} />
      )}
      {data?.status === 'denied' && (
        <PermissionDeniedNotice message="Wallet access is off, so its transactions can’t be imported." />
      )}
      {data?.status === 'granted' && data.accounts.length === 0 && (
        <PermissionDeniedNotice message="Wallet shares no accounts with this app." />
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
