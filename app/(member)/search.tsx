import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isConnectionError } from '@/api/errors';
import { usePlaceSearch } from '@/api/places';
import type { Schemas } from '@/api/types';
import { OfflineResults } from '@/components/search/OfflineResults';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useOrigin } from '@/hooks/useOrigin';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { parseCoordinateParams } from '@/utils/coordinateParams';
import { navigateBack } from '@/utils/navigation';

/** `lat` and `lng` are the centre of the map that opened the search. */
export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ lat?: string; lng?: string }>();
  const { origin } = useOrigin();
  const center = parseCoordinateParams(params) ?? origin;
  const [text, setText] = useState('');
  const search = usePlaceSearch(text, center);
  const { addSearch } = useRecentSearches();

  function submitSearch(searchText: string): void {
    Keyboard.dismiss();
    setText(searchText);
    if (searchText.trim() !== '') addSearch(searchText.trim());
  }

  function openPlace(place: Schemas['Place']): void {
    submitSearch(text);
    router.push(`/place/${place.id}`);
  }

  function renderContent(): ReactElement {
    if (text.trim() === '') return <SearchSuggestions origin={center} onSearch={submitSearch} />;
    const { data, error, refetch } = search.query;
    if (error && isConnectionError(error) && !data) {
      return (
        <OfflineResults
          text={text}
          origin={center}
          error={error}
          onRetry={refetch}
          onPlacePress={openPlace}
        />
      );
    }
    return <SearchResults search={search} onPlacePress={openPlace} />;
  }

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          size={26}
          accessibilityLabel={t('common.back')}
          onPress={navigateBack}
        />
        <SearchField
          autoFocus
          placeholder={t('place.search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmit={() => submitSearch(text)}
          style={styles.field}
        />
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  field: { flex: 1 },
});
