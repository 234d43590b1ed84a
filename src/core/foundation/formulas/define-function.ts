import type { CalendarDate } from '../dates/calendar-date';
import type { ReserveSteps } from '../patterns/step-limit';
import { assertArgument, throwError } from './formula-error';
import { toNumbers, type FormulaValue } from './formula-value';

/** The defaults of `FORMATNUMBER` and `FORMATCURRENCY`. */
export interface FormulaFormat {
  groupSeparator: string;
  decimalSeparator: string;
  numberDecimalCount: number;
  currencyDecimalCount: number;
  currencySymbol: string;
  symbolPosition: 'before' | 'after';
  hasSymbolSpace: boolean;
}

export interface CallContext {
  today: CalendarDate;
  getFormat: () => FormulaFormat;
  reserveSteps: ReserveSteps;
}

/** Evaluates one argument. An argument that is never evaluated cannot fail the call. */
export type LazyArgument = () => FormulaValue;

export type FormulaFunction = (args: readonly LazyArgument[], context: CallContext) => FormulaValue;

/** Functions by their upper-case name. */
export type FunctionTable = Readonly<Record<string, FormulaFunction>>;

type Converter<Value> = (value: FormulaValue) => Value;

/** The converter of a required argument, or the converter and the default of an optional one. */
type Parameter<Value> = Converter<Value> | readonly [convert: Converter<Value>, defaultValue: Value];

/** Returns a function that converts each argument by its entry in `parameters`, and passes them to `calculate`. */
export function defineFunction<Values extends unknown[]>(
  parameters: { [Index in keyof Values]: Parameter<Values[Index]> },
  calculate: (values: NoInfer<Values>, context: CallContext) => FormulaValue,
): FormulaFunction {
  return (args, context) => {
    assertArgument(args.length <= parameters.length, 'NA');
    const values = parameters.map((parameter, index) => readArgument(parameter, args[index]));
    return calculate(values as Values, context);
  };
}

function readArgument<Value>(parameter: Parameter<Value>, argument: LazyArgument | undefined): Value {
  if (typeof parameter === 'function') {
    return argument === undefined ? throwError('NA') : parameter(argument());
  }
  const [convert, defaultValue] = parameter;
  return argument === undefined ? defaultValue : convert(argument());
}

/** Returns a function of one or more numbers or lists of numbers. */
export function defineAggregate(calculate: (numbers: number[]) => FormulaValue): FormulaFunction {
  return (args) => {
    assertArgument(args.length > 0, 'NA');
    return calculate(args.flatMap((argument) => toNumbers(argument())));
  };
}

/** Returns the `result` of a Formula.js function, which reports a failure by returning an `Error`. */
export function fromLibraryResult(result: unknown): number | string {
  if (typeof result === 'number' || typeof result === 'string') {
    return result;
  }
  const message = result instanceof Error ? result.message : '';
  return throwError((message === '#DIV/0!' && 'DIV_BY_ZERO') || (message === '#VALUE!' && 'VALUE') || 'NUM');
}
