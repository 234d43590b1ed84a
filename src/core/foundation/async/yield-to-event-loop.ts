import { AppError } from '../errors/app-error';

/** Lets rendering and touch events run between the chunks of a long task. Rejects with `cancelled` after `signal` aborts. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => {
    // Android runs no timer while the app is in the background, but it does run idle callbacks. Node has only timers.
    globalThis.requestIdleCallback?.(resolve);
    setTimeout(resolve, 0);
  });
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The task was cancelled between two chunks');
  }
}
