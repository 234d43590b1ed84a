import { createSuccess } from '../../core/foundation/errors/result';
import { negateAmount, type Amount } from '../../core/foundation/money/amount';
import {
  applyAmountKey,
  createAmountInput,
  createTypedInput,
  evaluateAmountInput,
  type AmountInput,
  type AmountKey,
  type AmountInputMode,
} from '../../core/foundation/money/amount-input';
import type { AmountEvaluation } from '../../core/foundation/money/evaluate-amount-expression';

/** The direction applies to the whole expression, so "12.50+3" is an outflow of 15.50. */
export interface AmountField {
  input: AmountInput;
  isOutflow: boolean;
}

export function createAmountField(amount: Amount = 0): AmountField {
  return { input: createAmountInput(Math.abs(amount)), isOutflow: amount <= 0 };
}

/** Returns the field as if the user had typed `amount`, so Hide Balances does not mask it. */
export function createTypedAmountField(amount: Amount): AmountField {
  const { input, isOutflow } = createAmountField(amount);
  return { input: createTypedInput(input.expression || '0'), isOutflow };
}

/** Returns the field of a stored or calculated `amount`. A 0 is not an empty field, which could not be saved. */
export function createFilledAmountField(amount: Amount): AmountField {
  return amount === 0 ? createTypedAmountField(0) : createAmountField(amount);
}

export function isAmountFieldEmpty({ input }: AmountField): boolean {
  return input.expression === '';
}

export function evaluateAmountField({ input, isOutflow }: AmountField): AmountEvaluation {
  const evaluation = evaluateAmountInput(input);
  return evaluation.isOk && isOutflow ? createSuccess(negateAmount(evaluation.value)) : evaluation;
}

/** Returns the signed amount of `field`, or 0 while its expression is invalid. */
export function getFieldAmount(field: AmountField): Amount {
  const evaluation = evaluateAmountField(field);
  return evaluation.isOk ? evaluation.value : 0;
}

/**
 * Returns whether `field` evaluates to an outflow. A negative expression, such as "5−8", reverses `field.isOutflow`.
 */
export function isOutflowResult(field: AmountField): boolean {
  const amount = getFieldAmount(field);
  return amount === 0 ? field.isOutflow : amount < 0;
}

export function reverseAmountField(field: AmountField): AmountField {
  return { ...field, isOutflow: !field.isOutflow };
}

/** Applies `key` to `field`. A leading + or − sets the direction and does not become part of the expression. */
export function applyFieldKey(field: AmountField, key: AmountKey, mode: AmountInputMode): AmountField {
  if (key === 'sign') {
    return reverseAmountField(field);
  }
  if (isAmountFieldEmpty(field) && (key === '+' || key === '−')) {
    return { ...field, isOutflow: key === '−' };
  }
  return { ...field, input: applyAmountKey(field.input, key, mode) };
}
