import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshCrews, useOwnCrews } from '@/api/crews';
import { useCrewSpots } from '@/api/crewSpots';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';

import type { MapLayer } from './layers';
import { SheetNotice } from './SheetNotice';

/** The shared spots of one of the member's crews. Nothing is requested unless `isActive`. */
export function useCrewLayer(isActive: boolean, onCrewChange: () => void): MapLayer {
  const { t } = useTranslation();
  const [chosenCrewId, setChosenCrewId] = useState<string>();
  const crewsQuery = useOwnCrews(isActive);
  const crews = crewsQuery.data?.filter(({ viewerState }) => viewerState === 'active');
  const crew = crews?.find(({ id }) => id === chosenCrewId) ?? crews?.[0];
  const spotsQuery = useCrewSpots(isActive ? crew?.id : undefined);
  const hasNoCrew = crews?.length === 0;
  const places = hasNoCrew ? [] : spotsQuery.data?.map(({ place }) => place);

  function chooseCrew(id: string): void {
    setChosenCrewId(id);
    onCrewChange();
  }

  return {
    entries: (places ?? []).map((place) => ({ place, kind: 'friend' })),
    isAreaBound: false,
    title: crew?.name ?? t('crew.spots.mapTitle'),
    subtitle: places ? t('crew.spots.count', { count: places.length }) : t('common.loading'),
    controls:
      crews && crews.length > 1 ? (
        <ChipRow>
          {crews.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === crew?.id} onPress={() => chooseCrew(id)} />
          ))}
        </ChipRow>
      ) : undefined,
    places,
    emptyState: crew ? (
      <SheetNotice artwork="map" title={t('crew.spots.emptyTitle')} message={t('crew.spots.emptyMessage')}>
        <Button
          size="small"
          label={t('crew.spots.share')}
          onPress={() => router.push(`/crew/${crew.id}?section=spots`)}
        />
      </SheetNotice>
    ) : (
      <SheetNotice artwork="bento" title={t('crew.own.emptyTitle')} message={t('crew.own.emptyMessage')}>
        <Button size="small" label={t('crew.own.browse')} onPress={() => router.navigate('/crews')} />
      </SheetNotice>
    ),
    error: crewsQuery.error ?? spotsQuery.error,
    refetch: refreshCrews,
  };
}
