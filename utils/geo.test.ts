import { containsCoordinate, getBounds, getDistanceM } from '@/utils/geo';

const westOfAntimeridian = { lat: -16.8, lng: 179.99 };
const eastOfAntimeridian = { lat: -16.8, lng: -179.99 };
const seoul = { lat: 37.5665, lng: 126.978 };
const tokyo = { lat: 35.6762, lng: 139.6503 };

describe('getDistanceM', () => {
  it('measures 2.13 km across the antimeridian', () => {
    expect(getDistanceM(westOfAntimeridian, eastOfAntimeridian) / 1000).toBeCloseTo(2.13, 2);
  });
});

describe('getBounds', () => {
  it('spans from the westernmost to the easternmost coordinate', () => {
    expect(getBounds([tokyo, seoul])).toEqual({
      north: seoul.lat,
      south: tokyo.lat,
      west: seoul.lng,
      east: tokyo.lng,
    });
  });

  it('crosses the antimeridian when that is narrower', () => {
    const losAngeles = { lat: 34.05, lng: -118.24 };

    expect(getBounds([losAngeles, tokyo, seoul])).toMatchObject({ west: seoul.lng, east: losAngeles.lng });
  });
});

describe('containsCoordinate', () => {
  it.each([
    [179.99, true],
    [-179.99, true],
    [0, false],
    [178, false],
    [-178, false],
  ])('answers for longitude %d in bounds across the antimeridian with %s', (lng, expected) => {
    expect(containsCoordinate({ north: 1, south: -1, west: 179, east: -179 }, { lat: 0, lng })).toBe(
      expected,
    );
  });
});
