import { isValidAmount, sumAmounts } from '../../foundation/money/amount';
import { resolvePayeeName } from '../rules/get-field-changes';
import type { RuleLookups } from '../rules/rule-lookups';
import type { RuleTransaction } from '../rules/rule-transaction';
import type { TransactionFields } from './transaction';
import type { SplitLineDraft, TransactionDraft } from './transaction-draft';
import { MIN_TRANSACTION_DATE } from './validate-transaction-patch';

interface NewPayee {
  /** A payee that may not exist yet. It is used when there is no `payeeId`, and created only if no rule replaces it. */
  newPayeeName?: string | null;
}

export type RuleSplitLine = SplitLineDraft & NewPayee;

export interface RuleInput extends TransactionDraft, NewPayee {
  children?: RuleSplitLine[];
}

/** The draft after the rules. `addTransaction` saves it. */
export type RuleResult = RuleInput &
  Omit<TransactionFields, 'isStartingBalance' | 'importedId'> & {
    /** Set only when no payee has this name. `payeeId` is then null. */
    newPayeeName: string | null;
    /** A rule deleted the transaction, so it is not to be saved. */
    isDeleted: boolean;
    /** See `RuleTransaction`. */
    hasSkippedAction: boolean;
  };

type PayeeFields = Pick<RuleTransaction, 'payeeId' | 'newPayeeName'>;

export function toRuleTransaction(draft: RuleInput, lookups: RuleLookups): RuleTransaction {
  const { payeeId, newPayeeName } = draft.payeeId
    ? { payeeId: draft.payeeId, newPayeeName: null }
    : resolvePayeeName(draft.newPayeeName ?? null, lookups);
  const payee = lookups.findPayee(payeeId);
  return {
    id: draft.id ?? null,
    accountId: draft.accountId,
    date: draft.date,
    amount: draft.amount,
    payeeId,
    newPayeeName,
    // Rules see a transfer payee's stored name, which is empty.
    payeeName: payee?.transferAccountId ? '' : (payee?.name ?? newPayeeName),
    categoryId: draft.categoryId ?? null,
    notes: draft.notes ?? null,
    isCleared: draft.isCleared ?? false,
    isReconciled: draft.isReconciled ?? false,
    importedId: draft.importedId ?? null,
    importedPayee: draft.importedPayee ?? null,
    scheduleId: draft.scheduleId ?? null,
    sortOrder: draft.sortOrder ?? null,
    canSplit: !draft.children?.length,
    lines: [],
    isDeleted: false,
    hasSkippedAction: false,
  };
}

/**
 * Converts `output` to a result. A field keeps its `input` value when `createTransaction` would reject the new one,
 * because a rule must never prevent a save.
 */
export function toRuleResult(input: RuleTransaction, output: RuleTransaction, lookups: RuleLookups): RuleResult {
  const accountId = canUseAccount(output, lookups) ? output.accountId : input.accountId;
  const { payeeId, newPayeeName } = choosePayee(input, output, accountId, lookups);
  const result: RuleResult = {
    accountId,
    date: output.date >= MIN_TRANSACTION_DATE ? output.date : input.date,
    amount: output.amount,
    payeeId,
    newPayeeName,
    categoryId: chooseCategoryId(input, output, lookups),
    notes: output.notes,
    isCleared: output.isCleared,
    isReconciled: output.isReconciled,
    importedPayee: output.importedPayee,
    scheduleId: output.scheduleId,
    isDeleted: output.isDeleted,
    hasSkippedAction: output.hasSkippedAction,
  };
  if (output.lines.length === 0) {
    return result;
  }

  const children = output.lines.map((line) => ({
    ...choosePayee(input, line, accountId, lookups),
    amount: line.amount,
    categoryId: chooseCategoryId(input, line, lookups),
    notes: line.notes,
  }));
  // Actual saves such a split as unbalanced. Here the difference becomes an uncategorized line, which asks for review.
  const difference = output.amount - sumAmounts(children, (line) => line.amount);
  const inputPayee = choosePayee(input, input, accountId, lookups);
  if (difference !== 0) {
    children.push({ ...inputPayee, amount: difference, categoryId: null, notes: null });
  }
  const hasValidAmounts = children.every((line) => isValidAmount(line.amount));
  return hasValidAmounts ? { ...result, categoryId: null, children } : { ...result, ...inputPayee };
}

function canUseAccount(output: RuleTransaction, lookups: RuleLookups): boolean {
  const isTransferToSameAccount = (row: RuleTransaction): boolean =>
    lookups.findPayee(row.payeeId)?.transferAccountId === output.accountId;
  return lookups.findAccount(output.accountId) !== null && ![output, ...output.lines].some(isTransferToSameAccount);
}

function choosePayee(input: PayeeFields, output: PayeeFields, accountId: string, lookups: RuleLookups): PayeeFields {
  const payee = lookups.findPayee(output.payeeId);
  const isUsable = output.payeeId === null || (payee !== null && payee.transferAccountId !== accountId);
  const { payeeId, newPayeeName } = isUsable ? output : input;
  return { payeeId, newPayeeName };
}

function chooseCategoryId(
  input: RuleTransaction,
  { categoryId }: RuleTransaction,
  lookups: RuleLookups,
): string | null {
  return categoryId === null || lookups.findCategory(categoryId) !== null ? categoryId : input.categoryId;
}
