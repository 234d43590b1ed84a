import { negateAmount, type Amount } from '../../core/money/amount';
import { createAmountInput, evaluateAmountInput, type AmountInput } from '../../core/money/amount-input';
import type { AmountEvaluation } from '../../core/money/evaluate-amount-expression';

/** The direction applies to the whole expression, so "12.50+3" is an outflow of 15.50. */
export interface AmountField {
  input: AmountInput;
  isOutflow: boolean;
}

export function createAmountField(amount: Amount = 0): AmountField {
  return { input: createAmountInput(Math.abs(amount)), isOutflow: amount <= 0 };
}

/** The field as if the user had typed `amount`, so Hide Balances does not mask it. */
export function createTypedAmountField(amount: Amount): AmountField {
  const { input, isOutflow } = createAmountField(amount);
  return { input: { expression: input.expression || '0', isPrefilled: false }, isOutflow };
}

export function isAmountFieldEmpty({ input }: AmountField): boolean {
  return input.expression === '';
}

export function evaluateAmountField({ input, isOutflow }: AmountField): AmountEvaluation {
  const evaluation = evaluateAmountInput(input);
  return evaluation.status === 'valid' && isOutflow
    ? { status: 'valid', amount: negateAmount(evaluation.amount) }
    : evaluation;
}

/** Zero while the expression is invalid. */
export function getFieldAmount(field: AmountField): Amount {
  const evaluation = evaluateAmountField(field);
  return evaluation.status === 'valid' ? evaluation.amount : 0;
}

export function reverseAmountField(field: AmountField): AmountField {
  return { ...field, isOutflow: !field.isOutflow };
}
