import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import type { CameraTarget, Coordinate, MapPadding, PlaceMarker } from '@/adapters/map';
import { ClusteredMap } from '@/components/map/ClusteredMap';
import { floatingShadow, radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';

import { DirectionsButton } from './DirectionsButton';
import { PlaceAttribution } from './PlaceAttribution';
import { buildPlaceMarker, type MapPlace } from './placeMarkers';
import { PlaceRow } from './PlaceRow';

interface PlacesMapProps<Place> {
  /** A repeated place gets one pin. The camera fits the first non-empty list; change `key` to fit again. */
  places: readonly Place[];
  /** Defaults to `own`, the teardrop. */
  getMarkerKind?: (place: Place) => PlaceMarker['kind'];
  /** Makes the card of a selected place pressable. */
  onPlacePress?: (place: Place) => void;
  /** Further lines in the card, without controls. */
  renderDetails?: (place: Place) => ReactNode;
  /** Overrides the camera that fits `places`. */
  initialCamera?: CameraTarget;
  userPosition?: Coordinate;
  /** The edges that other views cover. The card stays above `bottom`. */
  padding?: Partial<MapPadding>;
  /** Defaults to `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

/** Places on a clustered map, with a card for the pressed ones. It needs no session. */
export function PlacesMap<Place extends MapPlace>({
  places,
  getMarkerKind,
  onPlacePress,
  renderDetails,
  initialCamera,
  userPosition,
  padding,
  style,
}: PlacesMapProps<Place>): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const placesById = new Map(places.map((place) => [place.id, place]));
  const markers = [...placesById.values()].map((place) =>
    buildPlaceMarker(place, getMarkerKind?.(place) ?? 'own', language),
  );
  const selectedPlaces = selectedIds.flatMap((id) => placesById.get(id) ?? []);

  return (
    <View style={[style ?? styles.fill, styles.frame]}>
      <ClusteredMap
        key={String(places.length === 0)}
        testID="places-map"
        initialCamera={initialCamera ?? { coordinates: places }}
        markers={markers}
        selectedId={selectedPlaces[0]?.id}
        userPosition={userPosition}
        padding={padding}
        onMarkersPress={setSelectedIds}
        onPress={() => setSelectedIds([])}
      />
      <View style={[styles.overlay, { bottom: (padding?.bottom ?? 0) + spacing.sm }]}>
        {selectedPlaces.length > 0 && (
          <View style={styles.card}>
            <ScrollView nestedScrollEnabled>
              {selectedPlaces.map((place) => (
                <PlaceRow
                  key={place.id}
                  place={place}
                  onPress={onPlacePress && (() => onPlacePress(place))}
                  trailing={<DirectionsButton place={place} />}
                  style={styles.row}
                >
                  {renderDetails?.(place)}
                </PlaceRow>
              ))}
            </ScrollView>
          </View>
        )}
        <PlaceAttribution places={places} isOverMap />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  frame: { overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  // The bottom margin keeps the map provider's logo visible.
  card: {
    maxHeight: 220,
    marginBottom: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  row: { paddingHorizontal: spacing.md },
}));
