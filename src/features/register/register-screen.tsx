import { type } from 'arktype';
import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MenuButton } from '../../components/pickers/menu-button';
import { SyncBanner } from '../../components/status/sync-banner';
import { AddTransactionButton } from '../../components/transactions/add-transaction-button';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import type { StatusFilter } from '../../core/domain/registers/list-register-transactions';
import type { Setting } from '../../core/storage/settings/settings-store';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBackButton } from '../../hooks/input/use-back-button';
import { useSelection } from '../../hooks/input/use-selection';
import { useSetting } from '../../hooks/runtime/use-setting';
import type { MenuAction } from '../../ui/controls/controls';
import { IconButton } from '../../ui/controls/icon-button';
import { SearchField } from '../../ui/controls/search-field';
import { ICONS } from '../../ui/elements/icons';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';
import { MissingAccount } from './missing-account';
import { RegisterHeader } from './register-header';
import { RegisterList } from './register-list';
import { STATUS_FILTER_OPTIONS, StatusFilters } from './status-filters';

const SHOW_RUNNING_BALANCE: Setting<boolean> = {
  key: 'showRunningBalance',
  schema: type('boolean'),
  defaultValue: false,
};

/** Shows the register of `accountId`, or of all accounts when it is null. */
export function RegisterScreen({ accountId }: { accountId: string | null }): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const router = useRouter();
  const selection = useSelection();
  const [showsRunningBalance, setShowsRunningBalance] = useSetting(SHOW_RUNNING_BALANCE);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [status, setStatus] = useState<StatusFilter>('all');
  const account = useBudgetQuery(listAccounts).find(({ id }) => id === accountId);
  const title = account?.name ?? t('All Accounts');
  const isSearching = searchText !== null;

  function closeSearch(): void {
    setSearchText(null);
    setStatus('all');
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
    ],
    STATUS_FILTER_OPTIONS.map((option) => ({
      title: option.getMenuTitle(t),
      isChecked: option.status === status,
      onSelect: () => setStatus(option.status),
    })),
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

  const renderHeaderButtons = (): ReactElement => (
    <View style={{ flexDirection: 'row' }}>
      {isSearching ? (
        <IconButton label={t('Close search')} icon={ICONS.close} onPress={closeSearch} />
      ) : (
        <IconButton label={t('Search')} icon={ICONS.search} onPress={() => setSearchText('')} />
      )}
      <MenuButton label={t('Register options')} sections={menuSections} />
    </View>
  );

  return (
    <>
      <Stack.Screen options={{ title, headerRight: renderHeaderButtons }} />
      <SyncBanner />
      <View style={readableWidth}>
        {isSearching && (
          <SearchField
            label={account === undefined ? t('Search All Accounts') : t('Search {{name}}', { name: account.name })}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        )}
        {(isSearching || status !== 'all') && <StatusFilters selectedStatus={status} onSelect={setStatus} />}
      </View>
      <RegisterList
        filter={{ accountId, searchText: searchText ?? '', status }}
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
