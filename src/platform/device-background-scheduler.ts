import { requireOptionalNativeModule } from 'expo';
import { addExpirationListener, BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../core/runtime/integration-services';

const TASK_NAME = 'background-work';

/** The shortest interval that Android accepts. Both systems may wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

/** The native module in modules/wallet-delivery. */
interface WalletDeliveryModule {
  enableDelivery(): void;
}

export const deviceBackgroundScheduler: BackgroundScheduler = {
  async registerTask(runTask) {
    defineTask(TASK_NAME, async () => {
      const controller = new AbortController();
      const subscription = addExpirationListener(() => controller.abort());
      try {
        return (await runTask(controller.signal)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
      } finally {
        subscription.remove();
      }
    });
    await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
  enableWalletDelivery: () => requireOptionalNativeModule<WalletDeliveryModule>('WalletDelivery')?.enableDelivery(),
};
