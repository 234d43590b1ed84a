import type { TransactionStatus } from '../../core/transactions/transaction-status';
import type { IconSource } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import type { ColorRole } from '../../ui/theme';

interface StatusDisplay {
  icon: IconSource;
  color: ColorRole;
  /** Names what a tap on the mark, or a swipe, does to a transaction with this status. */
  actionLabel: string;
}

export const STATUS_DISPLAYS: Record<TransactionStatus, StatusDisplay> = {
  uncleared: {
    icon: { ios: 'circle', material: 'radio_button_unchecked' },
    color: 'textSecondary',
    actionLabel: 'Clear',
  },
  cleared: {
    icon: { ios: 'checkmark.circle.fill', material: 'check_circle' },
    color: 'positive',
    actionLabel: 'Unclear',
  },
  reconciled: { icon: ICONS.lock, color: 'textSecondary', actionLabel: 'Unlock' },
};
