import type { AccountKind } from '../../core/domain/accounts/account-kind';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';

export const ACCOUNT_KIND_ICONS: Record<AccountKind, IconSource> = {
  checking: ICONS.bank,
  savings: { ios: 'chart.line.uptrend.xyaxis', material: 'savings' },
  credit: ICONS.creditCard,
  cash: ICONS.cash,
  loan: { ios: 'percent', material: 'percent' },
};
