import { NativeModules, Platform } from 'react-native';
import { createNativeSqlite } from './create-native-sqlite';

/**
 * Replaces the native half of each library, so that its JavaScript half runs. Our Swift and Kotlin modules are
 * replaced too. Returns the state of the simulated device.
 */
export function installNativeModules(rootDirectory) {
  const device = {
    invocations: [],
    widgetUpdates: [],
    widgetLayoutSource: null,
    entitiesByKind: {},
    secureStoreWrites: [],
    backgroundTasks: {},
  };
  const removeInvocation = async (invocationId) => {
    device.invocations = device.invocations.filter(({ id }) => id !== invocationId);
  };

  class Widget {
    constructor(name, layoutSource) {
      this.name = name;
      device.widgetLayoutSource = layoutSource;
    }
    updateTimeline([{ props }]) {
      device.widgetUpdates.push({ name: this.name, content: props });
    }
  }

  const iosModules = {
    ExpoWidgets: { Widget },
    ExpoAppIntents: {
      getPendingInvocationsAsync: async () => device.invocations,
      removePendingInvocationAsync: removeInvocation,
      setEntityCatalogAsync: async (kind, entities) => Object.assign(device.entitiesByKind, { [kind]: entities }),
    },
    AppIntentsSetup: { finishInvocation: async () => undefined },
  };
  const androidModules = {
    HomeWidgets: {
      updateWidget: async (name, contentJson) => device.widgetUpdates.push({ name, content: JSON.parse(contentJson) }),
    },
    NotificationCapture: {
      listCaptures: async () => device.invocations.map((invocation) => JSON.stringify(invocation)),
      removeCapture: removeInvocation,
    },
  };
  Object.assign(globalThis.expo.modules, Platform.OS === 'ios' ? iosModules : androidModules, {
    ExpoSQLite: createNativeSqlite(rootDirectory),
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
      getValueWithKeyAsync: async () => null,
      setValueWithKeyAsync: async (value, key, options) => device.secureStoreWrites.push({ key, value, options }),
    },
    ExpoBackgroundTask: {
      getStatusAsync: async () => 2,
      registerTaskAsync: async (name, options) => Object.assign(device.backgroundTasks, { [name]: options }),
    },
  });
  // As on iOS, the state has no isInternetReachable, so by default the library would test the connection itself.
  NativeModules.RNCNetInfo.getCurrentState = async () => ({ type: 'wifi', isConnected: true });
  return device;
}
