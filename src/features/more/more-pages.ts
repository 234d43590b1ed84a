import { Platform } from 'react-native';
import type { LazyText } from '../../core/foundation/i18n/translator';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';

/** The screens that the More tab opens, by route name. */
export const MORE_PAGES = {
  'server-and-sync': { getTitle: (t) => t('Server & Sync'), icon: ICONS.sync },
  history: { getTitle: (t) => t('History'), icon: { ios: 'clock.arrow.circlepath', material: 'history' } },
  'pending-imports': { getTitle: (t) => t('Pending Imports'), icon: ICONS.inbox },
  'bank-sync': { getTitle: (t) => t('Bank Sync'), icon: ICONS.bank },
  payees: { getTitle: (t) => t('Payees'), icon: { ios: 'storefront', material: 'storefront' } },
  tags: { getTitle: (t) => t('Tags'), icon: ICONS.tag },
  schedules: { getTitle: (t) => t('Schedules'), icon: ICONS.schedule },
  rules: { getTitle: (t) => t('Rules'), icon: { ios: 'arrow.triangle.branch', material: 'alt_route' } },
  funding: { getTitle: (t) => t('Funding'), icon: { ios: 'arrow.down.to.line', material: 'savings' } },
  'card-mapping': { getTitle: (t) => t('Card & Account Mapping'), icon: ICONS.creditCard },
  shortcuts: {
    getTitle: (t) => (Platform.OS === 'ios' ? t('Shortcuts') : t('Capture')),
    icon: { ios: 'bolt', material: 'bolt' },
  },
  'transaction-settings': {
    getTitle: (t) => t('Transactions & Automation'),
    icon: ICONS.options,
  },
  currency: { getTitle: (t) => t('Currency'), icon: ICONS.cash },
  appearance: { getTitle: (t) => t('Appearance'), icon: { ios: 'circle.lefthalf.filled', material: 'contrast' } },
  widgets: { getTitle: (t) => t('Widgets'), icon: { ios: 'square.grid.2x2', material: 'widgets' } },
  'notification-settings': { getTitle: (t) => t('Notifications'), icon: { ios: 'bell', material: 'notifications' } },
  privacy: { getTitle: (t) => t('Privacy & App Lock'), icon: { ios: 'lock', material: 'lock' } },
  backups: { getTitle: (t) => t('Backups'), icon: { ios: 'externaldrive', material: 'hard_drive' } },
  support: { getTitle: (t) => t('Support & Diagnostics'), icon: ICONS.help },
} satisfies Record<string, { getTitle: LazyText; icon: IconSource }>;

export type MorePage = keyof typeof MORE_PAGES;
