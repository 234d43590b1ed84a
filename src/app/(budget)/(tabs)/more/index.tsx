import type { ReactElement } from 'react';
import { MoreScreen } from '../../../../features/more/more-screen';
import { SidebarIndex } from '../../../../ui/navigation/sidebar-index';

export default function MoreRoute(): ReactElement {
  return (
    <SidebarIndex title="More" initialDetailPath="/more/history" emptyDetailText="Nothing Selected">
      <MoreScreen />
    </SidebarIndex>
  );
}
