import type { IntegrationServices } from '../core/runtime/integration-services';

export function createDeviceIntegrationServices(): IntegrationServices {
  return {};
}
