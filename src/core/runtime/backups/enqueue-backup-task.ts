import type { Runtime } from '../runtime';
import { type EnqueueTask, createTaskQueue } from '../../foundation/async/task-queue';

const queuesByRuntime = new WeakMap<Runtime, EnqueueTask>();

/** Runs the backup tasks of `runtime` one at a time, because they share a temporary directory and a list of copies. */
export function enqueueBackupTask<Value>(runtime: Runtime, task: () => Promise<Value>): Promise<Value> {
  const enqueueTask = queuesByRuntime.get(runtime) ?? createTaskQueue();
  queuesByRuntime.set(runtime, enqueueTask);
  return enqueueTask(task);
}
