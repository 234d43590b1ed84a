import { toAppError } from '../../foundation/errors/app-error';

/**
 * Repeats an idempotent request once, without a delay. After the app was suspended, the first request can reuse a
 * keep-alive socket that the server has closed.
 */
export async function retryOnNetworkError<Value>(sendRequest: () => Promise<Value>): Promise<Value> {
  try {
    return await sendRequest();
  } catch (error) {
    if (toAppError(error).code !== 'serverUnreachable') {
      throw error;
    }
    return sendRequest();
  }
}
