import { useTranslation } from 'react-i18next';

import { type DiscoveryFilter, useNearbyPlaces, usePlaceSample } from '@/api/places';
import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { Button } from '@/components/ui/Button';

import { createOwnEntries, type MapLayer } from './layers';
import { SheetNotice } from './SheetNotice';
import type { SearchArea } from './useMapCamera';

const NEARBY_RADIUS_M = 3000;

interface DiscoveryLayerOptions {
  /** Undefined while another layer is shown; nothing is requested then. */
  filter: DiscoveryFilter | undefined;
  area: SearchArea;
  onShowNearby: () => void;
}

/** New, Popular or Nearby places around the searched area, under the member's own pins. */
export function useDiscoveryLayer({ filter, area, onShowNearby }: DiscoveryLayerOptions): MapLayer {
  const { t } = useTranslation();
  const { data: ownPlaces } = useOwnPlaces();
  const isNearby = filter === 'nearby';
  const query = useNearbyPlaces(filter && area.center, {
    filter,
    radius: isNearby ? NEARBY_RADIUS_M : Math.max(area.radiusM, NEARBY_RADIUS_M),
  });
  const sample = usePlaceSample(isNearby ? area.center : undefined, Math.min(area.radiusM, NEARBY_RADIUS_M));
  const discoveredPlaces = [...(query.data ?? []), ...(sample.data ?? [])];
  const messageKey = `homeMap.layers.${filter ?? 'nearby'}` as const;

  return {
    entries: [
      ...createOwnEntries(ownPlaces),
      ...discoveredPlaces.map((place) => ({ place, kind: 'nearby' as const })),
    ],
    isAreaBound: true,
    title: t(`${messageKey}.title`),
    subtitle: t(`${messageKey}.subtitle`),
    places: query.data,
    emptyState: (
      <SheetNotice
        artwork="search"
        title={t(`${messageKey}.emptyTitle`)}
        message={t(`${messageKey}.emptyMessage`)}
      >
        {!isNearby && <Button size="small" label={t('homeMap.showNearby')} onPress={onShowNearby} />}
      </SheetNotice>
    ),
    error: query.error,
    refetch: () => {
      void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
      if (sample.error) void sample.refetch();
    },
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage();
    },
    isLoadingMore: query.isFetchingNextPage,
  };
}
