import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCachedPlaces } from '@/api/cachedPlaces';
import type { Schemas } from '@/api/types';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceResultRow } from '@/components/place/PlaceResultRow';
import { searchPlaces } from '@/components/place/searchPlaces';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import type { Coordinate } from '@/utils/geo';

interface OfflineResultsProps {
  text: string;
  origin: Coordinate | undefined;
  error: Error;
  onRetry: () => unknown;
  onPlacePress: (place: Schemas['Place']) => void;
}

/** For a search that did not reach the server: the retry message, and the matches among the places on the phone. */
export function OfflineResults({
  text,
  origin,
  error,
  onRetry,
  onPlacePress,
}: OfflineResultsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const places = searchPlaces(useCachedPlaces(), text, origin);
  if (places.length === 0) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <FlashList
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => <PlaceResultRow place={item} onPress={() => onPlacePress(item)} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <View style={styles.section}>
          <ErrorBanner error={error} onRetry={onRetry} />
          <Section title={t('search.offlineResults')} />
        </View>
      }
      ListFooterComponent={<PlaceAttribution places={places} style={styles.section} />}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
