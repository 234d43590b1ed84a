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
    icon: ICONS.circle,
    color: 'textSecondary',
    actionLabel: 'Clear',
  },
  cleared: {
    icon: ICONS.checkCircleFilled,
    color: 'positive',
    actionLabel: 'Unclear',
  },
  reconciled: { icon: ICONS.lock, color: 'textSecondary', actionLabel: 'Unlock' },
};
