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
import { useIsNarrow } from './useIsNarrow';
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
  // Beside a narrow row, the rating would truncate the name.
  const isNarrow = useIsNarrow();
  const rating = place.averageRating !== null && <AverageRating rating={place.averageRating} />;
  return (
    <PlaceRow place={addDistance(place)} onPress={onPress} trailing={!isNarrow && rating}>
      <View style={styles.status}>
        {isNarrow && rating}
        {ownPlace && <OwnPlaceBadges ownPlace={ownPlace} />}
      </View>
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
});
