import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlace } from '@/api/places';
import { OutingForm } from '@/components/outing/OutingForm';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function NewOutingScreen(): ReactElement {
  const { t } = useTranslation();
  const { crewId, placeId } = useLocalSearchParams<{ crewId: string; placeId?: string }>();
  const placeQuery = usePlace(placeId);
  if (!placeId) return <OutingForm crewId={crewId} />;
  return (
    <QueryScreen query={placeQuery} title={t('outing.form.newTitle')}>
      {(place) => <OutingForm crewId={crewId} initialPlace={place} />}
    </QueryScreen>
  );
}
