import type { RuleResult } from '../../core/transactions/rule-result';
import type { RunRules } from '../../core/transactions/run-rules-on-draft';
import { createAmountField } from './amount-field';
import { toTransactionDraft, type FormEntries, type SplitLineForm, type TransactionForm } from './transaction-form';

/** The form of a new transaction: the user's `entries`, and in every other field the rules' result or the default. */
export function applyRulesToForm(defaults: TransactionForm, entries: FormEntries, runRules: RunRules): TransactionForm {
  const enteredForm = { ...defaults, ...entries };
  const draft = toTransactionDraft(enteredForm);
  const result = runRules(draft);
  const { accountId, date, payeeId, newPayeeName, categoryId, isCleared, scheduleId } = result;
  const hasRuleAmount = entries.amount === undefined || result.amount === draft.amount;
  const canSplit = entries.categoryId === undefined && hasRuleAmount && result.amount !== 0;
  return {
    ...defaults,
    amount: createAmountField(result.amount),
    accountId,
    date,
    payee: { payeeId, newPayeeName },
    categoryId,
    isCleared,
    scheduleId,
    lines: canSplit ? toSplitLines(result) : [],
    ...entries,
    notes: entries.notes === undefined ? (result.notes ?? '') : extendNotes(enteredForm, result.notes ?? ''),
  };
}

function toSplitLines(result: RuleResult): SplitLineForm[] {
  return (result.children ?? []).map(
    ({ amount, categoryId = null, payeeId = null, newPayeeName = null, notes = null }, index) => ({
      id: `rule-${index}`,
      amount: createAmountField(amount),
      categoryId,
      payee: payeeId === result.payeeId && newPayeeName === result.newPayeeName ? undefined : { payeeId, newPayeeName },
      notes,
    }),
  );
}

/** A rule may put text before or after the user's notes, once. It may not replace them or fill cleared notes. */
function extendNotes({ notes, areNotesFinal }: TransactionForm, ruleNotes: string): string {
  const typedNotes = notes.trim();
  if (areNotesFinal || typedNotes === '' || !ruleNotes.includes(typedNotes)) {
    return notes;
  }
  const hasNewAddition = ruleNotes.split(typedNotes).some((addition) => !notes.includes(addition.trim()));
  return hasNewAddition ? ruleNotes : notes;
}
