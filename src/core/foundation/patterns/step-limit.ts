/**
 * The most work that one search or one template may take. A step is one operation of the native regular expression
 * engine. Work is counted and not timed, so that every device gives the same result.
 */
export const MAX_STEP_COUNT = 2_000_000;

/** The longest pattern or template that is parsed. */
export const MAX_SOURCE_LENGTH = 5000;

/** Well below the length at which a write is rejected, so that a rule cannot stop a save. */
export const MAX_ACTION_TEXT_LENGTH = 10_000;

export class StepLimitError extends Error {}

/** Reserves `stepCount` steps before the work. Throws `StepLimitError` when the total would exceed `MAX_STEP_COUNT`. */
export type ReserveSteps = (stepCount: number) => void;

export function createStepLimit(): ReserveSteps {
  let totalStepCount = 0;
  return (stepCount) => {
    totalStepCount += stepCount;
    // The negated comparison also rejects NaN, which the estimate of a huge repeat count can be.
    if (!(totalStepCount <= MAX_STEP_COUNT)) {
      throw new StepLimitError(`${totalStepCount} steps exceed the limit of ${MAX_STEP_COUNT}`);
    }
  };
}
