import type { Change } from '../../storage/changes/change';
import { findPayeeByName, listPayees } from './payee-queries';

export function createPayee(change: Change, payee: { id?: string; name: string; transferAccountId?: string }): string {
  const id = change.insertRow('payees', {
    id: payee.id,
    name: payee.name.trim(),
    transfer_acct: payee.transferAccountId,
  });
  change.insertRow('payee_mapping', { id, targetId: id });
  return id;
}

export function findOrCreatePayee(change: Change, name: string): string {
  return findPayeeByName(listPayees(change.database), name)?.id ?? createPayee(change, { name });
}
