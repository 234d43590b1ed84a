import type { ReactElement } from 'react';
import { useServices } from '../../../hooks/use-services';
import type { TabNavigatorProps } from '../../../ui/controls';
import { ICONS } from '../../../ui/icons';

const TABS: TabNavigatorProps['tabs'] = [
  { name: 'budget', title: 'Budget', icon: { ios: 'envelope', material: 'mail' } },
  { name: 'accounts', title: 'Accounts', icon: { ios: 'building.columns', material: 'account_balance' } },
  { name: 'calendar', title: 'Calendar', icon: { ios: 'calendar', material: 'calendar_month' } },
  { name: 'reports', title: 'Reports', icon: { ios: 'chart.bar', material: 'bar_chart' } },
  { name: 'more', title: 'More', icon: ICONS.more },
];

export const unstable_settings = { anchor: 'budget' };

export default function TabsLayout(): ReactElement {
  const { TabNavigator } = useServices().controls;
  return <TabNavigator tabs={TABS} />;
}
