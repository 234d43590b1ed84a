import { createRejection, createSuccess, type Result } from '../errors/result';
import { createStepLimit, MAX_ACTION_TEXT_LENGTH, StepLimitError } from '../patterns/step-limit';
import { DATE_FUNCTIONS } from './date-functions';
import type { CallContext, FunctionTable } from './define-function';
import { FINANCE_FUNCTIONS } from './finance-functions';
import { FORMAT_FUNCTIONS } from './format-functions';
import { assertArgument, FormulaError, throwError, throwUnsupported, type FormulaRejection } from './formula-error';
import { toNumber, toScalar, type FormulaValue, type Scalar } from './formula-value';
import { LOGIC_FUNCTIONS } from './logic-functions';
import { MATH_FUNCTIONS } from './math-functions';
import { OPERATORS } from './operators';
import { parseFormula, type FormulaNode } from './parse-formula';
import { TEXT_FUNCTIONS } from './text-functions';

/** Actual rounds the result of a formula, but no intermediate value, to this many significant digits. */
const RESULT_PRECISION = 11;

export const STANDARD_FUNCTIONS: FunctionTable = {
  ...DATE_FUNCTIONS,
  ...FINANCE_FUNCTIONS,
  ...FORMAT_FUNCTIONS,
  ...LOGIC_FUNCTIONS,
  ...MATH_FUNCTIONS,
  ...TEXT_FUNCTIONS,
};

export interface FormulaEnvironment extends Pick<CallContext, 'today' | 'getFormat'> {
  /** Returns the value of the lower-case `name`, or undefined when there is no such variable. */
  findVariable: (name: string) => Scalar | undefined;
  /** The functions that read the budget. */
  functions: FunctionTable;
}

/** Calculates the formula `source`. A list as the result stands for its first item. */
export function evaluateFormula(source: string, environment: FormulaEnvironment): Result<Scalar, FormulaRejection> {
  return catchRejection(() => {
    const root = parseSupportedFormula(source, Object.keys(environment.functions));
    const [value = null] = [evaluateTree(root, environment)].flat();
    return typeof value === 'number' ? Number(value.toPrecision(RESULT_PRECISION)) : value;
  });
}

/** Checks the syntax and the function names of `source`, which may also call `extraFunctionNames`. */
export function validateFormula(
  source: string,
  extraFunctionNames: readonly string[],
): Result<unknown, FormulaRejection> {
  return catchRejection(() => parseSupportedFormula(source, extraFunctionNames));
}

function catchRejection<Value>(calculate: () => Value): Result<Value, FormulaRejection> {
  try {
    return createSuccess(calculate());
  } catch (error) {
    if (error instanceof FormulaError) {
      return createRejection(error.rejection);
    }
    if (error instanceof StepLimitError) {
      return createRejection({ code: 'tooComplex' });
    }
    throw error;
  }
}

function parseSupportedFormula(source: string, extraFunctionNames: readonly string[]): FormulaNode {
  const { root, functionNames } = parseFormula(source);
  for (const name of functionNames) {
    if (!Object.hasOwn(STANDARD_FUNCTIONS, name) && !extraFunctionNames.includes(name)) {
      throwUnsupported(name);
    }
  }
  return root;
}

function evaluateTree(
  root: FormulaNode,
  { today, getFormat, findVariable, functions }: FormulaEnvironment,
): FormulaValue {
  const context: CallContext = { today, getFormat, reserveSteps: createStepLimit() };

  function checkValue<Value extends FormulaValue>(value: Value): Value {
    assertArgument(typeof value !== 'number' || Number.isFinite(value), 'NUM');
    if (typeof value === 'string') {
      context.reserveSteps(value.length > MAX_ACTION_TEXT_LENGTH ? Infinity : value.length);
    }
    return value;
  }

  function evaluateNode(node: FormulaNode): FormulaValue {
    switch (node.kind) {
      case 'literal':
        return checkValue(node.value);
      case 'variable':
        return checkValue(findVariable(node.name) ?? throwError('NAME'));
      case 'list':
        return node.items.flatMap(evaluateNode);
      case 'negation':
        return -toNumber(evaluateNode(node.operand));
      case 'percentage':
        return toNumber(evaluateNode(node.operand)) / 100;
      case 'chain':
        return node.operations.reduce(
          (left, { operator, operand }) => checkValue(OPERATORS[operator](left, toScalar(evaluateNode(operand)))),
          toScalar(evaluateNode(node.first)),
        );
      case 'call': {
        const callFunction = functions[node.name] ?? STANDARD_FUNCTIONS[node.name] ?? throwUnsupported(node.name);
        const args = node.args.map((argument) => () => evaluateNode(argument));
        return checkValue(callFunction(args, context));
      }
    }
  }

  return evaluateNode(root);
}
