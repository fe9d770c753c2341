import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFriendPlaces } from '@/api/friends';
import { Button } from '@/components/ui/Button';

import type { MapLayer } from './layers';
import { SheetNotice } from './SheetNotice';
import type { SearchArea } from './useMapCamera';

/** Friends' places are sparse, so a close-up map searches beyond its edges. */
const MIN_RADIUS_M = 10_000;

/** The places where followed members ate. Nothing is requested without `area`. */
export function useFriendsLayer(area: SearchArea | undefined): MapLayer {
  const { t } = useTranslation();
  const {
    data: places,
    error,
    refetch,
  } = useFriendPlaces(area?.center, Math.max(area?.radiusM ?? 0, MIN_RADIUS_M));
  return {
    entries: (places ?? []).map((place) => ({ place, kind: 'friend' })),
    isAreaBound: true,
    title: t('people.friends.layer.title'),
    subtitle: t('people.friends.layer.subtitle'),
    places,
    emptyState: (
      <SheetNotice
        artwork="people"
        title={t('people.friends.layer.emptyTitle')}
        message={t('people.friends.layer.emptyMessage')}
      >
        <Button size="small" label={t('people.search.title')} onPress={() => router.push('/people')} />
      </SheetNotice>
    ),
    error,
    refetch,
  };
}
