import * as Location from 'expo-location';

import type { LocationAdapter } from '../location';

const FRESH_FIX_AGE_MS = 60_000;
const MAX_FIX_AGE_MS = 60 * 60_000;
const FIX_TIMEOUT_MS = 8000;

/** Null when location services are off or no fix arrives in time. The library's request has no timeout. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    // Android's settings dialog would background the app, and each return to the foreground reads again.
    void Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

const readCachedFix = (maxAge: number): Promise<Location.LocationObject | null> =>
  Location.getLastKnownPositionAsync({ maxAge }).catch(() => null);

export const deviceLocation: LocationAdapter = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async getPosition() {
    // Indoors and underground, an old fix is closer to the user than the home region is.
    const fix =
      (await readCachedFix(FRESH_FIX_AGE_MS)) ??
      (await requestFix()) ??
      (await readCachedFix(MAX_FIX_AGE_MS));
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : undefined;
  },
};
