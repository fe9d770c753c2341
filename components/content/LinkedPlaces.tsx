import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isLocalPlace } from '@/api/postDraft';
import type { Schemas } from '@/api/types';
import { MiniMap } from '@/components/map/MiniMap';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { buildPlaceMarker } from '@/components/place/placeMarkers';
import { PlaceName } from '@/components/place/PlaceName';
import { PlaceMetadata } from '@/components/place/PlaceRow';
import { StopNumber } from '@/components/route/StopNumber';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatNamePair } from '@/utils/labels';

/** A mini map above its places. A row centres the map on its place, and its chevron opens the place. */
export function LinkedPlaces({ places }: { places: readonly Schemas['Place'][] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = places.findIndex(({ id }) => id === selectedId);
  const isNumbered = places.length > 1;

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <MiniMap
          places={places.map((place) => buildPlaceMarker(place, 'own', language))}
          selectedIndex={selectedIndex < 0 ? null : selectedIndex}
          style={styles.map}
        />
        {places.map((place, index) => {
          const isSelected = place.id === selectedId;
          const isDimmed = selectedIndex >= 0 && !isSelected;
          const canOpen = !isLocalPlace(place);
          const openPlace = (): void => router.push(`/place/${place.id}`);
          return (
            <View key={place.id} style={[styles.row, isSelected && styles.selectedRow]}>
              <Touchable
                aria-label={
                  isNumbered ? t('content.showOnMap', { name: formatNamePair(place, language) }) : undefined
                }
                // The map already shows a single place, so its row opens it.
                onPress={
                  !isNumbered && canOpen ? openPlace : () => setSelectedId(isSelected ? null : place.id)
                }
                style={styles.rowContent}
              >
                {isNumbered && <StopNumber index={index} isDimmed={isDimmed} />}
                <View style={styles.names}>
                  <PlaceName place={place} />
                  <PlaceMetadata place={place} />
                </View>
              </Touchable>
              {canOpen && (
                <IconButton
                  icon="chevron-forward"
                  size={18}
                  color="secondaryText"
                  accessibilityLabel={t('content.openPlace', { name: place.nameOriginal })}
                  onPress={openPlace}
                />
              )}
            </View>
          );
        })}
      </Card>
      <PlaceAttribution places={places} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  card: { padding: 0, gap: 0 },
  map: { height: 150, borderRadius: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  selectedRow: { backgroundColor: colors.accentTint },
  rowContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  names: { flex: 1 },
}));
