import type { IconSource } from '../../ui/icon';

export const IMPORT_ICONS = {
  bank: { ios: 'building.columns', material: 'account_balance' },
  wallet: { ios: 'wallet.bifold', material: 'account_balance_wallet' },
  tap: { ios: 'wave.3.right', material: 'contactless' },
  message: { ios: 'message', material: 'sms' },
  card: { ios: 'creditcard', material: 'credit_card' },
  paste: { ios: 'doc.on.clipboard', material: 'content_paste' },
  sync: { ios: 'arrow.triangle.2.circlepath', material: 'sync' },
} satisfies Record<string, IconSource>;
