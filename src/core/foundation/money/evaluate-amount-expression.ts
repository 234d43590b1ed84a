import Fraction from 'fraction.js';
import { createRejection, createSuccess, type Result } from '../errors/result';
import { AMOUNT_SCALE, isValidAmount, negateAmount, type Amount } from './amount';
import { normalizeDigits } from './normalize-digits';

export type ExpressionError = 'malformed' | 'divisionByZero' | 'tooLarge';

export type AmountEvaluation = Result<Amount, ExpressionError>;

export const MAX_EXPRESSION_LENGTH = 200;

/** An operator, an optional minus sign, and a decimal number. */
const OPERATION_PATTERN = /([-+*/])\s*(-?)\s*(\d+\.?\d*|\.\d+)\s*/g;

/**
 * Evaluates the keypad's `text` with exact arithmetic, in which × and ÷ bind tighter than + and −. The result is rounded
 * to a multiple of `minorUnit`, a half away from zero.
 */
export function evaluateAmountExpression(text: string, minorUnit: Amount = 1): AmountEvaluation {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    return createRejection('malformed');
  }
  const expression = normalizeExpression(text);
  if (expression.replace(OPERATION_PATTERN, '') !== '') {
    return createRejection('malformed');
  }

  let total = new Fraction(0);
  let term = new Fraction(0);
  for (const [, operator, sign, digits] of expression.matchAll(OPERATION_PATTERN)) {
    const operand = new Fraction(`${sign}0${digits}`.replace(/\.$/, ''));
    if (operator === '*') {
      term = term.mul(operand);
    } else if (operator === '/') {
      if (operand.equals(0)) {
        return createRejection('divisionByZero');
      }
      term = term.div(operand);
    } else {
      total = total.add(term);
      term = operator === '-' ? operand.neg() : operand;
    }
  }
  return roundToAmount(total.add(term), minorUnit);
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

function roundToAmount(majorUnits: Fraction, minorUnit: Amount): AmountEvaluation {
  const magnitude = majorUnits.abs().mul(AMOUNT_SCALE).div(minorUnit).round().valueOf() * minorUnit;
  if (!isValidAmount(magnitude)) {
    return createRejection('tooLarge');
  }
  return createSuccess(majorUnits.lt(0) ? negateAmount(magnitude) : magnitude);
}
