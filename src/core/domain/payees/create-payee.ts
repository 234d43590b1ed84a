import type { Change } from '../../storage/changes/change';
import { deriveId } from '../../storage/changes/row-id';
import { Database } from '../../storage/database/database';
import { createPayeeFinder } from './payee-queries';

export function createPayee(change: Change, payee: { id?: string; name: string; transferAccountId?: string }): string {
  const id = change.insertRow('payees', {
    id: payee.id,
    name: payee.name.trim(),
    transfer_acct: payee.transferAccountId,
  });
  change.insertRow('payee_mapping', { id, targetId: id });
  return id;
}

/** Returns the id of the payee named `name`, ignoring letter case. Creates the payee if there is none. */
export function findOrCreatePayee(change: Change, name: string): string {
  return createPayeeResolver(change)(name);
}

/**
 * Returns `findOrCreatePayee` for a batch of names, which reads the payees once. With `shouldDeriveIds`, a new payee's id
 * derives from its name, so that two devices that import the same record create one payee.
 */
export function createPayeeResolver(
  change: Change,
  { shouldDeriveIds = false, findPayeeByName = createPayeeFinder(change.database) } = {},
): (name: string) => string {
  return (name) =>
    findPayeeByName(name)?.id ??
    createPayee(change, {
      id: shouldDeriveIds ? deriveUnusedPayeeId(change.database, name.trim().toLowerCase()) : undefined,
      name,
    });
}

/** Returns the id that derives from `lowerCaseName`, or undefined when a renamed or deleted payee has it. */
function deriveUnusedPayeeId(database: Database, lowerCaseName: string): string | undefined {
  const id = deriveId('payee', lowerCaseName);
  return database.selectRow('SELECT 1 FROM payees WHERE id = ?', [id]) === null ? id : undefined;
}
