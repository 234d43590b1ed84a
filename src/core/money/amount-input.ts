import { AMOUNT_SCALE, type Amount } from './amount';
import { evaluateAmountExpression, MAX_EXPRESSION_LENGTH, type AmountEvaluation } from './evaluate-amount-expression';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | '.' | '+' | '−' | '×' | '÷' | 'backspace' | 'sign';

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

export function applyAmountKey(input: AmountInput, key: AmountKey): AmountInput {
  const expression = editExpression(input, key);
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
