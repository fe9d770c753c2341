export interface Position {
  lat: number;
  lng: number;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationAdapter {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<void>;
  /** Resolves to undefined when the device has no fix. */
  getPosition: () => Promise<Position | undefined>;
}
