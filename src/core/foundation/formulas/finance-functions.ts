import { CUMIPMT, CUMPRINC, FV, FVSCHEDULE, IPMT, MIRR, NPER, NPV, PMT, PPMT, PV, RATE } from '@formulajs/formulajs';
import {
  defineAggregate,
  defineFunction,
  fromLibraryResult,
  type FormulaFunction,
  type FunctionTable,
} from './define-function';
import { assertArgument, throwError, throwUnsupported } from './formula-error';
import { toNumber, toNumbers, type FormulaValue } from './formula-value';

/** The cost of one period in a cumulative sum. */
const STEPS_PER_PERIOD = 100;
const PAYMENT_TOLERANCE = 1e-6;

/** Returns 1 for payments at the start of each period, and 0 for payments at its end. */
function toTiming(value: FormulaValue): number {
  return toNumber(value) === 0 ? 0 : 1;
}

/** Defines a function of three numbers, an optional future or present value, and an optional timing. */
function defineAnnuity(calculate: (...args: [number, number, number, number, number]) => unknown): FormulaFunction {
  return defineFunction([toNumber, toNumber, toNumber, [toNumber, 0], [toTiming, 0]], (args) =>
    fromLibraryResult(calculate(...args)),
  );
}

type PeriodFunction = (...args: [number, number, number, number, number, number]) => unknown;

function definePeriodPayment(calculate: PeriodFunction): FormulaFunction {
  return defineFunction([toNumber, toNumber, toNumber, toNumber, [toNumber, 0], [toTiming, 0]], (args) => {
    const [, period, periodCount] = args;
    assertArgument(period >= 1 && period <= periodCount, 'NUM');
    return fromLibraryResult(calculate(...args));
  });
}

function defineCumulativePayment(calculate: PeriodFunction): FormulaFunction {
  return defineFunction([toNumber, toNumber, toNumber, toNumber, toNumber, toNumber], (args, { reserveSteps }) => {
    const [, , , , lastPeriod] = args;
    reserveSteps(Math.abs(lastPeriod) * STEPS_PER_PERIOD);
    return fromLibraryResult(calculate(...args));
  });
}

// Each library function is read inside a callback, so that only a formula that calls one loads Formula.js.
// Its `IRR` is left out, because it can loop forever.
export const FINANCE_FUNCTIONS: FunctionTable = {
  FV: defineAnnuity((...args) => FV(...args)),
  NPER: defineAnnuity((...args) => NPER(...args)),
  PMT: defineAnnuity((...args) => PMT(...args)),
  PV: defineAnnuity((...args) => PV(...args)),
  IPMT: definePeriodPayment((...args) => IPMT(...args)),
  PPMT: definePeriodPayment((...args) => PPMT(...args)),
  CUMIPMT: defineCumulativePayment((...args) => CUMIPMT(...args)),
  CUMPRINC: defineCumulativePayment((...args) => CUMPRINC(...args)),
  FVSCHEDULE: defineFunction([toNumber, toNumbers], (args) => fromLibraryResult(FVSCHEDULE(...args))),
  MIRR: defineFunction([toNumbers, toNumber, toNumber], (args) => fromLibraryResult(MIRR(...args))),
  NPV: defineAggregate((numbers) => (numbers.length > 1 ? fromLibraryResult(NPV(...numbers)) : throwError('NA'))),
  RATE: defineFunction([toNumber, toNumber, toNumber, [toNumber, 0], [toTiming, 0], [toNumber, 0.1]], (args) => {
    const [periodCount, payment, presentValue, futureValue, timing] = args;
    const rate = fromLibraryResult(RATE(...args));
    // Formula.js returns its last estimate also when the search did not converge.
    const paymentAtRate = Number(PMT(rate, periodCount, presentValue, futureValue, timing));
    const isSolution = periodCount > 0 && Math.abs(paymentAtRate - payment) < PAYMENT_TOLERANCE;
    return isSolution ? rate : throwUnsupported('RATE');
  }),
};
