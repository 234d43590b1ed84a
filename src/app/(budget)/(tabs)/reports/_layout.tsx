import type { ReactElement } from 'react';
import { ReportsScreen } from '../../../../features/reports/reports-screen';
import { CrashScreen } from '../../../../features/support/crash-screen';
import { PaneHeader } from '../../../../ui/layout/pane-header';
import { SidebarStack } from '../../../../ui/navigation/sidebar-stack';
import { useTranslator } from '../../../../ui/use-translator';

export const ErrorBoundary = CrashScreen;
export const unstable_settings = { anchor: 'index' };

export default function ReportsLayout(): ReactElement {
  const t = useTranslator();
  return (
    <SidebarStack
      indexPath="/reports"
      sidebar={
        <>
          <PaneHeader title={t('Reports')} />
          <ReportsScreen />
        </>
      }
    />
  );
}
