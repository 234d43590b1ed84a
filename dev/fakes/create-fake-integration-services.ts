import type { IntegrationServices } from '../../src/core/runtime/integration-services';

export function createFakeIntegrationServices(): IntegrationServices {
  return {};
}
