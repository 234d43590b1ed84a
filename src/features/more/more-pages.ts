import { Platform } from 'react-native';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';

/** The screens that the More tab opens, by route name. */
export const MORE_PAGES = {
  'server-and-sync': { title: 'Server & Sync', icon: ICONS.sync },
  history: { title: 'History', icon: { ios: 'clock.arrow.circlepath', material: 'history' } },
  'pending-imports': { title: 'Pending Imports', icon: ICONS.inbox },
  'bank-sync': { title: 'Bank Sync', icon: ICONS.bank },
  payees: { title: 'Payees', icon: { ios: 'storefront', material: 'storefront' } },
  tags: { title: 'Tags', icon: ICONS.tag },
  schedules: { title: 'Schedules', icon: ICONS.schedule },
  rules: { title: 'Rules', icon: { ios: 'arrow.triangle.branch', material: 'alt_route' } },
  funding: { title: 'Funding', icon: { ios: 'arrow.down.to.line', material: 'savings' } },
  'card-mapping': { title: 'Card & Account Mapping', icon: ICONS.creditCard },
  shortcuts: { title: Platform.OS === 'ios' ? 'Shortcuts' : 'Capture', icon: { ios: 'bolt', material: 'bolt' } },
  'transaction-settings': {
    title: 'Transactions & Automation',
    icon: ICONS.options,
  },
  currency: { title: 'Currency', icon: ICONS.cash },
  appearance: { title: 'Appearance', icon: { ios: 'circle.lefthalf.filled', material: 'contrast' } },
  widgets: { title: 'Widgets', icon: { ios: 'square.grid.2x2', material: 'widgets' } },
  'notification-settings': { title: 'Notifications', icon: { ios: 'bell', material: 'notifications' } },
  privacy: { title: 'Privacy & App Lock', icon: { ios: 'lock', material: 'lock' } },
  backups: { title: 'Backups', icon: { ios: 'externaldrive', material: 'hard_drive' } },
  support: { title: 'Support & Diagnostics', icon: ICONS.help },
} satisfies Record<string, { title: string; icon: IconSource }>;

export type MorePage = keyof typeof MORE_PAGES;
