import type { ReactElement } from 'react';
import { BalanceDifferenceBanner } from '../../components/accounts/balance-difference-banner';
import { AmountText } from '../../components/amounts/amount-text';
import { MenuButton } from '../../components/pickers/menu-button';
import { unlinkAccount } from '../../core/domain/accounts/unlink-account';
import { setShouldImportPending } from '../../core/imports/import-preferences';
import type { BankProvider } from '../../core/imports/sources/bank/bank-sync-client';
import type { BankSyncState } from '../../core/imports/sources/bank/bank-sync-reports';
import { describeBankFailure, describeLastSync } from '../../core/imports/sources/bank/describe-last-sync';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { IMPORT_ICONS } from './describe-imports';

/* eslint-disable no-restricted-syntax -- Brand names are the same in every language. */
const PROVIDER_NAMES: Record<BankProvider, string> = {
  simpleFin: 'SimpleFIN',
  goCardless: 'GoCardless',
  enableBanking: 'Enable Banking',
  pluggyai: 'Pluggy.ai',
  akahu: 'Akahu',
};
/* eslint-enable no-restricted-syntax */

export function LinkedAccountCard({ account, onSync }: { account: BankSyncState; onSync: () => void }): ReactElement {
  const t = useTranslator();
  const { runCommand, runUndoableCommand } = useBudgetCommands();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { accountId, name, provider, bankName, bankBalance, failure, balanceDifference, unreadableRecordNames } =
    account;
  const syncAction: MenuAction = { title: t('Sync Now'), icon: ICONS.sync, onSelect: onSync };
  const unlinkAction: MenuAction = {
    title: t('Unlink'),
    icon: { ios: 'minus.circle', material: 'link_off' },
    isDestructive: true,
    onSelect: () =>
      runUndoableCommand({ type: 'unlinkBankAccount', name }, (change) => unlinkAccount(change, accountId)),
  };

  return (
    <Section title={[bankName, provider && PROVIDER_NAMES[provider]].filter(Boolean).join(' · ')}>
      <ListRow
        title={name}
        subtitle={describeLastSync(t, [account], today, dateFormat)}
        icon={IMPORT_ICONS.bank}
        value={bankBalance !== null && <AmountText amount={bankBalance} color="textSecondary" showSymbol />}
        accessory={
          <MenuButton
            label={t('{{name}} actions', { name })}
            sections={[provider === null ? [] : [syncAction], [unlinkAction]]}
          />
        }
      />
      {provider === null && (
        <Banner tone="warning" icon={ICONS.warning} message={t('This provider syncs only in Actual.')} />
      )}
      {failure && <Banner tone="negative" icon={ICONS.error} message={describeBankFailure(t, failure, provider)} />}
      {unreadableRecordNames.length > 0 && (
        <Banner
          tone="warning"
          icon={ICONS.warning}
          message={t('Not imported, because the bank sent no valid amount or date: {{names}}.', {
            names: unreadableRecordNames.join(', '),
          })}
        />
      )}
      {balanceDifference !== null && (
        <BalanceDifferenceBanner accountId={accountId} accountName={name} difference={balanceDifference} />
      )}
      <SwitchRow
        title={t('Import Pending Transactions')}
        value={account.shouldImportPending}
        onValueChange={(value) =>
          runCommand({ type: 'setBankSyncOptions', name }, (change) => setShouldImportPending(change, accountId, value))
        }
      />
    </Section>
  );
}
