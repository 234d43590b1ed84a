import { createNoOps, type NativeHost } from '../../native-host';

/** Defines react-native-gesture-handler. The host recognizes no gesture. */
export function installGestureHandler(host: NativeHost): void {
  host.defineTurboModule('RNGestureHandlerModule', {
    installUIRuntimeBindings: () => true,
    ...createNoOps('createGestureHandler', 'attachGestureHandler', 'dropGestureHandler', 'configureRelations'),
    ...createNoOps('setGestureHandlerConfig', 'updateGestureHandlerConfig', 'flushOperations'),
  });
}
