import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';

/** Renders nothing for a place that search does not list, where the server would refuse a meetup. */
export function HostMeetupRow({ place }: { place: Schemas['Place'] }): ReactElement | null {
  const { t } = useTranslation();
  if (place.isClosed || (place.source === 'user' && place.postCount === 0)) return null;
  return (
    <ListRow
      icon="people-outline"
      label={t('meetup.hostHere')}
      onPress={() => router.push({ pathname: '/meetup/new', params: { placeId: place.id } })}
    />
  );
}
