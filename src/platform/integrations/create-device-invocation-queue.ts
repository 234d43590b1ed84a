import { requireOptionalNativeModule } from 'expo';
import { addAppIntentListener, getPendingInvocationsAsync, removePendingInvocationAsync } from 'expo-app-intents';
import { type InvocationQueue } from '../../core/integrations/shortcuts/invocation';
import { invocationSchema } from '../../core/integrations/shortcuts/invocation-schema';

/** The inline module in app-intents/AppIntentsSetup.swift. */
interface AppIntentsSetupModule {
  finishInvocation(invocationId: string, result: string): Promise<void>;
}

export function createDeviceInvocationQueue(): InvocationQueue {
  const nativeModule = requireOptionalNativeModule<AppIntentsSetupModule>('AppIntentsSetup');
  return {
    async listInvocations() {
      const storedInvocations: unknown[] = await getPendingInvocationsAsync();
      return storedInvocations.filter((invocation) => invocationSchema.allows(invocation));
    },
    removeInvocation: (invocationId) => removePendingInvocationAsync(invocationId),
    finishInvocation: async (invocationId, result) => nativeModule?.finishInvocation(invocationId, result),
    subscribe(listener) {
      const subscription = addAppIntentListener(() => void listener());
      return () => subscription.remove();
    },
  };
}
