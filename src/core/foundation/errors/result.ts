import { AppError, type ErrorCode } from './app-error';

/**
 * The outcome of an operation that can fail for an expected reason, such as invalid input. `Rejection` is a code, or an
 * object when the reason has parameters. An unexpected failure throws an `AppError` instead.
 */
export type Result<Value, Rejection> = { isOk: true; value: Value } | { isOk: false; rejection: Rejection };

export function createSuccess(): Result<void, never>;
export function createSuccess<Value>(value: Value): Result<Value, never>;
export function createSuccess(value?: unknown): Result<unknown, never> {
  return { isOk: true, value };
}

export function createRejection<const Rejection>(rejection: Rejection): Result<never, Rejection> {
  return { isOk: false, rejection };
}

/** Throws the rejection of `result` as an `AppError`. A command uses it to enforce the validation that its form shows. */
export function throwIfRejected(result: Result<unknown, ErrorCode>): void {
  if (!result.isOk) {
    throw new AppError(result.rejection, `Validation failed with ${result.rejection}`);
  }
}
