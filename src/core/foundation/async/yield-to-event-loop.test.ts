import { registerCleanup } from '../../../../test/support/register-cleanup';
import { yieldToEventLoop } from './yield-to-event-loop';

describe('yieldToEventLoop', () => {
  it('rejects after an abort', async () => {
    await expect(yieldToEventLoop(AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('continues while timers are stopped, as they are in the background on Android', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    registerCleanup(() => jest.useRealTimers());
    globalThis.requestIdleCallback = setImmediate;
    registerCleanup(() => delete globalThis.requestIdleCallback);
    const continueTask = jest.fn();

    void yieldToEventLoop().then(continueTask);
    await new Promise(setImmediate);

    expect(continueTask).toHaveBeenCalled();
  });
});
