import type { TransactionStatus } from '../../core/domain/transactions/transaction-status';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import type { ColorRole } from '../../ui/theme/theme';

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
