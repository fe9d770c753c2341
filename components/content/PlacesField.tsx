import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlacePickerSheet } from '@/components/place/PlacePickerSheet';
import { PlaceRow } from '@/components/place/PlaceRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';

interface PlacesFieldProps {
  addLabel: string;
  value: readonly Schemas['Place'][];
  onChange: (places: Schemas['Place'][]) => void;
  maxCount: number;
}

/** The optional places of a snap or story. */
export function PlacesField({ addLabel, value, onChange, maxCount }: PlacesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const getOtherPlaces = (placeId: string): Schemas['Place'][] => value.filter(({ id }) => id !== placeId);
  return (
    <View>
      {value.map((place) => (
        <PlaceRow
          key={place.id}
          place={{ ...place, distanceM: undefined }}
          style={styles.row}
          trailing={
            <IconButton
              icon="close"
              size={20}
              color="secondaryText"
              accessibilityLabel={t('content.removePlace', { name: place.nameOriginal })}
              onPress={() => onChange(getOtherPlaces(place.id))}
            />
          }
        />
      ))}
      <PlaceAttribution places={value} />
      {value.length < maxCount && (
        <ListRow
          icon="location-outline"
          label={addLabel}
          value={t('content.optional')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <PlacePickerSheet
          onClose={() => setIsPicking(false)}
          onPick={(place) => {
            onChange([...getOtherPlaces(place.id), place]);
            setIsPicking(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, marginRight: -12 },
});
