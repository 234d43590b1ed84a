import { AMOUNT_SCALE, negateAmount, type Amount } from './amount';
import { evaluateAmountExpression, MAX_EXPRESSION_LENGTH, type AmountEvaluation } from './evaluate-amount-expression';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | '00' | '000' | '.' | '+' | '−' | '×' | '÷' | 'backspace' | 'sign';

/** The state of a field that is edited with the amount keypad. */
export interface AmountInput {
  expression: string;
  /** The first operand of `expression` when the user did not type it. A digit replaces it; an operator continues it. */
  prefilledAmount: Amount | null;
  /** True after the sign key has reversed `prefilledAmount`. A number that replaces it then keeps that sign. */
  isSignChosen: boolean;
  /** The result is rounded to a multiple of this. It is 1 until the user types, so a prefilled amount stays exact. */
  minorUnit: Amount;
}

/** The settings that decide what a key does. */
export interface AmountInputMode {
  /** The digits of an amount shift in from the right: 1, 2, 5 gives 1.25. */
  isCentsFirst: boolean;
  minorUnit: Amount;
  /** Hide Balances. Backspace then clears a prefilled amount, because editing its digits would show them. */
  isHidden: boolean;
  /** The first number is negative unless the user has chosen its sign. */
  isNegativeByDefault?: boolean;
}

const NUMBER_KEY_PATTERN = /^[\d.]/;

/** Returns an input that is prefilled with `amount`, or an empty one for 0. */
export function createAmountInput(amount: Amount = 0): AmountInput {
  const emptyInput = createTypedInput('');
  return amount === 0 ? emptyInput : setPrefilledAmount(emptyInput, amount);
}

export function createTypedInput(expression: string): AmountInput {
  return { expression, prefilledAmount: null, isSignChosen: false, minorUnit: 1 };
}

/** Replaces the prefilled operand of `input` with `amount`, and keeps the text that was typed after it. */
export function setPrefilledAmount(input: AmountInput, amount: Amount): AmountInput {
  return { ...input, expression: formatOperand(amount) + getTypedText(input), prefilledAmount: amount };
}

/** Returns the part of the expression that follows the prefilled amount. */
export function getTypedText({ expression, prefilledAmount }: AmountInput): string {
  return prefilledAmount === null ? expression : expression.slice(formatOperand(prefilledAmount).length);
}

export function hasUserInput(input: AmountInput): boolean {
  return getTypedText(input) !== '' || input.isSignChosen;
}

/** Evaluates the expression of `input`. An empty expression is 0. */
export function evaluateAmountInput({ expression, minorUnit }: AmountInput): AmountEvaluation {
  return evaluateAmountExpression(expression === '' ? '0' : expression, minorUnit);
}

export function hasOperator({ expression }: AmountInput): boolean {
  return /.[+−×÷]/.test(expression);
}

/** Returns whether the last number follows × or ÷, which makes it a quantity and not an amount. */
export function isEnteringQuantity({ expression }: AmountInput): boolean {
  return /[×÷][\d.]*$/.test(expression);
}

export function applyAmountKey(input: AmountInput, key: AmountKey, mode: AmountInputMode): AmountInput {
  if (key === 'sign' && input.prefilledAmount) {
    return { ...setPrefilledAmount(input, negateAmount(input.prefilledAmount)), isSignChosen: true };
  }
  const editedInput = getInputToEdit(input, key, mode);
  const applyKey = mode.isCentsFirst && !isEnteringQuantity(input) ? applyCentsFirstKey : applyDecimalKey;
  const expression = applyKey(editedInput.expression, key);
  return expression.length > MAX_EXPRESSION_LENGTH ? input : { ...editedInput, expression, minorUnit: mode.minorUnit };
}

function formatOperand(amount: Amount): string {
  return (amount / AMOUNT_SCALE).toFixed(2).replace('.00', '').replace('-', '−');
}

/** Returns `input` without its prefilled amount when `key` replaces or edits that amount. */
function getInputToEdit(input: AmountInput, key: AmountKey, mode: AmountInputMode): AmountInput {
  const typedText = getTypedText(input);
  if (key === 'sign') {
    return createTypedInput(typedText === '' ? '' : input.expression);
  }
  if (typedText === '' && key === 'backspace') {
    return createTypedInput(mode.isHidden ? '' : input.expression);
  }
  if (typedText === '' && NUMBER_KEY_PATTERN.test(key)) {
    const isNegative = input.isSignChosen ? input.expression.startsWith('−') : mode.isNegativeByDefault;
    return createTypedInput(isNegative ? '−' : '');
  }
  return input;
}

function applyCentsFirstKey(expression: string, key: AmountKey): string {
  const isDigitKey = /^\d/.test(key);
  const operandIndex = expression.search(/[\d.]*$/);
  const operand = expression.slice(operandIndex);
  if (!(isDigitKey || (key === 'backspace' && operand !== ''))) {
    return applyDecimalKey(expression, key);
  }
  const [wholeDigits, fractionDigits = ''] = operand.split('.');
  const digits = wholeDigits + fractionDigits.padEnd(2, '0');
  const centsDigits = (isDigitKey ? digits + key : digits.slice(0, -1)).replace(/^0+/, '');
  const newOperand = centsDigits === '' && !isDigitKey ? '' : centsDigits.padStart(3, '0').replace(/\d\d$/, '.$&');
  return expression.slice(0, operandIndex) + newOperand;
}

function applyDecimalKey(expression: string, key: AmountKey): string {
  switch (key) {
    case 'backspace':
      return expression.slice(0, -1);
    case 'sign':
      return expression.startsWith('−') ? expression.slice(1) : `−${expression}`;
    case '+':
    case '−':
    case '×':
    case '÷': {
      const operands = expression.replace(/[+−×÷]$/, '');
      return operands === '' && key !== '−' ? '' : operands + key;
    }
    case '.':
      return /\.\d*$/.test(expression) ? expression : expression.replace(/\d*$/, (digits) => `${digits || '0'}.`);
    default:
      return expression + key;
  }
}
