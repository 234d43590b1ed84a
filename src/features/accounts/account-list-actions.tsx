import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuButton } from '../../components/pickers/menu-button';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useSetting } from '../../hooks/runtime/use-setting';
import type { MenuAction } from '../../ui/controls/controls';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';

/** The header buttons of the Accounts tab. */
export function AccountListActions(): ReactElement {
  const router = useRouter();
  const [areBalancesHidden, setAreBalancesHidden] = useSetting(HIDE_BALANCES);
  const areGroupsSupported = useAccountGroups() !== null;
  const actions: MenuAction[] = [
    { title: 'Add Account', icon: ICONS.add, onSelect: () => router.navigate('/edit-account') },
    {
      title: 'Reorder',
      icon: ICONS.reorder,
      onSelect: () => router.navigate('/reorder-accounts'),
    },
  ];
  if (areGroupsSupported) {
    actions.push({
      title: 'Account Groups',
      icon: ICONS.folder,
      onSelect: () => router.navigate('/account-groups'),
    });
  }
  const importActions: MenuAction[] = [
    {
      title: 'Bank Sync',
      icon: ICONS.bank,
      onSelect: () => router.navigate('/bank-sync'),
    },
    {
      title: 'Pending Imports',
      icon: ICONS.inbox,
      onSelect: () => router.navigate('/pending-imports'),
    },
  ];
  return (
    <View style={{ flexDirection: 'row' }}>
      <IconButton
        label={areBalancesHidden ? 'Show Balances' : 'Hide Balances'}
        icon={areBalancesHidden ? ICONS.hidden : ICONS.visible}
        onPress={() => setAreBalancesHidden(!areBalancesHidden)}
      />
      <MenuButton label="Manage accounts" sections={[actions, importActions]} />
    </View>
  );
}
