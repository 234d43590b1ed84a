import { createNoOps, type NativeHost } from '../../native-host';

export function installHeadlessTask(host: NativeHost): void {
  host.defineTurboModule('HeadlessJsTaskSupport', createNoOps('notifyTaskFinished'), 'android');
}

/** Starts the task `taskKey` as Android's HeadlessJsTaskService does. */
export function startHeadlessTask({ runtime }: NativeHost, taskKey: string): void {
  runtime.scheduleTask(() => runtime.global.RN$AppRegistry.startHeadlessTask(1, taskKey, {}));
}
