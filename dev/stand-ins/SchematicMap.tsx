import { Map as PigeonMap, type Point } from 'pigeon-maps';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Coordinate, MapAdapterProps } from '@/adapters/map';
import { MapFrame, type MapSurfaceProps } from '@/adapters/MapFrame';
import { getMarkerImage, getUserPositionImage } from '@/adapters/markerImages';
import { mapPalettes } from '@/constants/mapColors';
import { palettes } from '@/constants/theme';
import { getDistanceM, wrapLongitude } from '@/utils/geo';
import { getOffsetCoordinate, getViewport, MAX_ZOOM, MIN_ZOOM, resolveCamera } from '@/utils/viewport';

import { SchematicMarker, SchematicPolyline, SchematicTile } from './SchematicLayers';
import { getTileUrl, MIN_CITY_ZOOM } from './schematicTiles';

/** pigeon-maps has an inline grey background, which would show while tiles load. */
const TRANSPARENT_MAP_CSS = 'div:has(> .pigeon-tiles-box) { background: none !important; }';

function toCoordinate([lat, lng]: Point): Coordinate {
  return { lat, lng: wrapLongitude(lng) };
}

function SchematicSurface(props: MapSurfaceProps) {
  const { layout, cameraMove, colorScheme, markers, polyline, userPosition, isInteractive = true } = props;
  const [idleState, setIdleState] = useState(() => ({
    camera: resolveCamera(props.initialCamera, layout),
    isGesture: false,
  }));
  const [appliedMove, setAppliedMove] = useState<typeof cameraMove>(null);
  const isAnimatingRef = useRef(false);
  const { camera } = idleState;

  if (cameraMove && cameraMove !== appliedMove) {
    setAppliedMove(cameraMove);
    setIdleState({ camera: resolveCamera(cameraMove, layout, camera.zoom), isGesture: false });
  }

  const reportIdle = useLatestCallback(({ camera: idleCamera, isGesture }: typeof idleState) => {
    props.onCameraIdle?.({ ...getViewport(idleCamera, layout), isGesture });
  });
  useEffect(() => reportIdle(idleState), [idleState, reportIdle]);

  // pigeon-maps has no padding, so its centre is the middle of the whole view.
  const { padding } = layout;
  const offsetX = (padding.right - padding.left) / 2;
  const offsetY = (padding.bottom - padding.top) / 2;
  const viewCenter = getOffsetCoordinate(camera, offsetX, offsetY);

  /** A reported view that differs from the requested one comes from a gesture. */
  function handleBoundsChanged({ center, zoom }: { center: Point; zoom: number }) {
    const isRequestedView =
      getDistanceM(toCoordinate(center), viewCenter) < 1 && Math.abs(zoom - camera.zoom) < 0.01;
    if (isAnimatingRef.current || isRequestedView) return;
    const paddedCenter = getOffsetCoordinate({ center: toCoordinate(center), zoom }, -offsetX, -offsetY);
    setIdleState({ camera: { center: paddedCenter, zoom }, isGesture: true });
  }

  function toPoint({ lat, lng }: Coordinate): Point {
    return [lat, wrapLongitude(lng, viewCenter.lng)];
  }

  const colors = mapPalettes[colorScheme];
  const backgroundColor = Math.round(camera.zoom) < MIN_CITY_ZOOM ? colors.water : colors.land;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <style>{TRANSPARENT_MAP_CSS}</style>
      <PigeonMap
        width={layout.width}
        height={layout.height}
        center={toPoint(viewCenter)}
        zoom={camera.zoom}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        zoomSnap={false}
        attribution={false}
        mouseEvents={isInteractive}
        touchEvents={isInteractive}
        tileComponent={SchematicTile}
        provider={(x, y, zoom) => getTileUrl(x, y, zoom, colorScheme)}
        onAnimationStart={() => (isAnimatingRef.current = true)}
        onAnimationStop={() => (isAnimatingRef.current = false)}
        onBoundsChanged={handleBoundsChanged}
        onClick={({ latLng }) => props.onPress?.(toCoordinate(latLng))}
      >
        {polyline && (
          <SchematicPolyline points={polyline.map(toPoint)} color={palettes[colorScheme].accent} />
        )}
        {userPosition && (
          <SchematicMarker anchor={toPoint(userPosition)} image={getUserPositionImage(colorScheme)} />
        )}
        {markers.map((marker) => (
          <SchematicMarker
            key={marker.id}
            anchor={toPoint(marker.coordinate)}
            image={getMarkerImage(marker, colorScheme)}
            marker={marker}
            onPress={isInteractive ? () => props.onMarkerPress?.(marker.id) : undefined}
          />
        ))}
      </PigeonMap>
      <Text
        style={[
          styles.label,
          {
            color: colors.label,
            backgroundColor: colors.land,
            left: padding.left + 10,
            bottom: padding.bottom + 6,
          },
        ]}
      >
        Schematic preview
      </Text>
    </View>
  );
}

/** Stands in for Google Maps in the browser preview. Its streets are imaginary and it needs no network. */
export function SchematicMap(props: MapAdapterProps) {
  return <MapFrame {...props} Surface={SchematicSurface} />;
}

const styles = StyleSheet.create({
  label: { position: 'absolute', paddingHorizontal: 4, borderRadius: 4, fontSize: 10, pointerEvents: 'none' },
});
