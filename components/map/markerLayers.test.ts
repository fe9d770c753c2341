import fc from 'fast-check';

import type { PlaceMarker } from '@/adapters/map';
import { buildMarkerLayers, getPressedIds } from '@/components/map/markerLayers';
import { buildMarker, buildSpiral, layout, seoul, showMarkers } from '@/test/support/markers';
import { containsCoordinate } from '@/utils/geo';
import { getViewport } from '@/utils/viewport';

function sumCounts(visibleMarkers: ReturnType<typeof showMarkers>): number {
  return visibleMarkers.reduce((sum, { marker }) => sum + (marker.kind === 'cluster' ? marker.count : 1), 0);
}

describe('2,000 own pins', () => {
  const pins = buildSpiral(2000, 0.05);
  const layers = buildMarkerLayers(pins);
  const cameras = fc.record({
    center: fc.integer({ min: 0, max: 1999 }).map((index) => pins[index].coordinate),
    zoom: fc.integer({ min: 10, max: 200 }).map((tenths) => tenths / 10),
  });

  it('show as at most 150 markers at any camera, with a nearby layer and a selection', () => {
    const crowdedLayers = buildMarkerLayers([...pins, ...buildSpiral(500, 0.05, 'nearby')]);

    fc.assert(
      fc.property(cameras, (camera) => {
        expect(showMarkers(crowdedLayers, camera, 'own-7').length).toBeLessThanOrEqual(150);
      }),
      { seed: 1 },
    );
  });

  it('are each in exactly one marker while they are in view', () => {
    fc.assert(
      fc.property(cameras, (camera) => {
        const { bounds } = getViewport(camera, layout);
        const isInView = ({ coordinate }: PlaceMarker) => containsCoordinate(bounds, coordinate);

        const members = showMarkers(layers, camera).flatMap((visibleMarker) => visibleMarker.members);

        expect(
          members
            .filter(isInView)
            .map(({ id }) => id)
            .sort(),
        ).toEqual(
          pins
            .filter(isInView)
            .map(({ id }) => id)
            .sort(),
        );
      }),
      { seed: 1 },
    );
  });

  it.each([1, 5, 9, 11, 12])('sum to 2,000 at zoom %d, where all are in view', (zoom) => {
    expect(sumCounts(showMarkers(layers, { center: seoul, zoom }))).toBe(2000);
  });

  it('show the selected pin outside its cluster and count it once', () => {
    const visibleMarkers = showMarkers(layers, { center: seoul, zoom: 5 }, 'own-7');

    expect(visibleMarkers.map(({ marker }) => marker)).toMatchObject([
      { kind: 'cluster', count: 1999 },
      { id: 'own-7', isSelected: true },
    ]);
  });
});

describe('markers at one position', () => {
  const visits = ['visit-1', 'visit-2', 'visit-3'].map((id) => buildMarker(id, seoul));

  it.each([5, 16, 20])('report all their ids in one press at zoom %d', (zoom) => {
    const layers = buildMarkerLayers([...visits, buildMarker('other-shop', seoul)]);

    const pressedIds = showMarkers(layers, { center: seoul, zoom }).map((pressed) =>
      getPressedIds(layers, pressed),
    );

    expect(pressedIds).toEqual([['visit-1', 'visit-2', 'visit-3', 'other-shop']]);
  });

  it('report a nearby place that lies under a pin', () => {
    const layers = buildMarkerLayers([buildMarker('disc', seoul, 'nearby'), buildMarker('pin', seoul)]);

    const [, pin] = showMarkers(layers, { center: seoul, zoom: 16 });

    expect(getPressedIds(layers, pin)).toEqual(['pin', 'disc']);
  });
});

describe('a cluster', () => {
  const pair = [buildMarker('first', seoul), buildMarker('second', { ...seoul, lng: seoul.lng + 0.001 })];

  it('splits at its expansion camera', () => {
    const layers = buildMarkerLayers(pair);
    const [cluster] = showMarkers(layers, { center: seoul, zoom: 10 });

    const visibleMarkers = showMarkers(layers, cluster.expansionCamera!);

    expect(visibleMarkers.map(({ marker }) => marker.id).sort()).toEqual(['first', 'second']);
  });

  it('of two becomes two pins when one is selected', () => {
    const visibleMarkers = showMarkers(buildMarkerLayers(pair), { center: seoul, zoom: 10 }, 'first');

    expect(visibleMarkers.map(({ marker }) => marker.kind)).toEqual(['own', 'own']);
  });

  it('never merges a pin with nearby places', () => {
    const layers = buildMarkerLayers([...buildSpiral(50, 0.001, 'nearby'), buildMarker('pin', seoul)]);

    const visibleMarkers = showMarkers(layers, { center: seoul, zoom: 10 });

    expect(visibleMarkers.map(({ marker }) => marker.id)).toEqual(['nearby-0', 'pin']);
  });
});

it('shows the pins on both sides of the antimeridian', () => {
  const layers = buildMarkerLayers([
    buildMarker('west', { lat: -16.8, lng: 179.99 }),
    buildMarker('east', { lat: -16.8, lng: -179.99 }),
  ]);

  const visibleMarkers = showMarkers(layers, { center: { lat: -16.8, lng: 180 }, zoom: 14 });

  expect(visibleMarkers.map(({ marker }) => marker.id)).toEqual(['west', 'east']);
});
