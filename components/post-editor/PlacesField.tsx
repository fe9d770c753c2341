import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCachedPlaces } from '@/api/cachedPlaces';
import type { Schemas } from '@/api/types';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceName } from '@/components/place/PlaceName';
import { PlacePickerSheet } from '@/components/place/PlacePickerSheet';
import { StopNumber } from '@/components/route/StopNumber';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { MapPointSheet } from './MapPointSheet';
import { type PostFieldProps, postLimits } from './postFormSchema';

export function PlacesField({ control }: PostFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'places' });
  const places = field.value;
  const cachedPlaces = useCachedPlaces();
  const [openSheet, setOpenSheet] = useState<'search' | 'map'>();
  /** The text of a search that lacked the place, offered as the name of a new one. */
  const [searchText, setSearchText] = useState('');
  const isFull = places.length >= postLimits.places.maxItems;

  function closeSheet(): void {
    setOpenSheet(undefined);
    setSearchText('');
  }

  function continueOnMap(text: string): void {
    setSearchText(text);
    setOpenSheet('map');
  }

  function addPlace(place: Schemas['Place']): void {
    closeSheet();
    // The distance from the phone would be wrong by the time that the post is shown.
    if (!places.some(({ id }) => id === place.id))
      field.onChange([...places, { ...place, distanceM: undefined }]);
  }

  return (
    <Field
      label={t('postEditor.places.label')}
      hint={isFull ? t('postEditor.places.limit', { maxCount: places.length }) : undefined}
      error={fieldState.error?.message}
    >
      <Card style={[styles.card, fieldState.invalid && styles.invalid]}>
        {places.map((place, index) => (
          <View key={place.id}>
            <View style={styles.row}>
              <StopNumber index={index} />
              <View style={styles.name}>
                <PlaceName place={place} />
              </View>
              <IconButton
                icon="close"
                size={20}
                color="secondaryText"
                accessibilityLabel={t('postEditor.remove', { name: place.nameOriginal })}
                onPress={() => field.onChange(places.filter((other) => other !== place))}
              />
            </View>
            <Divider />
          </View>
        ))}
        <View style={styles.actions}>
          {(['search', 'map'] as const).map((sheet) => (
            <Button
              key={sheet}
              variant="text"
              size="small"
              icon={sheet === 'search' ? 'search-outline' : 'location-outline'}
              label={t(`postEditor.places.${sheet}`)}
              isDisabled={isFull}
              onPress={() => setOpenSheet(sheet)}
              style={styles.action}
            />
          ))}
        </View>
      </Card>
      <PlaceAttribution places={places} />
      {openSheet === 'search' && (
        <PlacePickerSheet
          center={places.at(-1)}
          offlinePlaces={cachedPlaces}
          onPickOnMap={continueOnMap}
          onPick={addPlace}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'map' && (
        <MapPointSheet
          center={places.at(-1)}
          initialName={searchText}
          cachedPlaces={cachedPlaces}
          onPick={addPlace}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: 2, paddingHorizontal: 14 },
  invalid: { borderColor: colors.error },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md, paddingVertical: spacing.xs },
  name: { flex: 1, marginLeft: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter },
  action: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
}));
