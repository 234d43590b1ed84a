import type { ReactElement } from 'react';
import { AccountListActions } from '../../../../features/accounts/account-list-actions';
import { AccountListScreen } from '../../../../features/accounts/account-list-screen';
import { SidebarIndex } from '../../../../ui/navigation/sidebar-index';

export default function AccountsRoute(): ReactElement {
  return (
    <SidebarIndex
      title="Accounts"
      headerRight={() => <AccountListActions />}
      initialDetailPath="/accounts/all"
      emptyDetailText="No Account Selected"
    >
      <AccountListScreen />
    </SidebarIndex>
  );
}
