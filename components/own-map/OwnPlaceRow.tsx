import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isLocalPlace } from '@/api/postDraft';
import { BookmarkButton } from '@/components/bookmark/BookmarkButton';
import { PlaceRow } from '@/components/place/PlaceRow';
import { UploadBadge } from '@/components/post/UploadStatus';
import { Stars } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useDeviceDistance } from '@/hooks/useOrigin';
import { formatDay } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

import type { OwnPlace } from './ownPlaces';

/** A point tapped offline has no page of its own yet, so its post opens instead. */
export function openOwnPlace({ place, visits: [latestVisit] }: OwnPlace): void {
  router.push(latestVisit && isLocalPlace(place) ? `/post/${latestVisit.id}` : `/place/${place.id}`);
}

/** The latest rating and the visits, or else the bookmark's note. */
export function OwnPlaceDetails({ entry: { visits, bookmark } }: { entry: OwnPlace }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [latestVisit] = visits;
  if (!latestVisit) {
    return (
      <Text variant="caption" color={bookmark?.note ? 'text' : 'accent'} numberOfLines={2}>
        {bookmark?.note || t('place.wantToGo')}
      </Text>
    );
  }
  return (
    <View style={styles.visits}>
      <Stars rating={latestVisit.rating} />
      <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.visitText}>
        {joinMetadata(
          t('place.visitCount', { count: visits.length }),
          formatDay(latestVisit.visitDate, language),
        )}
      </Text>
    </View>
  );
}

export function OwnPlaceRow({ entry }: { entry: OwnPlace }): ReactElement {
  const addDistance = useDeviceDistance();
  const queuedVisit = entry.visits.find(({ upload }) => upload);
  return (
    <PlaceRow
      place={addDistance(entry.place)}
      onPress={() => openOwnPlace(entry)}
      trailing={
        queuedVisit ? (
          <UploadBadge post={queuedVisit} />
        ) : (
          entry.bookmark && <BookmarkButton place={entry.place} />
        )
      }
    >
      <OwnPlaceDetails entry={entry} />
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  visits: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  visitText: { flex: 1 },
});
