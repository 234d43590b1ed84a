import { type } from 'arktype';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { listSharedEntities, setSharedEntity, type SharedEntityType } from '../preferences/shared-entities';

const BANK_LINK_COLUMNS = [
  'account_id',
  'account_sync_source',
  'bank',
  'bank_sync_status',
  'balance_current',
  'balance_available',
  'balance_limit',
];

/**
 * Marks a GoCardless requisition, which is the consent for one or more accounts, after one of them was unlinked. It is
 * removed from GoCardless later, so that unlinking works offline and can be undone until then.
 */
const UNLINKED_REQUISITION: SharedEntityType<{ isRemoved: boolean }> = {
  name: 'unlinked_requisition',
  schema: type({ isRemoved: 'boolean' }),
};

const LINKED_REQUISITIONS_SQL = `SELECT banks.bank_id AS requisitionId
  FROM accounts JOIN banks ON banks.id = accounts.bank
  WHERE account_sync_source = 'goCardless' AND accounts.tombstone = 0`;

/** Ends bank sync for the account. Its transactions stay. */
export function unlinkAccount(change: Change, accountId: string): void {
  const link = change.database.selectRow<{ requisitionId: string | null }>(
    `${LINKED_REQUISITIONS_SQL} AND accounts.id = ?`,
    [accountId],
  );
  change.updateRow('accounts', accountId, Object.fromEntries(BANK_LINK_COLUMNS.map((column) => [column, null])));
  if (link?.requisitionId) {
    setSharedEntity(change, UNLINKED_REQUISITION, link.requisitionId, { isRemoved: false });
  }
}

/** Lists the requisitions that still exist at GoCardless although their last account was unlinked. */
export function listUnusedRequisitionIds(database: Database): string[] {
  return listSharedEntities(database, UNLINKED_REQUISITION)
    .flatMap(({ id, value }) => (value.isRemoved ? [] : id))
    .filter((id) => database.selectRow(`${LINKED_REQUISITIONS_SQL} AND banks.bank_id = ?`, [id]) === null);
}

/** Marks `requisitionId` as removed from GoCardless. The changed cell also makes Undo reject restoring the link. */
export function finishRequisitionRemoval(change: Change, requisitionId: string): void {
  setSharedEntity(change, UNLINKED_REQUISITION, requisitionId, { isRemoved: true });
}
