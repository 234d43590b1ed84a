import { AppError } from '../../foundation/errors/app-error';
import { throwIfRejected } from '../../foundation/errors/result';
import { validateName, type NameValidation } from '../../foundation/errors/validate-name';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { findPayee, listOrdinaryPayees } from './payee-queries';

export function validatePayeeName(database: Database, name: string, payeeId: string): NameValidation {
  const otherPayees = listOrdinaryPayees(database).filter((payee) => payee.id !== payeeId);
  return validateName(name, otherPayees);
}

export function renamePayee(change: Change, payeeId: string, name: string): void {
  assertOrdinaryPayee(change.database, payeeId);
  throwIfRejected(validatePayeeName(change.database, name, payeeId));
  change.updateRow('payees', payeeId, { name: name.trim() });
}

/** Merges `payeeIds` into `targetId`. Transactions and rules keep their payee ids, which `payee_mapping` resolves. */
export function mergePayees(change: Change, targetId: string, payeeIds: readonly string[]): void {
  assertOrdinaryPayee(change.database, targetId);
  const sourceIds = payeeIds.filter((id) => id !== targetId);
  deletePayees(change, sourceIds);
  // Readers follow one mapping only, so a payee that was merged into a source must point at the target too.
  const mappings = change.database.selectRows<{ id: string }>(
    `SELECT id FROM payee_mapping WHERE targetId IN (${VALUE_LIST_SQL})`,
    [JSON.stringify(sourceIds)],
  );
  const mappedIds = new Set([...sourceIds, ...mappings.map((mapping) => mapping.id)]);
  change.writeRows(
    'payee_mapping',
    [...mappedIds].map((id) => ({ id, targetId })),
  );
}

/** Deletes `payeeIds`. Their transactions remain, and are displayed without a payee. */
export function deletePayees(change: Change, payeeIds: readonly string[]): void {
  payeeIds.forEach((id) => assertOrdinaryPayee(change.database, id));
  change.writeRows(
    'payees',
    payeeIds.map((id) => ({ id, tombstone: 1 })),
  );
}

/** Throws if `payeeId` is deleted or is a transfer payee, which belongs to its account. */
function assertOrdinaryPayee(database: Database, payeeId: string): void {
  if (findPayee(database, payeeId)?.transferAccountId !== null) {
    throw new AppError('payeeDeleted', `payeeId ${payeeId} is deleted or is a transfer payee`);
  }
}
