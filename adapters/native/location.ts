import * as Location from 'expo-location';

import type { LocationAdapter } from '../location';

const MAX_FIX_AGE_MS = 60_000;

export const deviceLocation: LocationAdapter = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async getPosition() {
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
        // Android's settings dialog would background the app, and each return to the foreground reads again.
        (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Location services are off, or no provider has a fix.
      return undefined;
    }
  },
};
