import { removeInvocation } from '../../device';
import { createAsyncNoOps, type NativeHost } from '../../native-host';

/** Defines expo-app-intents, and the inline module in app-intents/AppIntentsSetup.swift. */
export function installAppIntents(host: NativeHost): void {
  const members = {
    getPendingInvocationsAsync: async () => host.device.invocations,
    removePendingInvocationAsync: async (invocationId: string) => removeInvocation(host.device, invocationId),
    ...createAsyncNoOps('setEntityCatalogAsync'),
  };
  host.defineExpoModule('ExpoAppIntents', members, 'ios');
  host.defineExpoModule('AppIntentsSetup', createAsyncNoOps('finishInvocation'), 'ios');
}
