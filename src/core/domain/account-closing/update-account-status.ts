import type { Change } from '../../storage/changes/change';
import { skipMissedPostings } from '../schedules/missed-postings';
import { closeAccount, reopenAccount, type BalanceTransfer } from './close-account';
import { updateAccount, type AccountPatch } from '../accounts/update-account';

/** What automatic schedules do with the dates that they missed while the account was closed. */
export type MissedDateAction = 'skip' | 'post';

type AccountStatusUpdate =
  { status: 'closed'; transfer?: BalanceTransfer } | { status: 'open'; missedDateAction: MissedDateAction };

/** Applies `patch` to the account `accountId`, and then closes or reopens it. */
export function updateAccountStatus(
  change: Change,
  accountId: string,
  update: AccountStatusUpdate,
  patch: AccountPatch,
): void {
  updateAccount(change, accountId, patch);
  if (update.status === 'closed') {
    closeAccount(change, accountId, update.transfer);
    return;
  }
  if (update.missedDateAction === 'skip') {
    skipMissedPostings(change, accountId);
  }
  reopenAccount(change, accountId);
}
