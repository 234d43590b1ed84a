import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';

/** By the source of an import. */
export const IMPORT_ICONS = {
  bank: ICONS.bank,
  wallet: { ios: 'wallet.bifold', material: 'account_balance_wallet' },
  tap: { ios: 'wave.3.right', material: 'contactless' },
  message: ICONS.message,
} satisfies Record<string, IconSource>;
