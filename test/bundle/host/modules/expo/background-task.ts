import { createAsyncNoOps, type NativeHost } from '../../native-host';

const EXECUTE_TASK_EVENT_NAME = 'TaskManager.executeTask';
/** `BackgroundTaskStatus.Available`. */
const AVAILABLE_STATUS = 2;

/** Defines expo-background-task, and expo-task-manager, which runs its tasks. */
export function installBackgroundTask(host: NativeHost): void {
  const taskNames = new Set<string>();
  host.defineExpoModule('ExpoBackgroundTask', {
    getStatusAsync: async () => AVAILABLE_STATUS,
    registerTaskAsync: async (taskName: string) => void taskNames.add(taskName),
  });
  host.defineExpoModule('ExpoTaskManager', {
    EVENT_NAME: EXECUTE_TASK_EVENT_NAME,
    isTaskRegisteredAsync: async (taskName: string) => taskNames.has(taskName),
    ...createAsyncNoOps('notifyTaskFinishedAsync'),
  });
}

export function startBackgroundTasks(host: NativeHost): void {
  for (const [taskName] of host.listCalls('ExpoBackgroundTask.registerTaskAsync')) {
    const executionInfo = { eventId: 'event', taskName };
    host.emitExpoEvent('ExpoTaskManager', EXECUTE_TASK_EVENT_NAME, { data: {}, error: null, executionInfo });
  }
}
