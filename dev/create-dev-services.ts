import { Platform } from 'react-native';
import type { Services } from '../src/hooks/use-services';

/** Uses require(), because native modules throw when they are imported in a browser. */
export function createDevServices(): Services {
  return Platform.OS === 'web'
    ? require('./browser/create-browser-services').createBrowserServices()
    : require('../src/platform/create-device-services').createDeviceServices();
}
