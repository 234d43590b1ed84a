import { createStore } from 'zustand/vanilla';
import { AppError, toAppError } from '../foundation/errors/app-error';
import { waitForState } from '../foundation/async/wait-for-state';
import { waitWithTimeout } from '../foundation/async/wait-with-timeout';

/** iOS asks for the Local Network permission at the first connection to a home server. No API reports the answer. */
export interface LocalNetworkPrompt {
  /** Reports when any system prompt appears and disappears. Returns a function that unsubscribes. */
  subscribe(listener: (isShown: boolean) => void): () => void;
}

/** A request can fail before the prompt has appeared. */
const MAX_PROMPT_DELAY_MS = 500;

/**
 * Calls `connect`, and once more after a prompt that appeared meanwhile has closed, because iOS fails a request without
 * waiting for the user's answer. A remaining connection failure names the permission. `prompt` is null on Android.
 */
export async function retryAfterLocalNetworkPrompt<Value>(
  prompt: LocalNetworkPrompt | null,
  connect: () => Promise<Value>,
): Promise<Value> {
  if (prompt === null) {
    return connect();
  }
  const promptState = createStore<'absent' | 'shown' | 'closed'>(() => 'absent');
  const unsubscribe = prompt.subscribe((isShown) => promptState.setState(isShown ? 'shown' : 'closed'));
  try {
    return await connect().catch(throwWithPermissionCode);
  } catch (error) {
    if (toAppError(error).code !== 'localNetworkUnreachable') {
      throw error;
    }
    await waitWithTimeout(
      waitForState(promptState, (state) => state !== 'absent'),
      MAX_PROMPT_DELAY_MS,
    );
    if (promptState.getState() === 'absent') {
      throw error;
    }
    await waitForState(promptState, (state) => state === 'closed');
    return await connect().catch(throwWithPermissionCode);
  } finally {
    unsubscribe();
  }
}

function throwWithPermissionCode(cause: unknown): never {
  const { code, message } = toAppError(cause);
  const hasNoResponse = code === 'serverUnreachable' || code === 'requestTimeout';
  throw hasNoResponse ? new AppError('localNetworkUnreachable', message, { cause }) : cause;
}
