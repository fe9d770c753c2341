import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { limits } from '@/api/limits';
import { useNearbyPlaces } from '@/api/places';
import { createLocalPlace } from '@/api/postDraft';
import type { Schemas } from '@/api/types';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceRow } from '@/components/place/PlaceRow';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { type Coordinate, getDistanceM } from '@/utils/geo';
import { createTextSchema } from '@/utils/validation';

const SUGGESTION_RADIUS_M = 50;

const nameFormSchema = z.object({ name: createTextSchema(limits.PostPlaceInput.name) });

interface MapPointPanelProps {
  point: Coordinate;
  initialName?: string;
  cachedPlaces: Schemas['Place'][];
  onPick: (place: Schemas['Place']) => void;
}

/** Offers the existing places around a tapped point first, then a name for a new one. */
export function MapPointPanel({
  point,
  initialName = '',
  cachedPlaces,
  onPick,
}: MapPointPanelProps): ReactElement {
  const { t } = useTranslation();
  const { data: indexedPlaces = [] } = useNearbyPlaces(point, { radius: SUGGESTION_RADIUS_M });
  const placesById = new Map([...cachedPlaces, ...indexedPlaces].map((place) => [place.id, place]));
  const suggestions = [...placesById.values()]
    .filter((place) => getDistanceM(point, place) <= SUGGESTION_RADIUS_M)
    .map((place) => ({ ...place, distanceM: getDistanceM(point, place) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name: initialName } });
  const submitName = form.handleSubmit(({ name }) => onPick(createLocalPlace(randomUUID(), name, point)));

  return (
    <View style={styles.panel}>
      {suggestions.length > 0 && (
        <>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.suggestions}>
            <Text variant="bodyStrong" role="heading" style={styles.gutter}>
              {t('postEditor.point.suggestions')}
            </Text>
            {suggestions.map((place) => (
              <PlaceRow key={place.id} place={place} onPress={() => onPick(place)} />
            ))}
            <PlaceAttribution places={suggestions} style={styles.gutter} />
          </ScrollView>
          <Divider />
        </>
      )}
      <View style={[styles.form, styles.gutter]}>
        <FormTextField
          control={form.control}
          name="name"
          label={t(suggestions.length > 0 ? 'postEditor.point.otherName' : 'postEditor.point.name')}
          placeholder={t('postEditor.point.placeholder')}
          hint={t('postEditor.point.privacy')}
          returnKeyType="done"
          onSubmitEditing={() => void submitName()}
        />
        <Button label={t('postEditor.point.add')} onPress={submitName} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingBottom: spacing.md },
  suggestions: { flexGrow: 0, maxHeight: 204, marginTop: spacing.lg },
  form: { gap: spacing.md, paddingTop: spacing.md },
  gutter: { paddingHorizontal: spacing.gutter },
});
