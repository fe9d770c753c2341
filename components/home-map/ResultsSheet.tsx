import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Schemas } from '@/api/types';
import { PlaceResultRow } from '@/components/place/PlaceResultRow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { FirstPlaceHint } from './FirstPlaceHint';
import type { MapLayer } from './layers';
import { MapSheet } from './MapSheet';

export const sheetIndexes = { collapsed: 0, resting: 1, expanded: 2 };
/** The title and the subtitle, at the default text size. */
const TITLES_HEIGHT = 44;
const HANDLE_AND_PADDING_HEIGHT = 36;
const MIN_RESTING_HEIGHT = 256;

/** Collapsed, the sheet shows its header. At rest it shows about two rows, and leaves most of a phone to the map. */
export function useSheetHeights(): { collapsedHeight: number; restingHeight: number } {
  const { height, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_COMPACT_FONT_SCALE);
  return {
    collapsedHeight: HANDLE_AND_PADDING_HEIGHT + Math.ceil(TITLES_HEIGHT * textScale),
    restingHeight: Math.max(Math.round(height / 3), MIN_RESTING_HEIGHT),
  };
}

interface ResultsSheetProps {
  layer: MapLayer;
  /** Changes when the results are of another layer or area, which scrolls them to the top. */
  listKey: string;
  index: number;
  topInset: number;
  position: SharedValue<number>;
  onIndexChange: (index: number) => void;
  onPlacePress: (place: Schemas['Place']) => void;
}

function ListStatus({ layer }: { layer: MapLayer }): ReactElement | null {
  const { places, error, refetch, isLoadingMore, emptyState } = layer;
  if (error) {
    return (
      <View style={styles.error}>
        <ErrorBanner error={error} onRetry={refetch} />
      </View>
    );
  }
  if (!places || isLoadingMore) return <RowsSkeleton rowCount={3} />;
  return places.length === 0 ? emptyState : null;
}

/** The current layer as a list, under a title that expands it and the button that adds a post. */
export function ResultsSheet(props: ResultsSheetProps): ReactElement {
  const { layer, listKey, index, topInset, position, onIndexChange, onPlacePress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasEmptyState = layer.places?.length === 0 && layer.emptyState !== null;
  const { collapsedHeight, restingHeight } = useSheetHeights();
  const snapPoints = [collapsedHeight, restingHeight, '100%'];
  const isExpanded = index === sheetIndexes.expanded;
  return (
    <MapSheet
      index={index}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      topInset={topInset}
      animatedPosition={position}
      onChange={onIndexChange}
    >
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onIndexChange(isExpanded ? sheetIndexes.resting : sheetIndexes.expanded)}
          style={styles.titles}
        >
          <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {layer.title}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {layer.subtitle}
          </Text>
        </Touchable>
        <Button
          size="small"
          icon="add"
          label={t('homeMap.addPost')}
          accessibilityLabel={t('homeMap.addPostLabel')}
          onPress={() => router.push('/post/new')}
        />
      </View>
      {layer.controls}
      <BottomSheetFlatList<Schemas['Place']>
        key={listKey}
        testID="map-results"
        data={layer.places}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => <PlaceResultRow place={item} onPress={() => onPlacePress(item)} />}
        ListHeaderComponent={hasEmptyState ? null : <FirstPlaceHint />}
        contentContainerStyle={{ backgroundColor: colors.surface }}
        ListFooterComponent={<ListStatus layer={layer} />}
        onEndReached={layer.loadMore}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, minHeight: TITLES_HEIGHT },
  error: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
