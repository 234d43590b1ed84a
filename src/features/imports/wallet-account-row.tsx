import { useState, type ReactElement } from 'react';
import { createAccount } from '../../core/domain/accounts/create-account';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import type { Change } from '../../core/storage/changes/change';
import { getUnusedAccountName } from '../../core/imports/sources/bank/linked-accounts';
import { setWalletLink, WALLET_LINKS } from '../../core/imports/sources/wallet/wallet-links';
import type { WalletAccount } from '../../core/imports/sources/wallet/wallet-source';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { Banner } from '../../ui/feedback/banner';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { IMPORT_ICONS } from './import-icons';
import { LinkTargetPicker } from './link-target-picker';

interface WalletAccountRowProps {
  walletAccount: WalletAccount;
  hasFailed: boolean;
  onLinked?: () => void;
}

export function WalletAccountRow({ walletAccount, hasFailed, onLinked }: WalletAccountRowProps): ReactElement {
  const { budget } = useBudgetSession();
  const runCommand = useBudgetCommand();
  const [links] = useBudgetSetting(WALLET_LINKS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const link = links.find(({ walletAccountId }) => walletAccountId === walletAccount.id);
  const account = useBudgetQuery(listAccounts).find(({ id, isClosed }) => id === link?.accountId && !isClosed);
  const { name, isLiability } = walletAccount;

  function addAccount(change: Change): string {
    return createAccount(change, {
      name: getUnusedAccountName(change.database, name),
      kind: isLiability ? 'credit' : 'checking',
    });
  }

  function linkAccount(selectedId: string | null): void {
    const accountId = selectedId ?? runCommand(`Added ${name}`, addAccount)?.result;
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
        value={account?.name ?? 'Not imported'}
        onPress={() => setIsPickerOpen(true)}
      />
      {hasFailed && <Banner tone="negative" icon={ICONS.error} message={`${name} couldn’t be read. Try again.`} />}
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
