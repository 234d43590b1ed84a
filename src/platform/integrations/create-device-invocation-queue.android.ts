import { AppRegistry } from 'react-native';
import { parseJson } from '../../core/foundation/text/parse-json';
import { type InvocationQueue } from '../../core/integrations/shortcuts/invocation';
import { invocationSchema } from '../../core/integrations/shortcuts/invocation-schema';
import { findNotificationCaptureModule } from './create-device-notification-capture';

export function createDeviceInvocationQueue(): InvocationQueue {
  const nativeModule = findNotificationCaptureModule();
  const listeners = new Set<() => Promise<void>>();
  // CaptureTaskService starts this task after each capture.
  AppRegistry.registerHeadlessTask('NotificationCapture', () => async () => {
    await Promise.allSettled([...listeners].map((listener) => listener()));
  });
  return {
    async listInvocations() {
      const captures = (await nativeModule?.listCaptures()) ?? [];
      return captures
        .flatMap((captureJson) => parseJson(captureJson, invocationSchema) ?? [])
        .sort((first, second) => first.createdAt - second.createdAt);
    },
    removeInvocation: async (invocationId) => nativeModule?.removeCapture(invocationId),
    // Nothing waits for the result of a captured notification.
    finishInvocation: async () => undefined,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
