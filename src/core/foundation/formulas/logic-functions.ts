import { defineFunction, type FormulaFunction, type FunctionTable, type LazyArgument } from './define-function';
import { assertArgument, FormulaError, throwError, type FormulaErrorType } from './formula-error';
import { toBoolean, toNumber, toScalar, type FormulaValue } from './formula-value';
import { compareScalars } from './operators';

type ErrorTest = (errorType: FormulaErrorType) => boolean;

/** Returns the value of `argument`, or undefined when it fails with a spreadsheet error that `isCaught` accepts. */
function catchError(argument: LazyArgument, isCaught: ErrorTest): FormulaValue | undefined {
  try {
    return argument();
  } catch (error) {
    if (error instanceof FormulaError && error.rejection.code === 'error' && isCaught(error.rejection.errorType)) {
      return undefined;
    }
    throw error;
  }
}

function defineErrorFallback(isCaught: ErrorTest): FormulaFunction {
  return ([argument, fallback, ...extraArgs]) => {
    assertArgument(argument !== undefined && fallback !== undefined && extraArgs.length === 0, 'NA');
    const value = catchError(argument, isCaught);
    return value === undefined ? fallback() : value;
  };
}

function defineErrorTest(isCaught: ErrorTest): FormulaFunction {
  return ([argument, ...extraArgs]) => {
    assertArgument(argument !== undefined && extraArgs.length === 0, 'NA');
    const isCaughtError = (): boolean => catchError(argument, isCaught) === undefined;
    return catchError(isCaughtError, () => true) ?? false;
  };
}

/** Defines a test that is false, and does not fail, when its argument is an error. */
function defineTypeTest(hasType: (value: FormulaValue | undefined) => boolean): FormulaFunction {
  return ([argument, ...extraArgs]) => {
    assertArgument(argument !== undefined && extraArgs.length === 0, 'NA');
    return hasType(catchError(argument, () => true));
  };
}

function defineConnective(combine: (conditions: boolean[]) => boolean): FormulaFunction {
  return (args) => {
    assertArgument(args.length > 0, 'NA');
    return combine(args.map((argument) => toBoolean(argument())));
  };
}

/** Returns the argument after the first one that `isMatch` accepts, reading `args` in pairs. */
function findPairedResult(
  args: readonly LazyArgument[],
  isMatch: (value: FormulaValue) => boolean,
): LazyArgument | undefined {
  const index = args.findIndex((argument, index) => index % 2 === 0 && index + 1 < args.length && isMatch(argument()));
  return index === -1 ? undefined : args[index + 1];
}

export const LOGIC_FUNCTIONS: FunctionTable = {
  TRUE: defineFunction([], () => true),
  FALSE: defineFunction([], () => false),
  NOT: defineFunction([toBoolean], ([condition]) => !condition),
  AND: defineConnective((conditions) => conditions.every(Boolean)),
  OR: defineConnective((conditions) => conditions.some(Boolean)),
  XOR: defineConnective((conditions) => conditions.filter(Boolean).length % 2 === 1),

  IF: ([condition, consequent, alternative = () => false, ...extraArgs]) => {
    assertArgument(condition !== undefined && consequent !== undefined && extraArgs.length === 0, 'NA');
    return toBoolean(condition()) ? consequent() : alternative();
  },
  IFS: (args) => {
    assertArgument(args.length % 2 === 0, 'NA');
    return (findPairedResult(args, toBoolean) ?? throwError('NA'))();
  },
  SWITCH: ([subject, ...cases]) => {
    assertArgument(subject !== undefined && cases.length >= 2, 'NA');
    const subjectValue = toScalar(subject());
    const result = findPairedResult(cases, (value) => compareScalars(subjectValue, toScalar(value)) === 0);
    const defaultResult = cases.length % 2 === 1 ? cases.at(-1) : undefined;
    return (result ?? defaultResult ?? throwError('NA'))();
  },
  CHOOSE: ([position, ...choices]) => {
    assertArgument(position !== undefined && choices.length > 0, 'NA');
    return (choices[toNumber(position()) - 1] ?? throwError('NUM'))();
  },

  IFERROR: defineErrorFallback(() => true),
  IFNA: defineErrorFallback((errorType) => errorType === 'NA'),
  ISERROR: defineErrorTest(() => true),
  ISNA: defineErrorTest((errorType) => errorType === 'NA'),
  ISBLANK: defineTypeTest((value) => value === null),
  ISLOGICAL: defineTypeTest((value) => typeof value === 'boolean'),
  ISNUMBER: defineTypeTest((value) => typeof value === 'number'),
  ISTEXT: defineTypeTest((value) => typeof value === 'string'),
  ISEVEN: defineFunction([toNumber], ([value]) => value % 2 === 0),
  ISODD: defineFunction([toNumber], ([value]) => value % 2 === 1),
};
