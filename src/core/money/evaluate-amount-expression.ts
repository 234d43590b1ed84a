import Fraction from 'fraction.js';
import { AMOUNT_SCALE, isValidAmount, negateAmount, type Amount } from './amount';
import { normalizeDigits } from './normalize-digits';

export type AmountEvaluation = { status: 'valid'; amount: Amount } | { status: 'invalid' };

export const MAX_EXPRESSION_LENGTH = 200;

const INVALID: AmountEvaluation = { status: 'invalid' };

/** An operator, an optional minus sign, and a decimal number. */
const OPERATION_PATTERN = /([-+*/])\s*(-?)\s*(\d+\.?\d*|\.\d+)\s*/g;

/** Evaluates keypad text with exact arithmetic. × and ÷ bind tighter than + and −; a half rounds away from zero. */
export function evaluateAmountExpression(text: string): AmountEvaluation {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    return INVALID;
  }
  const expression = normalizeExpression(text);
  if (expression.replace(OPERATION_PATTERN, '') !== '') {
    return INVALID;
  }

  let total = new Fraction(0);
  let term = new Fraction(0);
  for (const [, operator, sign, digits] of expression.matchAll(OPERATION_PATTERN)) {
    const operand = new Fraction(`${sign}0${digits}`.replace(/\.$/, ''));
    if (operator === '*') {
      term = term.mul(operand);
    } else if (operator === '/') {
      if (operand.equals(0)) {
        return INVALID;
      }
      term = term.div(operand);
    } else {
      total = total.add(term);
      term = operator === '-' ? operand.neg() : operand;
    }
  }
  return roundToAmount(total.add(term));
}

/** Returns ASCII text that starts with "+", so that every number follows an operator. */
function normalizeExpression(text: string): string {
  const expression = normalizeDigits(text.trim())
    .replaceAll(',', '.')
    .replaceAll('−', '-')
    .replaceAll('×', '*')
    .replaceAll('÷', '/');
  return expression.startsWith('+') ? expression : `+${expression}`;
}

function roundToAmount(majorUnits: Fraction): AmountEvaluation {
  const magnitude = majorUnits.abs().mul(AMOUNT_SCALE).round().valueOf();
  if (!isValidAmount(magnitude)) {
    return INVALID;
  }
  return { status: 'valid', amount: majorUnits.lt(0) ? negateAmount(magnitude) : magnitude };
}
