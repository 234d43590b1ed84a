import { AppError } from '../errors/app-error';

/** Lets rendering and touch events run between the chunks of a long task, and ends the task when `signal` aborts. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The task was cancelled between two chunks');
  }
}
