import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutingDetail } from '@/api/outings';
import { PlaceLocationCard } from '@/components/place/PlaceLocationCard';
import { AddToCalendarRow } from '@/components/schedule/AddToCalendarRow';
import { ListRow } from '@/components/ui/ListRow';

import { RepliesSection } from './RepliesSection';
import { isOutingOpen } from './rsvp';

/** The place, the crew and the replies. The caller supplies the gutter and the spacing. */
export function OutingDetails({ outing }: { outing: OutingDetail }): ReactElement {
  const { t } = useTranslation();
  const { creator, crewId, crewName } = outing;
  return (
    <>
      <PlaceLocationCard place={outing.place} />
      <View>
        <ListRow
          icon="people-outline"
          label={crewName}
          description={creator ? t('outing.plannedBy', { name: creator.displayName }) : undefined}
          onPress={() => router.dismissTo(`/crew/${crewId}`)}
        />
        {isOutingOpen(outing) && <AddToCalendarRow title={outing.title} notes={crewName} event={outing} />}
      </View>
      <RepliesSection outing={outing} />
    </>
  );
}
