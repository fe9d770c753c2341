import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import type { Camera, Coordinate, MapAdapterProps } from '@/adapters/map';
import { MapFrame, type MapSurfaceProps } from '@/adapters/MapFrame';
import { getMarkerImage, getUserPositionImage, type MarkerImage } from '@/adapters/markerImages';
import { googleMapStyles } from '@/adapters/native/googleMapStyles';
import { palettes } from '@/constants/theme';
import { type CameraMove, getViewport, MAX_ZOOM, MIN_ZOOM, resolveCamera } from '@/utils/viewport';

const CAMERA_ANIMATION_MS = 350;

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

function toNativeCamera({ center, zoom }: Camera) {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/**
 * Android implements only `image`. On iOS `image` loads into a view, which stays blank unless
 * `tracksViewChanges` redraws it on every frame, whereas `icon` sets the marker's bitmap directly.
 */
function getImageProps({ source, anchor, zIndex }: MarkerImage) {
  const bitmap = Platform.OS === 'ios' ? { icon: source } : { image: source };
  return { ...bitmap, anchor, zIndex, tracksViewChanges: false };
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

function GoogleMapSurface(props: MapSurfaceProps) {
  const { layout, cameraMove, colorScheme, markers, polyline, userPosition } = props;
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => resolveCamera(props.initialCamera, layout));
  const zoomRef = useRef(initialCamera.zoom);
  const [isReady, setIsReady] = useState(false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isMotionReduced = useReducedMotion();

  const applyCameraMove = useLatestCallback((move: CameraMove) => {
    const camera = toNativeCamera(resolveCamera(move, layout, zoomRef.current));
    if (isMotionReduced) mapRef.current?.setCamera(camera);
    else mapRef.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
  });

  useEffect(() => {
    if (isReady && cameraMove) applyCameraMove(cameraMove);
  }, [isReady, cameraMove, applyCameraMove]);

  function reportCamera(camera: Camera, isGesture: boolean) {
    zoomRef.current = camera.zoom;
    props.onCameraIdle?.({ ...getViewport(camera, layout), isGesture });
  }

  // The event's region has no zoom, so the camera is read instead. The read rejects once the map has unmounted.
  async function reportNativeCamera(isGesture: boolean) {
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;
    reportCamera({ center: toCoordinate(camera.center), zoom: camera.zoom }, isGesture);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={googleMapStyles[colorScheme]}
      userInterfaceStyle={colorScheme}
      initialCamera={toNativeCamera(initialCamera)}
      mapPadding={layout.padding}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // getViewport requires a north-up, untilted camera.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => {
        // Android repeats this event when the view is attached again.
        if (!isReady) reportCamera(initialCamera, false);
        setIsReady(true);
      }}
      onRegionChangeComplete={(_region, { isGesture = false }) => void reportNativeCamera(isGesture)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') props.onPress?.(toCoordinate(nativeEvent.coordinate));
      }}
    >
      {polyline && polyline.length > 1 && (
        <Polyline
          coordinates={polyline.map(toLatLng)}
          strokeColor={palettes[colorScheme].accent}
          strokeWidth={4}
          lineJoin="round"
        />
      )}
      {userPosition && (
        <Marker
          coordinate={toLatLng(userPosition)}
          tappable={false}
          {...getImageProps(getUserPositionImage(colorScheme))}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          identifier={marker.id}
          coordinate={toLatLng(marker.coordinate)}
          // Screen readers announce only `title`, which also opens an info window on each press.
          title={isScreenReaderEnabled ? marker.accessibilityLabel : undefined}
          stopPropagation
          onPress={() => props.onMarkerPress?.(marker.id)}
          {...getImageProps(getMarkerImage(marker, colorScheme))}
        />
      ))}
    </MapView>
  );
}

export function GoogleMap(props: MapAdapterProps) {
  return <MapFrame {...props} Surface={GoogleMapSurface} />;
}
