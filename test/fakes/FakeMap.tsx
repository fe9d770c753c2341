import { act, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Camera, Coordinate, MapAdapterProps, MapMarker } from '@/adapters/map';
import { type CameraMove, getViewport, NO_PADDING, resolveCamera } from '@/utils/viewport';

const MAP_SIZE = { width: 390, height: 844 };
const STATE_TEST_ID = 'fake-map-state';

interface FakeMapState extends Pick<MapAdapterProps, 'polyline' | 'userPosition'> {
  camera: Camera;
  markers: readonly MapMarker[];
}

interface FakeMapController {
  state: FakeMapState;
  pressPoint: (coordinate: Coordinate) => void;
  dragCamera: (move: CameraMove) => void;
}

/** Renders each marker as a button named by its `accessibilityLabel`, with the test id `map-marker-<kind>`. */
export function FakeMap({ ref, markers, polyline, userPosition, ...props }: MapAdapterProps) {
  const layout = { ...MAP_SIZE, padding: { ...NO_PADDING, ...props.padding } };
  const [idleState, setIdleState] = useState({
    camera: resolveCamera(props.initialCamera, layout),
    isGesture: false,
  });

  function applyMove(move: CameraMove, isGesture: boolean) {
    setIdleState(({ camera }) => ({ camera: resolveCamera(move, layout, camera.zoom), isGesture }));
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => applyMove(camera, false),
    fitCoordinates: (coordinates) => applyMove({ coordinates }, false),
  }));

  const reportIdle = useLatestCallback(({ camera, isGesture }: typeof idleState) => {
    props.onCameraIdle?.({ ...getViewport(camera, layout), isGesture });
  });
  useEffect(() => reportIdle(idleState), [idleState, reportIdle]);

  const controller: FakeMapController = {
    state: { camera: idleState.camera, markers, polyline, userPosition },
    pressPoint: (coordinate) => props.onPress?.(coordinate),
    dragCamera: (move) => applyMove(move, true),
  };

  return (
    <View testID={props.testID} pointerEvents={props.isInteractive === false ? 'none' : 'auto'}>
      <View testID={STATE_TEST_ID} {...{ controller }} />
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID={`map-marker-${marker.kind}`}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          accessibilityState={{ selected: marker.isSelected ?? false }}
          onPress={() => props.onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

/** Returns the controller of the last visible map, which is the one on the topmost screen. */
function getController(): FakeMapController {
  return screen.getAllByTestId(STATE_TEST_ID).at(-1)?.props.controller;
}

export function getMapState(): FakeMapState {
  return getController().state;
}

export function pressMapPoint(coordinate: Coordinate): void {
  const controller = getController();
  act(() => controller.pressPoint(coordinate));
}

/** Moves the camera as a user's gesture does. */
export function dragMapCamera(move: CameraMove): void {
  const controller = getController();
  act(() => controller.dragCamera(move));
}
