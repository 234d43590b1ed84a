import { requireOptionalNativeModule } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../../core/runtime/services';

const TASK_NAME = 'background-work';

/** The shortest interval that Android accepts. Both systems may wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

/** The native module in modules/wallet-delivery. */
interface WalletDeliveryModule {
  enableDelivery(): void;
}

/** The native module in modules/background-time. Android does not suspend an app at once, and has none. */
interface BackgroundTimeModule {
  beginTask(): Promise<number>;
  endTask(taskId: number): Promise<void>;
}

export const deviceBackgroundScheduler: BackgroundScheduler = {
  async registerTask(runTask) {
    defineTask(TASK_NAME, async () => ((await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
    await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
  requestBackgroundTime() {
    const nativeModule = requireOptionalNativeModule<BackgroundTimeModule>('BackgroundTime');
    const task = nativeModule?.beginTask();
    return () => void task?.then((taskId) => nativeModule?.endTask(taskId));
  },
  enableWalletDelivery: () => requireOptionalNativeModule<WalletDeliveryModule>('WalletDelivery')?.enableDelivery(),
};
