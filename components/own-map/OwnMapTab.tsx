import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CachedList } from '@/components/offline/CachedList';
import { PlacesMap } from '@/components/place/PlacesMap';
import { getMarkerKind } from '@/components/place/useOwnPlace';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsTyping } from '@/hooks/useIsTyping';

import { EMPTY_FILTER } from './filter';
import { NoMatchState } from './NoMatchState';
import { OwnMapFilterBar } from './OwnMapFilterBar';
import { openOwnPlace, OwnPlaceDetails, OwnPlaceRow } from './OwnPlaceRow';
import type { OwnPlace } from './ownPlaces';
import { PickForMeChip } from './PickForMeChip';
import { useOwnPlaces } from './useOwnPlaces';

const REFIT_DELAY_MS = 400;

function OwnPlacesMap({ entries }: { entries: OwnPlace[] }): ReactElement {
  return (
    <PlacesMap
      places={entries.map((entry) => ({ ...entry.place, entry }))}
      getMarkerKind={({ entry }) => getMarkerKind(entry)}
      renderDetails={({ entry }) => <OwnPlaceDetails entry={entry} />}
      onPlacePress={({ entry }) => openOwnPlace(entry)}
      style={styles.map}
    />
  );
}

export function OwnMapTab({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isSearching = useIsTyping() || filter.text !== '';
  const query = useOwnPlaces(filter);
  // A new key fits the camera to the matches.
  const mapKey = useDebouncedValue(JSON.stringify(filter), REFIT_DELAY_MS);
  const entries = query.data ?? [];
  const hasPlaces = query.totalCount > 0;

  return (
    <CachedList
      query={query}
      getKey={({ place }) => place.id}
      renderItem={(entry) => <OwnPlaceRow entry={entry} />}
      emptyState={
        hasPlaces ? (
          <NoMatchState onClear={() => setFilter(EMPTY_FILTER)} />
        ) : (
          <EmptyState
            isCompact
            artwork="map"
            title={t('ownMap.empty.title')}
            message={t('ownMap.empty.message')}
            action={{ label: t('ownMap.findPlaces'), onPress: () => router.push('/search') }}
            secondaryAction={{ label: t('transfer.import.title'), onPress: () => router.push('/import') }}
          />
        )
      }
      ListHeaderComponent={
        <>
          {/* A search hides the header, so that the field and its results show above the keyboard. */}
          {!isSearching && header}
          {hasPlaces && (
            <OwnMapFilterBar filter={filter} onChange={setFilter}>
              <PickForMeChip filter={filter} />
            </OwnMapFilterBar>
          )}
          {entries.length > 0 && (
            <>
              <OwnPlacesMap key={mapKey} entries={entries} />
              <Text variant="bodyStrong" role="heading" style={styles.count}>
                {t('ownMap.placeCount', { count: entries.length })}
              </Text>
            </>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 260, marginHorizontal: spacing.gutter, borderRadius: radii.card },
  count: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
