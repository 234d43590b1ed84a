import { assertArgument } from './formula-error';
import { toNumber, toText, type Scalar } from './formula-value';
import type { BinaryOperator } from './parse-formula';

/** Numbers that differ by less than this share are equal, so that 0.1 + 0.2 = 0.3. */
const RELATIVE_TOLERANCE = 1e-13;

/** Values of different types sort in this order. */
const TYPE_ORDER = ['number', 'string', 'boolean'];

export function addNumbers(left: number, right: number): number {
  const sum = left + right;
  return Math.abs(sum) < RELATIVE_TOLERANCE * Math.abs(left) ? 0 : sum;
}

export function divideNumbers(dividend: number, divisor: number): number {
  assertArgument(divisor !== 0, 'DIV_BY_ZERO');
  return dividend / divisor;
}

/** Returns a negative number, 0 or a positive number. Text is compared without letter case and accents. */
export function compareScalars(left: Scalar, right: Scalar): number {
  if (typeof left === 'string' && typeof right === 'string') {
    return left.localeCompare(right, 'en', { sensitivity: 'base' });
  }
  const typeDifference = TYPE_ORDER.indexOf(typeof (left ?? 0)) - TYPE_ORDER.indexOf(typeof (right ?? 0));
  return typeDifference || addNumbers(Number(left), -Number(right));
}

export const OPERATORS: Record<BinaryOperator, (left: Scalar, right: Scalar) => Scalar> = {
  '=': (left, right) => compareScalars(left, right) === 0,
  '<>': (left, right) => compareScalars(left, right) !== 0,
  '<': (left, right) => compareScalars(left, right) < 0,
  '<=': (left, right) => compareScalars(left, right) <= 0,
  '>': (left, right) => compareScalars(left, right) > 0,
  '>=': (left, right) => compareScalars(left, right) >= 0,
  '&': (left, right) => toText(left) + toText(right),
  '+': (left, right) => addNumbers(toNumber(left), toNumber(right)),
  '-': (left, right) => addNumbers(toNumber(left), -toNumber(right)),
  '*': (left, right) => toNumber(left) * toNumber(right),
  '/': (left, right) => divideNumbers(toNumber(left), toNumber(right)),
  '^': (left, right) => toNumber(left) ** toNumber(right),
};
