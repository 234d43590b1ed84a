import type { ReactElement } from 'react';
import { ReportsScreen } from '../../../../features/reports/reports-screen';
import { SidebarIndex } from '../../../../ui/navigation/sidebar-index';
import { useTranslator } from '../../../../ui/use-translator';

export default function ReportsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <SidebarIndex title={t('Reports')} initialDetailPath="/reports/spending" emptyDetailText={t('No Report Selected')}>
      <ReportsScreen />
    </SidebarIndex>
  );
}
