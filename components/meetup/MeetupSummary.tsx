import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeetupDetail } from '@/api/meetups';
import { PlaceName } from '@/components/place/PlaceName';
import { TagList } from '@/components/tag/TagList';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { joinMetadata } from '@/utils/text';
import { formatZonedDateTime } from '@/utils/zonedTime';

import { MeetupBadge } from './MeetupBadge';
import { SeatsRow } from './SeatsRow';
import { isEnded } from './state';

export function MeetupSummary({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const guests = meetup.members.map(({ user }) => user).filter(({ id }) => id !== meetup.hostId);
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <ArtworkTile name={getCategoryArtwork(meetup.place.categoryIds)} size={64} />
        <View style={styles.time}>
          <MeetupBadge meetup={meetup} />
          <Text variant="section" color={isEnded(meetup) ? 'secondaryText' : 'accent'}>
            {formatZonedDateTime(meetup.startsAt, meetup.timeZone, language)}
          </Text>
        </View>
      </View>
      <View style={styles.heading}>
        <PlaceName place={meetup.place} variant="headline" numberOfLines={0} />
        <Text variant="caption" color="secondaryText">
          {joinMetadata(
            t('meetup.detail.hostedBy', { name: meetup.host.displayName }),
            t('meetup.detail.language', { language: t(`meetup.languages.${meetup.language}`) }),
          )}
        </Text>
      </View>
      {meetup.note ? <Text selectable>{meetup.note}</Text> : null}
      <TagList tagIds={meetup.tagIds} />
      <SeatsRow meetup={meetup} guests={guests} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  time: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  heading: { gap: spacing.xs },
});
