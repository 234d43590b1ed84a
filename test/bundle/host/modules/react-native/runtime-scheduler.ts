import { createNoOps, type NativeHost } from '../../native-host';

const PRIORITIES = {
  unstable_ImmediatePriority: 1,
  unstable_UserBlockingPriority: 2,
  unstable_NormalPriority: 3,
  unstable_LowPriority: 4,
  unstable_IdlePriority: 5,
};

/** Returns its continuation when it has more work. */
type ReactCallback = (didTimeout: boolean) => ReactCallback | null | undefined;

interface ReactTask {
  isCancelled: boolean;
}

/** Defines React's scheduler, as RuntimeSchedulerBinding.cpp does. Tasks run in their order, whatever the priority. */
export function installRuntimeScheduler(host: NativeHost): void {
  const { runtime } = host;

  function scheduleCallback(callback: ReactCallback, task: ReactTask): ReactTask {
    runtime.scheduleTask(() => {
      const continuation = task.isCancelled ? null : callback(false);
      if (continuation) {
        scheduleCallback(continuation, task);
      }
    });
    return task;
  }

  host.defineGlobals({
    nativeRuntimeScheduler: host.createObject('nativeRuntimeScheduler', {
      ...PRIORITIES,
      unstable_scheduleCallback: (_priority: number, callback: ReactCallback) =>
        scheduleCallback(callback, { isCancelled: false }),
      unstable_cancelCallback: (task: ReactTask) => (task.isCancelled = true),
      unstable_getCurrentPriorityLevel: () => PRIORITIES.unstable_NormalPriority,
      unstable_now: () => runtime.clock.getElapsedMs(),
      unstable_shouldYield: () => false,
      ...createNoOps('unstable_requestPaint'),
    }),
  });
}
