import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { EMPTY_FILTER, type OwnMapFilter } from '@/components/own-map/filter';
import { OwnMapFilterBar } from '@/components/own-map/OwnMapFilterBar';
import { PickForMeChip } from '@/components/own-map/PickForMeChip';
import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { Button } from '@/components/ui/Button';
import { type Coordinate, getDistanceM } from '@/utils/geo';

import { createOwnEntries, type MapLayer } from './layers';
import { SheetNotice } from './SheetNotice';

interface OwnLayerOptions {
  filter: OwnMapFilter;
  /** The list starts with the places nearest to it. */
  center: Coordinate;
  onFilterChange: (filter: OwnMapFilter) => void;
  onPlacePress: (place: Schemas['Place']) => void;
}

/** The member's visited and want-to-go places, with their search and filters. It works offline. */
export function useOwnLayer({ filter, center, onFilterChange, onPlacePress }: OwnLayerOptions): MapLayer {
  const { t } = useTranslation();
  const { data, totalCount, error, refetch } = useOwnPlaces(filter);
  const hasPlaces = totalCount > 0;
  return {
    entries: createOwnEntries(data),
    isAreaBound: false,
    title: t('homeMap.layers.own.chip'),
    subtitle: data ? t('ownMap.placeCount', { count: data.length }) : t('common.loading'),
    controls: hasPlaces ? (
      <OwnMapFilterBar filter={filter} onChange={onFilterChange}>
        <PickForMeChip filter={filter} onPlacePress={onPlacePress} />
      </OwnMapFilterBar>
    ) : undefined,
    places: data
      ?.map(({ place }) => ({ place, distanceM: getDistanceM(center, place) }))
      .sort((first, second) => first.distanceM - second.distanceM)
      .map(({ place }) => place),
    // The first-place hint explains an empty map.
    emptyState: hasPlaces ? (
      <SheetNotice artwork="search" title={t('ownMap.noMatch.title')} message={t('ownMap.noMatch.message')}>
        <Button size="small" label={t('ownMap.filter.clear')} onPress={() => onFilterChange(EMPTY_FILTER)} />
      </SheetNotice>
    ) : null,
    // A failed refresh leaves the cached places usable.
    error: data ? null : error,
    refetch,
  };
}
