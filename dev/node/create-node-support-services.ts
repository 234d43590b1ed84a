import type { SupportServices } from '../../src/core/runtime/support-services';

export function createNodeSupportServices(): SupportServices {
  return {};
}
