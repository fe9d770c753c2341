import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseMap } from '@/components/map/BaseMap';
import { MiniMap } from '@/components/map/MiniMap';
import { PlacePickerSheet } from '@/components/place/PlacePickerSheet';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { MarkerArtworkName } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { useOrigin } from '@/hooks/useOrigin';
import type { Coordinate } from '@/utils/geo';
import { MIN_ZOOM, STREET_ZOOM } from '@/utils/viewport';

const REGION_ZOOM = 11;

interface PositionFieldProps {
  value: Coordinate | null;
  artwork: MarkerArtworkName;
  error?: string;
  onChange: (position: Coordinate) => void;
}

function PositionSheet({
  value,
  artwork,
  onChange,
  onClose,
}: PositionFieldProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const [point, setPoint] = useState(value);
  const defaultCamera = origin
    ? { center: origin, zoom: REGION_ZOOM }
    : { center: { lat: 0, lng: 0 }, zoom: MIN_ZOOM };
  const accessibilityLabel = t('correction.position');
  return (
    <Sheet title={t('correction.map.pick')} isFullHeight onClose={onClose}>
      <View style={styles.map}>
        {/* The camera is read once, so the map is remounted when the origin arrives late. */}
        <BaseMap
          key={String(Boolean(point ?? origin))}
          testID="position-map"
          initialCamera={point ? { center: point, zoom: STREET_ZOOM } : defaultCamera}
          markers={
            point ? [{ id: 'point', kind: 'own', artwork, coordinate: point, accessibilityLabel }] : []
          }
          onPress={setPoint}
        />
      </View>
      <View style={styles.footer}>
        <Text color="secondaryText" isCentered>
          {t('correction.map.hint')}
        </Text>
        <Button
          label={t('correction.map.confirm')}
          isDisabled={!point}
          onPress={() => {
            if (point) onChange(point);
            onClose();
          }}
        />
      </View>
    </Sheet>
  );
}

/** A position, tapped on a map or taken from a searched place. */
export function PositionField(props: PositionFieldProps): ReactElement {
  const { value, artwork, error, onChange } = props;
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'map' | 'search'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const label = t('correction.position');
  return (
    <Field label={label} error={error}>
      {value && (
        <MiniMap
          key={`${value.lat},${value.lng}`}
          places={[{ coordinate: value, artwork, accessibilityLabel: label }]}
        />
      )}
      <ChipGroup>
        <Chip icon="map-outline" label={t('correction.map.pick')} onPress={() => setOpenSheet('map')} />
        <Chip icon="search" label={t('correction.map.search')} onPress={() => setOpenSheet('search')} />
      </ChipGroup>
      {openSheet === 'map' && <PositionSheet {...props} onClose={closeSheet} />}
      {openSheet === 'search' && (
        <PlacePickerSheet
          center={value ?? undefined}
          onPick={({ lat, lng }) => {
            onChange({ lat, lng });
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
