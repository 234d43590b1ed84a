export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationProvider {
  getPermissionStatus(): Promise<'granted' | 'denied' | 'undetermined'>;
  /** Shows the system prompt when the user has not answered it yet. Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects without permission or without a position fix. */
  getCurrentLocation(): Promise<Coordinates>;
}
