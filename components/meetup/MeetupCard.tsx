import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Meetup } from '@/api/meetups';
import { PlaceName } from '@/components/place/PlaceName';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { useTagList } from '@/hooks/useLabels';
import { useLanguage } from '@/hooks/useLanguage';
import { joinMetadata } from '@/utils/text';
import { formatZonedDateTime } from '@/utils/zonedTime';

import { formatRoundedDistance } from './labels';
import { MeetupBadge } from './MeetupBadge';
import { SeatsRow } from './SeatsRow';
import { isEnded } from './state';

/** What fits on the line. The viewer's own tastes come first. */
const MAX_TAG_COUNT = 2;

export function MeetupCard({ meetup }: { meetup: Meetup }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const tags = useTagList([...new Set([...meetup.sharedTagIds, ...meetup.tagIds])].slice(0, MAX_TAG_COUNT));
  return (
    <Card onPress={() => router.push(`/meetup/${meetup.id}`)} style={styles.card}>
      <View style={styles.top}>
        <Text variant="bodyStrong" color={isEnded(meetup) ? 'secondaryText' : 'accent'} style={styles.time}>
          {formatZonedDateTime(meetup.startsAt, meetup.timeZone, language)}
        </Text>
        <MeetupBadge meetup={meetup} />
      </View>
      <View style={styles.row}>
        <ArtworkTile name={getCategoryArtwork(meetup.place.categoryIds)} size={56} />
        <View style={styles.fill}>
          <PlaceName place={meetup.place} />
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {joinMetadata(formatRoundedDistance(meetup, t), t(`meetup.languages.${meetup.language}`), tags)}
          </Text>
        </View>
      </View>
      <Divider />
      <SeatsRow meetup={meetup} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  time: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1, gap: 2 },
});
