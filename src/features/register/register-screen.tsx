import { type } from 'arktype';
import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import { SyncBanner } from '../../components/status/sync-banner';
import { AddTransactionButton } from '../../components/transactions/add-transaction-button';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { findStatusFilter, STATUS_CONDITIONS } from '../../core/domain/filters/create-conditions';
import { createFilter } from '../../core/domain/filters/filter';
import { listFacetConditions, replaceFacetConditions } from '../../core/domain/filters/filter-facets';
import { setHideReconciled, shouldHideReconciled } from '../../core/domain/registers/hide-reconciled';
import type { Setting } from '../../core/storage/settings/settings-store';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useChooseStatement } from '../../hooks/domain/use-choose-statement';
import { useBackButton } from '../../hooks/input/use-back-button';
import { useSelection } from '../../hooks/input/use-selection';
import { useSetting } from '../../hooks/runtime/use-setting';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { useTranslator } from '../../ui/use-translator';
import { FilterBar } from './filter-bar';
import { ExportProgress, useListExport } from './list-export';
import { ListHeaderButtons } from './list-header-buttons';
import { MissingAccount } from './missing-account';
import { RegisterHeader } from './register-header';
import { RegisterList } from './register-list';
import { useListSearch } from './use-list-search';

const SHOW_RUNNING_BALANCE: Setting<boolean> = {
  key: 'showRunningBalance',
  schema: type('boolean'),
  defaultValue: false,
};

/** Shows the register of `accountId`, or of all accounts when it is null. */
export function RegisterScreen({ accountId }: { accountId: string | null }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const selection = useSelection();
  const [showsRunningBalance, setShowsRunningBalance] = useSetting(SHOW_RUNNING_BALANCE);
  const [isSearching, setIsSearching] = useState(false);
  const { runCommand } = useBudgetCommands();
  const storedConditions = useBudgetQuery(shouldHideReconciled, accountId) ? STATUS_CONDITIONS.unreconciled : [];
  const search = useListSearch({ accountId }, createFilter(storedConditions));
  const account = useBudgetQuery(listAccounts).find(({ id }) => id === accountId);
  const title = account?.name ?? t('All Accounts');
  const listExport = useListExport(title, search.filter);
  const chooseStatement = useChooseStatement(account?.id);
  const hidesReconciled = findStatusFilter(listFacetConditions(search.chipFilter, 'status')) === 'unreconciled';

  function closeSearch(): void {
    setIsSearching(false);
    search.setSearchText('');
    search.resetChips();
  }

  function toggleReconciled(): void {
    const conditions = hidesReconciled ? [] : STATUS_CONDITIONS.unreconciled;
    search.setChipFilter(replaceFacetConditions(search.chipFilter, 'status', conditions));
    runCommand({ type: hidesReconciled ? 'showReconciled' : 'hideReconciled' }, (change) =>
      setHideReconciled(change, accountId, !hidesReconciled),
    );
  }

  useBackButton(closeSearch, isSearching && selection.selectedIds === null);

  if (accountId !== null && account === undefined) {
    return <MissingAccount />;
  }

  const menuSections: MenuAction[][] = [
    [
      {
        title: t('Select Transactions'),
        icon: { ios: 'checkmark.square', material: 'check_box' },
        onSelect: () => selection.setSelectedIds([]),
      },
      { title: t('Import File'), icon: ICONS.folder, onSelect: chooseStatement },
      { title: t('Share CSV'), icon: ICONS.share, onSelect: listExport.shareList },
    ],
    [{ title: t('Hide Reconciled'), isChecked: hidesReconciled, onSelect: toggleReconciled }],
  ];
  if (account !== undefined) {
    menuSections.push([
      {
        title: t('Running Balance'),
        isChecked: showsRunningBalance,
        onSelect: () => setShowsRunningBalance(!showsRunningBalance),
      },
      {
        title: t('Edit Account'),
        icon: ICONS.edit,
        onSelect: () => router.navigate({ pathname: '/edit-account', params: { accountId: account.id } }),
      },
    ]);
  }

  return (
    <>
      <Stack.Screen options={{ title }} />
      <ListHeaderButtons
        isSearching={isSearching}
        onToggleSearch={isSearching ? closeSearch : () => setIsSearching(true)}
      >
        <MenuButton label={t('Register options')} sections={menuSections} />
      </ListHeaderButtons>
      <SyncBanner />
      {(isSearching || hidesReconciled || search.hasChangedChips) && (
        <FilterBar
          search={search}
          searchLabel={isSearching ? t('Search {{name}}', { name: title }) : undefined}
          hiddenFacets={account === undefined ? [] : ['account']}
        />
      )}
      <ExportProgress listExport={listExport} />
      <RegisterList
        search={search}
        selection={selection}
        header={isSearching ? null : <RegisterHeader account={account} />}
        showsRunningBalance={showsRunningBalance && !isSearching}
      />
      {selection.selectedIds === null && !isSearching && !account?.isClosed && (
        <AddTransactionButton accountId={account?.id} />
      )}
    </>
  );
}
