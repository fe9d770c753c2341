import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';

/** For a place that everyone can find; the server refuses any other. */
export function HostMeetupRow({ place }: { place: Schemas['Place'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="people-outline"
      label={t('meetup.hostHere')}
      onPress={() => router.push({ pathname: '/meetup/new', params: { placeId: place.id } })}
    />
  );
}
