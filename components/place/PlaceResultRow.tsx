import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import type { OwnPlace } from '@/components/own-map/ownPlaces';
import { UploadBadge } from '@/components/post/UploadStatus';
import { Badge } from '@/components/ui/Badge';
import { AverageRating } from '@/components/ui/Rating';
import { spacing } from '@/constants/theme';
import { useDeviceDistance } from '@/hooks/useOrigin';

import { PlaceRow } from './PlaceRow';
import { useOwnPlace } from './useOwnPlace';

export function OwnPlaceBadges({ ownPlace: { visits } }: { ownPlace: OwnPlace }): ReactElement {
  const { t } = useTranslation();
  const queuedVisit = visits.find(({ upload }) => upload);
  return (
    <View style={styles.badges}>
      {visits.length > 0 ? (
        <Badge tone="accent" icon="checkmark" label={t('place.visitCount', { count: visits.length })} />
      ) : (
        <Badge icon="bookmark" label={t('place.wantToGo')} />
      )}
      {queuedVisit && <UploadBadge post={queuedVisit} />}
    </View>
  );
}

interface PlaceResultRowProps {
  place: Schemas['Place'];
  onPress: () => void;
}

/** A place in a list of results: its distance from the phone, its rating, and whether it is on the member's map. */
export function PlaceResultRow({ place, onPress }: PlaceResultRowProps): ReactElement {
  const addDistance = useDeviceDistance();
  const ownPlace = useOwnPlace(place.id);
  return (
    <PlaceRow
      place={addDistance(place)}
      onPress={onPress}
      trailing={place.averageRating !== null && <AverageRating rating={place.averageRating} />}
    >
      {ownPlace && <OwnPlaceBadges ownPlace={ownPlace} />}
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
});
