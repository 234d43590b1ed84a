import type { Amount } from '../../foundation/money/amount';
import { formatMoney, type MoneyFormat } from '../../foundation/money/format-money';
import { type } from 'arktype';
import type { Setting } from '../../storage/settings/settings-store';
import type { LocalNotification } from './notification-scheduler';

const activityKindSchema = type('"newTransactions" | "overspending" | "confirmations"');

export type ActivityKind = typeof activityKindSchema.infer;

export const MUTED_ACTIVITY_KINDS: Setting<ActivityKind[]> = {
  key: 'mutedActivityKinds',
  schema: activityKindSchema.array(),
  defaultValue: [],
};

/** The content of a notification about something that has just happened. */
export interface ActivityNotice extends Pick<LocalNotification, 'title' | 'body' | 'path'> {
  kind: ActivityKind;
}

/** Returns text such as "Corner Market −$6.40". */
export function formatPayment(payeeName: string, amount: Amount | null, moneyFormat: MoneyFormat): string {
  return amount === null
    ? payeeName
    : `${payeeName} ${formatMoney(amount, moneyFormat, { showSymbol: true, showPlusSign: true })}`;
}
