import type { Payee } from '../../core/domain/payees/payee-queries';

/** The name of a single payee, or else the count. */
export function describePayees(payees: readonly Payee[]): string {
  const [firstPayee] = payees;
  return firstPayee !== undefined && payees.length === 1 ? firstPayee.name : `${payees.length} payees`;
}
