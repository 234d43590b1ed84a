import type { NativeHost } from '../../native-host';

const FRAME_DURATION_MS = 16;
const IDLE_DEADLINE = { didTimeout: false, timeRemaining: () => 50 };

type Callback = (...args: unknown[]) => void;

/** Defines `Date`, `performance` and the timers of TimerManager.cpp on the virtual clock. */
export function installTimers(host: NativeHost): void {
  const { runtime } = host;
  const { clock } = runtime;
  const cancelTask = (id: number): void => clock.cancelTask(id);

  function setInterval(callback: Callback, intervalMs = 0, ...args: unknown[]): number {
    const runAndRepeat = (): void => {
      runtime.scheduleTask(runAndRepeat, Math.max(intervalMs, 1), id);
      callback(...args);
    };
    const id = runtime.scheduleTask(runAndRepeat, intervalMs);
    return id;
  }

  runtime.global.Date.now = () => clock.currentTime;
  host.defineGlobals({
    Date: new Proxy(runtime.global.Date, {
      construct: (SystemDate, args, Subclass) =>
        Reflect.construct(SystemDate, args.length > 0 ? args : [clock.currentTime], Subclass),
    }),
    setTimeout: (callback: Callback, delayMs?: number, ...args: unknown[]) =>
      runtime.scheduleTask(() => callback(...args), delayMs),
    setInterval,
    requestAnimationFrame: (callback: Callback) =>
      runtime.scheduleTask(() => callback(clock.getElapsedMs()), FRAME_DURATION_MS),
    clearTimeout: cancelTask,
    clearInterval: cancelTask,
    cancelAnimationFrame: cancelTask,
  });
  host.defineTurboModule('NativeIdleCallbacksCxx', {
    requestIdleCallback: (callback: Callback) => runtime.scheduleTask(() => callback(IDLE_DEADLINE)),
    cancelIdleCallback: cancelTask,
  });
  host.defineTurboModule('NativeMicrotasksCxx', {
    queueMicrotask: (callback: Callback) => queueMicrotask(() => runtime.callGuarded(callback)),
  });
  host.defineTurboModule('NativePerformanceCxx', {
    now: () => clock.getElapsedMs(),
    timeOrigin: () => clock.startTime,
  });
}
