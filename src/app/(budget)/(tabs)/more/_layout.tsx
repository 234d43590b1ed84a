import type { ReactElement } from 'react';
import { MoreScreen } from '../../../../features/more/more-screen';
import { CrashScreen } from '../../../../features/support/crash-screen';
import { PaneHeader } from '../../../../ui/layout/pane-header';
import { SidebarStack } from '../../../../ui/navigation/sidebar-stack';
import { useTranslator } from '../../../../ui/use-translator';

export const ErrorBoundary = CrashScreen;
export const unstable_settings = { anchor: 'index' };

export default function MoreLayout(): ReactElement {
  const t = useTranslator();
  return (
    <SidebarStack
      indexPath="/more"
      sidebar={
        <>
          <PaneHeader title={t('More')} />
          <MoreScreen />
        </>
      }
    />
  );
}
