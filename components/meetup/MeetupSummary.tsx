import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Meetup } from '@/api/meetups';
import { PlaceName } from '@/components/place/PlaceName';
import { TagList } from '@/components/tag/TagList';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { languageNames } from '@/constants/languages';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { joinMetadata } from '@/utils/text';
import { formatZonedDateTime } from '@/utils/zonedTime';

import { isEnded } from './state';
import { MeetupBadge } from './MeetupBadge';
import { SeatsRow } from './SeatsRow';

export function MeetupSummary({ meetup }: { meetup: Meetup }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <ArtworkTile name={getCategoryArtwork(meetup.place.categoryIds)} size={72} />
        <MeetupBadge meetup={meetup} />
      </View>
      <View style={styles.heading}>
        <Text variant="section" color={isEnded(meetup) ? 'secondaryText' : 'accent'}>
          {formatZonedDateTime(meetup.startsAt, meetup.timeZone, language)}
        </Text>
        <PlaceName place={meetup.place} variant="headline" numberOfLines={0} />
        <Text variant="caption" color="secondaryText">
          {joinMetadata(
            t('meetup.detail.hostedBy', { name: meetup.host.displayName }),
            t('meetup.detail.language', { language: languageNames[meetup.language] }),
          )}
        </Text>
      </View>
      {meetup.note ? <Text selectable>{meetup.note}</Text> : null}
      <TagList tagIds={meetup.tagIds} />
      <SeatsRow meetup={meetup} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  heading: { gap: spacing.xs },
});
