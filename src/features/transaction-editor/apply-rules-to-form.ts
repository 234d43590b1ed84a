import type { RuleResult } from '../../core/domain/transactions/rule-result';
import type { RunRules } from '../../core/domain/transactions/run-rules-on-draft';
import { createAmountField } from './amount-field';
import {
  hasPayee,
  toTransactionDraft,
  type FormEdits,
  type PayeeChoice,
  type SplitLineForm,
  type TransactionForm,
} from './transaction-form';

/**
 * Returns the form of a new transaction: the user's `edits`, and in every other field the rules' result or the default.
 */
export function applyRulesToForm(defaults: TransactionForm, edits: FormEdits, runRules: RunRules): TransactionForm {
  const draft = toTransactionDraft({ ...defaults, ...edits });
  const result = runRules(draft);
  const { accountId, date, categoryId, isCleared, scheduleId } = result;
  const hasRuleAmount = edits.amount === undefined || result.amount === draft.amount;
  const canSplit = edits.categoryId === undefined && hasRuleAmount && result.amount !== 0;
  const payee = edits.payee ?? getRulePayee(result);
  return {
    ...defaults,
    amount: createAmountField(result.amount),
    accountId,
    date,
    payee,
    categoryId,
    isCleared,
    scheduleId,
    lines: canSplit ? toSplitLines(result, payee) : [],
    ...edits,
    notes: edits.notes ?? result.notes ?? '',
    ruleNotes: findExtendedNotes(edits.notes ?? '', result.notes ?? ''),
  };
}

/** Returns the payee of `result`. A split rule moves the payee to the lines, so one that they all share counts too. */
function getRulePayee({ payeeId, newPayeeName, children = [] }: RuleResult): PayeeChoice {
  const payee = { payeeId, newPayeeName };
  const linePayee = { payeeId: children[0]?.payeeId ?? null, newPayeeName: children[0]?.newPayeeName ?? null };
  return !hasPayee(payee) && children.every((line) => isSamePayee(line, linePayee)) ? linePayee : payee;
}

function isSamePayee(first: Partial<PayeeChoice>, second: PayeeChoice): boolean {
  return first.payeeId === second.payeeId && first.newPayeeName === second.newPayeeName;
}

/** Converts the lines of `result`. A line that has the form's `payee` gets none of its own, so it follows a change. */
function toSplitLines(result: RuleResult, payee: PayeeChoice): SplitLineForm[] {
  return (result.children ?? []).map(
    ({ amount, categoryId = null, payeeId = null, newPayeeName = null, notes = null }, index) => ({
      id: `rule-${index}`,
      amount: createAmountField(amount),
      categoryId,
      payee: isSamePayee({ payeeId, newPayeeName }, payee) ? undefined : { payeeId, newPayeeName },
      notes,
    }),
  );
}

/** Returns `ruleNotes` if it puts new text around the typed `notes`. A rule may not replace them or fill cleared ones. */
function findExtendedNotes(notes: string, ruleNotes: string): string | null {
  const typedNotes = notes.trim();
  if (typedNotes === '' || !ruleNotes.includes(typedNotes)) {
    return null;
  }
  const hasNewAddition = ruleNotes.split(typedNotes).some((addition) => !notes.includes(addition.trim()));
  return hasNewAddition ? ruleNotes : null;
}
