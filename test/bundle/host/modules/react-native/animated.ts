import { createNoOps, type NativeHost } from '../../native-host';

const OPERATION_NAMES = [
  'addAnimatedEventToView',
  'connectAnimatedNodes',
  'connectAnimatedNodeToView',
  'createAnimatedNode',
  'disconnectAnimatedNodeFromView',
  'disconnectAnimatedNodes',
  'dropAnimatedNode',
  'getValue',
  'removeAnimatedEventFromView',
  'restoreDefaultValues',
  'setAnimatedNodeValue',
  'startAnimatingNode',
  'startListeningToAnimatedNodeValue',
  'stopAnimation',
  'stopListeningToAnimatedNodeValue',
];

/** Defines the native driver of `Animated`. Android sends the operations in batches. No animation runs. */
export function installAnimated(host: NativeHost): void {
  host.defineTurboModule('NativeAnimatedTurboModule', createNoOps(...OPERATION_NAMES), 'ios');
  host.defineTurboModule('NativeAnimatedModule', createNoOps('queueAndExecuteBatchedOperations'), 'android');
}
