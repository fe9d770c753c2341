import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meetup } from '@/api/meetups';
import { PlacesMap } from '@/components/place/PlacesMap';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { usePosition } from '@/hooks/usePosition';
import { joinMetadata } from '@/utils/text';
import { formatZonedDateTime } from '@/utils/zonedTime';

import { formatAvailability } from './labels';

export function MeetupsMap({ meetups }: { meetups: readonly Meetup[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { position } = usePosition();
  return (
    <PlacesMap
      // A pin takes the meetup's id, so that two meetups at one place are both listed.
      places={meetups.map((meetup) => ({ ...meetup.place, id: meetup.id, meetup }))}
      userPosition={position}
      onPlacePress={({ id }) => router.push(`/meetup/${id}`)}
      renderDetails={({ meetup }) => (
        <Text variant="captionStrong" color="accent">
          {joinMetadata(
            formatZonedDateTime(meetup.startsAt, meetup.timeZone, language),
            formatAvailability(meetup, t),
          )}
        </Text>
      )}
    />
  );
}
