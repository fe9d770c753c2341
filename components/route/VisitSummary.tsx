import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Photo } from '@/components/ui/Photo';
import { Stars } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';

/** What a route stop and a shared pin both show of a post. */
type Visit = Pick<Schemas['RouteStop'], 'place' | 'photo' | 'rating' | 'dishes'>;

export function VisitThumbnail({
  visit: { photo, place },
  size,
}: {
  visit: Visit;
  size: number;
}): ReactElement {
  if (!photo) return <ArtworkTile name={getCategoryArtwork(place.categoryIds)} size={size} />;
  return (
    <Photo url={photo.thumbnailUrl} style={{ width: size, height: size, borderRadius: radii.control }} />
  );
}

export function VisitRating({ visit: { rating, dishes } }: { visit: Visit }): ReactElement {
  return (
    <View style={styles.row}>
      <Stars rating={rating} size={13} />
      <Text variant="caption" numberOfLines={1} style={styles.dishes}>
        {dishes.join(', ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dishes: { flexShrink: 1 },
});
