import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUploaded, type OwnPost } from '@/api/ownPosts';
import { BookmarkButton } from '@/components/bookmark/BookmarkButton';
import { AuthorRow } from '@/components/content/AuthorRow';
import { ContentScreen } from '@/components/content/ContentScreen';
import { LinkedPlaces } from '@/components/content/LinkedPlaces';
import { PhotoPager } from '@/components/content/PhotoPager';
import { usePhotoViewer } from '@/components/content/usePhotoViewer';
import { useIsNarrow } from '@/components/place/useIsNarrow';
import { TagList } from '@/components/tag/TagList';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Stars } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDay } from '@/utils/format';
import { formatArea, formatNamePair } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

import { PostText } from './PostText';
import { UploadNotice } from './UploadStatus';

export function PostDetail({ post }: { post: OwnPost }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const starSize = useIsNarrow() ? 12 : 17;
  const { openPhoto, viewer } = usePhotoViewer(post.photos);
  const [place] = post.places;
  const cover =
    post.photos.length > 0 ? (
      <PhotoPager photos={post.photos} onPhotoPress={openPhoto} style={styles.fill} />
    ) : (
      <ArtworkTile name={getCategoryArtwork(place?.categoryIds ?? [])} size={200} style={styles.artwork} />
    );

  return (
    <ContentScreen
      targetType="post"
      content={post}
      title={place && formatNamePair(place, language)}
      cover={cover}
      isCoverPhoto={post.photos.length > 0}
      footerAction={place && <BookmarkButton place={place} />}
      isInteractive={isUploaded(post)}
    >
      <UploadNotice post={post} />
      <AuthorRow
        author={post.author}
        caption={joinMetadata(
          t('content.visited', { date: formatDay(post.visitDate, language) }),
          post.visibility === 'public'
            ? place && formatArea(place, language)
            : t(`common.visibility.${post.visibility}`),
        )}
      >
        <Stars rating={post.rating} size={starSize} />
      </AuthorRow>
      {post.dishes.length > 0 && (
        <View style={styles.dishes}>
          <Icon name="restaurant-outline" size={18} color="accent" />
          <Text variant="bodyStrong" style={styles.fill}>
            {joinMetadata(...post.dishes)}
          </Text>
        </View>
      )}
      {post.body !== '' && <PostText post={post} />}
      <TagList tagIds={post.tagIds} />
      <LinkedPlaces places={post.places} />
      {viewer}
    </ContentScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  artwork: { width: '100%', height: '100%', borderRadius: 0 },
  dishes: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
