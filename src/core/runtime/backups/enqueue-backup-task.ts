import type { Runtime } from '../runtime';

const lastTasks = new WeakMap<Runtime, Promise<unknown>>();

/** Runs the backup tasks of `runtime` one at a time, because they share a temporary directory and a list of copies. */
export function enqueueBackupTask<Value>(runtime: Runtime, task: () => Promise<Value>): Promise<Value> {
  const result = (lastTasks.get(runtime) ?? Promise.resolve()).then(task, task);
  lastTasks.set(runtime, result);
  return result;
}
