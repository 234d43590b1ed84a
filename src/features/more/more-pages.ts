import { Platform } from 'react-native';
import type { IconSource } from '../../ui/icon';

/** The screens that the More tab opens, by route name. */
export const MORE_PAGES = {
  'server-and-sync': { title: 'Server & Sync', icon: { ios: 'arrow.triangle.2.circlepath', material: 'sync' } },
  history: { title: 'History', icon: { ios: 'clock.arrow.circlepath', material: 'history' } },
  'pending-imports': { title: 'Pending Imports', icon: { ios: 'tray.and.arrow.down', material: 'move_to_inbox' } },
  'bank-sync': { title: 'Bank Sync', icon: { ios: 'building.columns', material: 'account_balance' } },
  payees: { title: 'Payees', icon: { ios: 'storefront', material: 'storefront' } },
  tags: { title: 'Tags', icon: { ios: 'number', material: 'tag' } },
  schedules: { title: 'Schedules', icon: { ios: 'calendar.badge.clock', material: 'event_repeat' } },
  rules: { title: 'Rules', icon: { ios: 'arrow.triangle.branch', material: 'alt_route' } },
  funding: { title: 'Funding', icon: { ios: 'arrow.down.to.line', material: 'savings' } },
  'card-mapping': { title: 'Card & Account Mapping', icon: { ios: 'creditcard', material: 'credit_card' } },
  shortcuts: { title: Platform.OS === 'ios' ? 'Shortcuts' : 'Capture', icon: { ios: 'bolt', material: 'bolt' } },
  'transaction-settings': {
    title: 'Transactions & Automation',
    icon: { ios: 'slider.horizontal.3', material: 'tune' },
  },
  currency: { title: 'Currency', icon: { ios: 'banknote', material: 'payments' } },
  appearance: { title: 'Appearance', icon: { ios: 'circle.lefthalf.filled', material: 'contrast' } },
  widgets: { title: 'Widgets', icon: { ios: 'square.grid.2x2', material: 'widgets' } },
  'notification-settings': { title: 'Notifications', icon: { ios: 'bell', material: 'notifications' } },
  privacy: { title: 'App Lock', icon: { ios: 'lock', material: 'lock' } },
  backups: { title: 'Backups', icon: { ios: 'externaldrive', material: 'hard_drive' } },
  support: { title: 'Support & Diagnostics', icon: { ios: 'questionmark.circle', material: 'help' } },
} satisfies Record<string, { title: string; icon: IconSource }>;

export type MorePage = keyof typeof MORE_PAGES;
