/** Runs `task` after every earlier task of the queue has settled, and returns its result. */
export type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
