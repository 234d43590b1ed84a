import { createNoOps, type NativeHost } from '../../native-host';

const SERIALIZABLE_TYPES = [
  'Array',
  'Boolean',
  'HostObject',
  'Map',
  'NonWorkletFunction',
  'Null',
  'Number',
  'Object',
  'RegExp',
  'Set',
  'String',
  'TurboModuleLike',
  'Undefined',
  'Worklet',
];

interface Reference {
  value: unknown;
}

const createReference = (value: unknown): Reference => ({ value });

/**
 * Defines react-native-worklets, as its workletsModuleProxy.ts declares it. The host has no UI thread, so no worklet
 * runs, and a shared value keeps its initial value.
 */
export function installWorklets(host: NativeHost): void {
  const __workletsModuleProxy = host.createObject('WorkletsModuleProxy', {
    ...Object.fromEntries(SERIALIZABLE_TYPES.map((type) => [`createSerializable${type}`, createReference])),
    createShareable: () => ({}),
    createSynchronizable: createReference,
    synchronizableGetDirty: ({ value }: Reference) => value,
    getStaticFeatureFlag: () => false,
    ...createNoOps('getUIRuntimeHolder', 'getUISchedulerHolder', 'setDynamicFeatureFlag'),
    ...createNoOps('loadUnpackersWithCode', 'registerCustomSerializable', 'runOnUISync', 'scheduleOnUI'),
  });
  host.defineTurboModule('WorkletsModule', {
    installTurboModule: () => host.defineGlobals({ __workletsModuleProxy }),
    ...createNoOps('start'),
  });
}
