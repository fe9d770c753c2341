import { findShortestOrder, getLegDistancesM, getPathDistanceM } from '@/utils/routePath';

const createStops = (lngs: number[]) => lngs.map((lng) => ({ place: { lat: 0, lng } }));
const orderLongitudes = (lngs: number[]) =>
  findShortestOrder(createStops(lngs)).map(({ place }) => place.lng);

describe('path distances', () => {
  const path = [0, 0.01, 0.03].map((lat) => ({ lat, lng: 127 }));

  it('measures each leg from the previous point', () => {
    expect(getLegDistancesM(path)).toEqual([0, 1112, 2224]);
  });

  it('sums the rounded legs', () => {
    expect(getPathDistanceM(path)).toBe(3336);
  });
});

describe('findShortestOrder', () => {
  it('keeps the first stop, even in the middle of the others', () => {
    expect(orderLongitudes([1, 5, 0, 3])).toEqual([1, 0, 3, 5]);
  });

  it('passes over the nearest stop when that shortens the whole path', () => {
    expect(orderLongitudes([0, 1, -2, 5])).toEqual([0, -2, 1, 5]);
  });

  it('orders 12 stops', () => {
    expect(orderLongitudes([0, 7, 3, 11, 1, 9, 5, 2, 10, 4, 8, 6])).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11,
    ]);
  });

  it('keeps the order of stops at one point', () => {
    const stops = createStops([0, 1, 1]).map((stop, id) => ({ ...stop, id }));

    expect(findShortestOrder(stops)).toEqual(stops);
  });
});
