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
