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
import { useTranslator } from '../../ui/use-translator';

/** Renders the header buttons of the Accounts tab. */
export function AccountListActions(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const [areBalancesHidden, setAreBalancesHidden] = useSetting(HIDE_BALANCES);
  const areGroupsSupported = useAccountGroups() !== null;
  const actions: MenuAction[] = [
    { title: t('Add Account'), icon: ICONS.add, onSelect: () => router.navigate('/edit-account') },
    {
      title: t('Reorder'),
      icon: ICONS.reorder,
      onSelect: () => router.navigate('/reorder-accounts'),
    },
  ];
  if (areGroupsSupported) {
    actions.push({
      title: t('Account Groups'),
      icon: ICONS.folder,
      onSelect: () => router.navigate('/account-groups'),
    });
  }
  const importActions: MenuAction[] = [
    {
      title: t('Bank Sync'),
      icon: ICONS.bank,
      onSelect: () => router.navigate('/bank-sync'),
    },
    {
      title: t('Pending Imports'),
      icon: ICONS.inbox,
      onSelect: () => router.navigate('/pending-imports'),
    },
  ];
  return (
    <View style={{ flexDirection: 'row' }}>
      <IconButton
        label={areBalancesHidden ? t('Show Balances') : t('Hide Balances')}
        icon={areBalancesHidden ? ICONS.hidden : ICONS.visible}
        onPress={() => setAreBalancesHidden(!areBalancesHidden)}
      />
      <MenuButton label={t('Manage accounts')} sections={[actions, importActions]} />
    </View>
  );
}
