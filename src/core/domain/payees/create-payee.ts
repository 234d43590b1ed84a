import type { Change } from '../../storage/changes/change';
import { deriveId } from '../../storage/changes/row-id';
import { Database } from '../../storage/database/database';
import { listOrdinaryPayees } from './payee-queries';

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
export function createPayeeResolver(change: Change, { shouldDeriveIds = false } = {}): (name: string) => string {
  const { database } = change;
  let idsByName: Map<string, string> | undefined;
  return (name) => {
    idsByName ??= getPayeeIdsByName(database);
    const lowerCaseName = name.trim().toLowerCase();
    let id = idsByName.get(lowerCaseName);
    if (id === undefined) {
      id = createPayee(change, {
        id: shouldDeriveIds ? deriveUnusedPayeeId(database, lowerCaseName) : undefined,
        name,
      });
      idsByName.set(lowerCaseName, id);
    }
    return id;
  };
}

/** Returns the payee ids by lowercase name. Of two payees with one name it keeps the first, as `findPayeeByName` does. */
function getPayeeIdsByName(database: Database): Map<string, string> {
  const payees = listOrdinaryPayees(database).reverse();
  return new Map(payees.map(({ id, name }) => [name.toLowerCase(), id]));
}

/** Returns the id that derives from `lowerCaseName`, or undefined when a renamed or deleted payee has it. */
function deriveUnusedPayeeId(database: Database, lowerCaseName: string): string | undefined {
  const id = deriveId('payee', lowerCaseName);
  return database.selectRow('SELECT 1 FROM payees WHERE id = ?', [id]) === null ? id : undefined;
}
