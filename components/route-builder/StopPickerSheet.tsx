import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceRow } from '@/components/place/PlaceRow';
import { PlacesMap } from '@/components/place/PlacesMap';
import { StopNumber } from '@/components/route/StopNumber';
import { createStop, MAX_STOP_COUNT, type Stop } from '@/components/route/stops';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { showErrorToast } from '@/utils/toast';

const modes = ['list', 'map'] as const;

interface StopPickerSheetProps {
  stops: Stop[];
  onChange: (stops: Stop[]) => void;
  onClose: () => void;
}

/** Chooses stops among the places of the member's uploaded posts, in the order of selection. */
export function StopPickerSheet({ stops, onChange, onClose }: StopPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [mode, setMode] = useState<(typeof modes)[number]>('list');
  const ownPlaces = useOwnPlaces({ text });
  const candidates = ownPlaces.data?.flatMap((ownPlace) => createStop(ownPlace) ?? []);
  const places = candidates?.map(({ place }) => place) ?? [];
  const getStopIndex = ({ id }: Schemas['Place']): number => stops.findIndex(({ place }) => place.id === id);

  function togglePlace({ id }: Schemas['Place']): void {
    const otherStops = stops.filter(({ place }) => place.id !== id);
    if (otherStops.length < stops.length) return onChange(otherStops);
    if (stops.length >= MAX_STOP_COUNT)
      return showErrorToast(t('route.picker.limit', { maxCount: MAX_STOP_COUNT }));
    onChange([...stops, ...(candidates ?? []).filter(({ place }) => place.id === id)]);
  }

  function openPostEditor(): void {
    onClose();
    router.push({ pathname: '/post/new', params: { returnTo: '/route/new' } });
  }

  function renderRow({ place }: Stop): ReactElement {
    const index = getStopIndex(place);
    const indicator =
      index >= 0 ? <StopNumber index={index} /> : <Icon name="ellipse-outline" size={26} color="outline" />;
    return (
      <Touchable role="checkbox" aria-checked={index >= 0} onPress={() => togglePlace(place)}>
        <PlaceRow place={place} trailing={indicator} />
      </Touchable>
    );
  }

  function renderMapHint(place: Schemas['Place']): ReactElement {
    const index = getStopIndex(place);
    return (
      <Text variant="captionStrong" color="accent">
        {index >= 0 ? t('route.picker.selected', { number: index + 1 }) : t('route.picker.add')}
      </Text>
    );
  }

  const emptyState = text ? (
    <EmptyState isCompact artwork="search" title={t('route.picker.noMatch')} />
  ) : (
    <EmptyState
      isCompact
      artwork="map"
      title={t('route.picker.emptyTitle')}
      message={t('route.picker.emptyMessage')}
      action={{ label: t('route.add.postFirstConfirm'), onPress: openPostEditor }}
    />
  );
  return (
    <Sheet title={t('route.picker.title')} isFullHeight onClose={onClose}>
      <View style={styles.controls}>
        <SearchField placeholder={t('route.picker.search')} value={text} onChangeText={setText} />
        <Segments
          options={modes.map((value) => ({ value, label: t(`route.picker.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
      <View style={styles.fill}>
        {mode === 'map' && places.length > 0 ? (
          <PlacesMap
            places={places}
            key={text}
            initialCamera={
              stops.length > 0 && !text ? { coordinates: stops.map(({ place }) => place) } : undefined
            }
            getMarkerKind={(place) => (getStopIndex(place) >= 0 ? 'own' : 'nearby')}
            onPlacePress={togglePlace}
            renderDetails={renderMapHint}
          />
        ) : (
          <PagedList
            query={{ ...ownPlaces, data: candidates }}
            getKey={({ place }) => place.id}
            renderItem={renderRow}
            emptyState={emptyState}
          />
        )}
      </View>
      <View style={styles.controls}>
        {mode === 'list' && <PlaceAttribution places={places} />}
        <Button
          label={t('route.picker.done', { stopCount: stops.length, maxCount: MAX_STOP_COUNT })}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
