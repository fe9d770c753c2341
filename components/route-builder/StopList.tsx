import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { RouteMap } from '@/components/route/RouteMap';
import { MAX_STOP_COUNT, type Stop } from '@/components/route/stops';
import { formatRouteSummary } from '@/components/route/summary';
import { Banner } from '@/components/ui/Banner';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useReorderGesture } from '@/components/ui/ReorderHandle';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { formatDistance } from '@/utils/format';
import { findShortestOrder, getLegDistancesM, getPathDistanceM } from '@/utils/routePath';
import { showToast } from '@/utils/toast';

import { DraggableStopRow } from './DraggableStopRow';

/** The first stop is fixed, so fewer have only one order. */
const MIN_OPTIMIZABLE_STOP_COUNT = 3;

interface StopListProps {
  stops: Stop[];
  onChange: (stops: Stop[]) => void;
  onAddPress: () => void;
}

function getStopsDistanceM(stops: Stop[]): number {
  return getPathDistanceM(stops.map(({ place }) => place));
}

/** The path on a map, above the stops in their order. `stops` must not be empty. */
export function StopList({ stops, onChange, onAddPress }: StopListProps): ReactElement {
  const { t } = useTranslation();
  const panGesture = useReorderGesture();
  const [optimization, setOptimization] = useState<{
    previousStops: Stop[];
    savedM: number;
    resultKey: string;
  }>();
  const places = stops.map(({ place }) => place);
  const legDistancesM = getLegDistancesM(places);
  const getOrderKey = (orderedStops: Stop[]): string => orderedStops.map(({ place }) => place.id).join();
  const moveStop = (from: number, to: number): void => onChange(reorderItems(stops, from, to));

  function applyShortestOrder(): void {
    const shortestStops = findShortestOrder(stops);
    const savedM = getStopsDistanceM(stops) - getStopsDistanceM(shortestStops);
    if (savedM === 0) return showToast(t('route.builder.alreadyShortest'));
    setOptimization({ previousStops: stops, savedM, resultKey: getOrderKey(shortestStops) });
    onChange(shortestStops);
  }

  return (
    <>
      <View style={styles.map}>
        <RouteMap stops={stops} />
      </View>
      <ReorderableList
        data={stops}
        keyExtractor={({ place }) => place.id}
        initialNumToRender={MAX_STOP_COUNT}
        panGesture={panGesture}
        onReorder={({ from, to }) => moveStop(from, to)}
        ListHeaderComponent={
          <View style={styles.toolbar}>
            <Text variant="bodyStrong" aria-live="polite">
              {formatRouteSummary(stops, t)}
            </Text>
            <ChipGroup>
              <Chip icon="add" label={t('route.addStops')} onPress={onAddPress} />
              <Chip
                icon="flash-outline"
                label={t('route.builder.shortestOrder')}
                isDisabled={stops.length < MIN_OPTIMIZABLE_STOP_COUNT}
                onPress={applyShortestOrder}
              />
            </ChipGroup>
            {optimization?.resultKey === getOrderKey(stops) && (
              <Banner
                tone="success"
                icon="checkmark-circle-outline"
                message={t('route.builder.shortened', { distance: formatDistance(optimization.savedM) })}
                action={{
                  label: t('route.builder.undo'),
                  onPress: () => onChange(optimization.previousStops),
                }}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <DraggableStopRow
            place={item.place}
            index={index}
            stopCount={stops.length}
            legDistanceM={legDistancesM[index] ?? 0}
            onMove={(to) => moveStop(index, to)}
            onRemove={() => onChange(stops.filter(({ place }) => place.id !== item.place.id))}
          />
        )}
        ListFooterComponent={
          <View style={styles.toolbar}>
            {stops.length > 1 && (
              <Text variant="caption" color="secondaryText">
                {t('route.builder.reorderHint')}
              </Text>
            )}
            <PlaceAttribution places={places} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: '32%', marginHorizontal: spacing.gutter, borderRadius: radii.card, overflow: 'hidden' },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
