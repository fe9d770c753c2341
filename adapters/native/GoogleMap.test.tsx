import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { MapHandle, MapProps } from '@/adapters/map';
import { GoogleMap } from '@/adapters/native/GoogleMap';

const mockNativeMap = { animateCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function StubMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return createElement(View, { ...props, testID: 'native-map' });
  }
  const StubMarker = (props) => createElement(View, { ...props, testID: 'native-marker' });
  return { __esModule: true, default: StubMapView, Marker: StubMarker };
});
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
// Jest does not resolve image files that exist only with a scale suffix.
jest.mock('@/assets/markers/light', () => ({ own: { noodles: 1 }, cluster: { 2: 2, 20: 20, 30: 30 } }));
jest.mock('@/assets/markers/dark', () => ({}));

const seoul = { lat: 37.5665, lng: 126.978 };
const baseMarker = { id: 'marker', coordinate: seoul, accessibilityLabel: 'Marker' };
const bitmapProp = Platform.OS === 'ios' ? 'icon' : 'image';

async function renderMap(props: Partial<MapProps>) {
  render(
    <GoogleMap
      testID="map"
      colorScheme="light"
      initialCamera={{ center: seoul, zoom: 14 }}
      markers={[]}
      {...props}
    />,
  );
  await act(async () =>
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } }),
  );
  return screen.getByTestId('native-map');
}

beforeEach(() => mockNativeMap.animateCamera.mockClear());

describe('GoogleMap', () => {
  it('holds a camera move until the native map is ready', async () => {
    const ref = createRef<MapHandle>();
    const nativeMap = await renderMap({ ref });
    act(() => ref.current?.moveCamera({ center: { lat: 35, lng: 139 } }));
    expect(mockNativeMap.animateCamera).not.toHaveBeenCalled();

    fireEvent(nativeMap, 'mapReady');

    expect(mockNativeMap.animateCamera.mock.calls).toMatchObject([
      [{ center: { latitude: 35, longitude: 139 }, zoom: 14 }, {}],
    ]);
  });

  it('reports the native camera when a gesture ends', async () => {
    const onCameraIdle = jest.fn();
    const nativeMap = await renderMap({ onCameraIdle });
    mockNativeMap.getCamera.mockResolvedValue({ center: { latitude: 35, longitude: 139 }, zoom: 12 });

    await act(async () => fireEvent(nativeMap, 'regionChangeComplete', {}, { isGesture: true }));

    expect(onCameraIdle.mock.lastCall).toMatchObject([
      { center: { lat: 35, lng: 139 }, zoom: 12, isGesture: true },
    ]);
  });

  it('does not report a marker press as a map press', async () => {
    const onPress = jest.fn();
    const nativeMap = await renderMap({ onPress });

    fireEvent(nativeMap, 'press', { nativeEvent: { action: 'marker-press', coordinate: {} } });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('anchors a pin at its tip', async () => {
    await renderMap({ markers: [{ ...baseMarker, kind: 'own', artwork: 'noodles' }] });

    expect(screen.getByTestId('native-marker').props).toMatchObject({
      [bitmapProp]: 1,
      anchor: { x: 0.5, y: 0.9 },
    });
  });

  it('draws a cluster of 29 with the 20+ image', async () => {
    await renderMap({ markers: [{ ...baseMarker, kind: 'cluster', count: 29 }] });

    expect(screen.getByTestId('native-marker').props[bitmapProp]).toBe(20);
  });
});
