import { yieldToEventLoop } from './yield-to-event-loop';

/** A calculation that yields after each unit of work, so that a caller can run it at once or in chunks. */
export type SteppedTask<Result> = Generator<void, Result>;

export function runAllSteps<Result>(task: SteppedTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Rejects with `cancelled` after `signal` aborts. */
export async function runStepsInChunks<Result>(
  task: SteppedTask<Result>,
  chunkStepCount: number,
  signal: AbortSignal | undefined,
): Promise<Result> {
  let step = task.next();
  for (let stepCount = 1; !step.done; stepCount += 1) {
    if (stepCount % chunkStepCount === 0) {
      await yieldToEventLoop(signal);
    }
    step = task.next();
  }
  return step.value;
}
