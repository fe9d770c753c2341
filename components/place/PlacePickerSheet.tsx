import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isConnectionError } from '@/api/errors';
import { useNearbyPlaces, usePlaceSearch } from '@/api/places';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceDistance, useOrigin } from '@/hooks/useOrigin';
import type { Coordinate } from '@/utils/geo';

import { PlaceAttribution } from './PlaceAttribution';
import { PlaceRow } from './PlaceRow';
import { searchPlaces } from './searchPlaces';

type Place = Schemas['Place'];

interface PlacePickerSheetProps {
  /** The caller closes the sheet. */
  onPick: (place: Place) => void;
  onClose: () => void;
  /** Searched on the phone when the server is unreachable. */
  offlinePlaces?: readonly Place[];
  initialText?: string;
  /** Where to search. Defaults to the member's position. */
  center?: Coordinate;
  /** Offers the map, for a place that the search cannot find. Receives the typed text. */
  onPickOnMap?: (text: string) => void;
}

/** Suggests nearby places until the user types, then searches. */
export function PlacePickerSheet({
  onPick,
  onClose,
  offlinePlaces,
  initialText = '',
  center,
  onPickOnMap,
}: PlacePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const { origin: memberOrigin } = useOrigin();
  const origin = center ?? memberOrigin;
  const addDistance = useDeviceDistance();
  const isOnline = useIsOnline();
  const nearbyQuery = useNearbyPlaces(origin);
  const search = usePlaceSearch(text, origin);
  const isSearching = text.trim() !== '';
  const query = isSearching ? search.query : nearbyQuery;
  const isOffline = offlinePlaces !== undefined && (!isOnline || isConnectionError(query.error));
  const offlineMatches = isOffline ? searchPlaces(offlinePlaces, text, origin) : [];

  const renderPlace = (place: Place): ReactElement => (
    <PlaceRow place={addDistance(place)} onPress={() => onPick(place)} />
  );
  const emptyState = (
    <EmptyState
      isCompact
      artwork="search"
      title={t(isSearching ? 'place.search.emptyTitle' : 'place.picker.startTitle')}
      message={t(isSearching ? 'place.search.emptyMessage' : 'place.search.hint')}
    />
  );

  return (
    <Sheet title={t('place.picker.title')} isFullHeight onClose={onClose}>
      <View style={styles.header}>
        <SearchField placeholder={t('place.search.placeholder')} value={text} onChangeText={setText} />
        {isOffline && <Banner icon="cloud-offline-outline" message={t('place.picker.offline')} />}
        {!isOffline && !isSearching && nearbyQuery.data?.length !== 0 && (
          <Text variant="captionStrong" color="secondaryText">
            {t('place.picker.nearby')}
          </Text>
        )}
      </View>
      {isOffline ? (
        <FlashList
          data={offlineMatches}
          keyExtractor={(place) => place.id}
          renderItem={({ item }) => renderPlace(item)}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={emptyState}
        />
      ) : (
        <PagedList
          query={query}
          getKey={(place) => place.id}
          renderItem={renderPlace}
          emptyState={emptyState}
        />
      )}
      <PlaceAttribution places={isOffline ? offlineMatches : (query.data ?? [])} style={styles.attribution} />
      {onPickOnMap && (
        <Button
          variant="secondary"
          icon="location-outline"
          label={t('place.picker.map')}
          onPress={() => onPickOnMap(text.trim())}
          style={styles.mapButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  mapButton: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  attribution: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
