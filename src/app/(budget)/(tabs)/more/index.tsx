import type { ReactElement } from 'react';
import { MoreScreen } from '../../../../features/more/more-screen';
import { SidebarIndex } from '../../../../ui/navigation/sidebar-index';
import { useTranslator } from '../../../../ui/use-translator';

export default function MoreRoute(): ReactElement {
  const t = useTranslator();
  return (
    <SidebarIndex title={t('More')} initialDetailPath="/more/history" emptyDetailText={t('Nothing Selected')}>
      <MoreScreen />
    </SidebarIndex>
  );
}
