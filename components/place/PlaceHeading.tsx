import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { AverageRating } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { useDeviceDistance } from '@/hooks/useOrigin';

import { PlaceName } from './PlaceName';
import { PlaceMetadata } from './PlaceRow';
import { useIsNarrow } from './useIsNarrow';

interface PlaceHeadingProps {
  place: Schemas['Place'];
  /** For a whole screen. */
  isLarge?: boolean;
}

/** A place's illustration, whole name pair, category, distance, area and average rating. */
export function PlaceHeading({ place, isLarge }: PlaceHeadingProps): ReactElement {
  const { t } = useTranslation();
  const addDistance = useDeviceDistance();
  const tileSize = useIsNarrow() ? 48 : isLarge ? 84 : 72;
  return (
    <View style={styles.heading}>
      <ArtworkTile name={getCategoryArtwork(place.categoryIds)} size={tileSize} />
      <View style={styles.texts}>
        <PlaceName place={place} variant={isLarge ? 'headline' : 'section'} numberOfLines={0} />
        <PlaceMetadata place={addDistance(place)} />
        <View style={styles.status}>
          {place.isClosed && <Badge tone="error" label={t('place.closed')} />}
          {place.averageRating !== null && (
            <>
              <AverageRating rating={place.averageRating} />
              <Text variant="caption" color="secondaryText">
                {t('place.postCount', { count: place.postCount })}
              </Text>
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  texts: { flex: 1, gap: 3 },
  status: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.xs },
});
