import { useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { CameraTarget, Coordinate, MapHandle, MapMarker } from '@/adapters/map';
import { BaseMap } from '@/components/map/BaseMap';
import type { MarkerArtworkName } from '@/constants/artwork';
import { radii } from '@/constants/theme';
import { STREET_ZOOM } from '@/utils/viewport';

interface MiniMapPlace {
  coordinate: Coordinate;
  artwork: MarkerArtworkName;
  accessibilityLabel: string;
}

interface MiniMapProps {
  /** One place is drawn as a pin, 2 to 12 as numbered stops, and more as discs. */
  places: readonly MiniMapPlace[];
  /** The place to centre on. Without it, all places are shown. */
  selectedIndex?: number | null;
  /** Joins the places with a line. */
  hasPath?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The highest number that has a marker image. */
const MAX_STOP_NUMBER = 12;

function buildMarkers(places: readonly MiniMapPlace[], selectedIndex: number | null): MapMarker[] {
  return places.map(({ coordinate, artwork, accessibilityLabel }, index) => {
    const marker = { id: String(index), coordinate, accessibilityLabel };
    if (places.length === 1) return { ...marker, kind: 'own', artwork };
    const isSelected = index === selectedIndex;
    if (places.length > MAX_STOP_NUMBER) return { ...marker, kind: 'nearby', artwork, isSelected };
    return {
      ...marker,
      kind: 'stop',
      number: index + 1,
      isSelected,
      isDimmed: selectedIndex !== null && !isSelected,
    };
  });
}

/** A map snippet. It ignores touches, so the screen around it keeps scrolling. */
export function MiniMap({ places, selectedIndex = null, hasPath = false, style }: MiniMapProps) {
  const mapRef = useRef<MapHandle>(null);
  const coordinates = places.map(({ coordinate }) => coordinate);
  const center = selectedIndex === null ? undefined : coordinates[selectedIndex];
  const target: CameraTarget = center ? { center, zoom: STREET_ZOOM } : { coordinates };

  const showTarget = useLatestCallback(() => {
    if ('center' in target) mapRef.current?.moveCamera(target);
    else mapRef.current?.fitCoordinates(target.coordinates);
  });
  const targetKey = JSON.stringify(target);
  useEffect(() => showTarget(), [targetKey, showTarget]);

  return (
    <BaseMap
      ref={mapRef}
      testID="mini-map"
      initialCamera={target}
      markers={buildMarkers(places, selectedIndex)}
      polyline={hasPath ? coordinates : undefined}
      isInteractive={false}
      style={[styles.map, style]}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: radii.card },
});
