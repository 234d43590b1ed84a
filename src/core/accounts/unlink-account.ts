import type { Change } from '../changes/change';

const BANK_LINK_COLUMNS = [
  'account_id',
  'account_sync_source',
  'bank',
  'bank_sync_status',
  'balance_current',
  'balance_available',
  'balance_limit',
];

/** Ends bank sync for the account. Its transactions stay. */
export function unlinkAccount(change: Change, accountId: string): void {
  change.updateRow('accounts', accountId, Object.fromEntries(BANK_LINK_COLUMNS.map((column) => [column, null])));
}
