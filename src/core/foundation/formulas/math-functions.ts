import { AVERAGE, MAX, MEDIAN, MIN, PRODUCT } from '@formulajs/formulajs';
import {
  defineAggregate,
  defineFunction,
  fromLibraryResult,
  type FormulaFunction,
  type FunctionTable,
} from './define-function';
import { assertArgument } from './formula-error';
import { toNumber } from './formula-value';
import { addNumbers, divideNumbers } from './operators';

type NumberFunction = (value: number) => number;

function defineUnary(calculate: NumberFunction): FormulaFunction {
  return defineFunction([toNumber], ([value]) => calculate(value));
}

/** Rounds the magnitude in binary floating point, as Actual does: `ROUND(1.005, 2)` is 1, where Formula.js gives 1.01. */
function defineRounding(round: NumberFunction): FormulaFunction {
  return defineFunction([toNumber, [toNumber, 0]], ([value, decimalCount]) => {
    const scale = 10 ** decimalCount;
    return (Math.sign(value) * round(Math.abs(value) * scale)) / scale;
  });
}

function defineRoundingToMultiple(round: NumberFunction): FormulaFunction {
  return defineFunction([toNumber, toNumber], ([value, multiple]) => {
    assertArgument(value <= 0 || multiple >= 0, 'NUM');
    return value === 0 ? 0 : round(divideNumbers(value, multiple)) * multiple;
  });
}

export const MATH_FUNCTIONS: FunctionTable = {
  SUM: defineAggregate((numbers) => numbers.reduce(addNumbers, 0)),
  AVERAGE: defineAggregate((numbers) => fromLibraryResult(AVERAGE(numbers))),
  MAX: defineAggregate((numbers) => fromLibraryResult(MAX(numbers))),
  MEDIAN: defineAggregate((numbers) => fromLibraryResult(MEDIAN(numbers))),
  MIN: defineAggregate((numbers) => fromLibraryResult(MIN(numbers))),
  PRODUCT: defineAggregate((numbers) => fromLibraryResult(PRODUCT(numbers))),

  ROUND: defineRounding(Math.round),
  ROUNDDOWN: defineRounding(Math.floor),
  ROUNDUP: defineRounding(Math.ceil),
  TRUNC: defineRounding(Math.floor),
  CEILING: defineRoundingToMultiple(Math.ceil),
  FLOOR: defineRoundingToMultiple(Math.floor),
  // Actual rounds towards zero here, unlike other spreadsheets.
  INT: defineUnary(Math.trunc),

  ABS: defineUnary(Math.abs),
  COS: defineUnary(Math.cos),
  EXP: defineUnary(Math.exp),
  LN: defineUnary(Math.log),
  LOG10: defineUnary(Math.log10),
  SIGN: defineUnary(Math.sign),
  SIN: defineUnary(Math.sin),
  SQRT: defineUnary(Math.sqrt),
  TAN: defineUnary(Math.tan),
  LOG: defineFunction([toNumber, [toNumber, 10]], ([value, base]) => {
    assertArgument(base > 0, 'NUM');
    return Math.log(value) / Math.log(base);
  }),
  MOD: defineFunction([toNumber, toNumber], ([dividend, divisor]) => {
    assertArgument(divisor !== 0, 'DIV_BY_ZERO');
    const remainder = dividend % divisor;
    return remainder * divisor < 0 ? remainder + divisor : remainder;
  }),
  PI: defineFunction([], () => Math.PI),
  POWER: defineFunction([toNumber, toNumber], ([base, exponent]) => base ** exponent),
  INTEGER_TO_AMOUNT: defineFunction([toNumber, [toNumber, 2]], ([value, decimalCount]) => value / 10 ** decimalCount),
};
