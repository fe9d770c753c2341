import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ContentCard } from '@/components/content/ContentCard';
import { PhotoPager } from '@/components/content/PhotoPager';
import { PlaceName } from '@/components/place/PlaceName';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCategoryArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useCategoryLabel } from '@/hooks/useLabels';
import { useLanguage } from '@/hooks/useLanguage';
import { formatArea } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

interface PostCardProps {
  post: Schemas['Post'];
  /** Follows the time under the author's name. */
  note?: string;
}

export function PostCard({ post, note }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getCategoryLabel = useCategoryLabel();
  const [place, ...otherPlaces] = post.places;
  const hasPhotos = post.photos.length > 0;
  const openPost = (): void => router.push(`/post/${post.id}`);
  return (
    <ContentCard targetType="post" content={post} note={note} place={place}>
      {hasPhotos && (
        <PhotoPager
          // A recycled card starts at the first photo.
          key={post.id}
          photos={post.photos.map(({ thumbnailUrl, color }) => ({ url: thumbnailUrl, color }))}
          onPhotoPress={openPost}
          style={styles.photos}
        />
      )}
      <Touchable onPress={openPost} style={styles.summary}>
        {place && (
          <View style={styles.heading}>
            {!hasPhotos && <ArtworkTile name={getCategoryArtwork(place.categoryIds)} size={56} />}
            <View style={styles.names}>
              <PlaceName place={place} />
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {joinMetadata(
                  getCategoryLabel(place.categoryIds),
                  formatArea(place, language),
                  otherPlaces.length > 0 && t('content.morePlaces', { count: otherPlaces.length }),
                )}
              </Text>
            </View>
            <View role="img" aria-label={t('common.rating', { rating: post.rating })} style={styles.rating}>
              <Icon name="star" size={15} color="star" />
              <Text variant="bodyStrong">{post.rating}</Text>
            </View>
          </View>
        )}
        {post.body !== '' && <Text numberOfLines={3}>{post.body}</Text>}
      </Touchable>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  photos: { aspectRatio: 4 / 3, borderRadius: radii.card },
  summary: { gap: 6, paddingTop: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: 2 },
  rating: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 3 },
});
