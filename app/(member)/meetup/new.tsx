import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlace } from '@/api/places';
import { MeetupForm } from '@/components/meetup/MeetupForm';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function NewMeetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const placeQuery = usePlace(placeId);
  if (!placeId) return <MeetupForm />;
  return (
    <QueryScreen query={placeQuery} title={t('meetup.form.title')}>
      {(place) => <MeetupForm initialPlace={place} />}
    </QueryScreen>
  );
}
