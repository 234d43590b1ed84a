import type { Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import {
  createAmountInput,
  getTypedText,
  setPrefilledAmount,
  type AmountInput,
} from '../../foundation/money/amount-input';
import { Change } from '../../storage/changes/change';
import type { Assignment } from './unassigned-amount';
import { adjustAmount, assignAmount } from './write-budget-rows';

/** The unsaved keypad input for the budgeted amount of one category. */
export interface AssignmentInput {
  amountInput: AmountInput;
  /** The budgeted amount that `amountInput` was entered against. A cover or a sync can change it in the meantime. */
  initialAmount: Amount;
}

/**
 * Returns `input` for a category whose budgeted amount is now `budgeted`. An expression that continues from the old
 * amount continues from the new one. A null `input` gives one that is prefilled with `budgeted`.
 */
export function rebaseAssignmentInput(input: AssignmentInput | null, budgeted: Amount): AssignmentInput {
  return input === null || isRelative(input)
    ? { amountInput: setPrefilledAmount(input?.amountInput ?? createAmountInput(), budgeted), initialAmount: budgeted }
    : input;
}

/**
 * Budgets `amount`, the value of the rebased `input`. An input that adds to the budgeted amount or subtracts from it
 * is saved as an adjustment, so that it combines with another client's concurrent edit.
 */
export function saveAssignmentInput(
  change: Change,
  input: AssignmentInput,
  { month, categoryId, amount }: Assignment & { month: Month },
): void {
  if (isRelative(input) && /^[+−]/.test(getTypedText(input.amountInput))) {
    adjustAmount(change, { month, categoryId, difference: amount - input.initialAmount });
  } else {
    assignAmount(change, { month, categoryId, amount });
  }
}

function isRelative({ amountInput, initialAmount }: AssignmentInput): boolean {
  return amountInput.prefilledAmount === initialAmount;
}
