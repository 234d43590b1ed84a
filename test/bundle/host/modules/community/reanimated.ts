import { createNoOps, type NativeHost } from '../../native-host';

/** Defines react-native-reanimated, as its reanimatedModuleProxy.ts declares it. No animation runs. */
export function installReanimated(host: NativeHost): void {
  const __reanimatedModuleProxy = host.createObject('ReanimatedModuleProxy', {
    getSettledUpdates: () => [],
    getStaticFeatureFlag: () => false,
    ...createNoOps('registerEventHandler', 'unregisterEventHandler', 'setCSSEventHandler', 'setDynamicFeatureFlag'),
    ...createNoOps('configureLayoutAnimationBatch', 'markNodeAsRemovable', 'unmarkNodeAsRemovable'),
  });
  host.defineTurboModule('ReanimatedModule', {
    installTurboModule() {
      host.defineGlobals({ __reanimatedModuleProxy });
      return true;
    },
  });
}
