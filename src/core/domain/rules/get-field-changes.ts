import { isValidAmount, roundAmount } from '../../foundation/money/amount';
import { isDateValue } from './compile-condition';
import { isFiniteNumber } from './rule';
import type { RuleField } from './rule-fields';
import type { RuleLookups } from './rule-lookups';
import type { RuleTransaction } from './rule-transaction';

/** Returns the changes that set `field` to `value`. An invalid value changes nothing. */
export function getFieldChanges(field: RuleField, value: unknown, lookups: RuleLookups): Partial<RuleTransaction> {
  const text = typeof value === 'string' ? value : null;
  switch (field) {
    case 'payee':
      return { payeeId: text || null, newPayeeName: null };
    case 'payee_name':
      return { ...resolvePayeeName(text, lookups), payeeName: text };
    case 'imported_payee':
      return { importedPayee: text };
    case 'notes':
      return { notes: text };
    case 'category':
      return { categoryId: text || null };
    case 'account':
      return text ? { accountId: text } : {};
    case 'amount':
      return isFiniteNumber(value) && isValidAmount(roundAmount(value, 1)) ? { amount: roundAmount(value, 1) } : {};
    case 'date':
      return isDateValue(value) ? { date: value } : {};
    case 'cleared':
      return { isCleared: Boolean(value) };
    case 'reconciled':
      return { isReconciled: Boolean(value) };
    default:
      // The remaining fields are derived from other rows.
      return {};
  }
}

export function resolvePayeeName(
  name: string | null,
  lookups: RuleLookups,
): Pick<RuleTransaction, 'payeeId' | 'newPayeeName'> {
  const trimmedName = name?.trim() || null;
  const payee = lookups.findPayeeByName(trimmedName);
  return payee === null ? { payeeId: null, newPayeeName: trimmedName } : { payeeId: payee.id, newPayeeName: null };
}
