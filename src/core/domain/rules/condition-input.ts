import type { RuleField } from './rule-fields';
import type { RuleLookups } from './rule-lookups';
import type { RuleTransaction } from './rule-transaction';

/** Stands for a payee that does not exist yet, which is neither "nothing" nor any payee that a rule names. */
const NEW_PAYEE_ID = 'new';

/** No condition matches an undefined value, not even a negative one. */
export type FieldValue = string | number | boolean | null | undefined;

/** The values that conditions test. Text and ids are in lower case. */
export type ConditionInput = Record<RuleField, FieldValue> & {
  imported_payee: string;
  isOffBudget: boolean | undefined;
};

/** Returns the values that conditions test. As in Actual, `isOffBudget` is that of `originalAccountId`. */
export function toConditionInput(
  transaction: RuleTransaction,
  lookups: RuleLookups,
  originalAccountId = transaction.accountId,
): ConditionInput {
  const { accountId, payeeId, categoryId } = transaction;
  const originalAccount = lookups.findAccount(originalAccountId);
  return {
    imported_payee: transaction.importedPayee?.toLowerCase() ?? '',
    payee_name: transaction.payeeName?.toLowerCase() ?? '',
    notes: transaction.notes?.toLowerCase() ?? '',
    payee: transaction.newPayeeName === null ? (payeeId?.toLowerCase() ?? null) : NEW_PAYEE_ID,
    account: accountId.toLowerCase(),
    account_group: lookups.findAccount(accountId)?.groupId?.toLowerCase() ?? null,
    category: categoryId?.toLowerCase() ?? null,
    category_group: lookups.findCategory(categoryId)?.groupId?.toLowerCase(),
    amount: transaction.amount,
    date: transaction.date,
    cleared: transaction.isCleared,
    reconciled: transaction.isReconciled,
    // Actual accepts these two fields in a rule, but evaluates them only in filters.
    transfer: undefined,
    parent: undefined,
    isOffBudget: originalAccount === null ? undefined : originalAccount.isOffBudget === 1,
  };
}
