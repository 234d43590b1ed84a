import { yieldToEventLoop } from './yield-to-event-loop';

/** A calculation that yields after each unit of work, so that a caller can run it at once or in chunks. */
export type SteppedTask<Value> = Generator<void, Value>;

export function runAllSteps<Value>(task: SteppedTask<Value>): Value {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Calls `visitItem` for each of `items`, in steps of `stepItemCount`. */
export function* forEachInSteps<Item>(
  items: readonly Item[],
  stepItemCount: number,
  visitItem: (item: Item) => void,
): SteppedTask<void> {
  for (let index = 0; index < items.length; index += stepItemCount) {
    items.slice(index, index + stepItemCount).forEach((item) => visitItem(item));
    yield;
  }
}

/** Calls `visitItem` for each of `items`, yielding to the event loop before each chunk of `chunkItemCount`. */
export async function forEachInChunks<Item>(
  items: readonly Item[],
  chunkItemCount: number,
  signal: AbortSignal | undefined,
  visitItem: (item: Item) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += chunkItemCount) {
    await yieldToEventLoop(signal);
    items.slice(index, index + chunkItemCount).forEach(visitItem);
  }
}

/** Runs `task`, yielding to the event loop every `chunkStepCount` steps. Rejects with `cancelled` after `signal` aborts. */
export async function runStepsInChunks<Value>(
  task: SteppedTask<Value>,
  chunkStepCount: number,
  signal: AbortSignal | undefined,
): Promise<Value> {
  let step = task.next();
  for (let stepCount = 1; !step.done; stepCount += 1) {
    if (stepCount % chunkStepCount === 0) {
      await yieldToEventLoop(signal);
    }
    step = task.next();
  }
  return step.value;
}
