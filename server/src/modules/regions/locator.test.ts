import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { regionEntries } from './catalog.js';
import { locateRegion } from './locator.js';

describe('locateRegion', () => {
  it.each([
    ['Myeongdong', 37.5636, 126.985, 'KR-11'],
    ['Gimpo Airport', 37.5587, 126.8025, 'KR-11'],
    ['Gwangju', 35.15, 126.916, 'KR-29'],
    ['Gunwi', 36.243, 128.573, 'KR-27'],
    ['Shinjuku', 35.69, 139.7, 'JP-13'],
    ['Kawasaki', 35.531, 139.697, 'JP-14'],
    ['Amami', 28.377, 129.494, 'JP-46'],
    ['Marina Bay', 1.283, 103.86, 'SG'],
    ['Woodlands', 1.437, 103.786, 'SG'],
    ['Johor Bahru', 1.464, 103.762, 'MY-01'],
    ['Makati', 14.556, 121.023, 'PH-00'],
    ['Berlin', 52.52, 13.405, 'DE-BE'],
    ['Soho', 51.513, -0.134, 'GB-LND'],
    ['Kowloon', 22.318, 114.17, 'HK'],
  ])('locates %s', (_name, lat, lng, expectedId) => {
    expect(locateRegion(lat, lng).id).toBe(expectedId);
  });

  it('returns the nearest region for a point at sea', () => {
    expect(locateRegion(33.1, 126.55).id).toBe('KR-49');
  });

  it('returns one region on both sides of the antimeridian', () => {
    expect(locateRegion(-16.8, 179.99).id).toBe('FJ-N');
    expect(locateRegion(-16.8, -179.99).id).toBe('FJ-N');
  });

  it('finds the nearest coast across the antimeridian', () => {
    expect(locateRegion(-9.4, -179.9).countryCode).toBe('TV');
  });

  it('returns a region for any coordinate', () => {
    const latitude = fc.double({ min: -90, max: 90, noNaN: true });
    const longitude = fc.double({ min: -180, max: 180, noNaN: true });

    fc.assert(
      fc.property(latitude, longitude, (lat, lng) => locateRegion(lat, lng).id.length > 0),
      { seed: 1 },
    );
  });

  it('locates the centre of each discovery region in that region', () => {
    const misplacedRegions = regionEntries
      .map(({ region }) => region)
      .filter((region) => region.supportedForDiscovery && locateRegion(region.lat, region.lng) !== region);

    expect(misplacedRegions.map(({ id }) => id)).toEqual([]);
  });
});
