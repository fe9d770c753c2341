import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { MiniMap } from '@/components/map/MiniMap';
import { buildPlaceMarker } from '@/components/place/placeMarkers';
import { useIsNarrow } from '@/components/place/useIsNarrow';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useDirectionsMenu } from '@/hooks/useDirectionsMenu';
import { useLanguage } from '@/hooks/useLanguage';

import { TaxiCardSheet } from './TaxiCardSheet';

/** The map snippet, and the two ways to get there. */
export function LocationSection({ place }: { place: Schemas['Place'] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showDirectionsMenu = useDirectionsMenu();
  const isNarrow = useIsNarrow();
  const [isTaxiCardOpen, setIsTaxiCardOpen] = useState(false);
  return (
    <View style={styles.section}>
      <View>
        <MiniMap places={[buildPlaceMarker(place, 'own', language)]} />
        <Touchable
          aria-label={t('placeDetail.showOnMap')}
          onPress={() => router.dismissTo({ pathname: '/', params: { focusPlaceId: place.id } })}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'navigate-outline'}
          label={t('place.directions.title')}
          onPress={() => showDirectionsMenu(place)}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'car-outline'}
          label={t('placeDetail.taxi.open')}
          onPress={() => setIsTaxiCardOpen(true)}
          style={styles.button}
        />
      </View>
      {isTaxiCardOpen && <TaxiCardSheet place={place} onClose={() => setIsTaxiCardOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
