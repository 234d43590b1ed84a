import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { BalanceDifferenceBanner } from '../../components/accounts/balance-difference-banner';
import { MenuButton } from '../../components/pickers/menu-button';
import { unlinkAccount } from '../../core/domain/accounts/unlink-account';
import type { BankProvider } from '../../core/imports/sources/bank/bank-sync-client';
import type { BankSyncState } from '../../core/imports/sources/bank/bank-sync-reports';
import { describeBankFailure } from '../../core/imports/sources/bank/describe-bank-failure';
import { describeLastSync } from '../../core/imports/sources/bank/describe-last-sync';
import { setShouldImportPending } from '../../core/imports/import-preferences';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Banner } from '../../ui/feedback/banner';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { IMPORT_ICONS } from './import-icons';

const PROVIDER_NAMES: Record<BankProvider, string> = {
  simpleFin: 'SimpleFIN',
  goCardless: 'GoCardless',
  enableBanking: 'Enable Banking',
  pluggyai: 'Pluggy.ai',
  akahu: 'Akahu',
};

export function LinkedAccountCard({ account, onSync }: { account: BankSyncState; onSync: () => void }): ReactElement {
  const runCommand = useBudgetCommand();
  const runUndoableCommand = useUndoableCommand();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { accountId, name, provider, bankName, bankBalance, failure, balanceDifference, unreadableRecordNames } =
    account;
  const syncAction: MenuAction = { title: 'Sync Now', icon: ICONS.sync, onSelect: onSync };
  const unlinkAction: MenuAction = {
    title: 'Unlink',
    icon: { ios: 'minus.circle', material: 'link_off' },
    isDestructive: true,
    onSelect: () => runUndoableCommand(`Unlinked ${name}`, (change) => unlinkAccount(change, accountId)),
  };

  return (
    <Section title={[bankName, provider && PROVIDER_NAMES[provider]].filter(Boolean).join(' · ')}>
      <ListRow
        title={name}
        subtitle={describeLastSync([account], today, dateFormat)}
        icon={IMPORT_ICONS.bank}
        value={bankBalance !== null && <AmountText amount={bankBalance} color="textSecondary" showSymbol />}
        accessory={
          <MenuButton label={`${name} actions`} sections={[provider === null ? [] : [syncAction], [unlinkAction]]} />
        }
      />
      {provider === null && (
        <Banner tone="warning" icon={ICONS.warning} message="This provider syncs only in Actual." />
      )}
      {failure && <Banner tone="negative" icon={ICONS.error} message={describeBankFailure(failure, provider)} />}
      {unreadableRecordNames.length > 0 && (
        <Banner
          tone="warning"
          icon={ICONS.warning}
          message={`Not imported, because the bank sent no valid amount or date: ${unreadableRecordNames.join(', ')}.`}
        />
      )}
      {balanceDifference !== null && (
        <BalanceDifferenceBanner accountId={accountId} accountName={name} difference={balanceDifference} />
      )}
      <SwitchRow
        title="Import Pending Transactions"
        value={account.shouldImportPending}
        onValueChange={(value) =>
          runCommand(`Changed bank sync for ${name}`, (change) => setShouldImportPending(change, accountId, value))
        }
      />
    </Section>
  );
}
