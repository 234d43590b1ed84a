import type { Amount } from '../../core/foundation/money/amount';
import {
  createAmountInput,
  getTypedText,
  setPrefilledAmount,
  type AmountInput,
} from '../../core/foundation/money/amount-input';

/** What the user has entered on the budget keypad and not saved yet. */
export interface AssignmentDraft {
  input: AmountInput;
  /** The budgeted amount that `input` was entered against. A cover or a sync can change it while the keypad is open. */
  initialAmount: Amount;
}

/**
 * Returns `draft` for a category whose budgeted amount is now `budgeted`. An expression that continues from the old
 * amount continues from the new one. A null `draft` gives one that is prefilled with `budgeted`.
 */
export function rebaseDraft(draft: AssignmentDraft | null, budgeted: Amount): AssignmentDraft {
  return draft === null || isRelative(draft)
    ? { input: setPrefilledAmount(draft?.input ?? createAmountInput(), budgeted), initialAmount: budgeted }
    : draft;
}

/** Returns whether `draft` adds to the budgeted amount or subtracts from it. */
export function isAdjustment(draft: AssignmentDraft): boolean {
  return isRelative(draft) && /^[+−]/.test(getTypedText(draft.input));
}

function isRelative({ input, initialAmount }: AssignmentDraft): boolean {
  return input.prefilledAmount === initialAmount;
}
