import type { ReactElement } from 'react';
import { useServices } from '../../../hooks/runtime/use-services';
import type { TabNavigatorProps } from '../../../ui/controls/controls';
import { ICONS } from '../../../ui/elements/icons';

const TABS: TabNavigatorProps['tabs'] = [
  { name: 'budget', title: 'Budget', icon: ICONS.envelope },
  { name: 'accounts', title: 'Accounts', icon: ICONS.bank },
  { name: 'calendar', title: 'Calendar', icon: ICONS.calendar },
  { name: 'reports', title: 'Reports', icon: ICONS.chart },
  { name: 'more', title: 'More', icon: ICONS.more },
];

export const unstable_settings = { anchor: 'budget' };

export default function TabsLayout(): ReactElement {
  const { TabNavigator } = useServices().controls;
  return <TabNavigator tabs={TABS} />;
}
