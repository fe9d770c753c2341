import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { type Adapters, AdaptersContext } from '@/adapters';
import type { PlaceMarker } from '@/adapters/map';
import { ClusteredMap } from '@/components/map/ClusteredMap';
import { MiniMap } from '@/components/map/MiniMap';
import '@/locales';
import { dragMapCamera, FakeMap, getMapState, pressMapPoint } from '@/test/fakes/FakeMap';

const myeongdong = { lat: 37.5625, lng: 126.9856 };
const euljiro = { lat: 37.5663, lng: 126.9917 };
const cityCamera = { center: myeongdong, zoom: 9 };
const noodleShop: PlaceMarker = {
  id: 'noodles',
  kind: 'own',
  artwork: 'noodles',
  coordinate: myeongdong,
  accessibilityLabel: 'Noodle shop',
};
const cafe: PlaceMarker = {
  id: 'cafe',
  kind: 'own',
  artwork: 'cafe',
  coordinate: euljiro,
  accessibilityLabel: 'Cafe',
};

function MapProvider({ children }: { children: ReactNode }) {
  return <AdaptersContext value={{ MapView: FakeMap } as Adapters}>{children}</AdaptersContext>;
}

function renderMap(element: ReactElement) {
  return render(element, { wrapper: MapProvider });
}

describe('ClusteredMap', () => {
  it('zooms in to the pins of a pressed cluster', () => {
    renderMap(<ClusteredMap initialCamera={cityCamera} markers={[noodleShop, cafe]} />);

    fireEvent.press(screen.getByRole('button', { name: /2 places/ }));

    expect(screen.getAllByTestId('map-marker-own')).toHaveLength(2);
  });

  it('clusters again when a gesture ends', () => {
    renderMap(<ClusteredMap initialCamera={{ center: myeongdong, zoom: 14 }} markers={[noodleShop, cafe]} />);

    dragMapCamera(cityCamera);

    expect(getMapState().markers).toMatchObject([{ kind: 'cluster', count: 2 }]);
  });

  it('reports every marker at the pressed position', () => {
    const onMarkersPress = jest.fn();
    const markers = [noodleShop, { ...cafe, coordinate: myeongdong }];
    renderMap(<ClusteredMap initialCamera={cityCamera} markers={markers} onMarkersPress={onMarkersPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Noodle shop' }));

    expect(onMarkersPress).toHaveBeenCalledWith(['noodles', 'cafe']);
  });

  it('reports a press beside the markers with its coordinate', () => {
    const onPress = jest.fn();
    renderMap(<ClusteredMap initialCamera={cityCamera} markers={[]} onPress={onPress} />);

    pressMapPoint(euljiro);

    expect(onPress).toHaveBeenCalledWith(euljiro);
  });
});

describe('MiniMap', () => {
  it('draws a single place as a pin', () => {
    renderMap(<MiniMap places={[noodleShop]} />);

    expect(getMapState().markers).toMatchObject([{ kind: 'own', artwork: 'noodles' }]);
  });

  it('numbers several places and dims those that are not selected', () => {
    renderMap(<MiniMap places={[noodleShop, cafe]} selectedIndex={1} />);

    expect(getMapState().markers).toMatchObject([
      { number: 1, isDimmed: true },
      { number: 2, isSelected: true },
    ]);
  });

  it('draws discs when there are more places than stop numbers', () => {
    renderMap(<MiniMap places={Array(13).fill(cafe)} />);

    expect(screen.getAllByTestId('map-marker-nearby')).toHaveLength(13);
  });

  it('centres on a newly selected place', () => {
    renderMap(<MiniMap places={[noodleShop, cafe]} />);

    screen.rerender(<MiniMap places={[noodleShop, cafe]} selectedIndex={1} />);

    expect(getMapState().camera.center).toEqual(euljiro);
  });
});
