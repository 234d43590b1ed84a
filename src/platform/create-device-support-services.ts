import type { SupportServices } from '../core/runtime/support-services';

export function createDeviceSupportServices(): SupportServices {
  return {};
}
