import type { Coordinates, LocationProvider } from '../../src/core/domain/payees/location-provider';
import { FakePermission } from './fake-permission';

export class FakeLocationProvider extends FakePermission implements LocationProvider {
  location: Coordinates | null = null;

  async getCurrentLocation(): Promise<Coordinates> {
    if (this.permissionStatus !== 'granted' || this.location === null) {
      throw new Error(`No location is available; permissionStatus is ${this.permissionStatus}`);
    }
    return this.location;
  }
}
