import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ContentCard } from '@/components/content/ContentCard';
import { Photo } from '@/components/ui/Photo';
import { Stars } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { joinMetadata } from '@/utils/text';

const MAX_PHOTO_COUNT = 3;

/** A post as a review: the place is the screen's subject, so its name is left out. */
export function PlacePostCard({ post }: { post: Schemas['Post'] }): ReactElement {
  return (
    <ContentCard targetType="post" content={post}>
      <Touchable onPress={() => router.push(`/post/${post.id}`)} style={styles.content}>
        <View style={styles.row}>
          <Stars rating={post.rating} size={15} />
          <Text variant="captionStrong" numberOfLines={1} style={styles.dishes}>
            {joinMetadata(...post.dishes)}
          </Text>
        </View>
        {post.body !== '' && <Text numberOfLines={4}>{post.body}</Text>}
        {post.photos.length > 0 && (
          <View style={styles.row}>
            {post.photos.slice(0, MAX_PHOTO_COUNT).map(({ key, thumbnailUrl }) => (
              <Photo key={key} url={thumbnailUrl} style={styles.photo} />
            ))}
          </View>
        )}
      </Touchable>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dishes: { flex: 1 },
  photo: { width: '31%', aspectRatio: 1, borderRadius: radii.control },
});
