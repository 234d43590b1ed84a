import type { ReactElement } from 'react';
import { useServices } from '../../../hooks/runtime/use-services';
import type { TabNavigatorProps } from '../../../ui/controls/controls';
import { ICONS } from '../../../ui/elements/icons';
import { useTranslator } from '../../../ui/use-translator';

export const unstable_settings = { anchor: 'budget' };

export default function TabsLayout(): ReactElement {
  const t = useTranslator();
  const { TabNavigator } = useServices().controls;
  const tabs: TabNavigatorProps['tabs'] = [
    { name: 'budget', title: t('Budget'), icon: ICONS.envelope },
    { name: 'accounts', title: t('Accounts'), icon: ICONS.bank },
    { name: 'calendar', title: t('Calendar'), icon: ICONS.calendar },
    { name: 'reports', title: t('Reports'), icon: ICONS.chart },
    { name: 'more', title: t('More'), icon: ICONS.more },
  ];
  return <TabNavigator tabs={tabs} />;
}
