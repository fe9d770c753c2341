import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniMap } from '@/components/map/MiniMap';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

import { DirectionsButton } from './DirectionsButton';
import { PlaceAttribution } from './PlaceAttribution';
import { buildPlaceMarker, type MapPlace } from './placeMarkers';
import { PlaceRow } from './PlaceRow';

/** Where an event takes place: a map snippet, a row that opens the place, and directions. */
export function PlaceLocationCard({ place }: { place: MapPlace }): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <MiniMap places={[buildPlaceMarker(place, 'own', language)]} style={styles.map} />
        <PlaceRow
          place={place}
          onPress={() => router.push(`/place/${place.id}`)}
          trailing={<DirectionsButton place={place} />}
          style={styles.row}
        />
      </Card>
      <PlaceAttribution places={[place]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  card: { padding: 0, gap: 0 },
  map: { height: 140, borderRadius: 0 },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
