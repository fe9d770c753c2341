import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeetup } from '@/api/meetups';
import { MeetupDetailView } from '@/components/meetup/MeetupDetailView';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { usePosition } from '@/hooks/usePosition';

export default function MeetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMeetup(usePosition(), id);
  return (
    <QueryScreen query={query} title={t('meetup.detail.title')}>
      {(meetup) => <MeetupDetailView meetup={meetup} error={query.error} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
