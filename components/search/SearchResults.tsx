import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceSearch } from '@/api/places';
import type { Schemas } from '@/api/types';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceResultRow } from '@/components/place/PlaceResultRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { sizes, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';

import { InterpretationHeader } from './InterpretationHeader';
import { SearchResultsMap } from './SearchResultsMap';
import { ViewToggle } from './ViewToggle';

interface SearchResultsProps {
  search: PlaceSearch;
  onPlacePress: (place: Schemas['Place']) => void;
}

/** The results as a list or on a map, with the switch between the two. */
export function SearchResults({ search, onPlacePress }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isMapChosen, setIsMapChosen] = useState(false);
  const { query, interpretation, isOutdated } = search;
  const places = query.data ?? [];
  // Errors and empty results are explained in the list.
  const hasMapContent = places.length > 0 || Boolean(interpretation?.area);
  const isMapShown = isMapChosen && hasMapContent;
  useBackHandler(isFocused && isMapShown, () => setIsMapChosen(false));

  function toggleMap(): void {
    Keyboard.dismiss();
    setIsMapChosen(!isMapShown);
  }

  if (isMapShown) {
    return (
      <View style={styles.fill}>
        <SearchResultsMap places={places} area={interpretation?.area} onPlacePress={onPlacePress} />
        <ViewToggle target="list" onPress={toggleMap} />
      </View>
    );
  }

  const emptyState = (
    <EmptyState
      artwork="search"
      title={t('place.search.emptyTitle')}
      message={t('place.search.emptyMessage')}
    />
  );
  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <View
        aria-busy={query.isPlaceholderData}
        style={[styles.fill, query.isPlaceholderData && styles.outdated]}
      >
        <PagedList
          // New results start at the top.
          key={places[0]?.id}
          query={query}
          getKey={(place) => place.id}
          renderItem={(place) => <PlaceResultRow place={place} onPress={() => onPlacePress(place)} />}
          ListHeaderComponent={
            interpretation && <InterpretationHeader interpretation={interpretation} onAreaPress={toggleMap} />
          }
          emptyState={isOutdated ? <RowsSkeleton /> : emptyState}
          contentContainerStyle={styles.list}
        />
        {hasMapContent && <ViewToggle target="map" onPress={toggleMap} />}
      </View>
      <PlaceAttribution places={places} style={styles.attribution} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outdated: { opacity: 0.5 },
  list: { paddingBottom: sizes.touchTarget },
  attribution: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs, textAlign: 'center' },
});
