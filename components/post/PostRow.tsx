import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { HiddenBadge } from '@/components/content/HiddenNotice';
import { PlaceName } from '@/components/place/PlaceName';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Photo } from '@/components/ui/Photo';
import { Stars } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCategoryArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import type { NamedPlace } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

const THUMBNAIL_SIZE = 56;

interface PostSummary extends Pick<Schemas['Post'], 'id' | 'rating' | 'hidden' | 'isRemoved'> {
  places: readonly (NamedPlace & { categoryIds: readonly string[] })[];
  photos: readonly { thumbnailUrl: string }[];
}

interface PostRowProps {
  post: PostSummary;
  /** Follows the stars: a date or an author, for example. */
  caption?: string;
  /** Defaults to opening the post. */
  onPress?: () => void;
  /** Outside the pressable area, so it may hold a control of its own. */
  trailing?: ReactNode;
  /** The row supplies the screen gutter; override `paddingHorizontal` inside a card. */
  style?: StyleProp<ViewStyle>;
}

export function PostRow({ post, caption, onPress, trailing, style }: PostRowProps): ReactElement {
  const { t } = useTranslation();
  const [place, ...otherPlaces] = post.places;
  const [photo] = post.photos;
  return (
    <View style={[styles.row, style]}>
      <Touchable onPress={onPress ?? (() => router.push(`/post/${post.id}`))} style={styles.content}>
        {photo ? (
          <Photo url={photo.thumbnailUrl} style={styles.thumbnail} />
        ) : (
          <ArtworkTile name={getCategoryArtwork(place?.categoryIds ?? [])} size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.texts}>
          {place && <PlaceName place={place} />}
          <View style={styles.details}>
            <Stars rating={post.rating} />
            <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.caption}>
              {joinMetadata(
                caption,
                otherPlaces.length > 0 && t('content.morePlaces', { count: otherPlaces.length }),
              )}
            </Text>
          </View>
        </View>
        {post.hidden && <HiddenBadge isRemoved={post.isRemoved} />}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});
