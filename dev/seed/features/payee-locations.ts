import type { SeedContext } from '../seed-context';

const LOCATIONS = [
  { payeeName: 'Café Lumière', latitude: 45.5231, longitude: -122.6765 },
  { payeeName: 'Harbor Deli', latitude: 45.5238, longitude: -122.6759 },
  { payeeName: 'Green Basket', latitude: 45.5352, longitude: -122.6504 },
  { payeeName: 'Fuel Stop', latitude: 45.5049, longitude: -122.6227 },
];

export async function seedFeature({ engine, getId }: SeedContext): Promise<void> {
  for (const { payeeName, ...coordinates } of LOCATIONS) {
    await engine.callHandler('payee-location-create', { payeeId: await getId('payees', payeeName), ...coordinates });
  }
}
