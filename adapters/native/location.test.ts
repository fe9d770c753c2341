import * as Location from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const OLD_FIX_AGE_MS = 10 * 60_000;
const OLD_FIX = { coords: { latitude: 37.5, longitude: 127 } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('uses an old fix when no new one arrives', async () => {
  Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge }) =>
    maxAge >= OLD_FIX_AGE_MS ? OLD_FIX : null,
  );
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = deviceLocation.getPosition();
  await jest.runAllTimersAsync();

  expect(await position).toEqual({ lat: 37.5, lng: 127 });
});

it('has no position while location services are off', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getPosition()).toBeUndefined();
});
