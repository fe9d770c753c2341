import { containsCoordinate, getLongitudeSpan } from '@/utils/geo';
import { getViewport, NO_PADDING, resolveCamera, STREET_ZOOM } from '@/utils/viewport';

const layout = { width: 390, height: 844, padding: NO_PADDING };
const seoul = { lat: 37.5665, lng: 126.978 };

describe('resolveCamera', () => {
  it('fits two points on either side of the antimeridian in a narrow viewport', () => {
    const coordinates = [
      { lat: -16.8, lng: 179.99 },
      { lat: -16.8, lng: -179.99 },
    ];

    const { bounds } = getViewport(resolveCamera({ coordinates }, layout), layout);

    expect(getLongitudeSpan(bounds)).toBeLessThan(0.03);
    expect(coordinates.filter((coordinate) => containsCoordinate(bounds, coordinate))).toEqual(coordinates);
  });

  it('keeps fitted points out of the padding', () => {
    const coordinates = [seoul, { lat: 33.5, lng: 126.53 }];

    const camera = resolveCamera({ coordinates }, { ...layout, padding: { ...NO_PADDING, bottom: 444 } });

    const { bounds } = getViewport(camera, { ...layout, height: 400 });
    expect(coordinates.filter((coordinate) => containsCoordinate(bounds, coordinate))).toEqual(coordinates);
  });

  it('fits the densest area of points that span continents', () => {
    const nearbyPoints = [seoul, { lat: 35.18, lng: 129.08 }, { lat: 35.68, lng: 139.77 }];
    const coordinates = [{ lat: 52.52, lng: 13.4 }, ...nearbyPoints, { lat: 40.71, lng: -74.01 }];

    const camera = resolveCamera({ coordinates }, layout);

    expect(camera).toEqual(resolveCamera({ coordinates: nearbyPoints }, layout));
  });

  it('shows a single point at street zoom', () => {
    expect(resolveCamera({ coordinates: [seoul] }, layout).zoom).toBe(STREET_ZOOM);
  });

  it('keeps the current zoom when a move has none', () => {
    expect(resolveCamera({ center: seoul }, layout, 12)).toEqual({ center: seoul, zoom: 12 });
  });
});

describe('getViewport', () => {
  it('extends the bounds under the padding', () => {
    const padding = { ...NO_PADDING, bottom: 422 };

    const { bounds } = getViewport({ center: seoul, zoom: 15 }, { ...layout, padding });

    expect((seoul.lat - bounds.south) / (bounds.north - seoul.lat)).toBeCloseTo(3, 2);
  });

  it('covers all longitudes when the view is wider than the world', () => {
    const { bounds } = getViewport({ center: seoul, zoom: 1 }, { ...layout, width: 1024 });

    expect(bounds).toMatchObject({ west: -180, east: 180 });
  });
});
