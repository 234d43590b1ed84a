import type { ReactElement } from 'react';
import { AccountListActions } from '../../../../features/accounts/account-list-actions';
import { AccountListScreen } from '../../../../features/accounts/account-list-screen';
import { CrashScreen } from '../../../../features/support/crash-screen';
import { PaneHeader } from '../../../../ui/layout/pane-header';
import { SidebarStack } from '../../../../ui/navigation/sidebar-stack';
import { useTranslator } from '../../../../ui/use-translator';

export const ErrorBoundary = CrashScreen;
export const unstable_settings = { anchor: 'index' };

export default function AccountsLayout(): ReactElement {
  const t = useTranslator();
  return (
    <SidebarStack
      indexPath="/accounts"
      sidebar={
        <>
          <PaneHeader title={t('Accounts')}>
            <AccountListActions />
          </PaneHeader>
          <AccountListScreen />
        </>
      }
    />
  );
}
