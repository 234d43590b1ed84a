import { AMOUNT_SCALE, type Amount } from './amount';
import { evaluateAmountExpression, MAX_EXPRESSION_LENGTH, type AmountEvaluation } from './evaluate-amount-expression';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | '00' | '000' | '.' | '+' | '−' | '×' | '÷' | 'backspace' | 'sign';

/** The state of a field that is edited with the amount keypad. */
export interface AmountInput {
  expression: string;
  /** True while the field holds a prefilled amount: a digit replaces it and an operator continues from it. */
  isPrefilled: boolean;
}

export function createAmountInput(amount: Amount = 0): AmountInput {
  const expression = (amount / AMOUNT_SCALE).toFixed(2).replace('.00', '').replace('-', '−');
  return amount === 0 ? { expression: '', isPrefilled: false } : { expression, isPrefilled: true };
}

/** An empty field is zero. */
export function evaluateAmountInput({ expression }: AmountInput): AmountEvaluation {
  return evaluateAmountExpression(expression === '' ? '0' : expression);
}

export function hasOperator({ expression }: AmountInput): boolean {
  return /.[+−×÷]/.test(expression);
}

/** The number after × or ÷ is a quantity, not an amount. */
export function isEnteringQuantity({ expression }: AmountInput): boolean {
  return /[×÷][\d.]*$/.test(expression);
}

export function applyAmountKey(input: AmountInput, key: AmountKey): AmountInput {
  return replaceExpression(input, editExpression(input, key));
}

/** Like `applyAmountKey`, but the digits of an amount shift in from the right: 1, 2, 5 gives 1.25. */
export function applyCentsFirstKey(input: AmountInput, key: AmountKey): AmountInput {
  const isDigitKey = /^\d/.test(key);
  const expression = isDigitKey && input.isPrefilled ? '' : input.expression;
  const operandIndex = expression.search(/[\d.]*$/);
  const operand = expression.slice(operandIndex);
  if (isEnteringQuantity(input) || !(isDigitKey || (key === 'backspace' && operand !== ''))) {
    return applyAmountKey(input, key);
  }
  const [wholeDigits, fractionDigits = ''] = operand.split('.');
  const digits = wholeDigits + fractionDigits.padEnd(2, '0');
  const centsDigits = (isDigitKey ? digits + key : digits.slice(0, -1)).replace(/^0+/, '');
  const newOperand = centsDigits === '' && !isDigitKey ? '' : centsDigits.padStart(3, '0').replace(/\d\d$/, '.$&');
  return replaceExpression(input, expression.slice(0, operandIndex) + newOperand);
}

function replaceExpression(input: AmountInput, expression: string): AmountInput {
  return expression.length > MAX_EXPRESSION_LENGTH ? input : { expression, isPrefilled: false };
}

function editExpression({ expression, isPrefilled }: AmountInput, key: AmountKey): string {
  const typedExpression = isPrefilled ? '' : expression;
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
      return /\.\d*$/.test(typedExpression)
        ? typedExpression
        : typedExpression.replace(/\d*$/, (digits) => `${digits || '0'}.`);
    default:
      return typedExpression + key;
  }
}
