import type { ReactElement } from 'react';
import { AccountListActions } from '../../../../features/accounts/account-list-actions';
import { AccountListScreen } from '../../../../features/accounts/account-list-screen';
import { SidebarIndex } from '../../../../ui/navigation/sidebar-index';
import { useTranslator } from '../../../../ui/use-translator';

export default function AccountsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <SidebarIndex
      title={t('Accounts')}
      headerRight={() => <AccountListActions />}
      initialDetailPath="/accounts/all"
      emptyDetailText={t('No Account Selected')}
    >
      <AccountListScreen />
    </SidebarIndex>
  );
}
